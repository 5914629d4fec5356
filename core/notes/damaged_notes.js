// Rebuilds a note whose record can't be read, from what else this device has of it.
import { UserFacingError } from '../errors.js';
import { isLocked } from '../lock/lock.js';
import { createPlaintext, ignoreUnreadableText, moveText } from '../lock/stored_text.js';
import { createEmptyNote, getStoredText, INITIAL_WRITE_ID, isLive } from './note.js';

/** Keeps the bytes of a corrupt record as a version, once `transaction` holds the note that replaces it. */
export async function keepDamagedBytes(transaction) {
    const { damage, note } = transaction;
    const canEncrypt = !isLocked(note.lock) || note.lock.publicKeys.length > 0;
    if (!damage.json || !canEncrypt || note.content.state === 'erased') return;
    await (await transaction.getHistory()).addVersion({ reason: 'damaged', text: createPlaintext(damage.json) });
}

/** Returns the newest stored text that can be read: a version or the merge base, or else the corrupt bytes. */
async function findNewestText(transaction) {
    const history = await transaction.getHistory();
    const base = await transaction.readBase();
    const baseText = base && isLive(base) ? getStoredText(base) : null;
    for (const { number, reason } of [...history.entries].reverse()) {
        const version = reason !== 'damaged' && (await history.readVersion(number).catch(ignoreUnreadableText));
        if (version) return baseText && version.savedAt <= base.content.updatedAt ? baseText : version.text;
    }
    const { damage, storedSummary } = transaction;
    return baseText ?? (damage.json && !storedSummary.isLocked ? createPlaintext(damage.json) : null);
}

/** Puts `storedText`, which is under the history's lock, into `note`. If it needs a password, the note stays locked. */
export async function attachText(transaction, note, storedText, metadata) {
    const { lock: fromLock } = await transaction.getHistory();
    const text = await moveText(transaction.crypto, storedText, { fromLock, toLock: note.lock, keyring: [] });
    if (isLocked(note.lock) || text.state !== 'detached') return { ...note, content: { ...text, ...metadata } };
    if (!isLocked(text.lock)) return null;
    return { ...note, lock: { ...text.lock, writeId: metadata.writeId }, content: { ...text.text, ...metadata } };
}

/**
 * Gives a damaged note its newest readable text, and returns whether there was one. The note has no write ids,
 * so any copy from the server replaces it.
 */
export async function recoverFromHistory(transaction) {
    const { id, createdAt, updatedAt, kind = 'draft', pinned, entryDate } = transaction.storedSummary;
    const history = await transaction.getHistory();
    const storedText = await findNewestText(transaction);
    const emptyNote = {
        ...createEmptyNote(id, createdAt, { kind, pinned, entryDate }),
        lock: { ...history.lock, writeId: INITIAL_WRITE_ID },
    };
    const note =
        storedText && (await attachText(transaction, emptyNote, storedText, { writeId: INITIAL_WRITE_ID, updatedAt }));
    if (!note) return false;
    await transaction.replaceNote(note);
    await keepDamagedBytes(transaction);
    return true;
}

export class DamagedNotes {
    #notebook;
    #changeTracker;
    #migration;

    constructor({ notebook, changeTracker, migration }) {
        this.#migration = migration;
        this.#notebook = notebook;
        this.#changeTracker = changeTracker;
    }

    /** Replaces a damaged note with its newest readable version. It does nothing to a note that has been repaired. */
    recoverNote(id) {
        const recover = async (transaction) => {
            if (!transaction.damage) return;
            if (!this.#migration.isComplete) {
                throw new UserFacingError(
                    'migrating',
                    'Its text may still be in the last version’s storage. Close Bareleaf completely, and open it again first.',
                );
            }
            if (!(await recoverFromHistory(transaction))) {
                throw new UserFacingError('unrecoverable', 'This note has no readable version. It was left as it is.');
            }
            this.#changeTracker.recordRecovery(transaction);
        };
        return this.#notebook.update(id, recover, { allowDamaged: true });
    }
}
