import { applyChange, caretAt, findChange, isSameRange, shiftChange, shiftRange } from '../text/change.js';
import { diffFieldText, MAX_COMPOSITION_LENGTH } from './typing.js';

const MAX_SUPERSEDED_STATES = 32;
const MAX_DISTANCE_COST = 50;

/**
 * Returns how unlikely it is that a field with `selection` made `change`. A keystroke at the caret costs 1, and so does
 * pasting `previousInsert` again. A paste's length says nothing, so all other pastes cost the same.
 */
function getChangeCost({ start, end }, { from, to, insert }, previousInsert) {
    const insertCost = Math.min(insert.length, insert === previousInsert ? 1 : MAX_COMPOSITION_LENGTH);
    const removedInSelection = Math.max(0, Math.min(to, end) - Math.max(from, start));
    const distance = Math.max(0, from - end, start - to);
    return insertCost + (to - from - removedInSelection) + Math.min(distance, MAX_DISTANCE_COST);
}

/** Maps `change` over `missedChange`, which the field never showed. If they overlap, it only inserts, at `caret`. */
function rebaseChange(change, missedChange, caret) {
    const { from, to, insert } = missedChange;
    if (change.from < from && change.to <= from) return change;
    if (change.from >= to && change.to > to) return shiftChange(change, insert.length - (to - from));
    return { from: caret, to: caret, insert: change.insert };
}

/** Returns the whole note as the field in `state` shows it. */
const getNoteText = ({ noteText, typedChange }) => (typedChange ? applyChange(noteText, typedChange) : noteText);

/**
 * The mapping between one native text field and the range of the note that it shows.
 *
 * A native field drops a write that a keystroke has overtaken, and does not say so: the keystroke's event then holds
 * an edit of the earlier text. So each superseded state is kept, and an event is read against the one that it fits best.
 * A state is `{ text, selection, start, noteText, typedChange }`: the field's content, where it stood in which text of
 * the note, and what the writer has typed since.
 */
export class FieldWindow {
    /** The text last written to the field. Ordinary typing does not change it. */
    writtenText;
    /** Rises whenever a write changes the field's text. */
    revision = 0;
    /** Whether the field must hold `writtenText`. It is false once the writer has typed. */
    isControlled = true;
    /** The selection last written to the field, as a new object for each write, or null. */
    writtenSelection;
    /** The writer's last change, in field offsets, while an input method may still be composing it. Otherwise null. */
    composingChange = null;
    #state;
    #supersededStates = [];
    #lastEventCount = -1;
    #lastInsert = '';
    #isTextWritePending = false;
    #needsEcho = false;

    /** `selection` is in note offsets. Without one, a new native field has its caret at the end. */
    constructor(key, noteText, { start, end, selection }) {
        this.key = key;
        this.start = start;
        this.end = end;
        this.writtenText = noteText.slice(start, end);
        this.writtenSelection = selection ? shiftRange(selection, -start) : null;
        this.#state = {
            text: this.writtenText,
            selection: this.writtenSelection ?? caretAt(end - start),
            start,
            noteText,
        };
    }

    get text() {
        return this.#state.text;
    }

    /** The field's selection, in note offsets. */
    get selection() {
        return shiftRange(this.#state.selection, this.start);
    }

    /** Whether the field already shows its range of `noteText`, with `selection`. */
    isShowing(noteText, selection) {
        return isSameRange(selection, this.selection) && noteText.slice(this.start, this.end) === this.text;
    }

    /** Makes the field show its range of `noteText`, and `noteSelection` if given. Returns whether that took a write. */
    show(noteText, noteSelection) {
        const previous = this.#state;
        const { start } = this;
        const text = noteText.slice(start, this.end);
        const isNewText = text !== previous.text;
        const defaultSelection = isNewText ? caretAt(text.length) : previous.selection;
        const selection = noteSelection ? shiftRange(noteSelection, -start) : defaultSelection;
        const writesSelection = isNewText || !isSameRange(selection, previous.selection);
        const writesText = isNewText || this.#needsEcho;

        this.#state = { text, selection, start, noteText };
        this.#needsEcho = false;
        if (isNewText || (writesSelection && start !== previous.start)) {
            this.#supersededStates = [previous, ...this.#supersededStates].slice(0, MAX_SUPERSEDED_STATES);
        }
        if (isNewText) this.revision++;
        if (writesSelection) this.writtenSelection = selection;
        if (writesText) {
            this.writtenText = text;
            this.isControlled = true;
            this.#isTextWritePending = true;
        }
        return writesText || writesSelection;
    }

    /**
     * Takes a change event, and returns `{ change, selection, isLate }` in the offsets of `note`, or null if the event
     * holds nothing new. An event without `eventCount` comes from a field whose writes are synchronous.
     */
    readChange({ text, selection, eventCount }, note) {
        const isAsynchronous = eventCount !== undefined;
        // Each event holds the whole text, so a newer one includes any older one.
        if (isAsynchronous && eventCount <= this.#lastEventCount) return null;
        if (isAsynchronous) this.#lastEventCount = eventCount;
        // React Native applies an overtaken `text` prop once the event counts agree again, so it must not be stale.
        this.#needsEcho = isAsynchronous && this.#isTextWritePending;

        const { state, change: fieldChange } = this.#findBaseState(text, selection?.end, isAsynchronous);
        if (!fieldChange) return null;
        const isLate = state !== this.#state;
        const noteText = getNoteText(state);
        const change = shiftChange(fieldChange, state.start);
        const fieldSelection = selection ?? caretAt(fieldChange.from + fieldChange.insert.length);
        const isInWord = /\S/.test(text.charAt(fieldSelection.end - 1));

        this.#state = { text, selection: fieldSelection, start: state.start, noteText, typedChange: change };
        this.#supersededStates = [];
        this.#lastInsert = change.insert;
        this.#needsEcho ||= isLate;
        this.isControlled = false;
        this.composingChange = isInWord && fieldChange.insert.length <= MAX_COMPOSITION_LENGTH ? fieldChange : null;

        const missedChange = findChange(noteText, note.text);
        if (missedChange) return { change: rebaseChange(change, missedChange, note.selection.end), isLate };
        // If a move of the window was dropped, the window is where it was before.
        this.start = state.start;
        this.end = state.start + state.text.length;
        return { change, selection: this.selection, isLate };
    }

    /**
     * Takes a selection event, and returns the selection in the offsets of `noteText`, or null if it belongs to
     * another text. Only iOS gives the event's `text`.
     */
    readSelection({ selection: { start, end }, text = this.text }, noteText) {
        const selection = { start: Math.min(start, end), end: Math.max(start, end) };
        const state = [this.#state, ...this.#supersededStates].find((candidate) => candidate.text === text);
        if (!state || getNoteText(state) !== noteText || selection.start < 0 || selection.end > text.length)
            return null;
        if (!isSameRange(selection, state.selection) && !this.#isInComposition(selection)) this.composingChange = null;
        state.selection = selection;
        return shiftRange(selection, state.start);
    }

    /** Marks every write as delivered. A moved window stays a candidate, since its text is unlike any later edit. */
    settle() {
        this.#isTextWritePending = false;
        this.#supersededStates = this.#supersededStates.filter((state) => getNoteText(state) === this.#state.noteText);
    }

    #isInComposition({ start, end }) {
        if (!this.composingChange || start === 0 || end === this.text.length) return false;
        return Math.abs(start - this.composingChange.from) <= MAX_COMPOSITION_LENGTH;
    }

    /** Returns the `{ state, change }` that best explains the field's new `text` and `caret`. `change` may be null. */
    #findBaseState(text, caret, mayBeLate) {
        const matches = [this.#state, ...(mayBeLate ? this.#supersededStates : [])].map((state) => {
            const change = diffFieldText(state, text, caret);
            const cost = getChangeCost(
                state.selection,
                change ?? { from: caret, to: caret, insert: '' },
                this.#lastInsert,
            );
            return { state, change, cost };
        });
        return matches.reduce((best, match) => (match.change && match.cost < best.cost ? match : best));
    }
}
