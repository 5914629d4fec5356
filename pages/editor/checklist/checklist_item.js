import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import IconButton from '../../../components/icon_button.js';
import Label from '../../../components/label.js';
import Touchable from '../../../components/touchable.js';
import { useOverlays } from '../../../contexts/overlay_context.js';
import { themed } from '../../../contexts/palette_context.js';
import { useWritingStyle } from '../../../contexts/services_context.js';
import { CORNER, TARGET } from '../../../palette.js';
import OpenRowInput from './open_row_input.js';
import { getSingleLineHeight, ROW_WORDS, truncateWords } from './row_metrics.js';

const INDENT_PER_SPACE = 12;
const MAX_INDENT = 72;
const MOVE_ACTIONS = [
    { name: 'up', label: 'Move up' },
    { name: 'down', label: 'Move down' },
];

/** One line of a section's card. A tap on its words opens it for typing, and a tap on its handle for moving. */
export default memo(function ChecklistItem({ item, isFirst, isLast, isOpen, readOnly, editor, drag }) {
    const styles = useStyles();
    const writing = useWritingStyle();
    const { fontScale } = useWindowDimensions();
    const controlStyle = { height: getSingleLineHeight(writing.lineHeight * fontScale) };
    const { attempt } = useOverlays();
    const { id, done, depth } = item;
    const words = truncateWords(item.words);
    const name = words.trim() || 'Empty item';
    const indent = Math.min(depth * INDENT_PER_SPACE, MAX_INDENT);
    const openRow = (withKeyboard) => attempt(() => editor.openRow(id, { withKeyboard }));
    const pan = useMemo(
        () =>
            Gesture.Pan()
                .runOnJS(true)
                .activeOffsetY([-4, 4])
                .onStart(() => drag.start(id))
                .onUpdate(({ translationY }) => drag.move(translationY))
                .onEnd((event, isDropped) => drag.end(isDropped)),
        [drag, id],
    );

    function toggleOpen() {
        if (drag.isActive()) return;
        if (isOpen) attempt(() => editor.closeRow());
        else openRow(false);
    }

    function moveByScreenReader({ nativeEvent }) {
        attempt(() => {
            editor.openRow(id, { withKeyboard: false });
            editor.moveOpenRow(nativeEvent.actionName);
            editor.closeRow();
        });
    }

    function renderWords() {
        if (isOpen)
            return <OpenRowInput editor={editor} aria-label="Item text" placeholder="New item" value={item.words} />;
        const label = (
            <Label tone={done ? 'muted' : 'ink'} style={[writing, done && styles.done]}>
                {words}
            </Label>
        );
        if (readOnly) return <View style={[ROW_WORDS, styles.withoutHandle]}>{label}</View>;
        return (
            <Touchable aria-label={`Edit ${name}`} style={ROW_WORDS} onPress={() => openRow(true)}>
                {label}
            </Touchable>
        );
    }

    return (
        <View style={[styles.row, isFirst && styles.first, isLast && styles.last, { paddingStart: indent }]}>
            {!isFirst && <View style={[styles.separator, { start: indent + TARGET }]} />}
            {isOpen && <View style={styles.outline} />}
            <IconButton
                role="checkbox"
                aria-checked={done}
                label={name}
                icon={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
                tone={done ? 'accent' : 'muted'}
                disabled={readOnly}
                accessibilityActions={readOnly ? undefined : MOVE_ACTIONS}
                onAccessibilityAction={moveByScreenReader}
                style={controlStyle}
                onPress={() => attempt(() => editor.toggleDone(id))}
            />
            {renderWords()}
            {!readOnly && (
                <GestureDetector gesture={pan}>
                    <View collapsable={false}>
                        <IconButton
                            icon="drag-horizontal-variant"
                            label={`Move or delete ${name}`}
                            tone="muted"
                            aria-expanded={isOpen}
                            style={controlStyle}
                            onPress={toggleOpen}
                        />
                    </View>
                </GestureDetector>
            )}
        </View>
    );
});

const useStyles = themed((palette) => ({
    row: { flexDirection: 'row', alignItems: 'flex-start', backgroundColor: palette.card },
    first: { borderTopLeftRadius: CORNER.group, borderTopRightRadius: CORNER.group },
    last: { borderBottomLeftRadius: CORNER.group, borderBottomRightRadius: CORNER.group },
    separator: {
        position: 'absolute',
        top: 0,
        end: 0,
        height: StyleSheet.hairlineWidth,
        backgroundColor: palette.rule,
    },
    outline: {
        position: 'absolute',
        inset: 0,
        borderWidth: 1,
        borderRadius: CORNER.group,
        borderColor: palette.accent,
        pointerEvents: 'none',
    },
    withoutHandle: { paddingEnd: 12 },
    done: { textDecorationLine: 'line-through' },
}));
