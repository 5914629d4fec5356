// A note's sync state, and every transition of it. By `status`:
//   synced       the note equals the server's `revision`
//   modified     it has changed here since `revision`. `changeCount` rises with each change, and `unsentWriteIds`
//                holds the first write of some of the launches that made them
//   unverified   it has not changed here, but the server's copy is unknown
//   local-only   it was deleted on this device alone, and the server's copy brings it back
import { findWriterEntry, parseWriteId } from './version_vector.js';

const MAX_UNSENT_WRITE_IDS = 8;
const STATUSES = ['synced', 'modified', 'unverified', 'local-only'];

export const UNVERIFIED = { status: 'unverified' };

export const isPending = (state) => state?.status === 'modified' || state?.status === 'unverified';

/** Returns whether the server lacks a change of the note's text or lock. */
export const hasUnsentContent = (state) => state?.status === 'modified' && !state.hasOnlyFlagChanges;

export function isValidState(state) {
    if (!STATUSES.includes(state?.status) || !Number.isSafeInteger(state.revision ?? 0)) return false;
    if (state.status !== 'modified') return true;
    return (
        Number.isInteger(state.changeCount) &&
        Array.isArray(state.unsentWriteIds) &&
        state.unsentWriteIds.every((id) => typeof id === 'string')
    );
}

export const markSynced = (revision) => ({ status: 'synced', revision });

export const markLocalOnly = ({ revision }) => ({ status: 'local-only', revision });

/** Returns the state after a change, which is a local write if `writeId` is given, and otherwise a merge. */
export function markModified(state, { writeId, isFlagChange = false, revision = state?.revision } = {}) {
    const { changeCount = 0, unsentWriteIds: earlierIds = [] } = state ?? {};
    const isNewLaunch = writeId && parseWriteId(earlierIds.at(-1) ?? ':').launch !== parseWriteId(writeId).launch;
    const unsentWriteIds = isNewLaunch ? [...earlierIds, writeId] : earlierIds;
    // The oldest marks where the unsent writes begin, so the second oldest is dropped.
    if (unsentWriteIds.length > MAX_UNSENT_WRITE_IDS) unsentWriteIds.splice(1, 1);
    const hasOnlyFlagChanges = (isFlagChange && !hasUnsentContent(state)) || undefined;
    return { status: 'modified', revision, changeCount: changeCount + 1, unsentWriteIds, hasOnlyFlagChanges };
}

/** Returns the state after the server accepted, as `revision`, the note that had `sentState`. */
export function markAcknowledged(state, sentState, revision) {
    const isUnchanged = state.status === sentState.status && state.changeCount === sentState.changeCount;
    return isUnchanged ? markSynced(revision) : { ...state, revision };
}

/** Returns the state once the server's revision numbers no longer hold. */
export function forgetRevision({ revision, ...state }) {
    return state.status === 'synced' ? UNVERIFIED : state;
}

/**
 * Returns whether `remoteVector` has a write under one of this device's unsent counts that this device is not known
 * to have made. Then a restored or cloned phone shares its writer, and the vectors can't order the two notes.
 */
export function isForked({ unsentWriteIds = [] }, remoteVector) {
    const unsentWrites = unsentWriteIds.map(parseWriteId);
    return unsentWrites.some(({ writer, count }) => {
        const entry = findWriterEntry(remoteVector, writer);
        const remoteWrite = entry && parseWriteId(entry);
        return remoteWrite?.count >= count && !unsentWrites.some(({ launch }) => launch === remoteWrite.launch);
    });
}
