// Edits to a list's items. Each takes rows, and returns new rows in which no other item has a new parent.
import { findChange } from '../text/change.js';
import { isBlank } from '../text/lines.js';
import { isBlankRow, setDone, writeSibling } from './checklist.js';
import { createPlaceholder, createRow, replaceRows } from './checklist_identity.js';
import { parseItems, splitNonBlankLines } from './checklist_input.js';
import { findSectionEnd, skipBlankRowsBack } from './checklist_sections.js';
import { findAncestors, findSubtreeEnd, getIndent, reindentRoots, reindentSubtree } from './checklist_tree.js';

const INDENT_UNIT = '  ';

export const getComparisonKey = (item) => item.words.trim().toLowerCase().normalize();

const withWords = (item, words) => ({ ...item, gap: item.gap || ' ', words, isPlaceholder: false });

export const setWords = (rows, index, words) => replaceRows(rows, index, index + 1, [withWords(rows[index], words)]);

export const setItemDone = (rows, index, done) => replaceRows(rows, index, index + 1, [setDone(rows[index], done)]);

/** Inserts `items` after the item at `index` and its descendants, as its siblings. */
export function insertSiblings(rows, index, items) {
    const end = findSubtreeEnd(rows, index);
    return replaceRows(rows, end, end, reindentRoots(items, getIndent(rows[index])));
}

/**
 * Adds `items`, which may include headings, under the heading at `headingIndex`, or at the end of the list if that
 * is -1. Where a ticked item in that range has the same words, it is unticked instead. Returns `{ rows, lastId }`.
 */
export function addItems(rows, items, headingIndex) {
    const end = headingIndex === -1 ? skipBlankRowsBack(rows, rows.length) : findSectionEnd(rows, headingIndex);
    const doneIndexes = new Map();
    // Leaving an item out of a block with nesting or headings would change its children's parent or its section.
    if (items.every((item) => item.isItem && item.depth === 0)) {
        for (let index = end - 1; index > headingIndex; index--) {
            if (rows[index].done) doneIndexes.set(getComparisonKey(rows[index]), index);
        }
    }
    const updatedRows = [...rows];
    const newItems = [];
    let lastId = null;
    for (const item of items) {
        const key = getComparisonKey(item);
        const index = item.done ? undefined : doneIndexes.get(key);
        if (index === undefined) {
            newItems.push(item);
            lastId = item.id;
        } else {
            updatedRows[index] = setDone(rows[index], false);
            doneIndexes.delete(key);
            lastId = rows[index].id;
        }
    }
    const isEmpty = rows.length === 1 && isBlankRow(rows[0]);
    return { rows: replaceRows(updatedRows, isEmpty ? 0 : end, end, reindentRoots(newItems, '')), lastId };
}

/** Adds the lines of a block after the item at `index`, which is dropped if it is empty. */
function insertBlock(rows, index, items) {
    const isEmptyLeaf = isBlank(rows[index].words) && findSubtreeEnd(rows, index) === index + 1;
    const extended = insertSiblings(rows, index, items);
    const last = items.at(-1);
    return {
        rows: isEmptyLeaf ? replaceRows(extended, index, index + 1, []) : extended,
        openId: last.id,
        caret: last.words.length,
    };
}

/**
 * Applies a `fieldText` that has line breaks, from Enter or a paste, to the item at `index`.
 * Returns `{ rows, openId, caret }`, which say where typing continues.
 */
export function splitItem(rows, index, fieldText) {
    const item = rows[index];
    const { from, insert } = findChange(item.words, fieldText);
    if (splitNonBlankLines(insert).length > 1) {
        const isAtEdge = from === 0 || from === item.words.length;
        if (isAtEdge && fieldText.length === item.words.length + insert.length) {
            return insertBlock(rows, index, parseItems(insert));
        }
        const [first, ...rest] = parseItems(fieldText);
        return insertBlock(
            setWords(rows, index, from === 0 ? first.words : splitNonBlankLines(fieldText)[0]),
            index,
            rest,
        );
    }
    const [before, ...otherLines] = fieldText.split('\n');
    const after = otherLines.join(' ').trim();
    const emptyItem = createPlaceholder(writeSibling(item, ''));
    // Before the words, the new item goes above, so that the words keep their tick and children.
    if (isBlank(before)) {
        const withEmptyAbove = replaceRows(setWords(rows, index, after), index, index, [emptyItem]);
        return { rows: withEmptyAbove, openId: emptyItem.id, caret: 0 };
    }
    const next = after === '' ? emptyItem : createRow(writeSibling(item, after));
    return { rows: insertSiblings(setWords(rows, index, before.trimEnd()), index, [next]), openId: next.id, caret: 0 };
}

/**
 * Moves the item at `index`, with its descendants, past the row at `targetIndex`. It stays under its parent or is
 * outdented, and passes any other item's children together with that item.
 */
export function moveItem(rows, index, targetIndex) {
    const end = findSubtreeEnd(rows, index);
    if (targetIndex >= index && targetIndex < end) return rows;
    const { position, indent } = findDestination(rows, index, targetIndex);
    const subtree = reindentSubtree(rows.slice(index, end), indent);
    const insertIndex = position > index ? position - subtree.length : position;
    return replaceRows(replaceRows(rows, index, end, []), insertIndex, insertIndex, subtree);
}

function findDestination(rows, index, targetIndex) {
    const isUpward = targetIndex < index;
    if (rows[targetIndex].isItem) {
        const ownAncestors = findAncestors(rows, index);
        const otherAncestors = findAncestors(rows, targetIndex).filter((ancestor) => !ownAncestors.includes(ancestor));
        const sibling = otherAncestors.at(-1) ?? targetIndex;
        return { position: isUpward ? sibling : findSubtreeEnd(rows, sibling), indent: getIndent(rows[sibling]) };
    }
    if (isUpward) return { position: skipBlankRowsBack(rows, targetIndex), indent: '' };
    const firstRow = rows.find((row, next) => next > targetIndex && !isBlankRow(row));
    return firstRow?.isItem
        ? { position: rows.indexOf(firstRow), indent: getIndent(firstRow) }
        : { position: targetIndex + 1, indent: '' };
}

/** Returns the indexes from the previous sibling of the item at `index` down to that sibling's last descendant. */
function findPreviousSiblingPath(rows, index) {
    const previous = skipBlankRowsBack(rows, index) - 1;
    if (!rows[previous]?.isItem) return [];
    return [previous, ...findAncestors(rows, previous)]
        .filter((each) => rows[each].depth >= rows[index].depth)
        .reverse();
}

export const canIndent = (rows, index) => findPreviousSiblingPath(rows, index).length > 0;

/** Makes the item at `index` the last child of its previous sibling. */
export function indentItem(rows, index) {
    const [sibling, lastChild] = findPreviousSiblingPath(rows, index).map((each) => rows[each]);
    if (!sibling) return rows;
    const end = findSubtreeEnd(rows, index);
    const indent = lastChild ? getIndent(lastChild) : getIndent(sibling) + INDENT_UNIT;
    return replaceRows(rows, index, end, reindentSubtree(rows.slice(index, end), indent));
}

export const canOutdent = (rows, index) => findAncestors(rows, index).length > 0;

/** Makes the item at `index` the next sibling of its parent, whose other children stay with that parent. */
export function outdentItem(rows, index) {
    const [parent] = findAncestors(rows, index);
    if (parent === undefined) return rows;
    const [end, parentEnd] = [findSubtreeEnd(rows, index), findSubtreeEnd(rows, parent)];
    const subtree = reindentSubtree(rows.slice(index, end), getIndent(rows[parent]));
    return replaceRows(rows, index, parentEnd, rows.slice(end, parentEnd).concat(subtree));
}
