// Hermes also calls ★ ☐ ♪ ♔ pictographic, so a pictograph must be an emoji too, or newer than the engine's tables.
export const PICTOGRAPH = String.raw`(?=\p{Extended_Pictographic})[\p{Emoji}\p{Cn}]`;

const PLAIN_SIGN = String.raw`[©®™✔☑↔↕↖↗↘↙↩↪](?!\uFE0F)`;
const BASE = String.raw`[#*0-9]\uFE0F?\u20E3|[\u{1F1E6}-\u{1F1FF}\u{1F3FB}-\u{1F3FF}]|(?!${PLAIN_SIGN})${PICTOGRAPH}`;
const TRAILER = String.raw`\u200D(?:${PICTOGRAPH})?|[\uFE0E\uFE0F\u20E3\u{E0020}-\u{E007F}]`;
const RUN_START = new RegExp(BASE, 'gu');
// Bounded, and applied repeatedly, so that a long run can't exhaust the engine's backtracking stack.
const RUN_REST = new RegExp(`(?:${TRAILER}|${BASE}){1,64}`, 'uy');

/** `before` and `after` are the characters beside the text, and empty at a note's edges. */
export function removeEmoji(text, { before = '', after = '' } = {}) {
    const kept = [];
    let tail = before || '\n';
    let at = 0;
    RUN_START.lastIndex = 0;
    for (let run; (run = RUN_START.exec(text)); RUN_START.lastIndex = at) {
        if (run.index > at) {
            kept.push(text.slice(at, run.index));
            tail = (tail + kept.at(-1).slice(-2)).slice(-2);
        }
        RUN_REST.lastIndex = at = RUN_START.lastIndex;
        while (RUN_REST.test(text)) at = RUN_REST.lastIndex;

        if (text[at] === ' ' && /[ \t\n]$/.test(tail)) {
            at++;
        } else if ((text[at] ?? (after || '\n')) === '\n' && kept.length > 0 && /\S $/.test(tail)) {
            kept.push(kept.pop().slice(0, -1));
        }
    }
    return (kept.join('') + text.slice(at)).replaceAll('\uFE0F', '');
}
