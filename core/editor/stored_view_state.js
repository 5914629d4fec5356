import { getViewStateKey } from '../storage/keys.js';

/** How this device shows one note: an object of numbers and booleans, which never syncs. */
export class StoredViewState {
    #store;
    #key;
    #savedValue;

    /** A record that can't be read gives an empty value. */
    static async read(store, id) {
        const { value } = await store.read(getViewStateKey(id), (storedValue) => typeof storedValue === 'object');
        return new StoredViewState(store, id, value);
    }

    constructor(store, id, value = {}) {
        this.#store = store;
        this.#key = getViewStateKey(id);
        this.value = this.#savedValue = value;
    }

    /** Merges `changes` into the value, and returns whether that changed it. */
    update(changes) {
        const isChanged = Object.keys(changes).some((name) => changes[name] !== this.value[name]);
        if (isChanged) this.value = { ...this.value, ...changes };
        return isChanged;
    }

    /** The store logs a failure, which costs only the position and so is not reported. */
    async save() {
        if (this.value === this.#savedValue) return;
        this.#savedValue = this.value;
        await Promise.allSettled([this.#store.commit([[this.#key, this.value]])]);
    }
}
