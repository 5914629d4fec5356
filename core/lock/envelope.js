// Encryption to a public key, which needs no password. An envelope is `{ keyHeader, iv, cipher }`, all in base64.
import { decryptString, encryptString, expandSecret, importAesKey, isCiphertext } from './cipher.js';

const CURVE = { name: 'ECDH', namedCurve: 'P-256' };

const generateKeyPair = ({ subtle }) => subtle.generateKey(CURVE, true, ['deriveBits']);

async function exportKey(crypto, format, key) {
    return crypto.toBase64(new Uint8Array(await crypto.subtle.exportKey(format, key)));
}

async function deriveSharedKey(crypto, privateKey, publicKey) {
    const peerKey = await crypto.subtle.importKey('raw', crypto.fromBase64(publicKey), CURVE, true, []);
    const secret = await crypto.subtle.deriveBits({ name: 'ECDH', public: peerKey }, privateKey, 256);
    return importAesKey(crypto, await expandSecret(crypto, secret, 'history'));
}

export async function createKeyPair(crypto) {
    const { publicKey, privateKey } = await generateKeyPair(crypto);
    return {
        publicKey: await exportKey(crypto, 'raw', publicKey),
        privateKey: await exportKey(crypto, 'pkcs8', privateKey),
    };
}

async function createEnvelopeKey(crypto, publicKey) {
    const ephemeralPair = await generateKeyPair(crypto);
    const keyHeader = { publicKey, ephemeralKey: await exportKey(crypto, 'raw', ephemeralPair.publicKey) };
    return { keyHeader, key: await deriveSharedKey(crypto, ephemeralPair.privateKey, publicKey) };
}

/**
 * Calls that pass the same Map as `envelopeKeys` share one key agreement for each `publicKey`.
 * The Map's keys decrypt those envelopes, so it must not outlive the transaction that holds their plaintext.
 */
export async function encryptEnvelope(crypto, publicKey, text, envelopeKeys = new Map()) {
    if (!envelopeKeys.has(publicKey)) envelopeKeys.set(publicKey, await createEnvelopeKey(crypto, publicKey));
    const { keyHeader, key } = envelopeKeys.get(publicKey);
    return { keyHeader, ...(await encryptString(crypto, key, text)) };
}

/** Returns the text in `envelope`, or null if it is corrupt. `privateKey` belongs to `envelope.keyHeader.publicKey`. */
export async function decryptEnvelope(crypto, privateKey, envelope) {
    const importedKey = await crypto.subtle.importKey('pkcs8', crypto.fromBase64(privateKey), CURVE, true, [
        'deriveBits',
    ]);
    return decryptString(crypto, await deriveSharedKey(crypto, importedKey, envelope.keyHeader.ephemeralKey), envelope);
}

export function isEnvelope(value) {
    return (
        isCiphertext(value) &&
        typeof value.keyHeader?.publicKey === 'string' &&
        typeof value.keyHeader.ephemeralKey === 'string'
    );
}
