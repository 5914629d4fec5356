// The primitives that locks and sync share. `crypto` is `{ subtle, randomBytes, randomId, toBase64, fromBase64 }`.
export const IV_BYTES = 12;

const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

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

export async function decrypt({ subtle }, key, parameters, bytes) {
    return decoder.decode(await subtle.decrypt({ name: 'AES-GCM', ...parameters }, key, bytes));
}

/** A box is `{ iv, cipher }` in base64, with a fresh IV. */
export async function sealBox(crypto, key, text) {
    const iv = crypto.randomBytes(IV_BYTES);
    return { iv: crypto.toBase64(iv), cipher: crypto.toBase64(await encrypt(crypto, key, { iv }, text)) };
}

/** The text in a box, or null. A wrong key and a damaged box look alike, and each library names the error differently. */
export async function openBox(crypto, key, box) {
    try {
        return await decrypt(crypto, key, { iv: crypto.fromBase64(box.iv) }, crypto.fromBase64(box.cipher));
    } catch {
        return null;
    }
}
