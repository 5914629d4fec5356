// Combines a text that lost a conflict with the note's text.
import { mergeNoteTexts } from '../kinds/merge.js';
import { runWithRequestedKeys } from '../lock/keyring.js';
import { createPlaintext, ignoreUnreadableText } from '../lock/stored_text.js';
import { diffLines, markChangedWords } from '../text/diff.js';
import { CAP_BYTES, measure } from '../text/measure.js';
import { isLive } from './note.js';

/** Returns the number of characters that differ between two texts. */
function measureDistance(before, after) {
    const changedRows = diffLines(before, after).filter(({ sign }) => sign !== ' ');
    const segments = changedRows.flatMap((row) =>
        row.counterpart === undefined ? { text: row.line, isChanged: true } : markChangedWords(row),
    );
    return segments.reduce((sum, { text, isChanged }) => sum + (isChanged ? text.length : 0), changedRows.length);
}

/**
 * Returns `{ text, hasOverlap }`: `current` with whichever of a conflict's two texts it lacks. `current` derives
 * from `winner`, unless the writer `hasRestored` a version since. `base` and `winner` are null if unknown.
 */
function combineConflictTexts(kind, { base, loser, winner, current, hasRestored }) {
    const merge = (local, remote) => mergeNoteTexts(kind, { base, local, remote });
    if (!hasRestored || winner === null || current === winner) return merge(loser, current);
    if (current === loser) return merge(loser, winner);
    // `current` has a side's change if it is nearer to that side's text than to the text before the change.
    const isNearer = (text, otherText) => measureDistance(text, current) < measureDistance(otherText, current);
    if (isNearer(winner, base ?? loser)) return merge(loser, current);
    if (isNearer(loser, base ?? winner)) return merge(current, winner);
    const both = merge(loser, winner);
    const combined = merge(both.text, current);
    return { text: combined.text, hasOverlap: both.hasOverlap || combined.hasOverlap };
}

async function combineHeldConflicts(transaction, currentText) {
    const history = await transaction.getHistory();
    const decryptOptional = (storedText) => (storedText ? history.decryptText(storedText) : null);
    const combined = { text: currentText, hasOverlap: false };
    for (const { number, precedesRestore } of history.listHeldEntries('conflict')) {
        const { text, conflict } = await history.readVersion(number);
        const loser = await history.decryptText(text);
        const texts = {
            loser,
            base: await decryptOptional(conflict?.base),
            winner: await decryptOptional(conflict?.winner),
        };
        const result = combineConflictTexts(transaction.note.flags.kind, {
            ...texts,
            current: combined.text,
            hasRestored: precedesRestore,
        });
        combined.text = result.text;
        combined.hasOverlap ||= result.hasOverlap;
    }
    return combined;
}

async function resolveNotice(transaction) {
    const history = await transaction.getHistory();
    history.releaseEntries(history.listHeldEntries('conflict'));
    transaction.notice = undefined;
}

/** Combines the note's unresolved conflicts, if the transaction has their keys and no edits overlap. */
export async function combineWithoutOverlap(transaction, { keepsVersions = true } = {}) {
    const history = await transaction.getHistory();
    if (!isLive(transaction.note) || history.listHeldEntries('conflict').length === 0) return;
    const currentText = await transaction.readText().catch(ignoreUnreadableText);
    const combined =
        currentText !== null && (await combineHeldConflicts(transaction, currentText).catch(ignoreUnreadableText));
    if (!combined || combined.hasOverlap || measure(combined.text).bytes > CAP_BYTES) return;
    if (!keepsVersions) history.removeEntries(history.listHeldEntries('conflict').slice(-1));
    await resolveNotice(transaction);
    if (combined.text === currentText) return;
    if (keepsVersions) await history.addVersion({ reason: 'combine', text: createPlaintext(currentText) });
    await transaction.writeText(combined.text);
}

/** What the writer can do about a note's notice. */
export class Conflicts {
    #notebook;

    constructor({ notebook }) {
        this.#notebook = notebook;
    }

    /** Returns `currentText` combined with every text that lost an unresolved conflict. It stores nothing. */
    async combineBoth(id, currentText, { keyring = [], requestKey } = {}) {
        const combine = (transaction) => combineHeldConflicts(transaction, currentText);
        return (await runWithRequestedKeys(keyring, requestKey, () => this.#notebook.inspect(id, combine, { keyring })))
            .text;
    }

    /** Removes the notice. A text that lost a conflict stays as an ordinary version. */
    dismissNotice(id) {
        return this.#notebook.update(id, resolveNotice);
    }
}
