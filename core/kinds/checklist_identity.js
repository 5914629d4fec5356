// Gives each row an id that lasts while lines move, and converts between changes of rows and changes of text.
import { findChange, replaceRange } from '../text/change.js';
import { lineEnd, lineStart } from '../text/lines.js';
import { isBlankRow, readRow, writeChecklist, writeRow } from './checklist.js';

let lastRowId = 0;

export function createRow(line) {
    const row = readRow(line);
    row.id = ++lastRowId;
    return row;
}

export const createRows = (text) => text.split('\n').map(createRow);

/** Returns a row that is shown for typing in, and is left out of the text until it has words. */
export const createPlaceholder = (line) => ({ ...createRow(line), isPlaceholder: true });

export const replaceRows = (rows, start, end, replacement) => rows.slice(0, start).concat(replacement, rows.slice(end));

const getRowLength = (row) =>
    row.words.length + (row.isItem ? row.lead.length + row.mark.length + row.gap.length + '[]'.length : 0);

/** Returns the offset in the text of the row at `index`. */
function getRowOffset(rows, index) {
    let offset = index;
    for (let previous = 0; previous < index; previous++) offset += getRowLength(rows[previous]);
    return offset;
}

export function findRowIndexAt(rows, offset) {
    let end = -1;
    return rows.findIndex((row) => (end += getRowLength(row) + 1) >= offset);
}

/** Returns the change that turns `text`, which `rows` were read from, into the text of `newRows`, or null. */
export function findRowsChange(text, rows, newRows) {
    // At least one row stays in the compared range on both sides, so the range needs no newline at its edges.
    const maxSharedCount = Math.max(0, Math.min(rows.length, newRows.length) - 1);
    let [head, tail] = [0, 0];
    while (head < maxSharedCount && rows[head] === newRows[head]) head++;
    while (head + tail < maxSharedCount && rows[rows.length - 1 - tail] === newRows[newRows.length - 1 - tail]) tail++;
    const start = getRowOffset(rows, head);
    const end = start + writeChecklist(rows.slice(head, rows.length - tail)).length;
    return replaceRange(text, { start, end }, writeChecklist(newRows.slice(head, newRows.length - tail)));
}

/** Whether the edit between two rows kept at least half of the shorter one's words. */
function isRewording(oldRow, newRow) {
    if (oldRow.isItem !== newRow.isItem || isBlankRow(newRow)) return false;
    const [before, after] = [oldRow.words.toLowerCase(), newRow.words.toLowerCase()];
    const { from = 0, to = 0 } = findChange(before, after) ?? {};
    return 2 * (before.length - (to - from)) >= Math.min(before.length, after.length);
}

function groupRows(rows, getKey, matchedRows) {
    const groups = new Map();
    let heading = '';
    for (const row of rows) {
        if (!row.isItem && !isBlankRow(row)) heading = row.words;
        if (matchedRows.has(row)) continue;
        const key = getKey(row, heading);
        if (groups.has(key)) groups.get(key).push(row);
        else groups.set(key, [row]);
    }
    return groups;
}

// From the strictest to the loosest.
const MATCH_KEYS = [
    (row, heading) => `${heading}\n${writeRow(row)}`,
    (row, heading) => `${heading}\n${row.words}`,
    (row) => row.words.trim().toLowerCase(),
];

/** Copies ids from `oldRows` to the `newRows` that correspond to them. An ambiguous row keeps its new id. */
function transferIds(oldRows, newRows) {
    const matchedRows = new Set();
    function match(oldRow, newRow) {
        newRow.id = oldRow.id;
        matchedRows.add(oldRow).add(newRow);
    }
    for (const getKey of MATCH_KEYS) {
        const oldGroups = groupRows(oldRows, getKey, matchedRows);
        for (const [key, group] of groupRows(newRows, getKey, matchedRows)) {
            const oldGroup = oldGroups.get(key);
            if (oldGroup?.length === group.length) group.forEach((row, index) => match(oldGroup[index], row));
        }
    }
    if (oldRows.length !== newRows.length) return;
    newRows.forEach((row, index) => {
        const oldRow = oldRows[index];
        if (!matchedRows.has(row) && !matchedRows.has(oldRow) && isRewording(oldRow, row)) match(oldRow, row);
    });
}

/** Returns the rows of `newText`, given the `rows` of a different `text`. Only the changed lines are read again. */
export function reconcileRows(rows, text, newText) {
    const { from, to, insert } = findChange(text, newText);
    const [start, end] = [findRowIndexAt(rows, from), findRowIndexAt(rows, to) + 1];
    const changedRows = createRows(newText.slice(lineStart(newText, from), lineEnd(newText, from + insert.length)));
    transferIds(rows.slice(start, end), changedRows);
    return replaceRows(rows, start, end, changedRows);
}
