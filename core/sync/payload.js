import { parseJson } from '../json.js';
import { decodeCiphertext, decrypt, encrypt, IV_BYTES, utf8 } from '../lock/cipher.js';
import { isValidNote } from '../notes/note.js';
import { CURRENT_FORMAT, upgradeNote } from '../storage/migrations/migrations.js';

/** Returns `count` random IVs from one native call. Each may be used only once. */
export function createIvs(crypto, count) {
    const bytes = crypto.randomBytes(count * IV_BYTES);
    return Array.from({ length: count }, (_, index) => bytes.slice(index * IV_BYTES, (index + 1) * IV_BYTES));
}

/** Returns base64 of a random IV followed by the ciphertext. `id` is associated data, which binds it to one record. */
export async function encryptPayload(crypto, key, id, noteJson, iv = crypto.randomBytes(IV_BYTES)) {
    const plaintext = `{"format":${CURRENT_FORMAT},"note":${noteJson}}`;
    const ciphertext = await encrypt(crypto, key, { iv, additionalData: utf8(id) }, plaintext);
    const bytes = new Uint8Array(IV_BYTES + ciphertext.length);
    bytes.set(iv);
    bytes.set(ciphertext, IV_BYTES);
    return crypto.toBase64(bytes);
}

/** Returns note `id` from a decrypted payload, in the current format, or null. */
export function parsePayload(id, json) {
    const { note, format } = parseJson(json) ?? {};
    const upgradedNote = upgradeNote(note, format);
    return isValidNote(upgradedNote, id) ? upgradedNote : null;
}

/** Returns the note in a record, or null if it is corrupt, is under another key or has a newer format. */
export async function decryptPayload(crypto, key, { id, payload }) {
    const bytes = decodeCiphertext(crypto, payload);
    const parameters = { iv: bytes.subarray(0, IV_BYTES), additionalData: utf8(id) };
    return parsePayload(id, await decrypt(crypto, key, parameters, bytes.subarray(IV_BYTES)));
}
