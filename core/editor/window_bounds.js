// A long note is drawn as windows: ranges of its text, each in its own field. The newline between two is in neither.
import { findGraphemeStart } from '../text/line_keys.js';
import { lineStart } from '../text/lines.js';

/** A note up to this many UTF-16 units is one field. */
export const MAX_SINGLE_FIELD_LENGTH = 50_000;
export const WINDOW_LENGTH = 2000;
/** A window starts at most this far before the offset asked for. It is also the longest unwrapped row. */
export const MAX_ROW_LENGTH = 1000;

const MAX_CONTEXT_LENGTH = 3 * WINDOW_LENGTH;
// Greedy wrapping reaches the same rows from any start within about this many rows.
const WRAP_LOOKBEHIND_ROWS = 100;

export const isLongText = (text) => text.length > MAX_SINGLE_FIELD_LENGTH;

/** Returns the start of the row that holds `offset`, when a monospaced line is wrapped at `columnCount` columns. */
function findRowStart(text, paragraphStart, offset, columnCount) {
    const skippedRows = Math.max(0, Math.floor((offset - paragraphStart) / columnCount) - WRAP_LOOKBEHIND_ROWS);
    let rowStart = paragraphStart + skippedRows * columnCount;
    for (;;) {
        const rowLength = text.slice(rowStart, rowStart + columnCount + 1).lastIndexOf(' ') + 1 || columnCount;
        if (rowStart + rowLength > offset) return findGraphemeStart(text, rowStart);
        rowStart += rowLength;
    }
}

/** Returns a window start at or before `offset`: a line start, or in a very long line the start of a wrapped row. */
export function findWindowStart(text, offset, columnCount) {
    if (offset <= 0) return 0;
    const start = lineStart(text, offset);
    return offset - start <= MAX_ROW_LENGTH ? start : findRowStart(text, start, offset, columnCount);
}

/** Returns the end of the window before the one that starts at `start`. */
export const getEndBefore = (text, start) => (text[start - 1] === '\n' ? start - 1 : start);

/** Returns the start of the window after the one that ends at `end`. After the last it is `text.length + 1`. */
export const getStartAfter = (text, end) => (end === text.length || text[end] === '\n' ? end + 1 : end);

/** Returns a window end up to WINDOW_LENGTH after `offset`. */
export function findWindowEnd(text, offset, columnCount) {
    const limit = offset + WINDOW_LENGTH;
    return limit >= text.length ? text.length : getEndBefore(text, findWindowStart(text, limit, columnCount));
}

/** Returns `range`, with each edge moved if it is within `minContextLength` of `selection` or far from it. */
export function fitWindow(text, range, selection, { minContextLength, columnCount }) {
    if (!isLongText(text)) return { start: 0, end: text.length };
    const isUsable = (contextLength, isNoteEdge) =>
        (isNoteEdge || contextLength >= minContextLength) && contextLength <= MAX_CONTEXT_LENGTH;
    return {
        start: isUsable(selection.start - range.start, range.start === 0)
            ? range.start
            : findWindowStart(text, selection.start - WINDOW_LENGTH / 2, columnCount),
        end: isUsable(range.end - selection.end, range.end === text.length)
            ? range.end
            : findWindowEnd(text, selection.end, columnCount),
    };
}
