import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Banner from '../../components/banner.js';
import Button from '../../components/button.js';
import ConfirmDialog from '../../components/confirm_dialog.js';
import EmptyState from '../../components/empty_state.js';
import IconButton from '../../components/icon_button.js';
import List from '../../components/list.js';
import LockCover from '../../components/lock_cover.js';
import PageHeader from '../../components/page_header.js';
import { useVersionLock } from '../../components/use_version_lock.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useServices } from '../../contexts/services_context.js';
import { getUserMessage } from '../../core/errors.js';
import { GUTTER } from '../../palette.js';
import VersionPreview from './version_preview.js';
import VersionRow from './version_row.js';

/** With `compare` in its route, it opens straight on the changes of the text that lost a clash. */
export default function HistoryPage({ route: { params }, navigation }) {
    const { sessions, versions } = useServices();
    const { present, attempt } = useOverlays();
    const [note] = useState(() => sessions.get(params.id));
    const unlockVersion = useVersionLock(note);
    const [history, setHistory] = useState(null);
    const [preview, setPreview] = useState(null);

    const show = (version, tab = 'Text') =>
        attempt(async () => {
            const unlocked = await unlockVersion(version);
            if (unlocked) setPreview({ version, tab, text: await versions.read(note.id, version.n, unlocked.lock) });
        });

    async function load() {
        await note.save();
        const loaded = await versions
            .list(note.id, note.unlockedKeys)
            .catch((error) => ({ versions: [], failure: getUserMessage(error) }));
        const lostText = params.compare && loaded.versions.find(({ held }) => held);
        if (lostText) await show(lostText, 'Changes');
        return loaded;
    }

    const loadOnce = useEffectEvent(load);
    useEffect(() => {
        loadOnce().then(setHistory);
    }, []);

    async function clear() {
        const message = 'Every earlier version of this note will be erased. The note itself stays as it is.';
        if (!(await present(ConfirmDialog, { title: 'Clear history?', message, verb: 'Erase' }))) return;
        await versions.clear(note.id);
        setHistory(await load());
    }

    function renderEmpty() {
        if (!history) return <ActivityIndicator aria-label="Loading history" style={styles.busy} />;
        if (history.failure) {
            return (
                <EmptyState icon="alert-circle-outline" title="Couldn’t read the history" detail={history.failure}>
                    <Button title="Try again" onPress={() => load().then(setHistory)} />
                </EmptyState>
            );
        }
        return (
            <EmptyState
                icon="history"
                title="No versions yet"
                detail="Earlier text is kept here as you edit, and before every tool, restore and change of lock."
            />
        );
    }

    return (
        <LockCover note={note}>
            {preview ? (
                <VersionPreview
                    {...preview}
                    note={note}
                    onBack={() => (preview.tab === 'Changes' ? navigation.goBack() : setPreview(null))}
                />
            ) : (
                <>
                    <PageHeader title="History">
                        {(history?.versions.length > 0 || history?.damaged) && (
                            <IconButton
                                icon="delete-sweep-outline"
                                label="Clear history"
                                onPress={() => attempt(clear)}
                            />
                        )}
                    </PageHeader>
                    {history?.damaged && (
                        <Banner
                            icon="alert-circle-outline"
                            tone="danger"
                            message="Some older versions are damaged and can’t be listed."
                        />
                    )}
                    <List
                        data={history?.versions}
                        renderItem={({ item }) => <VersionRow version={item} onPress={() => show(item)} />}
                        ListEmptyComponent={renderEmpty()}
                        contentContainerStyle={styles.content}
                    />
                </>
            )}
        </LockCover>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: GUTTER, paddingTop: 4 },
    busy: { marginTop: 56 },
});
