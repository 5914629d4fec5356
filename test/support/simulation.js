import assert from 'node:assert/strict';
import { readChecklist, tick } from '../../core/kinds/checklist.js';
import { UserFacingError } from '../../core/errors.js';
import { quickCrypto, startDevice } from './device.js';
import { ADDRESS, syncOnce } from './fleet.js';
import { MemoryCloud } from './memory_cloud.js';
import { seeded } from './random.js';

const PASSWORDS = ['moss', 'fern'];
const STEPS = 40;

/** Opens stored keys with whichever password fits. */
async function openWithEither({ locks }, keys) {
    const password = await locks.tryPassword(keys, PASSWORDS[0]).then(
        () => PASSWORDS[0],
        () => PASSWORDS[1],
    );
    return { password, lock: await locks.tryPassword(keys, password) };
}

async function passwordFor(device, id) {
    const { content } = await device.notebook.read(id);
    return content.salt ? (await openWithEither(device, content)).password : undefined;
}

/** A live note's text and all its versions, without changing anything. */
async function allTexts(device, id) {
    const { content } = await device.notebook.read(id);
    const lockFor = async (keys) => (keys.salt ? (await openWithEither(device, keys)).lock : null);
    const lock = await lockFor(content);
    const texts = [(await device.sessions.read(id, lock)).text];
    for (const { n, keys } of (await device.versions.list(id, lock)).versions) {
        texts.push(await device.versions.read(id, n, keys ? await lockFor(keys) : lock));
    }
    return texts;
}

/**
 * Three devices live through one seed's edits and mishaps. It throws unless they converge, with every saved text that
 * nobody knowingly replaced still a note or a version. `start` is the core to run.
 */
export async function simulate(seed, start) {
    const random = seeded(seed);
    const cloud = new MemoryCloud();
    const devices = await Promise.all([0, 1, 2].map(() => startDevice({ cloud, crypto: quickCrypto, start })));
    const key = await devices[0].sync.membership.start(ADDRESS);
    for (const { sync, preferences } of devices) {
        await sync.membership.join(ADDRESS, key);
        sync.setEnabled(false);
        preferences.set({ versionsKept: 100 });
    }
    const saved = new Set();
    const replaced = new Set();
    let backup = cloud.backUp();
    let count = 0;

    async function create(device) {
        const text = `- [ ] word-${++count}`;
        await device.create(text, { kind: 'list' });
        if (await device.store.flush()) saved.add(text);
    }

    const editing = (changeOf) => async (device, id) => {
        const note = await device.open(id, await passwordFor(device, id));
        const before = note.text;
        note.edit(changeOf(before));
        const after = note.text;
        await note.close();
        replaced.add(before);
        if (await device.store.flush()) saved.add(after);
    };
    const edit = editing(({ length }) => ({ from: length, to: length, insert: `\n- [ ] word-${++count}` }));

    async function syncBadly(device, id) {
        const mishap = random.pick(['lost', 'repeated', 'unacknowledged', 'overtaken']);
        const struck = random.pick(['pull', 'push', 'push']);
        let overtaking;
        cloud.around = async (send, kind) => {
            if (kind !== struck) return send();
            if (mishap === 'overtaken') await (overtaking ??= device.card(id).deleted || edit(device, id));
            if (mishap === 'repeated' || mishap === 'unacknowledged') await send();
            if (mishap === 'lost' || mishap === 'unacknowledged') throw new UserFacingError('offline', 'Lost');
            return send();
        };
        await syncOnce(device);
        cloud.around = (send) => send();
    }

    const ACTIONS = [
        ...Array(5).fill(edit),
        ...Array(6).fill((device) => syncOnce(device)),
        ...Array(3).fill(syncBadly),
        create,
        editing((text) => tick(text, random.below(readChecklist(text).length))),
        (device, id) => device.notebook.setFlags(id, { pinned: random.chance(0.5) }),
        async (device, id) =>
            device.lock(id, random.pick(PASSWORDS), { currentPassword: await passwordFor(device, id) }),
        async (device, id) => device.card(id).salt && device.locks.remove(id, await passwordFor(device, id)),
        async (device, id) => {
            for (const text of await allTexts(device, id)) replaced.add(text);
            await device.notebook.remove(id);
        },
        (device) => (device.clock.date += (random.below(800) - 400) * 86_400_000),
        () => (random.chance(0.5) ? (backup = cloud.backUp()) : cloud.restore(backup)),
    ];

    await create(devices[0]);
    await syncOnce(...devices);
    for (let step = 0; step < STEPS; step++) {
        const index = random.below(devices.length);
        const device = devices[index];
        const live = device.notebook.listSummaries().toSorted((a, b) => a.createdAt - b.createdAt);
        const crashes = random.chance(0.1);
        // No two notes are made at one moment, so that the choice of note follows from the seed.
        device.clock.date += 1000 - (device.clock.date % 1000) + step + 1;
        if (crashes) device.storage.stepsLeft = random.below(6);
        await (live.length > 0 ? random.pick(ACTIONS)(device, random.pick(live).id) : create(device));
        await device.store.flush();
        if (!crashes) continue;
        cloud.failWith = 'offline';
        (devices[index] = await device.restart()).sync.setEnabled(false);
        cloud.failWith = null;
    }

    for (let round = 0; round < 4; round++) await syncOnce(...devices);
    const notesOn = async ({ notebook }) =>
        JSON.parse(
            JSON.stringify(await Promise.all([...notebook.summaries.keys()].sort().map((id) => notebook.read(id)))),
        );
    const surviving = new Set();
    for (const device of devices) {
        assert.equal(device.sync.pendingCount, 0, `seed ${seed}: notes are still pending`);
        assert.deepEqual(await notesOn(device), await notesOn(devices[0]), `seed ${seed}: the devices differ`);
        await device.versions.sweepAll();
        await device.store.flush();
        for (const { id, salt } of device.notebook.listSummaries()) {
            const stored = JSON.stringify([...device.storage.values]);
            const texts = await allTexts(device, id);
            if (salt)
                assert.doesNotMatch(
                    stored,
                    new RegExp(`${/word-\d+/.exec(texts[0])}\\b`),
                    `seed ${seed}: a locked word is readable`,
                );
            for (const text of texts) surviving.add(text);
        }
    }
    assert.deepEqual(
        [...saved].filter((text) => !replaced.has(text) && !surviving.has(text)),
        [],
        `seed ${seed}: text was lost`,
    );
}
