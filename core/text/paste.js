import { getCharacterAt, getCharacterBefore, isOneCharacter } from './characters.js';
import { PICTOGRAPH } from './emoji.js';
import { isBlank, lineEnd, lineStart } from './lines.js';

// Hermes rejects Script_Extensions (`scx`) for many scripts, so these patterns use Script (`sc`).
const scripts = (names) => names.replace(/(\w+) ?/g, String.raw`\p{sc=$1}`);
const pattern = (source) => new RegExp(source, 'u');

const CONTROL = /[\0-\x08\v-\x1f\x7f-\x9f\u2028\u2029]/g;
const LINE_BREAKS = '\r\v\f\x85\u2028\u2029';
// U+FFFC stands for an image.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\uFFFC]/u;
// Bounded, and applied repeatedly, so that a long run can't exhaust the engine's backtracking stack.
const INVISIBLE_RUN = new RegExp(`${INVISIBLE.source}{1,256}`, 'uy');
// The first UTF-16 unit of every invisible character, in a few plain ranges that are cheap to scan without a JIT.
const INVISIBLE_CANDIDATE =
    /[^\0-\xAC\xAE-\u034E\u0350-\u061B\u061D-\u115E\u1161-\u17B3\u1810-\u200A\u2010-\u2029\u2070-\u3163\u3165-\uD7FF\uD83C-\uDB3F\uDC00-\uFDFF\uFF00-\uFF9F]/g;

const EMOJI = pattern(String.raw`${PICTOGRAPH}|\p{Emoji_Modifier}`);
const FLAG_TAGS = /^[\u{E0030}-\u{E0039}\u{E0061}-\u{E007A}]{3,7}\u{E007F}/u;
const SELECTOR = /\p{Variation_Selector}/u;
const HAN = /\p{sc=Han}/u;
const SPELT_WITHOUT_JOINERS = scripts('Latin Greek Cyrillic Han Hiragana Katakana Hangul Bopomofo Common Inherited');
// Letters and marks of joining scripts whose Script is Common or Inherited: the tatweel, Arabic vowel marks, Vedic signs.
const SHARED_JOINING = String.raw`[\u0640\u064B-\u0655\u0670\u1CD0-\u1CD2\u1CD4-\u1CFA\u1DFA\uA9CF\u{102E0}\u{1133B}]`;
const JOINING_LETTER = pattern(String.raw`(?![${SPELT_WITHOUT_JOINERS}])[\p{L}\p{M}]|${SHARED_JOINING}`);
const UNSPACED = pattern(`[${scripts('Thai Lao Khmer Myanmar')}]`);
const RIGHT_TO_LEFT = scripts('Hebrew Arabic Syriac Thaana Nko Samaritan Mandaic Adlam Hanifi_Rohingya');
const RIGHT_TO_LEFT_LETTER = pattern(String.raw`(?=\p{L})[${RIGHT_TO_LEFT}\u0640]`);

const MAX_PER_RUN = { selector: 1, emojiJoiner: 1, joiner: 3, wordBreak: 1, direction: Infinity };

/** Why spelling needs this invisible character between these visible ones: a key of MAX_PER_RUN, or false. */
function getPurpose(character, previous, next, isLineRightToLeft) {
    if (character === '\u200D' && EMOJI.test(previous) && EMOJI.test(next)) return 'emojiJoiner';
    if ('\u200C\u200D\u180E'.includes(character)) return JOINING_LETTER.test(previous + next) && 'joiner';
    if (character === '\u200B') return UNSPACED.test(previous) && UNSPACED.test(next) && 'wordBreak';
    if ('\u200E\u200F\u061C'.includes(character)) return isLineRightToLeft() && 'direction';
    if (!SELECTOR.test(character)) return false;
    const keycap = next === '\u20E3' && /[#*0-9]/.test(previous);
    const inEmoji = '\uFE0E\uFE0F'.includes(character) && (keycap || EMOJI.test(previous));
    return (inEmoji || JOINING_LETTER.test(previous) || HAN.test(previous)) && 'selector';
}

/** Returns `isRightToLeftAt(offset)` for rising offsets of `text`, which reads each line at most once. */
function createDirectionReader(text) {
    let line = { end: -1 };
    return (offset) => {
        if (offset > line.end) {
            const end = lineEnd(text, offset);
            line = { end, isRightToLeft: RIGHT_TO_LEFT_LETTER.test(text.slice(lineStart(text, offset), end)) };
        }
        return line.isRightToLeft;
    };
}

function findRunStart(text, offset) {
    for (let previous; INVISIBLE.test((previous = getCharacterBefore(text, offset)));) offset -= previous.length;
    return offset;
}

function findRunEnd(text, offset) {
    for (INVISIBLE_RUN.lastIndex = offset; INVISIBLE_RUN.test(text);) offset = INVISIBLE_RUN.lastIndex;
    return offset;
}

/** Returns what spelling needs of the part of an invisible `run` that lies in `inserted`. Both are ranges of `text`. */
function cleanRun(text, run, inserted, isRightToLeftAt) {
    const previous = getCharacterBefore(text, run.start);
    const next = getCharacterAt(text, run.end);
    const characters = text.slice(run.start, run.end);
    const flagEnd = run.start + ((previous === '🏴' && FLAG_TAGS.exec(characters)?.[0].length) || 0);
    const isLineRightToLeft = () => isRightToLeftAt(run.start);
    const remaining = { ...MAX_PER_RUN };
    const purposes = new Map();
    let kept = '';
    let offset = run.start;
    for (const character of characters) {
        if (!purposes.has(character)) purposes.set(character, getPurpose(character, previous, next, isLineRightToLeft));
        const purpose = purposes.get(character);
        const isNeeded = offset < flagEnd || (purpose && remaining[purpose]-- > 0);
        if (isNeeded && offset >= inserted.start && offset < inserted.end) kept += character;
        offset += character.length;
    }
    // A soft hyphen is visible at the end of a line.
    const showsHyphen = next === '\n' && characters.endsWith('\xAD') && run.end <= inserted.end && !isBlank(previous);
    return showsHyphen ? `${kept}-` : kept;
}

/** Returns `insert` without the invisible characters that it would not need in place of `from` to `to` in `text`. */
function dropInvisibles(text, { from, to, insert }) {
    INVISIBLE_CANDIDATE.lastIndex = 0;
    if (!INVISIBLE_CANDIDATE.test(insert)) return insert;
    const before = text.slice(lineStart(text, from), from);
    const context = before + insert + text.slice(to, lineEnd(text, to) + 1);
    const inserted = { start: before.length, end: before.length + insert.length };
    const isRightToLeftAt = createDirectionReader(context);
    const pieces = [];
    let copiedEnd = inserted.start;
    do {
        const start = inserted.start + INVISIBLE_CANDIDATE.lastIndex - 1;
        const end = findRunEnd(context, start);
        if (end === start) continue;
        const run = { start: start === inserted.start ? findRunStart(context, start) : start, end };
        pieces.push(context.slice(copiedEnd, start), cleanRun(context, run, inserted, isRightToLeftAt));
        copiedEnd = end;
        INVISIBLE_CANDIDATE.lastIndex = end - inserted.start;
    } while (INVISIBLE_CANDIDATE.test(insert));
    return pieces.join('') + context.slice(copiedEnd, inserted.end);
}

/** Cleans what a change inserts, judging it with its neighbours in `text`. A clean change comes back as it is. */
export function cleanChange(text, change) {
    const { from, to } = change;
    let insert = change.insert
        .replaceAll('\r\n', '\n')
        .replace(CONTROL, (control) => (LINE_BREAKS.includes(control) ? '\n' : ''));
    if (!isOneCharacter(change.insert)) insert = dropInvisibles(text, { from, to, insert });
    return insert === change.insert ? change : { from, to, insert };
}

export const cleanText = (insert) => cleanChange('', { from: 0, to: 0, insert }).insert;
