import { replaceRange } from './change.js';
import { alignColumns } from './columns.js';
import { joinWithCommas, splitAtCommas } from './commas.js';
import { removeEmoji } from './emoji.js';
import { capitaliseWords, toLowerCase, toUpperCase } from './letter_case.js';
import { isBlank, lineEnd, lineNumberAt, wholeLines } from './lines.js';
import { numberLines, removeLineMarkers } from './markers.js';
import { plural } from './plural.js';
import { sortLines } from './sort.js';
import {
    plainPunctuation,
    removeBlankLines,
    removeDuplicateLines,
    removeDuplicatesAnyCase,
    reverseLines,
    trimSpaces,
} from './tidy.js';
import { trackSelection } from './tracking.js';
import { joinWrappedLines, mendHyphenatedWords } from './unwrap.js';

const countLines = (text) => (text === '' ? 0 : lineNumberAt(text, text.length - 1) + 1);
const countNonBlankLines = (text) => text.split('\n').filter((line) => !isBlank(line)).length;
const countRemovedLines = (before, after) => countLines(before) - countLines(after);

function countChangedLines(before, after) {
    const afterLines = after.split('\n');
    return before.split('\n').filter((line, index) => line !== afterLines[index]).length;
}

/** Returns a tool's `report`, which puts `count(before, after)` between `verb` and `noun`. */
const createReport = (verb, count, noun) => (before, after) => `${verb} ${plural(count(before, after), noun)}`;

const assignGroup = (group, tools) => tools.map((tool) => ({ ...tool, group }));

/**
 * The line tools, in the order of the Tools sheet.
 *   run(text, context)        returns the new text; see `planTool` for the context
 *   report(before, after)     says what it did
 *   byLine                    it needs whole lines, so a selection is widened first
 *   adjustRange(text, range)  if present, moves a selection's edges after that
 *   group                     its heading on the sheet, which the first five lack
 */
// prettier-ignore
export const LINE_TOOLS = [
    { id: 'sort-az', title: 'Sort A→Z', icon: 'sort-alphabetical-ascending', run: sortLines, direction: 1, byLine: true, report: createReport('Sorted', countLines, 'line') },
    { id: 'sort-za', title: 'Sort Z→A', icon: 'sort-alphabetical-descending', run: sortLines, direction: -1, byLine: true, report: createReport('Sorted', countLines, 'line') },
    { id: 'dedupe', title: 'Remove duplicate lines', icon: 'playlist-minus', run: removeDuplicateLines, byLine: true, report: createReport('Removed', countRemovedLines, 'duplicate line') },
    { id: 'trim', title: 'Trim spaces', icon: 'keyboard-space', run: trimSpaces, report: createReport('Trimmed', (before, after) => before.length - after.length, 'character') },
    { id: 'emoji', title: 'Remove emoji', icon: 'emoticon-remove-outline', run: removeEmoji, report: () => 'Removed emoji' },
    ...assignGroup('Clean up', [
        { id: 'markers', title: 'Remove line markers', icon: 'format-clear', run: removeLineMarkers, byLine: true, report: createReport('Removed markers from', countChangedLines, 'line') },
        { id: 'dedupe-any-case', title: 'Remove duplicates, any case', icon: 'playlist-remove', run: removeDuplicatesAnyCase, byLine: true, report: createReport('Removed', countRemovedLines, 'duplicate line') },
        { id: 'blank-lines', title: 'Remove blank lines', icon: 'arrow-collapse-vertical', run: removeBlankLines, byLine: true, report: createReport('Removed', countRemovedLines, 'blank line') },
        { id: 'punctuation', title: 'Plain punctuation', icon: 'format-quote-close', run: plainPunctuation, report: () => 'Made the punctuation plain' },
    ]),
    ...assignGroup('Split and join', [
        { id: 'split-commas', title: 'Split at commas', icon: 'call-split', run: splitAtCommas, report: createReport('Split into', (_before, after) => countNonBlankLines(after), 'line') },
        { id: 'join-commas', title: 'Join with commas', icon: 'call-merge', run: joinWithCommas, byLine: true, report: createReport('Joined', countNonBlankLines, 'line') },
        { id: 'join', title: 'Join wrapped lines', icon: 'wrap-disabled', run: joinWrappedLines, byLine: true, report: createReport('Removed', countRemovedLines, 'line break') },
        { id: 'mend-hyphens', title: 'Mend hyphenated words', icon: 'arrow-collapse-horizontal', run: mendHyphenatedWords, byLine: true, report: createReport('Mended', countRemovedLines, 'word') },
    ]),
    ...assignGroup('Case', [
        { id: 'uppercase', title: 'UPPERCASE', icon: 'format-letter-case-upper', run: toUpperCase, report: () => 'Changed to uppercase' },
        { id: 'lowercase', title: 'lowercase', icon: 'format-letter-case-lower', run: toLowerCase, report: () => 'Changed to lowercase' },
        { id: 'capitalise', title: 'Capitalise Words', icon: 'format-letter-case', run: capitaliseWords, report: () => 'Capitalised each word' },
    ]),
    ...assignGroup('Arrange', [
        { id: 'number', title: 'Number lines', icon: 'format-list-numbered', run: numberLines, byLine: true, report: createReport('Numbered', countChangedLines, 'line') },
        { id: 'reverse', title: 'Reverse lines', icon: 'swap-vertical', run: reverseLines, byLine: true, report: createReport('Reversed', countLines, 'line') },
        { id: 'align', title: 'Align columns', icon: 'view-column-outline', run: alignColumns, byLine: true, report: createReport('Aligned', countChangedLines, 'line') },
    ]),
];

export const getLineTool = (id) => LINE_TOOLS.find((tool) => tool.id === id);

export function describeScope(text, { start, end }, { skipFirstLine = false } = {}) {
    if (start !== end) return plural(countLines(text.slice(start, end)), 'selected line');
    return skipFirstLine ? 'All but the first line' : 'Whole note';
}

/** The first line is the title's, so blank lines above it are skipped with it. */
function getFirstLineEnd(text) {
    return Math.min(lineEnd(text, Math.max(0, text.search(/\S/))) + 1, text.length);
}

function getToolRange(tool, text, selection, skipFirstLine) {
    if (selection.start === selection.end)
        return { start: skipFirstLine ? getFirstLineEnd(text) : 0, end: text.length };
    const { start, end } = wholeLines(text, selection);
    const range = tool.byLine ? { start, end: Math.min(end + 1, text.length) } : selection;
    return tool.adjustRange?.(text, range) ?? range;
}

/**
 * Returns what `tool` would do, as `{ change, selection, notice }`, or null where it changes nothing. `skipFirstLine`
 * applies only when nothing is selected. In the tool's context, `before` and `after` are the characters beside its range.
 */
export function planTool(tool, text, selection, { locale, skipFirstLine = false } = {}) {
    const { start, end } = getToolRange(tool, text, selection, skipFirstLine);
    const source = text.slice(start, end);
    const selected = selection.start !== selection.end;
    const neighbours = { before: text.charAt(start - 1), after: text.charAt(end) };
    const result = tool.run(source, { ...neighbours, noteText: text, locale, selected, direction: tool.direction });
    const change = replaceRange(text, { start, end }, result);
    if (!change) return null;
    const borrowedNewline = selection.end < end && result.endsWith('\n') ? 1 : 0;
    return {
        change,
        selection: selected
            ? { start, end: start + result.length - borrowedNewline }
            : trackSelection(text, selection, change),
        notice: tool.report(source, result),
    };
}
