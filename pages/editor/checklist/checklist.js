import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import Label from '../../../components/label.js';
import List from '../../../components/list.js';
import { useOverlays } from '../../../contexts/overlay_context.js';
import { themed } from '../../../contexts/palette_context.js';
import { useKeyboardVisibility, useObserved, useWritingStyle } from '../../../contexts/services_context.js';
import { progressOf } from '../../../core/kinds/checklist.js';
import { getName } from '../../../core/kinds/checklist_sections.js';
import { CORNER, GUTTER } from '../../../palette.js';
import HideKeyboardButton from '../hide_keyboard_button.js';
import AddItem from './add_item.js';
import ChecklistFooter from './checklist_footer.js';
import ChecklistHeader from './checklist_header.js';
import ChecklistHeading from './checklist_heading.js';
import ChecklistItem from './checklist_item.js';
import HideDoneButton from './hide_done_button.js';
import OpenRowBar from './open_row_bar.js';
import { useChecklistEditor } from './use_checklist_editor.js';
import { useDrag } from './use_drag.js';
import { useRowReveal } from './use_row_reveal.js';
import { useSavedScrollPosition } from './use_saved_scroll_position.js';

export default function Checklist({ note, readOnly }) {
    const styles = useStyles();
    const writing = useWritingStyle();
    const { attempt } = useOverlays();
    const isKeyboardVisible = useKeyboardVisibility();
    const list = useRef(null);
    const editor = useChecklistEditor(note);
    // Each value is observed separately, so that typing in Add item does not render the rows.
    const rows = useObserved(editor.state, ({ value }) => value.rows);
    const visibleRows = useObserved(editor.state, (state) => state.visibleRows);
    const openId = useObserved(editor.state, ({ value }) => (readOnly ? null : value.openId));
    const sectionId = useObserved(editor.state, ({ value }) => value.sectionId);
    const hidesDone = useObserved(editor.state, ({ value }) => value.hidesDone);
    const progress = useMemo(() => progressOf(rows), [rows]);
    const hiddenCount = useMemo(
        () => (hidesDone ? progress.total - progressOf(visibleRows).total : 0),
        [hidesDone, progress, visibleRows],
    );
    const openRow = openId === null ? null : visibleRows.find((row) => row.id === openId);
    const scrollProps = useSavedScrollPosition(list, note, visibleRows.length);
    const onListLayout = useRowReveal(list, editor, openRow, visibleRows.indexOf(openRow));
    const { dragged, handlers, ghostStyle } = useDrag(list, visibleRows, (id, targetId) =>
        attempt(() => editor.dropItem(id, targetId)),
    );

    // The open item has one key, so Enter moves the same native field to the next item and the keyboard stays up.
    const isOpenItem = (row) => row.isItem && row.id === openId;
    const getRowKey = (row) => (isOpenItem(row) ? 'open' : String(row.id));
    const getRowType = (row) => (row.isItem ? 'item' : 'heading');

    function renderRow({ item: row, index }) {
        const shared = { isOpen: row.id === openId, readOnly, editor };
        const isDropTarget = dragged?.targetId === row.id && dragged.id !== row.id;
        return (
            // If this view were flattened, changing its opacity would reparent the handle and cancel the drag.
            <View collapsable={false} style={dragged?.id === row.id && styles.lifted}>
                {row.isItem ? (
                    <ChecklistItem
                        {...shared}
                        item={row}
                        isFirst={!visibleRows[index - 1]?.isItem}
                        isLast={!visibleRows[index + 1]?.isItem}
                        drag={handlers}
                    />
                ) : (
                    <ChecklistHeading {...shared} heading={row} isChosen={row.id === sectionId} />
                )}
                {isDropTarget && <View style={[styles.drop, dragged.isUpward ? styles.dropAbove : styles.dropBelow]} />}
            </View>
        );
    }

    function renderBottomBar() {
        const hideDoneButton = progress.total > 0 && (
            <HideDoneButton editor={editor} hidesDone={hidesDone} showsTitle={readOnly} />
        );
        if (readOnly) return hideDoneButton;
        if (openRow) return <OpenRowBar editor={editor} isItem={openRow.isItem} />;
        return <AddItem editor={editor}>{isKeyboardVisible ? <HideKeyboardButton /> : hideDoneButton}</AddItem>;
    }

    const header = (
        <ChecklistHeader
            {...progress}
            name={getName(rows)}
            isAboveItem={visibleRows[0]?.isItem}
            readOnly={readOnly}
            editor={editor}
        />
    );
    const footer = (
        <ChecklistFooter
            note={note}
            editor={editor}
            hasItems={progress.total > 0}
            hasRows={visibleRows.length > 0 && openId === null && sectionId === null}
            hiddenCount={hiddenCount}
            readOnly={readOnly}
        />
    );
    return (
        <View style={styles.fill}>
            <View style={styles.fill} onLayout={onListLayout}>
                <List
                    ref={list}
                    {...scrollProps}
                    data={visibleRows}
                    renderItem={renderRow}
                    keyExtractor={getRowKey}
                    getItemType={getRowType}
                    ListHeaderComponent={header}
                    ListFooterComponent={footer}
                    contentContainerStyle={styles.content}
                />
                {dragged && (
                    <Animated.View aria-hidden style={[styles.ghost, ghostStyle]}>
                        <Label numberOfLines={1} style={writing}>
                            {dragged.words}
                        </Label>
                    </Animated.View>
                )}
            </View>
            <View style={styles.bottomBar}>{renderBottomBar()}</View>
        </View>
    );
}

const useStyles = themed((palette) => ({
    fill: { flex: 1, overflow: 'hidden' },
    content: { paddingHorizontal: GUTTER },
    bottomBar: { paddingHorizontal: GUTTER, paddingVertical: 4, borderTopWidth: 1, borderTopColor: palette.rule },
    lifted: { opacity: 0.3 },
    drop: { position: 'absolute', start: 0, end: 0, height: 3, backgroundColor: palette.accent },
    dropAbove: { top: 0 },
    dropBelow: { bottom: 0 },
    ghost: {
        position: 'absolute',
        top: 0,
        start: 2 * GUTTER,
        end: GUTTER,
        paddingHorizontal: 12,
        paddingVertical: 9,
        borderWidth: 1,
        borderRadius: CORNER.group,
        borderColor: palette.accent,
        backgroundColor: palette.card,
        pointerEvents: 'none',
    },
}));
