import { UserFacingError } from '../errors.js';
import { indentOf, lineEnd, lineStart } from '../text/lines.js';
import { createSorter } from '../text/sort.js';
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

/** Returns what is copied or inserted: the text without its label, and without the blank lines after the label. */
export function snippetText(text, { firstLineIsLabel }) {
    if (!firstLineIsLabel) return text;
    const body = text.slice(lineEnd(text, Math.max(0, text.search(/\S/))));
    const firstCharacter = body.search(/\S/);
    return firstCharacter === -1 ? '' : body.slice(lineStart(body, firstCharacter));
}

/** As `snippetText`, but throws a UserFacingError where the label is all that there is. */
export function requireSnippetText(text, flags) {
    const body = snippetText(text, flags);
    if (body === '' && text !== '')
        throw new UserFacingError('label-only', 'This snippet has a label, but no text under it');
    return body;
}

/** Returns `summaries` in alphabetical order, pinned ones first. */
export function sortByTitle(summaries, getTitle, locale) {
    const sorted = createSorter({ locale, direction: 1 })(summaries, getTitle);
    return [...sorted.filter(({ pinned }) => pinned), ...sorted.filter(({ pinned }) => !pinned)];
}
