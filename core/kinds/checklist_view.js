// Selects what the checklist view shows of a list's rows.
import { isBlank } from '../text/lines.js';
import { createMatcher } from '../text/matcher.js';
import { isHeadingAt } from './checklist.js';
import { getComparisonKey } from './checklist_items.js';

const MAX_SUGGESTION_COUNT = 3;

/**
 * Returns the headings and items to show. With `hidesDone`, a ticked item is left out unless it is open, is among
 * `unhiddenIds`, or has a descendant that is shown.
 */
export function selectVisibleRows({ rows, openId, hidesDone, unhiddenIds }) {
    const visibleRows = [];
    let nextVisibleDepth = 0;
    for (let index = rows.length - 1; index >= 0; index--) {
        const row = rows[index];
        const isShown = row.isItem
            ? !hidesDone || !row.done || nextVisibleDepth > row.depth || unhiddenIds.includes(row.id)
            : isHeadingAt(rows, index);
        if (!isShown && row.id !== openId) continue;
        visibleRows.push(row);
        nextVisibleDepth = row.depth ?? 0;
    }
    return visibleRows.reverse();
}

/** Returns the ticked items that contain `draft`, those that start with it first. */
export function findSuggestions(rows, draft) {
    if (isBlank(draft)) return [];
    const findMatch = createMatcher(draft.trim());
    const [prefixMatches, otherMatches] = [new Map(), new Map()];
    for (const row of rows) {
        const match = row.done && findMatch(row.words);
        if (!match) continue;
        const matches = match.start === 0 ? prefixMatches : otherMatches;
        if (!matches.has(getComparisonKey(row))) matches.set(getComparisonKey(row), row);
        if (prefixMatches.size === MAX_SUGGESTION_COUNT) break;
    }
    return [...prefixMatches.values(), ...otherMatches.values()].slice(0, MAX_SUGGESTION_COUNT);
}
