const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

/** True where `offset` falls between the halves of a surrogate pair. */
export function splitsPair(text, offset) {
    return (text.charCodeAt(offset) & 0xfc00) === 0xdc00 && (text.charCodeAt(offset - 1) & 0xfc00) === 0xd800;
}

export function isOneCharacter(text) {
    return text.length === 1 || (text.length === 2 && splitsPair(text, 1));
}

/** The first `count` code points. */
export function firstCharacters(text, count) {
    const prefix = text.slice(0, count);
    if (!HIGH_SURROGATE.test(prefix)) return prefix;
    let end = 0;
    for (let taken = 0; taken < count && end < text.length; taken++) end += splitsPair(text, end + 1) ? 2 : 1;
    return text.slice(0, end);
}

/** A copy that stands alone. A plain slice keeps the whole string that it was cut from in memory. */
export function detach(text) {
    return JSON.parse(JSON.stringify(text));
}

/** Returns the code point that starts at `offset` as a string, or '' at the end of `text`. */
export function getCharacterAt(text, offset) {
    return text.slice(offset, offset + (splitsPair(text, offset + 1) ? 2 : 1));
}

/** Returns the code point that ends at `offset` as a string, or '' at the start of `text`. */
export function getCharacterBefore(text, offset) {
    return text.slice(Math.max(0, offset - (splitsPair(text, offset - 1) ? 2 : 1)), offset);
}
