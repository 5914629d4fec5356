import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Input from '../../components/input.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved, useServices, useWritingStyle } from '../../contexts/services_context.js';
import { GUTTER } from '../../palette.js';

/** The text field. It echoes typing unchanged, and moves the caret only after a change that the field didn't make. */
export default function NoteField({ note, field, ...props }) {
    const { focus } = useServices();
    const { attempt } = useOverlays();
    const writing = useWritingStyle();
    const text = useObserved(note, () => note.text);
    const placements = useObserved(note, () => note.placements);
    const [isFresh] = useState(() => !note.isStored && text === '');

    useLayoutEffect(() => {
        if (placements > 0) focus.select(field.current, note.selection);
    }, [focus, field, note, placements]);

    function undoByKeys(event) {
        const { key, ctrlKey, metaKey, shiftKey, altKey } = event.nativeEvent;
        if (!(ctrlKey || metaKey) || altKey || !/^[zy]$/i.test(key)) return;
        event.preventDefault();
        if (shiftKey || /y/i.test(key)) note.redo();
        else note.undo();
    }

    return (
        <Input
            {...props}
            ref={field}
            multiline
            aria-label="Note text"
            autoFocus={isFresh}
            textAlignVertical="top"
            value={text}
            style={[styles.field, writing]}
            onChange={(event) => attempt(() => note.type(event.nativeEvent.text, focus.caretAfter(event)))}
            onSelectionChange={({ nativeEvent }) => note.select(nativeEvent.selection)}
            onKeyPress={undoByKeys}
        />
    );
}

const styles = StyleSheet.create({
    field: { flex: 1, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 8 },
});
