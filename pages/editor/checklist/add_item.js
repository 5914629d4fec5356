import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import IconButton from '../../../components/icon_button.js';
import Input from '../../../components/input.js';
import { useOverlays } from '../../../contexts/overlay_context.js';
import { themed } from '../../../contexts/palette_context.js';
import { useServices, useWritingStyle } from '../../../contexts/services_context.js';
import { addItems } from '../../../core/kinds/checklist.js';
import { cleanText } from '../../../core/text/paste.js';
import { CORNER, GUTTER, ROW } from '../../../palette.js';

/** The field is multi-line so that a pasted block keeps its lines. A line break, typed or pasted, adds what is there. */
export default function AddItem({ note, onAdded }) {
    const styles = useStyles();
    const writing = useWritingStyle();
    const { sessions } = useServices();
    const { attempt } = useOverlays();
    const [words, setWords] = useState('');

    const add = (block) =>
        attempt(() => {
            const change = addItems(note.text, block);
            note.edit(change);
            setWords('');
            if (change) onAdded();
        });

    // Words left in the field become an item when the writer leaves it behind.
    const keepWords = useEffectEvent(() => words !== '' && add(words).then(() => note.save()));
    useLayoutEffect(() => {
        const unsubscribe = sessions.subscribe(() => sessions.isForeground || keepWords());
        return () => {
            unsubscribe();
            keepWords();
        };
    }, [sessions]);

    return (
        <View style={styles.bar}>
            <Input
                multiline
                numberOfLines={1}
                aria-label="Add item"
                placeholder="Add item"
                value={words}
                style={[writing, styles.input]}
                onChangeText={(typed) => (cleanText(typed).includes('\n') ? add(typed) : setWords(typed))}
                submitBehavior="submit"
                onSubmitEditing={() => add(words)}
            />
            <IconButton icon="plus" label="Add" tone="accent" onPress={() => add(words)} />
        </View>
    );
}

const useStyles = themed((palette) => ({
    bar: {
        ...ROW,
        marginHorizontal: GUTTER,
        marginBottom: 8,
        borderRadius: CORNER.group,
        backgroundColor: palette.card,
    },
    input: { flex: 1, maxHeight: 120, paddingHorizontal: 12, paddingTop: 12, paddingBottom: 12 },
}));
