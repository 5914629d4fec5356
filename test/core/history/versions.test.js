import assert from 'node:assert/strict';
import { test } from 'node:test';
import { VersionReader } from '../../../core/history/version_reader.js';
import { startDevice } from '../../support/device.js';

const MINUTE_MS = 60_000;

/** Saves each of `texts` in turn in one new note, as a field would report them, and returns its history. */
async function getHistoryAfterSaves(...texts) {
    const phone = await startDevice();
    const note = phone.sessions.start({ kind: 'draft' });
    for (const text of texts) {
        note.type(text);
        await note.save();
    }
    return phone.history(note.id);
}

test('the text as it was found is kept, at most every five minutes', async () => {
    const phone = await startDevice();
    const id = await phone.edit(await phone.create('one'), 'one two');
    await phone.clock.advance(4 * MINUTE_MS);
    const note = await phone.open(id);
    note.type('one two three');
    await phone.clock.advance(5 * MINUTE_MS);
    note.type('one two three four');
    await note.close();
    assert.deepEqual(await phone.history(id), ['one two three', 'one']);
});

test('a save that drops more than half of a short text keeps it', async () => {
    assert.deepEqual(await getHistoryAfterSaves('locker 4471', 'x'), ['locker 4471']);
});

test('a save that drops fewer than 8 characters keeps no version', async () => {
    assert.deepEqual(await getHistoryAfterSaves('locker7', 'x'), []);
});

test('a save that drops 200 characters of a long text keeps it', async () => {
    const [rest, paragraph] = ['a'.repeat(2000), 'b'.repeat(200)];
    assert.deepEqual(await getHistoryAfterSaves(`${rest}\n${paragraph}`, `${rest}\n${'c'.repeat(200)}`), [
        `${rest}\n${paragraph}`,
    ]);
});

test('a save that drops 199 characters of a long text keeps no version', async () => {
    assert.deepEqual(await getHistoryAfterSaves(`${'a'.repeat(2000)}${'b'.repeat(199)}`, 'a'.repeat(2000)), []);
});

test('holding Backspace over 200 saved characters keeps the text', async () => {
    const phone = await startDevice();
    const note = phone.sessions.start({ kind: 'draft' });
    const text = 'word '.repeat(200);
    note.type(text);
    await note.save();
    for (let count = 0; count < 200; count++) note.type(note.text.slice(0, -1));
    await note.save();
    assert.deepEqual(await phone.history(note.id), [text]);
});

test('moving a long line keeps no version', async () => {
    const [first, second] = ['a'.repeat(300), 'b'.repeat(300)];
    assert.deepEqual(await getHistoryAfterSaves(`${first}\n${second}`, `${second}\n${first}`), []);
});

test('the same text is not kept twice running', async () => {
    const phone = await startDevice();
    const note = await phone.open(await phone.create('text'));
    note.replaceText('text!', 'tool');
    note.undo();
    note.replaceText('text?', 'restore');
    await note.close();
    assert.deepEqual(await phone.history(note.id), ['text']);
});

test('versions are pruned by count, at a note’s next version', async () => {
    const phone = await startDevice();
    const note = await phone.open(await phone.create('text 0'));
    for (let number = 1; number <= 35; number++) note.replaceText(`text ${number}`, 'tool');
    await note.save();
    phone.preferences.set({ versionsKept: 10 });
    assert.equal((await phone.history(note.id)).length, 30);
    note.replaceText('text 36', 'tool');
    await note.save();
    assert.deepEqual(
        await phone.history(note.id),
        [35, 34, 33, 32, 31, 30, 29, 28, 27, 26].map((number) => `text ${number}`),
    );
    assert.equal(phone.storage.holds('text 25'), false);
});

test('Clear history erases the versions from storage', async () => {
    const phone = await startDevice();
    const id = await phone.edit(await phone.create('walnut'), 'hazel');
    await phone.versions.clearHistory(id);
    assert.equal(phone.storage.holds('walnut'), false);
});

test('a read-only note’s history cannot be cleared', async () => {
    const phone = await startDevice();
    const id = await phone.edit(await phone.create('walnut'), 'hazel');
    await phone.notebook.setFlags(id, { readOnly: true });
    await assert.rejects(phone.versions.clearHistory(id), { code: 'read-only' });
});

test('a read-only note’s kind cannot be changed', async () => {
    const phone = await startDevice();
    const note = await phone.open(await phone.create('walnut'));
    await note.setFlags({ readOnly: true });
    await assert.rejects(note.setFlags({ kind: 'list' }), { code: 'read-only' });
});

test('a version is summarised against the one before it', async () => {
    const phone = await startDevice();
    const note = await phone.open(await phone.create('Plan\nbuy red paint'));
    for (const text of ['Plan\nbuy blue gloss paint', 'Plan']) note.replaceText(text, 'tool');
    await note.save();
    const reader = await VersionReader.open(phone.versions, note.id, null);
    assert.deepEqual(await reader.summariseVersion(0), {
        addedWordCount: 2,
        removedWordCount: 1,
        firstChangedLine: 'buy blue gloss paint',
    });
});

test('rows that are summarised together read each version once', async (context) => {
    const phone = await startDevice();
    const note = await phone.open(await phone.create('one'));
    for (const text of ['two', 'three', 'four']) note.replaceText(text, 'tool');
    await note.save();
    const reader = await VersionReader.open(phone.versions, note.id, null);
    const { mock: storageRead } = context.mock.method(phone.storage, 'read');
    await Promise.all(reader.entries.map((_entry, index) => reader.summariseVersion(index)));
    assert.equal(storageRead.callCount(), 3);
});
