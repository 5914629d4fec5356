import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NoteHistory } from '../../../core/history/note_history.js';
import { NoteMerger } from '../../../core/sync/note_merger.js';
import { simulate } from '../../support/simulation.js';

const SEED_COUNT = Number(process.env.SEEDS ?? 150);

async function runSeeds(seedCount) {
    for (let seed = 0; seed < seedCount; seed++) await simulate(seed);
}

test(`three devices converge on the newest text and lose none, over ${SEED_COUNT} seeds`, () => runSeeds(SEED_COUNT));

test('the simulation fails if the text that loses a conflict is dropped', async (context) => {
    const { addVersion } = NoteHistory.prototype;
    context.mock.method(NoteHistory.prototype, 'addVersion', function (fields, options) {
        return fields.reason === 'conflict' ? undefined : addVersion.call(this, fields, options);
    });
    await assert.rejects(runSeeds(50), /text was lost/);
});

test('the simulation fails if the server’s older text replaces a newer one, even where that is kept as a version', async (context) => {
    const { mergeRemoteNote } = NoteMerger.prototype;
    context.mock.method(NoteMerger.prototype, 'mergeRemoteNote', function (transaction, ...rest) {
        if (transaction.note) transaction.note = { ...transaction.note, vector: transaction.note.vector.slice(-1) };
        transaction.setBase(null);
        return mergeRemoteNote.call(this, transaction, ...rest);
    });
    await assert.rejects(runSeeds(50), /a text that the writer had replaced/);
});
