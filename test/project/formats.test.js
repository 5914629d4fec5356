// The fixtures are data as each release stored and synced it. Never regenerate one: add a fixture for a new format.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { decryptPayload } from '../../core/sync/payload.js';
import { readSyncKey } from '../../core/sync/sync_key.js';
import { nodeCrypto, startDevice } from '../support/device.js';
import { MemoryStorage } from '../support/memory_storage.js';

const readFixture = (format) => JSON.parse(readFileSync(`test/fixtures/format_${format}.json`, 'utf8'));
const cloneAsJson = (value) => JSON.parse(JSON.stringify(value));

function openFixtureStore(format) {
    const entries = Object.entries(readFixture(format).storage);
    return startDevice({ storage: format === 1 ? new MemoryStorage([], entries) : new MemoryStorage(entries) });
}

for (const format of [1, 2]) {
    const fixture = readFixture(format);

    test(`a format ${format} store returns the text of every note`, async () => {
        const device = await openFixtureStore(format);
        assert.equal(device.notebook.listSummaries().length, fixture.notes.length);
        for (const { id, password, text } of fixture.notes) assert.equal(await device.text(id, password), text);
    });

    test(`a format ${format} store returns the flags of every note`, async () => {
        const { notebook } = await openFixtureStore(format);
        for (const { id, flags } of fixture.notes) assert.deepEqual((await notebook.readNote(id)).flags, flags);
    });

    test(`a format ${format} store returns the history of every note`, async () => {
        const device = await openFixtureStore(format);
        for (const { id, password, history } of fixture.notes)
            assert.deepEqual(await device.history(id, password), history);
    });

    test(`a format ${format} store returns the preferences`, async () => {
        const { preferences } = await openFixtureStore(format);
        for (const [name, value] of Object.entries(fixture.preferences)) assert.equal(preferences.value[name], value);
    });

    test(`a format ${format} sync key derives the same server secret`, async () => {
        const { secret } = await readSyncKey(nodeCrypto, fixture.syncKey);
        assert.equal(secret, fixture.serverSecret);
    });

    test(`format ${format} payloads decrypt to the stored notes`, async () => {
        const { notebook } = await openFixtureStore(format);
        const { cipherKey } = await readSyncKey(nodeCrypto, fixture.syncKey);
        assert.equal(fixture.records.length, notebook.summaries.size);
        for (const record of fixture.records) {
            assert.deepEqual(
                cloneAsJson(await decryptPayload(nodeCrypto, cipherKey, record)),
                await notebook.readNote(record.id),
            );
        }
    });
}

test('a format 2 store restores its deleted note', async () => {
    const device = await openFixtureStore(2);
    const { id, text } = readFixture(2).deletedNote;
    await device.deletedNotes.restoreNote(id);
    assert.equal(await device.text(id), text);
});

test('a format 2 store unlocks its journal', async () => {
    const { journalLock } = await openFixtureStore(2);
    await journalLock.unlock(readFixture(2).journalPassword);
    assert.equal(journalLock.isUnlocked, true);
});
