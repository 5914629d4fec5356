import { createTooLargeError } from '../errors.js';
import { splitsPair } from './characters.js';
import { lineEnd } from './lines.js';
import { CAP_BYTES } from './measure.js';

const literal = (query) => new RegExp(query.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&'), 'giu');

/** Where each match starts. Every match is as long as the query. */
export function findMatches(text, query) {
    const starts = [];
    if (query === '') return starts;
    for (const search = literal(query); search.test(text);) starts.push(search.lastIndex - query.length);
    return starts;
}

/** Refuses a result that can't fit before building it: a million matches can ask for gigabytes. */
export function replaceMatches(text, query, replacement) {
    const growth = findMatches(text, query).length * (replacement.length - query.length);
    if (growth > CAP_BYTES) throw createTooLargeError();
    return text.replace(literal(query), () => replacement);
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
