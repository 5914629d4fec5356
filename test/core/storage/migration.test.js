// format_1_unsent.json is a phone of release 1.0 with conflicts and unsent changes, and the records on its server.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createKeyring } from '../../../core/lock/keyring.js';
import { readSyncKey } from '../../../core/sync/sync_key.js';
import { memorySecrets, nodeCrypto, startDevice } from '../../support/device.js';
import { syncOnce } from '../../support/fleet.js';
import { MemoryCloud } from '../../support/memory_cloud.js';
import { MemoryStorage, READ_FAULTS } from '../../support/memory_storage.js';

const fixture = JSON.parse(readFileSync('test/fixtures/format_1_unsent.json', 'utf8'));
const { ids, credentials, records } = fixture;
const legacyKeys = Object.keys(fixture.storage);

const createLegacyStorage = () => new MemoryStorage([], Object.entries(fixture.storage));

async function startUpgradedPhone(options) {
    const { secret } = await readSyncKey(nodeCrypto, credentials.key);
    const revision = Math.max(...records.map((record) => record.revision));
    const cloud = new MemoryCloud();
    cloud.restore({
        notebooks: new Map([[secret, { revision, records: new Map(records.map((record) => [record.id, record])) }]]),
        devices: new Map([[credentials.token, { secret, told: revision }]]),
    });
    return startDevice({
        storage: createLegacyStorage(),
        secrets: memorySecrets([['sync', JSON.stringify(credentials)]]),
        cloud,
        ...options,
    });
}

async function combineBoth(phone, id, password) {
    const note = await phone.open(id, password);
    return phone.conflicts.combineBoth(id, note.text, { keyring: createKeyring(note.unlockedKeys) });
}

for (const [name, password] of [['conflict'], ['lockedConflict', 'moss']]) {
    test(`an unresolved ${name} can still be combined`, async () => {
        const phone = await startUpgradedPhone();
        assert.equal(phone.getSummary(ids[name]).notice, 'merged');
        assert.equal(await combineBoth(phone, ids[name], password), `${name}\nfirst line, tablet\nsecond line, phone`);
    });
}

test('a version under another password still opens with it', async () => {
    const phone = await startUpgradedPhone();
    assert.equal((await phone.history(ids.twoPasswords, ['moss', 'fern']))[0], 'twoPasswords, phone');
});

test('notes that were never unlocked since they were revived or duplicated open', async () => {
    const phone = await startUpgradedPhone();
    assert.equal(await phone.text(ids.revived, 'moss'), 'revived, phone');
    assert.equal(await phone.text(ids.lockedDuplicate, 'moss'), 'lockedConflict\nfirst line, tablet\nsecond line');
});

test('the history of a note whose lock was removed opens with no password', async () => {
    const phone = await startUpgradedPhone();
    assert.deepEqual(await phone.history(ids.removedLock), [
        'removedLock, edited',
        'removedLock\nfirst line\nsecond line',
    ]);
});

test('the next sync starts at the stored cursor', async () => {
    const phone = await startUpgradedPhone();
    assert.equal(phone.sync.state.value.cursor, JSON.parse(fixture.storage.sync).cursor);
});

test('unsent changes are pushed, and the server’s are pulled', async () => {
    const phone = await startUpgradedPhone();
    await syncOnce(phone);
    const tablet = await startDevice({ cloud: phone.cloud });
    await tablet.sync.membership.join(credentials.address, credentials.key);
    await syncOnce(tablet);
    for (const { getSummary, text } of [phone, tablet]) {
        assert.deepEqual([await text(ids.neverSent), await text(ids.unpulled)], ['neverSent', 'unpulled, tablet']);
        assert.deepEqual([await text(ids.pendingPin), getSummary(ids.pendingPin).pinned], ['pendingPin, tablet', true]);
        assert.equal(getSummary(ids.pendingDelete).isDeleted, true);
    }
});

test('an unsent edit keeps its merge base', async () => {
    const phone = await startUpgradedPhone();
    await syncOnce(phone);
    assert.equal(await combineBoth(phone, ids.pendingEdit), 'pendingEdit\nfirst line, tablet\nsecond line, phone');
});

test('edits whose ancestry format 1 had dropped hold against a pin', async () => {
    const phone = await startUpgradedPhone();
    await syncOnce(phone);
    const { pinned, notice } = phone.getSummary(ids.manyLaunches);
    assert.deepEqual([await phone.text(ids.manyLaunches), pinned, notice], ['manyLaunches, day 34', true, undefined]);
});

test('a note locked after the migration leaves no plaintext in either store', async () => {
    const phone = await startUpgradedPhone();
    await phone.lock(ids.pendingEdit, 'moss');
    assert.equal(phone.storage.holds('pendingEdit'), false);
});

test('the migration reports its progress', async (context) => {
    const onMigrationProgress = context.mock.fn();
    await startUpgradedPhone({ onMigrationProgress });
    assert.deepEqual(onMigrationProgress.mock.calls[0].arguments, [{ done: 0, total: 1 }]);
});

/** Returns the stored values but for the writer's id, which is random. */
const getMigratedValues = ({ storage }) => new Map([...storage.values].filter(([key]) => key !== 'writer'));

const expectedValues = getMigratedValues(await startUpgradedPhone());

test('after a crash at any write, the next launch completes the migration', async () => {
    for (let stepCount = 0, isFinished = false; !isFinished; stepCount++) {
        const storage = Object.assign(createLegacyStorage(), { stepsLeft: stepCount });
        isFinished = await startDevice({ storage }).then(Boolean, () => false);
        const relaunched = await startDevice({ storage: storage.afterCrash() });
        assert.deepEqual([getMigratedValues(relaunched), relaunched.storage.legacy.values.size], [expectedValues, 0]);
    }
});

for (const faultName of ['null once', 'throws once', 'throws always']) {
    test(`with any one legacy key ${faultName} during a launch, nothing is lost by the next`, async () => {
        for (const key of legacyKeys) {
            const storage = createLegacyStorage();
            READ_FAULTS[faultName](storage.legacy, key);
            const {
                storage: { values },
            } = await (await startDevice({ storage })).restart();
            for (const [newKey, value] of expectedValues) {
                if (!/^(summary|base):/.test(newKey))
                    assert.equal(values.get(newKey), value, `${newKey} after a fault of ${key}`);
            }
        }
    });
}

function startWithUnreadableNotes(storage = createLegacyStorage()) {
    READ_FAULTS['throws always'](
        storage.legacy,
        legacyKeys.find((key) => key.startsWith('notes:')),
    );
    return startUpgradedPhone({ storage });
}

test('a legacy store with an unreadable key stays until the writer gives up', async () => {
    let phone = await startWithUnreadableNotes();
    for (let launch = 0; launch < 4; launch++) phone = await startWithUnreadableNotes(phone.storage.afterCrash());
    assert.deepEqual([phone.migration.isComplete, phone.storage.legacy.values.size], [false, legacyKeys.length]);
    await phone.migration.abandon();
    assert.deepEqual([phone.storage.legacy.values.size, (await phone.restart()).migration.isComplete], [0, true]);
});

test('unsent text that is not copied yet is replaced by neither a recovery nor the server', async () => {
    const phone = await startWithUnreadableNotes();
    await assert.rejects(phone.damagedNotes.recoverNote(ids.pendingEdit), { code: 'migrating' });
    await syncOnce(phone);
    assert.equal(await (await phone.restart()).text(ids.pendingEdit), 'pendingEdit\nfirst line\nsecond line, phone');
});

test('a legacy store that cannot be read at all is an error, and not an empty notebook', async () => {
    const storage = createLegacyStorage();
    storage.legacy.failsReads = true;
    await assert.rejects(startDevice({ storage }), { code: 'unreadable' });
});

test('a corrupt legacy index costs no note', async () => {
    const storage = createLegacyStorage();
    READ_FAULTS.corrupt(
        storage.legacy,
        legacyKeys.find((key) => key.startsWith('index:')),
    );
    const { listTitles } = await startDevice({ storage });
    assert.deepEqual(listTitles().sort(), (await startUpgradedPhone()).listTitles().sort());
});

test('a copy that reads back wrong fails the launch, and the legacy store stays', async (context) => {
    const storage = createLegacyStorage();
    const write = storage.write.bind(storage);
    context.mock.method(storage, 'write', (entries) =>
        write(entries.map(([key, value]) => [key, value.replace('neverSent', 'garbled')])),
    );
    await assert.rejects(startDevice({ storage }), { code: 'unreadable' });
    assert.equal(storage.legacy.values.size, legacyKeys.length);
});
