import { useLayoutEffect, useState } from 'react';
import { useOverlays } from '../../../contexts/overlay_context.js';
import { useServices } from '../../../contexts/services_context.js';
import { attachEditor } from '../../../core/kinds/checklist_attachment.js';
import { ChecklistEditor } from '../../../core/kinds/checklist_editor.js';

/** Returns the ChecklistEditor of `note`, which is attached to the note while the calling component is mounted. */
export function useChecklistEditor(note) {
    const { clock } = useServices();
    const { attempt } = useOverlays();
    const [editor] = useState(() => new ChecklistEditor(note, clock));
    useLayoutEffect(() => attachEditor(note, editor, attempt), [note, editor, attempt]);
    return editor;
}
