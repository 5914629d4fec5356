import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import Button from '../../../components/button.js';
import Input from '../../../components/input.js';
import Label from '../../../components/label.js';
import List from '../../../components/list.js';
import ProgressBar from '../../../components/progress_bar.js';
import { useOverlays } from '../../../contexts/overlay_context.js';
import { themed } from '../../../contexts/palette_context.js';
import { useObserved, useWritingStyle } from '../../../contexts/services_context.js';
import { describeProgress, progressOf, readChecklist } from '../../../core/kinds/checklist.js';
import { LIST_ACTIONS } from '../../../core/kinds/checklist_actions.js';
import { caretAt } from '../../../core/text/change.js';
import { isBlank } from '../../../core/text/lines.js';
import { CORNER, GUTTER } from '../../../palette.js';
import AddItem from './add_item.js';
import ChecklistItem from './checklist_item.js';
import { createItemEdits } from './item_edits.js';
import { useDrag } from './use_drag.js';

const [MAKE_ITEMS] = LIST_ACTIONS;
const typeOf = (row) => (row.isItem ? 'item' : 'heading');

export default function Checklist({ note, readOnly }) {
    const styles = useStyles();
    const writing = useWritingStyle();
    const { attempt, notify } = useOverlays();
    const list = useRef(null);
    const text = useObserved(note, () => note.text);
    // The item that is open for editing, as `{ line, withKeyboard }`.
    const [opened, setOpened] = useState(null);
    const edits = useMemo(() => createItemEdits(note, attempt, setOpened), [note, attempt]);
    const { name, rows, progress } = useMemo(() => {
        const all = readChecklist(text);
        const shown = all.filter((row) => row.isItem || (row.line > 0 && !isBlank(row.words)));
        return { name: all[0].isItem ? '' : all[0].words, rows: shown, progress: progressOf(all) };
    }, [text]);
    const { dragged, handlers, ghostStyle } = useDrag(list, rows.length, (from, to) =>
        edits.move(rows[from].line, rows[to].line),
    );

    // No selection shows here, so none may narrow what a tool acts on.
    useEffect(() => note.select(caretAt(note.selection.end)), [note, text]);

    function renderRow({ item: { isItem, line, words, done, depth }, index }) {
        const drop =
            dragged?.to === index &&
            dragged.to !== dragged.from &&
            (dragged.to < dragged.from ? styles.dropAbove : styles.dropBelow);
        return (
            <View style={dragged?.from === index && styles.lifted}>
                {isItem ? (
                    <ChecklistItem
                        {...{ index, line, words, done, depth, readOnly, edits }}
                        drag={handlers}
                        opened={!readOnly && opened?.line === line ? opened : null}
                    />
                ) : (
                    <Label role="heading" aria-level={2} tone="heading" style={[writing, styles.heading]}>
                        {words.trim()}
                    </Label>
                )}
                {drop && <View style={[styles.drop, drop]} />}
            </View>
        );
    }

    const header = (
        <>
            {progress.total > 0 && (
                <ProgressBar {...progress} label={describeProgress(progress)} style={styles.progress} />
            )}
            <Input
                aria-label="List name"
                placeholder={readOnly ? '' : 'Name this list'}
                readOnly={readOnly}
                value={name}
                style={[writing, styles.name]}
                onChangeText={edits.rename}
            />
        </>
    );
    const footer = progress.total === 0 && (
        <View style={styles.hint}>
            <Label tone="muted">No items yet.{!readOnly && ' Add one above, or paste several lines at once.'}</Label>
            {rows.length > 0 && !readOnly && (
                <Button
                    title="Turn these lines into items"
                    look="quiet"
                    onPress={() => attempt(() => notify(note.runTool(MAKE_ITEMS)))}
                />
            )}
        </View>
    );
    return (
        <View style={styles.fill}>
            {!readOnly && (
                <AddItem
                    note={note}
                    onAdded={() => requestAnimationFrame(() => list.current?.scrollToEnd({ animated: false }))}
                />
            )}
            <View style={styles.fill}>
                <List
                    ref={list}
                    data={rows}
                    renderItem={renderRow}
                    getItemType={typeOf}
                    ListHeaderComponent={header}
                    ListFooterComponent={footer || null}
                    contentContainerStyle={styles.content}
                />
                {dragged && (
                    <Animated.View aria-hidden style={[styles.ghost, ghostStyle]}>
                        <Label numberOfLines={1} style={writing}>
                            {rows[dragged.from]?.words}
                        </Label>
                    </Animated.View>
                )}
            </View>
        </View>
    );
}

const useStyles = themed((palette) => {
    const card = { borderRadius: CORNER.group, backgroundColor: palette.card };
    return {
        fill: { flex: 1, overflow: 'hidden' },
        content: { paddingHorizontal: GUTTER, paddingBottom: 8 },
        progress: { ...card, padding: 12 },
        name: { paddingHorizontal: 0, color: palette.heading },
        heading: { paddingVertical: 8 },
        hint: { gap: 12, marginTop: 8 },
        lifted: { opacity: 0.3 },
        drop: { position: 'absolute', start: 0, end: 0, height: 3, backgroundColor: palette.accent },
        dropAbove: { top: -5 },
        dropBelow: { bottom: 2 },
        ghost: {
            ...card,
            position: 'absolute',
            top: 0,
            start: 2 * GUTTER,
            end: GUTTER,
            padding: 12,
            borderWidth: 1,
            borderColor: palette.accent,
            pointerEvents: 'none',
        },
    };
});
