// A note, as it is stored and synced. Its content changes as one unit, and its flags one by one.
import * as v from 'valibot';
import { isDay } from '../kinds/journal.js';
import { KINDS } from '../kinds/kinds.js';
import { MOST_WRITERS } from './ancestry.js';

export const isTime = (time) => typeof time === 'number' && Math.abs(time) < 2.5e14;

const Time = v.custom(isTime);
const Stamp = v.pipe(v.string(), v.regex(/^[^:]{1,32}:\d{1,15}$/));
const Strings = v.array(v.string());
export const Box = v.object({ iv: v.string(), cipher: v.string() });
export const Address = v.object({ to: v.string(), from: v.string() });
export const Keys = v.partial(
    v.object({ salt: v.string(), publicKeys: Strings, privateKeys: Strings, sealedKeys: Box }),
);

const Note = v.object({
    id: v.string(),
    createdAt: Time,
    vector: v.pipe(v.array(Stamp), v.minLength(1), v.maxLength(MOST_WRITERS)),
    content: v.object({
        stamp: Stamp,
        updatedAt: Time,
        deleted: v.optional(v.literal(true)),
        body: v.optional(v.string()),
        copies: v.optional(v.pipe(v.number(), v.safeInteger(), v.minValue(1))),
        title: v.optional(v.string()),
        address: v.optional(Address),
        ...v.partial(Box).entries,
        ...Keys.entries,
    }),
    flags: v.object({
        kind: v.picklist(Object.keys(KINDS)),
        pinned: v.optional(v.boolean()),
        readOnly: v.optional(v.boolean()),
        entryDate: v.optional(v.pipe(v.string(), v.check(isDay))),
        firstLineIsLabel: v.optional(v.boolean()),
    }),
    flagStamps: v.optional(v.record(v.string(), Stamp)),
});

export const isLocked = (content) => content.salt !== undefined;

export function isNote(value) {
    if (!v.is(Note, value)) return false;
    const { content, flags } = value;
    const hasText = isLocked(content) ? content.cipher !== undefined && content.iv !== undefined : 'body' in content;
    const hasKeys = !isLocked(content) || ('publicKeys' in content && 'sealedKeys' in content);
    return (hasText || 'deleted' in content) && hasKeys && (flags.kind !== 'journal' || 'entryDate' in flags);
}

/** A content's history keys: sealed under its password while it is locked, and in clear otherwise. */
export const keysOf = ({ salt, publicKeys, privateKeys, sealedKeys }) => ({
    salt,
    publicKeys,
    privateKeys,
    sealedKeys,
});
