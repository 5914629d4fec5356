import { JOURNAL_LOCK_ID } from '../../core/notes/note.js';
import PasswordSheet from '../password_sheet.js';

const LOCK_NOTICES = {
    changed: 'The password was changed on another device. Enter the new one.',
    conflict: 'Two devices set different passwords, and the other device’s is the one that holds. Enter that one.',
};
const FORMER_ENTRY_NOTICE = 'This note was locked with the journal. Enter the password that the journal had then.';

/** Returns the actions that ask for an existing password. */
export function createUnlockActions({ locks, journalLock, biometricKeys }, { present }) {
    /** Resolves to the password key of `lock`, which a text was left under, or to undefined if the writer cancels. */
    function requestKey(lock) {
        return present(PasswordSheet, {
            title: 'One more password',
            message:
                'This text was written under another password, before the devices synced. Enter the password that the note had then.',
            verb: 'Unlock',
            salt: lock.salt,
            onPassword: (password) => locks.verifyPassword([lock], password),
        });
    }

    /** Resolves to whether the writer unlocked the journal. The password of the `entry` summary is accepted too. */
    async function unlockJournal(entry) {
        const { salt, lockNotice } = journalLock.summary;
        const unlockByBiometrics = (onProgress) => journalLock.unlockByBiometrics({ onProgress }).then(() => true);
        return present(PasswordSheet, {
            title: 'Locked journal',
            message: lockNotice && 'The journal’s password was last set on another device. Enter that one.',
            verb: 'Unlock',
            salt,
            onPassword: (password, onProgress) =>
                journalLock.unlock(password, { entryId: entry?.id, onProgress }).then(() => true),
            onBiometrics: biometricKeys.hasKey(JOURNAL_LOCK_ID) ? unlockByBiometrics : null,
        });
    }

    async function unlockEntry(summary) {
        const getKey = async () => journalLock.unlockedKeysBySalt.get((await locks.readLock(summary.id)).salt);
        const requestJournalKey = async (lock) => {
            const passwordKey = await requestKey(lock);
            if (passwordKey && lock.isJournalLock) await journalLock.unlockWithKey(passwordKey);
            return passwordKey;
        };
        if (!(await getKey()) && !journalLock.isUnlocked && !(await unlockJournal(summary))) return undefined;
        if (!(await getKey()) && !(await requestJournalKey(await locks.readLock(summary.id)))) return undefined;
        await locks.completeUnlock(summary.id, [...journalLock.unlockedKeysBySalt.values()], requestJournalKey);
        return getKey();
    }

    async function unlockNote({ id, title, lockNotice, hasJournalLock }) {
        const { salt } = await locks.readLock(id);
        return present(PasswordSheet, {
            title: title ?? 'Locked note',
            message: hasJournalLock ? FORMER_ENTRY_NOTICE : LOCK_NOTICES[lockNotice],
            verb: 'Unlock',
            salt,
            onPassword: (password) => locks.unlock(id, password, { remember: true, requestKey }),
            onBiometrics: biometricKeys.hasKey(id) ? () => locks.unlockByBiometrics(id, { requestKey }) : null,
        });
    }

    /** Resolves to `{ unlockedKeys }`, after asking for the password if there is one, or to null if the writer cancels. */
    async function unlock(summary) {
        if (!summary.isLocked) return { unlockedKeys: null };
        const unlockedKeys = await (journalLock.protects(summary) ? unlockEntry(summary) : unlockNote(summary));
        return unlockedKeys ? { unlockedKeys } : null;
    }

    return { requestKey, unlockJournal, unlock };
}
