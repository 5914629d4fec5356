// Reads what callers send. Anything malformed is a 400, and anything past a limit a 413.
import * as v from 'valibot';
import { HttpError } from './errors.js';
import { LIMITS } from './limits.js';

const Revision = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const Count = v.pipe(v.string(), v.regex(/^\d{1,15}$/), v.transform(Number));
const atMost = (most) => v.transform((number) => Math.min(number, most));
const createLimitSchema = (max) => v.optional(v.pipe(Count, v.minValue(1), atMost(max)), String(max));
const isBase64 = (text) =>
    text.length % 4 === 0 &&
    !/[^A-Za-z0-9+/]/.test(text.slice(0, -2)) &&
    /^(?:[A-Za-z0-9+/][A-Za-z0-9+/=]|==)$/.test(text.slice(-2));

const Change = v.object({
    id: v.pipe(v.string(), v.uuid()),
    baseRevision: Revision,
    deleted: v.boolean(),
    payload: v.pipe(v.string(), v.check(isBase64)),
});
const Batch = v.object({ changes: v.array(Change) });
const Secret = v.object({ secret: v.pipe(v.string(), v.regex(/^[\w-]{43}=?$/)) });
const Seen = v.object({ seen: v.optional(Count, '0') });
const Pull = v.object({
    ...Seen.entries,
    since: v.optional(Count, '0'),
    wait: v.optional(v.pipe(Count, atMost(LIMITS.waitSeconds)), '0'),
    limit: createLimitSchema(LIMITS.pageRecords),
    bytes: createLimitSchema(LIMITS.pageBytes),
    inline: createLimitSchema(LIMITS.payloadBytes),
});

function read(schema, input) {
    const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
    if (success) return output;
    const field = v.getDotPath(issues[0]);
    throw new HttpError(
        400,
        'malformed',
        field ? `The field ${field} is missing or malformed.` : 'The body must be a JSON object.',
    );
}

function withinLimit(change) {
    if (change?.payload?.length > LIMITS.payloadBytes)
        throw new HttpError(413, 'too-large', 'A payload may be 3 MiB at most.');
    return change;
}

export const readSecret = (request) => Buffer.from(read(Secret, request.body).secret, 'base64url');

export const readToken = (request) => /^Bearer +([\w-]{43})$/i.exec(request.headers.authorization)?.[1];

export const readSeen = (request) => read(Seen, request.query).seen;

export const readPull = (request) => read(Pull, request.query);

export const readChange = (request) => read(Change, withinLimit({ ...request.body, id: request.params.id }));

export function readBatch({ body }) {
    if (Array.isArray(body?.changes)) {
        if (body.changes.length > LIMITS.batchChanges)
            throw new HttpError(413, 'too-large', 'A batch may hold 1,000 changes at most.');
        body.changes.forEach(withinLimit);
    }
    return read(Batch, body).changes;
}
