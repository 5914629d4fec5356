// A version is `{ savedAt, reason, size, text }`, where `text` is a stored text. One that lost a conflict also has
// `conflict: { base, winner }`, the other two texts of that conflict where known. It and a deleted note's
// text have `content`, with the text's write id, and the latter has the note's `vector` too.
// A note's history index is `{ nextNumber, lock, entries }`, and can be rebuilt from the versions.
import { isLocked, isValidLock } from '../lock/lock.js';
import { isValidStoredText } from '../lock/stored_text.js';
import { getHistoryKey, getVersionKey } from '../storage/keys.js';
import { isTime } from '../clock.js';

const hasVersionFields = (value) =>
    isTime(value?.savedAt) && typeof value.reason === 'string' && typeof value.size === 'number';

const listVersionTexts = ({ text, conflict }) => [text, ...[conflict?.base, conflict?.winner].filter(Boolean)];

export const isValidVersion = (version) =>
    hasVersionFields(version) && listVersionTexts(version).every(isValidStoredText);

function isValidIndex({ nextNumber, lock, entries }) {
    const isValidEntry = (entry) =>
        hasVersionFields(entry) && Number.isInteger(entry.number) && entry.number < nextNumber;
    return Number.isInteger(nextNumber) && isValidLock(lock) && Array.isArray(entries) && entries.every(isValidEntry);
}

/** `isHeld` keeps a version from being pruned or cleared: an unresolved conflict's, or a deleted note's text. */
export function createIndexEntry(number, version, isHeld) {
    const { savedAt, reason, size } = version;
    const texts = listVersionTexts(version);
    const isPlaintext = texts.some(({ state, lock }) => state === 'plaintext' || (lock && !isLocked(lock)));
    const isDetached = texts.some(({ state }) => state === 'detached');
    return { number, savedAt, reason, size, isPlaintext, isDetached, isHeld };
}

export const createEmptyIndex = (lock) => ({ nextNumber: 1, lock, entries: [] });

async function rebuildIndex(store, id, { lock, heldReasons, now }) {
    const prefix = getVersionKey(id, '');
    const keys = (await store.listKeys()).filter((key) => key.startsWith(prefix));
    const numbers = keys.map((key) => Number(key.slice(prefix.length))).sort((a, b) => a - b);
    const entries = [];
    for (const number of numbers) {
        const { status, value } = await store.read(getVersionKey(id, number), isValidVersion);
        if (value) entries.push(createIndexEntry(number, value, heldReasons.includes(value.reason)));
        // An unreadable version may be plaintext, so it is listed as such, and a lock erases it.
        else if (status !== 'absent')
            entries.push({ number, savedAt: now, reason: 'damaged', size: 0, isPlaintext: true });
    }
    return { nextNumber: (numbers.at(-1) ?? 0) + 1, lock, entries };
}

/** Reads the index of note `id`, or rebuilds it with `defaults`, which is `{ lock, heldReasons, now }`. */
export async function readHistoryIndex(store, id, defaults) {
    const { value } = await store.read(getHistoryKey(id), isValidIndex);
    return value ?? rebuildIndex(store, id, defaults);
}
