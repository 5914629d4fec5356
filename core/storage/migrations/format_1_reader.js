// Reads the store of format 1. It grouped notes in shards of 32, under these keys:
//   index:SHARD:GENERATION                  a JSON array, an element a line: a header, then [summary, locations] rows
//   notes:SHARD:GENERATION, past:…          packs of short notes and of short histories, as ["ID/NAME", value] lines
//   part:SHARD:GENERATION:ID/NAME:INDEX     the chunks of a long value
// A write made a new generation, which counted once all of its keys existed.
import { parseJson } from '../../json.js';
import { readValues } from '../read_values.js';

const SHARD_KEY = /^(index|notes|past|part):(\d+):(\d+)(?::(.+):(\d+))?$/;
const PACK_TYPES = ['notes', 'past'];
const PACKED_LINE = /^\["([^"]+)",/;
const MAX_CHUNK_COUNT = 64;

const splitLines = (text) => text.split('\n').map((line) => (line.endsWith(',') ? line.slice(0, -1) : line));

/** Returns an array for each shard, of its keys as `{ key, type, shard, generation, label, chunkIndex }`, newest first. */
export function groupKeysByShard(keys) {
    const shards = new Map();
    for (const [key, type, shard, generation, label, chunkIndex] of keys
        .map((key) => SHARD_KEY.exec(key))
        .filter(Boolean)) {
        if (!shards.has(shard)) shards.set(shard, []);
        shards
            .get(shard)
            .push({ key, type, shard, generation: Number(generation), label, chunkIndex: Number(chunkIndex) });
    }
    return [...shards.values()].map((shardKeys) =>
        shardKeys.sort((a, b) => b.generation - a.generation || a.chunkIndex - b.chunkIndex),
    );
}

/** Returns what an index lists: `summaries` by id, `packKeys`, and `chunkKeys` by label. Damaged lines are skipped. */
function parseIndex(shard, text) {
    const rows = splitLines(text).map(parseJson);
    const header = rows.find((row) => Number.isInteger(row?.count));
    const summaries = new Map();
    const chunkKeys = new Map();
    for (const [summary, locations] of rows.filter((row) => Array.isArray(row) && typeof row[0]?.id === 'string')) {
        summaries.set(summary.id, summary);
        for (const [name, location] of Object.entries(locations ?? {})) {
            if (!Array.isArray(location) || !(location[1] <= MAX_CHUNK_COUNT)) continue;
            const [generation, length] = location;
            const label = `${summary.id}/${name}`;
            chunkKeys.set(
                label,
                Array.from({ length }, (_, index) => `part:${shard}:${generation}:${label}:${index}`),
            );
        }
    }
    const packKeys = PACK_TYPES.filter((type) => header?.[type]).map((type) => `${type}:${shard}:${header[type]}`);
    return { summaries, chunkKeys, packKeys, isIntact: header?.count === summaries.size };
}

/** Returns the newest stored pack of each type and the newest chunks of each label, for a shard with no usable index. */
function findNewestValues(shardKeys) {
    const chunkKeys = new Map();
    for (const { type, label, generation } of shardKeys) {
        if (type !== 'part' || !label || chunkKeys.has(label)) continue;
        const chunks = shardKeys.filter((other) => other.label === label && other.generation === generation);
        chunkKeys.set(
            label,
            chunks.sort((a, b) => a.chunkIndex - b.chunkIndex).map(({ key }) => key),
        );
    }
    const packKeys = PACK_TYPES.flatMap((packType) => shardKeys.find(({ type }) => type === packType)?.key ?? []);
    return { chunkKeys, packKeys };
}

export class Format1Reader {
    /** Whether a key that should exist was absent or unreadable. */
    hasFailedReads = false;
    #storage;

    constructor(storage) {
        this.#storage = storage;
    }

    /** Returns the string of each of `keys`, or '' where the read failed. */
    async readTexts(keys) {
        const values = await readValues(this.#storage, keys);
        this.hasFailedReads ||= values.some((value) => typeof value !== 'string');
        return values.map((value) => (typeof value === 'string' ? value : ''));
    }

    /** Returns `{ id, summary, partNames, readPart }` for each note of a shard. `readPart(name)` resolves to JSON or ''. */
    async readShard(shardKeys) {
        const existingKeys = new Set(shardKeys.map(({ key }) => key));
        const indexTexts = await this.readTexts(shardKeys.filter(({ type }) => type === 'index').map(({ key }) => key));
        const indexes = indexTexts.map((text) => parseIndex(shardKeys[0].shard, text));
        const isComplete = ({ packKeys, chunkKeys }) =>
            [packKeys, ...chunkKeys.values()].flat().every((key) => existingKeys.has(key));
        const index = indexes.find(isComplete);
        const { packKeys, chunkKeys } = index?.isIntact ? index : findNewestValues(shardKeys);
        const summaries = (index ?? indexes[0])?.summaries ?? new Map();
        this.hasFailedReads ||= !index;

        const packedValues = new Map();
        for (const line of (await this.readTexts(packKeys)).flatMap(splitLines)) {
            const [prefix, label] = PACKED_LINE.exec(line) ?? [];
            if (label) packedValues.set(label, line.slice(prefix.length, -1));
        }
        const labels = [...new Set([...packedValues.keys(), ...chunkKeys.keys()])].map((label) => label.split('/'));
        return [...new Set([...summaries.keys(), ...labels.map(([id]) => id)])].map((id) => ({
            id,
            summary: summaries.get(id),
            partNames: labels.filter(([owner, name]) => owner === id && name).map(([, name]) => name),
            readPart: async (name) =>
                packedValues.get(`${id}/${name}`) ??
                (await this.readTexts(chunkKeys.get(`${id}/${name}`) ?? [])).map((chunk) => chunk || '\n').join(''),
        }));
    }
}
