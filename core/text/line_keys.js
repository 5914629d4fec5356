// The key row. Each takes a text and a selection, and gives `{ change?, selection }` or null.
import { caretAt, clampOffset, replaceRange } from './change.js';
import { lineEnd, lineStart, wholeLines } from './lines.js';

// An approximate grapheme cluster, since Hermes has no Intl.Segmenter: a flag, or a code point and what attaches to it.
const GRAPHEME =
    /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\p{Emoji_Modifier}\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic}?)*/gu;
const GRAPHEME_SEARCH_LENGTH = 256;

/** Returns the start of the grapheme that holds the UTF-16 unit at `offset`. */
export function findGraphemeStart(text, offset) {
    const end = clampOffset(text, offset + 1);
    const graphemes = text.slice(Math.max(0, end - GRAPHEME_SEARCH_LENGTH), end).match(GRAPHEME);
    return clampOffset(text, end - graphemes.at(-1).length);
}

export function moveCaretLeft(text, { start, end }) {
    return { selection: caretAt(start === end && start > 0 ? findGraphemeStart(text, start - 1) : start) };
}

export function moveCaretRight(text, { start, end }) {
    const graphemes = text.slice(end, end + GRAPHEME_SEARCH_LENGTH).match(GRAPHEME);
    return { selection: caretAt(start === end && graphemes ? end + graphemes[0].length : end) };
}

function shiftLines(text, selection, shift) {
    const range = wholeLines(text, selection);
    const lines = text.slice(range.start, range.end).split('\n');
    const shifted = lines.map((line) => (line === '' && lines.length > 1 ? line : shift(line)));
    const result = shifted.join('\n');
    const change = replaceRange(text, range, result);
    if (!change) return null;
    const lastLine = range.start + result.length - shifted.at(-1).length;
    const end = Math.max(lastLine, selection.end + result.length - (range.end - range.start));
    const holdsLineStart = selection.start === range.start && selection.end > selection.start;
    const moved = Math.max(range.start, selection.start + shifted[0].length - lines[0].length);
    return { change, selection: { start: holdsLineStart ? range.start : moved, end } };
}

export function indent(text, selection) {
    return shiftLines(text, selection, (line) => (line.startsWith('\t') ? '\t' : '  ') + line);
}

export function outdent(text, selection) {
    return shiftLines(text, selection, (line) => line.replace(/^(?:\t| {1,2})/, ''));
}

/** Swaps the lines on either side of the newline at `middle`, and moves the selection by `distance`. */
function swap(text, from, middle, to, { start, end }, distance) {
    return {
        change: { from, to, insert: `${text.slice(middle + 1, to)}\n${text.slice(from, middle)}` },
        selection: { start: start + distance, end: Math.min(end + distance, text.length) },
    };
}

export function moveLinesUp(text, selection) {
    const { start, end } = wholeLines(text, selection);
    if (start === 0) return null;
    const above = lineStart(text, start - 1);
    return swap(text, above, start - 1, end, selection, above - start);
}

export function moveLinesDown(text, selection) {
    const { start, end } = wholeLines(text, selection);
    if (end === text.length) return null;
    const below = lineEnd(text, end + 1);
    return swap(text, start, end, below, selection, below - end);
}
