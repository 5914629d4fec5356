import * as v from 'valibot';
import { selectFittingItems, sumBytes } from './bandwidth.js';
import { TIMEOUT_MS } from './http.js';
import { Accepted, Conflict, createResultsSchema } from './http_schemas.js';

const MAX_CONCURRENT_REQUESTS = 4;
const MAX_BATCH_CHANGES = 1000;
const MAX_BATCH_BYTES = 4_000_000;
// The JSON of a change, without its payload.
const CHANGE_OVERHEAD_BYTES = 100;

const toOutcome = (result) =>
    v.is(Accepted, result) ? { revision: result.revision } : { conflict: true, record: result.record };

/**
 * Sends changes in batches, smallest first. The bandwidth's window limits the bytes in flight, so that parallel
 * requests can't starve each other into timeouts. A change larger than the window waits until nothing is in flight.
 */
export class UploadQueue {
    #request;
    #bandwidth;
    /** Uploads: `{ change, bytes, resolve, reject }`. */
    #queued = [];
    #activeBatches = new Set();
    #isDispatchScheduled = false;

    constructor(request, bandwidth) {
        this.#request = request;
        this.#bandwidth = bandwidth;
    }

    /** Resolves to `{ revision }` or `{ conflict: true, record }`. */
    push(change) {
        if (!this.#isDispatchScheduled) queueMicrotask(() => this.#dispatch());
        this.#isDispatchScheduled = true;
        return new Promise((resolve, reject) => {
            this.#queued.push({ change, bytes: change.payload.length + CHANGE_OVERHEAD_BYTES, resolve, reject });
        });
    }

    #dispatch() {
        this.#isDispatchScheduled = false;
        this.#queued.sort((first, second) => first.bytes - second.bytes);
        const { windowBytes } = this.#bandwidth;
        while (this.#queued.length > 0 && this.#activeBatches.size < MAX_CONCURRENT_REQUESTS) {
            // One request can take minutes, so it never blocks a second, which carries the edits made meanwhile.
            const usedBytes = this.#activeBatches.size > 1 ? sumBytes([...this.#activeBatches].flat()) : 0;
            const freeBytes = windowBytes - usedBytes;
            if (this.#queued[0].bytes > freeBytes && this.#activeBatches.size > 0) return;
            const batch = selectFittingItems(this.#queued, Math.min(freeBytes, MAX_BATCH_BYTES), MAX_BATCH_CHANGES);
            this.#queued.splice(0, batch.length);
            this.#activeBatches.add(batch);
            this.#runBatch(batch);
        }
    }

    async #runBatch(batch) {
        try {
            await this.#sendBatch(batch);
        } catch (error) {
            for (const { reject } of batch.concat(this.#queued.splice(0))) reject(error);
        }
        this.#activeBatches.delete(batch);
        this.#dispatch();
    }

    /** Bisects a refused batch, so that only the changes at fault are rejected. */
    async #sendBatch(batch) {
        if (batch.length === 0) return;
        try {
            const results = await this.#bandwidth.measureTransfer(sumBytes(batch), () => this.#postBatch(batch));
            results.forEach((result, index) => batch[index].resolve(toOutcome(result)));
        } catch (error) {
            if (error.code !== 'refused' && error.code !== 'full') throw error;
            const refusedIds = new Set(Array.isArray(error.cause?.refused) ? error.cause.refused : []);
            const isRefused = ({ change }) => batch.length === 1 || refusedIds.has(change.id);
            for (const { reject } of batch.filter(isRefused)) reject(error);
            const remaining = batch.filter((upload) => !isRefused(upload));
            await this.#sendBatch(remaining.slice(0, remaining.length >> 1));
            await this.#sendBatch(remaining.slice(remaining.length >> 1));
        }
    }

    /** fetch reports no upload progress, so the timeout covers the body and whatever may share the link with it. */
    #getTimeoutMs(byteCount) {
        const competingBytes = Math.min(byteCount * (MAX_CONCURRENT_REQUESTS - 1), this.#bandwidth.windowBytes);
        return Math.max(TIMEOUT_MS, this.#bandwidth.getMaxDurationMs(byteCount + competingBytes) + TIMEOUT_MS / 2);
    }

    async #postBatch(batch) {
        const changes = batch.map((upload) => upload.change);
        const timeoutMs = this.#getTimeoutMs(sumBytes(batch));
        if (changes.length > 1) {
            const schema = createResultsSchema(changes.length);
            const { results } = await this.#request('/notes/batch', {
                method: 'POST',
                body: { changes },
                schema,
                timeoutMs,
            });
            return results;
        }
        const [{ id, ...body }] = changes;
        try {
            return [await this.#request(`/notes/${id}`, { method: 'PUT', body, schema: Accepted, timeoutMs })];
        } catch (error) {
            if (v.is(Conflict, error.cause)) return [{ record: error.cause.record }];
            throw error;
        }
    }
}
