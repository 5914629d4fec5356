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

/** Returns what is left of the body in a corrupt record's `json`, or all of it if no body can be found. */
function extractBody(json) {
    const [, afterBodyStart = json] = json.split('"body":"');
    const [escapedBody] = afterBodyStart.split('","writeId":');
    return escapedBody.replace(/\\["\\nt]/g, (escape) => JSON.parse(`"${escape}"`));
}

/** Returns the newest stored text that can be read: a version or the merge base, or else the corrupt bytes. */
async function findNewestText(transaction) {
    const history = await transaction.getHistory();
    const base = await transaction.readBase();
    const baseText = base && isLive(base) ? getStoredText(base) : null;
    for (const { number, reason } of [...history.entries].reverse()) {
        const version = reason !== 'damaged' && (await history.findVersion(number));
        if (version) return baseText && version.savedAt <= base.content.updatedAt ? baseText : version.text;
    }
    const { damage, storedSummary } = transaction;
    return baseText ?? (damage.json && !storedSummary.isLocked ? createPlaintext(extractBody(damage.json)) : null);
}

/** Returns `note` with `storedText`, which is under the history's lock. A note with no lock needs the text's key. */
export async function attachText(transaction, note, storedText, metadata) {
    const { crypto, keyring } = transaction;
    const history = await transaction.getHistory();
    const text = isLocked(note.lock)
        ? await moveText(crypto, storedText, { fromLock: history.lock, toLock: note.lock, keyring })
        : createPlaintext(await history.decryptText(storedText));
    return { ...note, content: { ...text, ...metadata } };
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
        storedText &&
        (await attachText(transaction, emptyNote, storedText, { writeId: INITIAL_WRITE_ID, updatedAt }).catch(
            ignoreUnreadableText,
        ));
    if (!note) return false;
    await transaction.replaceNote(note);
    await keepDamagedBytes(transaction);
    return true;
}

export class DamagedNotes {
    #dependencies;

    constructor({ notebook, changeTracker, migration }) {
        this.#dependencies = { notebook, changeTracker, migration };
    }

    /**
     * Makes a damaged note's newest readable version a note, and returns its id. A record that is only unreadable
     * may be whole, so it is left as it is, and the version becomes a copy.
     */
    async recoverNote(id) {
        const { notebook, migration } = this.#dependencies;
        if (!migration.isComplete) {
            const message =
                'Its text may still be in the last version’s storage. Close Bareleaf completely, and open it again first.';
            throw new UserFacingError('migrating', message);
        }
        if (await this.recoverCorruptNote(id)) return id;
        const readNewestVersion = async (transaction) => (await recoverFromHistory(transaction)) && transaction.note;
        const source = await notebook.inspect(id, readNewestVersion, { allowDamaged: true });
        if (!source)
            throw new UserFacingError('unrecoverable', 'This note has no readable version. It was left as it is.');
        return notebook.createCopy(source);
    }

    /** Replaces a corrupt or missing record with the newest readable version. Returns whether the note now opens. */
    recoverCorruptNote(id) {
        const { notebook, changeTracker, migration } = this.#dependencies;
        const recover = async (transaction) => {
            const { damage, storedSummary } = transaction;
            if (!damage) return true;
            const isReplaceable = damage.status !== 'unreadable' && migration.isComplete && !storedSummary.isDeleted;
            if (!isReplaceable || !(await recoverFromHistory(transaction))) return false;
            changeTracker.recordRecovery(transaction);
            return true;
        };
        return notebook.update(id, recover, { allowDamaged: true });
    }
}
