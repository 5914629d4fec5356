import { useNavigation } from '@react-navigation/native';
import DictationSheet from '../../components/dictation_sheet.js';
import { useCopy } from '../../components/use_copy.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useServices } from '../../contexts/services_context.js';
import ToolsSheet from './tools/tools_sheet.js';

/** Returns the toolbar's `{ title, icon, disabled, run }` by id, in the toolbar's order. */
export function useToolbarActions({ note, actions, readOnly, isFinding }) {
    const navigation = useNavigation();
    const { shareText } = useServices();
    const { present, notify, attempt } = useOverlays();
    const copy = useCopy();

    async function shareNoteText() {
        if (note.text === '') return notify('Nothing to share');
        const { asFile } = await shareText(note.text);
        if (asFile) notify('This note is too long for Android to share as text, so it was offered as a file.');
    }

    const openTools = () => present(ToolsSheet, { note });
    const openDictation = () => present(DictationSheet, { onWords: (words) => note.dictate(words) });

    const createAction = (title, icon, task, { disabled = false, failureMessage } = {}) => ({
        title,
        icon,
        disabled,
        run: () =>
            attempt(() => {
                note.commitInput();
                return task();
            }, failureMessage),
    });

    return {
        copy: createAction('Copy all', 'content-copy', () => copy(note.text)),
        share: createAction('Share', 'share-variant-outline', shareNoteText, {
            failureMessage: 'Couldn’t share the note.',
        }),
        duplicate: createAction('Duplicate', 'plus-box-multiple-outline', () => actions.duplicate(note.id)),
        tools: createAction('Tools', 'auto-fix', openTools, { disabled: readOnly }),
        history: createAction('History', 'history', () => navigation.navigate('History', { id: note.id })),
        // Find shows no caret to dictate at.
        dictate: createAction('Dictate', 'microphone-outline', openDictation, { disabled: readOnly || isFinding }),
    };
}
