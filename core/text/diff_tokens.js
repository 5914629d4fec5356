// Splits a line for word-level diffs. The classes are plain ranges, because `\p{…}` is slow on Hermes.

const PUNCTUATION = '!-/:-@\\[-`{-~\\u2010-\\u2027';
// CJK punctuation, kana, Han and full-width punctuation. These scripts have no spaces, so a character is a token.
const UNSPACED = '\\u3001-\\u30FF\\u3400-\\u9FFF\\uFF01-\\uFF0F\\uFF1A-\\uFF1F';
const UNSPACED_CHARACTER = `[${UNSPACED}][\\u3099\\u309A\\uFE00-\\uFE0F]?`;
const WORD_EDGE = `[^\\s${PUNCTUATION}${UNSPACED}]`;
// Inner punctuation belongs to the word: edits to the two halves of "10:30" must not merge into a third time.
const WORD = `${WORD_EDGE}(?:[^\\s${UNSPACED}]*${WORD_EDGE})?|${UNSPACED_CHARACTER}`;

const WORD_PATTERN = new RegExp(WORD, 'g');
const TOKEN_PATTERN = new RegExp(`${WORD}|\\s+|[${PUNCTUATION}]+`, 'g');
const WORD_CHARACTER_PATTERN = new RegExp(`[^\\s${PUNCTUATION}]`);

/** Words, runs of white space and runs of punctuation. Joined, they equal `text`. */
export const splitTokens = (text) => text.match(TOKEN_PATTERN) ?? [];

export const listWords = (text) => text.match(WORD_PATTERN) ?? [];

/** False for blank lines and for lines such as `---` or `}`, which repeat too often to have an identity. */
export const hasWords = (text) => WORD_CHARACTER_PATTERN.test(text);
