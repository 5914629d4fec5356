import { StyleSheet } from 'react-native';
import EmptyState from '../../components/empty_state.js';
import Spinner from '../../components/spinner.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { useSummariesOfKind } from '../../contexts/use_summaries_of_kind.js';
import NewNoteButton from './new_note_button.js';

/** The notes of one tile. Its empty state has a New note button in place of the round one. */
export default function TileNotes({ tile, creation, renderRow }) {
    const summaries = useSummariesOfKind(tile.kind);
    const isLoaded = useObserved(useServices().notebook, (notebook) => notebook.isLoaded);
    const empty = (
        <EmptyState icon={tile.icon} {...tile.empty}>
            <NewNoteButton creation={creation} />
        </EmptyState>
    );
    return (
        <tile.Collection
            rows={summaries}
            topic={tile.kind}
            renderRow={renderRow}
            empty={isLoaded ? empty : <Spinner label="Loading notes" style={styles.spinner} />}
            roundButton={summaries.length > 0 && <NewNoteButton isRound creation={creation} />}
        />
    );
}

const styles = StyleSheet.create({
    spinner: { paddingTop: 56 },
});
