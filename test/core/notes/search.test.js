import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startDevice } from '../../support/device.js';

async function titlesFor({ search }, query) {
    await search.prepare();
    return search
        .find(query)
        .map((card) => card.title)
        .sort();
}

test('it finds any script, and narrows and widens as the query is typed', async () => {
    const phone = await startDevice();
    for (const text of ['Малина', '明天买苹果', 'green\u00A0lentils', 'green tea']) await phone.create(text);
    assert.deepEqual(await titlesFor(phone, 'малина'), ['Малина']);
    assert.deepEqual(await titlesFor(phone, '苹果'), ['明天买苹果']);
    assert.deepEqual(await titlesFor(phone, ' green lentils '), ['green\u00A0lentils']);
    assert.equal((await titlesFor(phone, 'green')).length, 2);
    assert.deepEqual(await titlesFor(phone, 'green t'), ['green tea']);
});

test('it follows edits, duplicates, locks and deletes', async () => {
    const phone = await startDevice();
    const id = await phone.create('Shed\nrake');
    assert.deepEqual(await titlesFor(phone, 'pelican'), []);
    await phone.edit(id, 'Shed\nword: Pelican');
    const copy = await phone.notebook.duplicate(id);
    assert.deepEqual(await titlesFor(phone, 'shed copy'), ['Shed copy']);
    assert.equal(phone.search.lineFor(id, 'pelican'), 'word: Pelican');
    await phone.lock(id, 'moss', { showTitle: true });
    await phone.lock(copy, 'moss');
    assert.equal(phone.search.lineFor(id, 'pelican'), null);
    assert.deepEqual(
        [await titlesFor(phone, 'pelican'), await titlesFor(phone, 'shed'), await titlesFor(phone, 'locked')],
        [[], ['Shed'], []],
    );
    await phone.notebook.remove(id);
    assert.deepEqual(await titlesFor(phone, 'shed'), []);
});
