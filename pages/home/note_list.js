import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import List from '../../components/list.js';
import { useKeyboardVisibility, useObserved, useServices } from '../../contexts/services_context.js';
import { GUTTER } from '../../palette.js';
import { NEW_NOTE_BUTTON_SIZE } from './new_note_button.js';

const FIRST_PAINT_ROW_COUNT = 30;

const keyOf = (row) => row.id ?? row;
const typeOf = (row) => row.kind ?? typeof row;

/** Note summaries, and strings for headings. It goes back to the top when its `topic` changes, and a pull syncs. */
export default function NoteList({
    rows,
    topic,
    renderRow,
    header,
    empty,
    footer,
    isFooterFullWidth = false,
    roundButton,
}) {
    const { sync } = useServices();
    const isSyncOn = useObserved(sync.state, ({ value }) => value.enabled);
    const isKeyboardVisible = useKeyboardVisibility();
    const [refreshing, setRefreshing] = useState(false);
    const list = useRef(null);
    // FlashList computes a layout for every item, so the first paint gets only one screenful.
    const isFirstPaint = useDeferredValue(false, true);
    const renderItem = useCallback(({ item }) => renderRow(item), [renderRow]);

    useEffect(() => {
        list.current.scrollToOffset({ offset: 0, animated: false });
    }, [topic]);

    async function refresh() {
        setRefreshing(true);
        await sync.refresh();
        setRefreshing(false);
    }

    return (
        <>
            <List
                ref={list}
                data={isFirstPaint ? rows.slice(0, FIRST_PAINT_ROW_COUNT) : rows}
                renderItem={renderItem}
                keyExtractor={keyOf}
                getItemType={typeOf}
                contentContainerStyle={styles.content}
                ListHeaderComponent={header}
                ListEmptyComponent={empty}
                ListFooterComponent={footer || null}
                ListFooterComponentStyle={!isFooterFullWidth && styles.footer}
                refreshing={refreshing}
                onRefresh={isSyncOn ? refresh : undefined}
            />
            {/* Above the keyboard it would cover the header's controls or the empty state. */}
            {!isKeyboardVisible && roundButton}
        </>
    );
}

const styles = StyleSheet.create({
    // The last row scrolls clear of the round button.
    content: { paddingHorizontal: GUTTER, paddingBottom: NEW_NOTE_BUTTON_SIZE + 2 * GUTTER },
    // The footer's buttons pass beside the round button, not under it.
    footer: { paddingEnd: NEW_NOTE_BUTTON_SIZE + 8 },
});
