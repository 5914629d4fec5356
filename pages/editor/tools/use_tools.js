import { useOverlays } from '../../../contexts/overlay_context.js';
import ToolsSheet from './tools_sheet.js';

/** Returns `openTools()`, which presents the Tools sheet for `note` and resolves when it closes. */
export function useTools(note) {
    const { present } = useOverlays();
    return () => present(ToolsSheet, { note });
}
