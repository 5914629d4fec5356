import { clear, createStore, delMany, getMany, keys, promisifyRequest } from 'idb-keyval';

// The limits of Android's SQLite.
const MAX_VALUE_BYTES = 2_000_000;
const MAX_KEYS_PER_CALL = 999;

const store = createStore('bareleaf-records', 'records');
const legacyStore = createStore('bareleaf', 'values');

// A phone runs one copy of the app. Here the newest tab takes the notebook over, and older ones can no longer write.
let isOwner = true;
navigator.locks.request('bareleaf', { steal: true }, () => new Promise(() => {})).catch(() => (isOwner = false));

const withChecks = (operation) => async (items) => {
    if (!isOwner) throw new Error('Bareleaf has been opened in another tab');
    if (items?.length > MAX_KEYS_PER_CALL)
        throw new Error(`${items.length} keys exceed the limit of ${MAX_KEYS_PER_CALL}`);
    return operation(items);
};

const isTooLong = (value) => value.length * 3 > MAX_VALUE_BYTES && new Blob([value]).size > MAX_VALUE_BYTES;

const createReader = (source) => ({
    keys: withChecks(() => keys(source)),
    read: withChecks(async (names) => (await getMany(names, source)).map((value) => value ?? null)),
});

export const storage = {
    ...createReader(store),
    write: withChecks((entries) =>
        store('readwrite', (records) => {
            if (entries.some(([, value]) => isTooLong(value)))
                throw new Error('Android could not read this value back');
            for (const [key, value] of entries) records.put(value, key);
            // Committing at once lets a save outlive a closing tab.
            records.transaction.commit();
            return promisifyRequest(records.transaction);
        }),
    ),
    remove: withChecks((names) => delMany(names, store)),
    legacy: { ...createReader(legacyStore), clear: withChecks(() => clear(legacyStore)) },
};
