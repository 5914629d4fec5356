export const CAP_BYTES = 1_048_576;

const SPACE = /\s/;
const HAN_OR_KANA = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;

function isSpace(code) {
    if (code < 0x1680) return code === 32 || (code >= 9 && code <= 13) || code === 0xa0;
    return code <= 0x3000 && SPACE.test(String.fromCharCode(code));
}

function isWordAlone(code) {
    return code >= 0x2e80 && ((code >= 0x4e00 && code <= 0x9fff) || HAN_OR_KANA.test(String.fromCodePoint(code)));
}

/** Code points, lines, words and UTF-8 bytes, in one pass. */
export function measure(text) {
    let characters = 0;
    let lines = 1;
    let words = 0;
    let bytes = 0;
    let inWord = false;
    for (let at = 0; at < text.length; at++) {
        const code = text.codePointAt(at);
        if (code > 0xffff) at++;
        characters++;
        bytes += code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x10000 ? 3 : 4;
        if (isSpace(code)) {
            if (code === 10) lines++;
            inWord = false;
        } else {
            const alone = isWordAlone(code);
            if (alone || !inWord) words++;
            inWord = !alone;
        }
    }
    return { characters, lines, words, bytes };
}

/** The counts after a change, from only the changed part and a character on each side. */
export function remeasure(counts, text, { from, to, insert }) {
    const before = text.slice(Math.max(0, from - 2), from);
    const after = text.slice(to, to + 2);
    const gone = measure(before + text.slice(from, to) + after);
    const come = measure(before + insert + after);
    return {
        characters: counts.characters - gone.characters + come.characters,
        lines: counts.lines - gone.lines + come.lines,
        words: counts.words - gone.words + come.words,
        bytes: counts.bytes - gone.bytes + come.bytes,
    };
}
