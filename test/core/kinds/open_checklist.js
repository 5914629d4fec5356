import { attachEditor } from '../../../core/kinds/checklist_attachment.js';
import { ChecklistEditor } from '../../../core/kinds/checklist_editor.js';
import { startDevice } from '../../support/device.js';

/** Attaches a ChecklistEditor to `note`, and returns it with shorthands that find a row by its words. */
export function attachChecklist(note, clock) {
    const editor = new ChecklistEditor(note, clock);
    const detach = attachEditor(note, editor, (task) => task());
    const findId = (words) => editor.state.value.rows.find((row) => row.words === words).id;
    return {
        note,
        clock,
        editor,
        detach,
        findId,
        openRow: (words) => editor.openRow(findId(words), { withKeyboard: true }),
        getOpenWords: () => editor.state.value.rows.find((row) => row.id === editor.state.value.openId)?.words,
        getVisibleWords: () => editor.state.visibleRows.map((row) => row.words),
        runTool(title) {
            const tools = [...note.kind.actions, ...note.kind.lineTools(note.text)];
            note.runTool(tools.find((tool) => tool.title === title));
        },
    };
}

export async function openChecklist(text) {
    const device = await startDevice();
    const note =
        text === ''
            ? device.sessions.start({ kind: 'list' })
            : await device.open(await device.create(text, { kind: 'list' }));
    return { device, ...attachChecklist(note, device.clock) };
}
