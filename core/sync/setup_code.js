// The set-up code is one line that holds a server address and a sync key.

const MAX_PASTE_LENGTH = 5000;
// A mail client may replace a dash, and may wrap and quote the line there.
const KEY_PATTERN = /(?:^|[^a-z\d./-])([a-z\d]{4}(?:[\s>]*[-\u2010-\u2015\u2212][\s>]*[a-z\d]{4}){7})(?!\.[a-z\d])/gi;
// These characters surround a link in prose, Markdown and chat markup.
const ADDRESS_DELIMITERS = /[\s<>()"'`|*“”‘’«»]+|(?=https?:\/\/)/i;
const TRAILING_PUNCTUATION = /[.,;:!?]{1,3}$/;
const SCHEME = /^https?:\/\//i;
const BARE_HOST = /^[a-z\d-]+(?:\.[a-z\d-]+)+(?::\d+)?(?:\/|$)/i;

/** The key is not part of the URL, so that neither a link preview nor a tap on the link sends it anywhere. */
export const formatSetupCode = (address, syncKey) => `Bareleaf set-up code: ${address} ${syncKey}`;

const splitWords = (text) =>
    text
        .split(ADDRESS_DELIMITERS)
        .map((word) => word.replace(TRAILING_PUNCTUATION, ''))
        .filter(Boolean);

/** The URL nearest before the key, else the first after it, else a host without a scheme directly before it. */
function findAddress(textBefore, textAfter) {
    const wordsBefore = splitWords(textBefore).reverse();
    const url = wordsBefore.concat(splitWords(textAfter)).find((word) => SCHEME.test(word));
    return url ?? (BARE_HOST.test(wordsBefore[0] ?? '') ? wordsBefore[0] : null);
}

/**
 * Finds a set-up code in pasted text, which may include the rest of a message and the field's earlier value.
 * Returns `{ address, syncKey }`, with a null `address` for a key alone, or null if there is no key.
 */
export function findSetupCode(pasted) {
    const text = pasted.slice(0, MAX_PASTE_LENGTH).replace(/\p{Default_Ignorable_Code_Point}/gu, '');
    const matches = [...text.matchAll(KEY_PATTERN)];
    const match = matches.find(({ index }) => index > text.indexOf('://')) ?? matches[0];
    if (!match) return null;
    return {
        address: findAddress(text.slice(0, match.index), text.slice(match.index + match[0].length)),
        syncKey: match[1].replace(/[^a-z\d]+/gi, '-'),
    };
}
