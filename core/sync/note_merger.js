import { inheritsKeyPairs, isLocked } from '../lock/lock.js';
import { createPlaintext, isSameStoredText, moveText } from '../lock/stored_text.js';
import { combineWithoutOverlap } from '../notes/conflicts.js';
import { keepDamagedBytes, recoverFromHistory } from '../notes/damaged_notes.js';
import { restoreDeletedText, supplyMissingText } from '../notes/deleted_notes.js';
import { getStoredText, isLive } from '../notes/note.js';
import { reconcileNote } from './reconcile.js';
import { hasUnsentContent, isForked } from './sync_state.js';
import { findWriterEntry, includesVector, includesWrite, parseWriteId } from './version_vector.js';

/** Returns whether `base` is an ancestor of `remote`. It isn't if the server was restored, or replays an old record. */
function isAncestor(base, remote, { revision }) {
    if (includesVector(remote.vector, base.vector)) return true;
    // Format 1 dropped old entries from vectors, but a later revision that ends in a write unknown to `base` follows it.
    return revision !== undefined && remote.vector.length > 0 && !includesWrite(base.vector, remote.vector.at(-1));
}

/** Returns whether `remote` lacks a text, and no device but the one that restored it has written since `local`. */
function isOnlyRestoration({ content, vector }, local) {
    if (!content.missingWriteId) return false;
    const restorerEntry = findWriterEntry(vector, parseWriteId(content.writeId).writer);
    return includesVector(
        local.vector,
        vector.filter((entry) => entry !== restorerEntry),
    );
}

function getLockNotice(previousLock, lock) {
    if (!isLocked(previousLock) || !isLocked(lock) || previousLock.salt === lock.salt) return undefined;
    return inheritsKeyPairs(lock, previousLock) ? 'changed' : 'conflict';
}

/** Carries out what `reconcileNote` decides, inside a NoteTransaction. Every concurrent change comes through here. */
export class NoteMerger {
    #changeTracker;
    #preferences;

    constructor({ changeTracker, preferences }) {
        this.#changeTracker = changeTracker;
        this.#preferences = preferences;
    }

    /** Takes in `remote`, the server's `revision` of the note. */
    async mergeRemoteNote(transaction, remote, revision) {
        const { note: previous, syncState, damage } = transaction;
        if (damage) {
            // A record that may only be unreadable for now must not be overwritten while it holds unsent text.
            if (damage.status === 'unreadable' && hasUnsentContent(syncState)) return;
            if (!isLive(remote) && !transaction.storedSummary.isDeleted) await recoverFromHistory(transaction);
            await transaction.replaceNote(remote);
            if (isLive(remote)) await keepDamagedBytes(transaction);
            if (hasUnsentContent(syncState)) transaction.notice ??= 'repaired';
            return this.#changeTracker.recordMerge(transaction, { remote, revision, equalsRemote: true });
        }
        const isLocalOnly = this.#changeTracker.isLocalOnly(syncState);
        if (revision <= syncState?.revision && !isLocalOnly) return;
        const hasLocalNote = isLocalOnly
            ? isLive(remote) && (await restoreDeletedText(transaction, this.#changeTracker))
            : transaction.note !== null;
        let equalsRemote = true;
        if (hasLocalNote) ({ equalsRemote } = await this.#reconcileWithServer(transaction, remote));
        else await transaction.replaceNote(remote);
        this.#changeTracker.recordMerge(transaction, { remote, revision, equalsRemote });
        if (previous && isOnlyRestoration(remote, previous)) await supplyMissingText(transaction);
        if (transaction.notice === 'merged') await this.combineIfEnabled(transaction);
    }

    /**
     * Merges `text`, which was typed over `basis`, into a note that another device has changed since.
     * `basis` is `{ note, text, conflictNumber }`. Returns the basis for the editor's next save.
     */
    async mergeStaleEdit(transaction, basis, { text, updatedAt }) {
        const history = await transaction.getHistory();
        // This text continues the one that lost at the last save, and takes its place.
        history.removeEntries(
            history.listHeldEntries('conflict').filter(({ number }) => number === basis.conflictNumber),
        );

        const remote = transaction.note;
        const writeId = transaction.recordLocalWrite();
        const { vector } = transaction.note;
        const base = {
            ...basis.note,
            content: { ...createPlaintext(basis.text), writeId: basis.note.content.writeId },
        };
        const local = { ...basis.note, content: { ...createPlaintext(text), writeId, updatedAt } };
        const result = reconcileNote({ base, local, remote });
        const conflictNumber = await this.#applyResult(
            transaction,
            { ...result, note: { ...result.note, vector } },
            base,
        );
        await this.combineIfEnabled(transaction);
        const isUnresolved = history.listHeldEntries('conflict').some(({ number }) => number === conflictNumber);
        if (isUnresolved) return { ...basis, conflictNumber };
        return { note: { ...basis.note, content: { ...basis.note.content, writeId } }, text };
    }

    async combineIfEnabled(transaction) {
        if (this.#preferences.value.combineAutomatically) await combineWithoutOverlap(transaction);
    }

    async #reconcileWithServer(transaction, remote) {
        const { note: local, syncState } = transaction;
        const lastSynced = syncState.status === 'modified' ? await transaction.readBase() : local;
        const base = lastSynced && isAncestor(lastSynced, remote, syncState) ? lastSynced : null;
        const result = reconcileNote({ base, local, remote, isForked: isForked(syncState, remote.vector) });
        await this.#applyResult(transaction, result, base);

        const { note } = result;
        const isReplaced =
            note.content.writeId !== local.content.writeId && isLive(local) && isLive(note) && !result.loser;
        if (
            isReplaced &&
            this.#changeTracker.isOwnWrite(local.content.writeId) &&
            !isSameStoredText(local.content, note.content)
        ) {
            await (
                await transaction.getHistory()
            ).addVersion({ reason: 'sync', text: getStoredText(local) }, { fromLock: local.lock });
        }
        this.#changeTracker.detectSharedWriter(local, remote);
        return result;
    }

    /** Stores a result of `reconcileNote`. Returns the number of the version that holds the losing text, if any. */
    async #applyResult(transaction, { note, contentLock, loser, notice }, base) {
        const { crypto, keyring, note: previous } = transaction;
        const moveToNoteLock = (source, fromLock) =>
            moveText(crypto, getStoredText(source), { fromLock, toLock: note.lock, keyring });
        if (previous.lock.salt !== note.lock.salt) transaction.lockNotice = getLockNotice(previous.lock, note.lock);
        if (notice && (loser || !transaction.storedSummary.hasConflict)) transaction.notice = notice;

        await transaction.replaceNote(note);
        if (note.content.state === 'plaintext' && isLocked(note.lock)) {
            await transaction.reencodeText(note.content.body);
        } else if (isLive(note) && isLocked(note.lock) && contentLock !== note.lock) {
            const { writeId, updatedAt, copies, title } = note.content;
            const content = { ...(await moveToNoteLock(note, contentLock)), writeId, updatedAt, copies, title };
            await transaction.replaceNote({ ...note, content });
        }
        if (!loser) return undefined;

        const baseText = base && isLive(base) ? await moveToNoteLock(base, base.lock) : undefined;
        const conflict = { base: baseText, winner: getStoredText(transaction.note) };
        const version = { reason: 'conflict', text: await moveToNoteLock(loser, loser.lock), conflict };
        return (await transaction.getHistory()).addVersion(version, { isHeld: true });
    }
}
