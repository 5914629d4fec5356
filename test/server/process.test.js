import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { PG_MIGRATE_LOCK_ID } from 'node-pg-migrate';
import pg from 'pg';
import { createDatabase, spawnServer } from '../support/database.js';
import { until } from '../support/fleet.js';
import { clientOf, enrol, newChange } from '../support/http_client.js';

async function setUp(context) {
    const database = await createDatabase();
    const servers = [];
    context.after(() => Promise.all(servers.map((server) => server.end('SIGKILL'))).then(database.drop));
    async function launch(DATABASE_URL = database.url) {
        const server = await spawnServer({ DATABASE_URL });
        servers.push(server);
        return server;
    }
    return { database, launch };
}

/** A loopback line to the database that can be cut. */
async function cuttableLine(context, databaseUrl) {
    const target = new URL(databaseUrl);
    const sockets = new Set();
    const line = { isUp: true, cut: () => sockets.forEach((socket) => socket.destroy()) ?? (line.isUp = false) };
    const relay = createServer((near) => {
        if (!line.isUp) return near.destroy();
        const far = connect(target.port || 5432, target.hostname);
        for (const [from, to] of [
            [near, far],
            [far, near],
        ]) {
            sockets.add(from.on('error', () => to.destroy()));
            from.pipe(to);
        }
    }).listen(0, '127.0.0.1');
    await once(relay, 'listening');
    context.after(() => relay.close());
    line.url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href;
    return line;
}

/** Whether a write through one server ends a pull that is waiting on another, long before its wait would. */
async function wakes(writing, waiting) {
    const writer = await enrol(writing.url);
    const pull = clientOf(waiting.url, writer.token).pull('since=0&wait=25');
    await sleep(200);
    await writer.put(newChange());
    return Promise.race([pull.then(({ body }) => body.records.length === 1), sleep(15_000, false, { ref: false })]);
}

test('it names a missing or malformed setting', async () => {
    await assert.rejects(spawnServer({ DATABASE_URL: '' }), /Set DATABASE_URL/);
    await assert.rejects(
        spawnServer({ DATABASE_URL: 'postgres://127.0.0.1/unused', PORT: 'eighty' }),
        /PORT must be a whole number/,
    );
});

test('processes migrate side by side, wake each other’s pulls, and stop cleanly', async (context) => {
    const { launch } = await setUp(context);
    const [first, second, third] = await Promise.all([launch(), launch(), launch()]);
    assert.ok(await wakes(first, second));
    const waiting = (await enrol(third.url)).pull('since=0&wait=25');
    await sleep(200);
    assert.deepEqual([await third.end(), (await waiting).status], [0, 200]);
    assert.match(third.output(), /^Bareleaf sync is listening on \S+\n$/);
});

test('it answers 503 while PostgreSQL is away, then recovers, LISTEN included', async (context) => {
    const { database, launch } = await setUp(context);
    const line = await cuttableLine(context, database.url);
    const health = async ({ url }) => (await fetch(`${url}/health`)).status;
    line.cut();
    const server = await launch(line.url);
    assert.equal(await health(server), 503);
    line.isUp = true;
    await until(async () => (await health(server)) === 200);
    const client = await enrol(server.url);
    line.cut();
    assert.deepEqual([await health(server), (await client.put(newChange())).status], [503, 503]);
    line.isUp = true;
    const listeners = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'";
    await sleep(200);
    await until(async () => (await database.sql(listeners)).length === 1);
    assert.ok(await wakes(await launch(), server));
});

test('it survives losing its database connection during a migration', async (context) => {
    const { database, launch } = await setUp(context);
    const line = await cuttableLine(context, database.url);
    const lockHolder = new pg.Client(database.url);
    await lockHolder.connect();
    await lockHolder.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    const launching = launch(line.url);
    const blockedSessions =
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'";
    await until(async () => (await database.sql(blockedSessions)).length === 1);
    line.cut();
    line.isUp = true;
    await lockHolder.end();

    const server = await launching;
    await until(async () => (await fetch(`${server.url}/health`)).ok);
    assert.equal((await (await enrol(server.url)).put(newChange())).status, 200);
});

test('kill -9 under load loses no acknowledged write', async (context) => {
    const { database, launch } = await setUp(context);
    const server = await launch();
    const client = await enrol(server.url);
    const acknowledged = [];
    async function write() {
        for (let count = 0; count < 1000; count++) {
            const change = newChange();
            if ((await client.put(change)).status === 200) acknowledged.push(change.id);
        }
    }
    const writers = Promise.allSettled(Array.from({ length: 16 }, write));
    await until(() => acknowledged.length > 300);
    await server.end('SIGKILL');
    assert.ok((await writers).every(({ status }) => status === 'rejected'));
    const stored = new Set((await database.sql('SELECT id FROM records')).map(({ id }) => id));
    assert.deepEqual(
        acknowledged.filter((id) => !stored.has(id)),
        [],
    );
});
