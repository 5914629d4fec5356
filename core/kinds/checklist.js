// Reads a list's text as rows, and writes rows back as text.
import { caretAt } from '../text/change.js';
import { isBlank, lineEnd, lineStart } from '../text/lines.js';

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
    const progress = { done: 0, total: 0 };
    for (const row of rows) {
        if (!row.isItem || row.isPlaceholder) continue;
        progress.total++;
        if (row.done) progress.done++;
    }
    return progress;
}

/** Returns the `{ done, total }` of the items in `text`. */
export const countItems = (text) => progressOf(readChecklist(text));

export const describeProgress = ({ done, total }) => `${done} of ${total} done`;

export const isBlankRow = (row) => !row.isItem && isBlank(row.words);

/** The first line is the list's name, and any later line of plain text is a heading. */
export const isHeadingAt = (rows, index) => index > 0 && !rows[index].isItem && !isBlank(rows[index].words);

/** Returns a heading's words without the `#` or `:` that marks it in the text. */
export const getHeadingTitle = ({ words }) => words.trim().replace(/^#+\s+|(?<=.)[:：]$/g, '');

export const setDone = (row, done) =>
    row.isItem && row.done !== done ? { ...row, mark: done ? 'x' : ' ', done } : row;

/** Whether `line` starts with a box in this app's syntax or another app's. */
export const hasBox = (line) => BOX.test(line) || FOREIGN_BOX.test(line.replace(INDENT_AND_BULLET, ''));

export const isBulleted = (line) => hasBox(line) || INDENT_AND_BULLET.exec(line)[2] !== undefined;

/** Whether the line at `index` is written as the list's name or as a heading. */
export function looksLikeHeading(lines, index, mayStartWithName = true) {
    const line = lines[index];
    if (isBulleted(line)) return false;
    if (/^#+ /.test(line) || /[:：]$/.test(line.trimEnd())) return true;
    if (index === 0 && mayStartWithName) return lines.some(isBulleted) || (lines.length > 2 && isBlank(lines[1]));
    const isBelowName = index === (mayStartWithName ? 1 : 0);
    return (isBelowName || isBlank(lines[index - 1])) && isBulleted(lines[index + 1] ?? '');
}

/** Whether `offset` is in an item's indentation or box, before its words. */
export function isInsideBox(text, offset) {
    const end = lineEnd(text, offset);
    return offset < end - readRow(text.slice(lineStart(text, offset), end)).words.length;
}

/** Converts `line` to an item. Its bullet or number is dropped, and another app's box keeps its state. */
export function asItem(line) {
    if (BOX.test(line)) return line;
    const [marker, indent] = INDENT_AND_BULLET.exec(line);
    const rest = line.slice(marker.length);
    const [box = '', tickSign] = FOREIGN_BOX.exec(rest) ?? [];
    return `${indent}- [${tickSign ? 'x' : ' '}] ${rest.slice(box.length)}`;
}

/** Returns the line of an unticked item with the indentation and box style of `item`. */
export const writeSibling = (item, words) => `${item.lead}[${item.mark && ' '}] ${words}`;

/** Returns whether `line` is a ticked item, or undefined if it is no item. It runs on every line at every save. */
export function readDone(line) {
    // Comparing the usual prefixes is several times as fast as a pattern on Hermes.
    if (line.startsWith('- [ ] ')) return false;
    if (line.startsWith('- [x] ')) return true;
    return line.includes('[') ? readRow(line).done : undefined;
}

/** In the text view, Enter in an item starts the next one, and Enter in an empty item ends the list. */
export function continueList(text, { from, to, insert }) {
    if (insert !== '\n') return null;
    const start = lineStart(text, from);
    const row = readRow(text.slice(start, from));
    if (!row.isItem) return null;
    if (!isBlank(row.words)) return { change: { from, to, insert: `\n${writeSibling(row, '')}` } };
    const end = lineEnd(text, to);
    if (isBlank(text.slice(to, end)))
        return { change: { from: start, to: end, insert: '' }, selection: caretAt(start) };
    // Before an item's words, the new item goes above, so that the words keep their box.
    return { change: { from: start, to, insert: `${writeSibling(row, '')}\n${text.slice(start, from)}` } };
}
