import { FieldWindow } from './field_window.js';
import { findWindowEnd, findWindowStart, getEndBefore, getStartAfter, WINDOW_LENGTH } from './window_bounds.js';

/** The windows of a note that have a field. They never overlap. `active` holds the caret, and is never dropped. */
export class WindowSet {
    #note;
    #inactive = [];
    #nextKey = 0;

    constructor(note, activeRange, columnCount) {
        this.#note = note;
        this.columnCount = columnCount;
        this.active = this.#createWindow(activeRange);
    }

    /** Every window, in the order of the text. */
    get all() {
        return [this.active, ...this.#inactive].sort((a, b) => a.start - b.start);
    }

    activate(window) {
        if (!this.#inactive.includes(window)) return;
        this.#inactive = this.all.filter((other) => other !== window);
        this.active = window;
    }

    moveActive({ start, end }) {
        // A field that changes places with a sibling is detached and loses the keyboard, so a jump drops the others.
        const isJump = start > this.active.end || end < this.active.start;
        Object.assign(this.active, { start, end });
        const { text } = this.#note;
        const isOutside = (window) =>
            getStartAfter(text, window.end) <= start || window.start >= getStartAfter(text, end);
        this.retain((window) => !isJump && isOutside(window));
    }

    /** Drops each inactive window for which `isNeeded(window)` is false. */
    retain(isNeeded) {
        this.#inactive = this.#inactive.filter(isNeeded);
    }

    /** Moves every range through `change`, which the note has already made. */
    mapRanges({ from, to, insert }) {
        const { text } = this.#note;
        const growth = insert.length - (to - from);
        const isSmall = insert.length <= WINDOW_LENGTH;
        this.retain(({ start, end }) => to < start || from > end || (isSmall && from > start && to < end));
        for (const window of this.all) {
            const { start, end } = window;
            if (from > end) continue;
            if (to < start) window.start += growth;
            else if (from < start) window.start = findWindowStart(text, from, this.columnCount);
            window.end = to <= end ? end + growth : findWindowEnd(text, to + growth, this.columnCount);
        }
    }

    /** Returns the window that holds `offset`, creating it if needed. */
    getWindowAt(offset) {
        const existing = this.all.findLast(({ start, end }) => start <= offset && offset <= end);
        if (existing) return existing;
        const start = findWindowStart(this.#note.text, offset, this.columnCount);
        return this.#fillGap(offset, start, findWindowEnd(this.#note.text, offset, this.columnCount));
    }

    /** Returns the window just before `window`, creating it if needed, or null at the top of the note. */
    getWindowBefore(window) {
        if (window.start === 0) return null;
        const { text } = this.#note;
        const previous = this.all.findLast(({ start }) => start < window.start);
        const end = getEndBefore(text, window.start);
        if (previous?.end >= end) return previous;
        return this.#fillGap(window.start - 1, findWindowStart(text, end - WINDOW_LENGTH, this.columnCount), end);
    }

    /** Returns the window just after `window`, creating it if needed, or null at the end of the note. */
    getWindowAfter(window) {
        const { text } = this.#note;
        if (window.end === text.length) return null;
        const next = this.all.find(({ start }) => start > window.start);
        const start = getStartAfter(text, window.end);
        if (next?.start <= start) return next;
        return this.#fillGap(start, start, findWindowEnd(text, start, this.columnCount));
    }

    /** Adds a window from `start` to `end`, cut to the gap between windows that holds `offset`. */
    #fillGap(offset, start, end) {
        const { text } = this.#note;
        const previous = this.all.findLast((window) => window.start <= offset);
        const next = this.all.find((window) => window.start > offset);
        const window = this.#createWindow({
            start: previous ? Math.max(start, getStartAfter(text, previous.end)) : start,
            end: next ? Math.min(end, getEndBefore(text, next.start)) : end,
        });
        this.#inactive.push(window);
        return window;
    }

    #createWindow(range) {
        return new FieldWindow(this.#nextKey++, this.#note.text, range);
    }
}
