import { Observable } from '../observable.js';
import { createQueue, inBatches } from '../queue.js';
import { UserFacingError } from '../errors.js';
import {
    labelOf,
    NOTES_PER_SHELF,
    packOf,
    parseJson,
    parseKey,
    pieceKeys,
    readPack,
    STORE_FORMAT,
    unpackLine,
} from './layout.js';
import { openShelves } from './open_shelves.js';
import { PackCache } from './pack_cache.js';
import { PACKED, Shelf } from './shelf.js';

const RETRY_MS = 2000;
const SHELVES_PER_WRITE = 16;
const UNITS_PER_WRITE = 4_000_000;
const UNREADABLE = 'Your notes could not be read. Nothing has been changed or deleted.';

const unsavedUnits = (shelf) => [...shelf.unsaved.values()].reduce((sum, json) => sum + (json?.length ?? 0), 0);

/**
 * Cards, parts and a few single values on a key-value `storage` of `{ keys, read, write, remove }`.
 * A put shows at once and is written behind, whole or not at all, again and again until it lands.
 */
export class Store extends Observable {
    /** Every note's card, by id. */
    cards = new Map();
    /** True while a write has failed and not yet been made good. */
    failing = false;
    #storage;
    #clock;
    #shelves;
    #values;
    #leftovers;
    #homes = new Map();
    #dirty = new Set();
    #dirtyValues = new Set();
    #enqueue = createQueue();
    #wanted = [];
    #nextFlush = null;
    #cancelRetry = null;

    static async open(storage, clock) {
        try {
            const keys = await storage.keys();
            const names = keys.filter((key) => !parseKey(key));
            const values = new Map((await storage.read(names)).map((json, index) => [names[index], parseJson(json)]));
            const isNew = !values.has('format') && names.length === keys.length;
            if (isNew) await storage.write([['format', JSON.stringify({ format: STORE_FORMAT })]]);
            const format = isNew ? STORE_FORMAT : values.get('format')?.format;
            if (format > STORE_FORMAT) {
                throw new UserFacingError(
                    'newer',
                    'These notes were saved by a newer Bareleaf. Update the app to open them.',
                );
            }
            if (format !== STORE_FORMAT) throw new UserFacingError('unreadable', UNREADABLE);
            return new Store(storage, clock, values, await openShelves(storage, keys));
        } catch (cause) {
            throw cause instanceof UserFacingError ? cause : new UserFacingError('unreadable', UNREADABLE, { cause });
        }
    }

    constructor(storage, clock, values, { shelves, leftovers }) {
        super();
        this.#storage = new PackCache(storage);
        this.#clock = clock;
        this.#values = values;
        this.#shelves = shelves;
        this.#leftovers = leftovers;
        for (const shelf of shelves) {
            for (const [id, card] of shelf.cards) {
                this.cards.set(id, card);
                this.#homes.set(id, shelf);
            }
        }
        this.flush();
    }

    get damagedEntries() {
        return this.#shelves.reduce((sum, shelf) => sum + shelf.damaged.length, 0);
    }

    value(name) {
        return this.#values.get(name);
    }

    /** A value reaches storage only after every card and part that was put before it. */
    putValue(name, value) {
        this.#values.set(name, value);
        this.#dirtyValues.add(name);
        this.flush();
    }

    partNames(id) {
        return this.#homes.get(id)?.partNames(id) ?? [];
    }

    /** Returns a copy of `cards` ordered by shelf, so that reading them in order reads each pack once. */
    sortByShelf(cards) {
        return cards
            .map((card) => ({ card, shelfNumber: this.#homes.get(card.id).number }))
            .sort((a, b) => a.shelfNumber - b.shelfNumber)
            .map(({ card }) => card);
    }

    /** Does the preparatory I/O for note `id` now, so that a save as the app is suspended is a single write. */
    prepareWrite(id) {
        const shelf = this.#homes.get(id) ?? this.#shelfWithRoom();
        if (shelf.generation === null) {
            this.#dirty.add(shelf);
            this.flush();
        }
        // If this read fails, the save reads the packs itself and reports the error.
        this.#enqueue('storage', () => this.#storage.loadShelf(shelf)).catch(() => {});
    }

    /** Changes a card and its named parts together. A part given as null is deleted. */
    put(card, parts) {
        const shelf = this.#homes.get(card.id) ?? this.#shelfWithRoom();
        for (const [name, value] of Object.entries(parts)) {
            shelf.unsaved.set(labelOf(card.id, name), value === null ? null : JSON.stringify(value));
        }
        if (parts.note && shelf.damaged.length > 0)
            shelf.damaged = shelf.damaged.filter((line) => !line.includes(card.id));
        shelf.cards.set(card.id, card);
        this.cards.set(card.id, card);
        this.#homes.set(card.id, shelf);
        this.#dirty.add(shelf);
        this.flush();
    }

    /** A part's JSON, or undefined. Reads made together reach storage as one. */
    async read(id, name) {
        const label = labelOf(id, name);
        const shelf = this.#homes.get(id);
        if (shelf.unsaved.has(label)) return shelf.unsaved.get(label) ?? undefined;
        return new Promise((resolve, reject) => {
            if (this.#wanted.push({ shelf, id, name, label, resolve, reject }) > 1) return;
            this.#enqueue('storage', () => {
                const wanted = this.#wanted.splice(0);
                return this.#readWanted(wanted).catch((error) => wanted.forEach((each) => each.reject(error)));
            });
        });
    }

    /** Resolves true once everything put so far is in storage, or false if writing failed. */
    flush() {
        return (this.#nextFlush ??= this.#enqueue('storage', async () => {
            this.#nextFlush = null;
            this.#cancelRetry?.();
            const succeeds = (step) => step.then(() => true).catch(() => false);
            const written = await succeeds(this.#writeDirty());
            const tidied = await succeeds(this.#removeLeftovers());
            const failing = !written || !tidied;
            if (failing) this.#cancelRetry = this.#clock.after(RETRY_MS, () => this.flush());
            if (failing !== this.failing) {
                this.failing = failing;
                this.emit();
            }
            return !failing;
        }));
    }

    #shelfWithRoom() {
        const last = this.#shelves.at(-1);
        if (last && last.cards.size < NOTES_PER_SHELF && last.damaged.length === 0) return last;
        this.#shelves.push(new Shelf(last ? last.number + 1 : 0));
        return this.#shelves.at(-1);
    }

    async #readKeys(keys) {
        return new Map((await this.#storage.read(keys)).map((text, index) => [keys[index], text]));
    }

    async #readWanted(wanted) {
        for (const each of wanted) {
            const place = each.shelf.places.get(each.id)?.[each.name];
            each.pack = place === PACKED ? each.shelf.packKey(packOf(each.name)) : null;
            each.keys = each.pack ? [each.pack] : place ? pieceKeys(each.shelf.number, each.label, place) : [];
        }
        const texts = await this.#readKeys([...new Set(wanted.flatMap(({ keys }) => keys))]);
        const packs = new Map();
        for (const { pack, keys, label, resolve } of wanted) {
            if (pack && !packs.has(pack)) packs.set(pack, readPack(texts.get(pack)));
            resolve(pack ? unpackLine(label, packs.get(pack).get(label)) : keys.map((key) => texts.get(key)).join(''));
        }
    }

    async #writeDirty() {
        const values = [...this.#dirtyValues].map((name) => [name, this.#values.get(name)]);
        const limits = { count: SHELVES_PER_WRITE, weight: UNITS_PER_WRITE, weigh: unsavedUnits };
        for (const shelves of inBatches([...this.#dirty], limits)) await this.#writeShelves(shelves);
        if (values.length > 0) await this.#storage.write(values.map(([name, value]) => [name, JSON.stringify(value)]));
        for (const [name, value] of values) if (this.#values.get(name) === value) this.#dirtyValues.delete(name);
    }

    async #writeShelves(shelves) {
        const unstarted = shelves.filter((shelf) => shelf.generation === null);
        if (unstarted.length > 0) await this.#storage.write(unstarted.map((shelf) => shelf.emptyIndex()));
        for (const shelf of unstarted) shelf.generation = 0;

        // A put made during a read may touch a further pack.
        const packs = new Map();
        const unread = () => shelves.flatMap((shelf) => shelf.packKeysToRewrite()).filter((key) => !packs.has(key));
        for (let keys = unread(); keys.length > 0; keys = unread()) {
            for (const [key, text] of await this.#readKeys(keys)) packs.set(key, readPack(text));
        }

        for (const shelf of shelves) this.#dirty.delete(shelf);
        const plans = shelves.filter((shelf) => shelf.cards.size > 0).map((shelf) => shelf.nextGeneration(packs));
        const pairs = plans.flatMap((plan) => plan.pairs);
        const touched = [...shelves.flatMap((shelf) => shelf.keys()), ...pairs.map(([key]) => key)];
        try {
            if (pairs.length > 0) await this.#storage.write(pairs);
            for (const plan of plans) plan.adopt();
        } catch (error) {
            for (const shelf of shelves) this.#dirty.add(shelf);
            throw error;
        } finally {
            const used = new Set(shelves.flatMap((shelf) => shelf.keys()));
            this.#leftovers.push(...touched.filter((key) => !used.has(key)));
        }
    }

    async #removeLeftovers() {
        if (this.#leftovers.length > 0) await this.#storage.remove(this.#leftovers);
        this.#leftovers = [];
    }
}
