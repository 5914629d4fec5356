import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/button.js';
import ConfirmDialog from '../../components/confirm_dialog.js';
import EmptyState from '../../components/empty_state.js';
import IconButton from '../../components/icon_button.js';
import Layer from '../../components/layer.js';
import List from '../../components/list.js';
import LockCover from '../../components/lock_cover.js';
import PageHeader from '../../components/page_header.js';
import Spinner from '../../components/spinner.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { themed } from '../../contexts/palette_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { getUserMessage } from '../../core/errors.js';
import { VersionReader } from '../../core/history/version_reader.js';
import { GUTTER } from '../../palette.js';
import VersionPreview from './version_preview.js';
import VersionRow from './version_row.js';

/** With `compare` in its route, it opens on the changes of the text that lost a conflict. */
export default function HistoryPage({ route: { params }, navigation }) {
    const styles = useStyles();
    const { sessions, versions, diagnostics } = useServices();
    const { present, attempt } = useOverlays();
    const [note] = useState(() => sessions.get(params.id));
    const readOnly = useObserved(note, ({ flags }) => flags.readOnly ?? false);
    const [{ reader, failure }, setHistory] = useState({});
    const [previewIndex, setPreviewIndex] = useState(-1);
    const entries = reader?.entries ?? [];
    const isPreviewShown = previewIndex !== -1;

    async function loadHistory() {
        try {
            await sessions.refreshNote(note.id);
            const loadedReader = await VersionReader.open(versions, note.id, note.unlockedKeys);
            setHistory({ reader: loadedReader });
            if (params.compare) setPreviewIndex(loadedReader.entries.findIndex(({ isHeld }) => isHeld));
        } catch (error) {
            diagnostics.recordError('history.load', error);
            setHistory({ failure: getUserMessage(error) });
        }
    }

    const loadOnMount = useEffectEvent(loadHistory);
    useEffect(() => void queueMicrotask(() => loadOnMount()), []);

    async function clearHistory() {
        const exception = entries.some(({ isHeld }) => isHeld)
            ? ' The text from the sync conflict stays until you combine or dismiss it.'
            : '';
        const message = `Every earlier version of this note will be erased. The note itself stays as it is.${exception}`;
        if (!(await present(ConfirmDialog, { title: 'Clear history?', message, verb: 'Erase' }))) return;
        await versions.clearHistory(note.id);
        await loadHistory();
    }

    function renderEmptyState() {
        if (failure) {
            return (
                <EmptyState icon="alert-circle-outline" title="Couldn’t read the history" detail={failure}>
                    <Button title="Try again" onPress={loadHistory} />
                </EmptyState>
            );
        }
        if (!reader) return <Spinner label="Loading history" style={styles.spinner} />;
        return (
            <EmptyState
                icon="history"
                title="No versions yet"
                detail="Earlier text is kept here as you edit, and before every tool, restore and change of lock."
            />
        );
    }

    // The list stays mounted under the preview, which keeps its scroll offset.
    return (
        <LockCover note={note}>
            <Layer isCovered={isPreviewShown} style={styles.list}>
                <PageHeader title="History">
                    {entries.some(({ isHeld }) => !isHeld) && (
                        <IconButton
                            icon="delete-sweep-outline"
                            label="Clear history"
                            disabled={readOnly}
                            onPress={() => attempt(clearHistory)}
                        />
                    )}
                </PageHeader>
                <List
                    data={entries}
                    keyExtractor={({ number }) => String(number)}
                    renderItem={({ index }) => (
                        <VersionRow reader={reader} index={index} onPress={() => setPreviewIndex(index)} />
                    )}
                    ListEmptyComponent={renderEmptyState()}
                    contentContainerStyle={styles.content}
                />
            </Layer>
            {isPreviewShown && (
                <Layer style={styles.preview}>
                    <VersionPreview
                        note={note}
                        reader={reader}
                        index={previewIndex}
                        initialTab={params.compare ? 'Changes' : 'Text'}
                        onSelect={setPreviewIndex}
                        onBack={() => (params.compare ? navigation.goBack() : setPreviewIndex(-1))}
                    />
                </Layer>
            )}
        </LockCover>
    );
}

const useStyles = themed((palette) => ({
    list: { flex: 1 },
    content: { paddingHorizontal: GUTTER, paddingTop: 4 },
    preview: { ...StyleSheet.absoluteFill, backgroundColor: palette.page },
    spinner: { marginTop: 56 },
}));
