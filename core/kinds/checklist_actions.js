// The actions that only a list has. They have the shape of line tools, and run through `OpenNote.runTool`.
import { isBlank, lineNumberAt, reworkLines } from '../text/lines.js';
import { plural } from '../text/plural.js';
import { asItem, countItems, looksLikeHeading, readRow, setDone } from './checklist.js';
import { isHeadingPromoted } from './checklist_sections.js';
import { arrangeSiblings, removeItems, transformRows } from './checklist_tree.js';

function makeItems(text, shouldSkip) {
    return reworkLines(text, (lines) =>
        lines.map((line, index) => (isBlank(line) || shouldSkip(lines, index) ? line : asItem(line))),
    );
}

function clearDone(text, { before }) {
    return transformRows(text, (rows) => {
        const kept = removeItems(rows, (row) => row.done);
        return before === '' && isHeadingPromoted(rows, kept) ? [readRow(''), ...kept] : kept;
    });
}

const MAKE_ITEMS = {
    id: 'make-items',
    title: 'Make items',
    icon: 'format-list-checkbox',
    byLine: true,
    run: (text, { selected, before }) =>
        makeItems(text, (lines, index) => !selected && looksLikeHeading(lines, index, before === '')),
    report: (before, after) => `Made ${plural(countItems(after).total - countItems(before).total, 'item')}`,
};

/** Make items for the checklist view, which shows the first line as the list's name. */
export const MAKE_ITEMS_BELOW_NAME = {
    ...MAKE_ITEMS,
    run(text) {
        const nameIndex = lineNumberAt(text, text.search(/\S/));
        return makeItems(text, (lines, index) => index === nameIndex || looksLikeHeading(lines, index));
    },
};

export const LIST_ACTIONS = [
    MAKE_ITEMS,
    {
        id: 'move-done-to-bottom',
        title: 'Move done to bottom',
        icon: 'format-vertical-align-bottom',
        byLine: true,
        run: (text) =>
            arrangeSiblings(text, (nodes) => [
                ...nodes.filter(({ row }) => !row.done),
                ...nodes.filter(({ row }) => row.done),
            ]),
        report: () => 'Moved done items to the bottom',
    },
    {
        id: 'clear-done',
        title: 'Clear done',
        icon: 'broom',
        byLine: true,
        run: clearDone,
        report: (before) => `Cleared ${plural(countItems(before).done, 'done item')}`,
    },
    {
        id: 'untick-all',
        title: 'Untick all',
        icon: 'checkbox-multiple-blank-outline',
        byLine: true,
        run: (text) => transformRows(text, (rows) => rows.map((row) => setDone(row, false))),
        report: (before) => `Unticked ${plural(countItems(before).done, 'item')}`,
    },
];
