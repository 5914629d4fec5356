import { useEffect } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/icon_button.js';
import Label from '../../components/label.js';
import Touchable from '../../components/touchable.js';
import { useCopy } from '../../components/use_copy.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { themed } from '../../contexts/palette_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { MAX_FIELD_SELECTION_LENGTH } from '../../core/editor/field_controller.js';
import { caretAt, carrySelection } from '../../core/text/change.js';
import { lineEnd, lineStart } from '../../core/text/lines.js';
import { GUTTER, ROW, TARGET } from '../../palette.js';

/**
 * Selects and acts on a range of a long note, which the system's own selection cannot span.
 * `mark` is the selection at which `Select lines` began, or null.
 */
export default function SelectionBar({ note, readOnly, mark, onMarkChange }) {
    const styles = useStyles();
    const { attempt } = useOverlays();
    const copy = useCopy();
    // Above the keyboard there is little room, and the system's menu serves any selection that the field holds.
    const minLength = useObserved(useServices().keyboard, ({ isVisible }) =>
        isVisible ? MAX_FIELD_SELECTION_LENGTH : 0,
    );
    const hasSelection = useObserved(note, ({ selection }) => selection.end - selection.start > minLength);

    useEffect(
        () =>
            note.subscribe((event) => {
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

    const buttons = [
        mark && { title: 'Select to here', run: selectToCaret },
        !mark && {
            title: 'Copy',
            label: 'Copy selection',
            run: () => copy(note.text.slice(note.selection.start, note.selection.end)),
        },
        !mark && !readOnly && { title: 'Delete', label: 'Delete selection', run: () => note.replaceSelection('') },
        { title: 'Select all', run: () => finishSelecting({ start: 0, end: note.text.length }) },
    ].filter(Boolean);
    return (
        <View role="toolbar" style={styles.bar}>
            {mark && (
                <Label type="detail" style={styles.hint}>
                    Tap the last line, or reach it with Go to.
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
                    onPress={() => finishSelecting(caretAt(note.selection.end))}
                />
            </View>
        </View>
    );
}

const useStyles = themed((palette) => ({
    bar: { paddingStart: GUTTER, backgroundColor: palette.card },
    hint: { paddingTop: 8, paddingEnd: GUTTER },
    buttons: { ...ROW, flex: 1, flexWrap: 'wrap', columnGap: 24 },
    button: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
}));
