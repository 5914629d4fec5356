import { useMemo } from 'react';
import Tabs from '../../components/tabs.js';
import { usePreference, useServices } from '../../contexts/services_context.js';
import { sortByTitle } from '../../core/kinds/snippet.js';
import { getDisplayTitle } from '../../core/notes/note_summary.js';
import { plural } from '../../core/text/plural.js';
import NoteList from './note_list.js';
import TileBar from './tile_bar.js';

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
        <TileBar text={plural(snippets.length, 'snippet')}>
            <Tabs
                isCompact
                titles={[BY_EDIT, BY_TITLE]}
                selected={sortsByTitle ? BY_TITLE : BY_EDIT}
                onSelect={(title) => preferences.set({ sortSnippetsByTitle: title === BY_TITLE })}
            />
        </TileBar>
    );
    return <NoteList {...props} rows={rows} header={header || null} />;
}
