// The line tools as a list offers them. Boxes, ticks and headings stay, and indented items travel with their parent.
import { splitItems } from '../text/commas.js';
import { toLowerCase } from '../text/letter_case.js';
import { indentOf, lineStart, mapLines } from '../text/lines.js';
import { removeLineMarkers, removeQuotePrefix } from '../text/markers.js';
import { plural } from '../text/plural.js';
import { createSorter } from '../text/sort.js';
import { LINE_TOOLS } from '../text/tools.js';
import {
    countItems,
    hasBox,
    isBlankRow,
    isInsideBox,
    readChecklist,
    readRow,
    setDone,
    writeChecklist,
    writeRow,
} from './checklist.js';
import { arrangeSiblings, findSubtreeEnd, transformRows } from './checklist_tree.js';

/** Makes a range of whole lines start after the children of an item above it, and end after its own items' children. */
function alignToSubtrees(text, { start, end }) {
    const rows = readChecklist(text.slice(start));
    const offsets = [start];
    for (const row of rows) offsets.push(Math.min(offsets.at(-1) + writeRow(row).length + 1, text.length));
    let firstIndex = 0;
    let index = 0;
    for (let minDepth = Infinity; offsets[index] < end; index = findSubtreeEnd(rows, index)) {
        const row = rows[index];
        if (row.depth < minDepth && minDepth !== Infinity) firstIndex = index;
        if (!isBlankRow(row)) minDepth = Math.min(minDepth, row.depth ?? 0);
    }
    return { start: offsets[firstIndex], end: offsets[index] };
}

/** Moves an edge of `range` that is inside an item's box or indentation to the start of that line. */
function alignToBoxes(text, range) {
    const alignOffset = (offset) => (isInsideBox(text, offset) ? lineStart(text, offset) : offset);
    return { start: alignOffset(range.start), end: alignOffset(range.end) };
}

function sortItems(text, context) {
    const sort = createSorter(context);
    return arrangeSiblings(text, (nodes) => sort(nodes, ({ row }) => row.words.trim()));
}

/** A duplicate's children go to the item that is kept, which stays done only if all its duplicates were. */
function removeDuplicateItems(text, getKey) {
    return arrangeSiblings(text, (nodes) => {
        const keptByKey = new Map();
        for (const node of nodes) {
            const key = getKey(node.row.words.trim());
            const kept = keptByKey.get(key);
            if (!kept) {
                keptByKey.set(key, node);
                continue;
            }
            for (const child of node.children) kept.children.push(child);
            if (!node.row.done) kept.row = setDone(kept.row, false);
        }
        return [...keptByKey.values()];
    });
}

function splitItemsAtCommas(text) {
    function splitRow(row) {
        const parts = row.isItem ? splitItems(row.words) : [];
        return parts.length > 0 ? parts.map((words) => ({ ...row, gap: row.gap || ' ', words })) : row;
    }
    return transformRows(text, (rows) => rows.flatMap(splitRow));
}

/** Runs `run` on the rows' words without their boxes. It must keep each line, except for blank ones at the end. */
function transformWords(text, run) {
    const rows = readChecklist(text);
    const lines = run(rows.map((row) => row.words).join('\n')).split('\n');
    const rowCount = Math.max(lines.length, rows.findLastIndex((row) => row.isItem) + 1);
    function setWords(row, index) {
        const words = lines[index] ?? '';
        // A box that touches "(" would be read as a Markdown link.
        return { ...row, words, gap: row.gap || (words.startsWith('(') ? ' ' : '') };
    }
    return writeChecklist(rows.slice(0, rowCount).map(setWords));
}

function removeMarkersAroundBoxes(text) {
    const removeMarkers = (words) => mapLines(words, (line) => (hasBox(line) ? line : removeLineMarkers(line)));
    return transformWords(mapLines(text, removeQuotePrefix), removeMarkers);
}

const restrictToWords = (tool) => ({
    adjustRange: alignToBoxes,
    run: (text, context) => transformWords(text, (words) => tool.run(words, context)),
});

/** Among items, every other line is shown as a heading, so only an indented one can be the rest of a wrapped item. */
const isHeadingAmongItems = (line) => indentOf(line) === '' && !readRow(line).isItem;

function keepHeadingsApart(tool, hasItems) {
    function run(text, context) {
        const nameIndex = context.before === '' ? 0 : -1;
        const isHeading = (line, index) =>
            hasItems ? isHeadingAmongItems(line) : index === nameIndex || /[:：]$/.test(line.trimEnd().slice(-1));
        return tool.run(text, { ...context, isHeading });
    }
    return { run };
}

const SORT_BY_ITEM = {
    adjustRange: alignToSubtrees,
    run: sortItems,
    report: (before) => `Sorted ${plural(countItems(before).total, 'item')}`,
};
const reportDuplicates = (before, after) =>
    `Removed ${plural(countItems(before).total - countItems(after).total, 'duplicate item')}`;

/** By tool id, what replaces parts of that tool where there are items. A tool that is not here is not offered. */
const ITEM_OVERRIDES = {
    'sort-az': () => SORT_BY_ITEM,
    'sort-za': () => SORT_BY_ITEM,
    dedupe: () => ({
        adjustRange: alignToSubtrees,
        run: (text) => removeDuplicateItems(text, (words) => words),
        report: reportDuplicates,
    }),
    'dedupe-any-case': () => ({
        adjustRange: alignToSubtrees,
        run: (text, context) => removeDuplicateItems(text, (words) => toLowerCase(words, context)),
        report: reportDuplicates,
    }),
    markers: () => ({ run: removeMarkersAroundBoxes }),
    'blank-lines': () => ({}),
    'split-commas': () => ({
        run: splitItemsAtCommas,
        report: (_before, after) => `Split into ${plural(countItems(after).total, 'item')}`,
    }),
    reverse: () => ({
        adjustRange: alignToSubtrees,
        run: (text) => arrangeSiblings(text, (nodes) => nodes.reverse()),
        report: (before) => `Reversed ${plural(countItems(before).total, 'item')}`,
    }),
    join: (tool) => keepHeadingsApart(tool, true),
    'mend-hyphens': (tool) => keepHeadingsApart(tool, true),
    trim: restrictToWords,
    emoji: restrictToWords,
    punctuation: restrictToWords,
    uppercase: restrictToWords,
    lowercase: restrictToWords,
    capitalise: restrictToWords,
};

const TOOLS_WITH_ITEMS = LINE_TOOLS.filter(({ id }) => id in ITEM_OVERRIDES).map((tool) => ({
    ...tool,
    ...ITEM_OVERRIDES[tool.id](tool),
}));

const TOOLS_WITHOUT_ITEMS = LINE_TOOLS.map((tool) =>
    tool.id === 'join' ? { ...tool, ...keepHeadingsApart(tool, false) } : tool,
);

/** Returns the line tools for a list note with this `text`. */
export function listLineTools(text) {
    return text.split('\n').some((line) => readRow(line).isItem) ? TOOLS_WITH_ITEMS : TOOLS_WITHOUT_ITEMS;
}
