import { Observable } from '../observable.js';
import { caretAt, carrySelection, clampOffset, getRangeLength, isSameRange } from '../text/change.js';
import { fitWindow, isLongText } from './window_bounds.js';
import { WindowSet } from './window_set.js';

/** After this long, a write has reached its field, and any event that overtook it has arrived. */
export const SETTLE_DELAY_MS = 300;
/** In a long note, a longer selection is kept by the note alone, and the field shows a caret inside it. */
export const MAX_FIELD_SELECTION_LENGTH = 10_000;

// How many UTF-16 units the active window keeps on each side of the caret.
const MIN_CONTEXT_LENGTH = 200;
const MIN_CONTEXT_LENGTH_IN_WORD = 50;
// A dragged handle extends a selection by less than this in one event.
const MIN_SELECT_ALL_GROWTH = 300;

/**
 * Keeps an open note and the native fields that show it in step. It takes the fields' events, and moves the active
 * window with the caret. It emits `{ change, isFromField }` whenever a window may have changed.
 */
export class FieldController extends Observable {
    /** The window whose field has focus, or null. */
    focusedWindow = null;
    #note;
    #clock;
    /** The active field's selection, in note offsets. */
    #fieldSelection = caretAt(0);
    #isFromField = false;
    /** Whether the field's last selection may be a passing one, around which the window must not move. */
    #isSelectionProvisional = false;
    #isWritePending = false;
    #deferredSelectionEvent = null;
    #cancelSettle = null;

    constructor(note, { clock, columnCount }) {
        super();
        this.#note = note;
        this.#clock = clock;
        const selection = this.#projectSelection();
        this.#fieldSelection = selection;
        const noRange = { start: Infinity, end: -Infinity };
        const range = fitWindow(note.text, noRange, selection, { minContextLength: MIN_CONTEXT_LENGTH, columnCount });
        this.windows = new WindowSet(note, { ...range, selection }, columnCount);
    }

    /** Whether the system draws the note's selection. It does so only in a focused field that holds all of it. */
    get isSelectionNative() {
        return this.focusedWindow !== null && !this.#isSelectionOversized;
    }

    get #isSelectionOversized() {
        return isLongText(this.#note.text) && getRangeLength(this.#note.selection) > MAX_FIELD_SELECTION_LENGTH;
    }

    /** Starts following the note. Returns a function that stops. */
    connect() {
        const unsubscribe = this.#note.subscribe((event) => this.#updateFields(event?.change));
        return () => {
            unsubscribe();
            this.#cancelSettle?.();
        };
    }

    /** Takes `{ text, selection, eventCount }`. If the note refuses the change, it restores the field and throws. */
    handleChange(window, event) {
        const note = this.#note;
        const edit = window.readChange(event, note);
        this.#runFieldAction(() => {
            if (!edit) return;
            const { change, selection, isLate } = edit;
            if (!this.focusedWindow) this.windows.activate(window);
            if (window !== this.windows.active) return note.typeChange(change, carrySelection(note.selection, change));

            this.#isSelectionProvisional = this.#isWritePending = false;
            this.#deferredSelectionEvent = null;
            if (this.#isSelectionOversized && !isLate) note.replaceSelection(change.insert);
            else note.typeChange(change, selection);
        });
    }

    /**
     * Takes `{ selection, text }`. Android gives no `text`, and also reports the passing selections of a write or of a
     * gain of focus, so its events count in full only once they have settled.
     */
    handleSelectionChange(window, event) {
        const isVerifiable = event.text !== undefined;
        if (!isVerifiable && this.#isWritePending && window === this.focusedWindow) {
            this.#deferredSelectionEvent = event;
            return;
        }
        this.#isSelectionProvisional = !isVerifiable;
        if (!isVerifiable) this.#scheduleSettle();
        this.#applySelectionEvent(window, event);
    }

    handleFocus(window) {
        this.windows.activate(window);
        this.focusedWindow = window;
        this.#isSelectionProvisional = true;
        this.#isWritePending = false;
        this.#adoptSelection(window.selection);
    }

    handleBlur(window) {
        window.composingChange = null;
        if (window !== this.focusedWindow) return;
        this.focusedWindow = this.#deferredSelectionEvent = null;
        this.#isSelectionProvisional = false;
        this.#updateFields();
    }

    #applySelectionEvent(window, event) {
        const { text, flags } = this.#note;
        const previousLength = getRangeLength(window.selection);
        const selection = window.readSelection(event, text);
        if (!selection) return;
        // A field may collapse its selection as it loses focus. A read-only field on iOS never reports focus.
        if (window !== this.focusedWindow && getRangeLength(selection) === 0 && !flags.readOnly) return;
        const isSelectAll =
            isSameRange(selection, window) && getRangeLength(selection) - previousLength >= MIN_SELECT_ALL_GROWTH;
        this.windows.activate(window);
        this.#adoptSelection(isSelectAll ? { start: 0, end: text.length } : selection);
    }

    #adoptSelection(selection) {
        if (isSameRange(selection, this.#fieldSelection)) this.#updateFields();
        else this.#runFieldAction(() => this.#note.select(selection));
    }

    #runFieldAction(action) {
        this.#isFromField = true;
        try {
            action();
        } finally {
            // The flag is still set if the note did not emit.
            if (this.#isFromField) this.#updateFields();
        }
    }

    #updateFields(change) {
        const isFromField = this.#isFromField;
        this.#isFromField = false;
        if (this.#note.closed) return;
        const { text } = this.#note;
        const { windows } = this;
        const { active, columnCount } = windows;
        if (change) windows.mapRanges(change);
        const selection = this.#projectSelection();
        this.#fieldSelection = selection;
        const minContextLength = this.#getMinContextLength(selection);
        const isPinned = minContextLength === null;
        windows.moveActive(isPinned ? active : fitWindow(text, active, selection, { minContextLength, columnCount }));

        for (const window of windows.all) {
            if (!window.show(text, window === active ? selection : null)) continue;
            this.#isWritePending = true;
            this.#deferredSelectionEvent = null;
            this.#scheduleSettle();
        }
        this.emit({ change, isFromField });
    }

    /** Returns the note's selection, or a caret inside it if it is oversized. Backspace needs text before that caret. */
    #projectSelection() {
        const { text, selection } = this.#note;
        if (!this.#isSelectionOversized) return selection;
        const offset = Math.max(selection.start + 1, Math.min(this.#fieldSelection.end, selection.end));
        return caretAt(clampOffset(text, offset));
    }

    /**
     * Returns how much text the active window needs around `selection`, or null if it must stay. Moving it rewrites
     * the field, which would end a composition or a drag of the selection's handles.
     */
    #getMinContextLength(selection) {
        const { active } = this.windows;
        if (!active.isShowing(this.#note.text, selection)) {
            active.composingChange = null;
            return MIN_CONTEXT_LENGTH;
        }
        const { composingChange } = active;
        if (this.#isSelectionProvisional) return null;
        if (!composingChange) return getRangeLength(selection) > 0 ? 1 : MIN_CONTEXT_LENGTH;
        // Only deleting brings the caret closer to an edge.
        const isNearEdge =
            (active.start > 0 && selection.start - active.start < MIN_CONTEXT_LENGTH_IN_WORD) ||
            (active.end < this.#note.text.length && active.end - selection.end < MIN_CONTEXT_LENGTH_IN_WORD);
        return composingChange.insert === '' && isNearEdge ? MIN_CONTEXT_LENGTH : null;
    }

    #scheduleSettle() {
        this.#cancelSettle?.();
        this.#cancelSettle = this.#clock.after(SETTLE_DELAY_MS, () => this.#settle());
    }

    #settle() {
        const event = this.#deferredSelectionEvent;
        this.#deferredSelectionEvent = null;
        this.#isSelectionProvisional = this.#isWritePending = false;
        for (const window of this.windows.all) window.settle();
        if (event) this.#applySelectionEvent(this.focusedWindow, event);
        else this.#updateFields();
    }
}
