import { createChangedElsewhereError, UserFacingError } from '../errors.js';
import { createKeyring, runWithRequestedKeys } from './keyring.js';
import { createLock, createUnlockedLock, decryptKeyPairs, isLocked } from './lock.js';
import { changeNoteLock, completeLockedNote } from './lock_changes.js';
import { createPasswordKey, derivePasswordKey, importPasswordKey } from './password_key.js';

/**
 * Sets, opens, changes and removes the locks on notes. Where another device left a note's text under an earlier
 * password, the `requestKey(lock)` option is asked for that password's key.
 */
export class Locks {
    #dependencies;

    /** `onUnlock` and `onLockRemoved` each get the note's transaction, to add any work that follows from those events. */
    constructor({ biometricKeys, crypto, diagnostics, notebook, throttle, versions, onUnlock, onLockRemoved }) {
        this.#dependencies = {
            biometricKeys,
            crypto,
            diagnostics,
            notebook,
            throttle,
            versions,
            onUnlock,
            onLockRemoved,
        };
    }

    /** Returns the key of the first of `locks` that `password` opens. Every typed password is checked here. */
    async verifyPassword(locks, password) {
        const { crypto, throttle } = this.#dependencies;
        if (password === '') throw new UserFacingError('empty-password', 'Enter the password');
        if (locks.some(({ salt }) => throttle.getRemainingLockout(salt) > 0))
            throw new UserFacingError('wait', 'Too many attempts');
        for (const lock of locks) {
            const passwordKey = await derivePasswordKey(crypto, password, lock.salt);
            if (!(await decryptKeyPairs(crypto, lock, passwordKey))) continue;
            throttle.resetFailures(lock.salt);
            return passwordKey;
        }
        await Promise.all(locks.map(({ salt }) => throttle.recordFailure(salt)));
        throw new UserFacingError('wrong-password', 'Incorrect password');
    }

    /** Returns the key that the biometric check releases for note `id`, whose lock is `lock`. */
    async verifyBiometrics(id, lock) {
        const { biometricKeys, crypto, throttle } = this.#dependencies;
        const bits = await biometricKeys.readKeyBits(id);
        const passwordKey = bits && (await importPasswordKey(crypto, lock.salt, bits));
        if (passwordKey && (await decryptKeyPairs(crypto, lock, passwordKey))) {
            throttle.resetFailures(lock.salt);
            return passwordKey;
        }
        if (bits) await biometricKeys.deleteKey(id);
        throw new UserFacingError('biometrics', 'Biometrics didn’t unlock this note. Enter its password.');
    }

    async readLock(id) {
        const { lock } = await this.#dependencies.notebook.readNote(id);
        if (!isLocked(lock)) throw createChangedElsewhereError();
        return lock;
    }

    /** Returns the note's password key. With `remember`, biometrics will open it next time, if they are turned on. */
    async unlock(id, password, { remember = false, requestKey } = {}) {
        const passwordKey = await this.verifyPassword([await this.readLock(id)], password);
        await this.completeUnlock(id, [passwordKey], requestKey);
        if (remember) await this.#dependencies.biometricKeys.storeKey(id, passwordKey);
        return passwordKey;
    }

    async unlockByBiometrics(id, { requestKey } = {}) {
        const passwordKey = await this.verifyBiometrics(id, await this.readLock(id));
        await this.completeUnlock(id, [passwordKey], requestKey);
        return passwordKey;
    }

    /** Finishes what was done to note `id` without its password. A failure is only logged, unless the text needs another key. */
    async completeUnlock(id, keyring, requestKey) {
        const { diagnostics, notebook, onUnlock } = this.#dependencies;
        const complete = async (transaction) => {
            await completeLockedNote(transaction);
            await (await transaction.getHistory()).reattachVersions();
            await onUnlock(transaction);
            transaction.lockNotice = undefined;
        };
        await this.#update(id, keyring, requestKey, complete).catch(async (error) => {
            if ((await notebook.readNote(id)).content.state === 'detached') throw error;
            diagnostics.recordError('locks.completeUnlock', error);
        });
    }

    /** Locks a note, or changes its `currentPassword`. Resolves to the new password key once everything is stored. */
    async setPassword(id, { password, showTitle, currentPassword, requestKey, onProgress }) {
        const { biometricKeys, crypto, notebook, versions } = this.#dependencies;
        const currentKey =
            notebook.summaries.get(id).isLocked &&
            (await this.verifyPassword([await this.readLock(id)], currentPassword));
        const passwordKey = await createPasswordKey(crypto, password);
        await this.#update(id, [...createKeyring(currentKey), passwordKey], requestKey, (transaction) => {
            transaction.writeFlags({ showTitle: showTitle ?? Boolean(currentKey && transaction.note.flags.showTitle) });
            return changeNoteLock(transaction, (keyPairs) => createLock(crypto, passwordKey, keyPairs));
        });
        await versions.encryptPlaintextVersions(id, onProgress).catch((cause) => {
            const message = 'The note is locked, but part of its history isn’t encrypted yet. Free some storage.';
            throw cause.code === 'storage-full' ? new UserFacingError('partly-locked', message, { cause }) : cause;
        });
        await biometricKeys.storeKey(id, passwordKey);
        return passwordKey;
    }

    async removeLock(id, password, { requestKey } = {}) {
        const passwordKey = await this.verifyPassword([await this.readLock(id)], password);
        await this.#update(id, [passwordKey], requestKey, async (transaction) => {
            await changeNoteLock(transaction, createUnlockedLock);
            await this.#dependencies.onLockRemoved(transaction);
        });
    }

    /** Shows or hides a locked note's title in the list. */
    setTitleShown(id, passwordKey, showTitle) {
        return this.#update(id, createKeyring(passwordKey), undefined, async (transaction) => {
            const text = await transaction.readText();
            transaction.writeFlags({ showTitle });
            await transaction.reencodeText(text);
        });
    }

    #update(id, keyring, requestKey, change) {
        return runWithRequestedKeys(keyring, requestKey, () =>
            this.#dependencies.notebook.update(id, change, { keyring }),
        );
    }
}
