// A password key is `{ salt, bits, aesKey }`. It lives in memory only.
import { UserFacingError } from '../errors.js';
import { deriveBits, importAesKey, utf8 } from './cipher.js';

const ITERATION_COUNT = 200_000;
const SALT_BYTES = 16;
const MIN_PASSWORD_LENGTH = 4;

export function checkNewPassword(password, confirmation) {
    if ([...password.normalize('NFC')].length < MIN_PASSWORD_LENGTH) {
        throw new UserFacingError('short', `Password is too short: use at least ${MIN_PASSWORD_LENGTH} characters`);
    }
    if (password.normalize('NFC') !== confirmation.normalize('NFC')) {
        throw new UserFacingError('mismatch', 'Passwords do not match');
    }
}

export async function importPasswordKey(crypto, salt, bits) {
    return { salt, bits, aesKey: await importAesKey(crypto, bits) };
}

export async function derivePasswordKey(crypto, password, salt) {
    const algorithm = { name: 'PBKDF2', salt: crypto.fromBase64(salt), iterations: ITERATION_COUNT };
    return importPasswordKey(crypto, salt, await deriveBits(crypto, utf8(password.normalize('NFC')), algorithm));
}

/** Derives a key for a new password, under a new salt. */
export function createPasswordKey(crypto, password) {
    return derivePasswordKey(crypto, password, crypto.toBase64(crypto.randomBytes(SALT_BYTES)));
}
