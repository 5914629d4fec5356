import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { getNoteKey } from '../../../core/storage/keys.js';
import { startDevice } from '../../support/device.js';
import { READ_FAULTS } from '../../support/memory_storage.js';

async function findTitles({ search }, query, options) {
    const { results } = await search.run(query, options);
    return results.map(({ summary }) => summary.title).sort();
}

const findFirstMatch = async ({ search }, query, options) => (await search.run(query, options)).results[0].match;

async function startWithNotes(texts) {
    const device = await startDevice();
    const ids = [];
    for (const text of texts) ids.push(await device.create(text));
    return { device, ids };
}

const countScannedNotes = (scanTexts) => scanTexts.mock.calls.flatMap((call) => call.arguments[0]).length;

test('results narrow and widen as the query is typed', async () => {
    const { device } = await startWithNotes(['green\u00A0lentils', 'green tea']);
    assert.deepEqual(await findTitles(device, 'green'), ['green tea', 'green\u00A0lentils']);
    assert.deepEqual(await findTitles(device, ' green  lentils '), ['green\u00A0lentils']);
    assert.deepEqual(await findTitles(device, 'green te'), ['green tea']);
});

test('a note with the words in another order is found, but not as a phrase', async () => {
    const { device } = await startWithNotes(['tea, green', 'green tea']);
    const { results } = await device.search.run('green tea');
    const isPhraseByTitle = Object.fromEntries(results.map(({ summary, isPhrase }) => [summary.title, isPhrase]));
    assert.deepEqual(isPhraseByTitle, { 'green tea': true, 'tea, green': false });
});

test('a match has its line, its range there, and its range in the note', async () => {
    const { device } = await startWithNotes(['Shed\nword: Pélican']);
    const expected = { line: 'word: Pélican', start: 6, end: 13, isInTitle: false, selection: { start: 11, end: 18 } };
    assert.deepEqual(await findFirstMatch(device, 'pelican'), expected);
});

test('a match in the first line is marked in the title', async () => {
    const { device } = await startWithNotes(['\n  Old shed\nrake']);
    const expected = { line: 'Old shed', start: 4, end: 8, isInTitle: true, selection: { start: 7, end: 11 } };
    assert.deepEqual(await findFirstMatch(device, 'shed'), expected);
});

test('a title that has one of the words is not repeated as the excerpt', async () => {
    const { device } = await startWithNotes(['Old shed\nrake']);
    assert.equal((await findFirstMatch(device, 'rake shed')).isInTitle, true);
});

test('an edit is seen by a query that missed the note before', async () => {
    const { device, ids } = await startWithNotes(['Shed\nrake']);
    assert.deepEqual(await findTitles(device, 'pelican'), []);
    await device.edit(ids[0], 'Shed\npelican');
    assert.deepEqual(await findTitles(device, 'pelican'), ['Shed']);
});

test('a duplicate is found by its own title', async () => {
    const { device, ids } = await startWithNotes(['Shed\nrake']);
    await device.notebook.duplicateNote(ids[0]);
    assert.deepEqual(await findTitles(device, 'shed copy'), ['Shed copy']);
});

test('a deleted note is not found', async () => {
    const { device, ids } = await startWithNotes(['Shed']);
    await device.search.prepare();
    await device.deletedNotes.markDeleted(ids[0]);
    assert.deepEqual(await findTitles(device, 'shed'), []);
});

test('locking a note drops its cached text', async () => {
    const { device, ids } = await startWithNotes(['Shed\npelican']);
    await device.search.prepare();
    assert.ok(device.search.cacheBytes > 0);
    await device.lock(ids[0], 'moss', { showTitle: true });
    assert.deepEqual([device.search.cacheBytes, await findTitles(device, 'pelican')], [0, []]);
});

test('a locked note is found only by a title that is shown', async () => {
    const { device, ids } = await startWithNotes(['Shed one', 'Shed two']);
    await device.lock(ids[0], 'moss', { showTitle: true });
    await device.lock(ids[1], 'moss');
    assert.deepEqual([await findTitles(device, 'shed'), await findTitles(device, 'locked')], [['Shed one'], []]);
});

test('a note that is locked while it is being read is neither found nor cached', async (t) => {
    const { device, ids } = await startWithNotes(['Shed\npelican']);
    const scanTexts = device.notebook.scanTexts.bind(device.notebook);
    t.mock.method(device.notebook, 'scanTexts', (summaries, visitBatch) =>
        scanTexts(summaries, (items) => device.lock(ids[0], 'moss').then(() => visitBatch(items))),
    );
    assert.deepEqual([await findTitles(device, 'pelican'), device.search.cacheBytes], [[], 0]);
});

for (const fault of ['throws always', 'missing', 'corrupt']) {
    test(`a note whose record is unreadable (${fault}) is counted, and the others are searched`, async () => {
        const { device, ids } = await startWithNotes(['A\noak', 'B\noak', 'C\noak']);
        const restarted = await device.restart();
        READ_FAULTS[fault](restarted.storage, getNoteKey(ids[1]));
        assert.deepEqual(await findTitles(restarted, 'oak'), ['A', 'C']);
        assert.equal((await restarted.search.run('oak')).unreadableCount, 1);
    });
}

describe('a locked journal entry', () => {
    let device;
    let options;

    before(async () => {
        device = await startDevice();
        await device.create('Tuesday\nsaw a pelican', { kind: 'journal' });
        await device.journalLock.enable('moss');
        options = { unlockedKeysBySalt: device.journalLock.unlockedKeysBySalt };
    });

    test('is found with the journal’s keys, without an excerpt', async () => {
        const { line, selection } = await findFirstMatch(device, 'pelican', options);
        assert.deepEqual({ line, selection }, { line: null, selection: { start: 14, end: 21 } });
    });

    test('leaves nothing for a later search without the keys', async () => {
        await device.search.run('pelican', options);
        assert.deepEqual([await findTitles(device, 'pelican'), device.search.cacheBytes], [[], 0]);
    });
});

test('the first results are reported before every note is read', async (t) => {
    const { device } = await startWithNotes(Array(300).fill('oak'));
    const scanTexts = t.mock.method(device.notebook, 'scanTexts');
    const scannedCounts = [];
    await device.search.run('oak', { onProgress: () => scannedCounts.push(countScannedNotes(scanTexts)) });
    assert.ok(scannedCounts[0] < 300);
});

test('an aborted search stops reading, and resolves to null', async (t) => {
    const { device } = await startWithNotes(Array(300).fill('oak'));
    const scanTexts = t.mock.method(device.notebook, 'scanTexts');
    const controller = new AbortController();
    assert.equal(
        await device.search.run('oak', { signal: controller.signal, onProgress: () => controller.abort() }),
        null,
    );
    assert.ok(countScannedNotes(scanTexts) < 300);
});

test('notes beyond the cache budget are read again, and found', async (t) => {
    const { device } = await startWithNotes(Array(30).fill(`Big\n${'x'.repeat(1_000_000)} oak`));
    await device.search.run('oak');
    const scanTexts = t.mock.method(device.notebook, 'scanTexts');
    assert.equal((await findTitles(device, 'oak')).length, 30);
    assert.equal(countScannedNotes(scanTexts), 15);
});
