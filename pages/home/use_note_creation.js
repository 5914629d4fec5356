import DictationSheet from '../../components/dictation_sheet.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useServices } from '../../contexts/services_context.js';
import { KIND_VIEWS } from '../kind_views.js';

/** Returns `start` and `dictate`, which create a note of `kind`, and `kindMenu`, whose items create one of each kind. */
export function useNoteCreation(kind, actions) {
    const { sessions, preferences } = useServices();
    const { present } = useOverlays();
    const getFlags = (newKind) => ({ kind: newKind, ...KIND_VIEWS[newKind].getNewNoteFlags(preferences.value) });

    const startWithWords = (words) =>
        actions.edit(() => {
            const note = sessions.start(getFlags(kind));
            note.dictate(note.kind.formatDictation(words));
            return note;
        });

    return {
        start: () => actions.start(getFlags(kind)),
        dictate: () => present(DictationSheet, { onWords: startWithWords }),
        kindMenu: Object.entries(KIND_VIEWS).map(([newKind, { name }]) => ({
            title: name,
            run: () => actions.start(getFlags(newKind)),
        })),
    };
}
