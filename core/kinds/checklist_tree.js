// The hierarchy of a list's rows. An item's parent is the nearest item above it with a smaller depth, under the same
// heading. Blank lines do not separate a child from its parent.
import { reworkLines } from '../text/lines.js';
import { isBlankRow, readRow, writeRow } from './checklist.js';

export const getIndent = (item) => /^\s*/.exec(item.lead)[0];

/** Passes the rows of `text` through `transform`. A final newline stays last. */
export const transformRows = (text, transform) =>
    reworkLines(text, (lines) => transform(lines.map(readRow)).map(writeRow));

/** Returns the index after the last descendant of the item at `index`. */
export function findSubtreeEnd(rows, index) {
    let end = index + 1;
    for (let next = end; next < rows.length; next++) {
        if (rows[next].depth > rows[index].depth) end = next + 1;
        else if (!isBlankRow(rows[next])) break;
    }
    return end;
}

/** Returns the indexes of the ancestors of the item at `index`, its parent first. */
export function findAncestors(rows, index) {
    const ancestors = [];
    let { depth } = rows[index];
    for (let previous = index - 1; previous >= 0 && depth > 0; previous--) {
        const row = rows[previous];
        if (!row.isItem && !isBlankRow(row)) break;
        if (row.depth < depth) {
            ancestors.push(previous);
            depth = row.depth;
        }
    }
    return ancestors;
}

/** Gives the first row of `subtree` the indentation `indent`, and shifts its descendants with it. */
export function reindentSubtree(subtree, indent) {
    const [root] = subtree;
    const rootIndent = getIndent(root);
    if (indent === rootIndent) return subtree;
    return subtree.map((row) => {
        if (!row.isItem) return row;
        const relativeLead = row.lead.startsWith(rootIndent)
            ? row.lead.slice(rootIndent.length)
            : ' '.repeat(row.depth - root.depth) + row.lead.trimStart();
        const { lead, depth } = readRow(`${indent}${relativeLead}[ ]`);
        return { ...row, lead, depth };
    });
}

/** Gives every item that has no parent within `rows` the indentation `indent`. */
export function reindentRoots(rows, indent) {
    const groups = [];
    for (let start = 0, end; start < rows.length; start = end) {
        end = rows[start].isItem ? findSubtreeEnd(rows, start) : start + 1;
        const group = rows.slice(start, end);
        groups.push(rows[start].isItem ? reindentSubtree(group, indent) : group);
    }
    return groups.flat();
}

/** Removes the items that match `shouldRemove`. Their children are outdented, so that no other item adopts them. */
export function removeItems(rows, shouldRemove) {
    const result = [...rows];
    for (let index = 0; index < result.length; index++) {
        const row = result[index];
        if (!row.isItem || !shouldRemove(row)) continue;
        const descendants = result.slice(index + 1, findSubtreeEnd(result, index));
        reindentRoots(descendants, getIndent(row)).forEach((moved, offset) => (result[index + 1 + offset] = moved));
        result[index] = null;
    }
    return result.filter((row) => row !== null);
}

/** Returns a `{ row, children }` node for each run of top-level items. `row` is the heading or blank line above the run. */
function buildItemTree(rows) {
    const groups = [{ children: [] }];
    let ancestors = [];
    let blankRows = [];
    const startGroup = (row) => groups.push({ row, children: [] });
    for (const row of rows) {
        if (isBlankRow(row)) {
            blankRows.push(row);
            continue;
        }
        if (!row.isItem) ancestors = [];
        while (ancestors.at(-1)?.row.depth >= row.depth) ancestors.pop();
        const parent = ancestors.at(-1);
        if (!parent) blankRows.forEach(startGroup);
        if (row.isItem) {
            const node = { row, children: [], blankRowsAbove: parent && blankRows };
            (parent ?? groups.at(-1)).children.push(node);
            ancestors.push(node);
        } else {
            startGroup(row);
        }
        blankRows = [];
    }
    blankRows.forEach(startGroup);
    return groups;
}

/**
 * Passes each set of two or more sibling items in `text`, as `{ row, children }` nodes, through `arrange`, which may
 * reorder or drop nodes and move children between them. An item is reindented only where it would get another parent.
 */
export function arrangeSiblings(text, arrange) {
    return transformRows(text, (rows) => {
        const arranged = [];
        /** Returns the last of the siblings. */
        function appendItems(nodes, parent, previousSibling) {
            let previous = previousSibling;
            for (const node of nodes.length > 1 ? arrange(nodes) : nodes) {
                let { row } = node;
                if (row.depth > previous?.depth || row.depth <= parent?.depth) {
                    [row] = reindentSubtree([row], previous ? getIndent(previous) : `${getIndent(parent)}  `);
                }
                node.blankRowsAbove?.forEach((blankRow) => arranged.push(blankRow));
                arranged.push(row);
                appendItems(node.children, row);
                previous = row;
            }
            return previous;
        }
        let lastTopLevelItem = null;
        for (const { row, children } of buildItemTree(rows)) {
            if (row) arranged.push(row);
            lastTopLevelItem = appendItems(children, null, row && isBlankRow(row) ? lastTopLevelItem : null);
        }
        return arranged;
    });
}
