import { UserFacingError } from '../errors.js';

// SQLite says "database or disk is full", and IndexedDB throws a QuotaExceededError.
const OUT_OF_SPACE = /disk is full|SQLITE_FULL|no space left|quota/i;

/** Wraps the storage adapter's rejection of a write. */
export function createWriteError(cause) {
    return OUT_OF_SPACE.test(`${cause?.name} ${cause?.message}`)
        ? new UserFacingError('storage-full', 'That couldn’t be saved: this phone’s storage is full.', { cause })
        : new UserFacingError('storage', 'That couldn’t be saved on this phone. Please try again.', { cause });
}

export function createUnreadableStoreError(cause) {
    const message = 'Your notes could not be read. Nothing has been changed or deleted.';
    return new UserFacingError('unreadable', message, { cause });
}
