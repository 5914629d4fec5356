// The bodies that the sync server answers with.
import * as v from 'valibot';

const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const Id = v.pipe(v.string(), v.uuid());
const Record = v.object({ id: Id, revision: Count, payload: v.string() });
const Page = v.object({
    records: v.array(Record),
    deferred: v.optional(v.array(v.object({ id: Id, revision: Count, bytes: Count }))),
    revision: Count,
    more: v.boolean(),
});

export const Token = v.object({ token: v.pipe(v.string(), v.regex(/^[\w-]{1,200}$/)) });

export const Accepted = v.object({ revision: Count });

export const Conflict = v.object({ record: v.nullable(Record) });

export const createResultsSchema = (changeCount) =>
    v.object({ results: v.pipe(v.array(v.union([Accepted, Conflict])), v.length(changeCount)) });

/** A page must advance past `since` or be the last, so that no response can make a pull loop forever. */
export const createPageSchema = (since) =>
    v.pipe(
        Page,
        v.check(({ revision, more }) => revision > since || (revision === since && !more)),
        v.check(({ deferred = [], revision }) =>
            deferred.every((record) => record.revision > since && record.revision <= revision),
        ),
    );
