import { createPacer } from '../clock.js';
import { createDamagedNoteError, createReadOnlyError } from '../errors.js';
import { duplicateLock, isLocked } from '../lock/lock.js';
import { decryptText, ignoreUnreadableText, moveText, unwrapText } from '../lock/stored_text.js';
import { Observable } from '../observable.js';
import { createQueue, inBatches } from '../queue.js';
import { getNoteKey } from '../storage/keys.js';
import { completeFlagChanges, createEmptyNote, getStoredText, isLive, isValidNote } from './note.js';
import { NoteCache } from './note_cache.js';
import { createTitle, getStoredSize } from './note_summary.js';
import { NoteTransaction } from './note_transaction.js';
import { SummaryIndex } from './summary_index.js';

export const READ_BATCH_LIMITS = { count: 256, weight: 2_000_000, weigh: getStoredSize };
const FLAGS_FROZEN_BY_READ_ONLY = ['kind', 'entryDate', 'firstLineIsLabel'];

/** Throws if `flags` include read-only, and that forbids `changes`. */
export function checkFlagChanges(flags, changes) {
    if (flags.readOnly && FLAGS_FROZEN_BY_READ_ONLY.some((name) => name in changes)) {
        throw createReadOnlyError();
    }
}

/** The repository of notes. It emits `{ summary, previous, noteChanged }` after each change has been stored. */
export class Notebook extends Observable {
    /** False while a large notebook's summaries are still being read, and only its first rows are listed. */
    isLoaded = false;
    /** Resolves once `isLoaded` is true. */
    loaded;
    #dependencies;
    #index = new SummaryIndex();
    #cache = new NoteCache();
    #corruptCiphers = new Set();
    #enqueue = createQueue();
    #resolveLoaded;

    /** `changeTracker` records the sync state of each local write. */
    constructor({ store, crypto, clock, preferences, diagnostics, changeTracker }) {
        super();
        this.#dependencies = { store, crypto, clock, preferences, diagnostics, changeTracker };
        this.loaded = new Promise((resolve) => (this.#resolveLoaded = resolve));
        this.summaries = this.#index.byId;
        this.pendingIds = this.#index.pendingIds;
        this.damagedIds = this.#index.damagedIds;
    }

    listSummaries = () => this.#index.listSummaries();

    /** Takes the stored `summaries` of notes that have none in memory yet. */
    addLoadedSummaries(summaries, { isComplete }) {
        const newSummaries = summaries.filter(({ id }) => !this.summaries.has(id));
        for (const summary of newSummaries) this.#index.setSummary(summary);
        this.isLoaded = isComplete;
        for (const summary of newSummaries) this.emit({ summary, previous: undefined, noteChanged: false });
        if (isComplete) this.#resolveLoaded();
    }

    /** Returns a new note, which is not stored until it is saved. */
    createNote(flags) {
        const { crypto, clock } = this.#dependencies;
        return createEmptyNote(crypto.randomId(), clock.now(), flags);
    }

    /** Returns the note after every update requested so far, or null if there is none. Throws if it is damaged. */
    readNote(id) {
        return this.inspect(id, (transaction) => transaction.note);
    }

    /** Passes `summaries` to `visitBatch` in batches, as `{ summary, note, json? }`. A damaged note has no `note`. */
    async readNotes(summaries, visitBatch, { signal, isSkipped = () => false } = {}) {
        const yieldIfDue = createPacer(this.#dependencies.clock);
        for (const batch of inBatches(summaries, READ_BATCH_LIMITS)) {
            const items = batch.map(({ id }) => ({
                summary: this.summaries.get(id),
                note: this.#cache.getEntry(id)?.note,
            }));
            await this.#fillItems(items.filter(({ summary, note }) => !note && !isSkipped(summary)));
            if (signal?.aborted) return;
            await visitBatch(items);
            await yieldIfDue();
            if (signal?.aborted) return;
        }
    }

    /**
     * Passes `summaries` to `visitBatch` in batches, as `{ summary, text }`. `text` is null for a damaged note, and for
     * a locked one unless it is a journal entry whose password key is in `unlockedKeysBySalt`.
     */
    scanTexts(summaries, visitBatch, { signal, unlockedKeysBySalt } = {}) {
        const getKey = ({ kind, salt }) => kind === 'journal' && unlockedKeysBySalt?.get(salt);
        const visitNotes = async (items) => {
            const texts = [];
            for (const { summary, note } of items) {
                const passwordKey = note && isLive(note) && isLocked(note.lock) && getKey(summary);
                const decryption =
                    passwordKey && decryptText(this.#dependencies.crypto, note.content, note.lock, [passwordKey]);
                const text = decryption ? await decryption.catch(ignoreUnreadableText) : note?.content.body;
                // A note that was locked during the read must not be shown.
                const current = this.summaries.get(summary.id);
                texts.push({ summary: current, text: current.salt === summary.salt ? (text ?? null) : null });
            }
            if (!signal?.aborted) await visitBatch(texts);
        };
        return this.readNotes(summaries, visitNotes, {
            signal,
            isSkipped: (summary) => summary.isLocked && !getKey(summary),
        });
    }

    /**
     * Passes a NoteTransaction to `change`, stores what it did in one write, and returns its result. Options:
     *   keyring        the password keys that the transaction may use
     *   allowDamaged   a damaged note gives a transaction with `damage`, and not an error
     *   withNote       false skips reading the note, for a change of its sync state alone
     */
    update(id, change, options) {
        return this.#enqueue(id, async () => {
            const transaction = await this.#beginTransaction(id, options);
            const result = await change(transaction);
            const { records, summary, isNoteChanged, historyIndex } = await transaction.prepareCommit();
            if (summary) await this.#dependencies.store.commit(records);
            this.#cacheNote(transaction, historyIndex);
            if (summary)
                this.#publish(
                    !transaction.note && this.damagedIds.has(id) ? { ...summary, isDamaged: true } : summary,
                    isNoteChanged,
                );
            return result;
        });
    }

    /** As `update`, but nothing is stored. */
    inspect(id, read, options) {
        return this.#enqueue(id, async () => {
            const transaction = await this.#beginTransaction(id, options);
            this.#cacheNote(transaction);
            return read(transaction);
        });
    }

    /** Caches the history index of note `id`, so that a save as the app is suspended is a single write. */
    prefetchHistory(id) {
        const prefetch = async (transaction) => this.#cacheNote(transaction, (await transaction.getHistory()).index);
        return this.inspect(id, prefetch).catch((error) =>
            this.#dependencies.diagnostics.recordError('notebook.prefetch', error),
        );
    }

    /** Returns the summary of a note whose own was lost. `placeholder` has what is known without reading the note. */
    async rebuildSummary(placeholder) {
        const { id } = placeholder;
        const { store, changeTracker } = this.#dependencies;
        const { value: note } = await store.read(getNoteKey(id), (value) => isValidNote(value, id));
        if (!note) return { ...placeholder, isDamaged: true };
        const sync = changeTracker.createUnknownState({ note, hasBase: placeholder.hasBase });
        const stored = { id, note, summary: { ...placeholder, title: undefined, isDeleted: !isLive(note), sync } };
        const transaction = new NoteTransaction(this.#dependencies, stored, []);
        if ((await transaction.getHistory()).listHeldEntries('conflict').length > 0) transaction.notice = 'merged';
        const { records, summary } = await transaction.prepareCommit({ rebuildSummary: true });
        // The store logs a failure, and the next launch rebuilds the summary again.
        await Promise.allSettled([store.commit(records)]);
        return summary;
    }

    /** Marks `note` as damaged although its record is valid, because its ciphertext fails under the right key. */
    reportCorruptText(note) {
        this.#cache.deleteEntry(note.id);
        this.#corruptCiphers.add(unwrapText(note.content).text.cipher);
        this.#publish({ ...this.summaries.get(note.id), isDamaged: true });
    }

    setFlags(id, changes) {
        return this.update(id, (transaction) => {
            checkFlagChanges(transaction.note.flags, changes);
            transaction.writeFlags(completeFlagChanges(transaction.note, changes));
        });
    }

    async duplicateNote(id) {
        return this.createCopy(await this.readNote(id));
    }

    /** Stores a copy of the note `source`, and returns its id. A locked note's copy has the same password. */
    async createCopy(source) {
        const { pinned, readOnly, ...flags } = source.flags;
        const copy = this.createNote(flags);
        await this.update(copy.id, async (transaction) => {
            await transaction.replaceNote(copy);
            if (isLocked(source.lock)) await transaction.writeLock(duplicateLock(source.lock));
            const options = { fromLock: source.lock, toLock: transaction.note.lock, keyring: [] };
            const content = {
                ...(await moveText(transaction.crypto, getStoredText(source), options)),
                writeId: transaction.recordLocalWrite(),
                updatedAt: copy.createdAt,
                copies: (source.content.copies ?? 0) + 1,
                title: source.content.title && createTitle(source.content.title, flags, 1),
            };
            await transaction.replaceNote({ ...transaction.note, content });
        });
        return copy.id;
    }

    #publish(summary, noteChanged = false) {
        const previous = this.#index.setSummary(summary);
        try {
            this.emit({ summary, previous, noteChanged });
        } catch (error) {
            // The change is stored, so a listener's error must not be reported as a failed save.
            this.#dependencies.diagnostics.recordError('notebook.listener', error);
        }
    }

    #cacheNote({ id, note, damage }, historyIndex = this.#cache.getEntry(id)?.historyIndex) {
        // A key that has failed to read may fail again after it is rewritten.
        if (note) this.#cache.setEntry(id, { note, historyIndex }, { isPinned: Boolean(damage) });
    }

    /** Reads the note of each `{ summary }` item into it, with its `json` or its `damage`. */
    async #fillItems(items) {
        if (items.length === 0) return;
        const keys = items.map(({ summary }) => getNoteKey(summary.id));
        const hasCorruptText = ({ content }) =>
            this.#corruptCiphers.size > 0 && this.#corruptCiphers.has(unwrapText(content).text.cipher);
        const isValid = (note, index) => isValidNote(note, items[index].summary.id) && !hasCorruptText(note);
        const results = await this.#dependencies.store.readMany(keys, isValid);
        items.forEach((item, index) => {
            const result = results[index];
            const isDamaged = result.status !== 'ok';
            if (isDamaged) item.damage = result;
            else Object.assign(item, { note: result.value, json: result.json });
            const { summary } = item;
            if (isDamaged !== Boolean(summary.isDamaged) && this.summaries.get(summary.id) === summary)
                this.#publish({ ...summary, isDamaged });
        });
    }

    async #beginTransaction(id, { keyring = [], allowDamaged = false, withNote = true } = {}) {
        const stored = { id, summary: this.summaries.get(id), ...this.#cache.getEntry(id) };
        if (stored.summary && !stored.note && withNote) await this.#fillItems([stored]);
        if (stored.damage && !allowDamaged) throw createDamagedNoteError();
        if (withNote) stored.note ??= null;
        return new NoteTransaction(this.#dependencies, stored, keyring);
    }
}
