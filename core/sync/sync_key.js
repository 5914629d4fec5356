import { base32crockford, base64urlnopad } from '@scure/base';
import { expandSecret, importAesKey } from '../lock/cipher.js';
import { UserFacingError } from '../errors.js';

const KEY_BYTES = 16;
const CHECK_BYTES = 4;
const KEY_LENGTH = 32;

async function spell({ subtle }, bytes) {
    const check = new Uint8Array(await subtle.digest('SHA-256', bytes)).slice(0, CHECK_BYTES);
    return base32crockford
        .encode(Uint8Array.of(...bytes, ...check))
        .match(/.{4}/g)
        .join('-');
}

export const createSyncKey = (crypto) => spell(crypto, crypto.randomBytes(KEY_BYTES));

/** Reads a key as people type it. Gives its tidy spelling, the `secret` for the server, and the `cipherKey` that stays here. */
export async function readSyncKey(crypto, typed) {
    const letters = typed
        .slice(0, 1000)
        .normalize('NFKC')
        .replace(/[\s\p{Dash}\p{Default_Ignorable_Code_Point}]/gu, '')
        .toUpperCase()
        .replaceAll('O', '0')
        .replace(/[IL]/g, '1');
    if (letters.length !== KEY_LENGTH) {
        const count = `it should have ${KEY_LENGTH} letters and digits, not ${letters.length}`;
        throw new UserFacingError(
            'key',
            letters ? `This sync key has a typo: ${count}.` : 'Enter the sync key from your other device.',
        );
    }
    const bytes = /^[0-9A-TV-Z]+$/.test(letters) && base32crockford.decode(letters).slice(0, KEY_BYTES);
    const spelling = bytes && (await spell(crypto, bytes));
    if (!spelling || spelling.replaceAll('-', '') !== letters) {
        throw new UserFacingError('key', 'This sync key has a typo. Check it against your other device.');
    }
    return {
        spelling,
        secret: base64urlnopad.encode(await expandSecret(crypto, bytes, 'sync secret')),
        cipherKey: await importAesKey(crypto, await expandSecret(crypto, bytes, 'sync cipher')),
    };
}
