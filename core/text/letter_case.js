// Only these languages tailor Unicode's case mapping. For the others, the engine's own mapping avoids a platform call.
const TAILORED_LOCALE = /^(?:az|el|hy|lt|tr)\b/;

export function toUpperCase(text, { locale }) {
    return TAILORED_LOCALE.test(locale) ? text.toLocaleUpperCase(locale) : text.toUpperCase();
}

export function toLowerCase(text, { locale }) {
    return TAILORED_LOCALE.test(locale) ? text.toLocaleLowerCase(locale) : text.toLowerCase();
}

// Everything outside the blocks of spaces, punctuation, symbols and emoji. `\p{L}` is ten times as slow on Hermes.
const WORD_UNIT = String.raw`0-9a-z\xDF-\xF6\xF8-\u1FFF\u2C00-\u2DFF\uA000-\uD83B\uFB00-\uFDFF\uFF41-\uFF5A`;
// An apostrophe starts no word, and neither do the signs inside an address such as ann_b@example.org.
const INNER_SIGN = String.raw`'’·.@_\u200C\u200D\uDC00-\uDFFF`;
const INITIAL_AND_REST = String.raw`([${WORD_UNIT}]?[\uDC00-\uDFFF]?)([${WORD_UNIT}${INNER_SIGN}]*[^${WORD_UNIT}]*)`;
// A match per word takes twice as long on Hermes as a match per 16 words.
const WORD_BATCH = new RegExp(INITIAL_AND_REST.repeat(16), 'y');

/** The title case of ß or ﬁ has one capital where its uppercase has two, and Georgian has none. */
function toTitleCase(letter, options) {
    if (!/\p{Changes_When_Titlecased}/u.test(letter)) return letter;
    // Greek uppercase drops accents, which a capitalised word keeps. Only the letter i differs by locale.
    const [first, ...rest] = letter === 'i' ? toUpperCase(letter, options) : letter.toUpperCase();
    return first + rest.join('').toLowerCase();
}

/** `before` is the character before `text`. If it is a letter, `text` starts inside a word. */
export function capitaliseWords(text, { before = '', ...options }) {
    if (/[\p{L}\p{M}\p{N}]/u.test(before)) return capitaliseWords(`0${text}`, options).slice(1);
    const lowercase = toLowerCase(text, options);
    const capitals = {};
    const pieces = [];
    for (WORD_BATCH.lastIndex = 0; WORD_BATCH.lastIndex < lowercase.length;) {
        const groups = WORD_BATCH.exec(lowercase);
        groups[0] = '';
        for (let index = 1; index < groups.length; index += 2) {
            const initial = groups[index];
            groups[index] = capitals[initial] ??= toTitleCase(initial, options);
        }
        pieces.push(groups.join(''));
    }
    return pieces.join('');
}
