import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
    keys: () => AsyncStorage.getAllKeys(),
    async read(keys) {
        const values = await AsyncStorage.getMany(keys);
        return keys.map((key) => values[key] ?? null);
    },
    write: (pairs) => AsyncStorage.setMany(Object.fromEntries(pairs)),
    remove: (keys) => AsyncStorage.removeMany(keys),
};
