import { eastAsianWidth } from 'get-east-asian-width';
import { createTooLargeError } from '../errors.js';
import { indentOf } from './lines.js';
import { CAP_BYTES } from './measure.js';

const COLUMN_GAP = 2;
const CELL_SEPARATOR = / *\t *| {2,}/;

const NOT_SINGLE_WIDTH = /[^\0-\u02FF]/;
const ZERO_WIDTH = /[\p{Mn}\p{Me}\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}\u1160-\u11FF]/u;
const JOINED_EMOJI = /\u200D\p{Extended_Pictographic}\uFE0F?/gu;

/** Returns the number of monospaced columns that `text` takes. An emoji sequence takes two. */
export function getDisplayWidth(text) {
    if (!NOT_SINGLE_WIDTH.test(text)) return text.length;
    let total = 0;
    let width = 0;
    for (const character of text.replace(JOINED_EMOJI, '')) {
        if (character === '\uFE0F') width = width === 1 ? 1 : 0;
        else width = ZERO_WIDTH.test(character) ? 0 : eastAsianWidth(character.codePointAt(0));
        total += width;
    }
    return total;
}

function getCommonIndent(lines) {
    return lines.map(indentOf).reduce((common, indent) => {
        let length = 0;
        while (length < common.length && common[length] === indent[length]) length++;
        return common.slice(0, length);
    });
}

/** The indentation that all rows share stays. Any further indentation is an empty first cell. */
export function alignColumns(text) {
    const lines = text.split('\n');
    const rowIndexes = [...lines.keys()].filter((index) => CELL_SEPARATOR.test(lines[index].trim()));
    if (rowIndexes.length === 0) return text;
    const indent = getCommonIndent(rowIndexes.map((index) => lines[index]));

    const columnWidths = [];
    const rows = rowIndexes.map((lineIndex) => {
        const cells = lines[lineIndex].slice(indent.length).trimEnd().split(CELL_SEPARATOR);
        const widths = cells.map(getDisplayWidth);
        widths.forEach((width, column) => (columnWidths[column] = Math.max(columnWidths[column] ?? 0, width)));
        return { lineIndex, cells, widths };
    });

    let totalPadding = 0;
    for (const { lineIndex, cells, widths } of rows) {
        let line = indent;
        for (let column = 0; column < cells.length - 1; column++) {
            const padding = columnWidths[column] - widths[column] + COLUMN_GAP;
            // One wide cell above thousands of rows would otherwise ask for gigabytes.
            if ((totalPadding += padding) > CAP_BYTES) throw createTooLargeError();
            line += cells[column] + ' '.repeat(padding);
        }
        lines[lineIndex] = line + cells.at(-1);
    }
    return lines.join('\n');
}
