import { firstCharacters } from '../text/characters.js';
import { lineEnd } from '../text/lines.js';

const MAX_TITLE_LENGTH = 80;

/** Returns the `{ title, lineNumber, offset }` of each line that starts with `#`. Lines count from 1. */
export function listHeadings(text) {
    const headings = [];
    for (let offset = 0, lineNumber = 1; offset < text.length; lineNumber++) {
        const end = lineEnd(text, offset);
        if (text[offset] === '#') {
            headings.push({ title: firstCharacters(text.slice(offset, end), MAX_TITLE_LENGTH), lineNumber, offset });
        }
        offset = end + 1;
    }
    return headings;
}

/** Returns the offset at which line `lineNumber` starts, counting from 1, or null if `text` has no such line. */
export function findLineOffset(text, lineNumber) {
    if (!Number.isInteger(lineNumber) || lineNumber < 1) return null;
    let offset = 0;
    for (let number = 1; number < lineNumber && offset <= text.length; number++) offset = lineEnd(text, offset) + 1;
    return offset <= text.length ? offset : null;
}
