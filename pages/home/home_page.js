import { useCallback, useMemo, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import Button from '../../components/button.js';
import EmptyState from '../../components/empty_state.js';
import { useNoteActions } from '../../components/use_note_actions.js';
import { useServices } from '../../contexts/services_context.js';
import { useNoteSummaries } from '../../contexts/use_note_summaries.js';
import { plural } from '../../core/text/plural.js';
import { KIND_VIEWS, TILES } from '../kind_views.js';
import CreateButtons from './create_buttons.js';
import DamageBanner from './damage_banner.js';
import KindTiles from './kind_tiles.js';
import NoteList from './note_list.js';
import NoteRow from './note_row.js';
import SearchBar from './search_bar.js';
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
    const flags = { kind: tile.kind ?? 'draft' };

    const renderRow = useCallback(
        (card, when) => (
            <NoteRow
                card={card}
                view={KIND_VIEWS[card.kind]}
                actions={actions}
                when={when}
                matched={isSearching ? search.lineFor(card.id, query) : null}
            />
        ),
        [actions, search, isSearching, query],
    );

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
                    <ActivityIndicator aria-hidden />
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
                <Button title="New note" icon="plus" onPress={() => actions.start(flags)} />
            </EmptyState>
        );
    }

    const Collection = isSearching ? NoteList : tile.Collection;
    return (
        <>
            <KindTiles tiles={TILES} selected={tile} onSelect={setTile} />
            <SearchBar query={query} onChange={setQuery} />
            <DamageBanner />
            <Collection
                rows={cards}
                topic={`${tile.kind} ${query}`}
                renderRow={renderRow}
                empty={renderEmpty()}
                footer={offer}
            />
            <CreateButtons flags={flags} actions={actions} showNew={isSearching || cards.length > 0} />
        </>
    );
}
