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
import { MONO } from '../../palette.js';
import { useSearch } from '../home/use_search.js';

const MAX_ROW_COUNT = 20;
const ROW_HEIGHT = 56;
const RESERVED_ROW_COUNT = 3;

/** Offers every unlocked snippet but `excludedId`, and closes with the chosen one's id. */
export default function SnippetSheet({ excludedId, onClose }) {
    const styles = useStyles();
    const [query, setQuery] = useState('');
    const summaries = useObserved(useServices().notebook, (notebook) => notebook.listSummaries());
    const { isSearching, found, failed } = useSearch(summaries, query);
    const snippets = useMemo(
        () => found?.filter(({ id, kind, isLocked }) => kind === 'snippet' && !isLocked && id !== excludedId),
        [found, excludedId],
    );

    if (!isSearching && snippets.length === 0) {
        return (
            <Sheet title="Insert snippet" onDismiss={onClose}>
                <Label tone="muted">
                    No snippets to insert. Make one on the Snippets tile. Locked snippets aren’t offered.
                </Label>
            </Sheet>
        );
    }

    function renderResults() {
        if (failed) return <Label tone="danger">Couldn’t search. Type to try again.</Label>;
        if (!snippets) return <Spinner label="Searching" />;
        if (snippets.length === 0) return <Label tone="muted">No matching snippets</Label>;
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

    return (
        <Sheet title="Insert snippet" onDismiss={onClose}>
            <Field
                autoFocus
                label="Search snippets"
                enterKeyHint="done"
                value={query}
                onChangeText={setQuery}
                onSubmitEditing={() => isSearching && snippets?.length > 0 && onClose(snippets[0].id)}
            />
            <View style={styles.results}>{renderResults()}</View>
            {snippets?.length > MAX_ROW_COUNT && (
                <Label type="detail" tone="muted">
                    Type to find the other {formatNumber(snippets.length - MAX_ROW_COUNT)}.
                </Label>
            )}
        </Sheet>
    );
}

const useStyles = themed((palette) => ({
    results: { minHeight: RESERVED_ROW_COUNT * ROW_HEIGHT },
    row: {
        justifyContent: 'center',
        minHeight: ROW_HEIGHT,
        paddingVertical: 6,
        borderBottomWidth: 1,
        borderBottomColor: palette.rule,
    },
    preview: { fontFamily: MONO },
}));
