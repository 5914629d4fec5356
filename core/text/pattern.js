/** Runs a global or sticky `pattern` on `text` from `offset`. */
export function execFrom(pattern, text, offset) {
    pattern.lastIndex = offset;
    return pattern.exec(text);
}
