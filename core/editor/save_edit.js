import { findPasswordKey } from '../lock/keyring.js';
import { completeLockedNote } from '../lock/lock_changes.js';
import { createPlaintext } from '../lock/stored_text.js';
import { isLocked } from '../lock/lock.js';
import { isLive } from '../notes/note.js';
import { firstLine } from '../text/title.js';

/** Returns whether two copies of a note have the same text and the same lock. */
export const hasSameWrites = (a, b) => a.content.writeId === b.content.writeId && a.lock.writeId === b.lock.writeId;

/**
 * Writes an edit into a NoteTransaction, and returns the basis for the next one.
 *   basis      `{ note, text }` as the editor last knew them
 *   text       the new text, or undefined if only versions are due
 *   versions   earlier texts to keep, as `{ text, reason }`
 *   dropsBase  the merge base's text is not stored, to save room
 */
export async function saveEdit(transaction, { basis, text, versions, dropsBase }, { merger, changeTracker, clock }) {
    if (!transaction.note) await transaction.replaceNote(basis.note);
    if (transaction.damage) changeTracker.recordRecovery(transaction);

    let nextBasis = basis;
    if (hasSameWrites(transaction.note, basis.note)) {
        if (text !== undefined) {
            const { copies } = basis.note.content;
            await transaction.writeText(text, {
                copies: copies && firstLine(text) === firstLine(basis.text) ? copies : undefined,
            });
        }
        if (findPasswordKey(transaction.keyring, transaction.note.lock)) await completeLockedNote(transaction);
        nextBasis = { note: transaction.note, text: text ?? basis.text };
    } else if (text !== undefined) {
        nextBasis = await merger.mergeStaleEdit(transaction, basis, { text, updatedAt: clock.now() });
    }

    // Text that was typed under a lock must not enter the history of a note that has none now.
    const hasLostLock = isLocked(basis.note.lock) && !isLocked(transaction.note.lock);
    for (const version of isLive(transaction.note) && !hasLostLock ? versions : []) {
        await (
            await transaction.getHistory()
        ).addVersion({ reason: version.reason, text: createPlaintext(version.text) });
    }
    if (dropsBase) await transaction.dropBaseText();
    return nextBasis;
}
