// Converts typed, pasted and dictated text to items.
import { isBlank } from '../text/lines.js';
import { cleanText } from '../text/paste.js';
import { asItem, hasBox } from './checklist.js';
import { createRow } from './checklist_identity.js';

// A comma with no space after it is part of a number.
const DICTATED_SEPARATOR = /[,;،](?:\s|$)|[\n、，]/;

/** Converts a single line to an item. A leading `24.` or `+` is part of its words. */
const createItem = (line) => createRow(hasBox(line) ? asItem(line) : `- [ ] ${line}`);

export const splitNonBlankLines = (text) =>
    cleanText(text)
        .split('\n')
        .filter((line) => !isBlank(line));

/** Returns an item for each line of `text`. Only a block of several lines loses its bullets and numbers. */
export function parseItems(text) {
    const lines = splitNonBlankLines(text);
    if (lines.length <= 1) return lines.map((line) => createItem(line.trim()));
    const margin = lines.reduce((min, line) => Math.min(min, line.search(/\S/)), Infinity);
    return lines.map((line) => createRow(asItem(line.slice(margin).trimEnd())));
}

/** Returns an item for each part of `words` between commas or line breaks. */
export function parseDictatedItems(words) {
    return words
        .split(DICTATED_SEPARATOR)
        .filter((part) => !isBlank(part))
        .map((part) => createItem(part.trim()));
}
