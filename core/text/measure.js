import { applyChange } from './change.js';
import { getCharacterAt, getCharacterBefore } from './characters.js';
import { lineNumberAt } from './lines.js';
import { execFrom } from './pattern.js';

export const CAP_BYTES = 1_048_576;

/** A character class body: Han and kana, of which each character is a word. */
export const IDEOGRAPH = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ーｰﾞﾟ`;
const WORD_START = new RegExp(String.raw`[\p{L}\p{N}${IDEOGRAPH}]`, 'gu');
const WORD_END = new RegExp(String.raw`[\s${IDEOGRAPH}]`, 'gu');
const WORD_START_OR_END = new RegExp(String.raw`[\p{L}\p{N}\s${IDEOGRAPH}]`, 'u');
const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Returns a character class body with the letters and digits below the code `limit`. */
function listLetterRanges(limit) {
    const runs = String.fromCharCode(...Array(limit).keys()).match(/[\p{L}\p{N}]+/gu);
    return runs.map((run) => `${run[0]}-${run.at(-1)}`).join('');
}

// Without a JIT, both a Unicode property and a call per word are slow. So words of common characters, written as
// plain ranges, are counted a batch at a time.
const BATCH_WORD_COUNT = 16;
const COMMON_GAP = String.raw`\0-/:-@[-\x60{-\xA9\xAB\xBB\u2000-\u206F\u3000-\u3002\u300C-\u300F\uD83D\uDC00-\uDFFF\uFF01-\uFF0F`;
const COMMON_LETTER = String.raw`${listLetterRanges(0x1680)}\uAC00-\uD7A3`;
const COMMON_TAIL = String.raw`!-\x9F\xA1-\u167F\u1681-\u1FFF\u200B-\u2027\uAC00-\uD7A3`;
const COMMON_IDEOGRAPH = String.raw`\u3041-\u3096\u30A1-\u30FA\u30FC\u4E00-\u9FEF`;
const COMMON_WORD = String.raw`[${COMMON_IDEOGRAPH}]|[${COMMON_LETTER}][${COMMON_TAIL}]*[\t\n \xA0]`;
const COMMON_GAP_RUN = new RegExp(`[${COMMON_GAP}]*`, 'y');
const COMMON_WORD_BATCH = new RegExp(`[${COMMON_GAP}]*(?:${COMMON_WORD})`.repeat(BATCH_WORD_COUNT), 'y');

const encoder = new TextEncoder();

function countWords(text) {
    for (let count = 0, offset = 0; ;) {
        if (count % BATCH_WORD_COUNT === 0 && execFrom(COMMON_WORD_BATCH, text, offset)) {
            count += BATCH_WORD_COUNT;
            offset = COMMON_WORD_BATCH.lastIndex;
            continue;
        }
        offset += execFrom(COMMON_GAP_RUN, text, offset)[0].length;
        const initial = execFrom(WORD_START, text, offset);
        if (!initial) return count;
        count++;
        const terminator = execFrom(WORD_END, text, initial.index);
        if (!terminator) return count;
        offset = Math.max(terminator.index, WORD_START.lastIndex);
    }
}

function countCodePoints(text) {
    let count = text.length;
    for (SURROGATE_PAIR.lastIndex = 0; SURROGATE_PAIR.test(text);) count--;
    return count;
}

/** Counts the code points, lines, words and UTF-8 bytes of `text`. */
export function measure(text) {
    const bytes = encoder.encode(text).length;
    return {
        characters: bytes === text.length ? bytes : countCodePoints(text),
        lines: lineNumberAt(text, text.length) + 1,
        words: countWords(text),
        bytes,
    };
}

/** Returns the nearest character to `offset` that starts or ends a word, or ''. `direction` is -1 or 1. */
function findWordContext(text, offset, direction) {
    const getCharacter = direction < 0 ? getCharacterBefore : getCharacterAt;
    let character = getCharacter(text, offset);
    while (character !== '' && !WORD_START_OR_END.test(character)) {
        offset += direction * character.length;
        character = getCharacter(text, offset);
    }
    return character;
}

/** Returns the counts of `text` after `change`, from its `counts` before it. The cost follows the size of the change. */
export function remeasure(counts, text, change) {
    const { from, to, insert } = change;
    if (to - from > text.length / 2) return measure(applyChange(text, change));
    const before = findWordContext(text, from, -1);
    const after = findWordContext(text, to, 1);
    const removed = measure(before + text.slice(from, to) + after);
    const added = measure(before + insert + after);
    return {
        characters: counts.characters - removed.characters + added.characters,
        lines: counts.lines - removed.lines + added.lines,
        words: counts.words - removed.words + added.words,
        bytes: counts.bytes - removed.bytes + added.bytes,
    };
}
