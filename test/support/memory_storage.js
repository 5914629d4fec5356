const MAX_VALUE_BYTES = 2_000_000;
const MAX_KEYS_PER_CALL = 999;

/** The read faults that a key can be given, each as `(storage, key) => void`. */
export const READ_FAULTS = {
    'null once': (storage, key) => storage.faults.set(key, { result: 'null', count: 1 }),
    'throws once': (storage, key) => storage.faults.set(key, { result: 'throw', count: 1 }),
    'throws always': (storage, key) => storage.faults.set(key, { result: 'throw', count: Infinity }),
    missing: (storage, key) => storage.values.delete(key),
    corrupt: ({ values }, key) => values.set(key, values.get(key).slice(0, Math.floor(values.get(key).length * 0.6))),
};

class MemoryDatabase {
    /** How many more writes and removals succeed. After that each fails, as if the process had died. */
    stepsLeft = Infinity;
    /** A write that would make the values longer than this in total fails, as on a full disk. */
    capacity = Infinity;
    failsReads = false;
    /** `{ result, count }` by key: the next `count` reads of that key give 'null' or 'throw'. */
    faults = new Map();
    keysRead = [];
    writeCount = 0;

    constructor(entries) {
        this.values = new Map(entries);
    }

    get size() {
        return [...this.values.values()].reduce((sum, value) => sum + value.length, 0);
    }

    async keys() {
        return [...this.values.keys()];
    }

    async read(keys) {
        checkKeyCount(keys);
        if (this.failsReads) throw new Error('disk I/O error');
        this.keysRead.push(...keys);
        return keys.map((key) => {
            const fault = this.faults.get(key);
            if (!fault || fault.count-- <= 0) return this.values.get(key) ?? null;
            if (fault.result === 'throw') throw new Error('disk I/O error');
            return null;
        });
    }

    async write(entries) {
        checkKeyCount(entries);
        if (
            entries.some(
                ([, value]) => value.length * 3 > MAX_VALUE_BYTES && Buffer.byteLength(value) > MAX_VALUE_BYTES,
            )
        ) {
            throw new Error('Row too big to fit into CursorWindow');
        }
        if (this.capacity < Infinity) this.#checkCapacity(entries);
        this.takeStep();
        this.writeCount++;
        for (const [key, value] of entries) this.values.set(key, value.toWellFormed());
    }

    async remove(keys) {
        checkKeyCount(keys);
        this.takeStep();
        for (const key of keys) this.values.delete(key);
    }

    #checkCapacity(entries) {
        const growth = entries.reduce(
            (sum, [key, value]) => sum + value.length - (this.values.get(key)?.length ?? 0),
            0,
        );
        if (growth > 0 && this.size + growth > this.capacity) throw new Error('database or disk is full');
    }

    takeStep() {
        if (this.stepsLeft <= 0) throw new Error('database or disk is full');
        this.stepsLeft--;
    }
}

function checkKeyCount({ length }) {
    if (length === 0 || length > MAX_KEYS_PER_CALL)
        throw new Error(`Expected 1 to ${MAX_KEYS_PER_CALL} keys, got ${length}`);
}

/** As strict as AsyncStorage 3 on Android: each call is one transaction of at most 999 keys, and no value may pass 2 MB. */
export class MemoryStorage extends MemoryDatabase {
    constructor(entries, legacyEntries) {
        super(entries);
        this.legacy = new MemoryDatabase(legacyEntries);
        // On iOS this deletes files one by one.
        this.legacy.clear = async () => {
            for (const key of [...this.legacy.values.keys()]) {
                this.takeStep();
                this.legacy.values.delete(key);
            }
        };
    }

    clone() {
        return new MemoryStorage(this.values, this.legacy.values);
    }

    /** Returns what a new launch would find, and makes every later write to this instance fail. */
    afterCrash() {
        this.stepsLeft = 0;
        return this.clone();
    }

    holds(text) {
        return [...this.values.values(), ...this.legacy.values.values()].some((value) => value.includes(text));
    }
}
