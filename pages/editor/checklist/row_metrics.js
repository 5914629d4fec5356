import { firstCharacters } from '../../../core/text/characters.js';

// Apple's minimum touch target, not TARGET, so that a phone shows ten items with their headings.
export const ROW_HEIGHT = 44;

/** The box of a row's words, which is the same whether they are shown or edited. */
export const ROW_WORDS = {
    flex: 1,
    justifyContent: 'center',
    minHeight: ROW_HEIGHT,
    paddingTop: 10,
    paddingBottom: 10,
};

/** Returns the height of a row whose words take one line of `lineHeight`. */
export const getSingleLineHeight = (lineHeight) =>
    Math.max(ROW_HEIGHT, lineHeight + ROW_WORDS.paddingTop + ROW_WORDS.paddingBottom);

const MAX_SHOWN_LENGTH = 1000;

/** Limits the text that a closed row lays out and a screen reader speaks. */
export const truncateWords = (words) =>
    words.length > MAX_SHOWN_LENGTH ? `${firstCharacters(words, MAX_SHOWN_LENGTH)}…` : words;
