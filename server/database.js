import { createHash, randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { databaseAway, fromDatabase, HttpError, unauthorised } from './errors.js';
import { LIMITS } from './limits.js';
import { NotebookQueues } from './notebook_queues.js';

const hash = (secret) => createHash('sha256').update(secret).digest();
const asRecord = ({ id, revision, deleted, payload }) => ({ id, revision: Number(revision), deleted, payload });
const toDeferredRecord = (row) => ({ id: row.id, revision: Number(row.revision), bytes: row.deferred_bytes });

export const connectionSettings = (connectionString) => ({
    connectionString,
    connectionTimeoutMillis: 8000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
});

/** Every query that the server makes. Secrets and tokens reach PostgreSQL only as hashes. */
export class Database {
    #url;
    #pool;
    #migrated = false;
    #queues = new NotebookQueues(async (token) => (await this.#findNotebook(token)) ?? Promise.reject(unauthorised()));

    constructor(url) {
        this.#url = url;
        this.#pool = new pg.Pool({ ...connectionSettings(url), query_timeout: 30_000 });
        // The pool drops an idle connection that fails, and opens another when one is next needed.
        this.#pool.on('error', () => {});
    }

    /** Waits for any other process that is migrating. */
    async migrate() {
        // The runner's own client has no error listener, so a lost connection would end the process.
        // With one, the failure reaches the caller through the query that it interrupts.
        const client = new pg.Client(connectionSettings(this.#url)).on('error', () => {});
        try {
            await client.connect();
            await runner({
                dbClient: client,
                dir: fileURLToPath(new URL('migrations', import.meta.url)),
                migrationsTable: 'migrations',
                direction: 'up',
                advisoryLockMode: 'wait',
                singleTransaction: true,
                log: () => {},
            });
        } finally {
            await client.end();
        }
        this.#migrated = true;
    }

    close() {
        return this.#pool.end();
    }

    ping() {
        return this.#query('ping', 'SELECT 1');
    }

    /** Returns a new token. An existing notebook is not subject to `maxNotebooks`. */
    async createNotebook(secret, maxNotebooks) {
        const values = [hash(secret), maxNotebooks];
        const [{ exists }] = await this.#query('create', 'SELECT create_notebook($1, $2) AS exists', values);
        if (!exists) {
            throw new HttpError(
                403,
                'notebook-limit',
                'This server accepts no more notebooks: MAX_NOTEBOOKS is reached.',
            );
        }
        return this.addDevice(secret);
    }

    /** A new token, or null where there is no such notebook. */
    async addDevice(secret) {
        const token = randomBytes(32).toString('base64url');
        const values = [hash(token), hash(secret), LIMITS.notebookDevices];
        const [{ added }] = await this.#query('add', 'SELECT add_device($1, $2, $3) AS added', values);
        return added ? token : null;
    }

    async knows(token) {
        return (await this.#findNotebook(token)) !== undefined;
    }

    /** Returns the erased notebook's id. */
    async erase(token) {
        const sql =
            'DELETE FROM notebooks WHERE id = (SELECT notebook_id FROM devices WHERE token_hash = $1) RETURNING id';
        const [erased] = await this.#queryNotebook(token, 'write', 'erase', sql, []);
        if (!erased) throw unauthorised();
        return erased.id;
    }

    /** Returns `{ notebook, page }`. `page.deferred` lists the records whose payloads exceed `inline` bytes, if any. */
    async pull(token, { seen, since, limit, bytes, inline }, budget) {
        const sql = 'SELECT * FROM read_page($1, $2, $3, $4, $5, $6)';
        const readRows = (pageBytes) => this.#query('pull', sql, [hash(token), seen, since, limit, pageBytes, inline]);
        // The reservation is made inside the notebook's queue, so that a notebook never has more than one.
        const queuedRows = await this.#queues.run(token, 'read', () => budget.reservePage(bytes, readRows));
        // A promise that waited in a queue is in V8's old generation, and would retain the payloads until a full collection.
        const rows = queuedRows.splice(0);
        const { notebook, revision, more } = rows.pop();
        const records = rows.filter((row) => row.payload !== null).map(asRecord);
        const page = { records, revision: Number(revision), more };
        if (records.length < rows.length)
            page.deferred = rows.filter((row) => row.payload === null).map(toDeferredRecord);
        return { notebook, page };
    }

    /** `{ notebook, wrote, outcomes }`. An outcome is `{ id, revision, size }`, with no revision for a conflict. */
    async push(token, seen, changes) {
        const column = (field) => changes.map((change) => change[field]);
        const [{ notebook, wrote, revisions, sizes }] = await this.#queryNotebook(
            token,
            'write',
            'push',
            'SELECT * FROM push_changes($1, $2, $3, $4, $5, $6, $7, $8)',
            [
                seen,
                column('id'),
                column('baseRevision'),
                column('deleted'),
                column('payload').join(','),
                LIMITS.notebookBytes,
                LIMITS.notebookRecords,
            ],
        );
        const outcome = ({ id }, index) => ({
            id,
            revision: revisions[index] && Number(revisions[index]),
            size: sizes[index],
        });
        return { notebook, wrote, outcomes: changes.map(outcome) };
    }

    /** The record for each id, or null. */
    async records(token, ids) {
        const rows = await this.#queryNotebook(token, 'read', 'tell', 'SELECT * FROM tell_records($1, $2)', [ids]);
        const byId = new Map(rows.map((row) => [row.id, asRecord(row)]));
        return ids.map((id) => byId.get(id.toLowerCase()) ?? null);
    }

    async #findNotebook(token) {
        const sql = 'SELECT notebook_id FROM devices WHERE token_hash = $1';
        const [device] = await this.#query('find', sql, [hash(token)]);
        return device?.notebook_id;
    }

    /** Queues a query behind the notebook's others of the same `access`. $1 is the hash of `token`. */
    #queryNotebook(token, access, name, text, values) {
        return this.#queues.run(token, access, () => this.#query(name, text, [hash(token), ...values]));
    }

    async #query(name, text, values) {
        if (!this.#migrated) throw databaseAway();
        try {
            return (await this.#pool.query({ name, text, values })).rows;
        } catch (error) {
            throw fromDatabase(error);
        }
    }
}
