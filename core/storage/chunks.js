// Android can't read back a row over 2 MB. A longer value is stored as `KEY#0`, `KEY#1`…, and `KEY` holds their count.
import { splitsPair } from '../text/characters.js';

const MAX_VALUE_BYTES = 1_800_000;
const MAX_BYTES_PER_UNIT = 3;
const CHUNK_LENGTH = MAX_VALUE_BYTES / MAX_BYTES_PER_UNIT;
const CHUNK_HEADER = /^chunks:([1-9]\d?)$/;

const encoder = new TextEncoder();

export const getChunkKeys = (key, count) => Array.from({ length: count }, (_, index) => `${key}#${index}`);

/** Returns the number of chunks that a stored `value` points to, or 0 if it is not a chunk header. */
export const getChunkCount = (value) => (value[0] === 'c' ? Number(CHUNK_HEADER.exec(value)?.[1] ?? 0) : 0);

/** Returns the `[key, value]` entries that store `json` under `key`: the value or its header, then any chunks. */
export function splitIntoChunks(key, json) {
    if (json.length <= CHUNK_LENGTH || encoder.encode(json).length <= MAX_VALUE_BYTES) return [[key, json]];
    const chunks = [];
    for (let start = 0, end; start < json.length; start = end) {
        end = start + CHUNK_LENGTH - (splitsPair(json, start + CHUNK_LENGTH) ? 1 : 0);
        chunks.push(json.slice(start, end));
    }
    const chunkEntries = getChunkKeys(key, chunks.length).map((chunkKey, index) => [chunkKey, chunks[index]]);
    return [[key, `chunks:${chunks.length}`], ...chunkEntries];
}
