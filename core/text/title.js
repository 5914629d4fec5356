import { detach, firstCharacters } from './characters.js';
import { leadingLines } from './lines.js';

const TITLE_LENGTH = 80;
const MOST_COPY_MARKS = 8;

export const firstLine = (text) => leadingLines(text, 1)[0] ?? '';

/** A note's title. A duplicate's ends in "copy", once for each time that it was duplicated. */
export function titleOf(text, copies = 0) {
    const marks = ' copy'.repeat(Math.min(copies, MOST_COPY_MARKS));
    return detach(firstCharacters(firstLine(text) || 'Untitled', TITLE_LENGTH - marks.length) + marks);
}
