import { isCard } from '../notes/note_summary.js';
import {
    cutPieces,
    joinLines,
    labelOf,
    LONGEST_PACKED,
    packLine,
    packOf,
    PACKS,
    parseJson,
    pieceKeys,
    shelfKey,
    splitLines,
} from './layout.js';

export const PACKED = 0;
const MOST_PIECES = 64;

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isPlace = (place) =>
    place === PACKED || (Array.isArray(place) && place.every(Number.isInteger) && place[1] <= MOST_PIECES);
const isHeader = (row) => isObject(row) && PACKS.every((pack) => Number.isInteger(row[pack]));
const isEntry = (row) =>
    Array.isArray(row) && isCard(row[0]) && isObject(row[1]) && Object.values(row[1]).every(isPlace);

/**
 * A few dozen notes that are stored together: one index of their cards, and packs of their small parts.
 * No key is ever overwritten. Each write makes a new generation, which counts once all its keys exist.
 */
export class Shelf {
    /** The generation in storage, or null before the first. */
    generation = null;
    /** The highest generation that any key may carry, written whole or not. */
    lastTried = 0;
    /** The generation of each pack, 0 where there is none. */
    packs = { notes: 0, past: 0 };
    cards = new Map();
    /** For each id, where each stored part is: PACKED, or `[generation, pieces]`. */
    places = new Map();
    /** JSON by label for parts that storage doesn't have yet; null for a part to delete. */
    unsaved = new Map();
    /** Unreadable lines of the index, carried along as they were found. */
    damaged = [];

    constructor(number) {
        this.number = number;
    }

    /** `packs` stands in where the index's own first line can't be read. */
    static parse(number, generation, text, packs) {
        const shelf = Object.assign(new Shelf(number), { generation, packs });
        const whole = parseJson(text);
        const rows = Array.isArray(whole) ? whole : splitLines(text).map((line) => parseJson(line) ?? line);
        for (const row of rows) {
            if (isEntry(row)) {
                shelf.cards.set(row[0].id, row[0]);
                shelf.places.set(row[0].id, row[1]);
            } else if (isHeader(row)) {
                shelf.packs = row;
            } else {
                shelf.damaged.push(typeof row === 'string' ? row : JSON.stringify(row));
            }
        }
        const intact = shelf.damaged.length === 0 && shelf.packs.count === shelf.cards.size;
        return { shelf, intact };
    }

    packKey(pack) {
        return this.packs[pack] ? shelfKey(pack, this.number, this.packs[pack]) : null;
    }

    getPackKeys() {
        return PACKS.map((pack) => this.packKey(pack)).filter(Boolean);
    }

    /** Every key that the stored generation uses. */
    keys() {
        const keys = this.getPackKeys();
        if (this.generation !== null) keys.push(shelfKey('index', this.number, this.generation));
        for (const [id, places] of this.places) {
            for (const name in places) {
                if (places[name] !== PACKED) keys.push(...pieceKeys(this.number, labelOf(id, name), places[name]));
            }
        }
        return keys;
    }

    partNames(id) {
        const names = new Set(Object.keys(this.places.get(id) ?? {}));
        for (const [label, json] of this.unsaved) {
            const [owner, name] = label.split('/');
            if (owner !== id) continue;
            if (json === null) names.delete(name);
            else names.add(name);
        }
        return [...names];
    }

    /** The keys of the stored packs that the next write replaces. */
    packKeysToRewrite() {
        const packs = new Set([...this.unsaved.keys()].map((label) => packOf(label.split('/')[1])));
        return [...packs].map((pack) => this.packKey(pack)).filter(Boolean);
    }

    /** A shelf starts as an empty index, so that a first write cut short has a generation to fall back on. */
    emptyIndex() {
        return [shelfKey('index', this.number, 0), joinLines([JSON.stringify({ notes: 0, past: 0, count: 0 })])];
    }

    /**
     * The `[key, value]` pairs of the next generation, given the stored packs' lines by key.
     * `adopt()` makes it current once they are written.
     */
    nextGeneration(storedPacks) {
        const generation = ++this.lastTried;
        const written = new Map(this.unsaved);
        const places = new Map(this.places);
        const packs = { ...this.packs, count: this.cards.size };
        const rewritten = {};
        const pairs = [];
        for (const [label, json] of written) {
            const [id, name] = label.split('/');
            const { [name]: oldPlace, ...own } = places.get(id) ?? {};
            const pack = packOf(name);
            const lines = () => (rewritten[pack] ??= new Map(storedPacks.get(this.packKey(pack))));
            if (oldPlace === PACKED) lines().delete(label);
            if (json?.length <= LONGEST_PACKED) {
                lines().set(label, packLine(label, json));
                own[name] = PACKED;
            } else if (json !== null) {
                const pieces = cutPieces(json);
                own[name] = [generation, pieces.length];
                pieceKeys(this.number, label, own[name]).forEach((key, piece) => pairs.push([key, pieces[piece]]));
            }
            places.set(id, own);
        }
        for (const [pack, lines] of Object.entries(rewritten)) {
            packs[pack] = lines.size > 0 ? generation : 0;
            if (lines.size > 0) pairs.push([shelfKey(pack, this.number, generation), joinLines([...lines.values()])]);
        }
        const rows = [packs, ...[...this.cards].map(([id, card]) => [card, places.get(id) ?? {}]), ...this.damaged];
        pairs.push([shelfKey('index', this.number, generation), joinLines(rows.map((row) => JSON.stringify(row)))]);

        const adopt = () => {
            Object.assign(this, { generation, packs, places });
            for (const [label, json] of written) if (this.unsaved.get(label) === json) this.unsaved.delete(label);
        };
        return { pairs, adopt };
    }
}
