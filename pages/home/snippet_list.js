import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Label from '../../components/label.js';
import Tabs from '../../components/tabs.js';
import { usePreference, useServices } from '../../contexts/services_context.js';
import { sortByTitle } from '../../core/kinds/snippet.js';
import { getDisplayTitle } from '../../core/notes/note_summary.js';
import { plural } from '../../core/text/plural.js';
import { ROW } from '../../palette.js';
import NoteList from './note_list.js';

const [BY_EDIT, BY_TITLE] = ['Recent', 'A–Z'];

/** The Snippets tile, with its choice of order. Pinned snippets come first in either order. */
export default function SnippetList({ rows: snippets, ...props }) {
    const { preferences, locale } = useServices();
    const sortsByTitle = usePreference('sortSnippetsByTitle');
    const rows = useMemo(
        () => (sortsByTitle ? sortByTitle(snippets, getDisplayTitle, locale) : snippets),
        [snippets, sortsByTitle, locale],
    );
    const header = snippets.length > 1 && (
        <View style={styles.header}>
            <Label type="detail" tone="muted" style={styles.count}>
                {plural(snippets.length, 'snippet')}
            </Label>
            <Tabs
                isCompact
                titles={[BY_EDIT, BY_TITLE]}
                selected={sortsByTitle ? BY_TITLE : BY_EDIT}
                onSelect={(title) => preferences.set({ sortSnippetsByTitle: title === BY_TITLE })}
            />
        </View>
    );
    return <NoteList {...props} rows={rows} header={header || null} />;
}

const styles = StyleSheet.create({
    header: { ...ROW, marginBottom: 4 },
    count: { flex: 1 },
});
