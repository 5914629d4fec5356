import { createChangedElsewhereError } from '../errors.js';
import { createEmptyIndex, readHistoryIndex } from '../history/history_index.js';
import { NoteHistory } from '../history/note_history.js';
import { isLocked } from '../lock/lock.js';
import { decryptText, encryptText, moveText } from '../lock/stored_text.js';
import { getBaseKey, getNoteKey, getSummaryKey, getViewStateKey } from '../storage/keys.js';
import { getContentMetadata, getStoredText, INITIAL_LOCK, isLive, isValidBase, isValidNote } from './note.js';
import { createNoteSummary, createTitle } from './note_summary.js';

const hasSameKeys = (a, b) => a.salt === b.salt && a.publicKeys.at(-1) === b.publicKeys.at(-1);

/** One note as `Notebook.update` provides it. Its note, summary, versions and sync state are stored in one write. */
export class NoteTransaction {
    #dependencies;
    #stored;
    #history = null;
    /** The new merge base, null to erase it, or undefined while it is unchanged. */
    #newBase;

    /** `stored` is `{ id, summary, note, damage, historyIndex }`. `keyring` holds the password keys that are available. */
    constructor(dependencies, stored, keyring) {
        this.#dependencies = dependencies;
        this.#stored = stored;
        this.id = stored.id;
        this.crypto = dependencies.crypto;
        this.keyring = keyring;
        /** Null for a new or damaged note, and undefined if the note was not loaded. */
        this.note = stored.note;
        /** The store's result for a note record that could not be read. */
        this.damage = stored.damage;
        this.storedSummary = stored.summary;
        this.notice = stored.summary?.notice;
        this.lockNotice = stored.summary?.lockNotice;
        this.syncState = stored.summary?.sync;
    }

    get isNewNote() {
        return !this.storedSummary;
    }

    get isLive() {
        return isLive(this.note);
    }

    async getHistory() {
        if (this.#history) return this.#history;
        const { store, clock } = this.#dependencies;
        const { summary, historyIndex } = this.#stored;
        const lock = this.note?.lock ?? INITIAL_LOCK;
        const heldReasons = [summary?.hasConflict && 'conflict', summary?.isDeleted && 'deleted'];
        const index = summary?.hasHistory
            ? (historyIndex ?? (await readHistoryIndex(store, this.id, { lock, heldReasons, now: clock.now() })))
            : createEmptyIndex(lock);
        return (this.#history = new NoteHistory({ ...this.#dependencies, keyring: this.keyring }, this.id, index));
    }

    readText() {
        if (!isLive(this.note)) throw createChangedElsewhereError();
        return decryptText(this.crypto, this.note.content, this.note.lock, this.keyring);
    }

    /** Records a change made on this device, and returns its write id. */
    recordLocalWrite(options) {
        return this.#dependencies.changeTracker.recordLocalWrite(this, options);
    }

    writeText(text, { copies } = {}) {
        const writeId = this.recordLocalWrite();
        return this.reencodeText(text, { writeId, updatedAt: this.#dependencies.clock.now(), copies });
    }

    /** Stores `text` under the note's current lock and flags. By default it keeps its write id and its date. */
    async reencodeText(text, metadata = getContentMetadata(this.note)) {
        const { lock, flags } = this.note;
        const title = isLocked(lock) && flags.showTitle ? createTitle(text, flags, metadata.copies) : undefined;
        const storedText = await encryptText(this.crypto, text, lock, this.keyring);
        await this.replaceNote({ ...this.note, content: { ...storedText, ...metadata, title } });
    }

    /** The caller must then store the text under `lock`. */
    writeLock(lock) {
        const writeId = this.recordLocalWrite();
        this.lockNotice = undefined;
        return this.replaceNote({ ...this.note, lock: { ...lock, writeId } });
    }

    writeFlags(changes) {
        const writeId = this.recordLocalWrite({ isFlagChange: true });
        const { flags, flagWriteIds } = this.note;
        const writeIds = Object.fromEntries(Object.keys(changes).map((name) => [name, writeId]));
        this.note = { ...this.note, flags: { ...flags, ...changes }, flagWriteIds: { ...flagWriteIds, ...writeIds } };
    }

    /** Replaces the note, and makes its history follow a change of lock, a deletion or a restoration. */
    async replaceNote(note) {
        const previous = this.note;
        const hasHistory = this.#history !== null || this.storedSummary?.hasHistory;
        if (hasHistory && !(previous && hasSameKeys(previous.lock, note.lock)))
            await (await this.getHistory()).changeLock(note.lock);
        this.note = note;

        const wasLive = previous && isLive(previous);
        if (note.content.state === 'erased') {
            await this.eraseLocalData();
        } else if (wasLive && !isLive(note)) {
            const version = {
                reason: 'deleted',
                text: getStoredText(previous),
                content: getContentMetadata(previous),
                vector: previous.vector,
            };
            await (await this.getHistory()).addVersion(version, { fromLock: previous.lock, isHeld: true });
        } else if (hasHistory && !wasLive && isLive(note)) {
            const history = await this.getHistory();
            history.releaseEntries(history.listHeldEntries('deleted'));
        }
    }

    /** Erases all that this device keeps of a deleted note, but for its tombstone. */
    async eraseLocalData() {
        const history = await this.getHistory();
        history.removeEntries(history.entries);
        this.notice = this.lockNotice = undefined;
    }

    /** Returns the merge base as a partial note, or null. */
    async readBase() {
        if (this.#newBase !== undefined) return this.#newBase;
        if (!this.storedSummary?.hasBase) return null;
        const { value: base } = await this.#dependencies.store.read(getBaseKey(this.id), isValidBase);
        const storedLock = this.#stored.note?.lock ?? (await this.getHistory()).lock;
        return base ? { ...base, lock: { ...storedLock, writeId: base.lock.writeId } } : null;
    }

    /** Makes `note` the merge base. Null erases the base. */
    setBase(note) {
        this.#newBase = note;
    }

    /** Keeps only the merge base's write ids. A conflict can then still be detected, but not merged by lines. */
    async dropBaseText() {
        const base = await this.readBase();
        if (base) this.setBase({ ...base, content: { state: 'deleted', writeId: base.content.writeId } });
    }

    /** Returns the `records` to commit, and the `summary` and `historyIndex` that hold once they are stored. */
    async prepareCommit({ rebuildSummary = false } = {}) {
        const isNoteChanged = this.note !== this.#stored.note;
        if (isNoteChanged && !isValidNote(this.note, this.id))
            throw new TypeError('The transaction produced an invalid note');
        await this.#history?.encryptPlaintextVersions();
        const records = this.#history?.listChangedRecords() ?? [];
        if (isNoteChanged) records.push([getNoteKey(this.id), this.note]);
        const base = await this.#createBaseRecord(isNoteChanged);
        if (base || (base === null && this.storedSummary?.hasBase)) records.push([getBaseKey(this.id), base]);

        const localFields = this.#collectLocalFields(base);
        const { isDamaged, ...previous } = this.storedSummary ?? {};
        const isChanged =
            records.length > 0 ||
            Object.keys(localFields).some((name) => localFields[name] !== (previous[name] || undefined));
        if (!isChanged && !rebuildSummary) return { records, historyIndex: this.#history?.index };

        // A literal that starts with a spread would give each summary a hidden class of its own in V8.
        const summary = Object.assign(
            {},
            isNoteChanged || rebuildSummary ? createNoteSummary(this.note, previous.title) : previous,
            localFields,
        );
        if (summary.isDeleted && !summary.deletedAt) {
            summary.title = undefined;
            if (this.#history) records.push([getViewStateKey(this.id), null]);
        }
        records.push([getSummaryKey(this.id), summary]);
        return { records, summary, isNoteChanged, historyIndex: this.#history?.index };
    }

    /** False values are left undefined, to keep the stored summary small. */
    #collectLocalFields(base) {
        const history = this.#history;
        const { hasHistory, hasConflict, hasPlaintextVersions, deletedAt } = history
            ? {
                  hasHistory: history.entries.length > 0,
                  hasConflict: history.listHeldEntries('conflict').length > 0,
                  hasPlaintextVersions: isLocked(history.lock) && history.entries.some((entry) => entry.isPlaintext),
                  deletedAt: history.listHeldEntries('deleted').at(-1)?.savedAt,
              }
            : (this.storedSummary ?? {});
        return {
            notice: this.notice,
            lockNotice: this.lockNotice,
            deletedAt,
            hasConflict: hasConflict || undefined,
            hasHistory: hasHistory || undefined,
            hasPlaintextVersions: hasPlaintextVersions || undefined,
            hasBase: (base === undefined ? this.storedSummary?.hasBase : base !== null) || undefined,
            isPending: this.#dependencies.changeTracker.isPending(this.syncState) || undefined,
            sync: this.syncState,
        };
    }

    /** Returns the base to store, null to erase it, or undefined to leave it. Its text follows the note's lock. */
    async #createBaseRecord(isNoteChanged) {
        const storedNote = this.#stored.note;
        const isOutdated =
            isNoteChanged && !(storedNote && isLive(this.note) && hasSameKeys(storedNote.lock, this.note.lock));
        if (this.#newBase === undefined && !isOutdated) return undefined;
        const base = await this.readBase();
        if (!base) return null;
        const options = { fromLock: base.lock, toLock: this.note.lock, keyring: this.keyring };
        const text =
            isLive(base) && isLive(this.note)
                ? await moveText(this.crypto, getStoredText(base), options)
                : { state: 'deleted' };
        const { vector, content, lock, flagWriteIds } = base;
        return {
            vector,
            content: { ...text, writeId: content.writeId, updatedAt: content.updatedAt },
            lock: { writeId: lock.writeId },
            flagWriteIds,
        };
    }
}
