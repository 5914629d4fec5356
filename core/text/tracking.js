// A change is one range, so edits above and below an offset enclose it. The offset is then found by its context.
import { applyChange, carrySelection, caretAt, clampOffset } from './change.js';

// How far text may move in addition to the change's growth, in UTF-16 units.
const MAX_DRIFT = 2000;
// The lengths of context before and after an offset, in the order in which they are tried.
const CONTEXT_LENGTHS = [
    [32, 32],
    [32, 0],
    [0, 32],
    [8, 0],
    [0, 8],
];

/** Returns the index in `text` of `sample`, which was at `offset` inside `change`, or -1 if it is gone or has moved far. */
export function findMovedText(text, sample, offset, { from, to, insert }) {
    const growth = insert.length - (to - from);
    const maxDistance = Math.abs(growth) + MAX_DRIFT;
    const rangeStart = Math.max(0, offset - maxDistance);
    const range = text.slice(rangeStart, offset + maxDistance + sample.length);
    const estimate = offset - rangeStart + Math.round((growth * Math.max(0, offset - from)) / (to - from));
    const [previous, next] = [range.lastIndexOf(sample, estimate), range.indexOf(sample, estimate)];
    const isNextNearer = previous === -1 || (next !== -1 && next - estimate < estimate - previous);
    const index = isNextNearer ? next : previous;
    return index === -1 ? -1 : rangeStart + index;
}

function trackOffset(previousText, offset, change) {
    if (change.from < offset && offset < change.to) {
        const text = applyChange(previousText, change);
        for (const [lengthBefore, lengthAfter] of CONTEXT_LENGTHS) {
            const start = Math.max(0, offset - lengthBefore);
            const index = findMovedText(text, previousText.slice(start, offset + lengthAfter), start, change);
            if (index !== -1) return clampOffset(text, index + offset - start);
        }
    }
    return carrySelection(caretAt(offset), change).start;
}

/** Like `carrySelection`, but an edge inside `change` stays beside the text that it had in `previousText`. */
export function trackSelection(previousText, selection, change) {
    const start = trackOffset(previousText, selection.start, change);
    if (selection.start === selection.end) return caretAt(start);
    return { start, end: Math.max(start, trackOffset(previousText, selection.end, change)) };
}
