import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useOverlays } from '../contexts/overlay_context.js';
import { useServices } from '../contexts/services_context.js';
import DamagedNoteSheet from './note_actions/damaged_note_sheet.js';
import { createDeleteActions } from './note_actions/delete_actions.js';
import { createLockActions } from './note_actions/lock_actions.js';
import { createUnlockActions } from './note_actions/unlock_actions.js';

function createNoteActions(services, overlays, navigation) {
    const { notebook, sessions, journalLock } = services;
    const { present, notify, dismissNotice, attempt } = overlays;
    const unlockActions = createUnlockActions(services, overlays);
    let isOpening = false;

    /** An open note makes its own changes, so that they stay in order with its saves. */
    const setFlags = (id, flags) => attempt(() => sessions.get(id)?.setFlags(flags) ?? notebook.setFlags(id, flags));

    /** Shows the note that `getNote` opens, in place of any editor. A second tap meanwhile does nothing. */
    async function edit(getNote) {
        if (isOpening || !navigation.isFocused()) return;
        isOpening = true;
        dismissNotice();
        const note = await attempt(getNote);
        isOpening = false;
        if (note) navigation[navigation.canGoBack() ? 'replace' : 'navigate']('Editor', { id: note.id });
        else journalLock.lockUnlessRetained();
    }

    async function startNote(flags) {
        const needsPassword = journalLock.appliesTo(flags) && !journalLock.isUnlocked;
        return needsPassword && !(await unlockActions.unlockJournal()) ? null : sessions.start(flags);
    }

    async function openNote(id) {
        try {
            const unlocked = await unlockActions.unlock(notebook.summaries.get(id) ?? { id });
            return unlocked && (await sessions.open(id, unlocked.unlockedKeys));
        } catch (error) {
            if (error.code !== 'damaged' || !notebook.damagedIds.has(id)) throw error;
            const recoveredId = await present(DamagedNoteSheet, { id });
            if (!recoveredId) return null;
            await services.maintenance.lockChangedEntries();
            return openNote(recoveredId);
        }
    }

    async function duplicateNote(id) {
        const note = sessions.get(id);
        if (note && !(await note.save())) throw note.saveError;
        if (!notebook.summaries.has(id)) return notify('Nothing to duplicate yet');
        await notebook.duplicateNote(id);
        notify('Duplicated');
    }

    return {
        ...unlockActions,
        ...createLockActions(services, overlays, unlockActions),
        ...createDeleteActions(services, overlays, { setFlags }),
        setFlags,
        edit,
        start: (flags) => edit(() => startNote(flags)),
        open: ({ id }, { selection } = {}) =>
            edit(async () => {
                const note = await openNote(id);
                if (note && selection) note.revealSelection(selection);
                return note;
            }),
        duplicate: (id) => attempt(() => duplicateNote(id)),
    };
}

/** What can be done to a note from its row or its editor, each with its sheet or confirmation. */
export function useNoteActions() {
    const services = useServices();
    const overlays = useOverlays();
    const navigation = useNavigation();
    return useMemo(() => createNoteActions(services, overlays, navigation), [services, overlays, navigation]);
}
