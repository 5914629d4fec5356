import { applyChange, caretAt, findChange } from '../text/change.js';
import { isBlank } from '../text/lines.js';
import { cleanChange } from '../text/paste.js';
import { insertSpoken } from '../text/spoken.js';
import { isHeadingAt } from './checklist.js';
import { findRowIndexAt } from './checklist_identity.js';
import { parseDictatedItems, parseItemsAndHeadings, splitNonBlankLines } from './checklist_input.js';
import * as items from './checklist_items.js';
import * as sections from './checklist_sections.js';
import { ChecklistState } from './checklist_state.js';
import { findSubtreeEnd, removeItems } from './checklist_tree.js';

// With Hide done on, a ticked item stays this long, so that a second tap does not land on the next item.
const HIDE_DELAY_MS = 1500;
const TYPING = { typing: true };

/** Returns `fieldText` with the paste rules applied to what it adds to `words`. */
function cleanFieldText(words, fieldText) {
    const change = findChange(words, fieldText);
    return change ? applyChange(words, cleanChange(words, change)) : words;
}

const joinLines = (text) => (text.includes('\n') ? splitNonBlankLines(text).join(' ') : text);

/** What the checklist view's controls do to an OpenNote. A method that is given the id of a removed row does nothing. */
export class ChecklistEditor {
    #note;
    #clock;
    #cancelHide = null;
    /** The caret's offset in the open row's field. */
    #caret = 0;

    constructor(note, clock) {
        this.#note = note;
        this.#clock = clock;
        this.state = new ChecklistState(note);
    }

    get #rows() {
        return this.state.value.rows;
    }

    /** Scrolls to the row of a selection in the note's text. A row with selected text is shown in spite of Hide done. */
    revealSelection({ start, end }) {
        const { id } = this.#rows[findRowIndexAt(this.#rows, start)];
        this.state.set({ revealRequest: { id }, ...(start < end && { unhiddenIds: [id] }) });
    }

    clearFocusRequest = () => this.state.set({ focusRequest: null });

    setHidesDone(hidesDone) {
        this.#note.setViewState({ hidesDone });
        this.state.set({ hidesDone, unhiddenIds: [] });
    }

    setName(fieldText) {
        const name = joinLines(cleanFieldText(sections.getName(this.#rows), fieldText));
        this.state.commit({ rows: sections.setName(this.#rows, name) }, TYPING);
    }

    toggleDone(id) {
        this.#withRow(id, (row, index) => {
            const { hidesDone, unhiddenIds } = this.state.value;
            const rows = items.setItemDone(this.#rows, index, !row.done);
            this.state.commit({ rows, unhiddenIds: hidesDone ? [...unhiddenIds, id] : unhiddenIds });
            if (!hidesDone) return;
            this.#cancelHide?.();
            this.#cancelHide = this.#clock.after(HIDE_DELAY_MS, () => this.state.set({ unhiddenIds: [] }));
        });
    }

    openRow(id, { withKeyboard }) {
        this.addDraft();
        if (id !== this.state.value.openId) this.closeRow();
        this.#withRow(id, (row) => {
            const changes = this.#continueAt({ openId: id, caret: row.words.length });
            this.state.set(withKeyboard ? changes : { ...changes, focusRequest: null });
        });
    }

    /** Closes the open row, and removes it if it is empty. */
    closeRow() {
        this.#withRow(this.state.value.openId, (row) => {
            if (isBlank(row.words)) this.removeRow(row.id);
            else this.state.set({ openId: null, focusRequest: null });
        });
    }

    setCaret(caret) {
        this.#caret = caret;
    }

    /** Takes what the open row's field now holds. */
    typeInOpenRow(fieldText) {
        this.#withRow(this.state.value.openId, (row, index) => {
            const words = cleanFieldText(row.words, fieldText);
            if (words === row.words) return;
            if (!words.includes('\n')) this.state.commit(this.#rewordRow(index, words), TYPING);
            else if (isBlank(words)) this.removeRow(row.id);
            else if (row.isItem) this.state.commit(this.#continueAt(items.splitItem(this.#rows, index, words)));
            else this.#finishHeading(index, words);
        });
    }

    /** Takes Enter in the open row's field. `fieldText` may hold an autocorrection that no change has reported yet. */
    submitOpenRow(fieldText) {
        this.#withRow(this.state.value.openId, (row) => {
            const caret = this.#caret + fieldText.length - row.words.length;
            this.typeInOpenRow(fieldText);
            this.typeInOpenRow(applyChange(fieldText, { from: caret, to: caret, insert: '\n' }));
        });
    }

    removeRow(id) {
        this.#withRow(id, (row, index) => {
            const { openId, sectionId } = this.state.value;
            let rows;
            if (row.isPlaceholder) rows = this.#rows.filter((each) => !each.isPlaceholder);
            else if (row.isItem) rows = removeItems(this.#rows, (each) => each.id === id);
            else rows = sections.removeHeading(this.#rows, index);
            this.state.rearrange({
                rows,
                openId: openId === id ? null : openId,
                sectionId: sectionId === id ? null : sectionId,
            });
        });
    }

    /** Moves the item `id` past the row `targetId`. */
    dropItem(id, targetId) {
        this.closeRow();
        const [index, targetIndex] = [this.#findIndex(id), this.#findIndex(targetId)];
        if (index === -1 || targetIndex === -1) return;
        this.state.rearrange({ rows: items.moveItem(this.#rows, index, targetIndex) });
    }

    /** Returns `{ up, down, indent, outdent }` for the open row: each makes that move, or is false if it can't be made. */
    getOpenRowMoves() {
        const { rows, openId } = this.state.value;
        const index = this.#findIndex(openId);
        if (index === -1) return {};
        const createMove = (edit, argument) => () =>
            this.state.rearrange({ rows: edit(rows, index, argument), revealRequest: { id: openId } });
        if (!rows[index].isItem) {
            const [up, down] = [-1, 1].map(
                (direction) =>
                    sections.canMoveSection(rows, index, direction) && createMove(sections.moveSection, direction),
            );
            return { up, down };
        }
        const [up, down] = this.#findVisibleNeighbours(index).map(
            (targetIndex) => targetIndex !== -1 && createMove(items.moveItem, targetIndex),
        );
        return {
            up,
            down,
            indent: items.canIndent(rows, index) && createMove(items.indentItem),
            outdent: items.canOutdent(rows, index) && createMove(items.outdentItem),
        };
    }

    /** Makes the move of `getOpenRowMoves` that is called `name`, if it can be made. */
    moveOpenRow(name) {
        const move = this.getOpenRowMoves()[name];
        if (move) move();
    }

    addSection() {
        this.addDraft();
        this.closeRow();
        const { rows, heading } = sections.addSection(this.#rows);
        this.state.commit(this.#continueAt({ rows, openId: heading.id, caret: 0 }));
    }

    /** Makes Add item add under the heading `sectionId`, or at the end of the list if that is null. */
    chooseSection(sectionId) {
        this.closeRow();
        this.state.set({ sectionId, focusRequest: { caret: this.state.value.draft.length } });
    }

    /** Takes what Add item now holds. A line break, typed or pasted, adds it. */
    typeInDraft(fieldText) {
        const { draft } = this.state.value;
        const cleaned = cleanFieldText(draft, fieldText);
        if (!cleaned.includes('\n')) this.state.set({ draft: cleaned });
        else this.addDraft(cleaned.replace('\n', '') === draft ? draft : cleaned);
    }

    addDraft(text = this.state.value.draft) {
        const newRows = parseItemsAndHeadings(text);
        if (newRows.length > 0) this.state.commit({ ...this.#addItems(newRows), draft: '' });
        else if (this.state.value.draft !== '') this.state.set({ draft: '' });
    }

    acceptSuggestion(id) {
        this.#withRow(id, (_, index) => {
            this.state.commit({ rows: items.setItemDone(this.#rows, index, false), draft: '', revealRequest: { id } });
        });
    }

    /** Returns the change that puts dictated `words` in the open row, or else adds them as items. */
    planDictation(words) {
        const index = this.#findIndex(this.state.value.openId);
        if (index === -1) return this.state.plan(this.#addItems(parseDictatedItems(words)));
        const current = this.#rows[index].words;
        const change = insertSpoken(current, caretAt(Math.min(this.#caret, current.length)), joinLines(words));
        this.#caret = change.from + change.insert.length;
        return this.state.plan(this.#rewordRow(index, applyChange(current, change)));
    }

    /** Puts `text` at the open row's caret, or else adds its lines as items. */
    insertText(text) {
        this.addDraft();
        const openRow = this.#rows[this.#findIndex(this.state.value.openId)];
        if (openRow)
            this.typeInOpenRow(applyChange(openRow.words, { from: this.#caret, to: this.#caret, insert: text }));
        else this.addDraft(text);
    }

    #findIndex(id) {
        return id === null ? -1 : this.#rows.findIndex((row) => row.id === id);
    }

    #withRow(id, action) {
        const index = this.#findIndex(id);
        if (index !== -1) action(this.#rows[index], index);
    }

    /** Returns the indexes of the visible rows just above and just below the subtree at `index`, or -1. */
    #findVisibleNeighbours(index) {
        const { visibleRows } = this.state;
        const visibleIndex = visibleRows.indexOf(this.#rows[index]);
        return [visibleIndex - 1, findSubtreeEnd(visibleRows, visibleIndex)].map((each) =>
            this.#rows.indexOf(visibleRows[each]),
        );
    }

    /** Returns the state in which typing continues at `caret` in the row `openId`. */
    #continueAt({ caret, ...changes }) {
        this.#caret = caret;
        return { ...changes, focusRequest: { caret }, revealRequest: { id: changes.openId } };
    }

    #rewordRow(index, words) {
        const setWords = this.#rows[index].isItem ? items.setWords : sections.setHeading;
        return { rows: setWords(this.#rows, index, words) };
    }

    /** Enter in a heading moves on to Add item. Lines that were pasted after the heading become its items. */
    #finishHeading(index, fieldText) {
        const { id, words } = this.#rows[index];
        const isEnter = fieldText.replace('\n', '') === words;
        const [heading, ...itemLines] = isEnter ? [words] : splitNonBlankLines(fieldText);
        this.state.commit(this.#rewordRow(index, heading));
        this.chooseSection(id);
        this.addDraft(itemLines.join('\n'));
    }

    #addItems(newItems) {
        const index = this.#findIndex(this.state.value.sectionId);
        const { rows, lastId } = items.addItems(this.#rows, newItems, isHeadingAt(this.#rows, index) ? index : -1);
        return { rows, revealRequest: { id: lastId } };
    }
}
