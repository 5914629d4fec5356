// The line tools' pure functions: text in, text out.
import { isBlank, reworkLines } from './lines.js';

/** Compares lines for a stable sort. `direction` is 1 for A→Z and -1 for Z→A. */
export function lineOrder(locale, direction) {
    const { compare } = new Intl.Collator(locale, { sensitivity: 'accent', numeric: true });
    return direction > 0 ? compare : (first, second) => compare(second, first);
}

export function sortLines(text, { locale, direction }) {
    return reworkLines(text, (lines) => lines.sort(lineOrder(locale, direction)));
}

export function removeDuplicateLines(text) {
    const seen = new Set();
    return reworkLines(text, (lines) => lines.filter((line) => seen.size < seen.add(line.trimEnd()).size));
}

export function removeBlankLines(text) {
    return reworkLines(text, (lines) => lines.filter((line) => !isBlank(line)));
}

// Each alternative continues a match that has consumed one space or tab, so the text is scanned once.
const LEADING_RUN = String.raw`(?<![^\n].)[ \t]*`;
// The lookbehind keeps this linear: a run is tried only from its first character.
const TRAILING_RUN = String.raw`(?<![ \t].)[ \t]*(?=\n|$)`;
const REPEATED_SPACES = String.raw`(?<= {2}) *`;
const EXCESS_WHITESPACE = new RegExp(String.raw`[ \t](?:${LEADING_RUN}|${TRAILING_RUN}|${REPEATED_SPACES})`, 'g');

/** `before` and `after` are the characters adjacent to `text`. A boundary in the middle of a line is not trimmed. */
export function trimSpaces(text, { before = '', after = '' } = {}) {
    if (after && text.endsWith('\n')) return `${trimSpaces(text.slice(0, -1), { before })}\n`;
    // A sentinel stops a mid-line boundary from matching as the start or end of a line.
    const prefix = before === '' || before === '\n' ? '' : '|';
    const suffix = after === '' || after === '\n' ? '' : '|';
    const trimmed = (prefix + text + suffix).replace(EXCESS_WHITESPACE, '');
    let end = trimmed.length;
    while (trimmed[end - 1] === '\n') end--;
    return trimmed.slice(prefix.length, end - suffix.length);
}

const LIST_ITEM = /^\s*(?:[-*+•◦▪‣–]\s|\d{1,9}[.)]\s|[-*+]?\[[ xX]?\]|[•・])/;
// Korean is written with spaces between its words, so Hangul is not here.
const UNSPACED = String.raw`[\p{sc=Han}\u3001-\u30FF\uFF01-\uFF9F]`;
const ENDS_UNSPACED = new RegExp(`${UNSPACED}$`, 'u');
const STARTS_UNSPACED = new RegExp(`^${UNSPACED}`, 'u');
const ENDS_HYPHENATED = /[\p{L}\p{M}\p{N}][-\u2010]$/u;

export function joinWrappedLines(text) {
    const pieces = [];
    let inParagraph = false;
    for (const line of text.split('\n')) {
        const blank = isBlank(line);
        if (inParagraph && !blank && !LIST_ITEM.test(line)) {
            const left = pieces.pop().trimEnd();
            const right = line.trimStart();
            const ending = left.slice(-3);
            const closeUp = ENDS_HYPHENATED.test(ending) || (ENDS_UNSPACED.test(ending) && STARTS_UNSPACED.test(right));
            pieces.push(left, closeUp ? '' : ' ', right);
        } else {
            pieces.push(pieces.length > 0 ? '\n' : '', line);
        }
        inParagraph = !blank;
    }
    return pieces.join('');
}

export function straightenQuotes(text) {
    return text.replace(/[‘’‚‛]/g, "'").replace(/[“”„‟]/g, '"');
}

export function plainPunctuation(text) {
    return straightenQuotes(text)
        .replaceAll('–', '-')
        .replaceAll('—', '--')
        .replaceAll('…', '...')
        .replace(/[\u00A0\u2000-\u200A\u202F\u205F]/g, ' ');
}
