// What a launch does: find each shelf's newest whole generation, reading indexes only.
import { cardOf } from '../notes/note_summary.js';
import { PACKS, parseJson, parseKey, pieceKeys, readPack, unpackLine } from './layout.js';
import { isNote } from './note.js';
import { PACKED, Shelf } from './shelf.js';

/** Gives a card again to each note whose parts outlived its line in a damaged index. */
async function salvage(storage, shelf, found) {
    const parts = new Map();
    for (const { type, label, generation, piece } of found) {
        if (type !== 'part' || !label || parts.get(label)?.place[0] > generation) continue;
        parts.set(label, { place: [generation, Math.max(piece + 1, parts.get(label)?.place[1] ?? 0)] });
    }
    for (const text of await storage.read(shelf.getPackKeys())) {
        for (const [label, line] of readPack(text)) parts.set(label, { place: PACKED, json: unpackLine(label, line) });
    }
    const known = new Set(shelf.cards.keys());
    for (const [label, { place, json }] of parts) {
        const [id, name] = label.split('/');
        if (known.has(id) || !name) continue;
        shelf.places.set(id, { ...shelf.places.get(id), [name]: place });
        if (name !== 'note') continue;
        const note = parseJson(json ?? (await storage.read(pieceKeys(shelf.number, label, place))).join(''));
        if (isNote(note) && note.id === id) shelf.cards.set(id, cardOf(note, { pending: true, unsent: true }));
    }
}

/** `found` is the shelf's parsed keys, newest first. */
async function openShelf(storage, found, indexTexts, present) {
    const number = found[0].shelf;
    const newest = (pack) => found.find(({ type }) => type === pack)?.generation ?? 0;
    const newestPacks = Object.fromEntries(PACKS.map((pack) => [pack, newest(pack)]));
    const candidates = found
        .filter(({ type }) => type === 'index')
        .map(({ key, generation }) => Shelf.parse(number, generation, indexTexts.get(key) ?? '', newestPacks));
    const whole = candidates.find(({ shelf }) => shelf.keys().every((key) => present.has(key)));
    const { shelf, intact } = whole ?? candidates[0] ?? Shelf.parse(number, 0, '', newestPacks);
    shelf.lastTried = found[0].generation;
    if (!whole) shelf.packs = newestPacks;
    if (!intact) await salvage(storage, shelf, found);
    const used = new Set(shelf.keys());
    // Beside damage, a stray large part may be all that is left of a note.
    const spared = ({ type }) => type === 'part' && !whole;
    return { shelf, leftovers: found.filter((each) => !used.has(each.key) && !spared(each)).map(({ key }) => key) };
}

/** The shelves in order, and the keys that an interrupted write left behind. */
export async function openShelves(storage, keys) {
    const parsed = keys.map(parseKey).filter(Boolean);
    parsed.sort((a, b) => a.shelf - b.shelf || b.generation - a.generation);
    const indexKeys = parsed.filter(({ type }) => type === 'index').map(({ key }) => key);
    const indexTexts = new Map((await storage.read(indexKeys)).map((text, index) => [indexKeys[index], text]));
    const byShelf = new Map(parsed.map(({ shelf }) => [shelf, []]));
    for (const each of parsed) byShelf.get(each.shelf).push(each);
    const present = new Set(keys);
    const opened = await Promise.all(
        [...byShelf.values()].map((found) => openShelf(storage, found, indexTexts, present)),
    );
    return { shelves: opened.map(({ shelf }) => shelf), leftovers: opened.flatMap(({ leftovers }) => leftovers) };
}
