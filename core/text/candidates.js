// Compiles the start of a query to character classes, so that the engine can skip text without normalising it.
// The pattern may match more than the query does, and never less.
import { getCharacterAt } from './characters.js';
import { COMBINING, normalizeForSearch, splitClusters } from './normalize.js';

const MAX_PREFIX_LENGTH = 8;

// The blocks in which normalisation changes a character, other than Hangul syllables. A test checks every code point.
// prettier-ignore
const VARIANT_BLOCKS = [
    [0x9, 0x9], [0x20, 0x33ff], [0xa640, 0xa7ff], [0xab30, 0xabbf], [0xf900, 0xffef], [0x10400, 0x107bf],
    [0x10c80, 0x10d8f], [0x11080, 0x1195f], [0x16100, 0x1613f], [0x16d40, 0x16edf], [0x1ccd6, 0x1ccf9],
    [0x1d15e, 0x1d1c0], [0x1d400, 0x1d7ff], [0x1e030, 0x1e08f], [0x1e900, 0x1e943], [0x1ee00, 0x1eeff],
    [0x1f100, 0x1f2ff], [0x1fbf0, 0x1fbf9], [0x2f800, 0x2fa1d],
];

// Hermes tries a class's ranges one by one, so a letter's variants within one of these become a single range.
// prettier-ignore
const RARE_BLOCKS = [[0x100, 0x2ff], [0x1d00, 0x2fff], [0x3200, 0x33ff], [0xa640, 0xabff], [0xd800, 0xffff]];

// What can stand between two letters of a match: COMBINING characters and their compatibility forms, vowel points,
// invisible characters, and surrogates.
const FILLER =
    `[${COMBINING}` +
    String.raw`\xAD\u05C4-\u05C7\u0610-\u061C\u0640\u0730-\u074A\u115F\u17B4\u17B5\u180B-\u180F\u200B-\u200F` +
    String.raw`\u202A-\u202E\u2060-\u206F\u3131-\u318E\uD800-\uDFFF\uFCF2-\uFCF4\uFE70-\uFE7F\uFEFF\uFFA0-\uFFF8]`;

/** Maps a base letter, and a pair of adjacent ones, to the characters whose normalised form has it. */
let variantTable = null;

function buildVariantTable() {
    const characters = [];
    for (const [first, last] of VARIANT_BLOCKS) {
        for (let code = first; code <= last; code++) characters.push(String.fromCodePoint(code));
    }
    // One call for all characters, because on Android each normalisation is a call into Java.
    const normalizedForms = normalizeForSearch(characters.join('\n'), 'base').split('\n');
    const table = new Map();
    const addVariant = (key, character) => table.get(key)?.push(character) ?? table.set(key, [character]);
    normalizedForms.forEach((normalized, index) => {
        if (normalized === characters[index]) return;
        if (normalized.length === 1) return void addVariant(normalized, characters[index]);
        let previousBase = '';
        for (const cluster of splitClusters(normalized)) {
            const base = getCharacterAt(cluster, 0);
            addVariant(base, characters[index]);
            if (previousBase) addVariant(previousBase + base, characters[index]);
            previousBase = base;
        }
    });
    return table;
}

/** Builds the table unless it exists, so that the first query need not wait for it. */
export function prepareVariantTable() {
    variantTable ??= buildVariantTable();
}

const escapeCode = (code) => `\\u${code.toString(16).padStart(4, '0')}`;

const shareRareBlock = (low, high) => RARE_BLOCKS.some(([first, last]) => low >= first && high <= last);

/** Returns a class with the first UTF-16 unit of each of `characters`, and the gaps for which `canBridge(low, high)`. */
function createClass(characters, canBridge) {
    const ranges = [];
    for (const code of characters.map((character) => character.charCodeAt(0)).sort((a, b) => a - b)) {
        const range = ranges.at(-1);
        if (range && (code - range.last <= 1 || canBridge?.(range.last, code))) range.last = code;
        else ranges.push({ first: code, last: code });
    }
    return `[${ranges.map(({ first, last }) => `${escapeCode(first)}-${escapeCode(last)}`).join('')}]`;
}

const getBaseLetter = (cluster) => getCharacterAt(normalizeForSearch(cluster, 'base') || cluster, 0);

function compileClusters([cluster, ...rest]) {
    const base = getBaseLetter(cluster);
    const variants = [cluster, cluster.normalize('NFC'), base, ...(variantTable.get(base) ?? [])];
    const letterClass = createClass(variants, shareRareBlock);
    if (rest.length === 0) return letterClass;
    // The pattern accepts, without reading on, a filler or a character such as ß or ﬁ that has the next letter too.
    const ligatures = variantTable.get(base + getBaseLetter(rest[0]));
    const afterLigature = ligatures ? `|(?<=${createClass(ligatures)})` : '';
    return `${letterClass}(?:${compileClusters(rest)}|${FILLER}${afterLigature})`;
}

/** Returns a global pattern that matches wherever text that normalises to `needle` can start. */
export function compileCandidatePattern(needle) {
    prepareVariantTable();
    return new RegExp(compileClusters(splitClusters(needle).slice(0, MAX_PREFIX_LENGTH)), 'g');
}
