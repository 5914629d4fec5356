import { Observable } from '../observable.js';
import { applyChange, caretAt } from '../text/change.js';
import { createRow, createRows, findRowsChange, reconcileRows } from './checklist_identity.js';
import { insertSiblings } from './checklist_items.js';
import { isHeadingPromoted } from './checklist_sections.js';
import { selectVisibleRows } from './checklist_view.js';

const VISIBILITY_KEYS = ['rows', 'openId', 'hidesDone', 'unhiddenIds'];

const dropPlaceholders = (rows) => rows.filter((row) => !row.isPlaceholder);

/** Puts the empty item that is being typed in back into `newRows`, if the item before it is still there. */
function restorePlaceholder(rows, newRows) {
    const index = rows.findIndex((row) => row.isPlaceholder && row.isItem);
    const previous = rows.slice(0, Math.max(0, index)).findLast((row) => !(row.depth > rows[index].depth));
    const previousIndex = newRows.findIndex((row) => row.isItem && row.id === previous?.id);
    return previousIndex === -1 ? newRows : insertSiblings(newRows, previousIndex, [rows[index]]);
}

/**
 * The state of the checklist view, kept in step with an OpenNote's text. `value` is replaced on each change:
 *   rows           the rows of the text with their ids, and any placeholder
 *   openId         the row that is being edited, or null
 *   draft          the text in Add item
 *   sectionId      the heading that Add item adds under, or null for the end of the list
 *   hidesDone      whether ticked items are hidden
 *   unhiddenIds    the ticked items that are shown anyway, because they were just ticked or found
 *   focusRequest   `{ caret }` until the open row's field, or else Add item, has taken focus
 *   revealRequest  `{ id }` of the row to scroll to
 */
export class ChecklistState extends Observable {
    #note;
    #text;
    /** The `{ text, changes }` that the next change of the note's text is expected to produce. */
    #planned = null;

    constructor(note) {
        super();
        this.#note = note;
        this.#text = note.text;
        this.value = {
            rows: createRows(note.text),
            openId: null,
            draft: '',
            sectionId: null,
            hidesDone: note.viewState.hidesDone ?? false,
            unhiddenIds: [],
            focusRequest: note.text === '' ? { caret: 0 } : null,
            revealRequest: null,
        };
        this.visibleRows = selectVisibleRows(this.value);
    }

    set(changes) {
        const previous = this.value;
        this.value = { ...previous, ...changes };
        if (VISIBILITY_KEYS.some((key) => this.value[key] !== previous[key])) {
            this.visibleRows = selectVisibleRows(this.value);
        }
        this.emit();
    }

    /** Returns the change of text that produces `changes.rows`. `changes` take effect when the note makes it. */
    plan(changes) {
        // An empty text still has one row.
        const rows = changes.rows.every((row) => row.isPlaceholder) ? [createRow(''), ...changes.rows] : changes.rows;
        const change = findRowsChange(this.#text, dropPlaceholders(this.value.rows), dropPlaceholders(rows));
        if (change) this.#planned = { text: applyChange(this.#text, change), changes: { ...changes, rows } };
        else this.set({ ...changes, rows });
        return change;
    }

    /** Edits the note to match `changes.rows`, or throws and changes nothing. */
    commit(changes, options) {
        const change = this.plan(changes);
        // Undo scrolls to `before`.
        if (change) this.#note.edit(change, { before: caretAt(change.from), ...options });
    }

    /** Commits an edit that moves or removes rows. */
    rearrange(changes) {
        const needsEmptyName = isHeadingPromoted(dropPlaceholders(this.value.rows), dropPlaceholders(changes.rows));
        this.commit(needsEmptyName ? { ...changes, rows: [createRow(''), ...changes.rows] } : changes);
    }

    /** Must be called after every change to the note. Returns whether that was the planned change. */
    readNote() {
        const { text } = this.#note;
        const [previousText, planned] = [this.#text, this.#planned];
        this.#planned = null;
        this.#text = text;
        const isPlanned = planned?.text === text;
        if (isPlanned) this.set(planned.changes);
        else if (text !== previousText) this.#reconcile(previousText, text);
        if (this.#note.flags.readOnly && this.value.openId !== null) {
            this.set({ rows: dropPlaceholders(this.value.rows), openId: null });
        }
        return isPlanned;
    }

    #reconcile(previousText, text) {
        const { rows: oldRows, openId, sectionId } = this.value;
        const rows = restorePlaceholder(oldRows, reconcileRows(dropPlaceholders(oldRows), previousText, text));
        const keepId = (id) => (rows.some((row, index) => row.id === id && (row.isItem || index > 0)) ? id : null);
        this.set({ rows, openId: keepId(openId), sectionId: keepId(sectionId) });
    }
}
