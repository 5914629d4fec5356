import { firstCharacters, splitsPair } from './characters.js';
import { lineNumberAt, lineStart } from './lines.js';

const NOT_ASCII = /[^\0-\x7f]/;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
// `normalize` is quadratic in a run of accents, so a run is cut at 30.
const LONG_STACK = /([\p{M}\uFF9E\uFF9F]{30})[\p{M}\uFF9E\uFF9F]+/gu;
// prettier-ignore
const SAME_LETTER = {
    'i\u0307': 'i', ı: 'i', ß: 'ss', ς: 'σ', ά: 'α', έ: 'ε', ή: 'η', ί: 'ι', ό: 'ο', ύ: 'υ', ώ: 'ω', ΐ: 'ϊ', ΰ: 'ϋ',
};
const VARIANT = new RegExp(Object.keys(SAME_LETTER).join('|'), 'g');

/** The form in which search compares text. It keeps every newline. */
export function fold(text) {
    if (!NOT_ASCII.test(text)) return text.toLowerCase();
    return text
        .replace(INVISIBLE, '')
        .replace(LONG_STACK, '$1')
        .normalize('NFKC')
        .toLowerCase()
        .replace(VARIANT, (letter) => SAME_LETTER[letter]);
}

const LEAD_IN = 20;
const EXCERPT_LENGTH = 160;

/** The offset in `line` whose folded prefix is `column` long. */
function unfoldedOffset(line, column) {
    let [low, high] = [0, line.length];
    for (let guess = Math.min(column, high); low < high; guess = (low + high) >> 1) {
        const reached = fold(line.slice(0, guess)).length;
        if (reached === column) return guess;
        if (reached < column) low = guess + 1;
        else high = guess;
    }
    return low;
}

/** The line of `text` that holds a match at `offset` in its folded form, cut so that the match is in view. */
export function matchedLine(text, folded, offset) {
    const number = lineNumberAt(folded, offset);
    const line = text.split('\n', number + 1)[number];
    const column = offset - lineStart(folded, offset);
    if (column <= 2 * LEAD_IN) return firstCharacters(line, EXCERPT_LENGTH).trim();
    const start = unfoldedOffset(line, column - LEAD_IN);
    return `…${firstCharacters(line.slice(splitsPair(line, start) ? start + 1 : start), EXCERPT_LENGTH).trim()}`;
}
