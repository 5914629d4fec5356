import { useOverlays } from '../contexts/overlay_context.js';
import { useServices } from '../contexts/services_context.js';
import PasswordSheet from './password_sheet.js';

/** Gives `{ lock }` for a version of an open note, asking if it has a password of its own. Null if the writer gives up. */
export function useVersionLock(note) {
    const { locks } = useServices();
    const { present } = useOverlays();
    return async ({ keys }) => {
        if (!keys) return { lock: note.unlockedKeys };
        const lock = await present(PasswordSheet, {
            title: 'Locked version',
            message: 'This text is under the password that the note had when it was written.',
            verb: 'Unlock',
            salt: keys.salt,
            onPassword: (password) => locks.tryPassword(keys, password),
        });
        return lock ? { lock } : null;
    };
}
