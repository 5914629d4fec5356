// Moves format 1, which AsyncStorage 2 held, into the current database.
import { parseJson } from '../../json.js';
import { FORMAT_KEY, getHistoryKey, getNoteKey, SETTING_KEYS } from '../keys.js';
import { readValues } from '../read_values.js';
import { Format1Reader, groupKeysByShard } from './format_1_reader.js';
import { convertNoteRecords } from './format_1_records.js';

const PROBED_KEY_COUNT = 4;
const MAX_UNITS_PER_COPY = 2_000_000;
const MAX_RECORDS_PER_COPY = 400;

/** Writes records in batches, and reads each batch back. */
class VerifiedWriter {
    #store;
    #records = [];
    #jsonValues = [];
    #unitCount = 0;

    constructor(store) {
        this.#store = store;
    }

    async addRecords(records) {
        for (const record of records) {
            this.#records.push(record);
            this.#jsonValues.push(JSON.stringify(record[1]));
            this.#unitCount += this.#jsonValues.at(-1).length;
            if (this.#unitCount >= MAX_UNITS_PER_COPY || this.#records.length >= MAX_RECORDS_PER_COPY)
                await this.flush();
        }
    }

    async flush() {
        const records = this.#records.splice(0);
        const jsonValues = this.#jsonValues.splice(0);
        this.#unitCount = 0;
        if (records.length === 0) return;
        await this.#store.commit(records);
        const copies = await this.#store.readMany(records.map(([key]) => key));
        const index = copies.findIndex(({ json }, copyIndex) => json !== jsonValues[copyIndex]);
        if (index !== -1)
            throw new Error(
                `The migrated record "${records[index][0]}" reads back as ${copies[index].status}, but differs`,
            );
    }
}

/** After the app has run on the new store, a note is copied again only to fill in what the last attempt lacked. */
async function needsCopy(store, id, records) {
    const [note, history] = await store.readMany([getNoteKey(id), getHistoryKey(id)]);
    const legacyValues = new Map(records);
    if (note.status === 'absent' || typeof note.value === 'string') return true;
    const hasNoNewVersion =
        history.status === 'absent' || history.value?.nextNumber === legacyValues.get(getHistoryKey(id))?.nextNumber;
    return (
        note.json === JSON.stringify(legacyValues.get(getNoteKey(id))) &&
        legacyValues.has(getHistoryKey(id)) &&
        hasNoNewVersion
    );
}

/** Copies the settings that are not stored yet. Returns whether every one was readable. */
async function copySettings({ store, legacyStorage, legacyKeys, isRetry }) {
    const reader = new Format1Reader(legacyStorage);
    const writer = new VerifiedWriter(store);
    for (const key of SETTING_KEYS) {
        if (isRetry && (await store.read(key)).status !== 'absent') continue;
        const value = legacyKeys.includes(key) ? parseJson((await reader.readTexts([key]))[0]) : {};
        if (value) await writer.addRecords([[key, value]]);
    }
    await writer.flush();
    return !reader.hasFailedReads;
}

/** Copies every readable value of the shards, or of `retryShards` if given. Returns the shards that are incomplete. */
async function copyShards({ store, legacyStorage, legacyKeys, isRetry, onProgress }, retryShards) {
    const writer = new VerifiedWriter(store);
    const { value: syncSetting } = await store.read('sync');
    const hasJoined = Boolean(syncSetting?.enabled || syncSetting?.tokenHash);
    const shards = groupKeysByShard(legacyKeys).filter(([{ shard }]) => retryShards?.includes(shard) ?? true);
    const incompleteShards = [];
    for (const [index, shardKeys] of shards.entries()) {
        onProgress?.({ done: index, total: shards.length });
        const reader = new Format1Reader(legacyStorage);
        for (const source of await reader.readShard(shardKeys)) {
            const records = await convertNoteRecords(source, { hasJoined });
            if (!isRetry || (await needsCopy(store, source.id, records))) await writer.addRecords(records);
        }
        if (reader.hasFailedReads) incompleteShards.push(shardKeys[0].shard);
    }
    await writer.flush();
    return incompleteShards;
}

/** Throws if none of the first few legacy values can be read, since then the whole store is probably unavailable. */
async function checkReadable({ legacyStorage, legacyKeys }) {
    const values = await readValues(legacyStorage, legacyKeys.slice(0, PROBED_KEY_COUNT));
    if (values.every((value) => value?.error)) throw values[0].error;
}

/** Writes the records of an empty store, or only the format record of a store that has lost it. */
async function initializeStore(store) {
    const isNew = (await store.listKeys()).length === 0;
    const commit = store.commit([[FORMAT_KEY, { format: 2 }], ...(isNew ? SETTING_KEYS.map((key) => [key, {}]) : [])]);
    // Existing notes must open even if the disk is full.
    await (isNew ? commit : Promise.allSettled([commit]));
}

/** Marks the copy as final first, so that a crash while erasing doesn't start it again. */
export async function eraseLegacyStore({ store, legacyStorage }) {
    await store.commit([[FORMAT_KEY, { format: 2, isIncomplete: true }]]);
    await legacyStorage.clear();
    await store.commit([[FORMAT_KEY, { format: 2 }]]);
}

/**
 * Returns whether the migration is complete. If a legacy value can't be read, the rest is copied, the legacy store
 * stays as it is, and the next launch tries `retryShards` again.
 */
export async function migrateFormat1Store({ store, legacyStorage, formatRecord, formatStatus, onProgress }) {
    const isRetry = formatStatus !== 'absent';
    const context = { store, legacyStorage, legacyKeys: await legacyStorage.keys(), isRetry, onProgress };
    if (!formatRecord && context.legacyKeys.length === 0) return initializeStore(store).then(() => true);
    if (!formatRecord) await checkReadable(context);
    if (!formatRecord || formatRecord.retryShards) {
        const hasAllSettings = await copySettings(context);
        const retryShards = await copyShards(context, formatRecord?.retryShards);
        if (!hasAllSettings || retryShards.length > 0) {
            await store.commit([[FORMAT_KEY, { format: 2, isIncomplete: true, retryShards }]]);
            return false;
        }
    }
    await eraseLegacyStore(context);
    return true;
}
