// The simple line tools' pure functions: text in, text out.
import { toLowerCase } from './letter_case.js';
import { isBlank, mapLines, protectMidLineEdges, reworkLines } from './lines.js';

export function removeDuplicateLines(text) {
    const seen = new Set();
    return reworkLines(text, (lines) => lines.filter((line) => seen.size < seen.add(line.trimEnd()).size));
}

export function removeDuplicatesAnyCase(text, options) {
    const lowercaseLines = toLowerCase(text, options).split('\n');
    const seen = new Set();
    function isKept(_line, index) {
        const key = lowercaseLines[index].trim();
        return key === '' || seen.size < seen.add(key).size;
    }
    return reworkLines(text, (lines) => lines.filter(isKept));
}

export function removeBlankLines(text) {
    return reworkLines(text, (lines) => lines.filter((line) => !isBlank(line)));
}

export const reverseLines = (text) => reworkLines(text, (lines) => lines.reverse());

const collapseSpaces = (line) => (line.includes('  ') ? line.replace(/ {2,}/g, ' ') : line);

/** `before` and `after` are the characters adjacent to `text`. A boundary in the middle of a line is not trimmed. */
export function trimSpaces(text, { before = '', after = '' } = {}) {
    if (after && text.endsWith('\n')) return `${trimSpaces(text.slice(0, -1), { before })}\n`;
    const trimLine = (line) => collapseSpaces(line.trim());
    return protectMidLineEdges(text, { before, after }, (padded) => mapLines(padded, trimLine).trimEnd());
}

export function straightenQuotes(text) {
    return text.replace(/[‘-‟]/g, (quote) => (quote < '“' ? "'" : '"'));
}

const PLAIN_DASHES = { '\u2010': '-', '\u2011': '-', '–': '-', '—': '--' };
// The compatibility decomposition of each of the others, a space, an ellipsis or a ligature, is its plain form.
const TYPOGRAPHIC_CHARACTER = /[\xA0\u2000-\u200A\u2010\u2011–—…\u202F\u205FĲĳ\uFB00-\uFB06]/g;

export function plainPunctuation(text) {
    const plainForms = { ...PLAIN_DASHES };
    return straightenQuotes(text).replace(
        TYPOGRAPHIC_CHARACTER,
        (character) => (plainForms[character] ??= character.normalize('NFKD')),
    );
}
