// What can stand before a line's words: quote marks, then a bullet, a number or a box.
import { isBlank, mapLines } from './lines.js';

const SPACE = String.raw`[ \t\xA0\u2000-\u200A\u3000]`;
// U+F0A7 and U+F0B7 are the bullets that Word copies from its symbol fonts.
const BULLET = String.raw`[-*+–—](?:${SPACE}+|$)|[•◦▪▫■●‣⁃∙·・➢➤▸►\uF0A7\uF0B7]\uFE0F?${SPACE}*`;
const COUNTER = String.raw`(?:\d{1,9}|[a-zA-Z]|[ivx]{2,5})`;
const NUMBER = String.raw`(?:(?:\d{1,9}\.)(?:\d{1,2}\.){0,3}|\(?${COUNTER}\))${SPACE}+|\d{1,9}[、．）](?!\d)${SPACE}*`;
// A box followed by "(" is a Markdown link.
const BOX = String.raw`(?:\[[ \xA0xX]?\](?!\()|[☐☑☒□]\uFE0F?)${SPACE}*`;

const QUOTE_PREFIX = new RegExp(String.raw`^${SPACE}*>(?!=)[> \t\xA0]*`);
const BULLET_OR_NUMBER = new RegExp(`^(${SPACE}*)(?:${BULLET}|${NUMBER})?`);
const MARKER = new RegExp(`^(${SPACE}*)(?!${SPACE})(?:(?:${BULLET}|${NUMBER})(?:${BOX})?|[-*+]?${BOX})`);

/** Returns the leading `>` marks of `line` with the spaces around them, or ''. */
export const getQuotePrefix = (line) => QUOTE_PREFIX.exec(line)?.[0] ?? '';

export const removeQuotePrefix = (line) => line.slice(getQuotePrefix(line).length);

/** Whether `line`, which has no quote prefix, starts with a bullet, a number or a box. */
export const hasMarker = (line) => MARKER.test(line);

function removeMarker(line) {
    const marker = MARKER.exec(line);
    return marker ? marker[1] + line.slice(marker[0].length) : line;
}

export const removeLineMarkers = (text) => mapLines(text, (line) => removeMarker(removeQuotePrefix(line)));

/** Quote marks, indentation and boxes stay. */
export function numberLines(text) {
    let count = 0;
    return mapLines(text, (line) => {
        const quotePrefix = getQuotePrefix(line);
        const content = line.slice(quotePrefix.length);
        if (isBlank(content)) return line;
        const marker = BULLET_OR_NUMBER.exec(content);
        return `${quotePrefix}${marker[1]}${++count}. ${content.slice(marker[0].length)}`;
    });
}
