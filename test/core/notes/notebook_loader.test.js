import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { compareListOrder, isListed } from '../../../core/notes/note_summary.js';
import { SummaryIndex } from '../../../core/notes/summary_index.js';
import { startServices } from '../../../core/services.js';
import { startDevice } from '../../support/device.js';
import { runs } from '../../support/random.js';

const NOTE_COUNT = 300;

/** Returns a large notebook's services at the moment that its first rows can show. */
async function launchLargeNotebook(changeStorage = () => {}) {
    const phone = await startDevice();
    await Promise.all(Array.from({ length: NOTE_COUNT }, (_, index) => phone.create(`note ${index}`)));
    phone.sessions.setAppState('background');
    await phone.clock.advance(1);
    const storage = phone.storage.afterCrash();
    changeStorage(storage);
    const { secrets, biometrics, files, clock, crypto } = phone;
    return {
        expectedTitles: phone.listTitles(),
        ...(await startServices({ storage, secrets, biometrics, files, clock, crypto })),
    };
}

const listTitles = (notebook) => notebook.listSummaries().map(({ title }) => title);

test('a large notebook lists its first rows before it reads any other summary', async () => {
    const { notebook, storage, expectedTitles } = await launchLargeNotebook();
    assert.deepEqual(listTitles(notebook), expectedTitles.slice(0, 24));
    assert.ok(storage.keysRead.length < 40);
});

test('the rest of a large notebook follows', async () => {
    const { notebook, expectedTitles } = await launchLargeNotebook();
    await notebook.loaded;
    assert.deepEqual(listTitles(notebook), expectedTitles);
});

test('an edit made while the rest is loading is kept', async () => {
    const { notebook, sessions } = await launchLargeNotebook();
    const note = await sessions.open(notebook.listSummaries()[0].id);
    note.type('edited early');
    await note.close();
    await notebook.loaded;
    assert.deepEqual(
        [notebook.summaries.get(note.id).title, listTitles(notebook).length],
        ['edited early', NOTE_COUNT],
    );
});

test('a cache of first rows that names an unknown note is ignored', async () => {
    const { notebook, expectedTitles } = await launchLargeNotebook(({ values }) =>
        values.set('first-rows', '["unknown"]'),
    );
    assert.deepEqual(listTitles(notebook), expectedTitles);
});

test('the list after any changes equals a full sort', () => {
    const anySummary = fc.record({
        id: fc.constantFrom(...'abcdef'),
        updatedAt: fc.nat(3),
        pinned: fc.boolean(),
        isDeleted: fc.boolean(),
    });
    const property = fc.property(fc.array(fc.array(anySummary, { maxLength: 40, size: 'max' })), (batches) => {
        const index = new SummaryIndex();
        for (const batch of batches) {
            for (const summary of batch) index.setSummary(summary);
            assert.deepEqual(index.listSummaries(), [...index.byId.values()].filter(isListed).sort(compareListOrder));
        }
    });
    fc.assert(property, runs(200));
});
