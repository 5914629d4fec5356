import ConfirmDialog from '../confirm_dialog.js';
import PasswordSheet from '../password_sheet.js';
import SetPasswordSheet from '../set_password_sheet.js';

/** Returns the actions that set, change and remove the lock of a note or of the journal. */
export function createLockActions(
    { notebook, sessions, locks, journalLock },
    { present, notify, attempt },
    { requestKey },
) {
    /** An open note makes its own changes, so that they stay in order with its saves. */
    const changeLock = (id, change) => sessions.get(id)?.changeLock(change) ?? change();

    async function presentRemoveLock({ message, salt, removeLock }) {
        const onPassword = (password, onProgress) => removeLock(password, onProgress).then(() => true);
        const props = {
            title: 'Remove lock',
            message,
            label: 'Current password',
            verb: 'Remove lock',
            salt,
            onPassword,
        };
        if (await present(PasswordSheet, props)) notify('Lock removed');
    }

    async function setJournalPassword() {
        const salt = journalLock.isEnabled ? journalLock.summary.salt : undefined;
        const onSubmit = ({ currentPassword, password, onProgress }) =>
            salt
                ? journalLock.changePassword(currentPassword, password, onProgress)
                : journalLock.enable(password, onProgress);
        if (await present(SetPasswordSheet, { isJournal: true, salt, onSubmit }))
            notify(salt ? 'Password changed' : 'Journal locked');
    }

    function removeJournalLock() {
        return presentRemoveLock({
            message:
                'Every entry under this password, and its history, will open without it, and show in the list and in search.',
            salt: journalLock.summary.salt,
            removeLock: (password, onProgress) => journalLock.disable(password, onProgress),
        });
    }

    async function setPassword(id) {
        const { salt, title } = notebook.summaries.get(id) ?? {};
        const onSubmit = (choices) => changeLock(id, () => locks.setPassword(id, { ...choices, requestKey }));
        const isSet = await present(SetPasswordSheet, { salt, titleShown: Boolean(salt && title), onSubmit });
        if (isSet) notify(salt ? 'Password changed' : 'Note locked');
    }

    async function removeLock(id) {
        const summary = notebook.summaries.get(id);
        if (journalLock.protects(summary)) {
            const message =
                'This entry is locked with the rest of your journal. The lock can be removed for all entries at once.';
            const isAccepted = await present(ConfirmDialog, {
                title: 'Journal lock',
                message,
                verb: 'Continue',
                look: 'main',
            });
            return isAccepted ? removeJournalLock() : undefined;
        }
        return presentRemoveLock({
            message: journalLock.appliesTo(summary)
                ? 'This entry will open with the journal’s password, and no longer with its own.'
                : 'This note and its history will open without a password, and its text will show in the list and in search.',
            salt: summary.salt,
            removeLock: (password) => changeLock(id, () => locks.removeLock(id, password, { requestKey })),
        });
    }

    function setTitleShown(id, showTitle) {
        const { unlockedKeys } = sessions.get(id);
        return attempt(() =>
            changeLock(id, () => locks.setTitleShown(id, unlockedKeys, showTitle).then(() => unlockedKeys)),
        );
    }

    /** Returns the More menu's items for the lock of open note `id`. */
    function getLockMenuItems(id) {
        const summary = notebook.summaries.get(id);
        const isEntry = summary?.isLocked ? journalLock.protects(summary) : sessions.get(id)?.isLocked;
        if (isEntry) return [];
        if (!summary?.isLocked) return [{ title: 'Lock', run: () => setPassword(id) }];
        const isTitleShown = summary.title !== undefined;
        return [
            { title: 'Show title in list', checked: isTitleShown, run: () => setTitleShown(id, !isTitleShown) },
            { title: 'Change password', run: () => setPassword(id) },
            { title: 'Remove lock', run: () => removeLock(id) },
        ];
    }

    function lockNow(id) {
        sessions.get(id)?.close();
        journalLock.lockNow();
    }

    return { setPassword, removeLock, getLockMenuItems, lockNow, setJournalPassword, removeJournalLock };
}
