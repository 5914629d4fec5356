import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runner } from 'node-pg-migrate';
import { createDatabase, spawnServer } from '../support/database.js';
import { clientOf, newChange, newSecret } from '../support/http_client.js';

test('a release 1.0 database keeps its tokens and records, even past MAX_NOTEBOOKS', async (context) => {
    const database = await createDatabase();
    const migration = { dir: 'server/migrations', migrationsTable: 'migrations', direction: 'up', count: 1 };
    await runner({ ...migration, databaseUrl: database.url, log: () => {} });
    const token = newSecret();
    const { id, payload } = newChange();
    await database.sql("INSERT INTO notebooks (secret_hash, revision, bytes, records) VALUES ('secret', 1, 32, 1)");
    await database.sql('INSERT INTO devices VALUES (sha256($1), 1, 1)', [token]);
    await database.sql('INSERT INTO records VALUES (1, $1, 1, false, $2)', [id, payload]);

    const server = await spawnServer({ DATABASE_URL: database.url, MAX_NOTEBOOKS: '0' });
    context.after(() => server.end().then(database.drop));
    const client = clientOf(server.url, token);
    assert.deepEqual((await client.pull('since=0&seen=1&limit=1000')).body, {
        records: [{ id, revision: 1, deleted: false, payload }],
        revision: 1,
        more: false,
    });
    assert.deepEqual((await client.put(newChange({ id, baseRevision: 1 }), '?seen=1')).body, { revision: 2 });
});
