import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// RKStorage is first, because AsyncStorage 3 copies it again if only the second is missing.
const DATABASE_NAMES = ['RKStorage', 'AsyncStorage'];
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

/**
 * On Android, AsyncStorage 3 reads version 2's database from a copy, and clearing the legacy store leaves the old rows
 * in both files. Call this once that store is empty, and don't use the store again in this process.
 */
export function deleteLegacyDatabaseFiles() {
    if (Platform.OS !== 'android') return;
    for (const name of DATABASE_NAMES) {
        for (const suffix of FILE_SUFFIXES) {
            const file = new File(Paths.document.parentDirectory, `databases/${name}${suffix}`);
            if (file.exists) file.delete();
        }
    }
}
