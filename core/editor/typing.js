import { caretAt, findChange } from '../text/change.js';
import { isOneCharacter } from '../text/characters.js';
import { cleanChange } from '../text/paste.js';

/** An input method or autocorrect rewrites about a word at a time. */
export const MAX_COMPOSITION_LENGTH = 40;

/**
 * Returns the change that a field made to `text`, or null. A field reports only its whole new `fieldText` and its
 * `caret`, which with the earlier `selection` settles where a repeated letter went.
 */
export function diffFieldText({ text, selection }, fieldText, caret) {
    const overSelection = selection.end > selection.start && text.length - selection.end === fieldText.length - caret;
    return findChange(text, fieldText, { start: overSelection ? selection.start : Infinity, end: caret ?? 0 });
}

/**
 * Applies the paste rules and the kind's typing aids to `fieldChange`. Returns the resulting `change` and the options
 * for `TextBuffer.apply`. `fieldSelection`, the selection after `fieldChange`, holds only if the change is unaltered.
 */
export function planTypedChange({ text, selection, kind }, fieldChange, fieldSelection) {
    const { from, to, insert } = fieldChange;
    const isKey = isOneCharacter(insert);
    const cleaned = cleanChange(text, fieldChange);
    const aided = isKey ? kind.aidTyping(text, cleaned) : null;
    const change = aided?.change ?? cleaned;
    const overSelection = selection.end > selection.start && from <= selection.start && to === selection.end;
    const composing = to > from && !overSelection && Math.max(to - from, insert.length) <= MAX_COMPOSITION_LENGTH;
    return {
        change,
        before: overSelection ? selection : caretAt(insert === '' && selection.end === from ? from : to),
        selection: change === fieldChange ? fieldSelection : aided?.selection,
        typing: isKey || composing,
    };
}
