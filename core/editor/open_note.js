import { createReadOnlyError } from '../errors.js';
import { KINDS } from '../kinds/kinds.js';
import { Observable } from '../observable.js';
import { caretAt, clampOffset, findChange, isSameRange } from '../text/change.js';
import { cleanChange } from '../text/paste.js';
import { insertSpoken } from '../text/spoken.js';
import { planTool } from '../text/tools.js';
import { trackSelection } from '../text/tracking.js';
import { TextBuffer } from './text_buffer.js';
import { diffFieldText, planTypedChange } from './typing.js';
import { isLongText } from './window_bounds.js';

// In UTF-16 units: about two rows of text.
const MAX_REPLAY_DISTANCE = 80;

/**
 * One opening of one note. Every change to its text goes through `edit`, and saving is left to its NotePersistence.
 * After a change of text it emits `{ change, previousText }`, and otherwise nothing.
 */
export class OpenNote extends Observable {
    /** Null while it is open, then why it closed: 'left', 'relocked', 'deleted' or 'damaged'. */
    closed = null;
    /** Returns the change that inserts dictated words. A view without a visible caret replaces it while it is shown. */
    planDictation = insertSpoken;
    #locale;
    #persistence;
    #inputCommitters = new Set();
    #isRevealRequested = false;

    constructor(text, { clock, locale }, createPersistence) {
        super();
        this.#locale = locale;
        this.buffer = new TextBuffer(text, clock);
        this.#persistence = createPersistence({
            getText: () => this.text,
            applyRemoteText: (remoteText) => this.#applyRemoteText(remoteText),
            discardText: () => (this.buffer = new TextBuffer('', clock)),
            close: (reason) => this.close(reason),
            notifyChange: () => this.emit(),
        });
        this.id = this.#persistence.note.id;
        this.createdAt = this.#persistence.note.createdAt;
        const { caret = isLongText(text) ? 0 : text.length } = this.viewState;
        this.buffer.selection = caretAt(clampOffset(text, caret));
    }

    get text() {
        return this.buffer.text;
    }

    get selection() {
        return this.buffer.selection;
    }

    get flags() {
        return this.#persistence.flags;
    }

    get kind() {
        return KINDS[this.flags.kind];
    }

    get isLocked() {
        return this.#persistence.isLocked || this.closed === 'relocked';
    }

    /** The key material of a locked note, or null. */
    get unlockedKeys() {
        return this.#persistence.unlockedKeys;
    }

    get isStored() {
        return this.#persistence.isStored;
    }

    /** Whether the note is closed and its last save has succeeded. */
    get isFinished() {
        return this.#persistence.isFinished;
    }

    /** The error of the last save, which is then retried, or null. */
    get saveError() {
        return this.#persistence.saveError;
    }

    /** How this device shows the note, as an object of numbers and booleans. It holds no text, and never syncs. */
    get viewState() {
        return this.#persistence.viewState;
    }

    /** Merges `changes` into `viewState`. It emits nothing, and is stored with the next save. */
    setViewState(changes) {
        this.#persistence.setViewState(changes);
    }

    get wrapsLines() {
        return this.viewState.wrapLines ?? true;
    }

    setWrapLines(wrapLines) {
        this.setViewState({ wrapLines });
        this.emit();
    }

    /**
     * Makes a `{ from, to, insert }`, if there is one, or throws a UserFacingError. With `options.reason`, the text
     * before it is kept as a version, and the view keeps its position. Otherwise the view scrolls to the selection,
     * unless `options.reveal` is false. The other options are those of `TextBuffer.apply`.
     */
    edit(change, options = {}) {
        if (!change || this.closed) return;
        const previousText = this.text;
        if (this.flags.readOnly) throw createReadOnlyError();
        this.buffer.apply(change, options);
        this.#persistence.recordEdit({ previousText, change, reason: options.reason });
        this.#isRevealRequested = options.reveal ?? !options.reason;
        this.emit({ change, previousText });
    }

    /** Takes the new text and caret of a field that holds the whole note. */
    type(fieldText, caret) {
        const change = diffFieldText(this, fieldText, caret);
        if (change) this.typeChange(change);
    }

    /** Makes a change that the writer typed or pasted. `fieldSelection` is the field's selection after it. */
    typeChange(fieldChange, fieldSelection) {
        const { change, ...options } = planTypedChange(this, fieldChange, fieldSelection);
        this.edit(change, { ...options, reveal: false });
    }

    /** Replaces the selection with `insert`, cleaned as a paste. */
    replaceSelection(insert) {
        this.edit(cleanChange(this.text, { from: this.selection.start, to: this.selection.end, insert }));
    }

    select({ start, end }) {
        // A field may report its selection before the text that goes with it.
        if (Math.max(start, end) > this.text.length || isSameRange({ start, end }, this.selection)) return;
        this.buffer.selection = { start: Math.min(start, end), end: Math.max(start, end) };
        this.emit();
    }

    /** Selects a range, and asks the text view to show it. */
    revealSelection(selection) {
        this.#isRevealRequested = true;
        this.select(selection);
        this.emit();
    }

    /** Returns whether the selection must be scrolled into view, and clears that request. */
    takeRevealRequest() {
        const isRequested = this.#isRevealRequested;
        this.#isRevealRequested = false;
        return isRequested;
    }

    undo() {
        this.commitInput();
        if (!this.flags.readOnly) this.#replay(this.buffer.history.undo());
    }

    redo() {
        this.commitInput();
        if (!this.flags.readOnly) this.#replay(this.buffer.history.redo());
    }

    /** Runs a line tool with the options of `planTool`, and returns what to tell the writer. */
    runTool(tool, options) {
        const plan = planTool(tool, this.text, this.selection, { locale: this.#locale, ...options });
        if (plan) this.edit(plan.change, { selection: plan.selection, reason: 'tool' });
        return plan?.notice ?? 'Nothing to change';
    }

    /** Spoken words are saved at once, since dictation may have ended because the app is leaving the foreground. */
    dictate(words) {
        this.commitInput();
        this.edit(this.planDictation(this.text, this.selection, words));
        this.save();
    }

    /** Puts another whole text in place, keeping this one as a version. */
    replaceText(text, reason) {
        const change = findChange(this.text, text);
        this.edit(change, { reason, selection: change && trackSelection(this.text, this.selection, change) });
    }

    /** Registers `commit`, which moves a view's uncommitted input into the text. Returns a function that removes it. */
    addInputCommitter(commit) {
        this.#inputCommitters.add(commit);
        return () => void this.#inputCommitters.delete(commit);
    }

    /** Must be called before the whole text is read for the writer, frozen or closed. */
    commitInput() {
        if (!this.closed && !this.flags.readOnly) for (const commit of this.#inputCommitters) commit();
    }

    setFlags(changes) {
        this.commitInput();
        return this.#persistence.setFlags(changes);
    }

    /** Resolves to whether the text was saved. */
    save() {
        return this.#persistence.save();
    }

    /** Saves, then runs `change`, which alters the stored note's lock and resolves to its unlocked keys or null. */
    changeLock(change) {
        this.commitInput();
        return this.#persistence.changeLock(change);
    }

    close(reason = 'left') {
        this.commitInput();
        this.closed ??= reason;
        this.emit();
        return this.#persistence.close();
    }

    #replay(step) {
        if (!step) return;
        const { change, selection } = step;
        // The view follows the selection, so a selection away from the change moves to it.
        const distance = Math.max(change.from - selection.end, selection.start - change.from - change.insert.length);
        const isNearChange = distance <= MAX_REPLAY_DISTANCE;
        this.edit(change, { selection: isNearChange ? selection : caretAt(change.from), replayed: true });
    }

    #applyRemoteText(text) {
        const previousText = this.text;
        const change = this.buffer.replace(text);
        if (change) this.emit({ change, previousText });
    }
}
