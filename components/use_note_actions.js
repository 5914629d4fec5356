import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useOverlays } from '../contexts/overlay_context.js';
import { useServices } from '../contexts/services_context.js';
import ConfirmDialog from './confirm_dialog.js';
import PasswordSheet from './password_sheet.js';
import SetPasswordSheet from './set_password_sheet.js';

function createNoteActions({ notebook, sessions, locks, sync }, { present, notify, attempt }, navigation) {
    let isOpening = false;

    /** An open note makes its own changes, so that they stay in order with its saves. */
    const setFlags = (id, flags) => attempt(() => sessions.get(id)?.setFlags(flags) ?? notebook.setFlags(id, flags));
    const changeLock = (id, change) => sessions.get(id)?.changeLock(change) ?? change();

    /** `{ lock }`, after asking for the password if there is one. Null if the writer gives up. */
    async function unlock({ id, salt }) {
        if (!salt) return { lock: null };
        const lock = await present(PasswordSheet, {
            title: 'Locked note',
            verb: 'Unlock',
            salt,
            onPassword: (password) => locks.unlock(id, password, { remember: true }),
            onBiometrics: locks.biometricKeys.has(id) ? () => locks.unlockByBiometrics(id) : null,
        });
        return lock ? { lock } : null;
    }

    /** Shows the note that `getNote` opens, in place of any editor. A second tap meanwhile does nothing. */
    async function edit(getNote) {
        if (isOpening || !navigation.isFocused()) return;
        isOpening = true;
        const note = await attempt(getNote);
        isOpening = false;
        if (note) navigation[navigation.canGoBack() ? 'replace' : 'navigate']('Editor', { id: note.id });
    }

    const actions = {
        setFlags,
        unlock,
        edit,
        start: (flags) => edit(() => sessions.start(flags)),
        open: (summary, { selection } = {}) =>
            edit(async () => {
                const unlocked = await unlock(summary);
                const note = unlocked && (await sessions.open(summary.id, unlocked.lock));
                if (selection) note?.revealSelection(selection);
                return note;
            }),
        lockNow: (id) => sessions.get(id)?.close(),
        getLockMenuItems: (id) =>
            notebook.summaries.get(id)?.isLocked
                ? [
                      { title: 'Change password', run: () => actions.setPassword(id) },
                      { title: 'Remove lock', run: () => actions.removeLock(id) },
                  ]
                : [{ title: 'Lock', run: () => actions.setPassword(id) }],

        duplicate: (id) =>
            attempt(async () => {
                if (sessions.get(id) && !(await sessions.get(id).save()))
                    throw new Error('The note could not be saved');
                if (notebook.summaries.has(id)) await notebook.duplicate(id);
                notify(notebook.summaries.has(id) ? 'Duplicated' : 'Nothing to duplicate yet');
            }),

        async setPassword(id) {
            const { salt, title } = notebook.summaries.get(id) ?? {};
            const onSubmit = (choices) => changeLock(id, () => locks.setPassword(id, choices));
            const titleShown = Boolean(salt && title);
            if (await present(SetPasswordSheet, { salt, titleShown, onSubmit }))
                notify(salt ? 'Password changed' : 'Note locked');
        },

        async removeLock(id) {
            const removed = await present(PasswordSheet, {
                title: 'Remove lock',
                message:
                    'This note and its history will open without a password, and its text will show in the list and in search.',
                label: 'Current password',
                verb: 'Remove lock',
                salt: notebook.summaries.get(id).salt,
                onPassword: (password) => changeLock(id, () => locks.remove(id, password)).then(() => true),
            });
            if (removed) notify('Lock removed');
        },

        async remove(id) {
            if ((sessions.get(id)?.flags ?? notebook.summaries.get(id)).readOnly) {
                const message = 'A read-only note can’t be deleted. Allow editing first, then delete it.';
                const offer = { title: 'This note is read-only', message, verb: 'Allow editing', look: 'main' };
                if (await present(ConfirmDialog, offer)) await setFlags(id, { readOnly: false });
                return;
            }
            const where = sync.state.value.enabled ? ' from all your devices' : '';
            const message = `Its text and its history will be erased${where}. This can’t be undone.`;
            if (!(await present(ConfirmDialog, { title: 'Delete note?', message, verb: 'Delete' }))) return;
            await attempt(async () => {
                await sessions.get(id)?.close();
                await notebook.remove(id);
            });
        },
    };
    return actions;
}

/** What can be done to a note from its row or its editor, each with its sheet or confirmation. */
export function useNoteActions() {
    const services = useServices();
    const overlays = useOverlays();
    const navigation = useNavigation();
    return useMemo(() => createNoteActions(services, overlays, navigation), [services, overlays, navigation]);
}
