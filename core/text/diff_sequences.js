// Patience diff of two arrays of strings. Its work is bounded by counts, never by time, so results are deterministic.
//
// A matching is an Int32Array, `sources`: for each index of `after`, its index in `before`, or UNMATCHED.
// A range is `{ beforeStart, beforeEnd, afterStart, afterEnd }`, with exclusive ends.
import { diffArrays } from 'diff';

export const UNMATCHED = -1;

const MAX_RECURSION_DEPTH = 12;
const MAX_MYERS_LENGTH = 128;
const MAX_WINDOW_WIDTH = 64;
const HASH_MULTIPLIER = 0x01000193;
const REPEATED = -2;

/** The indexes of a longest strictly increasing subsequence of `values`. Negative values are skipped. */
export function findIncreasingSubsequence(values) {
    const tails = [];
    const predecessors = new Int32Array(values.length);
    for (let index = 0; index < values.length; index++) {
        const value = values[index];
        if (value < 0) continue;
        let high = tails.length;
        let low = high > 0 && values[tails[high - 1]] < value ? high : 0;
        while (low < high) {
            const middle = (low + high) >> 1;
            if (values[tails[middle]] < value) low = middle + 1;
            else high = middle;
        }
        if (low > 0) predecessors[index] = tails[low - 1];
        tails[low] = index;
    }
    for (let rank = tails.length - 1; rank > 0; rank--) tails[rank - 1] = predecessors[tails[rank]];
    return tails;
}

/** Matches the nth occurrence of a value in `after` with its nth occurrence in `before`, in any order. */
export function matchOccurrences(before, after) {
    const firstIndexes = new Map();
    const nextIndexes = new Int32Array(before.length);
    for (let index = before.length - 1; index >= 0; index--) {
        nextIndexes[index] = firstIndexes.get(before[index]) ?? UNMATCHED;
        firstIndexes.set(before[index], index);
    }
    return after.map((value) => {
        const source = firstIndexes.get(value) ?? UNMATCHED;
        if (source !== UNMATCHED) firstIndexes.set(value, nextIndexes[source]);
        return source;
    });
}

function indexUniqueValues(values) {
    const indexes = new Map();
    values.forEach((value, index) => indexes.set(value, indexes.has(value) ? REPEATED : index));
    return indexes;
}

/** Matches the values that occur once in each array. Returns null if there is none. */
function matchUniqueValues(before, after) {
    const beforeIndexes = indexUniqueValues(before);
    let sources = null;
    indexUniqueValues(after).forEach((afterIndex, value) => {
        const source = beforeIndexes.get(value) ?? UNMATCHED;
        if (afterIndex < 0 || source < 0) return;
        sources ??= new Int32Array(after.length).fill(UNMATCHED);
        sources[afterIndex] = source;
    });
    return sources;
}

/** For repetitive input: matches the starts of unique windows of 2, 4, 8… values, by hash. Null if there is none. */
function matchUniqueWindows(before, after) {
    const ids = new Map();
    const getId = (value) => ids.get(value) ?? ids.set(value, ids.size + 1).size;
    let hashLists = [before.map(getId), after.map(getId)];
    for (let width = 1; width < MAX_WINDOW_WIDTH; width *= 2) {
        hashLists = hashLists.map((hashes) =>
            hashes.map(
                (hash, index) => Math.imul(hash ^ (hash >>> 15), HASH_MULTIPLIER) ^ (hashes[index + width] ?? 0),
            ),
        );
        const sources = matchUniqueValues(...hashLists);
        if (sources) return sources;
    }
    return null;
}

function matchByMyers(before, after) {
    const sources = [];
    let beforeIndex = 0;
    for (const { added, removed, count } of diffArrays(before, after)) {
        if (removed) beforeIndex += count;
        else for (let offset = 0; offset < count; offset++) sources.push(added ? UNMATCHED : beforeIndex++);
    }
    return sources;
}

function findAnchorCandidates(before, after) {
    const uniqueMatches = matchUniqueValues(before, after);
    if (uniqueMatches) return uniqueMatches;
    const occurrenceMatches = matchOccurrences(before, after);
    if (occurrenceMatches.every((source) => source === UNMATCHED)) return [];
    if (before.length + after.length <= MAX_MYERS_LENGTH) return matchByMyers(before, after);
    return matchUniqueWindows(before, after) ?? occurrenceMatches;
}

/** Matches equal values of `before` and `after`, in order. */
export function matchSequences(before, after) {
    const sources = new Int32Array(after.length).fill(UNMATCHED);

    function matchRange(beforeStart, beforeEnd, afterStart, afterEnd, depth) {
        while (beforeStart < beforeEnd && afterStart < afterEnd && before[beforeStart] === after[afterStart]) {
            sources[afterStart++] = beforeStart++;
        }
        while (beforeStart < beforeEnd && afterStart < afterEnd && before[beforeEnd - 1] === after[afterEnd - 1]) {
            sources[--afterEnd] = --beforeEnd;
        }
        if (beforeStart === beforeEnd || afterStart === afterEnd || depth === MAX_RECURSION_DEPTH) return;

        const candidates = findAnchorCandidates(
            before.slice(beforeStart, beforeEnd),
            after.slice(afterStart, afterEnd),
        );
        let beforeNext = beforeStart;
        let afterNext = afterStart;
        for (const offset of findIncreasingSubsequence(candidates)) {
            const beforeIndex = beforeStart + candidates[offset];
            const afterIndex = afterStart + offset;
            const isHashCollision = before[beforeIndex] !== after[afterIndex];
            if (isHashCollision) continue;
            matchRange(beforeNext, beforeIndex, afterNext, afterIndex, depth + 1);
            sources[afterIndex] = beforeIndex;
            beforeNext = beforeIndex + 1;
            afterNext = afterIndex + 1;
        }
        if (afterNext > afterStart) matchRange(beforeNext, beforeEnd, afterNext, afterEnd, depth + 1);
    }

    matchRange(0, before.length, 0, after.length, 0);
    return sources;
}

/** The ranges that the in-order matching `sources` leaves unmatched. */
export function listHunks(sources, beforeLength) {
    const hunks = [];
    let beforeStart = 0;
    let afterStart = 0;
    for (let afterEnd = 0; afterEnd <= sources.length; afterEnd++) {
        const beforeEnd = afterEnd < sources.length ? sources[afterEnd] : beforeLength;
        if (beforeEnd === UNMATCHED) continue;
        if (beforeEnd > beforeStart || afterEnd > afterStart)
            hunks.push({ beforeStart, beforeEnd, afterStart, afterEnd });
        beforeStart = beforeEnd + 1;
        afterStart = afterEnd + 1;
    }
    return hunks;
}

/** The ranges in which `before` and `after` differ. */
export const diffSequences = (before, after) => listHunks(matchSequences(before, after), before.length);

/** For each index of `before`, its index in `after`, or UNMATCHED. */
export function invertMatching(sources, beforeLength) {
    const targets = new Int32Array(beforeLength).fill(UNMATCHED);
    sources.forEach((source, afterIndex) => {
        if (source !== UNMATCHED) targets[source] = afterIndex;
    });
    return targets;
}
