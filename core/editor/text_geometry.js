import { lineStart } from '../text/lines.js';
import { MAX_ROW_LENGTH } from './window_bounds.js';

// Native views position with 32-bit floats, which lose whole pixels beyond a few million.
const MAX_ESTIMATED_NOTE_HEIGHT = 1_000_000;
const DENSITY_TOLERANCE = 0.1;
const TAB_COLUMNS = 8;
// The unwrapped width grows in steps, so that few keystrokes change it.
const COLUMN_STEP = 16;
const WORD_REMAINDER = /^(?:\S{0,30}(?!\S)|\S)/u;

/** Returns an upper estimate of the columns that `line` takes. */
function countColumns(line) {
    const countMatches = (pattern) => line.match(pattern)?.length ?? 0;
    return line.length + countMatches(/[^\0-\u052f]/g) + (TAB_COLUMNS - 1) * countMatches(/\t/g);
}

/** The sizes of a note's text on the screen, in points: measured where the view has drawn it, and otherwise estimated. */
export class TextGeometry {
    #heights = new WeakMap();
    #prefixHeights = new Map();
    #scannedTexts = new WeakMap();
    #maxColumnCount = 0;
    #density = 0;

    constructor({ width, rowHeight, columnWidth, wrapLines }) {
        Object.assign(this, { rowHeight, columnWidth, wrapLines });
        this.setWidth(width);
    }

    /** Sets the visible width of the text, and forgets every measurement. */
    setWidth(width) {
        this.width = width;
        this.columnCount = this.wrapLines ? Math.max(1, Math.floor(width / this.columnWidth)) : MAX_ROW_LENGTH;
        this.#heights = new WeakMap();
        this.#prefixHeights.clear();
    }

    /** Returns the estimated height of one UTF-16 unit of `note`. It ignores small changes, which would only jitter. */
    getDensity({ text, buffer }) {
        const height = Math.min(this.#estimateHeight(text.length, buffer.counts.lines), MAX_ESTIMATED_NOTE_HEIGHT);
        const density = height / (text.length + 1);
        if (Math.abs(density - this.#density) > DENSITY_TOLERANCE * density) this.#density = density;
        return this.#density;
    }

    isMeasured(window) {
        return this.#heights.get(window)?.revision === window.revision;
    }

    getHeight(window) {
        if (this.isMeasured(window)) return this.#heights.get(window).height;
        return this.#estimateTextHeight(window.text);
    }

    /** Records the height of `window`. If the view could not measure it, the estimate stands. */
    setHeight(window, height = this.getHeight(window)) {
        this.#heights.set(window, { height, revision: window.revision });
    }

    /**
     * Returns `{ rowTop }`, the distance from the top of `window` to the row that holds `offset`. A field cannot
     * report that, so it is an estimate until the view has measured the accompanying `probeText`.
     */
    locateRow(window, offset, height = this.getHeight(window)) {
        const { text, start, end } = window;
        if (offset <= start) return { rowTop: 0 };
        const lastRowTop = height - this.rowHeight;
        if (offset >= end) return { rowTop: lastRowTop };
        const index = offset - start;
        // The rest of the word decides where it wraps. The zero-width space keeps an empty last row.
        const probeText = `${text.slice(0, index)}${WORD_REMAINDER.exec(text.slice(index))[0]}\u200B`;
        const prefixHeight = this.#prefixHeights.get(probeText);
        if (prefixHeight) return { rowTop: prefixHeight - this.rowHeight };
        return { rowTop: (lastRowTop * index) / text.length, probeText };
    }

    /** Records the height of a `probeText`. The two before it are kept, since one layout can need three. */
    setProbeHeight(probeText, height = this.#estimateTextHeight(probeText)) {
        this.#prefixHeights = new Map([...[...this.#prefixHeights].slice(-2), [probeText, height]]);
    }

    /** Returns the estimated distance from the start of its line to `offset`, when lines are not wrapped. */
    getColumnLeft(text, offset) {
        return (countColumns(text.slice(lineStart(text, offset), offset)) % MAX_ROW_LENGTH) * this.columnWidth;
    }

    /** Returns a width at which no line of `windows`, or of a window drawn earlier, wraps before MAX_ROW_LENGTH. */
    getUnwrappedWidth(windows) {
        for (const window of windows) {
            if (this.#scannedTexts.get(window) === window.text) continue;
            this.#scannedTexts.set(window, window.text);
            for (const line of window.text.split('\n')) {
                if (line.length * TAB_COLUMNS <= this.#maxColumnCount) continue;
                this.#maxColumnCount = Math.max(this.#maxColumnCount, countColumns(line));
            }
        }
        const columnCount = Math.ceil((this.#maxColumnCount + 2) / COLUMN_STEP) * COLUMN_STEP;
        return Math.max(this.width, Math.ceil(Math.min(columnCount, MAX_ROW_LENGTH) * this.columnWidth) + 1);
    }

    #estimateTextHeight(text) {
        return this.#estimateHeight(text.length, text.split('\n').length);
    }

    /** On average, a line leaves half of its last row empty. */
    #estimateHeight(length, lineCount) {
        return Math.ceil(Math.max(lineCount, length / this.columnCount + lineCount / 2)) * this.rowHeight;
    }
}
