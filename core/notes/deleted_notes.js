import { createChangedElsewhereError, createDamagedNoteError, UserFacingError } from '../errors.js';
import { runWithRequestedKeys } from '../lock/keyring.js';
import { isLocked } from '../lock/lock.js';
import { attachText, recoverFromHistory } from './damaged_notes.js';
import { createEmptyNote, INITIAL_WRITE_ID, isLive } from './note.js';

export const RETENTION_DAYS = 30;
const DAY_MS = 86_400_000;

/** Returns the whole days until the deleted note of `summary` is erased, rounded up. */
export const countDaysLeft = ({ deletedAt }, now) =>
    Math.min(RETENTION_DAYS, Math.ceil(RETENTION_DAYS - (now - deletedAt) / DAY_MS));

/** Makes `version` the note's text, with `metadata`. */
async function restoreVersion(transaction, version, metadata) {
    const { lock, flags } = transaction.note;
    const title = isLocked(lock) && flags.showTitle ? transaction.storedSummary.title : undefined;
    const note = await attachText(transaction, transaction.note, version.text, {
        updatedAt: version.savedAt,
        ...version.content,
        title,
        ...metadata,
    });
    await transaction.replaceNote(note);
}

/** Gives the deleted note in `transaction` its text again, or else its newest readable version. Returns whether it could. */
export async function restoreDeletedText(transaction, changeTracker) {
    const history = await transaction.getHistory();
    const deletedEntry = history.listHeldEntries('deleted').at(-1);
    const { deletedWriteId } = transaction.note.content;
    for (const entry of deletedEntry ? [deletedEntry, ...[...history.entries].reverse()] : []) {
        const version = await history.findVersion(entry.number);
        if (!version) continue;
        const keptWriteId = version.content?.writeId ?? INITIAL_WRITE_ID;
        const writeId = changeTracker.recordRestoration(transaction, keptWriteId);
        const restoredWriteId = version.content?.restoredWriteId ?? (writeId === keptWriteId ? undefined : keptWriteId);
        const hadLastText =
            !deletedWriteId || changeTracker.includesWrite({ vector: version.vector ?? [] }, deletedWriteId);
        const missingWriteId = hadLastText ? version.content?.missingWriteId : deletedWriteId;
        await restoreVersion(transaction, version, { writeId, restoredWriteId, missingWriteId });
        if (entry === deletedEntry) history.removeEntries([entry]);
        return true;
    }
    return false;
}

/** If the note was restored by a device that never got its last text, and this device kept that text, writes it. */
export async function supplyMissingText(transaction) {
    const { missingWriteId } = transaction.note.content;
    const history = await transaction.getHistory();
    const entry = history.entries.findLast(({ reason }) => reason === 'deleted');
    const version = entry && (await history.findVersion(entry.number));
    if (version?.content?.writeId !== missingWriteId) return;
    const needsPassword = !isLocked(transaction.note.lock) && version.text.state === 'detached';
    if (!needsPassword)
        await restoreVersion(transaction, version, {
            writeId: transaction.recordLocalWrite(),
            restoredWriteId: missingWriteId,
        });
}

/**
 * Deletes, restores and erases notes. A deleted note is a tombstone, and its text is a held version, so that it
 * follows the tombstone's lock as the rest of the history does.
 */
export class DeletedNotes {
    #dependencies;

    /** `isSyncMember()` says whether this device is in a cloud notebook. If not, its deletions never sync. */
    constructor({ notebook, changeTracker, clock, isSyncMember }) {
        this.#dependencies = { notebook, changeTracker, clock, isSyncMember };
    }

    /** Returns the summaries of the notes that can be restored, the last deleted first. */
    listSummaries() {
        const summaries = [...this.#dependencies.notebook.summaries.values()];
        return summaries
            .filter(({ isDeleted, deletedAt }) => isDeleted && deletedAt)
            .sort((a, b) => b.deletedAt - a.deletedAt);
    }

    /** Deletes a note, and keeps it for RETENTION_DAYS. */
    markDeleted(id) {
        return this.#writeTombstone(id, 'deleted');
    }

    /** Erases a live or deleted note for good. */
    eraseNote(id) {
        return this.#writeTombstone(id, 'erased');
    }

    /** As `eraseNote`, but it throws if another device has restored the note meanwhile. */
    eraseDeletedNote(id) {
        return this.#writeTombstone(id, 'erased', { mustBeDeleted: true });
    }

    /** Returns whether deleting or erasing the note of `summary` reaches other devices. */
    isErasureSynced(summary) {
        const { changeTracker, isSyncMember } = this.#dependencies;
        return isSyncMember() && !changeTracker.isLocalOnly(summary.sync);
    }

    /** `requestKey(lock)` is called if the note was kept under a lock that another device has since removed. */
    restoreNote(id, { requestKey } = {}) {
        const { notebook, changeTracker } = this.#dependencies;
        const restore = async (transaction) => {
            if (transaction.damage) {
                if (!(await recoverFromHistory(transaction))) throw createDamagedNoteError();
                return changeTracker.recordRecovery(transaction);
            }
            if (isLive(transaction.note) || (await restoreDeletedText(transaction, changeTracker))) return;
            throw transaction.storedSummary.deletedAt
                ? createDamagedNoteError()
                : new UserFacingError('erased', 'That note has been erased.');
        };
        const keyring = [];
        return runWithRequestedKeys(keyring, requestKey, () =>
            notebook.update(id, restore, { keyring, allowDamaged: true }),
        );
    }

    /** Erases this device's copy of each note that was deleted more than RETENTION_DAYS ago. */
    async eraseExpiredNotes() {
        const { notebook, clock } = this.#dependencies;
        const eraseIfDeleted = (transaction) => transaction.storedSummary.isDeleted && transaction.eraseLocalData();
        for (const summary of this.listSummaries()) {
            if (countDaysLeft(summary, clock.now()) <= 0)
                await notebook.update(summary.id, eraseIfDeleted, { allowDamaged: true });
        }
    }

    #writeTombstone(id, state, { mustBeDeleted = false } = {}) {
        const { notebook, changeTracker, clock } = this.#dependencies;
        const write = async (transaction) => {
            const { storedSummary, damage } = transaction;
            if (!storedSummary || (storedSummary.isDeleted && state === 'deleted')) return;
            if (mustBeDeleted && !storedSummary.isDeleted) throw createChangedElsewhereError();
            if (storedSummary.readOnly && !storedSummary.isDeleted && !damage) {
                throw new UserFacingError('read-only', 'A read-only note can’t be deleted.');
            }
            // Deleting a damaged note must not delete a good copy elsewhere.
            const isLocalOnly = Boolean(damage) || !this.isErasureSynced(storedSummary);
            if (storedSummary.isDeleted && isLocalOnly) return transaction.eraseLocalData();

            const hasText = !damage || (await recoverFromHistory(transaction));
            const writeId = isLocalOnly
                ? changeTracker.recordLocalDeletion(transaction)
                : transaction.recordLocalWrite();
            const note = hasText ? transaction.note : createEmptyNote(id, clock.now(), { kind: 'draft' });
            const deletedWriteId = state === 'deleted' && !isLocalOnly ? note.content.writeId : undefined;
            const content = { state: hasText ? state : 'erased', writeId, updatedAt: clock.now(), deletedWriteId };
            await transaction.replaceNote({ ...note, content });
        };
        return notebook.update(id, write, { allowDamaged: true });
    }
}
