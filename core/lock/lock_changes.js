// Changes to a note's lock, each inside a NoteTransaction whose keyring holds the keys that it needs.
import { createChangedElsewhereError, createDamagedNoteError } from '../errors.js';
import { findPasswordKey } from './keyring.js';
import { completeLock, decryptKeyPairs, isIncompleteLock, isLocked } from './lock.js';
import { createPlaintext } from './stored_text.js';

async function readKeyPairs({ crypto, keyring, note: { lock } }) {
    const passwordKey = findPasswordKey(keyring, lock);
    if (isLocked(lock) && !passwordKey) throw createChangedElsewhereError();
    const keyPairs = await decryptKeyPairs(crypto, lock, passwordKey);
    if (!keyPairs) throw createDamagedNoteError();
    return keyPairs;
}

/** Puts the note under the lock that `createNextLock(keyPairs)` returns. The text keeps its write id and its date. */
export async function changeNoteLock(transaction, createNextLock) {
    const keyPairs = await readKeyPairs(transaction);
    const text = transaction.isLive ? await transaction.readText() : null;
    await transaction.writeLock(await createNextLock(keyPairs));
    const history = await transaction.getHistory();
    await history.reattachVersions();
    if (text === null) return;
    await transaction.reencodeText(text);
    if (!transaction.isNewNote) await history.addVersion({ reason: 'lockChange', text: createPlaintext(text) });
}

/** Returns whether a locked note was last changed without its password, so that its first unlock must finish the job. */
export function needsCompletion({ lock, content }) {
    return isLocked(lock) && (isIncompleteLock(lock) || content.state === 'enveloped' || content.state === 'detached');
}

/** Makes such a note an ordinary locked note. Only a new key pair counts as a change of the lock. */
export async function completeLockedNote(transaction) {
    if (!needsCompletion(transaction.note)) return;
    const { crypto, keyring } = transaction;
    const keyPairs = await readKeyPairs(transaction);
    const text = await transaction.readText();
    const writeId = transaction.recordLocalWrite();
    const { lock } = transaction.note;
    if (isIncompleteLock(lock)) {
        const completedLock = await completeLock(crypto, lock, findPasswordKey(keyring, lock), keyPairs);
        if (lock.publicKeys.length === 0) completedLock.writeId = writeId;
        await transaction.replaceNote({ ...transaction.note, lock: completedLock });
    }
    await transaction.reencodeText(text);
}
