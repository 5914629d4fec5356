import { createStore, delMany, getMany, keys, promisifyRequest } from 'idb-keyval';

const LONGEST_VALUE_BYTES = 2_000_000;
const store = createStore('bareleaf', 'values');

// A phone runs one copy of the app. Here the newest tab takes the notebook over, and older ones can no longer write.
let isOwner = true;
navigator.locks.request('bareleaf', { steal: true }, () => new Promise(() => {})).catch(() => (isOwner = false));

const asOwner = (operation) => async (argument) => {
    if (!isOwner) throw new Error('Bareleaf has been opened in another tab');
    return operation(argument);
};

const isTooLong = (value) => value.length * 3 > LONGEST_VALUE_BYTES && new Blob([value]).size > LONGEST_VALUE_BYTES;

export const storage = {
    keys: asOwner(() => keys(store)),
    read: asOwner(async (names) => (await getMany(names, store)).map((value) => value ?? null)),
    write: asOwner((pairs) =>
        store('readwrite', (values) => {
            if (pairs.some(([, value]) => isTooLong(value))) throw new Error('Android could not read this value back');
            for (const [name, value] of pairs) values.put(value, name);
            // Committing at once lets a save outlive a closing tab.
            values.transaction.commit();
            return promisifyRequest(values.transaction);
        }),
    ),
    remove: asOwner((names) => delMany(names, store)),
};
