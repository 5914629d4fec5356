import { TIMED, VERSION_INTERVAL_MS } from '../notebook/history.js';
import { tooLarge } from '../refusal.js';
import { applyChange, caretAt, carrySelection, findChange } from '../text/change.js';
import { CAP_BYTES, measure, remeasure } from '../text/measure.js';
import { UndoHistory } from './undo.js';

const LARGE_REMOVAL_FROM = 200;

/** The text of an open note as it stands in memory, with its selection, counts and undo history. */
export class WorkingText {
    history = new UndoHistory();
    /** Earlier texts, as `{ body, reason }`, that the next save keeps as versions. */
    dueVersions = [];
    #clock;
    #timedAt = null;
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
     *   reason         the text before it is kept as a version, for this reason
     *   replayed       it comes from the undo history
     *   result         the text after it, where the caller already has that
     */
    apply(change, { selection, before = this.selection, typing, reason, replayed, result }) {
        const counts = remeasure(this.counts, this.text, change);
        if (counts.bytes > CAP_BYTES && counts.bytes > this.counts.bytes && !replayed) throw tooLarge();
        const after = selection ?? caretAt(change.from + change.insert.length);
        this.#keepVersion(reason ?? (this.#removesMost(change) ? 'removal' : null));
        if (!replayed) {
            if (before.start !== before.end) this.history.endBurst();
            const typedAt = typing ? this.#clock.elapsed() : null;
            this.history.record(this.text, change, { before, after, typedAt });
        }
        Object.assign(this, { text: result ?? applyChange(this.text, change), counts, selection: after });
    }

    /** Takes another device's text in place of this one, keeping the caret. */
    replace(text) {
        const change = findChange(this.text, text);
        if (!change) return;
        Object.assign(this, { text, counts: measure(text), selection: carrySelection(this.selection, change) });
        this.history = new UndoHistory();
        this.#timedAt = null;
    }

    #removesMost({ from, to }) {
        const { characters } = this.counts;
        if (characters < LARGE_REMOVAL_FROM || to - from <= characters / 2) return false;
        return measure(this.text.slice(from, to)).characters > characters / 2;
    }

    #keepVersion(reason) {
        const now = this.#clock.now();
        const isTime = this.#timedAt === null || Math.abs(now - this.#timedAt) >= VERSION_INTERVAL_MS;
        if (isTime) this.#timedAt = now;
        if ((reason || isTime) && this.text !== '') this.dueVersions.push({ body: this.text, reason: reason ?? TIMED });
    }
}
