import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createNoteSummary, isValidSummary } from '../../../core/notes/note_summary.js';
import { decryptPayload, encryptPayload } from '../../../core/sync/payload.js';
import { createSyncKey, readSyncKey } from '../../../core/sync/sync_key.js';
import { quickCrypto as crypto, startDevice } from '../../support/device.js';
import { runs } from '../../support/random.js';

const phone = await startDevice({ crypto });
const { cipherKey } = await readSyncKey(crypto, await createSyncKey(crypto));
const ids = [await phone.create('plain', { kind: 'journal' }), await phone.create('locked')];
await phone.lock(ids[1], 'moss');
const notes = await Promise.all(ids.map((id) => phone.notebook.readNote(id)));

async function decryptAs(id, note) {
    return decryptPayload(crypto, cipherKey, {
        id,
        payload: await encryptPayload(crypto, cipherKey, note.id, JSON.stringify(note)),
    });
}

test('a payload decrypts only as its own record', async () => {
    assert.deepEqual(
        [(await decryptAs(ids[0], notes[0])).content.body, await decryptAs(ids[1], notes[0])],
        ['plain', null],
    );
});

test('any string that is no payload gives null', async () => {
    const property = fc.asyncProperty(fc.string(), async (payload) =>
        assert.equal(await decryptPayload(crypto, cipherKey, { id: ids[0], payload }), null),
    );
    await fc.assert(property, runs(100));
});

test('a note with any one field replaced is usable or is rejected', async () => {
    const anyValue = fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined });
    const property = fc.asyncProperty(
        fc.constantFrom(...notes),
        fc.nat(),
        anyValue,
        async (note, fieldIndex, value) => {
            const changed = structuredClone(note);
            const listFields = (part) =>
                Object.keys(part)
                    .filter((name) => name !== 'id')
                    .map((name) => [part, name]);
            const fields = [changed, changed.content, changed.lock, changed.flags].flatMap(listFields);
            const [part, name] = fields[fieldIndex % fields.length];
            part[name] = value;
            const decrypted = await decryptAs(note.id, changed);
            if (decrypted) assert.ok(isValidSummary(createNoteSummary(decrypted), note.id));
        },
    );
    await fc.assert(property, runs(1000));
});
