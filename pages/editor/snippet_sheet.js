import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Field from '../../components/field.js';
import Label from '../../components/label.js';
import Sheet from '../../components/sheet.js';
import Spinner from '../../components/spinner.js';
import Touchable from '../../components/touchable.js';
import { themed } from '../../contexts/palette_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { formatNumber } from '../../core/text/plural.js';
import { GUTTER, MONO } from '../../palette.js';
import { useSearchResults } from '../home/use_search.js';

const MAX_ROW_COUNT = 20;
const ROW_HEIGHT = 56;

const NO_RESULTS = {
    searching: <Spinner label="Searching" />,
    done: <Label tone="muted">No matching snippets</Label>,
    failed: <Label tone="danger">Couldn’t search. Type to try again.</Label>,
};

/** Offers every unlocked snippet but `excludedId`, and closes with the chosen one's id. */
export default function SnippetSheet({ excludedId, onClose }) {
    const styles = useStyles();
    const [query, setQuery] = useState('');
    const summaries = useObserved(useServices().notebook, (notebook) => notebook.listSummaries());
    const offered = useMemo(
        () => summaries.filter(({ id, kind, isLocked }) => kind === 'snippet' && !isLocked && id !== excludedId),
        [summaries, excludedId],
    );
    const { status, results } = useSearchResults(query, offered);
    const isSearching = query.trim() !== '';
    const snippets = useMemo(() => {
        const foundIds = new Set(results.map(({ id }) => id));
        return isSearching ? offered.filter(({ id }) => foundIds.has(id)) : offered;
    }, [isSearching, offered, results]);

    if (offered.length === 0) {
        return (
            <Sheet title="Insert snippet" onDismiss={onClose}>
                <Label tone="muted">
                    No snippets to insert. Make one on the Snippets tile. Locked snippets aren’t offered.
                </Label>
            </Sheet>
        );
    }

    function renderResults() {
        if (snippets.length === 0) return NO_RESULTS[status];
        return snippets.slice(0, MAX_ROW_COUNT).map(({ id, title, preview }) => (
            <Touchable key={id} testID="snippet-row" style={styles.row} onPress={() => onClose(id)}>
                <Label type="title" tone="heading" numberOfLines={1}>
                    {title}
                </Label>
                {Boolean(preview) && (
                    <Label type="detail" numberOfLines={1} style={styles.preview}>
                        {preview}
                    </Label>
                )}
            </Touchable>
        ));
    }

    const searchField = (
        <View style={styles.search}>
            <Field
                autoFocus
                label="Search snippets"
                enterKeyHint="done"
                value={query}
                onChangeText={setQuery}
                onSubmitEditing={() => isSearching && status === 'done' && snippets[0] && onClose(snippets[0].id)}
            />
        </View>
    );
    // The sheet keeps its height while the results narrow, so that the field stays in one position.
    const minHeight = Math.min(offered.length, MAX_ROW_COUNT) * ROW_HEIGHT;
    return (
        <Sheet title="Insert snippet" subheader={searchField} onDismiss={onClose}>
            <View style={{ minHeight }}>{renderResults()}</View>
            {snippets.length > MAX_ROW_COUNT && (
                <Label type="detail" tone="muted">
                    Type to find the other {formatNumber(snippets.length - MAX_ROW_COUNT)}.
                </Label>
            )}
        </Sheet>
    );
}

const useStyles = themed((palette) => ({
    search: { paddingHorizontal: GUTTER, paddingBottom: 12 },
    row: {
        justifyContent: 'center',
        minHeight: ROW_HEIGHT,
        paddingVertical: 6,
        borderBottomWidth: 1,
        borderBottomColor: palette.rule,
    },
    preview: { fontFamily: MONO },
}));
