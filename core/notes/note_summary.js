// A card is all that the list needs of a note. Its `local` holds what only this device knows:
//   revision   the cloud's revision that the note was last matched with
//   pending    truthy while the cloud lacks a change; each change sets a new value
//   unsent     the cloud lacks this content
//   wroteHere  the content was last written on this device
//   notice     'merged', 'password' or 'revived', after a clash
//   held       a version that lost a clash is kept for that notice
//   unswept    the note is locked, and some of its history is not sealed yet
import { isDay } from '../kinds/journal.js';
import { KINDS } from '../kinds/kinds.js';
import { titleOf } from '../text/title.js';
import { isLocked, isTime } from '../notebook/note.js';

export const titleFor = (text, { kind }, copies) => titleOf(KINDS[kind].titleLine(text), copies);

/** A locked note's card has its salt, a title only if that is shown, and nothing else of the text. */
export function cardOf({ id, createdAt, content, flags }, local) {
    if (content.deleted) return { id, deleted: true, local };
    const shown = isLocked(content)
        ? { title: content.title, salt: content.salt }
        : { title: titleFor(content.body, flags, content.copies), ...KINDS[flags.kind].summarise(content.body) };
    const { kind, pinned, readOnly, entryDate } = flags;
    const size = (content.cipher ?? content.body).length;
    return { id, createdAt, updatedAt: content.updatedAt, size, kind, pinned, readOnly, entryDate, ...shown, local };
}

const isText = (value) => value === undefined || typeof value === 'string';

// Written out, not as a schema, since a launch checks every card.
export function isCard(card) {
    if (typeof card?.id !== 'string' || typeof card.local !== 'object' || card.local === null) return false;
    if (!Number.isSafeInteger(card.local.revision ?? 0)) return false;
    return (
        card.deleted === true ||
        (typeof card.kind === 'string' &&
            Object.hasOwn(KINDS, card.kind) &&
            isTime(card.createdAt) &&
            isTime(card.updatedAt) &&
            isText(card.title) &&
            isText(card.preview) &&
            (card.kind !== 'journal' || (isText(card.entryDate) && isDay(card.entryDate))))
    );
}

export function byPinThenEdit(a, b) {
    return (b.pinned ? 1 : 0) - (a.pinned ? 1 : 0) || b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1);
}

export const getDisplayTitle = (card) => card.title ?? (card.deleted ? 'Deleted note' : 'Locked note');

/** Returns the length of the stored text in UTF-16 units, or 0 for a tombstone. */
export const getCardSize = (card) => card.size ?? 0;
