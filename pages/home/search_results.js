import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/button.js';
import EmptyState from '../../components/empty_state.js';
import Label from '../../components/label.js';
import Spinner from '../../components/spinner.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { useNoteSummaries } from '../../contexts/use_note_summaries.js';
import { plural } from '../../core/text/plural.js';
import NoteList from './note_list.js';
import { useSearchResults } from './use_search.js';

const ALL_WORDS_HEADING = 'Has all the words';

const EMPTY_STATES = {
    searching: { icon: 'magnify', title: 'Searching…', children: <Spinner /> },
    done: {
        icon: 'magnify',
        title: 'No matching notes',
        detail: 'Try fewer letters. The text of locked notes isn’t searched.',
    },
    failed: {
        icon: 'alert-circle-outline',
        title: 'Couldn’t search',
        detail: 'Your notes could not be read. Type to try again.',
    },
};

function createRows(results) {
    const phraseResults = results.filter(({ isPhrase }) => isPhrase);
    const wordResults = results.filter(({ isPhrase }) => !isPhrase);
    return wordResults.length > 0 ? [...phraseResults, ALL_WORDS_HEADING, ...wordResults] : phraseResults;
}

/** The notes of `kind`, or of all kinds if it is null, that match `query`. `renderRow(summary, { match })` draws one. */
export default function SearchResults({ query, kind, renderRow, roundButton, onShowAll }) {
    const { journalLock } = useServices();
    const journalKeys = useObserved(journalLock, ({ isUnlocked, unlockedKeysBySalt }) =>
        kind === 'journal' && isUnlocked ? unlockedKeysBySalt : undefined,
    );
    const { status, results, unreadableCount } = useSearchResults(query, useNoteSummaries(), journalKeys);
    const shownResults = useMemo(
        () => (kind ? results.filter(({ summary }) => summary.kind === kind) : results),
        [results, kind],
    );
    const rows = useMemo(() => createRows(shownResults), [shownResults]);
    const otherKindCount = results.length - shownResults.length;

    const renderResult = useCallback(
        (row) =>
            row === ALL_WORDS_HEADING ? (
                <Label role="heading" type="title" tone="muted" style={styles.heading}>
                    {row}
                </Label>
            ) : (
                renderRow(row.summary, { match: row.match })
            ),
        [renderRow],
    );

    const footer = (
        <View style={styles.footer}>
            {status === 'searching' && rows.length > 0 && <Spinner label="Searching" />}
            {otherKindCount > 0 && (
                <Button
                    look="quiet"
                    title={`Show ${plural(otherKindCount, 'match', 'matches')} in other kinds`}
                    onPress={onShowAll}
                />
            )}
            {unreadableCount > 0 && (
                <Label type="detail" tone="muted">
                    The text of {plural(unreadableCount, 'note')} couldn’t be read, so it wasn’t searched.
                </Label>
            )}
        </View>
    );

    return (
        <NoteList
            rows={rows}
            topic={`${kind} ${query}`}
            renderRow={renderResult}
            empty={<EmptyState {...EMPTY_STATES[status]} />}
            footer={footer}
            roundButton={roundButton}
        />
    );
}

const styles = StyleSheet.create({
    heading: { paddingTop: 4, paddingBottom: 12 },
    footer: { gap: 12 },
});
