import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startDevice } from '../../support/device.js';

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

test('an edit is seen by a query that missed the note before', async () => {
    const { device, ids } = await startWithNotes(['Shed\nrake']);
    assert.deepEqual(await findTitles(device, 'pelican'), []);
    await device.edit(ids[0], 'Shed\npelican');
    assert.deepEqual(await findTitles(device, 'pelican'), ['Shed']);
});

test('a duplicate is found by its own title', async () => {
    const { device, ids } = await startWithNotes(['Shed\nrake']);
    await device.notebook.duplicate(ids[0]);
    assert.deepEqual(await findTitles(device, 'shed copy'), ['Shed copy']);
});

test('a deleted note is not found', async () => {
    const { device, ids } = await startWithNotes(['Shed']);
    await device.search.prepare();
    await device.notebook.remove(ids[0]);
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

test('a note that is locked while it is being read is not cached', async (t) => {
    const { device, ids } = await startWithNotes(['Shed\npelican']);
    const scanTexts = device.notebook.scanTexts.bind(device.notebook);
    t.mock.method(device.notebook, 'scanTexts', async (...scanArguments) => {
        await scanTexts(...scanArguments);
        await device.lock(ids[0], 'moss');
    });
    assert.deepEqual([await findTitles(device, 'pelican'), device.search.cacheBytes], [[], 0]);
});

test('a note that storage refuses is counted, and the others are searched', async (t) => {
    const { device, ids } = await startWithNotes(['A\noak', 'B\noak', 'C\noak']);
    const scanTexts = device.notebook.scanTexts.bind(device.notebook);
    t.mock.method(device.notebook, 'scanTexts', async (summaries, ...rest) => {
        if (summaries.some(({ id }) => id === ids[1])) throw new Error('Row too big');
        return scanTexts(summaries, ...rest);
    });
    assert.deepEqual(await findTitles(device, 'oak'), ['A', 'C']);
    assert.equal((await device.search.run('oak')).unreadableCount, 1);
});

test('a search fails if storage keeps refusing notes', async (t) => {
    const { device } = await startWithNotes(Array(30).fill('oak'));
    t.mock.method(device.notebook, 'scanTexts', () => Promise.reject(new Error('The disk failed')));
    await assert.rejects(device.search.run('oak'), { message: 'The disk failed' });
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
