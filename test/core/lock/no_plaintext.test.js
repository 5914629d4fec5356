import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { decryptPayload } from '../../../core/sync/payload.js';
import { readSyncKey } from '../../../core/sync/sync_key.js';
import { ignoreWriteFailure } from '../../support/crashes.js';
import { createKeyRequester, findPassword } from '../../support/device.js';
import { startFleet, syncOnce } from '../../support/fleet.js';
import { runs } from '../../support/random.js';

const PASSWORDS = ['moss', 'fern'];

// Every text of a note contains that note's marker, and no other's.
const editNote =
    (change) =>
    async ({ device, id, password, requestKey, marker, number }) => {
        const note = await device.sessions.open(
            id,
            password && (await device.locks.unlock(id, password, { requestKey })),
        );
        await change(note, `${marker} ${number}`).finally(() => note.close());
    };

const LIVE_NOTE_ACTIONS = {
    edit: editNote(async (note, text) => note.type(text)),
    tool: editNote(async (note, text) => note.replaceText(text, 'tool')),
    becomeEntry: editNote((note) => note.setFlags({ kind: 'journal' })),
    lock: ({ device, id, password, requestKey, number }) =>
        device.lock(id, PASSWORDS[number % 2], { currentPassword: password, requestKey }),
    removeLock: ({ device, id, password, requestKey }) =>
        password && device.locks.removeLock(id, password, { requestKey }),
    markDeleted: ({ device, id }) => device.deletedNotes.markDeleted(id),
};

const DEVICE_ACTIONS = {
    sync: ({ device }) => syncOnce(device),
    async setJournalPassword({ device: { journalLock }, journalPassword, number }) {
        const password = PASSWORDS[number % 2];
        await (journalPassword ? journalLock.changePassword(journalPassword, password) : journalLock.enable(password));
        if (number % 3 > 0) journalLock.lockNow();
    },
    removeJournalLock: ({ device, journalPassword }) => journalPassword && device.journalLock.disable(journalPassword),
};

async function runAction(actionName, { device, id, ...context }) {
    const { journalLock, notebook, deletedNotes } = device;
    const findPasswordOf = async (noteId) => findPassword(device, (await notebook.readNote(noteId)).lock, PASSWORDS);
    if (actionName in DEVICE_ACTIONS) {
        const journalPassword = journalLock.isEnabled && (await findPasswordOf(journalLock.summary.id));
        return DEVICE_ACTIONS[actionName]({ device, journalPassword, ...context });
    }
    if (device.getSummary(id).isDeleted) return deletedNotes.restoreNote(id);
    const requestKey = createKeyRequester(device, PASSWORDS);
    return LIVE_NOTE_ACTIONS[actionName]({ device, id, password: await findPasswordOf(id), requestKey, ...context });
}

/** Returns all that a device lets out or keeps: its stored values, its log and a backup. */
async function collectOutputs(device) {
    await device.backup.export();
    return JSON.stringify([[...device.storage.values], device.diagnostics.entries, [...device.files.cache]]);
}

test('across two devices and crashes, no stored value, request, log or backup holds a locked word', async (context) => {
    const anyStep = fc.record({
        actionName: fc.constantFrom(
            'sync',
            'sync',
            'sync',
            ...Object.keys({ ...LIVE_NOTE_ACTIONS, ...DEVICE_ACTIONS }),
        ),
        deviceIndex: fc.nat(1),
        number: fc.nat(99),
        crashAfter: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: fc.nat(3) }),
    });
    const checkCounts = { journal: 0, deleted: 0, request: 0 };
    const property = fc.asyncProperty(fc.array(anyStep, { minLength: 20, maxLength: 30 }), async (steps) => {
        const { phone, tablet, cloud, key } = await startFleet(context);
        const { cipherKey, secret } = await readSyncKey(phone.crypto, key);
        const devices = [phone, tablet];
        const markers = new Map();
        for (const [index, kind] of ['draft', 'journal', 'journal'].entries())
            markers.set(await phone.create(`MARKER-${index}`, { kind }), `MARKER-${index}`);
        await syncOnce(phone, tablet);

        for (const { actionName, deviceIndex, number, crashAfter } of steps) {
            const [id, marker] = [...markers][number % markers.size];
            let device = devices[deviceIndex];
            device.storage.stepsLeft = crashAfter ?? Infinity;
            await runAction(actionName, { device, id, marker, number }).catch(ignoreWriteFailure);
            await device.store.flush();
            if (crashAfter !== null) device = devices[deviceIndex] = await device.restartOffline();

            const outputs = await collectOutputs(device);
            for (const [noteId, noteMarker] of markers) {
                const { isLocked, isDeleted, hasJournalLock } = device.getSummary(noteId);
                if (!isLocked) continue;
                assert.equal(outputs.includes(noteMarker), false, `${noteMarker} after ${actionName}`);
                if (isDeleted) checkCounts.deleted++;
                if (hasJournalLock) checkCounts.journal++;
            }
            for (const record of cloud.backUp().notebooks.get(secret).records.values()) {
                const note = await decryptPayload(device.crypto, cipherKey, record);
                if (note.lock.state === 'unlocked') continue;
                assert.doesNotMatch(JSON.stringify(note), /MARKER|privateKeys/);
                checkCounts.request++;
            }
        }
    });
    await fc.assert(property, runs(40));
    assert.ok(
        Object.values(checkCounts).every((count) => count > 50),
        JSON.stringify(checkCounts),
    );
});
