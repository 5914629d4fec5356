// Tools for a whole list. Headings stay put, and indented items travel with their parent.
import { isBlank, reworkLines } from '../text/lines.js';
import { plural } from '../text/plural.js';
import { lineOrder, removeDuplicateLines, sortLines } from '../text/tidy.js';
import { LINE_TOOLS } from '../text/tools.js';
import { asItem, isBulleted, progressOf, readChecklist, readRow, writeRow } from './checklist.js';

const untick = (row) => (row.done ? { ...row, mark: ' ', done: false } : row);
const reworkRows = (text, rework) => reworkLines(text, (lines) => rework(lines.map(readRow)).map(writeRow));

/** Passes each set of sibling items, as `{ row, children }`, through `arrange`. */
function arrangeSiblings(text, arrange) {
    return reworkRows(text, (rows) => {
        const sections = [{ children: [] }];
        let path = [sections[0]];
        for (const row of rows) {
            const node = { row, children: [] };
            if (row.isItem) {
                while (path.length > 1 && path.at(-1).row.depth >= row.depth) path.pop();
                path.at(-1).children.push(node);
                path.push(node);
            } else {
                sections.push(node);
                path = [node];
            }
        }
        const arranged = [];
        const visit = ({ row, children }) => {
            if (row) arranged.push(row);
            (children.length > 1 ? arrange(children) : children).forEach(visit);
        };
        sections.forEach(visit);
        return arranged;
    });
}

function sortItems(text, { locale, direction }) {
    const order = lineOrder(locale, direction);
    return arrangeSiblings(text, (items) => items.sort((a, b) => order(a.row.words.trim(), b.row.words.trim())));
}

function removeDuplicateItems(text) {
    return arrangeSiblings(text, (items) => {
        const firsts = new Map();
        for (const item of items) {
            const words = item.row.words.trim();
            const first = firsts.get(words);
            if (!first) {
                firsts.set(words, item);
                continue;
            }
            for (const child of item.children) first.children.push(child);
            if (!item.row.done) first.row = untick(first.row);
        }
        return [...firsts.values()];
    });
}

function moveDoneToBottom(text) {
    return arrangeSiblings(text, (items) => items.sort((a, b) => a.row.done - b.row.done));
}

/** With nothing selected, headings stay: lines that end in a colon, and a first line set apart from the rest. */
function makeItems(text, { selected }) {
    return reworkLines(text, (lines) => {
        const named = lines.some(isBulleted) || (lines.length > 2 && isBlank(lines[1]));
        const isHeading = (line, index) =>
            !isBulleted(line) && ((index === 0 && named) || line.trimEnd().endsWith(':'));
        return lines.map((line, index) =>
            isBlank(line) || (!selected && isHeading(line, index)) ? line : asItem(line),
        );
    });
}

const count = (text) => progressOf(readChecklist(text));
const itemsGained = (before, after) => count(after).total - count(before).total;

export const LIST_ACTIONS = [
    {
        title: 'Make items',
        icon: 'format-list-checkbox',
        run: makeItems,
        report: (before, after) => `Made ${plural(itemsGained(before, after), 'item')}`,
    },
    {
        title: 'Move done to bottom',
        icon: 'format-vertical-align-bottom',
        run: moveDoneToBottom,
        report: () => 'Moved done items to the bottom',
    },
    {
        title: 'Clear done',
        icon: 'broom',
        run: (text) => reworkRows(text, (rows) => rows.filter((row) => !row.done)),
        report: (before) => `Cleared ${plural(count(before).done, 'done item')}`,
    },
    {
        title: 'Untick all',
        icon: 'checkbox-multiple-blank-outline',
        run: (text) => reworkRows(text, (rows) => rows.map(untick)),
        report: (before) => `Unticked ${plural(count(before).done, 'item')}`,
    },
].map((action) => ({ ...action, byLine: true }));

const BY_ITEM = new Map([
    [sortLines, { run: sortItems, report: (before) => `Sorted ${plural(count(before).total, 'item')}` }],
    [
        removeDuplicateLines,
        {
            run: removeDuplicateItems,
            report: (before, after) => `Removed ${plural(itemsGained(after, before), 'duplicate item')}`,
        },
    ],
]);

/** Where there are items and nothing is selected, Sort and Remove duplicate lines go by item. */
export function listLineTools(text, selection) {
    if (selection.start !== selection.end || count(text).total === 0) return LINE_TOOLS;
    return LINE_TOOLS.map((tool) => ({ ...tool, ...BY_ITEM.get(tool.run) }));
}
