import { createLock, openBody, openLock, passwordBits, withNewPair } from '../lock/lock.js';
import { createChangedElsewhereError, UserFacingError } from '../errors.js';
import { Attempts } from './attempts.js';
import { BiometricKeys } from './biometric_keys.js';
import { isLocked } from './note.js';

/** Sets, opens, changes and removes the locks on notes. */
export class Locks {
    #services;

    constructor(services) {
        this.#services = services;
        this.attempts = new Attempts(services);
        this.biometricKeys = new BiometricKeys(services);
    }

    /** Opens a note's or a version's stored keys with a password. Every sheet that takes one comes through here. */
    async tryPassword(keys, password) {
        const { crypto, store } = this.#services;
        if (this.attempts.waitLeft(keys.salt) > 0) throw new UserFacingError('wait', 'Too many attempts');
        const lock = await openLock(crypto, keys, await passwordBits(crypto, password, keys.salt));
        if (!lock) {
            this.attempts.fail(keys.salt);
            await store.flush();
            throw new UserFacingError('wrong-password', 'Incorrect password');
        }
        this.attempts.succeed(keys.salt);
        return lock;
    }

    /** The note's open lock. With `remember`, biometrics will open it next time, if they are turned on. */
    async unlock(id, password, { remember = false } = {}) {
        const content = await this.#lockedContent(id);
        const lock = await this.#complete(id, content, await this.tryPassword(content, password));
        if (remember) await this.biometricKeys.keep(id, lock);
        return lock;
    }

    async unlockByBiometrics(id) {
        const bits = await this.biometricKeys.recall(id);
        const content = await this.#lockedContent(id);
        const lock = bits && (await openLock(this.#services.crypto, content, bits));
        if (lock) return this.#complete(id, content, lock);
        if (bits) await this.biometricKeys.forget(id);
        throw new UserFacingError('biometrics', 'Biometrics didn’t unlock this note. Enter its password.');
    }

    /** Locks a note, or changes its `currentPassword`. Returns the new open lock. */
    async setPassword(id, { password, showTitle, currentPassword, onProgress }) {
        const { crypto, notebook, versions, store } = this.#services;
        const current = notebook.summaries.get(id).salt && (await this.unlock(id, currentPassword));
        if (current) await versions.sweep(id, { lock: current, onProgress });
        const lock = await this.#relock(id, current, (keys) => createLock(crypto, password, keys), showTitle);
        await versions.sweep(id, { onProgress });
        await store.flush();
        await this.biometricKeys.keep(id, lock);
        return lock;
    }

    async remove(id, password) {
        const current = await this.unlock(id, password);
        await this.#services.versions.sweep(id, { lock: current });
        await this.#relock(id, current, () => null);
    }

    async #lockedContent(id) {
        const { content } = await this.#services.notebook.read(id);
        if (!isLocked(content) || content.deleted) throw createChangedElsewhereError();
        return content;
    }

    /** A duplicate has no history keys yet, and a revived note's text is not under its password yet. */
    #complete(id, content, lock) {
        if (!content.address && content.publicKeys.length > 0) return lock;
        return this.#relock(id, lock, async (keys) => ({
            ...lock,
            ...(await withNewPair(this.#services.crypto, keys)),
        }));
    }

    /** Puts the note's text under the lock that `nextLock` makes from its history keys, in one write. */
    #relock(id, current, nextLock, showTitle) {
        const { notebook, crypto } = this.#services;
        return notebook.update(id, async (entry) => {
            const { content, flags } = entry.note;
            if (content.salt !== current?.salt || content.deleted) throw createChangedElsewhereError();
            const keys = current ? await openLock(crypto, content, current.bits) : content;
            const body = current ? await openBody(crypto, keys, content) : content.body;
            const lock = await nextLock(keys);
            const { copies, updatedAt } = content;
            const wasSent = !entry.local.unsent;
            showTitle ??= content.title !== undefined;
            await entry.write(await notebook.compose(body, { flags, lock, keys, showTitle, copies, updatedAt }));
            // The merge base must not stay under a password that the note no longer has.
            if (wasSent && current) await entry.addVersion({ body }, 'base');
            if (lock?.salt !== content.salt) await entry.addVersion({ body }, 'lockChange', lock);
            return lock;
        });
    }
}
