import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import IconButton from '../../../components/icon_button.js';
import Input from '../../../components/input.js';
import Label from '../../../components/label.js';
import Touchable from '../../../components/touchable.js';
import { themed } from '../../../contexts/palette_context.js';
import { useWritingStyle } from '../../../contexts/services_context.js';
import { CORNER, ROW, TARGET } from '../../../palette.js';

const MOVES = [
    { name: 'up', label: 'Move up', icon: 'arrow-up', direction: -1 },
    { name: 'down', label: 'Move down', icon: 'arrow-down', direction: 1 },
];

/** A card with a box. A tap on its words or its handle opens it for editing, moving and deleting. */
export default memo(function ChecklistItem({ index, line, words, done, depth, opened, readOnly, edits, drag }) {
    const styles = useStyles();
    const writing = useWritingStyle();
    const name = words.trim() || 'Empty item';
    const pan = useMemo(
        () =>
            Gesture.Pan()
                .runOnJS(true)
                .activeOffsetY([-4, 4])
                .onStart(() => drag.start(index))
                .onUpdate(({ translationY }) => drag.move(translationY))
                .onEnd((event, isDropped) => drag.end(isDropped)),
        [drag, index],
    );

    return (
        <View style={[styles.card, { marginStart: Math.min(depth, 8) * 10 }]}>
            <View style={styles.row}>
                <IconButton
                    role="checkbox"
                    aria-checked={done}
                    label={name}
                    icon={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    tone={done ? 'accent' : 'ink'}
                    disabled={readOnly}
                    accessibilityActions={MOVES}
                    onAccessibilityAction={({ nativeEvent }) =>
                        edits.step(line, nativeEvent.actionName === 'up' ? -1 : 1)
                    }
                    onPress={() => edits.tick(line)}
                />
                {opened ? (
                    <Input
                        aria-label="Item text"
                        autoFocus={opened.withKeyboard}
                        enterKeyHint="done"
                        value={words}
                        style={[writing, styles.words]}
                        onChangeText={(typed) => edits.reword(line, typed)}
                        onSubmitEditing={() => edits.open(null)}
                    />
                ) : (
                    <Touchable
                        aria-label={readOnly ? name : `Edit ${name}`}
                        style={styles.words}
                        onPress={() => readOnly || edits.open({ line, withKeyboard: true })}
                    >
                        <Label tone={done ? 'muted' : 'ink'} numberOfLines={12} style={[writing, done && styles.done]}>
                            {words}
                        </Label>
                    </Touchable>
                )}
                {!readOnly && (
                    <GestureDetector gesture={pan}>
                        <View collapsable={false}>
                            <IconButton
                                icon="drag-horizontal-variant"
                                label={`Move or delete ${name}`}
                                tone="muted"
                                aria-expanded={Boolean(opened)}
                                onPress={() => drag.isActive() || edits.open(opened ? null : { line })}
                            />
                        </View>
                    </GestureDetector>
                )}
            </View>
            {opened && (
                <View style={styles.controls}>
                    {MOVES.map(({ label, icon, direction }) => (
                        <IconButton key={label} icon={icon} label={label} onPress={() => edits.step(line, direction)} />
                    ))}
                    <IconButton
                        icon="trash-can-outline"
                        label="Delete item"
                        tone="danger"
                        onPress={() => edits.remove(line)}
                    />
                    <IconButton icon="check" label="Done" tone="accent" onPress={() => edits.open(null)} />
                </View>
            )}
        </View>
    );
});

const useStyles = themed((palette) => ({
    card: { marginBottom: 8, borderRadius: CORNER.group, backgroundColor: palette.card },
    row: ROW,
    words: { flex: 1, justifyContent: 'center', minHeight: TARGET + 4, paddingHorizontal: 0, paddingVertical: 8 },
    done: { textDecorationLine: 'line-through' },
    controls: { ...ROW, justifyContent: 'space-between', borderTopWidth: 1, borderTopColor: palette.rule },
}));
