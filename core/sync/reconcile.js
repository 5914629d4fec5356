// Decides what a note becomes when another device's copy meets this device's. It is pure, and needs no password.
import { inheritsKeyPairs, isLocked } from '../lock/lock.js';
import { isSameStoredText } from '../lock/stored_text.js';
import { INITIAL_WRITE_ID, isLive } from '../notes/note.js';
import { includesVector, includesWrite, mergeVectors } from './version_vector.js';

// Format 1 dropped the oldest entries of a vector at this length, so a full one may descend from a write that it lacks.
const FORMAT_1_MAX_VECTOR_LENGTH = 32;

/** Returns whose value of one part is newer: 'equal', 'local', 'remote', or 'concurrent' if both sides changed it. */
function compareWrites({ base, local, remote, isForked }, getWriteId) {
    const [localId, remoteId] = [getWriteId(local), getWriteId(remote)];
    if (localId === remoteId) return 'equal';
    if (base && getWriteId(base) === localId) return 'remote';
    if (base && getWriteId(base) === remoteId) return 'local';
    const localIncludesRemote = includesWrite(local.vector, remoteId);
    if (isForked || localIncludesRemote === includesWrite(remote.vector, localId)) return 'concurrent';
    return localIncludesRemote ? 'local' : 'remote';
}

// A locked duplicate gets its key pair at its first unlock, so without one it is older than any other copy of it.
const isUnopenedDuplicate = ({ lock }) => isLocked(lock) && lock.publicKeys.length === 0;

const hasSameText = (a, b) => isLive(a) && isLive(b) && isSameStoredText(a.content, b.content);

/** Returns whether the write of `note` only repeats the text of `base`, or restores a text that `other` has seen. */
function hasNoNewText(note, other, base) {
    const { restoredWriteId, missingWriteId } = note.content;
    if (missingWriteId && missingWriteId === other.content.restoredWriteId) return true;
    const isKnownRestoration =
        restoredWriteId && !other.content.restoredWriteId && includesWrite(other.vector, restoredWriteId);
    return Boolean(isKnownRestoration || (base && hasSameText(base, note)));
}

/** Returns whether the local one of two concurrent writes probably descends from the remote one, `remoteId`. */
function isLocalProbablyNewer({ base, local, remote, isForked }, remoteId) {
    if (isForked) return includesWrite(local.vector, remoteId);
    const mayLackAncestry = !base && local.vector.length >= FORMAT_1_MAX_VECTOR_LENGTH;
    return mayLackAncestry && local.content.updatedAt > remote.content.updatedAt;
}

/** Returns the note whose lock holds. */
function chooseLock(notes) {
    const { local, remote } = notes;
    const order = compareWrites(notes, (note) => note.lock.writeId);
    if (order === 'equal') return remote.lock.state === 'delegated' ? local : remote;
    if (order !== 'concurrent') return notes[order];
    if (isLocked(local.lock) !== isLocked(remote.lock)) return isLocked(local.lock) ? local : remote;
    const extendsRemoteLock = inheritsKeyPairs(local.lock, remote.lock) && !inheritsKeyPairs(remote.lock, local.lock);
    return extendsRemoteLock ? local : remote;
}

/** Of two encodings of one text, prefers that under the chosen lock, then a completed one, then one with its title. */
function chooseEncoding({ local, remote }, lock) {
    const rank = (note) =>
        4 * (note.lock.writeId === lock.writeId) +
        2 * (note.content.state === 'encrypted') +
        (note.content.title !== undefined);
    return rank(local) > rank(remote) ? local : remote;
}

/** Returns the note whose text holds as `winner`, and any `loser` and `notice`. */
function chooseText(notes, lock) {
    const { base, local, remote } = notes;
    const order = compareWrites(notes, (note) => note.content.writeId);
    if (order === 'equal') return { winner: chooseEncoding(notes, lock) };
    if (isLive(local) && isUnopenedDuplicate(local) && !isUnopenedDuplicate(remote)) return { winner: remote };
    if (isLive(remote) && isUnopenedDuplicate(remote) && !isUnopenedDuplicate(local)) return { winner: local };
    if (order !== 'concurrent') return { winner: notes[order] };

    if (!isLive(local) && !isLive(remote)) return { winner: local.content.state === 'erased' ? local : remote };
    if (!isLive(local) || !isLive(remote)) {
        const [live, tombstone] = isLive(local) ? [local, remote] : [remote, local];
        const staysDeleted = tombstone.content.state === 'deleted' && hasNoNewText(live, tombstone, base);
        return staysDeleted ? { winner: tombstone } : { winner: live, notice: 'revived' };
    }
    if (hasSameText(local, remote) || hasNoNewText(local, remote, base)) return { winner: remote };
    if (hasNoNewText(remote, local, base)) return { winner: local };
    const isOnlyLocalLocked = isLocked(local.lock) && !isLocked(remote.lock);
    const localWins = isOnlyLocalLocked || isLocalProbablyNewer(notes, remote.content.writeId);
    return { winner: localWins ? local : remote, loser: localWins ? remote : local, notice: 'merged' };
}

/** Of two concurrent changes to a flag, the local one holds, as it reaches the server last. */
function mergeFlags(notes) {
    const { local, remote } = notes;
    const merged = { flags: { ...remote.flags }, flagWriteIds: { ...remote.flagWriteIds } };
    for (const [name, writeId] of Object.entries(local.flagWriteIds)) {
        if (compareWrites(notes, (note) => note.flagWriteIds[name] ?? INITIAL_WRITE_ID) === 'remote') continue;
        merged.flags[name] = local.flags[name];
        merged.flagWriteIds[name] = writeId;
    }
    merged.flags.entryDate ??= local.flags.entryDate;
    return merged;
}

/**
 * Merges the text, the lock and the flags of `local` and `remote`, each by itself. `base` is a common ancestor or null.
 * `isForked` says that the version vectors can't be trusted to order the two. Returns:
 *   note          the merged note. Its content may still have to be moved from `contentLock` to its lock
 *   loser         the note whose text lost a conflict and must be kept as a version, if any
 *   notice        what to tell the writer, if anything
 *   equalsRemote  the server already has the result
 */
export function reconcileNote({ base, local, remote, isForked = false }) {
    const notes = { base, local, remote, isForked };
    let { lock } = chooseLock(notes);
    const { winner, loser, notice } = chooseText(notes, lock);
    // A text that was written under a lock never loses it in a merge.
    if (isLive(winner) && isLocked(winner.lock) && !isLocked(lock)) lock = winner.lock;
    const { flags, flagWriteIds } = mergeFlags(notes);

    const equalsRemote =
        includesVector(remote.vector, local.vector) &&
        winner.content.writeId === remote.content.writeId &&
        lock.writeId === remote.lock.writeId &&
        Object.keys(flagWriteIds).every((name) => flagWriteIds[name] === remote.flagWriteIds[name]);
    if (equalsRemote) return { note: remote, contentLock: remote.lock, loser, notice, equalsRemote };

    const content = flags.showTitle ? winner.content : { ...winner.content, title: undefined };
    const note = { ...remote, vector: mergeVectors(remote.vector, local.vector), content, lock, flags, flagWriteIds };
    return { note, contentLock: winner.lock, loser, notice, equalsRemote };
}
