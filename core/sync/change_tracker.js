import * as v from 'valibot';
import { INITIAL_WRITE_ID, isLive } from '../notes/note.js';
import * as syncStates from './sync_state.js';
import { addWrite, findWriterEntry, includesWrite } from './version_vector.js';

const ID_BYTES = 6;

/** The one owner of notes' sync states and merge bases. Each method changes them inside a NoteTransaction. */
export class ChangeTracker {
    isPending = syncStates.isPending;
    isValidState = syncStates.isValidState;
    #crypto;
    #writerSetting;
    #launch;

    constructor({ settings, crypto }) {
        this.#crypto = crypto;
        this.#writerSetting = settings.openSetting('writer', {
            id: [v.pipe(v.string(), v.regex(/^[^:]{1,32}$/)), null],
        });
        this.#launch = this.#createId();
        if (!this.#writerSetting.value.id) this.#replaceWriter();
    }

    isLocalOnly(state) {
        return state?.status === 'local-only';
    }

    includesWrite(note, writeId) {
        return includesWrite(note.vector, writeId);
    }

    isOwnWrite(writeId) {
        return writeId.startsWith(`${this.#writerSetting.value.id}:`);
    }

    /** Returns the state of a note whose own was lost. */
    createUnknownState({ note, hasBase }) {
        if (note && !isLive(note) && note.content.writeId === INITIAL_WRITE_ID) return syncStates.markLocalOnly({});
        return hasBase ? syncStates.markModified(undefined) : syncStates.UNVERIFIED;
    }

    /** Adds a write to the note's version vector, and returns its id. The first since a sync keeps the merge base. */
    recordLocalWrite(transaction, { isFlagChange } = {}) {
        const { note, syncState } = transaction;
        const { writeId, vector } = addWrite(note.vector, this.#writerSetting.value.id, this.#launch);
        transaction.note = { ...note, vector };
        if (this.isLocalOnly(syncState)) return writeId;
        if (syncState && syncState.status !== 'modified') transaction.setBase(note);
        transaction.syncState = syncStates.markModified(syncState, { writeId, isFlagChange });
        return writeId;
    }

    /** Records a deletion that must not sync, and returns the write id for its tombstone. */
    recordLocalDeletion(transaction) {
        if (transaction.damage) this.#replaceWriter();
        transaction.syncState = syncStates.markLocalOnly(transaction.syncState);
        transaction.setBase(null);
        return INITIAL_WRITE_ID;
    }

    /** Returns the write id for a restored text. Undoing a local-only deletion is no change, so it keeps `deletedWriteId`. */
    recordRestoration(transaction, deletedWriteId) {
        if (!this.isLocalOnly(transaction.syncState)) return this.recordLocalWrite(transaction);
        transaction.syncState = syncStates.UNVERIFIED;
        return deletedWriteId;
    }

    /** Records that a damaged note was rebuilt. Its counts are lost, so this device must not reuse its writer. */
    recordRecovery(transaction) {
        this.#replaceWriter();
        transaction.syncState = syncStates.UNVERIFIED;
        transaction.setBase(null);
    }

    /** Records that the note has been merged with `remote`, the server's `revision`. */
    recordMerge(transaction, { remote, revision, equalsRemote }) {
        const { syncState } = transaction;
        transaction.syncState = equalsRemote
            ? syncStates.markSynced(revision)
            : syncStates.markModified(syncState, { revision });
        transaction.setBase(equalsRemote ? null : remote);
    }

    /** Returns whether `recordAcknowledgement` needs the note itself, because it has changed since `sentState`. */
    hasChangedSince(state, sentState) {
        return syncStates.markAcknowledged(state, sentState).status !== 'synced';
    }

    /** Records that the server accepted `sentNote`. An edit made during the upload stays pending. */
    recordAcknowledgement(transaction, { sentNote, sentState, revision }) {
        if (revision <= transaction.syncState.revision) return;
        transaction.syncState = syncStates.markAcknowledged(transaction.syncState, sentState, revision);
        if (transaction.syncState.status !== 'modified') transaction.setBase(null);
        else if (transaction.note) transaction.setBase(sentNote);
    }

    forgetRevision(transaction) {
        transaction.syncState = syncStates.forgetRevision(transaction.syncState);
    }

    /** Takes a new writer if `remote` shows that a restored or cloned phone writes under this device's. */
    detectSharedWriter(local, remote) {
        const entry = findWriterEntry(remote.vector, this.#writerSetting.value.id);
        if (entry && !includesWrite(local.vector, entry)) this.#replaceWriter();
    }

    #createId() {
        return this.#crypto.toBase64(this.#crypto.randomBytes(ID_BYTES));
    }

    #replaceWriter() {
        this.#launch = this.#createId();
        this.#writerSetting.set({ id: this.#createId() });
    }
}
