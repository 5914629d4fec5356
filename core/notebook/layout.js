// The names and shapes of stored values. docs/formats.md describes them.
import { splitsPair } from '../text/characters.js';

export const STORE_FORMAT = 1;
export const NOTES_PER_SHELF = 32;
/** A part of up to this many UTF-16 units shares a pack. A longer one has keys of its own. */
export const LONGEST_PACKED = 4096;
// At three bytes a unit this stays under the 2 MB that Android can read back.
const PIECE_LENGTH = 600_000;

export const PACKS = ['notes', 'past'];
export const packOf = (name) => (name === 'note' ? 'notes' : 'past');

export const labelOf = (id, name) => `${id}/${name}`;

/** `type` is 'index' or one of PACKS. */
export const shelfKey = (type, shelf, generation) => `${type}:${shelf}:${generation}`;

export function pieceKeys(shelf, label, [generation, count]) {
    return Array.from({ length: count }, (_, piece) => `${shelfKey('part', shelf, generation)}:${label}:${piece}`);
}

export function parseKey(key) {
    const match = /^(index|notes|past|part):(\d+):(\d+)(?::(.+):(\d+))?$/.exec(key);
    if (!match) return null;
    const [, type, shelf, generation, label, piece] = match;
    return { key, type, shelf: Number(shelf), generation: Number(generation), label, piece: Number(piece) };
}

export function cutPieces(json) {
    const pieces = [];
    for (let start = 0, end; start < json.length; start = end) {
        end = start + PIECE_LENGTH + (splitsPair(json, start + PIECE_LENGTH) ? 1 : 0);
        pieces.push(json.slice(start, end));
    }
    return pieces;
}

export { parseJson } from '../json.js';

// Indexes and packs are JSON arrays with an element a line, so that damage to one line spares the rest.
export const joinLines = (lines) => `[\n${lines.join(',\n')}\n]`;

export function splitLines(text) {
    return text
        .split('\n')
        .filter((line) => line !== '[' && line !== ']' && line !== '')
        .map((line) => (line.endsWith(',') ? line.slice(0, -1) : line));
}

export const packLine = (label, json) => `["${label}",${json}]`;

export const unpackLine = (label, line) => line?.slice(label.length + 4, -1);

/** A pack's lines by label, unparsed. A line whose label is unreadable stands under its own text. */
export function readPack(text) {
    return new Map(splitLines(text ?? '').map((line) => [/^\["([^"]+)",/.exec(line)?.[1] ?? line, line]));
}
