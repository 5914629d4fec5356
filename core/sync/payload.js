import { decrypt, encrypt, IV_BYTES, utf8 } from '../lock/cipher.js';
import { isNote } from '../notebook/note.js';

const PAYLOAD_FORMAT = 1;

/** Base64 of a fresh IV and the sealed note. The id is associated data, so a payload fits no other record. */
export async function sealPayload(crypto, key, note) {
    const iv = crypto.randomBytes(IV_BYTES);
    const json = JSON.stringify({ format: PAYLOAD_FORMAT, note });
    const sealed = await encrypt(crypto, key, { iv, additionalData: utf8(note.id) }, json);
    const bytes = new Uint8Array(IV_BYTES + sealed.length);
    bytes.set(iv);
    bytes.set(sealed, IV_BYTES);
    return crypto.toBase64(bytes);
}

/** The note in a record, or null where it won't open or has another format. */
export async function openPayload(crypto, key, { id, payload }) {
    try {
        const bytes = crypto.fromBase64(payload);
        const parameters = { iv: bytes.subarray(0, IV_BYTES), additionalData: utf8(id) };
        const { format, note } = JSON.parse(await decrypt(crypto, key, parameters, bytes.subarray(IV_BYTES)));
        return format === PAYLOAD_FORMAT && isNote(note) && note.id === id ? note : null;
    } catch {
        return null;
    }
}
