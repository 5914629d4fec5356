import { createHash, randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { databaseAway, fromDatabase, unauthorised } from './errors.js';
import { LIMITS } from './limits.js';

const hash = (secret) => createHash('sha256').update(secret).digest();
const asRecord = ({ id, revision, deleted, payload }) => ({ id, revision: Number(revision), deleted, payload });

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

    constructor(url) {
        this.#url = url;
        this.#pool = new pg.Pool({ ...connectionSettings(url), query_timeout: 30_000 });
        // The pool drops an idle connection that fails, and opens another when one is next needed.
        this.#pool.on('error', () => {});
    }

    /** Waits for any other process that is migrating. */
    async migrate() {
        await runner({
            databaseUrl: connectionSettings(this.#url),
            dir: fileURLToPath(new URL('migrations', import.meta.url)),
            migrationsTable: 'migrations',
            direction: 'up',
            advisoryLockMode: 'wait',
            singleTransaction: true,
            log: () => {},
        });
        this.#migrated = true;
    }

    close() {
        return this.#pool.end();
    }

    ping() {
        return this.#query('ping', 'SELECT 1');
    }

    async createNotebook(secret) {
        await this.#query('create', 'INSERT INTO notebooks (secret_hash) VALUES ($1) ON CONFLICT DO NOTHING', [
            hash(secret),
        ]);
        return this.addDevice(secret);
    }

    /** A new token, or null where there is no such notebook. */
    async addDevice(secret) {
        const token = randomBytes(32).toString('base64url');
        const added = await this.#query(
            'add',
            `INSERT INTO devices (token_hash, notebook_id)
             SELECT $1, id FROM notebooks WHERE secret_hash = $2 FOR KEY SHARE RETURNING true`,
            [hash(token), hash(secret)],
        );
        return added.length > 0 ? token : null;
    }

    async knows(token) {
        return (await this.#query('knows', 'SELECT FROM devices WHERE token_hash = $1', [hash(token)])).length > 0;
    }

    /** Returns the erased notebook's id. */
    async erase(token) {
        const [erased] = await this.#query(
            'erase',
            'DELETE FROM notebooks WHERE id = (SELECT notebook_id FROM devices WHERE token_hash = $1) RETURNING id',
            [hash(token)],
        );
        if (!erased) throw unauthorised();
        return erased.id;
    }

    async pull(token, { seen, since, limit }) {
        const values = [hash(token), seen, since, limit, LIMITS.pageBytes];
        const rows = await this.#query('pull', 'SELECT * FROM pull_page($1, $2, $3, $4, $5)', values);
        const { notebook, revision, more } = rows.pop();
        return { notebook, page: { records: rows.map(asRecord), revision: Number(revision), more } };
    }

    /** `{ notebook, wrote, outcomes }`. An outcome is `{ id, revision, size }`, with no revision for a conflict. */
    async push(token, seen, changes) {
        const column = (field) => changes.map((change) => change[field]);
        const [{ notebook, wrote, revisions, sizes }] = await this.#query(
            'push',
            'SELECT * FROM push_changes($1, $2, $3, $4, $5, $6, $7, $8)',
            [
                hash(token),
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
        const rows = await this.#query('tell', 'SELECT * FROM tell_records($1, $2)', [hash(token), ids]);
        const byId = new Map(rows.map((row) => [row.id, asRecord(row)]));
        return ids.map((id) => byId.get(id.toLowerCase()) ?? null);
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
