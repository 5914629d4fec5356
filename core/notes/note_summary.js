// A summary is all that the list needs of a note, and these fields that only this device knows:
//   notice                 'merged', 'revived' or 'repaired', until the writer dismisses it
//   lockNotice             'changed' or 'conflict', if another device's password has replaced this one's
//   deletedAt              when a deleted note's text was kept, while it can be restored
//   isPending, sync        whether the server lacks a change, and the state behind that, which core/sync owns
//   hasConflict, hasHistory, hasPlaintextVersions, hasBase   what else is stored for the note
//   isDamaged              the note's record could not be read; in memory only
import { isTime } from '../clock.js';
import { KINDS } from '../kinds/kinds.js';
import { isLocked } from '../lock/lock.js';
import { needsCompletion } from '../lock/lock_changes.js';
import { unwrapText } from '../lock/stored_text.js';
import { titleOf } from '../text/title.js';
import { hasValidFlags, isLive, isOptional, JOURNAL_LOCK_ID } from './note.js';

export const createTitle = (text, { kind }, copies) => titleOf(KINDS[kind].titleLine(text), copies);

function summariseContent(note, previousTitle) {
    const { content, lock, flags } = note;
    if (!isLive(note))
        return { isDeleted: true, title: !isLocked(lock) || flags.showTitle ? previousTitle : undefined };
    if (isLocked(lock)) {
        const size = unwrapText(content).text.cipher?.length;
        return { size, title: content.title, needsCompletion: needsCompletion(note) || undefined };
    }
    const { body, copies } = content;
    return { size: body.length, title: createTitle(body, flags, copies), ...KINDS[flags.kind].summarise(body) };
}

/** A locked note's summary has a title only if that is shown, and nothing else of the text. A tombstone has no text, so it takes `previousTitle`. */
export function createNoteSummary(note, previousTitle) {
    const { id, createdAt, content, lock, flags } = note;
    const { kind, pinned, readOnly, entryDate } = flags;
    return {
        id,
        createdAt,
        updatedAt: content.updatedAt,
        kind,
        pinned,
        readOnly,
        entryDate,
        ...(isLocked(lock) && { isLocked: true, salt: lock.salt, hasJournalLock: lock.isJournalLock }),
        ...summariseContent(note, previousTitle),
    };
}

export function isValidSummary(summary, id) {
    if (summary?.id !== id || !isOptional(summary.title, 'string') || !isOptional(summary.preview, 'string'))
        return false;
    if (summary.isDeleted === true && summary.deletedAt === undefined) return true;
    return (
        isTime(summary.createdAt) &&
        isTime(summary.updatedAt) &&
        isTime(summary.deletedAt ?? 0) &&
        hasValidFlags(summary)
    );
}

export const isListed = (summary) => !summary.isDeleted && summary.id !== JOURNAL_LOCK_ID;

/** Pinned notes first, then by last edit. */
export function compareListOrder(a, b) {
    return (
        (b.pinned ? 1 : 0) - (a.pinned ? 1 : 0) || b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0)
    );
}

export function getDisplayTitle(summary) {
    if (summary.id === JOURNAL_LOCK_ID) return 'Journal lock';
    return summary.title ?? (summary.isLocked ? 'Locked note' : 'Deleted note');
}

/** Returns the length of the stored text in UTF-16 units, or 0 for a tombstone. */
export const getStoredSize = (summary) => summary.size ?? 0;
