// A note's lock holds the key pairs that its versions are encrypted to. `publicKeys` are never secret. By `state`:
//   unlocked    `privateKeys` is plaintext
//   locked      `encryptedKeys` holds the private keys, under the password key of `salt`
//   delegated   it was set without the password: `encryptedKeys` is an envelope to `parent`, a lock with the same salt
import { decryptString, encryptString, isCiphertext } from './cipher.js';
import { createKeyPair, decryptEnvelope, encryptEnvelope, isEnvelope } from './envelope.js';

export const NO_KEY_PAIRS = { publicKeys: [], privateKeys: [] };

export const isLocked = (lock) => lock.state !== 'unlocked';

const isStringArray = (value) => Array.isArray(value) && value.every((item) => typeof item === 'string');

export function isValidLock(lock) {
    if (!isStringArray(lock?.publicKeys)) return false;
    if (lock.state === 'unlocked') return isStringArray(lock.privateKeys) && lock.salt === undefined;
    if (typeof lock.salt !== 'string') return false;
    if (lock.state === 'locked') return isCiphertext(lock.encryptedKeys);
    return (
        lock.state === 'delegated' &&
        isEnvelope(lock.encryptedKeys) &&
        lock.parent?.state === 'locked' &&
        isValidLock(lock.parent)
    );
}

/** Returns whether `lock` inherited the key pairs of `earlierLock`, and so opens what was encrypted to them. */
export function inheritsKeyPairs(lock, earlierLock) {
    return earlierLock.publicKeys.every((publicKey) => lock.publicKeys.includes(publicKey));
}

async function addKeyPair(crypto, { publicKeys, privateKeys }) {
    const { publicKey, privateKey } = await createKeyPair(crypto);
    return { publicKeys: [...publicKeys, publicKey], privateKeysJson: JSON.stringify([...privateKeys, privateKey]) };
}

export const createUnlockedLock = ({ publicKeys, privateKeys }) => ({ state: 'unlocked', publicKeys, privateKeys });

/** Returns a lock under `passwordKey` with a new key pair. It inherits `keyPairs`, so that older versions still open. */
export async function createLock(crypto, passwordKey, keyPairs) {
    const { publicKeys, privateKeysJson } = await addKeyPair(crypto, keyPairs);
    const encryptedKeys = await encryptString(crypto, passwordKey.aesKey, privateKeysJson);
    return { state: 'locked', salt: passwordKey.salt, publicKeys, encryptedKeys };
}

/** As `createLock`, under the password of the locked `parent`, without knowing that password. */
export async function createDelegatedLock(crypto, parent, keyPairs) {
    const { publicKeys, privateKeysJson } = await addKeyPair(crypto, keyPairs);
    const encryptedKeys = await encryptEnvelope(crypto, parent.publicKeys.at(-1), privateKeysJson);
    return { state: 'delegated', salt: parent.salt, publicKeys, encryptedKeys, parent };
}

/** Returns a lock with the same password and no key pairs, so that removing one lock can't expose the other's history. */
export function duplicateLock(lock) {
    return isLocked(lock) ? { ...lock, publicKeys: [] } : createUnlockedLock(NO_KEY_PAIRS);
}

async function decryptPrivateKeys(crypto, lock, passwordKey) {
    if (lock.state === 'locked') return decryptString(crypto, passwordKey.aesKey, lock.encryptedKeys);
    const parentPairs = await decryptKeyPairs(crypto, lock.parent, passwordKey);
    return parentPairs && decryptEnvelope(crypto, parentPairs.privateKeys.at(-1), lock.encryptedKeys);
}

/** Returns the lock's `{ publicKeys, privateKeys }`, or null if `passwordKey` is wrong. */
export async function decryptKeyPairs(crypto, lock, passwordKey) {
    if (!isLocked(lock)) return lock;
    const { publicKeys } = lock;
    const json = await decryptPrivateKeys(crypto, lock, passwordKey);
    // A duplicate carries its source's encrypted keys only to verify the password. It lists none as its own.
    return json && { publicKeys, privateKeys: JSON.parse(json).slice(0, publicKeys.length) };
}

/** Returns whether `lock` was made without its password, and needs `completeLock` at its first unlock. */
export const isIncompleteLock = (lock) =>
    lock.state === 'delegated' || (isLocked(lock) && lock.publicKeys.length === 0);

/** Returns the ordinary lock that an incomplete `lock` stands for. */
export async function completeLock(crypto, { parent, ...lock }, passwordKey, keyPairs) {
    if (keyPairs.publicKeys.length === 0) return { ...lock, ...(await createLock(crypto, passwordKey, keyPairs)) };
    const encryptedKeys = await encryptString(crypto, passwordKey.aesKey, JSON.stringify(keyPairs.privateKeys));
    return { ...lock, state: 'locked', encryptedKeys };
}
