import AsyncStorage from '@react-native-async-storage/async-storage';

/** `write` is not atomic on iOS, and Android can't read back a value over 2 MB. The store allows for both. */
export const storage = {
    keys: () => AsyncStorage.getAllKeys(),
    async read(keys) {
        if (keys.length === 0) return [];
        const values = new Map(await AsyncStorage.multiGet(keys));
        return keys.map((key) => values.get(key) ?? null);
    },
    write: (pairs) => AsyncStorage.multiSet(pairs),
    remove: (keys) => AsyncStorage.multiRemove(keys),
};
