import * as SecureStore from 'expo-secure-store';

// Kept out of backups, and off any other phone.
export const THIS_DEVICE = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets = {
    read: (name) => SecureStore.getItemAsync(name, THIS_DEVICE),
    write: (name, value) => SecureStore.setItemAsync(name, value, THIS_DEVICE),
    remove: (name) => SecureStore.deleteItemAsync(name, THIS_DEVICE),
};
