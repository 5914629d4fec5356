import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { systemClock } from '../../../core/clock.js';
import { readAddress } from '../../../core/sync/address.js';
import { createHttpCloud } from '../../../core/sync/transport.js';
import { nodeCrypto } from '../../support/device.js';
import { FakeClock, tick } from '../../support/fake_clock.js';
import { newChange } from '../../support/http_client.js';

const ADDRESS = 'https://notes.example.com';

/** Every call of the transport, on a mock `fetch`. */
function createCalls(fetch, { clock = new FakeClock(), signal, crypto = nodeCrypto } = {}) {
    const cloud = createHttpCloud({ fetch, clock, crypto });
    const remote = cloud.connect(ADDRESS, 'token', { seen: 0, signal });
    return {
        createNotebook: () => cloud.createNotebook(ADDRESS, 'secret'),
        addDevice: () => cloud.addDevice(ADDRESS, 'secret'),
        erase: () => cloud.erase(ADDRESS, 'token'),
        pull: (options) => remote.pull(0, options),
        push: (change = newChange()) => remote.push(change, 0),
        pushBatch: () => Promise.all([remote.push(newChange(), 0), remote.push(newChange(), 0)]),
    };
}

const respondWith = (status, body) => async () => new Response(body, { status });

for (const status of [200, 400, 401, 403, 404, 409, 410, 502, 507]) {
    test(`a proxy’s ${status} is 'unavailable' on every call`, async () => {
        for (const body of ['', '<html>Sign in</html>', '{"error":"Not found"}', '{"code":"invalid-token"}']) {
            for (const call of Object.values(createCalls(respondWith(status, body)))) {
                await assert.rejects(call(), { code: 'unavailable' });
            }
        }
    });
}

for (const [status, error, code] of [
    [400, 'The field payload is missing or malformed.', 'refused'],
    [401, 'This call needs a valid token.', 'token'],
    [404, 'There is no notebook for that secret.', 'no-notebook'],
    [404, 'There is no such call.', 'address'],
    [410, 'The server was restored from a backup. Get a new token and sync from the start.', 'token'],
    [507, 'This notebook is full.', 'full'],
]) {
    test(`a release 1.0 server’s ${status} is recognised as '${code}'`, async () => {
        await assert.rejects(createCalls(respondWith(status, JSON.stringify({ error }))).push(), { code });
    });
}

test('a proxy’s size limit refuses only the note that exceeds it', async () => {
    const { push } = createCalls(async (_, { body }) =>
        body.length > 1000 ? new Response('<html>Too large</html>', { status: 413 }) : Response.json({ revision: 1 }),
    );
    const [small, large] = await Promise.allSettled([push(), push(newChange({}, 1000))]);
    assert.deepEqual([small.value, large.reason.code], [{ revision: 1 }, 'refused']);
});

/** Like Expo's fetch on iOS after a failure between the headers and the body: no read settles, even on abort. */
const respondWithoutBody = async () => new Response(new ReadableStream());
const neverRespond = () => new Promise(() => {});

for (const [name, fetch, startCall, timeoutMs] of [
    ['a pull with no response', neverRespond, ({ pull }) => pull(), 10_000],
    ['a long poll with no response', neverRespond, ({ pull }) => pull({ wait: 25 }), 35_000],
    ['a small push with no response', neverRespond, ({ push }) => push(), 10_000],
    ['a body that never settles', respondWithoutBody, ({ pull }) => pull({ wait: 25 }), 10_000],
]) {
    test(`${name} is 'offline' after ${timeoutMs} ms`, async () => {
        const clock = new FakeClock();
        let code;
        startCall(createCalls(fetch, { clock })).catch((error) => ({ code } = error));
        await tick();
        await clock.advance(timeoutMs - 1);
        assert.equal(code, undefined);
        await clock.advance(1);
        assert.equal(code, 'offline');
    });
}

test('aborting the connection ends a body that never settles', async () => {
    const controller = new AbortController();
    const pull = createCalls(respondWithoutBody, { signal: controller.signal }).pull();
    await tick();
    controller.abort();
    await assert.rejects(pull, { code: 'offline' });
});

test('a body is decoded in one call of the device’s native decoder', async (context) => {
    const decodeUtf8 = context.mock.fn((buffer) => Buffer.from(buffer).toString());
    const fetch = async () =>
        new Response(ReadableStream.from(['{"token"', ':"abc"}'].map((text) => Buffer.from(text))));
    assert.equal(await createCalls(fetch, { crypto: { decodeUtf8 } }).addDevice(), 'abc');
    assert.equal(decodeUtf8.mock.callCount(), 1);
});

test('a redirect is not followed', async (context) => {
    const paths = [];
    const server = createServer((request, response) => {
        paths.push(request.url);
        response.writeHead(307, { Location: '/elsewhere', Connection: 'close' }).end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    context.after(() => server.close());
    const cloud = createHttpCloud({ fetch, clock: systemClock, crypto: nodeCrypto });
    await assert.rejects(cloud.addDevice(`http://127.0.0.1:${server.address().port}`, 'secret'), /redirects/);
    assert.deepEqual(paths, ['/devices']);
});

test('a private address defaults to http', () => {
    for (const host of [
        '10.1.2.3',
        '172.16.0.9:8787',
        '172.31.0.9',
        '192.168.0.2:8787',
        'nas.local',
        '[fd12::1]:8787',
    ]) {
        assert.equal(readAddress(host), `http://${host}`);
    }
});

test('http is refused for hosts that only resemble private ones', () => {
    for (const host of [
        '172.32.0.1',
        '192.169.0.1',
        'nas.local.example.com',
        '10.0.0.1@example.com',
        '[2001:db8::1]',
    ]) {
        assert.throws(() => readAddress(`http://${host}`), { code: 'address' });
    }
});
