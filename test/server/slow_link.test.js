// The real transport and server, with large notes and a slow link.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createHttpCloud } from '../../core/sync/transport.js';
import { startTestServer } from '../support/database.js';
import { nodeCrypto } from '../support/device.js';
import { enrol, newChange } from '../support/http_client.js';
import { SlowLink } from '../support/slow_link.js';

const MB = 1_000_000;
const { url, stop } = await startTestServer();
after(stop);

const createChanges = (count, byteCount) => Array.from({ length: count }, () => newChange({}, byteCount));
const listIds = (records) => records.map(({ id }) => id);

async function connect(kilobitsPerSecond = 96) {
    const link = new SlowLink(kilobitsPerSecond);
    const otherDevice = await enrol(url);
    const remote = createHttpCloud({ fetch: link.fetch, clock: link.clock, crypto: nodeCrypto }).connect(
        url,
        otherDevice.token,
        { seen: 0 },
    );
    const pushAll = (changes) => Promise.all(changes.map((change) => remote.push(change, 0)));
    async function pullPages(since = 0) {
        const page = await link.runUntilSettled(remote.pull(since));
        return page.more ? [page, ...(await pullPages(page.revision))] : [page];
    }
    const pullRecords = async (since) => (await pullPages(since)).flatMap((page) => page.records);
    return { link, remote, otherDevice, pushAll, pullPages, pullRecords };
}

function assertTransferredOnce({ byteCount }, changes) {
    const expectedBytes = JSON.stringify(changes).length;
    assert.ok(Math.abs(byteCount / expectedBytes - 1) < 0.01, `Expected ${expectedBytes} bytes, counted ${byteCount}`);
}

test('eight 1 MB notes from four concurrent callers upload at 96 kbit/s, each once', async () => {
    const { link, pushAll } = await connect();
    const changes = createChanges(8, MB);
    const batches = [];
    for (let start = 0; start < changes.length; start += 2) {
        batches.push(pushAll(changes.slice(start, start + 2)));
        await link.clock.advance(10);
    }
    const outcomes = (await link.runUntilSettled(Promise.all(batches))).flat();
    assert.deepEqual(
        outcomes.map(({ revision }) => revision),
        [1, 2, 3, 4, 5, 6, 7, 8],
    );
    assertTransferredOnce(link.upstream, changes);
});

test('2,000 small notes upload at 96 kbit/s, each once', async () => {
    const { link, pushAll } = await connect();
    const changes = createChanges(2000, 1000);
    await link.runUntilSettled(pushAll(changes));
    assertTransferredOnce(link.upstream, changes);
});

test('notes pushed together upload smallest first', async () => {
    const { link, pushAll } = await connect();
    const outcomes = await link.runUntilSettled(pushAll([MB, 100, MB / 2].map((bytes) => newChange({}, bytes))));
    assert.deepEqual(outcomes, [{ revision: 3 }, { revision: 1 }, { revision: 2 }]);
});

test('a small edit overtakes a large upload that has started', async () => {
    const { link, pushAll } = await connect();
    const largeUpload = pushAll(createChanges(1, MB));
    await link.clock.advance(1000);
    const outcomes = await link.runUntilSettled(Promise.all([largeUpload, pushAll(createChanges(1, 100))]));
    assert.deepEqual(outcomes.flat(), [{ revision: 2 }, { revision: 1 }]);
});

test('a stream of small notes leaves a large upload half of the link', async () => {
    const { link, pushAll } = await connect();
    const unsent = createChanges(200, MB / 100).values();
    async function pushOneByOne() {
        for (const change of unsent) await pushAll([change]);
    }
    const callers = [pushAll(createChanges(1, MB))];
    while (callers.length < 3) {
        await link.clock.advance(10);
        callers.push(pushOneByOne());
    }
    const [[{ revision }]] = await link.runUntilSettled(Promise.all(callers));
    assert.ok(revision <= 101, `Expected at most 100 small notes, or 1 MB, before the large one: ${revision - 1}`);
});

test('when a fast link turns slow, one upload times out and its retry succeeds', async () => {
    const { link, pushAll } = await connect(50_000);
    await link.runUntilSettled(pushAll(createChanges(1, MB)));
    link.kilobitsPerSecond = 96;
    const changes = createChanges(1, MB);
    await assert.rejects(link.runUntilSettled(pushAll(changes)), { code: 'offline' });
    assert.deepEqual(await link.runUntilSettled(pushAll(changes)), [{ revision: 2 }]);
});

test('eight 1 MB notes download at 96 kbit/s, each once and in a page of its own', async () => {
    const { link, otherDevice, pullPages } = await connect();
    const changes = createChanges(8, MB);
    for (const change of changes) await otherDevice.put(change);
    const pages = (await pullPages()).filter(({ records }) => records.length > 0);
    assert.deepEqual(
        pages.map(({ records, revision }) => [listIds(records), revision]),
        changes.map(({ id }, index) => [[id], index + 1]),
    );
    assertTransferredOnce(link.downstream, changes);
});

test('a small note downloads before an older large one, and the cursor stays before both', async () => {
    const { link, remote, otherDevice } = await connect();
    const small = newChange();
    await otherDevice.batch([newChange({}, MB), small]);
    const { records, ...cursor } = await link.runUntilSettled(remote.pull(0));
    assert.deepEqual([listIds(records), cursor], [[small.id], { revision: 0, more: true }]);
});

test('a caller that drops a page and pulls again misses no record', async () => {
    const { link, remote, otherDevice, pullRecords } = await connect();
    const changes = [MB, 10, MB, 10].map((bytes) => newChange({}, bytes));
    await otherDevice.batch(changes);
    await link.runUntilSettled(remote.pull(0));
    assert.deepEqual(listIds(await pullRecords()), listIds(changes));
});

test('a large note that is overwritten before its download arrives in its new form', async () => {
    const { link, remote, otherDevice, pullRecords } = await connect();
    const { id, payload } = newChange();
    await otherDevice.put(newChange({ id }, MB));
    const { revision } = await link.runUntilSettled(remote.pull(0));
    await otherDevice.put(newChange({ id, payload, baseRevision: 1 }));
    assert.deepEqual(await pullRecords(revision), [{ id, revision: 2, deleted: false, payload }]);
});

test('a device does not download its own large upload, unless it pulls that range again', async () => {
    const { link, pushAll, pullRecords } = await connect();
    const changes = createChanges(1, MB);
    await link.runUntilSettled(pushAll(changes));
    assert.deepEqual(await pullRecords(), []);
    assert.deepEqual(listIds(await pullRecords()), listIds(changes));
});

test('pages shrink to a few seconds of a slow link', async () => {
    const { otherDevice, pullPages } = await connect();
    await otherDevice.batch(createChanges(1000, 750));
    await otherDevice.batch(createChanges(200, 750));
    const [, secondPage] = await pullPages();
    assert.ok(secondPage.records.length <= 48, `Received ${secondPage.records.length} records of 1,000 bytes`);
});
