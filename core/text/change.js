// A change is `{ from, to, insert }` and a selection is `{ start, end }`, both in UTF-16 offsets.
import { splitsPair } from './characters.js';

export const caretAt = (offset) => ({ start: offset, end: offset });

export const getRangeLength = ({ start, end }) => end - start;

export const isSameRange = (a, b) => a.start === b.start && a.end === b.end;

export const shiftRange = ({ start, end }, distance) => ({ start: start + distance, end: end + distance });

export const shiftChange = ({ from, to, insert }, distance) => ({ from: from + distance, to: to + distance, insert });

/** Returns the nearest offset to `offset` that is in `text` and does not split a surrogate pair. */
export function clampOffset(text, offset) {
    const clamped = Math.max(0, Math.min(Math.round(offset), text.length));
    return splitsPair(text, clamped) ? clamped + 1 : clamped;
}

export function applyChange(text, { from, to, insert }) {
    return text.slice(0, from) + insert + text.slice(to);
}

// Comparing blocks leaves the scan to the engine's native string equality, which matters without a JIT.
function sharedLength(limit, blocksMatch) {
    let length = 0;
    for (let step = 16384; step >= 1; step /= 4) {
        while (length + step <= limit && blocksMatch(length, length + step)) length += step;
    }
    return length;
}

/**
 * The smallest change that turns `before` into `after`, or null. It never splits a character.
 * `reach` is a range of `after` that the insertion must cover, which settles where a repeated letter went.
 */
export function findChange(before, after, reach = { start: Infinity, end: 0 }) {
    if (before === after) return null;
    const shortest = Math.min(before.length, after.length);
    const fromEnd = (text, near, far) => text.slice(text.length - far, text.length - near);
    let tail = sharedLength(
        Math.min(shortest, after.length - reach.end),
        (near, far) => fromEnd(before, near, far) === fromEnd(after, near, far),
    );
    if (splitsPair(before, before.length - tail) || splitsPair(after, after.length - tail)) tail--;
    let from = sharedLength(
        Math.min(shortest - tail, reach.start),
        (start, end) => before.slice(start, end) === after.slice(start, end),
    );
    if (splitsPair(before, from) || splitsPair(after, from)) from--;
    return { from, to: before.length - tail, insert: after.slice(from, after.length - tail) };
}

/** The smallest change that puts `replacement` in place of a range, or null. */
export function replaceRange(text, { start, end }, replacement) {
    const change = findChange(text.slice(start, end), replacement);
    return change && { from: start + change.from, to: start + change.to, insert: change.insert };
}

/** Where a selection stands after a change made elsewhere. */
export function carrySelection({ start, end }, { from, to, insert }) {
    const carry = (offset) => {
        if (offset <= from) return offset;
        if (offset >= to) return offset + insert.length - (to - from);
        const inside = Math.min(offset - from, insert.length);
        return from + inside - (splitsPair(insert, inside) ? 1 : 0);
    };
    return { start: carry(start), end: carry(end) };
}
