// A text as it is stored under a lock: a note's content, a version or a merge base. By `state`:
//   plaintext   `body`
//   encrypted   `iv` and `cipher`, under the lock's password key
//   enveloped   an envelope to one of the lock's public keys
//   detached    `text` is stored under `lock`, which the note no longer has
import { createDamagedNoteError } from '../errors.js';
import { decryptString, encryptString, isCiphertext, utf8 } from './cipher.js';
import { decryptEnvelope, encryptEnvelope, isEnvelope } from './envelope.js';
import { findPasswordKey, MissingKeyError } from './keyring.js';
import { decryptKeyPairs, isLocked, isValidLock } from './lock.js';

const GCM_TAG_BYTES = 16;

export const createPlaintext = (body) => ({ state: 'plaintext', body });

export function isValidStoredText(text) {
    if (text?.state === 'plaintext') return typeof text.body === 'string';
    if (text?.state === 'encrypted') return isCiphertext(text);
    if (text?.state === 'enveloped') return isEnvelope(text);
    return text?.state === 'detached' && isValidLock(text.lock) && isValidStoredText(text.text);
}

/** Returns the innermost `text`, and the `lock` that it is stored under. */
export const unwrapText = (text, lock) =>
    text.state === 'detached' ? unwrapText(text.text, text.lock) : { text, lock };

/** Returns the UTF-8 length of the text. */
export function getByteLength(storedText) {
    const { body, cipher } = unwrapText(storedText).text;
    if (cipher === undefined) return utf8(body).length;
    const paddingLength = cipher.endsWith('==') ? 2 : cipher.endsWith('=') ? 1 : 0;
    return Math.floor(((cipher.length - paddingLength) * 3) / 4) - GCM_TAG_BYTES;
}

/** Returns true if two texts are known to be equal without decrypting them. */
export function isSameStoredText(a, b) {
    const [first, second] = [unwrapText(a).text, unwrapText(b).text];
    return first.state === second.state && first.body === second.body && first.cipher === second.cipher;
}

/** Returns the text. Throws a MissingKeyError if `keyring` lacks its key, and a 'damaged' error if it is corrupt. */
export async function decryptText(crypto, storedText, outerLock, keyring) {
    const { text, lock } = unwrapText(storedText, outerLock);
    if (text.state === 'plaintext') return text.body;
    const passwordKey = findPasswordKey(keyring, lock);
    if (isLocked(lock) && !passwordKey) throw new MissingKeyError(lock);
    let body;
    if (text.state === 'encrypted') {
        body = passwordKey && (await decryptString(crypto, passwordKey.aesKey, text));
    } else {
        const keyPairs = await decryptKeyPairs(crypto, lock, passwordKey);
        const privateKey = keyPairs?.privateKeys[lock.publicKeys.indexOf(text.keyHeader.publicKey)];
        body = privateKey && (await decryptEnvelope(crypto, privateKey, text));
    }
    if (typeof body !== 'string') throw createDamagedNoteError();
    return body;
}

/** Stores `body` under `lock`: under its password key if `keyring` has that, and otherwise to its newest public key. */
export async function encryptText(crypto, body, lock, keyring = [], envelopeKeys) {
    if (!isLocked(lock)) return createPlaintext(body);
    const passwordKey = findPasswordKey(keyring, lock);
    return passwordKey
        ? { state: 'encrypted', ...(await encryptString(crypto, passwordKey.aesKey, body)) }
        : { state: 'enveloped', ...(await encryptEnvelope(crypto, lock.publicKeys.at(-1), body, envelopeKeys)) };
}

/**
 * Returns `storedText`, which is under `fromLock`, in a form that is valid under `toLock`. A text that `keyring`
 * can't decrypt stays under its own lock. With `isDurable`, the result also stays valid when the password changes.
 */
export async function moveText(crypto, storedText, { fromLock, toLock, keyring, isDurable = false, envelopeKeys }) {
    const { text, lock } = unwrapText(storedText, fromLock);
    if (text.state === 'encrypted' && lock.salt === toLock.salt && !isDurable) return text;
    if (text.state === 'enveloped' && isLocked(toLock) && toLock.publicKeys.includes(text.keyHeader.publicKey))
        return text;
    const hasNoPublicKey = isLocked(toLock) && toLock.publicKeys.length === 0;
    if (hasNoPublicKey && text.state !== 'plaintext') return { state: 'detached', lock, text };
    const body = await decryptText(crypto, text, lock, keyring).catch(ignoreUnreadableText);
    return body === null
        ? { state: 'detached', lock, text }
        : encryptText(crypto, body, toLock, isDurable ? [] : keyring, envelopeKeys);
}

/** A rejection handler that returns null for a text that is damaged or whose key is missing. */
export function ignoreUnreadableText(error) {
    if (error.code !== 'damaged' && !(error instanceof MissingKeyError)) throw error;
    return null;
}
