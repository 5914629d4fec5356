// The tools that undo the line wrapping of a PDF or an e-mail.
import { getQuotePrefix, hasMarker } from './markers.js';
import { execFrom } from './pattern.js';

// Korean is written with spaces between its words, so Hangul is not here.
const UNSPACED = String.raw`[\p{sc=Han}\u3001-\u30FF\uFF01-\uFF9F]`;
const UNSPACED_PAIR = new RegExp(`(?<=${UNSPACED})${UNSPACED}`, 'uy');
const FIRST_UNSPACED_CODE = 0x2e80;
const MARKDOWN_HEADING = /^#{1,6} /;

const MAX_WORD_LENGTH = 48;
const WORD_PART = String.raw`[\p{L}\p{M}\p{N}]{1,${MAX_WORD_LENGTH}}`;
const WORD_PART_BEFORE = new RegExp(`(?<=(${WORD_PART}))`, 'uy');
const WORD_PART_AFTER = new RegExp(`(${WORD_PART})`, 'uy');
const HYPHENS = '-\u2010\xAD';

/** Returns the letters before the hyphen that ends `line`, or undefined if it ends otherwise. */
function getHyphenatedEnding(line) {
    return HYPHENS.includes(line[line.length - 1]) ? execFrom(WORD_PART_BEFORE, line, line.length - 1)?.[1] : undefined;
}

const countQuoteMarks = (quotePrefix) => (quotePrefix === '' ? 0 : quotePrefix.split('>').length - 1);

/**
 * Calls `join(left, right)` at each line break inside a paragraph, with the trimmed words on both sides. It returns
 * what replaces `left` and the break, or null to keep both. A line that `isHeading(line, index)` is joined to nothing.
 */
function joinParagraphLines(text, join, isHeading) {
    const pieces = [];
    // The quote depth of the previous line, or -1 if nothing can be joined to it.
    let openDepth = -1;
    text.split('\n').forEach((line, index) => {
        const quotePrefix = getQuotePrefix(line);
        const content = line.slice(quotePrefix.length).trimStart();
        const standsAlone =
            content === '' || (content[0] === '#' && MARKDOWN_HEADING.test(content)) || isHeading?.(line, index);
        const depth = standsAlone ? -1 : countQuoteMarks(quotePrefix);
        const continues = depth !== -1 && depth === openDepth;
        const joined = continues ? join(pieces[pieces.length - 1].trimEnd(), content) : null;
        if (joined !== null && !hasMarker(content)) {
            pieces[pieces.length - 1] = joined;
            pieces.push(content);
        } else {
            pieces.push(index > 0 ? '\n' : '', line);
        }
        openDepth = depth;
    });
    return pieces.join('');
}

function isUnspacedBreak(left, right) {
    if (right.charCodeAt(0) < FIRST_UNSPACED_CODE) return false;
    const ending = left.slice(-2);
    return execFrom(UNSPACED_PAIR, ending + right.slice(0, 2), ending.length) !== null;
}

export function joinWrappedLines(text, { isHeading } = {}) {
    const join = (left, right) => (getHyphenatedEnding(left) || isUnspacedBreak(left, right) ? left : `${left} `);
    return joinParagraphLines(text, join, isHeading);
}

/** Returns each `first-second` that `text` has within a line, in lowercase. */
function collectHyphenatedForms(text) {
    const forms = new Set();
    for (const hyphen = /[-\u2010](?=[^\s-])/g; hyphen.test(text);) {
        const first = execFrom(WORD_PART_BEFORE, text, hyphen.lastIndex - 1)?.[1];
        const second = first && execFrom(WORD_PART_AFTER, text, hyphen.lastIndex)?.[1];
        if (second) forms.add(`${first}-${second}`.toLowerCase());
    }
    return forms;
}

/** `noteText` is the whole note, of which `text` may be a part. */
export function mendHyphenatedWords(text, { noteText = text, isHeading } = {}) {
    let hyphenatedForms;
    function join(left, right) {
        const first = getHyphenatedEnding(left);
        const second = first && execFrom(WORD_PART_AFTER, right, 0)?.[1];
        if (!second) return null;
        hyphenatedForms ??= collectHyphenatedForms(noteText);
        const form = `${first}-${second}`;
        const keepsHyphen = /-[\p{Lu}\p{N}]|\d-/u.test(form) || hyphenatedForms.has(form.toLowerCase());
        return keepsHyphen ? left : left.slice(0, -1);
    }
    return joinParagraphLines(text, join, isHeading);
}
