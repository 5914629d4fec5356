import { isOneCharacter, splitsPair } from './characters.js';
import { PICTOGRAPH } from './emoji.js';

// Hermes rejects Script_Extensions (`scx`) for many scripts, so these patterns use Script (`sc`).
const scripts = (names) => names.replace(/(\w+) ?/g, String.raw`\p{sc=$1}`);
const pattern = (source) => new RegExp(source, 'u');

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL = /[\0-\x08\x0e-\x1f\x7f-\x9f]/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;
const INVISIBLE_RUN = /\p{Default_Ignorable_Code_Point}+/gu;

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

// Enough to reach the visible character beyond the longest run that spelling needs.
const NEIGHBOURS = 24;
const MOST_IN_A_RUN = { selector: 1, emojiJoiner: 1, joiner: 3, wordBreak: 1, direction: Infinity };

/** Why spelling needs this invisible character between these visible ones: a key of MOST_IN_A_RUN, or false. */
function purposeOf(character, previous, next, rightToLeft) {
    if (character === '\u200D' && EMOJI.test(previous) && EMOJI.test(next)) return 'emojiJoiner';
    if ('\u200C\u200D\u180E'.includes(character)) return JOINING_LETTER.test(previous + next) && 'joiner';
    if (character === '\u200B') return UNSPACED.test(previous) && UNSPACED.test(next) && 'wordBreak';
    if ('\u200E\u200F\u061C'.includes(character)) return rightToLeft && 'direction';
    if (!SELECTOR.test(character)) return false;
    const keycap = next === '\u20E3' && /[#*0-9]/.test(previous);
    const inEmoji = '\uFE0E\uFE0F'.includes(character) && (keycap || EMOJI.test(previous));
    return (inEmoji || JOINING_LETTER.test(previous) || HAN.test(previous)) && 'selector';
}

function dropInvisibles(before, insert, after) {
    const whole = before + insert + after;
    const insertEnd = before.length + insert.length;
    const rightToLeft = /[\u200E\u200F\u061C]/.test(insert) && RIGHT_TO_LEFT_LETTER.test(insert);
    const cleaned = whole.replace(INVISIBLE_RUN, (run, start) => {
        const end = start + run.length;
        const previous = whole.slice(Math.max(0, start - (splitsPair(whole, start - 1) ? 2 : 1)), start);
        const next = whole.slice(end, end + (splitsPair(whole, end + 1) ? 2 : 1));
        const room = { ...MOST_IN_A_RUN };
        let kept = (previous === '🏴' && FLAG_TAGS.exec(run)?.[0]) || '';
        let at = start + kept.length;
        for (const character of run.slice(kept.length)) {
            const purpose = purposeOf(character, previous, next, rightToLeft);
            if ((purpose && room[purpose]-- > 0) || at < before.length || at >= insertEnd) kept += character;
            at += character.length;
        }
        return kept;
    });
    return cleaned.slice(before.length, cleaned.length - after.length);
}

/** Cleans what a change inserts, judging it with its neighbours in `text`. A clean change comes back as it is. */
export function cleanChange(text, change) {
    const { from, to } = change;
    let insert = change.insert.replace(LINE_BREAK, '\n').replace(CONTROL, '');
    if (!isOneCharacter(change.insert) && INVISIBLE.test(insert)) {
        insert = dropInvisibles(
            text.slice(Math.max(0, from - NEIGHBOURS), from),
            insert,
            text.slice(to, to + NEIGHBOURS),
        );
    }
    return insert === change.insert ? change : { from, to, insert };
}

export const cleanText = (insert) => cleanChange('', { from: 0, to: 0, insert }).insert;
