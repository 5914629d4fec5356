// The items of More that insert text into an open note.
import { getAttachedEditor } from '../../core/kinds/checklist_attachment.js';
import { createDateFormats } from '../../core/kinds/date_formats.js';
import { dayOf, insertTime } from '../../core/kinds/journal.js';
import { requireSnippetText } from '../../core/kinds/snippet.js';
import SnippetSheet from './snippet_sheet.js';

export function createInsertSnippetItem(note, { services, present }) {
    async function insertSnippet() {
        // The text field may report another selection when the sheet takes its focus.
        const { text: textBefore, selection } = note;
        const snippetId = await present(SnippetSheet, { excludedId: note.id });
        if (!snippetId) return;
        const snippet = await services.sessions.read(snippetId, null);
        const insert = requireSnippetText(snippet.text, snippet.note.flags);
        const checklistEditor = getAttachedEditor(note);
        if (checklistEditor) return checklistEditor.insertText(insert);
        // Selected text stays, since a field without focus does not draw its selection.
        const { end } = note.text === textBefore ? selection : note.selection;
        note.edit({ from: end, to: end, insert });
    }
    return { title: 'Insert snippet', run: insertSnippet };
}

export function createInsertTimeItem(note, { services }) {
    function insertCurrentTime() {
        const now = services.clock.now();
        note.edit(insertTime(note.text, note.selection, createDateFormats(services, dayOf(now)).formatTime(now)));
    }
    return { title: 'Insert time', run: insertCurrentTime };
}
