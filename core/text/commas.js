import { isBlank, mapLines, protectMidLineEdges, reworkLines } from './lines.js';

const SEPARATORS = ',;、，；،؛';
// Each opening quote or bracket, with the characters that close it.
// prettier-ignore
const CLOSERS = {
    '(': ')', '[': ']', '{': '}', '（': '）', '【': '】', '「': '」', '『': '』', '《': '》',
    '"': '"”', '“': '”"', '„': '“”"', '«': '»', '»': '«', "'": "'’", '‘': "’'",
};
const MAX_NESTING = 16;

const ANY_SEPARATOR = new RegExp(`[${SEPARATORS}]`);
const ENCLOSERS = Object.entries(CLOSERS).flat().join('').replace(/[[\]]/g, '\\$&');
// Grouped digits such as 1,200,000 and 12,00,000, or one decimal comma. 1,2,3 and 1.5,2.5 are lists.
const NUMBER_WITH_COMMAS = String.raw`\d(?<!\d[.,]?\d)(?:\d{0,2}(?:,\d{2,3}){0,9},\d{3}(?!\d)|\d*(?:\.\d{3}){0,9},\d+(?![.,]?\d))`;
const TOKEN = new RegExp(`[${SEPARATORS}${ENCLOSERS}]|${NUMBER_WITH_COMMAS}`, 'g');
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns the offsets of the separators in `line` that are outside numbers, and outside quotes and brackets that close. */
function findSeparators(line) {
    const offsets = [];
    const openers = [];
    for (TOKEN.lastIndex = 0; TOKEN.test(line);) {
        const offset = TOKEN.lastIndex - 1;
        const character = line[offset];
        if (SEPARATORS.includes(character)) {
            offsets.push(offset);
            continue;
        }
        // An apostrophe before a letter closes nothing, and an apostrophe or an inch mark after one opens nothing.
        const canClose = !(`'’`.includes(character) && LETTER_OR_DIGIT.test(line.charAt(offset + 1)));
        const canOpen = !(`'"`.includes(character) && LETTER_OR_DIGIT.test(line.charAt(offset - 1)));
        const depth = canClose ? openers.findLastIndex(({ closers }) => closers.includes(character)) : -1;
        if (depth !== -1) {
            offsets.length = openers[depth].separatorCount;
            openers.length = depth;
        } else if (canOpen && character in CLOSERS && openers.length < MAX_NESTING) {
            openers.push({ closers: CLOSERS[character], separatorCount: offsets.length });
        }
    }
    return offsets;
}

/** Returns the trimmed, non-empty items between the commas and semicolons of `line`. */
export function splitItems(line) {
    const items = [];
    let start = 0;
    for (const end of [...findSeparators(line), line.length]) {
        const item = line.slice(start, end).trim();
        if (item !== '') items.push(item);
        start = end + 1;
    }
    return items;
}

export function splitAtCommas(text, neighbours) {
    const splitLine = (line) => (ANY_SEPARATOR.test(line) ? splitItems(line).join('\n') : line.trim());
    return protectMidLineEdges(text, neighbours, (padded) => mapLines(padded, splitLine));
}

/** A line that already ends in a comma gets no second one. */
export function joinWithCommas(text) {
    return reworkLines(text, (lines) => {
        const items = lines.filter((line) => !isBlank(line)).map((line) => line.trim());
        const dropComma = (item, index) => (index < items.length - 1 && item.endsWith(',') ? item.slice(0, -1) : item);
        return items.length > 0 ? [items.map(dropComma).join(', ')] : lines;
    });
}
