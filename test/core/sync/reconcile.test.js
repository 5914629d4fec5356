import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEmptyNote } from '../../../core/notes/note.js';
import { reconcileNote } from '../../../core/sync/reconcile.js';
import { addWrite } from '../../../core/sync/version_vector.js';

function deepFreeze(value) {
    if (typeof value === 'object') Object.values(Object.freeze(value)).forEach(deepFreeze);
    return value;
}

/** Returns a frozen copy of `note` after `writer` has made the changes that `getChanges(writeId)` returns. */
function applyWrite(note, writer, getChanges) {
    const { writeId, vector } = addWrite(note.vector, writer, 'launch');
    return deepFreeze({ ...note, vector, ...getChanges(writeId) });
}

const writeText = (note, writer, body, updatedAt = 0) =>
    applyWrite(note, writer, (writeId) => ({ content: { state: 'plaintext', body, writeId, updatedAt } }));

const base = writeText(createEmptyNote('id', 0, { kind: 'draft' }), 'a', 'base');

test('the text, the lock and a flag each come from the side that changed them', () => {
    const lock = { state: 'locked', salt: 'salt', publicKeys: ['key'] };
    const local = applyWrite(base, 'a', (writeId) => ({ lock: { ...lock, writeId } }));
    const remote = applyWrite(writeText(base, 'b', 'remote'), 'b', (writeId) => ({
        flags: { kind: 'list' },
        flagWriteIds: { kind: writeId },
    }));
    const { note, loser } = reconcileNote({ base, local, remote });
    assert.deepEqual(
        [note.content.body, note.lock.salt, note.flags.kind, loser],
        ['remote', 'salt', 'list', undefined],
    );
});

test('of two concurrent texts the remote one holds, whatever their dates', () => {
    const [local, remote] = [writeText(base, 'a', 'local', 2000), writeText(base, 'b', 'remote', 1000)];
    const { note, loser, notice } = reconcileNote({ base, local, remote });
    assert.deepEqual([note.content.body, loser, notice], ['remote', local, 'merged']);
});

test('with no base, a local text that descends from the remote one holds, and must be pushed', () => {
    const { note, equalsRemote } = reconcileNote({ base: null, local: writeText(base, 'b', 'newer'), remote: base });
    assert.deepEqual([note.content.body, equalsRemote], ['newer', false]);
});

test('a remote note that descends from the local one is taken as it is', () => {
    const remote = writeText(base, 'b', 'newer');
    const { note, equalsRemote } = reconcileNote({ base: null, local: base, remote });
    assert.deepEqual([note, equalsRemote], [remote, true]);
});
