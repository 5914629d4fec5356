// An open lock is `{ salt, bits, key, publicKeys, privateKeys }`. It lives in memory only.
import { createDamagedNoteError, UserFacingError } from '../errors.js';
import { deriveBits, importAesKey, openBox, sealBox, utf8 } from './cipher.js';
import { createEnvelope, createHistoryPair, envelopeKey } from './history_keys.js';

const ROUNDS = 200_000;
const SALT_BYTES = 16;
const SHORTEST_PASSWORD = 4;

export function checkNewPassword(password, confirmation) {
    if ([...password.normalize('NFC')].length < SHORTEST_PASSWORD) {
        throw new UserFacingError('short', `Password is too short: use at least ${SHORTEST_PASSWORD} characters`);
    }
    if (password.normalize('NFC') !== confirmation.normalize('NFC'))
        throw new UserFacingError('mismatch', 'Passwords do not match');
}

export function passwordBits(crypto, password, salt) {
    const algorithm = { name: 'PBKDF2', salt: crypto.fromBase64(salt), iterations: ROUNDS };
    return deriveBits(crypto, utf8(password.normalize('NFC')), algorithm);
}

export async function withNewPair(crypto, { publicKeys = [], privateKeys = [] }) {
    const { publicKey, privateKey } = await createHistoryPair(crypto);
    return { publicKeys: [...publicKeys, publicKey], privateKeys: [...privateKeys, privateKey] };
}

/** A lock under a new password. It inherits `earlier` history keys, so that older versions still open. */
export async function createLock(crypto, password, earlier) {
    const salt = crypto.toBase64(crypto.randomBytes(SALT_BYTES));
    const bits = await passwordBits(crypto, password, salt);
    return { salt, bits, key: await importAesKey(crypto, bits), ...(await withNewPair(crypto, earlier)) };
}

/** Opens stored keys with derived bits. Null means that the bits are wrong. */
export async function openLock(crypto, { salt, publicKeys, sealedKeys }, bits) {
    const key = await importAesKey(crypto, bits);
    const opened = await openBox(crypto, key, sealedKeys);
    // A duplicate carries its source's sealed keys only to tell a right password; it lists none as its own.
    return opened && { salt, bits, key, publicKeys, privateKeys: JSON.parse(opened).slice(0, publicKeys.length) };
}

/** The stored fields of a locked text. */
export async function sealBody(crypto, { salt, key, publicKeys, privateKeys }, text) {
    const [body, sealedKeys] = await Promise.all([
        sealBox(crypto, key, text),
        sealBox(crypto, key, JSON.stringify(privateKeys)),
    ]);
    return { ...body, salt, publicKeys, sealedKeys };
}

/** Locks a text without the password, by sealing it to the newest history key in `stored`. */
export async function sealBodyUnattended(crypto, { salt, publicKeys, sealedKeys }, text) {
    const { key, address } = await createEnvelope(crypto, publicKeys.at(-1));
    return { ...(await sealBox(crypto, key, text)), address, salt, publicKeys, sealedKeys };
}

export async function openBody(crypto, lock, content) {
    const key = content.address ? await envelopeKey(crypto, lock, content.address) : lock.key;
    const text = await openBox(crypto, key, content);
    if (text === null) throw createDamagedNoteError();
    return text;
}
