// Versions are sealed to a public key, so that sealing needs no password. Keys travel as base64.
import { expandSecret, importAesKey } from './cipher.js';

const CURVE = { name: 'ECDH', namedCurve: 'P-256' };

const generate = ({ subtle }) => subtle.generateKey(CURVE, true, ['deriveBits']);
const exportKey = async (crypto, form, key) =>
    crypto.toBase64(new Uint8Array(await crypto.subtle.exportKey(form, key)));

async function agree(crypto, privateKey, publicKey) {
    const peer = await crypto.subtle.importKey('raw', crypto.fromBase64(publicKey), CURVE, true, []);
    const secret = await crypto.subtle.deriveBits({ name: 'ECDH', public: peer }, privateKey, 256);
    return importAesKey(crypto, await expandSecret(crypto, secret, 'history'));
}

export async function createHistoryPair(crypto) {
    const pair = await generate(crypto);
    return {
        publicKey: await exportKey(crypto, 'raw', pair.publicKey),
        privateKey: await exportKey(crypto, 'pkcs8', pair.privateKey),
    };
}

/** A one-off AES key, and the address `{ to, from }` with which the private half of `to` finds it again. */
export async function createEnvelope(crypto, to) {
    const ephemeral = await generate(crypto);
    const from = await exportKey(crypto, 'raw', ephemeral.publicKey);
    return { key: await agree(crypto, ephemeral.privateKey, to), address: { to, from } };
}

/** The AES key of an envelope, or null where these pairs don't open it. */
export async function envelopeKey(crypto, { publicKeys, privateKeys }, { to, from }) {
    try {
        const encoded = crypto.fromBase64(privateKeys[publicKeys.indexOf(to)]);
        return await agree(crypto, await crypto.subtle.importKey('pkcs8', encoded, CURVE, true, ['deriveBits']), from);
    } catch {
        return null;
    }
}
