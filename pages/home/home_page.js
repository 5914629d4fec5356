import { useCallback, useState } from 'react';
import { useNoteActions } from '../../components/use_note_actions.js';
import { KIND_VIEWS, TILES } from '../kind_views.js';
import DamageBanner from './damage_banner.js';
import KindTiles from './kind_tiles.js';
import NewNoteButton from './new_note_button.js';
import NoteRow from './note_row.js';
import SearchBar from './search_bar.js';
import SearchResults from './search_results.js';
import TileNotes from './tile_notes.js';
import { useJournalKeyLifetime } from './use_journal_key_lifetime.js';
import { useNoteCreation } from './use_note_creation.js';

export default function HomePage() {
    const actions = useNoteActions();
    const [tile, setTile] = useState(TILES[0]);
    const [query, setQuery] = useState('');
    const creation = useNoteCreation(tile.kind ?? 'draft', actions);
    useJournalKeyLifetime(tile.kind === 'journal');

    const renderRow = useCallback(
        (summary, options) => (
            <NoteRow summary={summary} view={KIND_VIEWS[summary.kind]} actions={actions} {...options} />
        ),
        [actions],
    );

    return (
        <>
            <KindTiles tiles={TILES} selected={tile} onSelect={setTile} />
            <SearchBar query={query} onChange={setQuery} onDictate={creation.dictate} />
            <DamageBanner />
            {query.trim() === '' ? (
                <TileNotes tile={tile} creation={creation} renderRow={renderRow} />
            ) : (
                <SearchResults
                    query={query}
                    kind={tile.kind}
                    renderRow={renderRow}
                    roundButton={<NewNoteButton isRound creation={creation} />}
                    onShowAll={() => setTile(TILES[0])}
                />
            )}
        </>
    );
}
