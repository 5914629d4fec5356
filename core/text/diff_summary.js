// What a row of History says about a version. It counts words without aligning the texts, so it is linear.
import { findChange } from './change.js';
import { detach, firstCharacters } from './characters.js';
import { invertMatching, matchOccurrences, UNMATCHED } from './diff_sequences.js';
import { listWords } from './diff_tokens.js';
import { isBlank, lineEnd, lineStart } from './lines.js';
import { measure } from './measure.js';

const MAX_LINE_LENGTH = 100;

/** The multiset differences of two arrays, each in its original order. */
function subtractCommonValues(before, after) {
    const sources = matchOccurrences(before, after);
    const targets = invertMatching(sources, before.length);
    return {
        removed: before.filter((_, index) => targets[index] === UNMATCHED),
        added: after.filter((_, index) => sources[index] === UNMATCHED),
    };
}

/** Splits only the span that differs, extended to spaces, so one edit in a long paragraph stays cheap. */
function listChangedWords(beforeText, afterText) {
    const change = findChange(beforeText, afterText);
    if (!change) return { removed: [], added: [] };
    const prefixLength = beforeText.slice(0, change.from).lastIndexOf(' ') + 1;
    const suffixStart = beforeText.indexOf(' ', change.to);
    const suffixLength = suffixStart === -1 ? 0 : beforeText.length - suffixStart;
    const listSpanWords = (text) => listWords(text.slice(prefixLength, text.length - suffixLength));
    return subtractCommonValues(listSpanWords(beforeText), listSpanWords(afterText));
}

const listTouchedLines = (text, start, end) => text.slice(lineStart(text, start), lineEnd(text, end)).split('\n');
/** Returns the lines that `change` has `removed` and `added`, without those that only moved, and all that it `touched`. */
export function listChangedLines(beforeText, afterText, { from, to, insert }) {
    const touched = listTouchedLines(afterText, from, from + insert.length);
    return { ...subtractCommonValues(listTouchedLines(beforeText, from, to), touched), touched };
}

const findNonBlankLine = (lines) => lines.find((line) => !isBlank(line));

/**
 * Returns `{ addedWordCount, removedWordCount, firstChangedLine }`. A word that only moved is not counted.
 * `firstChangedLine` is the first new or edited line, else the first removed line, else the first moved line, else ''.
 */
export function summariseChanges(beforeText, afterText) {
    const change = findChange(beforeText, afterText);
    if (!change) return { addedWordCount: 0, removedWordCount: 0, firstChangedLine: '' };
    const lines = listChangedLines(beforeText, afterText, change);
    const words = listChangedWords(lines.removed.join('\n'), lines.added.join('\n'));
    const line =
        findNonBlankLine(lines.added) ?? findNonBlankLine(lines.removed) ?? findNonBlankLine(lines.touched) ?? '';
    return {
        addedWordCount: measure(words.added.join(' ')).words,
        removedWordCount: measure(words.removed.join(' ')).words,
        firstChangedLine: detach(firstCharacters(line.trim(), MAX_LINE_LENGTH)),
    };
}
