import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import List from '../../components/list.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { GUTTER } from '../../palette.js';

const keyOf = (row) => row.id ?? row;
const typeOf = (row) => typeof row;

/** Cards, and strings for headings. It goes back to the top when its `topic` changes, and a pull syncs. */
export default function NoteList({ rows, topic, renderRow, header, empty, footer }) {
    const { sync } = useServices();
    const isSyncOn = useObserved(sync.state, ({ value }) => value.enabled);
    const [refreshing, setRefreshing] = useState(false);
    const list = useRef(null);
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
        <List
            ref={list}
            data={rows}
            renderItem={renderItem}
            keyExtractor={keyOf}
            getItemType={typeOf}
            contentContainerStyle={styles.content}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            ListFooterComponent={footer || null}
            refreshing={refreshing}
            onRefresh={isSyncOn ? refresh : undefined}
        />
    );
}

const styles = StyleSheet.create({
    // The last row scrolls clear of the round buttons.
    content: { paddingHorizontal: GUTTER, paddingBottom: 148 },
});
