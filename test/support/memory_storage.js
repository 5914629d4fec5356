const LONGEST_VALUE_BYTES = 2_000_000;

/** Storage as strict as the phones': a write lands a key at a time, and no value may pass 2 MB. */
export class MemoryStorage {
    /** How many more keys may be written or removed before every such step fails. */
    stepsLeft = Infinity;
    /** Whether a write lands its last key first. */
    reversed = false;
    failsReads = false;
    keysRead = [];

    constructor(entries) {
        this.values = new Map(entries);
    }

    /** What a new launch would find, leaving this one dead. */
    afterCrash() {
        this.stepsLeft = 0;
        return new MemoryStorage(this.values);
    }

    holds(text) {
        return [...this.values.values()].some((value) => value.includes(text));
    }

    async keys() {
        return [...this.values.keys()];
    }

    async read(keys) {
        if (this.failsReads) throw new Error('The disk failed');
        this.keysRead.push(...keys);
        return keys.map((key) => this.values.get(key) ?? null);
    }

    async write(pairs) {
        for (const [key, value] of this.#inOrder(pairs)) {
            if (value.length * 3 > LONGEST_VALUE_BYTES && Buffer.byteLength(value) > LONGEST_VALUE_BYTES)
                throw new Error('Too large');
            this.#step();
            this.values.set(key, value.toWellFormed());
        }
    }

    async remove(keys) {
        for (const key of this.#inOrder(keys)) {
            this.#step();
            this.values.delete(key);
        }
    }

    #inOrder(items) {
        if (items.length === 0) throw new Error('AsyncStorage refuses an empty list');
        return this.reversed ? items.toReversed() : items;
    }

    #step() {
        if (this.stepsLeft <= 0) throw new Error('The disk is full');
        this.stepsLeft--;
    }
}
