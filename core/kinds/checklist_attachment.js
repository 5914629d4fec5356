// Routes what would go to an OpenNote's caret to the list's items, wherever the writer can't see that caret.
import { caretAt } from '../text/change.js';
import { lineEnd } from '../text/lines.js';
import { insertSpoken } from '../text/spoken.js';
import { isInsideBox } from './checklist.js';
import { createRows, findRowsChange } from './checklist_identity.js';
import { parseDictatedItems } from './checklist_input.js';
import { addItems } from './checklist_items.js';

const attachedEditors = new WeakMap();

/** Returns the ChecklistEditor of `note` while its checklist view is shown, or undefined. */
export const getAttachedEditor = (note) => attachedEditors.get(note);

/**
 * Connects `editor` to `note`, and returns the function that disconnects it.
 * `attempt(task)` runs an edit that the note may refuse, and reports the error instead of throwing.
 */
export function attachEditor(note, editor, attempt) {
    function readNote() {
        const isOwnEdit = editor.state.readNote();
        const { selection } = note;
        if (note.takeRevealRequest() && !isOwnEdit) editor.revealSelection(selection);
        // The selection is not drawn here, so it must neither narrow a tool nor stay inside a box.
        note.select(caretAt(lineEnd(note.text, selection.end)));
    }

    const addDraft = () => attempt(() => editor.addDraft());
    const unsubscribe = note.subscribe(readNote);
    const removeCommitter = note.addInputCommitter(addDraft);
    note.planDictation = (text, selection, words) => editor.planDictation(words);
    attachedEditors.set(note, editor);
    readNote();

    return () => {
        note.commitInput();
        unsubscribe();
        removeCommitter();
        note.planDictation = insertSpoken;
        attachedEditors.delete(note);
    };
}

/** The text view has no visible caret until the writer taps or types in it. Returns the function that undoes this. */
export function dictateItemsUntilCaretMoves(note) {
    const initialCaret = note.selection.end;
    note.planDictation = (text, selection, words) => {
        // Undo of a tick leaves the caret inside the box.
        const isCaretChosen = selection.end !== initialCaret && !isInsideBox(text, selection.end);
        if (isCaretChosen) return insertSpoken(text, selection, words);
        const rows = createRows(text);
        return findRowsChange(text, rows, addItems(rows, parseDictatedItems(words), -1).rows);
    };
    return () => {
        note.planDictation = insertSpoken;
    };
}
