import { StyleSheet } from 'react-native';
import Label from '../../components/label.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { titleOf } from '../../core/text/title.js';
import { useDeferredNoteValue } from './use_deferred_note_value.js';

// Bounds the cost of a keystroke in a note whose first line is very long.
const TITLE_SOURCE = /\S[^\n]{0,400}/;

const getLiveTitle = ({ text, kind }) => titleOf(kind.titleLine(TITLE_SOURCE.exec(text)?.[0] ?? ''));

export default function NoteTitle({ note }) {
    const liveTitle = useDeferredNoteValue(note, getLiveTitle);
    const savedTitle = useObserved(useServices().notebook, ({ summaries }) => summaries.get(note.id)?.title);
    const isDuplicate = savedTitle?.replace(/( copy)+$/, '') === liveTitle;
    return (
        <Label role="heading" type="header" tone="heading" numberOfLines={1} style={styles.title}>
            {isDuplicate ? savedTitle : liveTitle}
        </Label>
    );
}

const styles = StyleSheet.create({
    title: { flex: 1, marginStart: 4 },
});
