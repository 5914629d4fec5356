// The real engine against the real server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../server/limits.js';
import { startTestServer } from '../support/database.js';
import { startDevice } from '../support/device.js';
import { startFleet, syncOnce } from '../support/fleet.js';
import { SlowLink } from '../support/slow_link.js';

async function start(context) {
    const { url, database, stop } = await startTestServer();
    const fleet = await startFleet(context, { address: url });
    context.after(stop);
    return { ...fleet, database };
}

test('after the database is restored from a backup, every note is on every device', async (context) => {
    const { phone, tablet, join, database } = await start(context);
    const id = await phone.create('tent');
    await syncOnce(phone, tablet);
    const backup = await database.dump();
    await phone.edit(id, 'tent pegs');
    await syncOnce(phone, tablet);
    await database.restore(backup);
    const laptop = await join();
    for (let count = 0; count < 50; count++) await laptop.create(`note ${count}`);
    await syncOnce(laptop, tablet, phone, laptop);
    for (const { notebook, text, getSummary } of [phone, tablet, laptop]) {
        assert.deepEqual(
            [notebook.listSummaries().length, await text(id), getSummary(id).notice],
            [51, 'tent pegs', undefined],
        );
    }
});

test('a dump of the database holds no word of any note, no key and no token', async (context) => {
    const { phone, database, key } = await start(context);
    await phone.create('pelican marmalade', { kind: 'journal' });
    await syncOnce(phone);
    const dump = await database.dump();
    const [{ payload }] = JSON.parse(dump[2]);
    const everything = dump.join() + Buffer.from(payload, 'base64').toString('latin1');
    const { token } = await phone.sync.membership.readCredentials();
    for (const word of ['pelican', 'marmalade', 'journal', key, token, Buffer.from(token).toString('hex')])
        assert.ok(!everything.includes(word));
});

test('the largest notes get through, locked or not', async (context) => {
    const { phone, tablet } = await start(context);
    const text = '"'.repeat(1_048_576);
    const ids = await Promise.all([1, 2, 3, 4].map(() => phone.create(text)));
    await phone.lock(ids[0], 'moss');
    await syncOnce(phone, tablet);
    assert.ok((await tablet.text(ids[0], 'moss')) === text && (await tablet.text(ids[3])) === text);
});

test('eight 1 MB notes and a small one sync at 96 kbit/s, the small one first and none twice', async (context) => {
    const { url, stop } = await startTestServer();
    const link = new SlowLink(96);
    const adapters = { fetch: link.fetch, clock: link.clock };
    const [phone, tablet] = [await startDevice(adapters), await startDevice(adapters)];
    context.after(stop);
    for (let index = 0; index < 8; index++) await phone.create(`large\n${'a'.repeat(1_000_000)}`);
    await phone.create('small');
    const receivedTitles = [];
    tablet.notebook.subscribe(({ summary, previous }) => previous || receivedTitles.push(summary.title));

    const key = await link.runUntilSettled(phone.sync.membership.start(url));
    await link.runUntilSettled(tablet.sync.membership.join(url, key));
    await link.runUntilSettled(syncOnce(phone, tablet));

    assert.deepEqual(receivedTitles, ['small', ...Array(8).fill('large')]);
    const base64Megabytes = '10.7';
    for (const { byteCount } of [link.upstream, link.downstream])
        assert.equal((byteCount / 1e6).toFixed(1), base64Megabytes);
});

test('a full notebook names the note that doesn’t fit, holds back no other, and still takes deletes', async (context) => {
    const { phone, tablet, database } = await start(context);
    const old = await phone.create('old '.repeat(5000));
    await syncOnce(phone);
    await database.sql('UPDATE notebooks SET bytes = $1', [LIMITS.notebookBytes - 2000]);
    const [large] = [await phone.create('large '.repeat(1000)), await phone.create('small')];
    phone.sync.state.set({ enabled: true });
    await phone.sync.refresh();
    assert.deepEqual(
        [[...phone.sync.rejections.keys()], phone.sync.rejections.get(large).reason],
        [[large], 'The cloud notebook is full.'],
    );
    await syncOnce(tablet);
    assert.equal(tablet.notebook.listSummaries().length, 2);
    await phone.deletedNotes.markDeleted(old);
    await syncOnce(phone, tablet);
    assert.deepEqual(
        [phone.sync.pendingCount, tablet.getSummary(old).isDeleted, tablet.getSummary(large).size],
        [0, true, 6000],
    );
});
