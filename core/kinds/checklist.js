// Reads a list's text as rows, and turns what the writer does to a row into a change of that text.
import { caretAt, findChange, replaceRange } from '../text/change.js';
import { isBlank, lineEnd, lineStart } from '../text/lines.js';
import { cleanText } from '../text/paste.js';

// A box followed by "(" is a Markdown link.
const BOX = /^(([ \t\u00A0]*)(?:[-*+•][ \t\u00A0]*)?)\[([ \u00A0xX]?)\](?!\()([ \t\u00A0]?)/;
const INDENT_AND_BULLET = /^([ \t]*)((?:[-*+–]|\d{1,9}[.)])\s+|[•◦▪‣・]\s*)?/;
// The boxes and ticks that other apps export, after any bullet or number. Group 1 is set for a ticked one.
const FOREIGN_BOX = /^(?:([☑☒✅✓✔🗹]|\[[xX✓✔]\](?!\())|[☐□▢◻◽⬜❏❑❒🔲○◯⚪]|\[ ?\](?!\())[\uFE0E\uFE0F]?\s*/u;

/** An item is `{ isItem, line, lead, mark, gap, words, done, depth }`. Any other line is a heading of `words`. */
export function readRow(text, line = 0) {
    const box = BOX.exec(text);
    if (!box) return { isItem: false, line, words: text };
    const [prefix, lead, indent, mark, gap] = box;
    const depth = indent ? indent.replaceAll('\t', '    ').length : 0;
    return {
        isItem: true,
        line,
        lead,
        mark,
        gap,
        words: text.slice(prefix.length),
        done: mark === 'x' || mark === 'X',
        depth,
    };
}

export const writeRow = (row) => (row.isItem ? `${row.lead}[${row.mark}]${row.gap}${row.words}` : row.words);

export const readChecklist = (text) => text.split('\n').map(readRow);

export const writeChecklist = (rows) => rows.map(writeRow).join('\n');

export function progressOf(rows) {
    const items = rows.filter((row) => row.isItem);
    return { done: items.filter((item) => item.done).length, total: items.length };
}

export const describeProgress = ({ done, total }) => `${done} of ${total} done`;

export const isBlankRow = (row) => !row.isItem && isBlank(row.words);

export const setDone = (row, done) =>
    row.isItem && row.done !== done ? { ...row, mark: done ? 'x' : ' ', done } : row;

/** Whether `line` starts with a box in this app's syntax or another app's. */
export const hasBox = (line) => BOX.test(line) || FOREIGN_BOX.test(line.replace(INDENT_AND_BULLET, ''));

export const isBulleted = (line) => hasBox(line) || INDENT_AND_BULLET.exec(line)[2] !== undefined;

/** Converts `line` to an item. Its bullet or number is dropped, and another app's box keeps its state. */
export function asItem(line) {
    if (BOX.test(line)) return line;
    const [marker, indent] = INDENT_AND_BULLET.exec(line);
    const rest = line.slice(marker.length);
    const [box = '', tickSign] = FOREIGN_BOX.exec(rest) ?? [];
    return `${indent}- [${tickSign ? 'x' : ' '}] ${rest.slice(box.length)}`;
}

/** The row on a line, and where that line starts and ends. */
function locate(text, line) {
    let start = 0;
    for (let passed = 0; passed < line; passed++) start = lineEnd(text, start) + 1;
    const end = lineEnd(text, start);
    return { start, end, row: readRow(text.slice(start, end)) };
}

const oneLine = (words) => cleanText(words).replaceAll('\n', ' ');

export function tick(text, line) {
    const { start, row } = locate(text, line);
    const from = start + row.lead.length + 1;
    return { from, to: from + row.mark.length, insert: row.done ? ' ' : 'x' };
}

export function reword(text, line, words) {
    const { row, ...range } = locate(text, line);
    return replaceRange(text, range, writeRow({ ...row, gap: row.gap || ' ', words: oneLine(words) }));
}

export function removeRow(text, line) {
    const { start, end } = locate(text, line);
    return end < text.length
        ? { from: start, to: end + 1, insert: '' }
        : { from: Math.max(0, start - 1), to: end, insert: '' };
}

/** A list's name is its first line, unless that is an item. */
export function rename(text, name) {
    if (locate(text, 0).row.isItem) return { from: 0, to: 0, insert: `${oneLine(name)}\n` };
    return name === '' && locate(text, 1).row.isItem ? removeRow(text, 0) : reword(text, 0, name);
}

/** Adds an item at the end for each line of `block`. */
export function addItems(text, block) {
    const lines = cleanText(block)
        .split('\n')
        .filter((line) => !isBlank(line));
    if (lines.length === 0) return null;
    const margin = lines.reduce((least, line) => Math.min(least, line.search(/\S/)), Infinity);
    const items = lines.map((line) => asItem(line.slice(margin).trimEnd())).join('\n');
    const insert = text === '' ? items : text.endsWith('\n') ? `${items}\n` : `\n${items}`;
    return { from: text.length, to: text.length, insert };
}

/** The index just past a row and the items indented under it. */
function familyEnd(rows, index) {
    let end = index + 1;
    while (rows[end]?.depth > rows[index].depth) end++;
    return end;
}

/** Moves an item, with its children, past the line `target`. Gives `{ change, line }` with its new line, or null. */
export function moveItem(text, line, target) {
    const rows = readChecklist(text);
    const end = familyEnd(rows, line);
    if (target >= line && target < end) return null;
    // Stopping above deeper items would adopt them.
    const direction = Math.sign(target - line);
    let place = direction > 0 ? target + 1 : target;
    while (place > 0 && rows[place]?.depth > rows[line].depth && rows[place - 1].isItem) place += direction;
    const family = rows.splice(line, end - line);
    if (direction > 0) place -= family.length;
    const moved = rows.slice(0, place).concat(family, rows.slice(place));
    return { change: findChange(text, writeChecklist(moved)), line: place };
}

/** Moves an item one place up (-1) or down (1), over blank lines and its neighbour's children. */
export function stepItem(text, line, direction) {
    const rows = readChecklist(text);
    let target = direction > 0 ? familyEnd(rows, line) : line - 1;
    while (rows[target] && !rows[target].isItem && isBlank(rows[target].words)) target += direction;
    const isName = target === 0 && !rows[0].isItem;
    return rows[target] && !isName ? moveItem(text, line, target) : null;
}

/** Enter in an item starts the next one, and Enter in an empty item ends the list. */
export function continueList(text, { from, to, insert }) {
    if (insert !== '\n') return null;
    const start = lineStart(text, from);
    const row = readRow(text.slice(start, from));
    if (!row.isItem) return null;
    const end = lineEnd(text, to);
    if (isBlank(row.words + text.slice(to, end))) {
        return { change: { from: start, to: end, insert: '' }, selection: caretAt(start) };
    }
    return { change: { from, to, insert: `\n${row.lead}[${row.mark && ' '}] ` } };
}
