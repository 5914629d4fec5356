import { createPacer } from '../clock.js';
import { createDelegatedLock, createLock } from '../lock/lock.js';
import { changeNoteLock } from '../lock/lock_changes.js';
import { ignoreUnreadableText } from '../lock/stored_text.js';
import { createQueue, inBatches } from '../queue.js';
import { getStoredSize } from './note_summary.js';

const BATCH_LIMITS = { count: 32, weight: 500_000, weigh: getStoredSize };

function setJournalLock(transaction, createEntryLock) {
    return changeNoteLock(transaction, async (keyPairs) => ({
        ...(await createEntryLock(keyPairs)),
        isJournalLock: true,
    }));
}

export function lockEntryWithKey(transaction, passwordKey) {
    transaction.keyring.push(passwordKey);
    return setJournalLock(transaction, (keyPairs) => createLock(transaction.crypto, passwordKey, keyPairs));
}

export function lockEntryWithoutKey(transaction, journalLock) {
    return setJournalLock(transaction, (keyPairs) => createDelegatedLock(transaction.crypto, journalLock, keyPairs));
}

/** Changes journal entries in bulk, those in Recently deleted included. One such change runs at a time. */
export class JournalEntries {
    #dependencies;
    #enqueue = createQueue();

    constructor({ notebook, damagedNotes, versions, clock }) {
        this.#dependencies = { notebook, damagedNotes, versions, clock };
    }

    /**
     * Runs `change` on each entry whose summary passes `isSelected`, and then throws the first error, if any.
     * A damaged entry with no lock is recovered first. A locked one that can't be read is left as it is.
     */
    updateEntries(isSelected, change, { keyring = [], onProgress } = {}) {
        const { notebook, damagedNotes, versions, clock } = this.#dependencies;
        const isEntry = ({ kind, isDeleted, deletedAt }) => kind === 'journal' && (!isDeleted || deletedAt);
        const applyChange = (id) => notebook.update(id, change, { keyring: [...keyring] });
        const updateEntry = async ({ id, isLocked }) => {
            await applyChange(id).catch(ignoreUnreadableText);
            if (!isLocked && notebook.damagedIds.has(id)) {
                await damagedNotes.recoverCorruptNote(id);
                await applyChange(id);
            }
            await versions.encryptPlaintextVersions(id);
        };
        return this.#enqueue('entries', async () => {
            await notebook.loaded;
            const entries = [...notebook.summaries.values()].filter(
                (summary) => isEntry(summary) && isSelected(summary),
            );
            const yieldIfDue = createPacer(clock);
            const results = [];
            for (const batch of inBatches(entries, BATCH_LIMITS)) {
                onProgress?.({ done: results.length, total: entries.length });
                results.push(...(await Promise.allSettled(batch.map(updateEntry))));
                await yieldIfDue();
            }
            const failure = results.find(({ status }) => status === 'rejected');
            if (failure) throw failure.reason;
        });
    }
}
