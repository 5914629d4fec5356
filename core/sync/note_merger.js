import { inheritsKeyPairs, isLocked } from '../lock/lock.js';
import { createPlaintext, isSameStoredText, moveText } from '../lock/stored_text.js';
import { combineWithoutOverlap } from '../notes/conflicts.js';
import { keepDamagedBytes, recoverFromHistory } from '../notes/damaged_notes.js';
import { restoreDeletedText, supplyMissingText } from '../notes/deleted_notes.js';
import { getContentMetadata, getStoredText, isLive } from '../notes/note.js';
import { reconcileNote } from './reconcile.js';
import { hasUnsentContent, isForked } from './sync_state.js';
import { findWriterEntry, includesVector, includesWrite, parseWriteId } from './version_vector.js';

/** Returns whether `base` is an ancestor of `remote`. It isn't if the server was restored, or replays an old record. */
function isAncestor(base, remote, { revision }) {
    if (includesVector(remote.vector, base.vector)) return true;
    // Format 1 dropped old entries from vectors, but a later revision that ends in a write unknown to `base` follows it.
    return revision !== undefined && remote.vector.length > 0 && !includesWrite(base.vector, remote.vector.at(-1));
}

/** Returns whether a note lacks a text, and no device but the one that restored it has written since `local`. */
function isOnlyRestoration({ content, vector }, local) {
    if (!content.missingWriteId) return false;
    const restorerEntry = findWriterEntry(vector, parseWriteId(content.writeId).writer);
    return includesVector(
        local.vector,
        vector.filter((entry) => entry !== restorerEntry),
    );
}

/**
 * Returns the merge base for text typed over `basis`. If `basis` has lost a conflict, the new text takes its place in
 * that conflict, whose version is removed and whose base is used.
 */
async function takeOverConflict(history, { note, text }) {
    const { writeId } = note.content;
    const entry = history.listHeldEntries('conflict').at(-1);
    const version = entry && (await history.findVersion(entry.number));
    if (version?.content?.writeId !== writeId) return { ...note, content: { ...createPlaintext(text), writeId } };
    history.removeEntries([entry]);
    const baseText = version.conflict.base ?? { state: 'deleted' };
    return { ...note, lock: { ...history.lock, writeId: note.lock.writeId }, content: { ...baseText, writeId } };
}

/**
 * A device can't verify a ciphertext without the password, so it may send one that is corrupt, with a flag for instance.
 * An IV names one encryption, so where `remote` has the IV of a local ciphertext, the local bytes are kept.
 */
function keepLocalCiphertexts(remote, local) {
    const keepLocal = (value, localValue) =>
        value?.iv && value.iv === localValue?.iv ? { ...value, cipher: localValue.cipher } : value;
    if (!isLocked(remote.lock)) return remote;
    const lock = { ...remote.lock, encryptedKeys: keepLocal(remote.lock.encryptedKeys, local.lock.encryptedKeys) };
    return { ...remote, lock, content: keepLocal(remote.content, local.content) };
}

function getLockNotice(previousLock, lock) {
    if (!isLocked(previousLock) || !isLocked(lock) || previousLock.salt === lock.salt) return undefined;
    return inheritsKeyPairs(lock, previousLock) ? 'changed' : 'conflict';
}

/** Carries out what `reconcileNote` decides, inside a NoteTransaction. Every concurrent change comes through here. */
export class NoteMerger {
    #changeTracker;
    #migration;
    #preferences;

    constructor({ changeTracker, migration, preferences }) {
        this.#migration = migration;
        this.#changeTracker = changeTracker;
        this.#preferences = preferences;
    }

    /** Takes in `remote`, the server's `revision` of the note. */
    async mergeRemoteNote(transaction, remote, revision) {
        const { note: previous, syncState, damage } = transaction;
        if (damage) return this.#repairNote(transaction, remote, revision);
        const isLocalOnly = this.#changeTracker.isLocalOnly(syncState);
        if (revision <= syncState?.revision && !isLocalOnly) return;
        const hasLocalNote = isLocalOnly
            ? isLive(remote) && (await restoreDeletedText(transaction, this.#changeTracker))
            : transaction.note !== null;
        let equalsRemote = true;
        if (hasLocalNote) ({ equalsRemote } = await this.#reconcileWithServer(transaction, remote));
        else await transaction.replaceNote(remote);
        this.#changeTracker.recordMerge(transaction, { remote, revision, equalsRemote });
        if (previous && isOnlyRestoration(transaction.note, previous)) await supplyMissingText(transaction);
        if (transaction.notice === 'merged') await this.combineIfEnabled(transaction);
    }

    /**
     * Merges `text`, which was typed over `basis`, into a note that another device has changed since.
     * `basis` is `{ note, text, isStale }`. Returns the basis for the editor's next save.
     */
    async mergeStaleEdit(transaction, basis, { text, updatedAt }) {
        const base = await takeOverConflict(await transaction.getHistory(), basis);
        const remote = transaction.note;
        const writeId = transaction.recordLocalWrite();
        const { vector } = transaction.note;
        const local = { ...basis.note, content: { ...createPlaintext(text), writeId, updatedAt } };
        const result = reconcileNote({ base, local, remote });
        await this.#applyResult(transaction, { ...result, note: { ...result.note, vector } }, base);
        // Only the first save of a run of typing keeps versions, or the autosaves would push out the note's history.
        await this.combineIfEnabled(transaction, { keepsVersions: !basis.isStale });
        return { note: { ...basis.note, content: { ...basis.note.content, writeId } }, text, isStale: true };
    }

    async combineIfEnabled(transaction, options) {
        if (this.#preferences.value.combineAutomatically) await combineWithoutOverlap(transaction, options);
    }

    async #repairNote(transaction, remote, revision) {
        const { damage, storedSummary } = transaction;
        const hasLostChanges = hasUnsentContent(transaction.syncState);
        // A record that may only be unreadable for now must not be overwritten while it holds unsent text.
        if (hasLostChanges && (damage.status === 'unreadable' || !this.#migration.isComplete)) return;

        const { lock } = await transaction.getHistory();
        if (!isLive(remote) && !storedSummary.isDeleted) await recoverFromHistory(transaction);
        await transaction.replaceNote(remote);
        this.#changeTracker.recordMerge(transaction, { remote, revision, equalsRemote: true });
        if (!isLive(remote)) return;
        if (isLocked(lock) && !isLocked(remote.lock) && !includesWrite(remote.vector, lock.writeId)) {
            await transaction.writeLock(lock);
            await transaction.reencodeText(remote.content.body);
        }
        await keepDamagedBytes(transaction);
        if (hasLostChanges) transaction.notice ??= 'repaired';
    }

    async #reconcileWithServer(transaction, remote) {
        const { note: local, syncState } = transaction;
        const lastSynced = syncState.status === 'modified' ? await transaction.readBase() : local;
        const base = lastSynced && isAncestor(lastSynced, remote, syncState) ? lastSynced : null;
        const result = reconcileNote({
            base,
            local,
            remote: keepLocalCiphertexts(remote, local),
            isForked: isForked(syncState, remote.vector),
        });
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

    /** Stores a result of `reconcileNote`, with any losing text as a held version. */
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
            const content = {
                ...(await moveToNoteLock(note, contentLock)),
                ...getContentMetadata(note),
                title: note.content.title,
            };
            await transaction.replaceNote({ ...note, content });
        }
        if (!loser) return;

        const baseText = base && isLive(base) ? await moveToNoteLock(base, base.lock) : undefined;
        const conflict = { base: baseText, winner: getStoredText(transaction.note) };
        const version = {
            reason: 'conflict',
            text: await moveToNoteLock(loser, loser.lock),
            content: { writeId: loser.content.writeId },
            conflict,
        };
        await (await transaction.getHistory()).addVersion(version, { isHeld: true });
    }
}
