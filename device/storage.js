import legacyDatabase, { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { deleteLegacyDatabaseFiles } from './legacy_database.js';

const database = createAsyncStorage('bareleaf');

const createReader = (source) => ({
    keys: () => source.getAllKeys(),
    async read(keys) {
        const valuesByKey = await source.getMany(keys);
        return keys.map((key) => valuesByKey[key] ?? null);
    },
});

/** Each call is one SQLite transaction, of at most 900 keys. `legacy` is the store that AsyncStorage 2 wrote. */
export const storage = {
    ...createReader(database),
    write: (entries) => database.setMany(Object.fromEntries(entries)),
    remove: (keys) => database.removeMany(keys),
    legacy: {
        ...createReader(legacyDatabase),
        async clear() {
            await legacyDatabase.clear();
            deleteLegacyDatabaseFiles();
        },
    },
};
