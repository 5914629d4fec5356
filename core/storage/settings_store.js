import * as v from 'valibot';
import { Observable } from '../observable.js';
import { SETTING_KEYS } from './keys.js';
import { createUnreadableStoreError } from './storage_error.js';

const RETRY_DELAY_MS = 2000;

/** One settings record, held in memory as `value`. */
class Setting extends Observable {
    #writers;

    constructor(value, writers) {
        super();
        this.value = value;
        this.#writers = writers;
    }

    /** Applies `changes` at once. The write is retried until it succeeds; the promise resolves after its first attempt. */
    set(changes) {
        this.value = { ...this.value, ...changes };
        const attempt = this.#writers.writeWithRetry(() => this.value);
        this.emit();
        return attempt;
    }

    /** Applies `changes` only once they are stored, and rejects if they can't be. */
    async commit(changes) {
        const previousValue = this.value;
        await this.#writers.write({ ...previousValue, ...changes });
        // A concurrent `set` has written a value that lacks these changes.
        if (this.value !== previousValue) return this.set(changes);
        this.value = { ...previousValue, ...changes };
        this.emit();
    }
}

/** The small records that are read at launch. It emits when `writeError` or `damagedKeys` changes. */
export class SettingsStore extends Observable {
    /** The keys of the records that could not be read, whose fields have their fallback values. */
    damagedKeys;
    #store;
    #clock;
    #storedValues;
    #settings = new Map();
    #failedWrites = new Map();

    static async open({ store, clock }) {
        const results = await store.readMany(SETTING_KEYS, (value) => typeof value === 'object');
        if (results.every(({ status }) => status === 'unreadable')) throw createUnreadableStoreError(results[0].error);
        return new SettingsStore(
            { store, clock },
            new Map(SETTING_KEYS.map((key, index) => [key, results[index].value])),
        );
    }

    constructor({ store, clock }, storedValues) {
        super();
        this.#store = store;
        this.#clock = clock;
        this.#storedValues = storedValues;
        this.damagedKeys = SETTING_KEYS.filter((key) => !storedValues.get(key));
    }

    /** The error of a write that is being retried, or null. */
    get writeError() {
        return this.#failedWrites.values().next().value?.error ?? null;
    }

    /** Each of `fields` is `[schema, default, fallback = default]`. The fallback replaces a value that was lost. */
    openSetting(key, fields) {
        const stored = this.#storedValues.get(key);
        const readField = ([name, [schema, defaultValue, fallback = defaultValue]]) => {
            if (stored && stored[name] === undefined) return [name, defaultValue];
            return [name, v.is(schema, stored?.[name]) ? stored[name] : fallback];
        };
        const setting = new Setting(Object.fromEntries(Object.entries(fields).map(readField)), {
            write: (value) => this.#store.commit([[key, value]]),
            writeWithRetry: (getValue) => this.#writeWithRetry(key, getValue),
        });
        this.#settings.set(key, setting);
        return setting;
    }

    /** Stores the fallback values of the damaged records, once the writer has been told of them. */
    acceptFallbacks() {
        for (const key of this.damagedKeys.splice(0)) this.#settings.get(key).set({});
        this.emit();
    }

    async #writeWithRetry(key, getValue) {
        const [{ reason: error }] = await Promise.allSettled([this.#store.commit([[key, getValue()]])]);
        const previousFailure = this.#failedWrites.get(key);
        previousFailure?.cancelRetry();
        this.#failedWrites.delete(key);
        if (error) {
            const cancelRetry = this.#clock.after(RETRY_DELAY_MS, () => this.#writeWithRetry(key, getValue));
            this.#failedWrites.set(key, { error, cancelRetry });
        }
        if (error || previousFailure) this.emit();
    }
}
