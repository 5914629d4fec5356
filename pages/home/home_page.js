import { useCallback, useMemo, useState } from 'react';
import Button from '../../components/button.js';
import EmptyState from '../../components/empty_state.js';
import Spinner from '../../components/spinner.js';
import { useNoteActions } from '../../components/use_note_actions.js';
import { useServices } from '../../contexts/services_context.js';
import { useNoteSummaries } from '../../contexts/use_note_summaries.js';
import { plural } from '../../core/text/plural.js';
import { KIND_VIEWS, TILES } from '../kind_views.js';
import DamageBanner from './damage_banner.js';
import KindTiles from './kind_tiles.js';
import NewNoteButton from './new_note_button.js';
import NoteList from './note_list.js';
import NoteRow from './note_row.js';
import SearchBar from './search_bar.js';
import { useNoteCreation } from './use_note_creation.js';
import { useSearch } from './use_search.js';

export default function HomePage() {
    const { search } = useServices();
    const actions = useNoteActions();
    const [tile, setTile] = useState(TILES[0]);
    const [query, setQuery] = useState('');
    const { isSearching, found, failed } = useSearch(useNoteSummaries(), query);
    const cards = useMemo(
        () => (tile.kind ? found?.filter((card) => card.kind === tile.kind) : found) ?? [],
        [found, tile],
    );
    const creation = useNoteCreation(tile.kind ?? 'draft', actions);

    const renderRow = useCallback(
        (summary, options) => (
            <NoteRow summary={summary} view={KIND_VIEWS[summary.kind]} actions={actions} {...options} />
        ),
        [actions],
    );
    const renderMatch = (summary) =>
        renderRow(summary, { match: { line: search.lineFor(summary.id, query), start: 0, end: 0 } });

    const elsewhere = isSearching && found ? found.length - cards.length : 0;
    const offer = elsewhere > 0 && (
        <Button
            look="quiet"
            title={`Show ${plural(elsewhere, 'match', 'matches')} in other kinds`}
            onPress={() => setTile(TILES[0])}
        />
    );

    function renderEmpty() {
        if (failed)
            return (
                <EmptyState
                    icon="alert-circle-outline"
                    title="Couldn’t search"
                    detail="Your notes could not be read. Type to try again."
                />
            );
        if (!found)
            return (
                <EmptyState icon="magnify" title="Searching…">
                    <Spinner />
                </EmptyState>
            );
        if (isSearching)
            return (
                <EmptyState
                    icon="magnify"
                    title="No matching notes"
                    detail="Try fewer letters. The text of locked notes isn’t searched."
                />
            );
        return (
            <EmptyState icon={tile.icon} {...tile.empty}>
                <NewNoteButton creation={creation} />
            </EmptyState>
        );
    }

    const Collection = isSearching ? NoteList : tile.Collection;
    return (
        <>
            <KindTiles tiles={TILES} selected={tile} onSelect={setTile} />
            <SearchBar query={query} onChange={setQuery} onDictate={creation.dictate} />
            <DamageBanner />
            <Collection
                rows={cards}
                topic={`${tile.kind} ${query}`}
                renderRow={isSearching ? renderMatch : renderRow}
                empty={renderEmpty()}
                footer={offer}
                roundButton={(isSearching || cards.length > 0) && <NewNoteButton isRound creation={creation} />}
            />
        </>
    );
}
