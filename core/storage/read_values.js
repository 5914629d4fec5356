import { inBatches } from '../queue.js';

/** Older Android allows 999 variables in one SQL statement. */
export const MAX_KEYS_PER_CALL = 900;

async function readBatch(storage, keys) {
    try {
        return await storage.read(keys);
    } catch {
        const values = [];
        for (const key of keys)
            values.push(
                await storage.read([key]).then(
                    ([value]) => value,
                    (error) => ({ error }),
                ),
            );
        return values;
    }
}

async function readAll(storage, keys) {
    const values = [];
    for (const batch of inBatches(keys, { count: MAX_KEYS_PER_CALL }))
        values.push(...(await readBatch(storage, batch)));
    return values;
}

/**
 * Returns, for each of `keys`, its string, null if it is absent, or `{ error }` if it can't be read.
 * A failed batch is retried key by key, and an absence counts only once a second read confirms it.
 */
export async function readValues(storage, keys) {
    const values = await readAll(storage, keys);
    if (!values.includes(null)) return values;
    const secondValues = await readAll(
        storage,
        keys.filter((_, index) => values[index] === null),
    );
    let secondIndex = 0;
    return values.map((value) => value ?? secondValues[secondIndex++]);
}
