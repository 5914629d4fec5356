import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import ConfirmDialog from '../../components/confirm_dialog.js';
import EmptyState from '../../components/empty_state.js';
import Label from '../../components/label.js';
import List from '../../components/list.js';
import PageHeader from '../../components/page_header.js';
import Spinner from '../../components/spinner.js';
import { useNoteActions } from '../../components/use_note_actions.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useServices } from '../../contexts/services_context.js';
import { RETENTION_DAYS } from '../../core/notes/deleted_notes.js';
import { GUTTER } from '../../palette.js';
import DeletedNoteRow from './deleted_note_row.js';

export default function RecentlyDeletedPage() {
    const { notebook, deletedNotes } = useServices();
    const { present, attempt, notify } = useOverlays();
    const { requestKey } = useNoteActions();
    const [summaries, setSummaries] = useState(null);

    useEffect(() => {
        const refreshSummaries = () => setSummaries(deletedNotes.listSummaries());
        notebook.loaded.then(refreshSummaries);
        return notebook.subscribe(
            ({ summary, previous }) => previous && (summary.deletedAt || previous.deletedAt) && refreshSummaries(),
        );
    }, [notebook, deletedNotes]);

    async function restoreNote({ id }) {
        await deletedNotes.restoreNote(id, { requestKey });
        notify('Note restored');
    }

    async function eraseNote(summary) {
        const scope = deletedNotes.isErasureSynced(summary) ? ' on all your devices' : '';
        const message = `Its text and its history will be erased${scope}. This can’t be undone.`;
        if (!(await present(ConfirmDialog, { title: 'Erase note?', message, verb: 'Erase' }))) return;
        await deletedNotes.eraseDeletedNote(summary.id);
        notify('Note erased');
    }

    const retention = `Deleted notes are kept here for ${RETENTION_DAYS} days, with their history.`;
    return (
        <>
            <PageHeader title="Recently deleted" />
            <List
                data={summaries}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => (
                    <DeletedNoteRow
                        summary={item}
                        onRestore={() => attempt(() => restoreNote(item))}
                        onErase={() => attempt(() => eraseNote(item))}
                    />
                )}
                ListHeaderComponent={
                    summaries?.length > 0 ? (
                        <Label type="detail" tone="muted" style={styles.header}>
                            {`${retention} Locked ones stay encrypted.`}
                        </Label>
                    ) : null
                }
                ListEmptyComponent={
                    summaries ? (
                        <EmptyState icon="delete-restore" title="Nothing deleted" detail={retention} />
                    ) : (
                        <Spinner label="Loading deleted notes" />
                    )
                }
                contentContainerStyle={styles.content}
            />
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: GUTTER },
    header: { marginBottom: 12 },
});
