// Moves format 1, which AsyncStorage 2 held, into the current database.
import { parseJson } from '../../json.js';
import { FORMAT_KEY, getHistoryKey, getNoteKey, SETTING_KEYS } from '../keys.js';
import { Format1Reader, groupKeysByShard } from './format_1_reader.js';
import { convertNoteRecords } from './format_1_records.js';

/** A value that can't be read is tried at this many launches before the legacy store is erased without it. */
const MAX_ATTEMPT_COUNT = 3;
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

/** Copies every readable value of the legacy store, and returns whether all of them were readable. */
async function copyLegacyStore({ store, legacyStorage, legacyKeys, isRetry, onProgress }) {
    const reader = new Format1Reader(legacyStorage);
    const writer = new VerifiedWriter(store);
    const settings = new Map();
    for (const key of SETTING_KEYS) {
        settings.set(key, legacyKeys.includes(key) ? parseJson((await reader.readTexts([key]))[0]) : {});
        const isMissing = !isRetry || (await store.read(key)).status === 'absent';
        if (settings.get(key) && isMissing) await writer.addRecords([[key, settings.get(key)]]);
    }
    const hasJoined = Boolean(settings.get('sync')?.enabled || settings.get('sync')?.tokenHash);
    const shards = groupKeysByShard(legacyKeys);
    for (const [index, shardKeys] of shards.entries()) {
        onProgress?.({ done: index, total: shards.length });
        for (const source of await reader.readShard(shardKeys)) {
            const records = await convertNoteRecords(source, { hasJoined });
            if (!isRetry || (await needsCopy(store, source.id, records))) await writer.addRecords(records);
        }
    }
    await writer.flush();
    return !reader.hasFailedReads;
}

/** Writes the records of an empty store, or only the format record of a store that has lost it. */
async function initializeStore(store) {
    const isNew = (await store.listKeys()).length === 0;
    const commit = store.commit([[FORMAT_KEY, { format: 2 }], ...(isNew ? SETTING_KEYS.map((key) => [key, {}]) : [])]);
    // Existing notes must open even if the disk is full.
    await (isNew ? commit : Promise.allSettled([commit]));
}

/** The legacy store is not changed until its copy is verified and the format record says so. */
export async function migrateFormat1Store({ store, legacyStorage, formatRecord, onProgress }) {
    const legacyKeys = await legacyStorage.keys();
    if (!formatRecord && legacyKeys.length === 0) return initializeStore(store);

    let attemptsLeft = formatRecord?.attemptsLeft ?? MAX_ATTEMPT_COUNT;
    if (attemptsLeft > 0) {
        const isRetry = formatRecord !== undefined;
        const isCopyComplete = await copyLegacyStore({ store, legacyStorage, legacyKeys, isRetry, onProgress });
        attemptsLeft = isCopyComplete ? 0 : attemptsLeft - 1;
        await store.commit([[FORMAT_KEY, { format: 2, isIncomplete: true, attemptsLeft }]]);
        if (attemptsLeft > 0) return;
    }
    await legacyStorage.clear();
    await store.commit([[FORMAT_KEY, { format: 2 }]]);
}
