import { UserFacingError } from '../errors.js';
import { isLive } from '../notes/note.js';
import { getStoredSize } from '../notes/note_summary.js';
import { createQueue, inBatches } from '../queue.js';
import { createIvs, encryptPayload } from './payload.js';

const BATCH_LIMITS = { count: 256, weight: 1_500_000, weigh: getStoredSize };
const SLICE_LIMITS = { count: 64, weight: 500_000, weigh: ({ summary }) => getStoredSize(summary) };
const MAX_CONCURRENT_BATCHES = 4;
const MAX_ROUNDS_WITHOUT_PROGRESS = 5;
const MIN_LARGE_NOTE_SIZE = 100_000;

const getLane = (summary) => (getStoredSize(summary) >= MIN_LARGE_NOTE_SIZE ? 'large' : 'small');

/** Sends pending notes to the server. One instance serves one connection. */
export class Pusher {
    #dependencies;
    #enqueue = createQueue();
    #activeLanes = new Map();

    /** `rejections` maps the id of each note that the server won't take to `{ syncState, reason }`. */
    constructor({ notebook, changeTracker, crypto, puller, rejections, connection }) {
        this.#dependencies = { notebook, changeTracker, crypto, puller, rejections, ...connection };
    }

    get isPushingLargeNotes() {
        return this.#activeLanes.has('large');
    }

    /**
     * Sends the pending notes of `lane`, which is 'small' or 'large', until none is left. The lanes are independent,
     * so that a small edit never waits for a long upload.
     */
    pushChanges(lane) {
        if (!this.#activeLanes.has(lane) && this.#listSendableNotes(lane).length > 0)
            this.#activeLanes.set(lane, this.#drainLane(lane));
        return this.#activeLanes.get(lane) ?? Promise.resolve();
    }

    #listSendableNotes(lane) {
        const { notebook, puller, rejections } = this.#dependencies;
        const isSendable = ({ id, isDamaged, sync }) =>
            !isDamaged && !puller.isBehind(id) && rejections.get(id)?.syncState !== sync;
        return [...notebook.pendingIds]
            .map((id) => notebook.summaries.get(id))
            .filter((summary) => getLane(summary) === lane && isSendable(summary));
    }

    async #drainLane(lane) {
        try {
            let roundsWithoutProgress = 0;
            for (let summaries; (summaries = this.#listSendableNotes(lane)).length > 0;) {
                if (roundsWithoutProgress === MAX_ROUNDS_WITHOUT_PROGRESS)
                    throw new UserFacingError('unavailable', 'The server keeps refusing changes.');
                const sentCount = await this.#pushRound(summaries.sort((a, b) => getStoredSize(a) - getStoredSize(b)));
                roundsWithoutProgress = sentCount > 0 ? 0 : roundsWithoutProgress + 1;
            }
        } finally {
            this.#activeLanes.delete(lane);
        }
    }

    async #pushRound(summaries) {
        const { puller, onProgress } = this.#dependencies;
        const batches = inBatches(summaries, BATCH_LIMITS);
        let sentCount = 0;
        const runWorker = async () => {
            for (const batch of batches) {
                // Batches are encrypted one at a time, so that each request overlaps the next batch's encryption.
                const changes = await this.#enqueue('encrypt', () => this.#encryptBatch(batch));
                const outcomes = await settleAll(changes.map((change) => this.#pushChange(change)));
                puller.storeCursor();
                sentCount += outcomes.filter(Boolean).length;
                onProgress({ sent: sentCount, total: summaries.length });
            }
        };
        await settleAll(Array.from({ length: MAX_CONCURRENT_BATCHES }, runWorker));
        return sentCount;
    }

    /** Returns `{ note, syncState, payload }` for each of `summaries` that is readable and still pending. */
    async #encryptBatch(summaries) {
        const { notebook, crypto, cipherKey, yieldOrAbort } = this.#dependencies;
        const changes = [];
        const encryptNote = async ({ summary, note, json = JSON.stringify(note) }, iv) => ({
            note,
            syncState: summary.sync,
            payload: await encryptPayload(crypto, cipherKey, note.id, json, iv),
        });
        await notebook.readNotes(summaries, async (items) => {
            for (const slice of inBatches(
                items.filter(({ summary, note }) => note && summary.isPending),
                SLICE_LIMITS,
            )) {
                const ivs = createIvs(crypto, slice.length);
                changes.push(...(await Promise.all(slice.map((item, index) => encryptNote(item, ivs[index])))));
                await yieldOrAbort();
            }
        });
        return changes;
    }

    /** Returns whether the server accepted the change. */
    async #pushChange({ note, syncState, payload }) {
        const { remote, puller, rejections } = this.#dependencies;
        const { id } = note;
        let result;
        try {
            result = await remote.push({ id, deleted: !isLive(note), payload }, syncState.revision ?? 0);
        } catch (error) {
            if (error.code !== 'refused' && error.code !== 'full') throw error;
            rejections.set(id, { syncState, reason: error.message });
            return false;
        }
        // A deletion may have freed quota, so the notes that were rejected as over quota are retried.
        if (!isLive(note)) rejections.clear();
        rejections.delete(id);
        if (result.conflict) {
            await this.#handleConflict(id, syncState, result.record);
            return false;
        }
        await this.#acknowledge({ sentNote: note, sentState: syncState, revision: result.revision });
        puller.recordOwnRevision(result.revision);
        return true;
    }

    async #acknowledge(acknowledgement) {
        const { changeTracker } = this.#dependencies;
        const { sentNote, sentState } = acknowledgement;
        const acknowledge = (transaction) => changeTracker.recordAcknowledgement(transaction, acknowledgement);
        const acknowledgeIfUnchanged = (transaction) => {
            const hasChanged = changeTracker.hasChangedSince(transaction.syncState, sentState);
            if (!hasChanged) acknowledge(transaction);
            return !hasChanged;
        };
        if (!(await this.#update(sentNote.id, acknowledgeIfUnchanged, { withNote: false }))) {
            await this.#update(sentNote.id, acknowledge, { allowDamaged: true });
        }
    }

    async #handleConflict(id, { revision }, record) {
        const { changeTracker, puller } = this.#dependencies;
        if (!(record?.revision > (revision ?? 0))) {
            // The server no longer has `revision`, so only the version vectors can order the two notes.
            const forgetRevision = (transaction) =>
                transaction.syncState.revision === revision && changeTracker.forgetRevision(transaction);
            await this.#update(id, forgetRevision, { withNote: false });
        }
        if (record) await puller.applyRecords([record]);
    }

    /** Once the connection is closed its revisions may no longer mean anything, so `change` is skipped. */
    #update(id, change, options) {
        const { notebook, signal } = this.#dependencies;
        return notebook.update(id, (transaction) => signal.aborted || change(transaction), options);
    }
}

/** As Promise.all, but it waits for every promise before it rejects. */
async function settleAll(promises) {
    await Promise.allSettled(promises);
    return Promise.all(promises);
}
