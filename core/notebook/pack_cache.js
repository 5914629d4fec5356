import { PACKS, parseKey } from './layout.js';

/**
 * Wraps `storage` with a write-through cache of one shelf's packs, so that saving the open note needs no read.
 * Pack keys are never overwritten, so an entry is valid until its key is removed. Calls must not overlap.
 */
export class PackCache {
    #storage;
    #shelfNumber = null;
    #textsByKey = new Map();

    constructor(storage) {
        this.#storage = storage;
    }

    /** Replaces the cached packs with those of `shelf`. */
    async loadShelf(shelf) {
        const keys = shelf.getPackKeys();
        const texts = await this.read(keys);
        this.#shelfNumber = shelf.number;
        this.#textsByKey = new Map(keys.map((key, index) => [key, texts[index]]));
    }

    async read(keys) {
        const isCached = keys.every((key) => this.#textsByKey.has(key));
        return isCached ? keys.map((key) => this.#textsByKey.get(key)) : this.#storage.read(keys);
    }

    async write(pairs) {
        await this.#storage.write(pairs);
        for (const [key, text] of pairs) {
            const { type, shelf } = parseKey(key) ?? {};
            if (shelf === this.#shelfNumber && PACKS.includes(type)) this.#textsByKey.set(key, text);
        }
    }

    async remove(keys) {
        for (const key of keys) this.#textsByKey.delete(key);
        await this.#storage.remove(keys);
    }
}
