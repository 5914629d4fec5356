// Hermes also calls ★ ☐ ♪ ♔ pictographic, so a pictograph must be an emoji too, or newer than the engine's tables.
export const PICTOGRAPH = String.raw`(?=\p{Extended_Pictographic})[\p{Emoji}\p{Cn}]`;

const PLAIN_SIGN = String.raw`[©®™✔☑↔↕↖↗↘↙↩↪](?!\uFE0F)`;
const BASE = String.raw`[#*0-9]\uFE0F?\u20E3|[\u{1F1E6}-\u{1F1FF}\u{1F3FB}-\u{1F3FF}]|(?!${PLAIN_SIGN})${PICTOGRAPH}`;
const TRAILER = String.raw`\u200D(?:${PICTOGRAPH})?|[\uFE0E\uFE0F\u20E3\u{E0020}-\u{E007F}]`;
const RUN_START = new RegExp(BASE, 'uy');
// Bounded, and applied repeatedly, so that a long run can't exhaust the engine's backtracking stack.
const RUN_REST = new RegExp(`(?:${TRAILER}|${BASE}){1,64}`, 'uy');
// Every emoji has one of these UTF-16 units. Trying Unicode properties at every character is slow without a JIT.
const CANDIDATE = /[©®\u203C-\u2B55〰〽㊗㊙\uD83C-\uD83F]/g;

/** Returns the `{ start, end }` of the first run of emoji from `from`, or null. */
function findEmojiRun(text, from) {
    for (CANDIDATE.lastIndex = from; CANDIDATE.test(text);) {
        let start = CANDIDATE.lastIndex - 1;
        if (text[start] === '\u20E3') start = Math.max(from, start - (text[start - 1] === '\uFE0F' ? 2 : 1));
        RUN_START.lastIndex = start;
        if (!RUN_START.test(text)) continue;
        let end = (RUN_REST.lastIndex = RUN_START.lastIndex);
        while (RUN_REST.test(text)) end = RUN_REST.lastIndex;
        return { start, end };
    }
    return null;
}

/** `before` and `after` are the characters beside the text, and empty at a note's edges. */
export function removeEmoji(text, { before = '', after = '' } = {}) {
    const kept = [];
    let tail = before || '\n';
    let offset = 0;
    for (let run; (run = findEmojiRun(text, offset));) {
        if (run.start > offset) {
            kept.push(text.slice(offset, run.start));
            tail = (tail + kept.at(-1).slice(-2)).slice(-2);
        }
        offset = run.end;

        if (text[offset] === ' ' && ' \t\n'.includes(tail.at(-1))) {
            offset++;
        } else if ('\n.,!?'.includes(text[offset] ?? (after || '\n')) && kept.length > 0 && /\S $/.test(tail)) {
            kept.push(kept.pop().slice(0, -1));
        }
    }
    return (kept.join('') + text.slice(offset)).replaceAll('\uFE0F', '');
}
