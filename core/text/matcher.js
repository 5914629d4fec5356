// Substring matching for Search and Find. A pattern skips to candidates, and only the text from there is normalised.
import { compileCandidatePattern } from './candidates.js';
import { getCharacterAt, getCharacterBefore } from './characters.js';
import { IDEOGRAPH } from './measure.js';
import { findClusterEnd, isCombiningAt, normalizeForSearch, splitClusters } from './normalize.js';

const WORD_CHARACTER = new RegExp(String.raw`(?![${IDEOGRAPH}\uFE0F])[\p{L}\p{M}\p{N}_]`, 'u');

const splitsWord = (text, offset) =>
    WORD_CHARACTER.test(getCharacterBefore(text, offset)) && WORD_CHARACTER.test(getCharacterAt(text, offset));

function createClusterNormalizer(sensitivity) {
    const cache = new Map();
    return (cluster) => {
        let normalized = cache.get(cluster);
        if (normalized === undefined) cache.set(cluster, (normalized = normalizeForSearch(cluster, sensitivity)));
        return normalized;
    };
}

/** Returns `query` as a matcher compares it. */
export function normalizeQuery(query, sensitivity = 'base') {
    return splitClusters(query).map(createClusterNormalizer(sensitivity)).join('');
}

/** Returns the Knuth-Morris-Pratt failure function of `needle`, which keeps matching linear on repetitive text. */
function buildFailureTable(needle) {
    const table = new Int32Array(needle.length);
    for (let index = 1, length = 0; index < needle.length; index++) {
        while (length > 0 && needle[index] !== needle[length]) length = table[length - 1];
        if (needle[index] === needle[length]) length++;
        table[index] = length;
    }
    return table;
}

function createLiteralMatcher(query) {
    return (text, from = 0) => {
        const start = query === '' ? -1 : text.indexOf(query, from);
        return start === -1 ? null : { start, end: start + query.length };
    };
}

/**
 * Returns `findNext(text, from = 0)`, which gives the `{ start, end }` of the first match of `query`, or null.
 *   sensitivity  as for `normalizeForSearch`. Only with 'base' may a match cover part of a character, such as one s of ß
 *   wholeWord    rejects a match that starts or ends inside a word
 */
export function createMatcher(query, { sensitivity = 'base', wholeWord = false } = {}) {
    const needle = normalizeQuery(query, sensitivity);
    if (needle === '') return createLiteralMatcher(query);
    const normalizeCluster = createClusterNormalizer(sensitivity);
    const candidatePattern = compileCandidatePattern(needle);
    const failureTable = buildFailureTable(needle);
    const canSplit = (units, index) => sensitivity === 'base' && !isCombiningAt(units, index);
    // A ring buffer: the text offset of each of the last `needle.length` units, or -1 where no match may start.
    const unitOffsets = new Int32Array(needle.length);

    return function findNext(text, from = 0) {
        let matchedLength = 0;
        let unitCount = 0;
        for (let offset = from, end; offset < text.length; offset = end) {
            if (matchedLength === 0) {
                candidatePattern.lastIndex = offset;
                const candidate = candidatePattern.exec(text);
                if (candidate === null) return null;
                offset = candidate.index;
            }
            end = findClusterEnd(text, offset);
            const units = normalizeCluster(text.slice(offset, end));
            for (let index = 0; index < units.length; index++) {
                const unit = units[index];
                unitOffsets[unitCount++ % needle.length] = index === 0 || canSplit(units, index) ? offset : -1;
                while (matchedLength > 0 && unit !== needle[matchedLength]) {
                    matchedLength = failureTable[matchedLength - 1];
                }
                if (unit === needle[matchedLength]) matchedLength++;
                if (matchedLength < needle.length) continue;

                const start = unitOffsets[unitCount % needle.length];
                const hasValidEdges = start !== -1 && (index === units.length - 1 || canSplit(units, index + 1));
                if (hasValidEdges && !(wholeWord && (splitsWord(text, start) || splitsWord(text, end)))) {
                    return { start, end };
                }
                matchedLength = failureTable[matchedLength - 1];
            }
        }
        return null;
    };
}
