import { ScrollView, StyleSheet } from 'react-native';
import Label from '../../components/label.js';
import { useObserved, useWritingStyle } from '../../contexts/services_context.js';
import { GUTTER } from '../../palette.js';

export default function SelectableText({ note }) {
    const writing = useWritingStyle();
    const text = useObserved(note, () => note.text);
    return (
        <ScrollView aria-label="Note text" contentContainerStyle={styles.content}>
            <Label selectable style={writing}>
                {text}
            </Label>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
