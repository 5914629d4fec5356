import { UserFacingError } from '../errors.js';
import { inheritsKeyPairs, isLocked } from '../lock/lock.js';
import { decryptText, getByteLength, ignoreUnreadableText, isSameStoredText, moveText } from '../lock/stored_text.js';
import { inBatches } from '../queue.js';
import { getHistoryKey, getVersionKey } from '../storage/keys.js';
import { createIndexEntry, isValidVersion } from './history_index.js';
import { isVersionAllowed, selectPrunedEntries } from './version_policy.js';

const BATCH_LIMITS = { count: Infinity, weight: 1_000_000, weigh: ({ size }) => size };

const createDamagedVersionError = () => new UserFacingError('damaged', 'This version is damaged and can’t be opened.');

/** One note's versions inside a transaction. Nothing is stored until the transaction commits `listChangedRecords()`. */
export class NoteHistory {
    #dependencies;
    #id;
    #storedIndex;
    /** Versions by number that this transaction has written, or erased as null. */
    #changedVersions = new Map();
    #envelopeKeys = new Map();

    /** `keyring` holds the password keys that the transaction may use. */
    constructor({ store, crypto, clock, preferences, keyring }, id, index) {
        this.#dependencies = { store, crypto, clock, preferences, keyring };
        this.#id = id;
        this.index = this.#storedIndex = index;
    }

    /** The index entries, oldest first. */
    get entries() {
        return this.index.entries;
    }

    /** The lock that the versions are stored under. It is a copy of the note's, so that they open without the note. */
    get lock() {
        return this.index.lock;
    }

    listHeldEntries(reason) {
        return this.entries.filter((entry) => entry.isHeld && entry.reason === reason);
    }

    /** Returns version `number`, or nothing if it is damaged or erased. */
    async findVersion(number) {
        return (await this.#readVersions([number])).get(number);
    }

    async readVersion(number) {
        const version = await this.findVersion(number);
        if (!version) throw createDamagedVersionError();
        return version;
    }

    /** Decrypts one of a version's texts. */
    decryptText(storedText) {
        const { crypto, keyring } = this.#dependencies;
        return decryptText(crypto, storedText, this.lock, keyring);
    }

    /**
     * Adds `fields`, a version without `savedAt` and `size`, whose texts are stored under `fromLock`.
     * Unless `isHeld`, an empty text or a repeat of the newest version is skipped. Returns its number, if it was added.
     */
    async addVersion(fields, { fromLock = this.lock, isHeld = false } = {}) {
        const { clock, preferences } = this.#dependencies;
        const savedAt = clock.now();
        if (fields.reason === 'restore')
            this.#setEntries(this.entries.map((entry) => (entry.isHeld ? { ...entry, precedesRestore: true } : entry)));
        if (!isVersionAllowed(this.entries, { reason: fields.reason, savedAt })) return undefined;
        const version = { ...fields, savedAt, size: getByteLength(fields.text) };
        if (!isHeld && (version.size === 0 || (await this.#repeatsNewestVersion(version)))) return undefined;

        const number = this.index.nextNumber;
        const storedVersion = await this.#moveVersion(version, fromLock);
        this.#changedVersions.set(number, storedVersion);
        const entries = [...this.entries, createIndexEntry(number, storedVersion, isHeld)];
        this.index = { ...this.index, nextNumber: number + 1, entries };
        this.removeEntries(selectPrunedEntries(entries, preferences.value.versionsKept));
        return number;
    }

    removeEntries(entries) {
        if (entries.length === 0) return;
        for (const { number } of entries) this.#changedVersions.set(number, null);
        this.#setEntries(this.entries.filter(({ number }) => this.#changedVersions.get(number) !== null));
    }

    /** Turns held versions into ordinary ones. */
    releaseEntries(entries) {
        if (entries.length === 0) return;
        this.#setEntries(this.entries.map((entry) => (entries.includes(entry) ? { ...entry, isHeld: false } : entry)));
    }

    /** Follows a change of the note's lock. Plaintext versions are left to `encryptPlaintextVersions`. */
    async changeLock(lock) {
        const fromLock = this.lock;
        this.index = { ...this.index, lock };
        if (!inheritsKeyPairs(lock, fromLock)) await this.#rewriteVersions(this.entries, fromLock);
    }

    /** Moves the detached versions that the keyring opens to the note's key pairs, so that they outlive their password. */
    reattachVersions() {
        return this.#rewriteVersions(this.entries.filter((entry) => entry.isDetached));
    }

    /** Encrypts about a megabyte of a locked note's plaintext versions. */
    async encryptPlaintextVersions() {
        if (!isLocked(this.lock)) return;
        const listPlaintextEntries = () => this.entries.filter(({ isPlaintext }) => isPlaintext);
        const [batch = []] = inBatches(listPlaintextEntries(), BATCH_LIMITS);
        await this.#rewriteVersions(batch);
        // What could not be read or decrypted can't be encrypted, and must not stay readable.
        this.removeEntries(
            listPlaintextEntries().filter(({ number }) => batch.some((entry) => entry.number === number)),
        );
    }

    listChangedRecords() {
        if (this.index === this.#storedIndex) return [];
        const isStored = (number) => number < this.#storedIndex.nextNumber;
        const records = [...this.#changedVersions]
            .filter(([number, version]) => version || isStored(number))
            .map(([number, version]) => [getVersionKey(this.#id, number), version]);
        if (this.entries.length > 0) records.push([getHistoryKey(this.#id), this.index]);
        else if (this.#storedIndex.entries.length > 0) records.push([getHistoryKey(this.#id), null]);
        return records;
    }

    #setEntries(entries) {
        this.index = { ...this.index, entries };
    }

    async #moveVersion({ text, conflict, ...fields }, fromLock) {
        const { crypto, keyring } = this.#dependencies;
        const options = { fromLock, toLock: this.lock, keyring, isDurable: true, envelopeKeys: this.#envelopeKeys };
        const move = (storedText) => storedText && moveText(crypto, storedText, options);
        return {
            ...fields,
            text: await move(text),
            conflict: conflict && { base: await move(conflict.base), winner: await move(conflict.winner) },
        };
    }

    /** Returns a Map of versions by number. It has no value for one of `numbers` that is damaged or erased. */
    async #readVersions(numbers) {
        const storedNumbers = numbers.filter((number) => !this.#changedVersions.has(number));
        const keys = storedNumbers.map((number) => getVersionKey(this.#id, number));
        const results = await this.#dependencies.store.readMany(keys, isValidVersion);
        const storedVersions = results.map(({ value }, index) => [storedNumbers[index], value]);
        return new Map([...storedVersions, ...this.#changedVersions]);
    }

    async #rewriteVersions(entries, fromLock = this.lock) {
        for (const batch of inBatches(entries, BATCH_LIMITS)) {
            const versions = await this.#readVersions(batch.map(({ number }) => number));
            for (const { number, isHeld } of batch) {
                const version = versions.get(number);
                if (!version) continue;
                const movedVersion = await this.#moveVersion(version, fromLock);
                const movedEntry = createIndexEntry(number, movedVersion, isHeld);
                this.#changedVersions.set(number, movedVersion);
                this.#setEntries(this.entries.map((entry) => (entry.number === number ? movedEntry : entry)));
            }
        }
    }

    async #repeatsNewestVersion({ text, size }) {
        const entry = this.entries.at(-1);
        const newest = entry?.size === size && (await this.findVersion(entry.number));
        if (!newest) return false;
        if (text.state !== 'plaintext') return isSameStoredText(newest.text, text);
        return (await this.decryptText(newest.text).catch(ignoreUnreadableText)) === text.body;
    }
}
