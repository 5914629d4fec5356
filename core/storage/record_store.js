import { parseJson } from '../json.js';
import { createQueue, inBatches } from '../queue.js';
import { getChunkCount, getChunkKeys, splitIntoChunks } from './chunks.js';
import { MAX_KEYS_PER_CALL, readValues } from './read_values.js';
import { createWriteError } from './storage_error.js';

const MAX_UNITS_PER_WRITE = 4_000_000;
// Writing and removing are separate SQLite transactions, so a record is erased by overwriting it, and removed after.
const ERASED_VALUE = 'null';

function parseRecord(json, isValid) {
    if (json === null || json === ERASED_VALUE) return { status: 'absent' };
    if (typeof json !== 'string') return { status: 'unreadable', error: json.error };
    const value = parseJson(json);
    return value !== undefined && isValid(value) ? { status: 'ok', value, json } : { status: 'corrupt', json };
}

/** Groups consecutive transactions into batches that each fit one call to the storage adapter. */
function groupTransactions(transactions) {
    const batches = [];
    let keyCount = Infinity;
    let unitCount = 0;
    for (const transaction of transactions) {
        if (keyCount + transaction.entries.length > MAX_KEYS_PER_CALL || unitCount >= MAX_UNITS_PER_WRITE) {
            batches.push([]);
            keyCount = unitCount = 0;
        }
        batches.at(-1).push(transaction);
        keyCount += transaction.entries.length;
        for (const [, value] of transaction.entries) unitCount += value.length;
    }
    return batches;
}

/** JSON records on a key-value `storage` of `{ keys, read, write, remove }`, whose `write` is atomic. */
export class RecordStore {
    #storage;
    #diagnostics;
    #enqueue = createQueue();
    #queuedTransactions = [];
    /** An upper bound of the number of stored chunks, for each key that is known to have had any. */
    #chunkCounts = new Map();

    constructor({ storage, diagnostics }) {
        this.#storage = storage;
        this.#diagnostics = diagnostics;
    }

    /**
     * Returns a result for each of `keys`, and never rejects. A result's `status` is 'ok' (with `value` and `json`),
     * 'absent', 'corrupt' (with `json`) if it fails `isValid(value, index)`, or 'unreadable' (with `error`).
     */
    async readMany(keys, isValid = () => true) {
        const values = await this.#serialize(() => this.#readJoinedValues(keys));
        return values.map((json, index) => {
            const result = parseRecord(json, (value) => isValid(value, index));
            if (result.status === 'unreadable') this.#diagnostics.recordError('storage.read', result.error);
            return result;
        });
    }

    async read(key, isValid) {
        return (await this.readMany([key], isValid))[0];
    }

    /** Returns the key of every record, and removes any chunks that no record points to. */
    async listKeys() {
        const recordKeys = [];
        const chunkKeys = [];
        for (const key of await this.#storage.keys()) (key.includes('#') ? chunkKeys : recordKeys).push(key);
        if (chunkKeys.length > 0) await this.#serialize(() => this.#indexChunks(chunkKeys));
        return recordKeys;
    }

    /**
     * Writes `records`, an iterable of `[key, value]`, in one transaction. A null value erases its key.
     * Resolves once they are stored. Concurrent commits share a write, and are retried one by one if it fails.
     */
    commit(records) {
        return new Promise((resolve, reject) => {
            const jsonRecords = Array.from(records, ([key, value]) => [key, JSON.stringify(value)]);
            if (this.#queuedTransactions.push({ jsonRecords, resolve, reject }) > 1) return;
            this.#serialize(() => this.#writeQueuedTransactions());
        });
    }

    /** Resolves once every read and commit requested so far has settled. */
    flush() {
        return this.#serialize(() => {});
    }

    #serialize(task) {
        return this.#enqueue('storage', task);
    }

    async #readJoinedValues(keys) {
        const values = await readValues(this.#storage, keys);
        for (let index = 0; index < keys.length; index++) {
            const chunkCount = typeof values[index] === 'string' ? getChunkCount(values[index]) : 0;
            if (chunkCount === 0) continue;
            this.#recordChunkCount(keys[index], chunkCount);
            const chunks = await readValues(this.#storage, getChunkKeys(keys[index], chunkCount));
            // JSON can't hold a raw newline in a string, so a record that lacks a chunk is corrupt and not just shorter.
            values[index] = chunks.find((chunk) => chunk?.error) ?? chunks.map((chunk) => chunk ?? '\n').join('');
        }
        return values;
    }

    #recordChunkCount(key, count) {
        this.#chunkCounts.set(key, Math.max(count, this.#chunkCounts.get(key) ?? 0));
    }

    async #indexChunks(chunkKeys) {
        const owners = chunkKeys.map((chunkKey) => chunkKey.split('#'));
        const headers = await readValues(
            this.#storage,
            owners.map(([key]) => key),
        );
        const orphanKeys = [];
        owners.forEach(([key, chunkIndex], index) => {
            this.#recordChunkCount(key, Number(chunkIndex) + 1);
            const header = headers[index] ?? ERASED_VALUE;
            if (typeof header === 'string' && Number(chunkIndex) >= getChunkCount(header))
                orphanKeys.push(chunkKeys[index]);
        });
        await this.#removeKeys(orphanKeys);
    }

    #createEntries(key, json) {
        const entries = splitIntoChunks(key, json);
        const chunkCount = entries.length - 1;
        if (chunkCount > 0) this.#recordChunkCount(key, chunkCount);
        if (!this.#chunkCounts.has(key)) return entries;
        const staleKeys = getChunkKeys(key, this.#chunkCounts.get(key)).slice(chunkCount);
        return [...entries, ...staleKeys.map((staleKey) => [staleKey, ERASED_VALUE])];
    }

    async #writeQueuedTransactions() {
        const transactions = this.#queuedTransactions.splice(0);
        for (const transaction of transactions) {
            transaction.entries = transaction.jsonRecords.flatMap(([key, json]) => this.#createEntries(key, json));
        }
        for (const batch of groupTransactions(transactions)) await this.#writeBatch(batch);
    }

    async #writeBatch(transactions) {
        const entries = [...new Map(transactions.flatMap((transaction) => transaction.entries))];
        try {
            await this.#storage.write(entries);
        } catch (error) {
            this.#diagnostics.recordError('storage.write', error);
            if (transactions.length === 1) transactions[0].reject(createWriteError(error));
            else for (const transaction of transactions) await this.#writeBatch([transaction]);
            return;
        }
        for (const transaction of transactions) transaction.resolve();
        await this.#removeKeys(entries.filter(([, value]) => value === ERASED_VALUE).map(([key]) => key));
    }

    /** A key that can't be removed holds no data, or is removed at the next launch, so the error is only logged. */
    async #removeKeys(keys) {
        for (const batch of inBatches(keys, { count: MAX_KEYS_PER_CALL })) {
            await this.#storage.remove(batch).catch((error) => this.#diagnostics.recordError('storage.remove', error));
        }
    }
}
