import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LINE_TOOLS } from '../../../core/text/tools.js';
import { startDevice } from '../../support/device.js';

const MINUTE = 60_000;

test('the text as it was found is kept, at most every five minutes', async () => {
    const phone = await startDevice();
    const id = await phone.create('two eggs, one lemon');
    assert.deepEqual(await phone.history(id), []);
    await phone.edit(id, 'two eggs, ');
    await phone.clock.advance(4 * MINUTE);
    const note = await phone.open(id);
    note.type('two');
    await phone.clock.advance(5 * MINUTE);
    note.type('three');
    await note.close();
    assert.deepEqual(await phone.history(id), ['two', 'two eggs, one lemon']);
});

test('a tool, a restore and a large removal each keep the text, but never twice running', async () => {
    const phone = await startDevice();
    const long = `b\n${'a'.repeat(200)}`;
    const note = await phone.open(await phone.create(long));
    note.replaceText(`${long}!`, 'tool');
    note.undo();
    note.runTool(LINE_TOOLS[0]);
    note.type('b');
    note.replaceText(long, 'restore');
    await note.close();
    const { versions } = await phone.versions.list(note.id);
    assert.deepEqual(
        versions.map(({ reason, size }) => [reason, size]),
        [
            ['restore', 1],
            ['removal', 202],
            ['tool', 202],
        ],
    );
});

test('versions are pruned by count, not by the clock, at a note’s next version', async () => {
    const phone = await startDevice();
    const id = await phone.create('text 0');
    async function edit(number) {
        phone.clock.date -= 6 * MINUTE;
        await phone.edit(id, `text ${number} ${'.'.repeat(number % 2 ? 5000 : 4000)}`);
    }
    for (let number = 1; number <= 35; number++) await edit(number);
    phone.preferences.set({ versionsKept: 10 });
    assert.equal((await phone.history(id)).length, 30);
    await edit(36);
    assert.deepEqual(
        (await phone.history(id)).map((text) => parseInt(text.slice(5))),
        [35, 34, 33, 32, 31, 30, 29, 28, 27, 26],
    );
    assert.equal(phone.storage.holds('text 25'), false);
    await phone.versions.clear(id);
    await phone.store.flush();
    assert.equal(phone.storage.holds('text 35'), false);
});
