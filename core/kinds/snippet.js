import { indentOf, lineEnd, lineStart } from '../text/lines.js';
import { straightenQuotes } from '../text/tidy.js';

// What smart punctuation replaced, followed by what it put there, against the keys that were pressed.
const FUSED = new Map([
    ['-—', '--'],
    ['-–', '--'],
    ['--—', '--'],
    ['--–', '--'],
    ['..…', '...'],
    ['...…', '...'],
]);

/** Enter keeps the indentation. No prop turns a keyboard's smart punctuation off, so it is undone as it is typed. */
export function typeExactly(text, { from, to, insert }) {
    const exact =
        insert === '\n'
            ? insert + indentOf(text.slice(lineStart(text, from), from))
            : (FUSED.get(text.slice(from, to) + insert) ?? straightenQuotes(insert));
    return exact === insert ? null : { change: { from, to, insert: exact } };
}

/** What Copy snippet copies. The label is the line that the row shows as its title. */
export function snippetText(text, { firstLineIsLabel }) {
    return firstLineIsLabel ? text.slice(lineEnd(text, Math.max(0, text.search(/\S/))) + 1) : text;
}
