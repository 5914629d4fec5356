// Traces each line of a text to the line of an earlier text that it came from, through moves and edits.
import { findChange } from './change.js';
import { invertMatching, listHunks, matchOccurrences, matchSequences, UNMATCHED } from './diff_sequences.js';
import { hasWords, listWords } from './diff_tokens.js';

// A hunk with more removed lines than this is not compared pair by pair.
const MAX_EXHAUSTIVE_CANDIDATES = 8;

class LineMatching {
    constructor(before, after, orderedSources) {
        this.before = before;
        this.after = after;
        this.hunks = listHunks(orderedSources, before.length);
        this.sources = orderedSources.slice();
        this.targets = invertMatching(orderedSources, before.length);
    }

    canLink(beforeIndex, afterIndex) {
        return this.targets[beforeIndex] === UNMATCHED && this.sources[afterIndex] === UNMATCHED;
    }

    link(beforeIndex, afterIndex) {
        this.sources[afterIndex] = beforeIndex;
        this.targets[beforeIndex] = afterIndex;
    }
}

function listUnmatched(matches, start = 0, end = matches.length) {
    const indexes = [];
    for (let index = start; index < end; index++) if (matches[index] === UNMATCHED) indexes.push(index);
    return indexes;
}

/** Links equal lines at different positions. A line without words moves only together with a neighbour. */
function linkMovedLines(matching) {
    const { before, after, sources, targets } = matching;
    const removedIndexes = listUnmatched(targets);
    const addedIndexes = listUnmatched(sources).filter((index) => hasWords(after[index]));
    const ranks = matchOccurrences(
        removedIndexes.map((index) => before[index]),
        addedIndexes.map((index) => after[index]),
    );
    ranks.forEach((removedRank, addedRank) => {
        if (removedRank !== UNMATCHED) matching.link(removedIndexes[removedRank], addedIndexes[addedRank]);
    });

    function linkNeighbours(movedIndex, step) {
        let beforeIndex = sources[movedIndex] + step;
        let afterIndex = movedIndex + step;
        while (matching.canLink(beforeIndex, afterIndex) && before[beforeIndex] === after[afterIndex]) {
            matching.link(beforeIndex, afterIndex);
            beforeIndex += step;
            afterIndex += step;
        }
    }
    for (const index of addedIndexes) {
        if (sources[index] === UNMATCHED) continue;
        linkNeighbours(index, 1);
        linkNeighbours(index, -1);
    }
}

/** The fraction of the longer text that lies in the prefix and suffix common to both. */
function measureCommonEdges(first, second) {
    const change = findChange(first, second);
    return change ? (first.length - (change.to - change.from)) / Math.max(first.length, second.length) : 1;
}

/** Zero if `added` is not an edit of `removed`. An edit within one hunk needs less evidence, and outranks any other. */
function scoreEdit(removed, added) {
    const isShorter = removed.words.size < added.words.size;
    const fewer = isShorter ? removed.words : added.words;
    const more = isShorter ? added.words : removed.words;
    if (fewer.size === 0) return 0;
    let sharedCount = 0;
    fewer.forEach((word) => {
        if (more.has(word)) sharedCount++;
    });
    const containment = sharedCount / fewer.size;
    const similarity = sharedCount / more.size;
    if (removed.hunk !== added.hunk) return containment >= 3 / 4 && similarity >= 1 / 3 ? similarity : 0;
    return containment >= 1 / 2 || measureCommonEdges(removed.text, added.text) >= 1 / 2 ? 1 + similarity : 0;
}

/** Maps each word to the only line that has it, or to null if several do. */
function indexLinesByUniqueWord(lines) {
    const linesByWord = new Map();
    for (const line of lines) line.words.forEach((word) => linesByWord.set(word, linesByWord.has(word) ? null : line));
    return linesByWord;
}

function findLineWithMostWords(words, linesByWord) {
    const wordCounts = new Map();
    let bestLine;
    words.forEach((word) => {
        const line = linesByWord.get(word);
        if (!line) return;
        wordCounts.set(line, (wordCounts.get(line) ?? 0) + 1);
        if (!bestLine || wordCounts.get(line) > wordCounts.get(bestLine)) bestLine = line;
    });
    return bestLine;
}

/** Links similar lines, best first. Each added line is scored against a bounded number of candidates. */
function linkEditedLines(matching) {
    const { before, after, sources, targets } = matching;
    if (!sources.includes(UNMATCHED) || !targets.includes(UNMATCHED)) return;
    const describeLine = (text, index, hunk) => ({ text, index, hunk, words: new Set(listWords(text.toLowerCase())) });
    const groups = matching.hunks.map((hunk) => ({
        removedLines: listUnmatched(targets, hunk.beforeStart, hunk.beforeEnd).map((index) =>
            describeLine(before[index], index, hunk),
        ),
        addedLines: listUnmatched(sources, hunk.afterStart, hunk.afterEnd).map((index) =>
            describeLine(after[index], index, hunk),
        ),
    }));
    const linesByWord = indexLinesByUniqueWord(groups.flatMap((group) => group.removedLines));

    const edits = [];
    for (const { removedLines, addedLines } of groups) {
        addedLines.forEach((added, rank) => {
            const neighbours =
                removedLines.length <= MAX_EXHAUSTIVE_CANDIDATES
                    ? removedLines
                    : [removedLines[rank], removedLines[rank + removedLines.length - addedLines.length]];
            new Set(neighbours).add(findLineWithMostWords(added.words, linesByWord)).forEach((removed) => {
                const score = removed ? scoreEdit(removed, added) : 0;
                if (score > 0) edits.push({ beforeIndex: removed.index, afterIndex: added.index, score });
            });
        });
    }
    edits.sort((first, second) => second.score - first.score);
    for (const { beforeIndex, afterIndex } of edits) {
        if (matching.canLink(beforeIndex, afterIndex)) matching.link(beforeIndex, afterIndex);
    }
}

/**
 * Returns `sources`, the index in `before` of each line of `after`, and its inverse `targets`.
 * Both hold UNMATCHED for a line that only one text has. `orderedSources` is the in-order matching to extend.
 */
export function matchLines(before, after, orderedSources = matchSequences(before, after)) {
    const matching = new LineMatching(before, after, orderedSources);
    linkMovedLines(matching);
    linkEditedLines(matching);
    return { sources: matching.sources, targets: matching.targets };
}

/** An empty text has no lines. */
export const splitLines = (text) => (text === '' ? [] : text.split('\n'));
