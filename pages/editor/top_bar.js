import IconButton from '../../components/icon_button.js';
import PageHeader from '../../components/page_header.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved } from '../../contexts/services_context.js';
import NoteTitle from './note_title.js';

export default function TopBar({ note, actions, readOnly, children }) {
    const { attempt } = useOverlays();
    const isLocked = useObserved(note, () => note.isLocked);
    const canUndo = useObserved(note, ({ buffer }) => buffer.history.canUndo);
    const canRedo = useObserved(note, ({ buffer }) => buffer.history.canRedo);
    return (
        <PageHeader>
            <NoteTitle note={note} />
            {isLocked && <IconButton icon="lock-outline" label="Lock now" onPress={() => actions.lockNow(note.id)} />}
            <IconButton
                icon="undo"
                label="Undo"
                disabled={readOnly || !canUndo}
                onPress={() => attempt(() => note.undo())}
            />
            <IconButton
                icon="redo"
                label="Redo"
                disabled={readOnly || !canRedo}
                onPress={() => attempt(() => note.redo())}
            />
            {children}
        </PageHeader>
    );
}
