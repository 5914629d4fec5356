import * as v from 'valibot';
import { inBatches } from '../queue.js';
import { UserFacingError } from '../errors.js';
import { call } from './http.js';

const MOST_RECORDS = 1000;
// A batch closes at this size. One more payload of 3 MiB still fits in a request of 8.
const BATCH_BYTES = 4_000_000;
// An upload shows no progress, and one record can't be made smaller, so it gets the time that a slow link needs.
const SLOWEST_BYTES_PER_MS = 4;

const Revision = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const Record = v.object({ id: v.pipe(v.string(), v.uuid()), revision: Revision, payload: v.string() });
const Page = v.object({ records: v.array(Record), revision: Revision, more: v.boolean() });
const Accepted = v.object({ revision: Revision });
const Conflict = v.object({ record: v.nullable(Record) });
const Results = v.object({ results: v.array(v.union([Accepted, Conflict])) });
const Token = v.object({ token: v.pipe(v.string(), v.regex(/^[\w-]{1,200}$/)) });

const outcomeOf = (result) =>
    v.is(Accepted, result) ? { revision: result.revision } : { conflict: true, record: result.record };

/** How many records go in one request: fewer after a timeout, and more again as requests succeed. */
class Portion {
    size = MOST_RECORDS;

    async attempt(count, request) {
        try {
            const reply = await request();
            if (count >= this.size) this.size = Math.min(MOST_RECORDS, Math.ceil(this.size * 1.25));
            return reply;
        } catch (error) {
            if (error.cause?.timedOut) this.size = Math.ceil(count / 4);
            throw error;
        }
    }
}

/** `pull` and `push` for one token. Pushes made together travel as one batch. */
class Remote {
    #request;
    #portions;
    #seen;
    #waiting = [];

    constructor(request, portions, seen) {
        this.#request = request;
        this.#portions = portions;
        this.#seen = seen;
    }

    /** `{ records, revision, more }`. With `wait`, an empty answer is held back for that many seconds. */
    async pull(since, { wait = 0, signal } = {}) {
        const { pull: portion } = this.#portions;
        const path = `/notes?since=${since}&seen=${this.#seen}&limit=${portion.size}${wait ? `&wait=${wait}` : ''}`;
        const movesOn = v.check(({ revision, more }) => revision > since || (revision === since && !more));
        const options = { expect: v.pipe(Page, movesOn), extraMs: wait * 1000, ...(signal && { signal }) };
        const page = await portion.attempt(portion.size, () => this.#request(path, options));
        this.#hear(page.revision);
        return page;
    }

    /** `{ revision }`, or `{ conflict: true, record }`. */
    push({ id, deleted, payload }, baseRevision) {
        return new Promise((resolve, reject) => {
            const change = { id, baseRevision, deleted, payload };
            if (this.#waiting.push({ change, resolve, reject }) === 1) queueMicrotask(() => this.#sendWaiting());
        });
    }

    #hear(revision = 0) {
        this.#seen = Math.max(this.#seen, revision);
    }

    async #sendWaiting() {
        const pushes = this.#waiting.splice(0);
        const limits = {
            count: this.#portions.push.size,
            weight: BATCH_BYTES,
            weigh: ({ change }) => change.payload.length,
        };
        try {
            for (const batch of inBatches(pushes, limits)) await this.#send(batch);
        } catch (error) {
            for (const { reject } of pushes) reject(error);
        }
    }

    /** A change that the server won't take fails alone. */
    async #send(batch) {
        if (batch.length === 0) return;
        try {
            const changes = batch.map(({ change }) => change);
            const results = await this.#portions.push.attempt(batch.length, () => this.#post(changes));
            results.map(outcomeOf).forEach((outcome, index) => {
                this.#hear(outcome.revision ?? outcome.record?.revision);
                batch[index].resolve(outcome);
            });
        } catch (error) {
            if (error.code !== 'refused' && error.code !== 'full') throw error;
            const named = new Set(Array.isArray(error.cause?.refused) ? error.cause.refused : []);
            const isRefused = ({ change }) => batch.length === 1 || named.has(change.id);
            for (const { reject } of batch.filter(isRefused)) reject(error);
            const rest = batch.filter((push) => !isRefused(push));
            await this.#send(rest.slice(0, rest.length >> 1));
            await this.#send(rest.slice(rest.length >> 1));
        }
    }

    async #post(changes) {
        const query = `?seen=${this.#seen}`;
        if (changes.length > 1) {
            const expect = v.pipe(
                Results,
                v.check(({ results }) => results.length === changes.length),
            );
            return (await this.#request(`/notes/batch${query}`, { method: 'POST', body: { changes }, expect })).results;
        }
        const [{ id, ...body }] = changes;
        const extraMs = body.payload.length / SLOWEST_BYTES_PER_MS;
        try {
            return [await this.#request(`/notes/${id}${query}`, { method: 'PUT', body, expect: Accepted, extraMs })];
        } catch (error) {
            if (v.is(Conflict, error.cause)) return [{ record: error.cause.record }];
            throw error;
        }
    }
}

/** The sync server over HTTP. `network` is `{ fetch, clock }`. */
export function createHttpCloud(network) {
    const portions = { pull: new Portion(), push: new Portion() };
    const tokenFrom = async (url, secret) =>
        (await call(network, url, { method: 'POST', body: { secret }, expect: Token })).token;
    return {
        createNotebook: (address, secret) =>
            tokenFrom(`${address}/notebooks`, secret).catch((error) => {
                throw error.code === 'no-notebook'
                    ? new UserFacingError('address', 'There is no Bareleaf server at that address.')
                    : error;
            }),
        addDevice: (address, secret) => tokenFrom(`${address}/devices`, secret),
        erase: (address, token) =>
            call(network, `${address}/notebook`, { method: 'DELETE', token, expect: v.undefined() }),
        /** `seen` is the highest revision heard under this token, and `signal` ends its requests. */
        connect: (address, token, { seen, signal }) =>
            new Remote((path, options) => call(network, address + path, { token, signal, ...options }), portions, seen),
    };
}
