// The primitives that locks and sync share.
// `crypto` is `{ subtle, randomBytes, randomId, toBase64, fromBase64, decodeUtf8 }`.
export const IV_BYTES = 12;

const encoder = new TextEncoder();

export const utf8 = (text) => encoder.encode(text);

export function importAesKey({ subtle }, bits) {
    return subtle.importKey('raw', bits, { name: 'AES-GCM' }, false, ['encrypt', 'decrypt']);
}

/** 256 bits from `secret`, by PBKDF2 or HKDF on SHA-256. */
export async function deriveBits({ subtle }, secret, algorithm) {
    const key = await subtle.importKey('raw', secret, { name: algorithm.name }, false, ['deriveBits']);
    return new Uint8Array(await subtle.deriveBits({ ...algorithm, hash: 'SHA-256' }, key, 256));
}

export function expandSecret(crypto, secret, purpose) {
    return deriveBits(crypto, secret, { name: 'HKDF', salt: utf8('bareleaf'), info: utf8(purpose) });
}

/** AES-256-GCM: the ciphertext, then its 16-byte tag. `parameters` is `{ iv, additionalData? }`. */
export async function encrypt({ subtle }, key, parameters, text) {
    return new Uint8Array(await subtle.encrypt({ name: 'AES-GCM', ...parameters }, key, utf8(text)));
}

/**
 * Returns the text in `bytes`, or null if the key is wrong or the ciphertext is corrupt. Any other failure throws.
 * The libraries don't name their errors alike, so a failure is classified by whether a known ciphertext still decrypts.
 */
export async function decrypt(crypto, key, parameters, bytes) {
    const decryptBytes = (options, data) => crypto.subtle.decrypt({ name: 'AES-GCM', ...options }, key, data);
    const plaintext = await decryptBytes(parameters, bytes).catch(async () => {
        const probeParameters = { iv: crypto.randomBytes(IV_BYTES) };
        await decryptBytes(probeParameters, await encrypt(crypto, key, probeParameters, 'probe'));
        return decryptBytes(parameters, bytes).catch(() => null);
    });
    return plaintext && crypto.decodeUtf8(plaintext);
}

/** Returns the bytes of `base64`, or no bytes if it is malformed, so that it fails as a corrupt ciphertext does. */
export function decodeCiphertext(crypto, base64) {
    try {
        return crypto.fromBase64(base64);
    } catch {
        return new Uint8Array(0);
    }
}

/** Returns `{ iv, cipher }` in base64, with a new IV. */
export async function encryptString(crypto, key, text) {
    const iv = crypto.randomBytes(IV_BYTES);
    return { iv: crypto.toBase64(iv), cipher: crypto.toBase64(await encrypt(crypto, key, { iv }, text)) };
}

/** The inverse of `encryptString`, with the results of `decrypt`. */
export function decryptString(crypto, key, { iv, cipher }) {
    return decrypt(crypto, key, { iv: decodeCiphertext(crypto, iv) }, decodeCiphertext(crypto, cipher));
}

export const isCiphertext = (value) => typeof value?.iv === 'string' && typeof value.cipher === 'string';
