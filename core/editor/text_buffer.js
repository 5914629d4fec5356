import { createTooLargeError } from '../errors.js';
import { applyChange, caretAt, findChange } from '../text/change.js';
import { CAP_BYTES, measure, remeasure } from '../text/measure.js';
import { trackSelection } from '../text/tracking.js';
import { UndoHistory } from './undo.js';

/** The text of an open note as it stands in memory, with its selection, counts and undo history. */
export class TextBuffer {
    history = new UndoHistory();
    #clock;
    #measured = {};

    constructor(text, clock) {
        this.text = text;
        this.selection = caretAt(text.length);
        this.counts = measure(text);
        this.#clock = clock;
    }

    /** The counts of the selected text, or null. */
    get selectionCounts() {
        const { selection, text } = this;
        if (selection.start === selection.end) return null;
        if (this.#measured.selection !== selection) {
            this.#measured = { selection, counts: measure(text.slice(selection.start, selection.end)) };
        }
        return this.#measured.counts;
    }

    /**
     * Makes a change, or refuses it whole. Options:
     *   selection      where the selection goes; by default the caret ends after the insertion
     *   before         the selection that Undo brings back
     *   typing         it may join a burst of typing
     *   replayed       it comes from the undo history
     */
    apply(change, { selection, before = this.selection, typing, replayed }) {
        const counts = remeasure(this.counts, this.text, change);
        if (counts.bytes > CAP_BYTES && counts.bytes > this.counts.bytes && !replayed) throw createTooLargeError();
        const after = selection ?? caretAt(change.from + change.insert.length);
        if (!replayed) {
            if (before.start !== before.end) this.history.endBurst();
            const typedAt = typing ? this.#clock.elapsed() : null;
            this.history.record(this.text, change, { before, after, typedAt });
        }
        Object.assign(this, { text: applyChange(this.text, change), counts, selection: after });
    }

    /** Takes another device's text in place of this one, keeping the caret. Returns the change, or null. */
    replace(text) {
        const change = findChange(this.text, text);
        if (!change) return null;
        const selection = trackSelection(this.text, this.selection, change);
        Object.assign(this, { text, counts: measure(text), selection });
        this.history = new UndoHistory();
        return change;
    }
}
