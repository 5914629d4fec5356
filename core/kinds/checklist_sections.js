// Edits to a list's name and headings. Each takes rows, and returns new rows.
import { UserFacingError } from '../errors.js';
import { isBlankRow, isHeadingAt, readRow } from './checklist.js';
import { createPlaceholder, createRow, replaceRows } from './checklist_identity.js';
import { reindentRoots } from './checklist_tree.js';

/** Returns the index after the last row before `end` that is not blank. The name's line always counts. */
export function skipBlankRowsBack(rows, end) {
    let index = end;
    while (index > 1 && isBlankRow(rows[index - 1])) index--;
    return index;
}

/** Returns the index of the nearest heading before (-1) or after (1) `index`, or -1. */
function findHeading(rows, index, direction) {
    for (let next = index + direction; next > 0 && next < rows.length; next += direction) {
        if (isHeadingAt(rows, next)) return next;
    }
    return -1;
}

/** Returns the index after the last item under the heading at `index`. */
export function findSectionEnd(rows, index) {
    const nextHeading = findHeading(rows, index, 1);
    return Math.max(index + 1, skipBlankRowsBack(rows, nextHeading === -1 ? rows.length : nextHeading));
}

/** Whether a heading moved up to the first line of `newRows`, where it would become the list's name. */
export const isHeadingPromoted = (rows, newRows) =>
    rows[0].isItem && newRows.length > 0 && !newRows[0].isItem && !isBlankRow(newRows[0]);

export function setHeading(rows, index, words) {
    if (readRow(words).isItem) throw new UserFacingError('box-in-heading', 'Only an item can start with a box');
    const heading = { ...rows[index], words, isPlaceholder: false };
    // The blank line above a new heading enters the text with it.
    if (rows[index - 1]?.isPlaceholder) return replaceRows(rows, index - 1, index + 1, [createRow(''), heading]);
    return replaceRows(rows, index, index + 1, [heading]);
}

export const getName = (rows) => (rows[0].isItem ? '' : rows[0].words);

export function setName(rows, name) {
    const named = setHeading(rows[0].isItem ? [createRow(''), ...rows] : rows, 0, name);
    return name === '' && named[1]?.isItem && !named[1].isPlaceholder ? named.slice(1) : named;
}

/** Adds an empty heading at the end, after a blank line. Returns `{ rows, heading }`. */
export function addSection(rows) {
    const end = skipBlankRowsBack(rows, rows.length);
    const heading = createPlaceholder('');
    const separator = isBlankRow(rows[end - 1]) ? [] : [createPlaceholder('')];
    return { rows: replaceRows(rows, end, end, [...separator, heading]), heading };
}

/** Removes a heading and the blank lines above it. Its items join the section before it. */
export function removeHeading(rows, index) {
    const end = findSectionEnd(rows, index);
    return replaceRows(rows, skipBlankRowsBack(rows, index), end, reindentRoots(rows.slice(index + 1, end), ''));
}

export const canMoveSection = (rows, index, direction) =>
    isHeadingAt(rows, index) && findHeading(rows, index, direction) !== -1;

/** Swaps the section at `index` with the one before (-1) or after (1) it. The blank lines between them stay. */
export function moveSection(rows, index, direction) {
    const neighbour = findHeading(rows, index, direction);
    const [first, second] = [Math.min(index, neighbour), Math.max(index, neighbour)];
    const [firstEnd, secondEnd] = [findSectionEnd(rows, first), findSectionEnd(rows, second)];
    const swapped = rows.slice(second, secondEnd).concat(rows.slice(firstEnd, second), rows.slice(first, firstEnd));
    return replaceRows(rows, first, secondEnd, swapped);
}
