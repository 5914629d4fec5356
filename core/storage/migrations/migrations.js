// Every change of a stored or synced format. A new format adds a row to MIGRATIONS and a fixture to the tests.
import { UserFacingError } from '../../errors.js';
import { Observable } from '../../observable.js';
import { FORMAT_KEY } from '../keys.js';
import { createUnreadableStoreError } from '../storage_error.js';
import { upgradeFormat1Note } from './format_1_records.js';
import { eraseLegacyStore, migrateFormat1Store } from './format_1_store.js';

export const CURRENT_FORMAT = 2;

/** `migrateStore` writes the format record, which it may leave at `isIncomplete` to be run again at the next launch. */
const MIGRATIONS = [{ fromFormat: 1, migrateStore: migrateFormat1Store, upgradeNote: upgradeFormat1Note }];

/** Returns a synced `note` of `format` in the current format, or undefined if `format` is unknown. */
export function upgradeNote(note, format) {
    if (!Number.isInteger(format) || format < 1 || format > CURRENT_FORMAT) return undefined;
    const migrations = MIGRATIONS.filter(({ fromFormat }) => fromFormat >= format);
    return migrations.reduce((upgraded, migration) => upgraded && migration.upgradeNote(upgraded), note);
}

/** Brings the device store to the current format. It emits when `isComplete` changes. */
export class StoreMigration extends Observable {
    /** False while some older data is unreadable. It is tried again at each launch, until `abandon` is called. */
    isComplete = true;
    #dependencies;

    constructor({ store, storage, onMigrationProgress }) {
        super();
        this.#dependencies = { store, legacyStorage: storage.legacy, onProgress: onMigrationProgress };
    }

    /** A store with no format record is new, or has lost that record. */
    async run() {
        const { value: formatRecord, status: formatStatus } = await this.#dependencies.store.read(FORMAT_KEY, (value) =>
            Number.isInteger(value.format),
        );
        if (formatRecord?.format > CURRENT_FORMAT) {
            throw new UserFacingError(
                'newer',
                'These notes were saved by a newer Bareleaf. Update the app to open them.',
            );
        }
        const completeFormat = formatRecord ? formatRecord.format - (formatRecord.isIncomplete ? 1 : 0) : 1;
        try {
            for (const migration of MIGRATIONS.filter(({ fromFormat }) => fromFormat >= completeFormat)) {
                if (!(await migration.migrateStore({ ...this.#dependencies, formatRecord, formatStatus })))
                    this.isComplete = false;
            }
        } catch (error) {
            if (error.code !== 'storage-full') throw createUnreadableStoreError(error);
            const message =
                'This update needs room to copy your notes. Free some storage, then try again. Nothing is lost.';
            throw new UserFacingError('storage-full', message, { cause: error });
        }
    }

    /** Erases the older data that could not be read. */
    async abandon() {
        await eraseLegacyStore(this.#dependencies);
        this.isComplete = true;
        this.emit();
    }
}
