import { selectFittingItems, sumBytes } from './bandwidth.js';
import { TIMEOUT_MS } from './http.js';
import { createPageSchema } from './http_schemas.js';

/** The server leaves a larger payload out of its page, and lists the record as deferred. */
export const MAX_INLINE_BYTES = 262_144;
const MAX_CONCURRENT_REQUESTS = 4;

const countPayloadBytes = ({ records }) => records.reduce((byteCount, { payload }) => byteCount + payload.length, 0);

/**
 * Reads pages so that small records don't wait behind large ones. A server page with deferred records becomes several
 * pages: first its small records, with the cursor left before the first large one, and then the rest in order.
 * A small record can therefore be delivered twice, and every page holds all records from its `since` to its `revision`.
 */
export class PageReader {
    #request;
    #bandwidth;
    #isOwnUpload;
    /** `{ page, since }`: the server page that is being delivered, and the cursor that continues it. */
    #unfinished = null;

    /** `isOwnUpload({ id, revision })` resolves to true for a deferred record that need not be downloaded. */
    constructor(request, bandwidth, isOwnUpload) {
        this.#request = request;
        this.#bandwidth = bandwidth;
        this.#isOwnUpload = isOwnUpload;
    }

    /** Returns `{ records, revision, more }`. The server delays an empty page for up to `wait` seconds. */
    async pull(since, { wait = 0, signal } = {}) {
        if (this.#unfinished?.since === since) return this.#continuePage(this.#unfinished.page, since, signal);
        const { records, deferred = [], revision, more } = await this.#fetchPage(since, wait, signal);
        return { records, ...this.#advanceCursor({ records, deferred, revision, more }) };
    }

    /** Returns the `{ revision, more }` that stops before the first deferred record of `page`. */
    #advanceCursor(page) {
        const [next] = page.deferred;
        this.#unfinished = next ? { page, since: next.revision - 1 } : null;
        return next ? { revision: next.revision - 1, more: true } : { revision: page.revision, more: page.more };
    }

    async #continuePage(page, since, signal) {
        const maxBytes = this.#bandwidth.hasRecentSample ? this.#bandwidth.windowBytes : 0;
        const batch = selectFittingItems(page.deferred, maxBytes, MAX_CONCURRENT_REQUESTS);
        const ownFlags = await Promise.all(batch.map(this.#isOwnUpload));
        const missing = batch.filter((_, index) => !ownFlags[index]);
        const fetchMissing = () => Promise.all(missing.map(({ revision }) => this.#fetchRecord(revision, signal)));
        const largeRecords = (await this.#bandwidth.measureTransfer(sumBytes(missing), fetchMissing)).filter(Boolean);
        const cursor = this.#advanceCursor({
            ...page,
            deferred: page.deferred.slice(batch.length),
            more: page.more || largeRecords.length < missing.length,
        });
        const records = page.records
            .filter(({ revision }) => revision > since && revision <= cursor.revision)
            .concat(largeRecords)
            .sort((first, second) => first.revision - second.revision);
        return { records, ...cursor };
    }

    /** Undefined if the record has been overwritten since it was listed. A later page has it then. */
    async #fetchRecord(revision, signal) {
        const { records } = await this.#requestPage({ since: revision - 1, limit: 1 }, { signal });
        return records.find((record) => record.revision === revision);
    }

    #fetchPage(since, wait, signal) {
        const query = { since, bytes: this.#bandwidth.windowBytes, inline: MAX_INLINE_BYTES };
        // The duration of a long poll says nothing about bandwidth.
        if (wait > 0) return this.#requestPage({ ...query, wait }, { signal, timeoutMs: wait * 1000 + TIMEOUT_MS });
        return this.#bandwidth.measureTransfer(
            query.bytes,
            () => this.#requestPage(query, { signal }),
            countPayloadBytes,
        );
    }

    #requestPage(query, options) {
        return this.#request('/notes', { query, schema: createPageSchema(query.since), ...options });
    }
}
