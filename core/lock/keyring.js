// A keyring is an array of password keys.
import { UserFacingError } from '../errors.js';

export const findPasswordKey = (keyring, { salt }) => keyring.find((passwordKey) => passwordKey.salt === salt);

export const createKeyring = (passwordKey) => (passwordKey ? [passwordKey] : []);

/** A text is stored under `lock`, whose password key was not supplied. */
export class MissingKeyError extends UserFacingError {
    constructor(lock) {
        super('missing-key', 'That text is under another password, which is needed to go on.');
        this.lock = lock;
    }
}

/**
 * Runs `task` until it no longer throws a MissingKeyError. Each time that it does, `requestKey(lock)` is asked for the
 * password key, which is added to `keyring`. If there is no `requestKey`, or it gives no key, the error is rethrown.
 */
export async function runWithRequestedKeys(keyring, requestKey, task) {
    for (;;) {
        try {
            return await task();
        } catch (error) {
            const passwordKey = error instanceof MissingKeyError && (await requestKey?.(error.lock));
            if (!passwordKey) throw error;
            keyring.push(passwordKey);
        }
    }
}
