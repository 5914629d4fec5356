// Three-way merge of texts. Each line is traced to the base, so its content and its position merge separately:
// unlike in diff3, a line that one side moved takes the other side's edit or deletion with it.
import { matchLines, splitLines } from './diff_line_matching.js';
import { findIncreasingSubsequence, listHunks, matchOccurrences, matchSequences, UNMATCHED } from './diff_sequences.js';
import { hasWords } from './diff_tokens.js';
import { listSections, uniteLines } from './merge_order.js';
import { mergeWords } from './merge_words.js';

const PLAIN_LINE_RULES = {
    /** The part of a line that identifies it. */
    getKey: (line) => line,
    /** Merges `(base, local, remote)` into one line, or returns the remote and local forms if they overlap. */
    mergeLine: mergeWords,
    /** Chooses between lines with equal keys that both sides added. */
    mergeAddedLine: (_local, remote) => remote,
    /** Whether the edit `(base, edited)` is pointless once the other side has deleted the line. */
    yieldsToDeletion: () => false,
};

/**
 * Where adjacent lines have equal keys, such as a ticked and an unticked "milk", moves a match to the one whose whole
 * text is equal. `matches` maps indexes of `lines` to `otherLines`, and `otherMatches` is its inverse.
 */
function preferExactMatches(lines, matches, otherLines, otherMatches) {
    function findUnmatchedNeighbour(text, start, step) {
        for (let index = start + step; otherMatches[index] === UNMATCHED; index += step) {
            if (otherLines[index] === text) return index;
        }
        return null;
    }
    matches.forEach((match, index) => {
        if (match === UNMATCHED || lines[index] === otherLines[match]) return;
        const exactMatch =
            findUnmatchedNeighbour(lines[index], match, 1) ?? findUnmatchedNeighbour(lines[index], match, -1);
        if (exactMatch === null) return;
        otherMatches[match] = UNMATCHED;
        otherMatches[exactMatch] = index;
        matches[index] = exactMatch;
    });
}

/**
 * The local or remote text, traced to the base. A line is `{ text, key, baseIndex, isMoved, position }`.
 * `position` is a base index, or halfway between two for a line that was inserted there.
 */
class MergeSide {
    constructor(name, text, { baseLines, baseKeys }, getKey) {
        const texts = splitLines(text);
        const keys = texts.map(getKey);
        const { sources, targets } = matchLines(baseKeys, keys);
        preferExactMatches(texts, sources, baseLines, targets);
        preferExactMatches(baseLines, targets, texts, sources);
        const orderedSources = new Int32Array(sources.length).fill(UNMATCHED);
        for (const index of findIncreasingSubsequence(sources)) orderedSources[index] = sources[index];

        this.name = name;
        this.targets = targets;
        this.lines = texts.map((lineText, index) => ({
            text: lineText,
            key: keys[index],
            baseIndex: sources[index],
            isMoved: sources[index] !== orderedSources[index],
            position: sources[index],
        }));
        /** By base index: the new lines that stand where that line was. */
        this.replacements = new Map();
        for (const hunk of listHunks(orderedSources, baseKeys.length)) this.recordHunk(hunk);
    }

    recordHunk({ beforeStart, beforeEnd, afterStart, afterEnd }) {
        const lines = this.lines.slice(afterStart, afterEnd);
        for (const line of lines) line.position = beforeStart === beforeEnd ? beforeStart - 0.5 : beforeStart;
        const newLines = lines.filter((line) => line.baseIndex === UNMATCHED && hasWords(line.key));
        if (newLines.length === 0) return;
        for (let index = beforeStart; index < beforeEnd; index++) this.replacements.set(index, newLines);
    }

    hasBaseLine(baseIndex) {
        return baseIndex !== UNMATCHED && this.targets[baseIndex] !== UNMATCHED;
    }

    findLine(baseIndex) {
        return this.lines[this.targets[baseIndex]];
    }
}

/** The replacements of `side` that have a line which `otherSide` lacks. */
function findDistinctReplacements(side, otherSide) {
    const otherKeys = new Set(otherSide.lines.map((line) => line.key));
    const replacements = [...new Set(side.replacements.values())];
    return new Set(replacements.filter((lines) => lines.some((line) => !otherKeys.has(line.key))));
}

/** Whether the sides rewrote one base line beyond recognition, each in its own way. */
function hasConflictingReplacement(baseKeys, local, remote) {
    if (local.replacements.size === 0 || remote.replacements.size === 0) return false;
    const localReplacements = findDistinctReplacements(local, remote);
    const remoteReplacements = findDistinctReplacements(remote, local);
    return baseKeys.some(
        (key, index) =>
            !local.hasBaseLine(index) &&
            !remote.hasBaseLine(index) &&
            localReplacements.has(local.replacements.get(index)) &&
            remoteReplacements.has(remote.replacements.get(index)) &&
            hasWords(key),
    );
}

function mergeWithBase(texts, rules) {
    const baseLines = splitLines(texts.base);
    const baseKeys = baseLines.map(rules.getKey);
    const local = new MergeSide('local', texts.local, { baseLines, baseKeys }, rules.getKey);
    const remote = new MergeSide('remote', texts.remote, { baseLines, baseKeys }, rules.getKey);
    let hasOverlap = hasConflictingReplacement(baseKeys, local, remote);

    /** The texts that `line` becomes: none if it is deleted, two if the sides' edits overlap. */
    function resolveLine({ baseIndex, text }) {
        if (baseIndex === UNMATCHED) return [text];
        const baseLine = baseLines[baseIndex];
        if (local.hasBaseLine(baseIndex) && remote.hasBaseLine(baseIndex)) {
            const forms = rules.mergeLine(baseLine, local.findLine(baseIndex).text, remote.findLine(baseIndex).text);
            hasOverlap ||= forms.length > 1;
            return forms;
        }
        const deletingSide = local.hasBaseLine(baseIndex) ? remote : local;
        const isReplaced = deletingSide.replacements.has(baseIndex);
        if (text === baseLine || (!isReplaced && rules.yieldsToDeletion(baseLine, text))) return [];
        hasOverlap = true;
        return [text];
    }
    const resolveLines = (lines) =>
        lines.flatMap((line) => resolveLine(line).map((text) => ({ ...line, text, key: rules.getKey(text) })));

    const runs = [];
    for (const section of listSections(local, remote)) {
        if (section.anchor) runs.push(resolveLine(section.anchor));
        if (section.local.length + section.remote.length === 0) continue;
        runs.push(uniteLines(resolveLines(section.local), resolveLines(section.remote), rules.mergeAddedLine));
    }
    return { text: runs.flat().join('\n'), hasOverlap };
}

/** Every line of both texts. A line that both have appears once, at its remote position. */
function mergeWithoutBase(texts) {
    const local = splitLines(texts.local);
    const remote = splitLines(texts.remote);
    const hunks = listHunks(matchSequences(remote, local), remote.length);
    const movedSources = matchOccurrences(
        hunks.flatMap((hunk) => remote.slice(hunk.beforeStart, hunk.beforeEnd)),
        hunks.flatMap((hunk) => local.slice(hunk.afterStart, hunk.afterEnd)),
    );
    const runs = [];
    let remoteNext = 0;
    let unmatchedCount = 0;
    for (const { beforeEnd, afterStart, afterEnd } of hunks) {
        const isLocalOnly = (line, offset) => movedSources[unmatchedCount + offset] === UNMATCHED || !hasWords(line);
        runs.push(remote.slice(remoteNext, beforeEnd), local.slice(afterStart, afterEnd).filter(isLocalOnly));
        remoteNext = beforeEnd;
        unmatchedCount += afterEnd - afterStart;
    }
    runs.push(remote.slice(remoteNext));
    return { text: runs.flat().join('\n'), hasOverlap: true };
}

/** Returns `{ text, hasOverlap }`. `base` is null if unknown; different texts then always overlap. */
export function mergeTexts({ base, local, remote }, rules = PLAIN_LINE_RULES) {
    if (local === remote || local === base) return { text: remote, hasOverlap: false };
    if (remote === base) return { text: local, hasOverlap: false };
    return base === null ? mergeWithoutBase({ local, remote }) : mergeWithBase({ base, local, remote }, rules);
}
