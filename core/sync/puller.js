import { inBatches } from '../queue.js';
import { decryptPayload } from './payload.js';

const SLICE_LIMITS = { count: 128, weight: 500_000, weigh: (record) => record.payload.length };
const MAX_STORED_SKIPPED_IDS = 10_000;

/** Takes the server's records into the notebook, and owns the cursor. One instance serves one connection. */
export class Puller {
    /** The ids of records that could not be decrypted or have a newer format. Their notes must not be pushed. */
    skippedIds;
    #dependencies;
    #cursor;
    #ownRevisions = new Set();
    /** `{ revision, error }` by id, for records that could not be stored and must be pulled again. */
    #failedRecords = new Map();

    /** `connection` is `{ remote, cipherKey, signal, yieldOrAbort, onProgress }`. */
    constructor({ notebook, merger, changeTracker, crypto, diagnostics, state, appVersion, connection }) {
        this.#dependencies = { notebook, merger, changeTracker, crypto, diagnostics, state, appVersion, ...connection };
        const { cursor, skipped, skippedBy } = state.value;
        const isUpgraded = skipped.length > 0 && skippedBy !== appVersion;
        this.#cursor = isUpgraded ? 0 : cursor;
        this.skippedIds = new Set(isUpgraded ? [] : skipped);
    }

    /** The error of a record that could not be stored, if there is one. */
    get storeError() {
        return this.#failedRecords.values().next().value?.error;
    }

    /** Returns whether the server has a record of note `id` that this device has not taken in. */
    isBehind(id) {
        return this.skippedIds.has(id) || this.#failedRecords.has(id);
    }

    /** Takes in every new record, and returns their number. `options` go to the first request. */
    async pullChanges(options) {
        const { remote, onProgress } = this.#dependencies;
        let receivedCount = 0;
        for (let request = remote.pull(this.#cursor, options); request;) {
            const page = await request;
            request = page.more && remote.pull(page.revision);
            // The next request may fail while this page is being applied. The loop then throws that error in its turn.
            if (request) request.catch(() => {});
            await this.#applyPage(page.records, (count) => onProgress({ received: (receivedCount += count) }));
            this.#cursor = Math.max(this.#cursor, page.revision);
            this.storeCursor();
        }
        return receivedCount;
    }

    /** Pulls again the records of `summaries`, whose local copies are damaged or gone. */
    async refetchRecords(summaries) {
        const ids = new Set(summaries.map(({ id }) => id));
        let since = summaries.reduce((lowest, { sync }) => Math.min(lowest, (sync.revision ?? 1) - 1), Infinity);
        const lastRevision = summaries.reduce(
            (highest, { sync }) => Math.max(highest, sync.revision ?? this.#cursor),
            0,
        );
        for (let hasMore = true; hasMore && since < lastRevision;) {
            const page = await this.#dependencies.remote.pull(since);
            await this.#applyPage(page.records.filter(({ id }) => ids.has(id)));
            [since, hasMore] = [page.revision, page.more];
        }
    }

    /** Decrypts all `records` before applying any, so that their transactions share a write. */
    async applyRecords(records) {
        await this.#storeRecords(await this.#decryptRecords(records));
    }

    /** Lets the cursor pass a `revision` that this device wrote. */
    recordOwnRevision(revision) {
        this.#ownRevisions.add(revision);
    }

    storeCursor() {
        const { state, signal, appVersion } = this.#dependencies;
        while (this.#ownRevisions.has(this.#cursor + 1)) this.#cursor++;
        for (const revision of this.#ownRevisions) if (revision <= this.#cursor) this.#ownRevisions.delete(revision);
        const cursor = [...this.#failedRecords.values()].reduce(
            (lowest, { revision }) => Math.min(lowest, revision - 1),
            this.#cursor,
        );
        const skipped = [...this.skippedIds].slice(0, MAX_STORED_SKIPPED_IDS);
        const { value } = state;
        const isUnchanged =
            cursor === value.cursor && skipped.length === value.skipped.length && appVersion === value.skippedBy;
        if (!isUnchanged && !signal.aborted) state.set({ cursor, skipped, skippedBy: appVersion });
    }

    async #applyPage(pageRecords, onApplied) {
        const slices = [...inBatches(pageRecords, SLICE_LIMITS)];
        let decryptedRecords = await this.#decryptRecords(slices[0] ?? []);
        for (const [index, records] of slices.entries()) {
            // The next slice is decrypted while storage writes this one.
            [decryptedRecords] = await Promise.all([
                this.#decryptRecords(slices[index + 1] ?? []),
                this.#storeRecords(decryptedRecords),
            ]);
            onApplied?.(records.length);
            await this.#dependencies.yieldOrAbort();
        }
    }

    #decryptRecords(records) {
        const { notebook, changeTracker, crypto, cipherKey } = this.#dependencies;
        const isNeeded = ({ id, revision }) => {
            const summary = notebook.summaries.get(id);
            return (
                revision > (summary?.sync.revision ?? 0) || summary.isDamaged || changeTracker.isLocalOnly(summary.sync)
            );
        };
        const decryptRecord = async (record) => ({
            id: record.id,
            revision: record.revision,
            note: await decryptPayload(crypto, cipherKey, record),
        });
        return Promise.all(records.filter(isNeeded).map(decryptRecord));
    }

    #storeRecords(records) {
        const { notebook, merger, diagnostics, signal } = this.#dependencies;
        const storeRecord = async ({ id, revision, note }) => {
            if (!note) return this.skippedIds.add(id);
            this.skippedIds.delete(id);
            // Once the connection is closed, its revisions may no longer mean anything.
            const merge = (transaction) => signal.aborted || merger.mergeRemoteNote(transaction, note, revision);
            try {
                await notebook.update(id, merge, { allowDamaged: true });
            } catch (error) {
                diagnostics.recordError('sync.apply', error);
                this.#failedRecords.set(id, { revision, error });
            }
        };
        return Promise.all(records.map(storeRecord));
    }
}
