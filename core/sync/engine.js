import { createPacer } from '../clock.js';
import { hasSeen, headOf } from '../notebook/ancestry.js';
import { getCardSize } from '../notes/note_summary.js';
import { receive } from '../notebook/clash.js';
import { createQueue, inBatches } from '../queue.js';
import { UserFacingError } from '../errors.js';

const SLICE = { count: 64, weight: 500_000 };
const BATCH = { count: 256, weight: 1_500_000 };
const MAX_CONCURRENT_BATCHES = 4;
const MOST_FRUITLESS_ROUNDS = 5;
const MOST_SKIPPED_STORED = 10_000;

/** Moves notes between the notebook and a `remote` of `{ pull, push }`, under one token, until `signal` aborts. */
export class Engine {
    /** Records for notes that are being typed in, by id. */
    waiting = new Map();
    #context;
    #cursor;
    #skipped;
    #ownRevisions = new Set();
    #pause;
    #enqueue = createQueue();

    /** `refused` maps the id of each note that the server won't take to `{ pending, reason }`. */
    constructor({ notebook, store, clock, state, remote, codec, busyFor, refused, signal, appVersion, onProgress }) {
        this.#context = { notebook, store, state, remote, codec, busyFor, refused, signal, appVersion, onProgress };
        const { cursor, skipped, skippedBy } = state.value;
        const isUpgraded = skipped.length > 0 && skippedBy !== appVersion;
        this.#cursor = isUpgraded ? 0 : cursor;
        this.#skipped = new Set(isUpgraded ? [] : skipped);
        this.#pause = createPacer(clock);
    }

    /** Takes in everything new, and returns how many records that was. `options` go to the first request. */
    async pull(options) {
        const { remote, store, onProgress } = this.#context;
        let received = 0;
        for (let next = remote.pull(this.#cursor, options); next;) {
            const page = await next;
            next = page.more && remote.pull(page.revision);
            // The next page may fail while this one is being taken in; the loop meets that failure in its turn.
            if (next) next.catch(() => {});
            for (const records of inBatches(page.records, { ...SLICE, weigh: (record) => record.payload.length })) {
                await this.#applyRecords(records);
                received += records.length;
                onProgress({ received });
                await this.#yieldOrAbort();
            }
            this.#cursor = Math.max(this.#cursor, page.revision);
            this.#storeState();
            await store.flush();
        }
        return received;
    }

    /** Sends every pending note that nothing holds back. */
    async push() {
        await this.#takeWaiting();
        for (let fruitless = 0, due = this.#due(); due.length > 0; due = this.#due()) {
            if (fruitless === MOST_FRUITLESS_ROUNDS)
                throw new UserFacingError('unavailable', 'The server keeps refusing changes.');
            const batches = inBatches(due, { ...BATCH, weigh: getCardSize });
            let sent = 0;
            const work = async () => {
                for (const cards of batches) {
                    const accepted = await this.#pushBatch(cards);
                    sent += accepted;
                    this.#context.onProgress({ sent, total: due.length });
                }
            };
            const workers = await Promise.allSettled(Array.from({ length: MAX_CONCURRENT_BATCHES }, work));
            const failed = workers.find(({ status }) => status === 'rejected');
            if (failed) throw failed.reason;
            fruitless = sent > 0 ? 0 : fruitless + 1;
        }
    }

    async #yieldOrAbort() {
        await this.#pause();
        if (this.#context.signal.aborted) throw new UserFacingError('stopped', 'Sync was stopped.');
    }

    #due() {
        const { notebook, refused } = this.#context;
        const isHeld = ({ id, local }) =>
            this.waiting.has(id) || this.#skipped.has(id) || refused.get(id)?.pending === local.pending;
        return [...notebook.summaries.values()].filter((card) => card.local.pending && !isHeld(card));
    }

    #storeState() {
        const { state, signal, appVersion } = this.#context;
        while (this.#ownRevisions.has(this.#cursor + 1)) this.#cursor++;
        for (const revision of this.#ownRevisions) if (revision <= this.#cursor) this.#ownRevisions.delete(revision);
        // A record that is only waiting in memory must be pulled again after a restart.
        const cursor = Math.min(this.#cursor, ...[...this.waiting.values()].map(({ revision }) => revision - 1));
        const skipped = [...this.#skipped].slice(0, MOST_SKIPPED_STORED);
        const { value } = state;
        const isSame =
            cursor === value.cursor && skipped.length === value.skipped.length && appVersion === value.skippedBy;
        if (!isSame && !signal.aborted) state.set({ cursor, skipped, skippedBy: appVersion });
    }

    /** Changes a note unless the engine has been stopped, since its revisions may no longer mean anything. */
    #update(id, change, options) {
        const { notebook, signal } = this.#context;
        return notebook.update(id, (entry) => signal.aborted || change(entry), options);
    }

    async #takeWaiting() {
        for (const record of [...this.waiting.values()]) {
            if (this.#context.busyFor(record.id) > 0) continue;
            await this.#applyRecords([{ ...record }]);
            if (this.waiting.get(record.id) === record) this.waiting.delete(record.id);
        }
        this.#storeState();
    }

    /** Decrypts all `records` before applying any, so that the store writes each shelf once, not once per record. */
    async #applyRecords(records) {
        const { notebook, codec } = this.#context;
        const newRecords = records.filter(
            ({ id, revision }) => revision > (notebook.summaries.get(id)?.local.revision ?? 0),
        );
        const remoteNotes = await Promise.all(newRecords.map((record) => codec.open(record)));
        await Promise.all(newRecords.map((record, index) => this.#applyRecord(record, remoteNotes[index])));
    }

    /** `remoteNote` is the decrypted payload of `record`, or null if it could not be read. */
    async #applyRecord(record, remoteNote) {
        const { id, revision } = record;
        if (!remoteNote) {
            this.#skipped.add(id);
            return;
        }
        this.#skipped.delete(id);
        await this.#update(id, async (entry) => {
            if (revision <= entry.local.revision) return;
            if (entry.note && this.#context.busyFor(id) > 0 && !hasSeen(entry.note, headOf(remoteNote))) {
                if (revision >= (this.waiting.get(id)?.revision ?? 0)) this.waiting.set(id, record);
                return;
            }
            await receive(entry, remoteNote);
            entry.local.revision = revision;
        }).catch((error) => {
            if (error.code !== 'damaged') throw error;
            this.#skipped.add(id);
        });
    }

    /** Returns `{ note, local, payload }` for each of `cards`. A corrupt note is added to `refused` instead. */
    async #encryptBatch(cards) {
        const { notebook, codec, refused } = this.#context;
        const changes = [];
        async function encryptNote({ card: { id, local }, json, note }) {
            if (note) changes.push({ note, local, payload: await codec.encrypt(id, json) });
            else refused.set(id, { pending: local.pending, reason: 'It is damaged on this device.' });
        }
        await notebook.readEach(cards, async (batch) => {
            for (const slice of inBatches(batch, { ...SLICE, weigh: ({ card }) => getCardSize(card) })) {
                await Promise.all(slice.map(encryptNote));
                await this.#yieldOrAbort();
            }
        });
        return changes;
    }

    /** Returns the number of `cards` whose notes the server accepted. */
    async #pushBatch(cards) {
        // Batches are encrypted one at a time, so that each request overlaps the next batch's encryption.
        const changes = await this.#enqueue('encrypt', () => this.#encryptBatch(cards));
        // A merged record's version vector includes the losing text, so that text must be persisted first.
        if (changes.some(({ local }) => local.held) && !(await this.#context.store.flush())) {
            throw new UserFacingError('unavailable', 'Notes could not be saved on this device.');
        }
        const accepted = await Promise.all(changes.map((change) => this.#pushChange(change)));
        this.#storeState();
        return accepted.filter(Boolean).length;
    }

    /** Returns whether the server accepted the change. */
    async #pushChange({ note, local, payload }) {
        const { notebook, remote, refused } = this.#context;
        const { id } = note;
        let result;
        try {
            result = await remote.push({ id, deleted: note.content.deleted ?? false, payload }, local.revision ?? 0);
        } catch (error) {
            if (error.code !== 'refused' && error.code !== 'full') throw error;
            refused.set(id, { pending: local.pending, reason: error.message });
            return false;
        }
        // A delete may have freed quota, so the notes rejected as over quota are retried.
        if (note.content.deleted) refused.clear();
        refused.delete(id);
        if (!result.conflict) {
            await this.#update(id, (entry) => acknowledge(entry, local, result.revision), { withNote: false });
            if (notebook.summaries.get(id).local.pending) {
                await this.#update(id, (entry) => rebase(entry, note, result.revision));
            }
            this.#ownRevisions.add(result.revision);
            return true;
        }
        const isRecordNewer = result.record?.revision > local.revision;
        if (!isRecordNewer) {
            // The server no longer has `local.revision`, so only the version vectors can order the two notes.
            const resetRevision = (entry) => {
                if (entry.local.revision !== local.revision) return;
                Object.assign(entry.local, { revision: undefined, unsent: true });
            };
            await this.#update(id, resetRevision, { withNote: false });
        }
        if (result.record) await this.#applyRecords([result.record]);
        return false;
    }
}

/** An acknowledgement clears only what its push carried. */
async function acknowledge(entry, local, revision) {
    if (revision <= entry.local.revision) return;
    entry.local.revision = revision;
    if (entry.local.pending !== local.pending) return;
    entry.local.pending = undefined;
    await entry.markSent();
}

/** For a note that changed during its push: what the cloud now has is the merge base. */
async function rebase(entry, sent, revision) {
    const { content } = entry.note;
    if (entry.local.revision !== revision) return;
    if (content.stamp === sent.content.stamp) await entry.markSent();
    else if (!content.deleted) await entry.addVersion(sent.content, 'base');
}
