import { memo } from 'react';
import { View } from 'react-native';
import Label from '../../../components/label.js';
import { useOverlays } from '../../../contexts/overlay_context.js';
import { themed } from '../../../contexts/palette_context.js';
import { describeProgress } from '../../../core/kinds/checklist.js';
import { ROW, TYPE } from '../../../palette.js';
import { ROW_HEIGHT } from './row_metrics.js';
import WrappingInput from './wrapping_input.js';

/** The list's name, and how much of the list is done. */
export default memo(function ChecklistHeader({ name, done, total, isAboveItem, readOnly, editor }) {
    const styles = useStyles();
    const { attempt } = useOverlays();
    const setName = (fieldText) => attempt(() => editor.setName(fieldText));
    return (
        <View style={isAboveItem && styles.aboveItem}>
            <View style={styles.line}>
                <WrappingInput
                    aria-label="List name"
                    placeholder={readOnly ? '' : 'Name this list'}
                    enterKeyHint="done"
                    submitBehavior="blurAndSubmit"
                    readOnly={readOnly}
                    value={name}
                    style={styles.name}
                    onChangeText={setName}
                    onSubmit={setName}
                />
                {total > 0 && (
                    <Label type="detail" tone={done === total ? 'accent' : 'muted'} style={styles.count}>
                        {describeProgress({ done, total })}
                    </Label>
                )}
            </View>
            {total > 0 && (
                <View aria-hidden style={styles.track}>
                    <View style={[styles.fill, { width: `${(100 * done) / total}%` }]} />
                </View>
            )}
        </View>
    );
});

const useStyles = themed((palette) => ({
    aboveItem: { paddingBottom: 12 },
    line: { ...ROW, gap: 12 },
    name: {
        ...TYPE.header,
        fontFamily: 'System',
        lineHeight: 26,
        maxHeight: 152,
        minHeight: ROW_HEIGHT,
        paddingTop: 7,
        paddingBottom: 11,
        color: palette.heading,
    },
    count: { maxWidth: '45%' },
    track: { height: 4, marginTop: -2, borderRadius: 2, overflow: 'hidden', backgroundColor: palette.rule },
    fill: { height: '100%', backgroundColor: palette.accent },
}));
