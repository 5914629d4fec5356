import { carrySelection, replaceRange } from './change.js';
import { removeEmoji } from './emoji.js';
import { lineNumberAt, wholeLines } from './lines.js';
import { plural } from './plural.js';
import {
    joinWrappedLines,
    plainPunctuation,
    removeBlankLines,
    removeDuplicateLines,
    sortLines,
    trimSpaces,
} from './tidy.js';

const countLines = (text) => (text === '' ? 0 : lineNumberAt(text, text.length - 1) + 1);
const linesLost = (noun) => (before, after) => `Removed ${plural(countLines(before) - countLines(after), noun)}`;
const linesSorted = (before) => `Sorted ${plural(countLines(before), 'line')}`;
const charactersLost = (before, after) => `Trimmed ${plural(before.length - after.length, 'character')}`;

/** `byLine` tools move or drop whole lines, so they widen a selection first. */
// prettier-ignore
export const LINE_TOOLS = [
    { title: 'Sort A→Z', icon: 'sort-alphabetical-ascending', run: sortLines, direction: 1, byLine: true, report: linesSorted },
    { title: 'Sort Z→A', icon: 'sort-alphabetical-descending', run: sortLines, direction: -1, byLine: true, report: linesSorted },
    { title: 'Remove duplicate lines', icon: 'playlist-minus', run: removeDuplicateLines, byLine: true, report: linesLost('duplicate line') },
    { title: 'Trim spaces', icon: 'keyboard-space', run: trimSpaces, report: charactersLost },
    { title: 'Remove emoji', icon: 'emoticon-remove-outline', run: removeEmoji, report: () => 'Removed emoji' },
    { title: 'Remove blank lines', icon: 'arrow-collapse-vertical', run: removeBlankLines, byLine: true, report: linesLost('blank line') },
    { title: 'Join wrapped lines', icon: 'wrap-disabled', run: joinWrappedLines, byLine: true, report: linesLost('line break') },
    { title: 'Plain punctuation', icon: 'format-quote-close', run: plainPunctuation, report: () => 'Made the punctuation plain' },
];

export function describeScope(text, { start, end }) {
    return start === end ? 'Whole note' : plural(countLines(text.slice(start, end)), 'selected line');
}

function rangeFor(tool, text, selection) {
    if (selection.start === selection.end) return { start: 0, end: text.length };
    if (!tool.byLine) return selection;
    const { start, end } = wholeLines(text, selection);
    return { start, end: Math.min(end + 1, text.length) };
}

/** What a tool would do: `{ change, selection, notice }`, or null where it changes nothing. */
export function planTool(tool, text, selection, { locale } = {}) {
    const { start, end } = rangeFor(tool, text, selection);
    const source = text.slice(start, end);
    const selected = selection.start !== selection.end;
    const beside = { before: text.charAt(start - 1), after: text.charAt(end) };
    const result = tool.run(source, { ...beside, locale, selected, direction: tool.direction });
    const change = replaceRange(text, { start, end }, result);
    if (!change) return null;
    const borrowedNewline = selection.end < end && result.endsWith('\n') ? 1 : 0;
    return {
        change,
        selection: selected
            ? { start, end: start + result.length - borrowedNewline }
            : carrySelection(selection, change),
        notice: tool.report(source, result),
    };
}
