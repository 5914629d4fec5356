import { useOverlays } from '../../../contexts/overlay_context.js';
import { describeScope } from '../../../core/text/tools.js';
import ToolsSheet from '../tools_sheet.js';

/** Returns `openTools()`, which presents the Tools sheet for `note` and resolves when it closes. */
export function useTools(note) {
    const { present, notify, attempt } = useOverlays();
    return async function openTools() {
        note.commitInput();
        const { text, selection, kind } = note;
        const tool = await present(ToolsSheet, {
            scope: describeScope(text, selection),
            groups: [kind.actions, kind.lineTools(text, selection)],
        });
        if (note.text === text) note.select(selection);
        if (tool) await attempt(() => notify(note.runTool(tool)));
    };
}
