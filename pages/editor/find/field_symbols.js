// A one-line field can't show a line break or a tab, so Find's fields hold a symbol for each. U+FE0E tells the symbol
// from the same arrow as typed or pasted, and a keyboard deletes the two together.
import { cleanText } from '../../../core/text/paste.js';

export const LINE_BREAK_SYMBOL = '↵\uFE0E';
export const TAB_SYMBOL = '⇥\uFE0E';

/** Returns the text that a field's `value` stands for. */
export const parseFieldValue = (value) =>
    cleanText(value.replaceAll(LINE_BREAK_SYMBOL, '\n').replaceAll(TAB_SYMBOL, '\t'));
