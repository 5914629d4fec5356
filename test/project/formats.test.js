// format_1.json is data as version 1.0.0 stored and synced it. Never regenerate it: add a fixture for a new format.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { openPayload } from '../../core/sync/payload.js';
import { readSyncKey } from '../../core/sync/sync_key.js';
import { nodeCrypto, startDevice } from '../support/device.js';
import { MemoryStorage } from '../support/memory_storage.js';

const fixture = JSON.parse(readFileSync('test/fixtures/format_1.json', 'utf8'));

const openFixtureStore = () => startDevice({ storage: new MemoryStorage(Object.entries(fixture.storage)) });

test('a format 1 store returns the text of every note', async () => {
    const device = await openFixtureStore();
    assert.equal(device.notebook.listSummaries().length, fixture.notes.length);
    for (const { id, password, text } of fixture.notes) assert.equal(await device.text(id, password), text);
});

test('a format 1 store returns the flags of every note', async () => {
    const { notebook } = await openFixtureStore();
    for (const { id, flags } of fixture.notes) assert.deepEqual((await notebook.read(id)).flags, flags);
});

test('a format 1 store returns the history of every note', async () => {
    const device = await openFixtureStore();
    for (const { id, password, history } of fixture.notes)
        assert.deepEqual(await device.history(id, password), history);
});

test('a format 1 store returns the preferences', async () => {
    const { preferences } = await openFixtureStore();
    assert.deepEqual(preferences.value, { ...preferences.value, ...fixture.preferences });
});

test('a format 1 sync key derives the same server secret', async () => {
    const { secret } = await readSyncKey(nodeCrypto, fixture.syncKey);
    assert.equal(secret, fixture.serverSecret);
});

test('format 1 payloads decrypt to the stored notes', async () => {
    const { notebook } = await openFixtureStore();
    const { cipherKey } = await readSyncKey(nodeCrypto, fixture.syncKey);
    assert.equal(fixture.records.length, notebook.summaries.size);
    for (const record of fixture.records) {
        assert.deepEqual(await openPayload(nodeCrypto, cipherKey, record), await notebook.read(record.id));
    }
});
