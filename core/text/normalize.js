// The form in which Search and Find compare text.
import { straightenQuotes } from './tidy.js';

/** A character class body: the accents, vowel points, Hangul vowels and selectors that belong to the character before. */
export const COMBINING = String.raw`\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u064B-\u065F\u0670\u1160-\u11FF\u3099\u309A\uFE00-\uFE0F\uFF9E\uFF9F`;

// The bound keeps `String.prototype.normalize`, which is quadratic in stacked accents, on short strings.
const COMBINING_RUN = new RegExp(`[${COMBINING}]{1,30}`, 'y');
const FIRST_COMBINING_CODE = 0x300;

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
// U+0338 is left out because it negates a sign, as in ≠. An accent on a space is a sign itself, such as ´.
const ACCENT = /[\u0300-\u0337\u0339-\u036F](?<! .)/g;
const NON_CYRILLIC_ACCENT = /[\u0300-\u0337\u0339-\u036F](?<![ \u0400-\u052F].)/g;
// Hebrew, Arabic and Syriac vowel points, and the tatweel.
const VOWEL_POINT =
    /[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7\u0610-\u061A\u0640\u064B-\u0652\u0656-\u065F\u0670\u0730-\u074A]/g;

function createLetterReplacer(replacements) {
    const pattern = new RegExp(`[${Object.keys(replacements).join('')}]`, 'g');
    return (text) => text.replace(pattern, (letter) => replacements[letter]);
}

const replaceCaseVariants = createLetterReplacer({ ı: 'i', ß: 'ss', ς: 'σ' });
// prettier-ignore
const replaceMarkedLetters = createLetterReplacer({
    ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ŧ: 't', ƀ: 'b', ǥ: 'g', ɨ: 'i', ʉ: 'u', ƶ: 'z', æ: 'ae', œ: 'oe',
    ё: 'е', ѐ: 'е', ѝ: 'и',
});

/** Cyrillic letters are composed first, so that й stays a letter while a stress mark goes. */
function removeOptionalMarks(decomposed) {
    const composed = decomposed.replace(NON_CYRILLIC_ACCENT, '').replace(VOWEL_POINT, '').normalize('NFC');
    return replaceMarkedLetters(composed.replace(ACCENT, '')).normalize('NFD');
}

/**
 * Decomposes a short `text`, and removes its differences of width, invisible characters, spaces and quotes.
 * `sensitivity` is as for `Intl.Collator`: 'variant' keeps case and accents, 'accent' keeps accents, 'base' neither.
 */
export function normalizeForSearch(text, sensitivity) {
    const decomposed = straightenQuotes(text.replace(INVISIBLE, '').normalize('NFKD')).replaceAll('\u02BC', "'");
    if (sensitivity === 'variant') return decomposed;
    const caseless = replaceCaseVariants(decomposed.toLowerCase().replaceAll('i\u0307', 'i'));
    return sensitivity === 'accent' ? caseless : removeOptionalMarks(caseless).replaceAll('\t', ' ');
}

function skipCombining(text, offset) {
    if (!(text.charCodeAt(offset) >= FIRST_COMBINING_CODE)) return offset;
    COMBINING_RUN.lastIndex = offset;
    return COMBINING_RUN.test(text) ? COMBINING_RUN.lastIndex : offset;
}

export const isCombiningAt = (text, offset) => skipCombining(text, offset) > offset;

/** Returns the end of the cluster at `start`: one code point and the COMBINING characters after it. */
export const findClusterEnd = (text, start) => skipCombining(text, start + (text.codePointAt(start) > 0xffff ? 2 : 1));

export function splitClusters(text) {
    const clusters = [];
    for (let start = 0, end; start < text.length; start = end) {
        end = findClusterEnd(text, start);
        clusters.push(text.slice(start, end));
    }
    return clusters;
}
