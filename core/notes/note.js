// A note, as it is stored and synced: `{ id, createdAt, vector, content, lock, flags, flagWriteIds }`.
// The content, the lock and each flag have a write id of their own, and merge separately.
// `content.state` is that of a stored text while the note is live, and 'deleted' or 'erased' in a tombstone.
import { isTime } from '../clock.js';
import { isDay } from '../kinds/journal.js';
import { KINDS } from '../kinds/kinds.js';
import { createUnlockedLock, isLocked, isValidLock, NO_KEY_PAIRS } from '../lock/lock.js';
import { createPlaintext, isValidStoredText } from '../lock/stored_text.js';

/** The write id of a value that has never been written. Every version vector includes it. */
export const INITIAL_WRITE_ID = 'none:0';
/** The id of the hidden note that holds the journal's lock, and syncs as any other. */
export const JOURNAL_LOCK_ID = '00000000-0000-4000-8000-000000000001';
export const INITIAL_LOCK = { ...createUnlockedLock(NO_KEY_PAIRS), writeId: INITIAL_WRITE_ID };

const WRITE_ID = /^[^:]{1,32}:\d{1,15}(?::[^:]{1,32})?$/;
const BOOLEAN_FLAGS = ['pinned', 'readOnly', 'firstLineIsLabel', 'showTitle'];

export const isLive = ({ content }) => content.state !== 'deleted' && content.state !== 'erased';

/** Returns a live note's content without its metadata. */
export function getStoredText({ content }) {
    const { writeId, restoredWriteId, missingWriteId, updatedAt, copies, title, ...storedText } = content;
    return storedText;
}

/** Returns what a content keeps when its text is encoded again. */
export function getContentMetadata({ content: { writeId, restoredWriteId, missingWriteId, updatedAt, copies } }) {
    return { writeId, restoredWriteId, missingWriteId, updatedAt, copies };
}

export function createEmptyNote(id, createdAt, flags) {
    return {
        id,
        createdAt,
        vector: [],
        content: { ...createPlaintext(''), writeId: INITIAL_WRITE_ID, updatedAt: createdAt },
        lock: INITIAL_LOCK,
        flags: { ...KINDS[flags.kind].startingFlags(createdAt), ...flags },
        flagWriteIds: {},
    };
}

/** Returns `changes`, with any flags that a new kind needs and `note` lacks. */
export function completeFlagChanges(note, changes) {
    const defaults = changes.kind ? Object.entries(KINDS[changes.kind].startingFlags(note.createdAt)) : [];
    return { ...Object.fromEntries(defaults.filter(([name]) => note.flags[name] === undefined)), ...changes };
}

// The validators are written out because a search runs them on every note, and a schema library is too slow on Hermes.
const isWriteId = (value) => typeof value === 'string' && WRITE_ID.test(value);

export const isOptional = (value, type) => value === undefined || typeof value === type;

/** Checks the flags of a note, or the same fields of its summary. */
export function hasValidFlags(flags) {
    if (typeof flags?.kind !== 'string' || !Object.hasOwn(KINDS, flags.kind)) return false;
    const { entryDate } = flags;
    if (entryDate === undefined ? flags.kind === 'journal' : typeof entryDate !== 'string' || !isDay(entryDate))
        return false;
    return BOOLEAN_FLAGS.every((name) => isOptional(flags[name], 'boolean'));
}

function hasValidContent(note) {
    const { content, lock } = note;
    if (!isWriteId(content?.writeId) || !isTime(content.updatedAt) || !isOptional(content.title, 'string'))
        return false;
    if (!isOptional(content.restoredWriteId, 'string')) return false;
    if (content.copies !== undefined && !(Number.isSafeInteger(content.copies) && content.copies > 0)) return false;
    return !isLive(note) || (isValidStoredText(content) && isLocked(lock) === (content.state !== 'plaintext'));
}

function hasValidWriteIds({ vector, lock, flagWriteIds }) {
    return (
        Array.isArray(vector) &&
        vector.every(isWriteId) &&
        isWriteId(lock?.writeId) &&
        typeof flagWriteIds === 'object' &&
        flagWriteIds !== null &&
        Object.values(flagWriteIds).every(isWriteId)
    );
}

export function isValidNote(note, id) {
    return (
        note?.id === id &&
        isTime(note.createdAt) &&
        hasValidWriteIds(note) &&
        isValidLock(note.lock) &&
        hasValidContent(note) &&
        hasValidFlags(note.flags)
    );
}

/** A merge base is the part of a note that reconciling needs: `{ vector, content, lock: { writeId }, flagWriteIds }`. */
export function isValidBase(base) {
    return (
        hasValidWriteIds(base) && isWriteId(base.content?.writeId) && (!isLive(base) || isValidStoredText(base.content))
    );
}
