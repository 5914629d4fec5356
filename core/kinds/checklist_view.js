// Selects what the checklist view shows of a list's rows.
import { isHeadingAt } from './checklist.js';
import { getComparisonKey } from './checklist_items.js';

const MAX_SUGGESTION_COUNT = 3;

/**
 * Returns the headings and items to show. With `hidesDone`, a ticked item is left out unless it is open, was just
 * ticked, or has a descendant that is shown.
 */
export function selectVisibleRows({ rows, openId, hidesDone, justTickedIds }) {
    const visibleRows = [];
    let nextVisibleDepth = 0;
    for (let index = rows.length - 1; index >= 0; index--) {
        const row = rows[index];
        const isShown = row.isItem
            ? !hidesDone || !row.done || nextVisibleDepth > row.depth || justTickedIds.includes(row.id)
            : isHeadingAt(rows, index);
        if (!isShown && row.id !== openId) continue;
        visibleRows.push(row);
        nextVisibleDepth = row.depth ?? 0;
    }
    return visibleRows.reverse();
}

/** Returns the ticked items that contain `draft`, those that start with it first. */
export function findSuggestions(rows, draft) {
    const query = getComparisonKey({ words: draft });
    if (query === '') return [];
    const [prefixMatches, otherMatches] = [new Map(), new Map()];
    for (const row of rows) {
        if (!row.done) continue;
        const key = getComparisonKey(row);
        const matches = key.startsWith(query) ? prefixMatches : otherMatches;
        if (key.includes(query) && !matches.has(key)) matches.set(key, row);
        if (prefixMatches.size === MAX_SUGGESTION_COUNT) break;
    }
    return [...prefixMatches.values(), ...otherMatches.values()].slice(0, MAX_SUGGESTION_COUNT);
}
