// Converts typed, pasted and dictated text to items.
import { isBlank } from '../text/lines.js';
import { cleanText } from '../text/paste.js';
import { asItem, hasBox, isBulleted, looksLikeHeading } from './checklist.js';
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

/** Like `parseItems`, but a block's name and headings stay headings, each with any blank line above it. */
export function parseItemsAndHeadings(text) {
    const items = parseItems(text);
    if (items.length <= 1) return items;
    const lines = cleanText(text).trim().split('\n');
    const mayStartWithName = lines.some(isBulleted);
    let itemIndex = 0;
    return lines.flatMap((line, index) => {
        if (isBlank(line)) return [];
        const item = items[itemIndex++];
        if (item.depth > 0 || !looksLikeHeading(lines, index, mayStartWithName)) return item;
        const separator = index > 0 && isBlank(lines[index - 1]) ? [createRow('')] : [];
        return [...separator, createRow(line.trim())];
    });
}

/** Returns an item for each part of `words` between commas or line breaks. */
export function parseDictatedItems(words) {
    return words
        .split(DICTATED_SEPARATOR)
        .filter((part) => !isBlank(part))
        .map((part) => createItem(part.trim()));
}
