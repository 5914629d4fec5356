import * as fc from 'fast-check';

// prettier-ignore
const PIECES = [
    'a', 'B', 'pear', 'é', 'e\u0301', '語', 'か', 'ש', 'می', ' ', '  ', '\t', '\n', '\n', '\u00A0', '😀', '👋🏽', '❤️', '\u200D', '\u200B',
    '“', '—', '-', '- [ ] ', '\n- [x] ', '\n  * [X]', '\n[] ', '1. ',
];

/** Text full of the characters that break editors. */
export const awkwardText = fc
    .array(fc.constantFrom(...PIECES), { maxLength: 40, size: 'max' })
    .map((pieces) => pieces.join(''));

/** A range of `text` from two arbitrary numbers, which splits no character. */
export function rangeIn(text, first, second) {
    const characters = [...text];
    const offsets = [first, second].map(
        (number) => characters.slice(0, number % (characters.length + 1)).join('').length,
    );
    return { start: Math.min(...offsets), end: Math.max(...offsets) };
}
