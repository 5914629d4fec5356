import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/icon_button.js';
import Label from '../../components/label.js';
import Touchable from '../../components/touchable.js';
import { useCopy } from '../../components/use_copy.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { themed } from '../../contexts/palette_context.js';
import { useKeyboardVisibility, useObserved } from '../../contexts/services_context.js';
import { MAX_FIELD_SELECTION_LENGTH } from '../../core/editor/field_controller.js';
import { caretAt, carrySelection, clampOffset, getRangeLength } from '../../core/text/change.js';
import { lineEnd, lineStart } from '../../core/text/lines.js';
import { GUTTER, ROW, TARGET } from '../../palette.js';

const BUTTON_PADDING = 8;
const MARK_HINT = 'Tap the last line, or reach it with Go to.';
const OVERSIZED_HINT = 'To copy or cut this much, use these:';

/**
 * Selects and acts on a range of a long note, which the system's own selection cannot span.
 * `mark` is the selection at which `Select lines` began, or null.
 */
export default function SelectionBar({ note, readOnly, mark, onMarkChange }) {
    const styles = useStyles();
    const { attempt } = useOverlays();
    const copy = useCopy();
    // Above the keyboard there is little room, and the system's menu serves any selection that the field holds.
    const minLength = useKeyboardVisibility() ? MAX_FIELD_SELECTION_LENGTH : 0;
    const hasSelection = useObserved(note, ({ selection }) => getRangeLength(selection) > minLength);
    const isOversized = useObserved(note, ({ selection }) => getRangeLength(selection) > MAX_FIELD_SELECTION_LENGTH);
    const isAllSelected = useObserved(note, ({ selection, text }) => getRangeLength(selection) === text.length);
    // The end of the last selection that the field held, where the caret returns after an oversized one.
    const lastCaret = useRef(note.selection.end);

    useEffect(
        () =>
            note.subscribe((event) => {
                if (getRangeLength(note.selection) <= MAX_FIELD_SELECTION_LENGTH)
                    lastCaret.current = note.selection.end;
                if (mark && event?.change) onMarkChange((current) => current && carrySelection(current, event.change));
            }),
        [mark, note, onMarkChange],
    );
    useEffect(() => () => onMarkChange(null), [onMarkChange]);
    if (!mark && !hasSelection) return null;

    function finishSelecting(selection) {
        onMarkChange(null);
        note.select(selection);
    }

    function selectToCaret() {
        const { text, selection } = note;
        const start = lineStart(text, Math.min(mark.start, selection.start));
        const end = Math.min(lineEnd(text, Math.max(mark.end, selection.end)) + 1, text.length);
        finishSelecting({ start, end });
    }

    const copySelection = () => copy(note.text.slice(note.selection.start, note.selection.end));

    async function cutSelection() {
        const { text, selection } = note;
        const isCopied = await copySelection();
        if (isCopied && note.text === text) note.edit({ from: selection.start, to: selection.end, insert: '' });
    }

    const hint = mark ? MARK_HINT : isOversized && OVERSIZED_HINT;
    const buttons = [
        mark && { title: 'Select to here', run: selectToCaret },
        !mark && { title: 'Copy', label: 'Copy selection', run: copySelection },
        !mark && !readOnly && { title: 'Cut', label: 'Cut selection', run: cutSelection },
        !mark && !readOnly && { title: 'Delete', label: 'Delete selection', run: () => note.replaceSelection('') },
        !isAllSelected && {
            title: mark ? 'Select all' : 'All',
            label: 'Select all',
            run: () => finishSelecting({ start: 0, end: note.text.length }),
        },
    ].filter(Boolean);
    return (
        <View role="toolbar" style={styles.bar}>
            {hint && (
                <Label type="detail" style={styles.hint}>
                    {hint}
                </Label>
            )}
            <View style={ROW}>
                <View style={styles.buttons}>
                    {buttons.map(({ title, label = title, run }) => (
                        <Touchable
                            key={title}
                            singleTap
                            aria-label={label}
                            style={styles.button}
                            onPress={() => attempt(run)}
                        >
                            <Label type="title" tone="accent">
                                {title}
                            </Label>
                        </Touchable>
                    ))}
                </View>
                <IconButton
                    icon="close"
                    label="Stop selecting"
                    onPress={() => finishSelecting(caretAt(clampOffset(note.text, lastCaret.current)))}
                />
            </View>
        </View>
    );
}

const useStyles = themed((palette) => ({
    bar: { paddingStart: GUTTER, backgroundColor: palette.card },
    hint: { paddingTop: 8, paddingEnd: GUTTER },
    buttons: { ...ROW, flex: 1, flexWrap: 'wrap', marginStart: -BUTTON_PADDING },
    button: {
        minWidth: TARGET,
        minHeight: TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: BUTTON_PADDING,
    },
}));
