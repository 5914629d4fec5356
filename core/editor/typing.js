import { caretAt, findChange } from '../text/change.js';
import { isOneCharacter } from '../text/characters.js';
import { cleanChange } from '../text/paste.js';

// An input method or autocorrect rewrites about a word at a time.
const LONGEST_COMPOSITION = 40;

/**
 * Reads what happened in a text field, which reports only its whole new text and where its caret is.
 * Gives the `change` and the options to make it with, or null. `exact` means that the field already shows the result.
 */
export function readFieldChange({ text, selection, kind }, fieldText, caret) {
    const selectedLength = selection.end - selection.start;
    const overSelection = selectedLength > 0 && text.length - selection.end === fieldText.length - caret;
    const raw = findChange(text, fieldText, { start: overSelection ? selection.start : Infinity, end: caret ?? 0 });
    if (!raw) return null;

    const isKey = isOneCharacter(raw.insert);
    const cleaned = cleanChange(text, raw);
    const aided = isKey ? kind.aidTyping(text, cleaned) : null;
    const change = aided?.change ?? cleaned;
    const removed = raw.to - raw.from;
    const composing = removed > 0 && !overSelection && Math.max(removed, raw.insert.length) <= LONGEST_COMPOSITION;
    const before = overSelection
        ? selection
        : caretAt(raw.insert === '' && selection.end === raw.from ? raw.from : raw.to);
    return { change, before, selection: aided?.selection, typing: isKey || composing, exact: change === raw };
}
