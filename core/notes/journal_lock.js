import { createChangedElsewhereError, UserFacingError } from '../errors.js';
import { parseJson } from '../json.js';
import { createLock, createUnlockedLock, isLocked, NO_KEY_PAIRS } from '../lock/lock.js';
import { changeNoteLock, completeLockedNote } from '../lock/lock_changes.js';
import { createPasswordKey, importPasswordKey } from '../lock/password_key.js';
import { ignoreUnreadableText } from '../lock/stored_text.js';
import { Observable } from '../observable.js';
import { JournalEntries, lockEntryWithKey, lockEntryWithoutKey } from './journal_entries.js';
import { createEmptyNote, JOURNAL_LOCK_ID } from './note.js';

const clearLockNotice = (transaction) => void (transaction.lockNotice = undefined);

/**
 * One password for every journal entry. Entries are ordinary locked notes that share a salt, and so a key derivation.
 * The hidden note JOURNAL_LOCK_ID carries the lock to other devices. Its text holds the keys of earlier passwords,
 * so that an entry which a crash or an offline device left under one is re-encrypted at the next unlock.
 * It emits when `isEnabled` or `isUnlocked` changes.
 */
export class JournalLock extends Observable {
    /** The password keys by salt, while the journal is unlocked. */
    unlockedKeysBySalt = new Map();
    #dependencies;
    #entries;
    #changedEntryIds = new Set();
    #isKeyRetained = false;
    #isDisabling = false;

    constructor({ notebook, damagedNotes, locks, biometricKeys, versions, changeTracker, crypto, clock, diagnostics }) {
        super();
        this.#dependencies = { notebook, locks, biometricKeys, changeTracker, crypto, clock, diagnostics };
        this.#entries = new JournalEntries({ notebook, damagedNotes, versions, clock });
        notebook.subscribe(({ summary, previous, noteChanged }) => {
            const { id, salt, isDamaged } = summary;
            if (noteChanged && !salt && this.appliesTo(summary)) this.#changedEntryIds.add(id);
            if (id === JOURNAL_LOCK_ID && (salt !== previous?.salt || isDamaged !== previous?.isDamaged)) this.emit();
        });
    }

    get summary() {
        return this.#dependencies.notebook.summaries.get(JOURNAL_LOCK_ID);
    }

    get isEnabled() {
        const { isLocked: hasLock = false, isDamaged } = this.summary ?? {};
        return hasLock && (!isDamaged || this.#findEntryWithLock() !== undefined);
    }

    get isUnlocked() {
        return this.unlockedKeysBySalt.has(this.summary?.salt);
    }

    get #keyring() {
        return [...this.unlockedKeysBySalt.values()];
    }

    /** Returns whether a note with `flags` must be locked. */
    appliesTo(flags) {
        return flags.kind === 'journal' && this.isEnabled;
    }

    /** Returns whether the note of `summary` is an entry under a password of the journal's, and not one of its own. */
    protects(summary) {
        return this.appliesTo(summary) && Boolean(summary.hasJournalLock);
    }

    /** Sets the journal's password, and locks every entry that has no lock. */
    async enable(password, onProgress) {
        if (this.isEnabled) throw new UserFacingError('changed', 'The journal is already locked.');
        await this.#setPassword(password, onProgress);
    }

    async changePassword(currentPassword, password, onProgress) {
        await this.#addKey(await this.#verifyPassword(currentPassword));
        await this.#setPassword(password, onProgress);
    }

    /** Removes the journal's lock from its entries, and then from the journal. */
    async disable(password, onProgress) {
        await this.#addKey(await this.#verifyPassword(password));
        const keyring = this.#keyring;
        const { writeId: removedJournalLockId } = await this.#readLock();
        const removeLock = (transaction) =>
            changeNoteLock(transaction, (keyPairs) => ({ ...createUnlockedLock(keyPairs), removedJournalLockId }));
        const isUnlockable = ({ salt, hasJournalLock }) => hasJournalLock && keyring.some((key) => key.salt === salt);
        this.#isDisabling = true;
        try {
            await this.#entries.updateEntries(isUnlockable, removeLock, { keyring, onProgress });
            await this.#writeRecord(createUnlockedLock(NO_KEY_PAIRS), '');
        } finally {
            this.#isDisabling = false;
        }
        this.lockNow();
    }

    /** With `entryId`, the password that another device gave that entry is accepted as well. */
    async unlock(password, { entryId, onProgress } = {}) {
        const passwordKey = await this.#verifyPassword(password, entryId);
        await this.unlockWithKey(passwordKey, onProgress);
        if (passwordKey.salt === this.summary.salt)
            await this.#dependencies.biometricKeys.storeKey(JOURNAL_LOCK_ID, passwordKey);
    }

    async unlockByBiometrics({ onProgress } = {}) {
        await this.unlockWithKey(
            await this.#dependencies.locks.verifyBiometrics(JOURNAL_LOCK_ID, await this.#readLock()),
            onProgress,
        );
    }

    /** Adds a verified key, and moves the entries that it opens to the current password. The journal opens even if that fails. */
    async unlockWithKey(passwordKey, onProgress) {
        await this.#addKey(passwordKey);
        if (!this.isUnlocked) return;
        if (this.summary.lockNotice)
            await Promise.allSettled([this.#dependencies.notebook.update(JOURNAL_LOCK_ID, clearLockNotice)]);
        await this.#encryptEntries(onProgress).catch((error) =>
            this.#dependencies.diagnostics.recordError('journal.encrypt', error),
        );
    }

    /** Says whether the writer is where the journal may stay unlocked. If not, it locks. */
    setKeyRetained(isKeyRetained) {
        this.#isKeyRetained = isKeyRetained;
        this.lockUnlessRetained();
    }

    lockUnlessRetained() {
        if (!this.#isKeyRetained) this.lockNow();
    }

    lockNow() {
        if (this.unlockedKeysBySalt.size === 0) return;
        this.unlockedKeysBySalt = new Map();
        this.emit();
    }

    /**
     * Locks the note in `transaction` if it is an entry with no lock. That needs no password. Returns the journal's
     * password key if the note was locked with it.
     */
    async lockEntry(transaction, passwordKey = this.unlockedKeysBySalt.get(this.summary?.salt)) {
        const { flags, lock } = transaction.note;
        if (!this.appliesTo(flags) || isLocked(lock)) return undefined;
        if (flags.showTitle) transaction.writeFlags({ showTitle: false });
        if (passwordKey) await lockEntryWithKey(transaction, passwordKey);
        else await lockEntryWithoutKey(transaction, await this.#readLock());
        return passwordKey;
    }

    /** Locks every entry that a crash or another device left without a lock. */
    lockRemainingEntries() {
        return this.#lockEntries(() => true);
    }

    /**
     * Locks the entries that are just received, unsent or deleted. Any other is left to the device that set the
     * lock, whose copy is on its way: locking it here too would leave its history under a lock that then loses.
     */
    lockChangedEntries() {
        const changedIds = this.#changedEntryIds;
        this.#changedEntryIds = new Set();
        return this.#lockEntries(({ id, isPending, isDeleted }) => isPending || isDeleted || changedIds.has(id));
    }

    async #lockEntries(isSelected) {
        if (!this.isEnabled || this.#isDisabling) return;
        await this.#entries.updateEntries(
            (summary) => !summary.isLocked && isSelected(summary),
            (transaction) => this.#lockUnlessRemoved(transaction),
        );
    }

    /** While another device removes the journal's lock, its entries can arrive before the journal's own record. */
    async #lockUnlessRemoved(transaction, passwordKey) {
        const { notebook, changeTracker } = this.#dependencies;
        const { removedJournalLockId: lockId, writeId } = transaction.note.lock;
        if (lockId && !changeTracker.isOwnWrite(writeId)) {
            const record = await notebook.readNote(JOURNAL_LOCK_ID);
            if (record.lock.writeId === lockId || !changeTracker.includesWrite(record, lockId)) return;
        }
        await this.lockEntry(transaction, passwordKey);
    }

    /** Returns the journal's lock. If its record is damaged, an entry's lock verifies the same password. */
    async #readLock() {
        const { locks } = this.#dependencies;
        return locks.readLock(JOURNAL_LOCK_ID).catch(async (error) => {
            const entry = error.code === 'damaged' && this.#findEntryWithLock();
            if (!entry) throw error;
            const lock = await locks.readLock(entry.id);
            return lock.parent ?? lock;
        });
    }

    #findEntryWithLock() {
        return [...this.#dependencies.notebook.summaries.values()].find(
            ({ salt, isDamaged }) => salt === this.summary.salt && !isDamaged,
        );
    }

    async #verifyPassword(password, entryId) {
        const { locks } = this.#dependencies;
        const journalLock = await this.#readLock();
        const entryLock = entryId && (await locks.readLock(entryId));
        return locks.verifyPassword(
            entryLock && entryLock.salt !== journalLock.salt ? [journalLock, entryLock] : [journalLock],
            password,
        );
    }

    async #addKey(passwordKey) {
        const { notebook, crypto } = this.#dependencies;
        const readText = notebook.inspect(JOURNAL_LOCK_ID, (transaction) => transaction.readText(), {
            keyring: [passwordKey],
        });
        const keysBySalt = new Map([...this.unlockedKeysBySalt, [passwordKey.salt, passwordKey]]);
        for (const [salt, bits] of Object.entries(parseJson(await readText.catch(ignoreUnreadableText)) ?? {})) {
            keysBySalt.set(salt, await importPasswordKey(crypto, salt, crypto.fromBase64(bits)));
        }
        this.unlockedKeysBySalt = keysBySalt;
        this.emit();
    }

    async #setPassword(password, onProgress) {
        const { crypto, biometricKeys } = this.#dependencies;
        const earlierKeys = Object.fromEntries(this.#keyring.map(({ salt, bits }) => [salt, crypto.toBase64(bits)]));
        const passwordKey = await createPasswordKey(crypto, password);
        await this.#writeRecord(await createLock(crypto, passwordKey, NO_KEY_PAIRS), JSON.stringify(earlierKeys), [
            passwordKey,
        ]);
        await this.#addKey(passwordKey);
        await this.#encryptEntries(onProgress).catch((cause) => {
            const message =
                'The password is set, but not every entry could be saved under it. The next unlock tries again.';
            throw new UserFacingError('partly-locked', message, { cause });
        });
        await biometricKeys.storeKey(JOURNAL_LOCK_ID, passwordKey);
    }

    /** The record inherits no key pairs and keeps no history, so that removing the lock exposes no earlier key. */
    #writeRecord(lock, text, keyring) {
        const { notebook, clock, changeTracker } = this.#dependencies;
        const write = async (transaction) => {
            const history = await transaction.getHistory();
            history.removeEntries(history.entries);
            if (!transaction.note)
                await transaction.replaceNote(createEmptyNote(JOURNAL_LOCK_ID, clock.now(), { kind: 'draft' }));
            if (transaction.damage) changeTracker.recordRecovery(transaction);
            await transaction.writeLock(lock);
            await transaction.writeText(text);
        };
        return notebook.update(JOURNAL_LOCK_ID, write, { keyring, allowDamaged: true });
    }

    /** Makes every entry that has no lock, or whose key is known, an ordinary note under the current password. */
    #encryptEntries(onProgress) {
        const keysBySalt = this.unlockedKeysBySalt;
        const passwordKey = keysBySalt.get(this.summary.salt);
        if (!passwordKey) throw createChangedElsewhereError();
        const isOutdated = ({ isLocked: hasLock, salt, needsCompletion }) =>
            !hasLock || (keysBySalt.has(salt) && (salt !== passwordKey.salt || needsCompletion));
        const encryptEntry = (transaction) => {
            const { lock } = transaction.note;
            if (!isLocked(lock)) return this.#lockUnlessRemoved(transaction, passwordKey);
            return lock.salt === passwordKey.salt
                ? completeLockedNote(transaction)
                : lockEntryWithKey(transaction, passwordKey);
        };
        return this.#entries.updateEntries(isOutdated, encryptEntry, { keyring: this.#keyring, onProgress });
    }
}
