import { RETENTION_DAYS } from '../../core/notes/deleted_notes.js';
import ConfirmDialog from '../confirm_dialog.js';

const ALLOW_EDITING = {
    title: 'This note is read-only',
    message: 'A read-only note can’t be deleted. Allow editing first, then delete it.',
    verb: 'Allow editing',
    look: 'main',
};
const ERASE_INSTEAD = {
    title: 'Erase it now?',
    message:
        'This phone’s storage is too full to keep the note in Recently deleted. Erasing frees its room, and can’t be undone.',
    verb: 'Erase',
};

function describeDeletion(summary, { membership, state }) {
    const name = summary?.title ? `“${summary.title}”` : summary?.isLocked ? 'This locked note' : 'This note';
    const outcome = `${name} moves to Recently deleted, in Settings, for ${RETENTION_DAYS} days.`;
    if (summary?.isDamaged)
        return `${name} is damaged, so it is deleted on this device only. A good copy elsewhere comes back with sync.`;
    if (!membership.hasJoined) return outcome;
    return state.value.enabled
        ? `${outcome} It is deleted on all your devices.`
        : `${outcome} The delete will sync to your other devices when you turn Cloud sync on again.`;
}

export function createDeleteActions(
    { notebook, sessions, deletedNotes, sync },
    { present, notify, attempt },
    { setFlags },
) {
    async function deleteOrErase(id) {
        await sessions.get(id)?.close();
        try {
            await deletedNotes.markDeleted(id);
        } catch (error) {
            if (error.code !== 'storage-full') throw error;
            if (!(await present(ConfirmDialog, ERASE_INSTEAD))) return;
            await deletedNotes.eraseNote(id);
        }
        sessions.abandonUnsavedText(id);
        const canUndo = notebook.summaries.get(id)?.deletedAt !== undefined;
        notify('Note deleted', {
            action: canUndo ? { title: 'Undo', run: () => deletedNotes.restoreNote(id) } : undefined,
        });
    }

    async function remove(id) {
        await sessions.get(id)?.save();
        const summary = notebook.summaries.get(id);
        if ((sessions.get(id)?.flags ?? summary).readOnly && !summary?.isDamaged) {
            if (await present(ConfirmDialog, ALLOW_EDITING)) await setFlags(id, { readOnly: false });
            return;
        }
        const question = { title: 'Delete note?', message: describeDeletion(summary, sync), verb: 'Delete' };
        if (await present(ConfirmDialog, question)) await attempt(() => deleteOrErase(id));
    }

    return { remove };
}
