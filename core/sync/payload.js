import { decrypt, encrypt, IV_BYTES, utf8 } from '../lock/cipher.js';
import { isNote } from '../notebook/note.js';

const PAYLOAD_FORMAT = 1;

/** Returns base64 of a random IV followed by the ciphertext. `id` is associated data, which binds it to one record. */
export async function encryptPayload(crypto, key, id, noteJson) {
    const iv = crypto.randomBytes(IV_BYTES);
    const plaintext = `{"format":${PAYLOAD_FORMAT},"note":${noteJson}}`;
    const ciphertext = await encrypt(crypto, key, { iv, additionalData: utf8(id) }, plaintext);
    const bytes = new Uint8Array(IV_BYTES + ciphertext.length);
    bytes.set(iv);
    bytes.set(ciphertext, IV_BYTES);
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
