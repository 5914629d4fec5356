import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { UserFacingError } from '../../../core/errors.js';
import { atEveryWrite } from '../../support/crashes.js';
import { startDevice } from '../../support/device.js';
import { MemoryStorage } from '../../support/memory_storage.js';
import { runs } from '../../support/random.js';

const large = (word) => `${word}\n${'"\n'.repeat(400_000)}`;

async function withThreeNotes() {
    const phone = await startDevice();
    const ids = [];
    for (const text of ['one', 'two', `three ${'long '.repeat(1000)}`]) ids.push(await phone.create(text));
    return { phone, ids };
}

function damage({ storage: { values } }, prefix, spoil) {
    for (const [key, value] of values) if (key.startsWith(prefix)) values.set(key, spoil(value));
}

for (const [name, before, after] of [
    ['a small note', 'old', 'new'],
    ['a note that grows large', 'old', large('new')],
    ['a large note', large('old'), large('new')],
    ['a note that shrinks', large('old'), 'new'],
]) {
    test(`stopped at any write, ${name} reopens old or new`, async () => {
        const phone = await startDevice();
        const [id, other] = [await phone.create(before), await phone.create('bystander')];
        await atEveryWrite(
            phone,
            (doomed) => doomed.edit(id, after),
            async (relaunched, finished) => {
                const text = await relaunched.text(id);
                assert.ok(text === after || (text === before && !finished));
                assert.equal(relaunched.card(id).title, text.slice(0, 3));
                assert.deepEqual(await relaunched.history(id), text === after ? [before] : []);
                assert.equal(await relaunched.text(other), 'bystander');
            },
        );
    });
}

test('stopped at any write, the first note of a shelf is whole or absent', async () => {
    const phone = await startDevice();
    for (let count = 0; count < 31; count++) await phone.create(`note ${count}`);
    const addTwo = async (doomed) => [await doomed.create('note a'), await doomed.create('note b')];
    await atEveryWrite(phone, addTwo, async (relaunched, finished) => {
        const cards = relaunched.notebook.listSummaries();
        assert.ok(cards.length >= (finished ? 33 : 31));
        for (const { id, title } of cards) assert.equal(await relaunched.text(id), title);
    });
});

test('stopped at any write, a deleted note is whole, or only a tombstone', async () => {
    const phone = await startDevice();
    const id = await phone.edit(await phone.create(large('walnut')), 'walnut too');
    await atEveryWrite(
        phone,
        (doomed) => doomed.notebook.remove(id),
        async (relaunched, finished) => {
            if (finished || relaunched.card(id).deleted) assert.equal(relaunched.storage.holds('walnut'), false);
            else assert.equal(await relaunched.text(id), 'walnut too');
        },
    );
});

test('a megabyte of any script is stored in values that Android can read', async () => {
    const phone = await startDevice();
    const texts = [
        '語'.repeat(349_000),
        `${'\\'.repeat(299_000)}${'😀'.repeat(180_000)}`,
        `a${'\\'.repeat(299_000)}${'😀'.repeat(180_000)}`,
    ];
    const ids = await Promise.all(texts.map((text) => phone.create(text)));
    const relaunched = await phone.restart();
    for (const [index, id] of ids.entries()) assert.ok((await relaunched.text(id)) === texts[index]);
});

test('a launch reads no bodies', async () => {
    const relaunched = await (await withThreeNotes()).phone.restart();
    assert.equal(relaunched.notebook.listSummaries().length, 3);
    assert.deepEqual(
        relaunched.storage.keysRead.filter((key) => /^(notes|past|part):/.test(key)),
        [],
    );
});

test('saving an open note reads nothing from storage', async () => {
    const { phone, ids } = await withThreeNotes();
    await phone.edit(ids[0], 'one, with history');
    const relaunched = await phone.restart();
    const note = await relaunched.open(ids[0]);
    await relaunched.store.flush();
    relaunched.storage.keysRead = [];
    for (const text of ['first save', 'second save']) {
        note.type(text, text.length);
        await note.save();
        await relaunched.store.flush();
    }
    assert.ok(relaunched.storage.holds('second save'));
    assert.deepEqual(relaunched.storage.keysRead, []);
});

test('a damaged note is reported and left as it is, while its neighbours open and save', async () => {
    const { phone, ids } = await withThreeNotes();
    damage(phone, 'notes:', (value) => value.replace('"body":"two"', '"body":"tw'));
    const relaunched = await phone.restart();
    await assert.rejects(relaunched.open(ids[1]), { code: 'damaged' });
    await relaunched.edit(ids[0], 'one more');
    assert.ok(relaunched.storage.holds('"body":"tw,') && relaunched.storage.holds('one more'));
    assert.deepEqual(await relaunched.backup.export(), { count: 2, leftOut: ['two'] });
    await relaunched.notebook.remove(ids[1]);
    assert.equal(relaunched.notebook.listSummaries().length, 2);
});

for (const [name, spoil] of [
    ['garbled', () => '%%%'],
    ['cut short', (value) => value.slice(0, value.length / 2)],
]) {
    test(`an index that is ${name} is reported, and its notes still open`, async () => {
        const { phone, ids } = await withThreeNotes();
        damage(phone, 'index:', spoil);
        const once = await phone.restart();
        await once.edit(ids[0], 'one');
        const twice = await once.restart();
        assert.equal(twice.store.damagedEntries, 1);
        assert.deepEqual(await Promise.all(ids.map(async (id) => (await twice.text(id)).slice(0, 5))), [
            'one',
            'two',
            'three',
        ]);
    });
}

test('a damaged history is set aside, and the note still saves', async () => {
    const phone = await startDevice();
    const id = await phone.edit(await phone.create('first'), 'second');
    damage(phone, 'past:', (value) => value.replace('"versions"', 'versions'));
    const relaunched = await phone.restart();
    await relaunched.edit(id, 'third');
    assert.deepEqual(await relaunched.history(id), ['second']);
    assert.ok((await relaunched.versions.list(id)).damaged && relaunched.storage.holds('first'));
});

test('an unreadable or newer store is an error, and is not touched', async () => {
    const { values } = (await withThreeNotes()).phone.storage;
    for (const [format, code] of [
        ['{"format":2}', 'newer'],
        ['{', 'unreadable'],
    ]) {
        const storage = new MemoryStorage([...values, ['format', format]]);
        await assert.rejects(startDevice({ storage }), { code });
        assert.deepEqual(storage.values, new Map([...values, ['format', format]]));
    }
    await assert.rejects(startDevice({ storage: Object.assign(new MemoryStorage(values), { failsReads: true }) }), {
        code: 'unreadable',
    });
});

test('whatever stands in one stored field, each note opens or is refused, and the others are unharmed', async () => {
    const { phone, ids } = await withThreeNotes();
    await phone.edit(ids[0], 'one again');
    phone.preferences.set({ fontSize: 20 });
    await phone.store.flush();
    const texts = await Promise.all(ids.map((id) => phone.text(id)));
    const fields = [...phone.storage.values].flatMap(([key, value]) =>
        key === 'format' ? [] : [...value.matchAll(/"[^"]*"|\d+|true/g)].map((field) => ({ key, value, field })),
    );
    const property = fc.asyncProperty(
        fc.constantFrom(...fields),
        fc.oneof(fc.json({ maxDepth: 1 }), fc.string(), fc.nat(9).map(String)),
        async ({ key, value, field }, junk) => {
            const spoilt = value.slice(0, field.index) + junk + value.slice(field.index + field[0].length);
            const first = await startDevice({ storage: new MemoryStorage([...phone.storage.values, [key, spoilt]]) });
            await first.create('a new neighbour');
            const device = await first.restart();
            await device.search.prepare();
            await device.backup.export();
            const read = (id) =>
                device
                    .history(id)
                    .catch(refusal)
                    .then(() => device.card(id) && device.text(id))
                    .catch(refusal);
            const intact = (await Promise.all(ids.map(read))).filter((text, index) => text === texts[index]);
            assert.ok(intact.length >= 2);
            if (key.startsWith('index')) assert.ok(texts.every((text) => device.storage.holds(text)));
        },
    );
    const refusal = (error) => assert.ok(error instanceof UserFacingError, error);
    await fc.assert(property, runs(1500));
});
