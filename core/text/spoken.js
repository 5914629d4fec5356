const UNSPACED = /[\p{sc=Han}\p{sc=Thai}\u3001-\u30FF\uFF01-\uFF9F]/u;

/** The space, if any, that belongs between the end of `left` and the start of `right`. */
function gap(left, right) {
    const [last, first] = [left.slice(-1), right.slice(0, 1)];
    const closeUp = /^$|[\s([{“‘¿¡]/.test(last) || /^$|[\s.,;:!?…)\]}”’]/.test(first);
    return closeUp || (UNSPACED.test(last) && UNSPACED.test(first)) ? '' : ' ';
}

export function joinPhrases(left, right) {
    const phrase = right.trim();
    return left + gap(left, phrase) + phrase;
}

/** The change that puts dictated words at the caret, spaced from their neighbours. Selected text stays. */
export function insertSpoken(text, { end }, words) {
    return { from: end, to: end, insert: gap(text.slice(0, end), words) + words + gap(words, text.slice(end)) };
}
