import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import Chip from '../../../components/chip.js';
import IconButton from '../../../components/icon_button.js';
import { useOverlays } from '../../../contexts/overlay_context.js';
import { themed } from '../../../contexts/palette_context.js';
import { useObserved } from '../../../contexts/services_context.js';
import { getHeadingTitle } from '../../../core/kinds/checklist.js';
import { findSuggestions } from '../../../core/kinds/checklist_view.js';
import { CORNER } from '../../../palette.js';
import { truncateWords } from './row_metrics.js';
import WrappingInput from './wrapping_input.js';

/** The field that adds items, under a line with the chosen section and any suggestions. `children` stand before it. */
export default function AddItem({ editor, children }) {
    const styles = useStyles();
    const { attempt } = useOverlays();
    const { rows, draft, sectionId, focusRequest } = useObserved(editor.state, ({ value }) => value);
    const suggestions = useMemo(() => findSuggestions(rows, draft), [rows, draft]);
    const section = sectionId !== null && rows.find((row) => row.id === sectionId);
    const sectionTitle = section && truncateWords(getHeadingTitle(section));

    return (
        <>
            {(section || suggestions.length > 0) && (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="always"
                    contentContainerStyle={styles.chips}
                >
                    {section && (
                        <Chip
                            isSelected
                            icon="close"
                            title={sectionTitle}
                            aria-label={`Stop adding to ${sectionTitle}`}
                            onPress={() => editor.chooseSection(null)}
                        />
                    )}
                    {suggestions.map(({ id, words }) => (
                        <Chip
                            key={id}
                            icon="restore"
                            title={truncateWords(words.trim())}
                            aria-label={`Add ${truncateWords(words.trim())} again`}
                            onPress={() => attempt(() => editor.acceptSuggestion(id))}
                        />
                    ))}
                </ScrollView>
            )}
            <View style={styles.line}>
                {children}
                <View style={styles.field}>
                    <WrappingInput
                        aria-label="Add item"
                        placeholder="Add item"
                        enterKeyHint="next"
                        value={draft}
                        focusRequest={focusRequest}
                        style={styles.input}
                        onFocusTaken={editor.clearFocusRequest}
                        onChangeText={(fieldText) => attempt(() => editor.typeInDraft(fieldText))}
                        onSubmit={(fieldText) => attempt(() => editor.addDraft(fieldText))}
                    />
                    <IconButton
                        icon="plus"
                        label="Add"
                        tone="accent"
                        onPress={() => attempt(() => editor.addDraft())}
                    />
                </View>
            </View>
        </>
    );
}

const useStyles = themed((palette) => ({
    chips: { gap: 8 },
    line: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    field: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'flex-end',
        borderRadius: CORNER.group,
        backgroundColor: palette.card,
    },
    input: { maxHeight: 120, paddingHorizontal: 12 },
}));
