import { memo } from 'react';
import { View } from 'react-native';
import IconButton from '../../../components/icon_button.js';
import Label from '../../../components/label.js';
import Touchable from '../../../components/touchable.js';
import { useOverlays } from '../../../contexts/overlay_context.js';
import { themed } from '../../../contexts/palette_context.js';
import { useWritingStyle } from '../../../contexts/services_context.js';
import { getHeadingTitle } from '../../../core/kinds/checklist.js';
import OpenRowInput from './open_row_input.js';
import { ROW_HEIGHT, ROW_WORDS, truncateWords } from './row_metrics.js';

/** A section's heading. `isChosen` means that Add item adds to this section. */
export default memo(function ChecklistHeading({ heading, isOpen, isChosen, readOnly, editor }) {
    const styles = useStyles();
    const writing = useWritingStyle();
    const { attempt } = useOverlays();
    const title = truncateWords(getHeadingTitle(heading));
    const label = (
        <Label role="heading" tone="accent" style={writing}>
            {title}
        </Label>
    );

    function renderContent() {
        if (readOnly) return <View style={styles.words}>{label}</View>;
        if (isOpen) {
            return (
                <OpenRowInput
                    editor={editor}
                    aria-label="Section name"
                    placeholder="Section name"
                    value={heading.words}
                    style={[styles.words, styles.input]}
                />
            );
        }
        return (
            <>
                <Touchable
                    aria-label={`Edit ${title}`}
                    accessibilityHint="Renames, moves or deletes this section’s heading"
                    style={styles.words}
                    onPress={() => attempt(() => editor.openRow(heading.id, { withKeyboard: true }))}
                >
                    {label}
                </Touchable>
                <IconButton
                    icon={isChosen ? 'plus-circle' : 'plus'}
                    label={`Add to ${title}`}
                    tone="accent"
                    style={styles.add}
                    onPress={() => attempt(() => editor.chooseSection(heading.id))}
                />
            </>
        );
    }

    return <View style={styles.row}>{renderContent()}</View>;
});

const useStyles = themed((palette) => ({
    row: { flexDirection: 'row', alignItems: 'flex-end' },
    // A heading stands nearer to its own items than to those above it.
    words: { ...ROW_WORDS, paddingTop: 14, paddingBottom: 6 },
    input: { marginBottom: 6, borderBottomWidth: 1, borderBottomColor: palette.accent, color: palette.accent },
    add: { height: ROW_HEIGHT, paddingTop: 8 },
}));
