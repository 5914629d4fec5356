import { createTooLargeError } from '../errors.js';
import { splitsPair } from './characters.js';
import { lineEnd } from './lines.js';
import { createMatcher } from './matcher.js';
import { CAP_BYTES } from './measure.js';

/** Returns the rising offsets of the matches of `query`, as `{ starts, ends }`. Matches don't overlap, and accents count. */
export function findMatches(text, query, { matchCase = false, wholeWord = false } = {}) {
    const findNext = createMatcher(query, { sensitivity: matchCase ? 'variant' : 'accent', wholeWord });
    const starts = [];
    const ends = [];
    for (let match = findNext(text); match; match = findNext(text, match.end)) {
        starts.push(match.start);
        ends.push(match.end);
    }
    return { starts, ends };
}

/** Returns `{ text, changedCount }` after replacing `matches`. A match that already equals `replacement` is not counted. */
export function replaceMatches(text, { starts, ends }, replacement) {
    const pieces = [];
    let changedCount = 0;
    let { length } = text;
    starts.forEach((start, index) => {
        pieces.push(text.slice(ends[index - 1] ?? 0, start));
        length += replacement.length - (ends[index] - start);
        if (text.slice(start, ends[index]) !== replacement) changedCount++;
    });
    pieces.push(text.slice(ends.at(-1) ?? 0));
    // Checked before joining, because a million matches can ask for gigabytes.
    if (length > Math.max(CAP_BYTES, text.length)) throw createTooLargeError();
    return { text: pieces.join(replacement), changedCount };
}

/** The index of the first of the rising `offsets` that is at least `offset`. */
export function firstFrom(offsets, offset) {
    let [low, high] = [0, offsets.length];
    while (low < high) {
        const middle = (low + high) >> 1;
        if (offsets[middle] < offset) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** Where each row of the Find view starts: a row a line, with lines past `longest` broken so that any row fits the screen. */
export function rowStarts(text, longest) {
    const starts = [];
    for (let start = 0, end; start <= text.length; start = end + 1) {
        end = lineEnd(text, start);
        starts.push(start);
        while (end - start > longest) {
            const afterSpace = text.slice(start, start + longest).lastIndexOf(' ') + 1;
            start += afterSpace > longest / 2 ? afterSpace : longest - (splitsPair(text, start + longest) ? 1 : 0);
            starts.push(start);
        }
    }
    return starts;
}

export const rowText = (text, starts, index) => text.slice(starts[index], starts[index + 1]).replace(/\n$/, '');
