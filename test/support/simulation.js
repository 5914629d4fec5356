import assert from 'node:assert/strict';
import { UserFacingError } from '../../core/errors.js';
import { createKeyring } from '../../core/lock/keyring.js';
import { ignoreWriteFailure } from './crashes.js';
import { createKeyRequester, findPassword, quickCrypto, startDevice } from './device.js';
import { ADDRESS, syncOnce } from './fleet.js';
import { MemoryCloud } from './memory_cloud.js';
import { READ_FAULTS } from './memory_storage.js';
import { seeded } from './random.js';

const PASSWORDS = ['moss', 'fern'];
const STEP_COUNT = 40;
const LONG_RUN_LAUNCH_COUNT = 34;
const MAX_SETTLING_ROUNDS = 8;

async function getCredentials(device, id) {
    const { lock } = await device.notebook.readNote(id);
    return { password: await findPassword(device, lock, PASSWORDS), requestKey: createKeyRequester(device, PASSWORDS) };
}

async function openNote(device, id) {
    const { password, requestKey } = await getCredentials(device, id);
    return device.sessions.open(id, password && (await device.locks.unlock(id, password, { requestKey })));
}

/** Returns a note's `text`, which is null if it is deleted, and its `versionTexts`. It changes nothing. */
async function readAllTexts(device, id) {
    const requestKey = createKeyRequester(device, PASSWORDS);
    const { lock, content } = await device.notebook.readNote(id);
    const keyring = [
        ...createKeyring(await requestKey(lock)),
        ...createKeyring(content.lock && (await requestKey(content.lock))),
    ];
    const { isDeleted } = device.getSummary(id);
    const text = isDeleted
        ? null
        : await device.notebook.inspect(id, (transaction) => transaction.readText(), { keyring });
    const versionTexts = [];
    for (const { number } of await device.versions.listVersions(id))
        versionTexts.push(await device.versions.readText(id, number, { keyring, requestKey }));
    return { text, versionTexts };
}

/** Three devices and a server, with a record of what the writer did. Every saved text is unique. */
class Simulation {
    cloud = new MemoryCloud();
    devices = [];
    savedTexts = new Set();
    /** Texts that the writer saw and then edited. */
    replacedTexts = new Set();
    restoredTexts = new Set();
    /** The ids of notes that the writer deleted on a device that was in the notebook. */
    deletedIds = new Set();
    erasedIds = new Set();
    /** A note that was erased on one device alone returns without the edits which that device had not sent. */
    locallyErasedIds = new Set();
    #idsByText = new Map();
    #wordCount = 0;
    #random;
    #syncKey;
    #serverDump;

    constructor(seed) {
        this.#random = seeded(seed);
    }

    async start() {
        for (let count = 0; count < 3; count++) {
            const device = await startDevice({ cloud: this.cloud, crypto: quickCrypto });
            this.#syncKey = await device.membership[this.#syncKey ? 'join' : 'start'](ADDRESS, this.#syncKey);
            device.preferences.set({ versionsKept: 100, combineAutomatically: this.#random.chance(0.5) });
            this.devices.push(device);
        }
        await this.#createNote({ device: this.devices[0] });
        this.#serverDump = this.cloud.backUp();
        await syncOnce(...this.devices);
    }

    async runStep(stepIndex) {
        const random = this.#random;
        const index = random.below(this.devices.length);
        const device = this.devices[index];
        const liveNotes = [...device.notebook.listSummaries()].sort((a, b) => a.createdAt - b.createdAt);
        // No two notes are made at one moment, so that the choice of note follows from the seed.
        device.clock.date += 1000 - (device.clock.date % 1000) + stepIndex + 1;
        if (liveNotes.length === 0) return this.#createNote({ device });
        const context = { device, index, id: random.pick(liveNotes).id };
        if (random.chance(0.01)) return this.#editInManyLaunches(context);
        if (random.chance(0.05)) return this.#damageRecord(context);

        const doesCrash = random.chance(0.1);
        if (doesCrash) device.storage.stepsLeft = random.below(6);
        await this.#pickAction().call(this, context).catch(ignoreWriteFailure);
        await device.store.flush();
        if (doesCrash) this.devices[index] = await device.restartOffline();
    }

    /** Syncs until no device has anything to send. */
    async settle() {
        for (const { membership } of this.devices)
            if (!membership.hasJoined || !(await membership.readCredentials()))
                await membership.join(ADDRESS, this.#syncKey);
        for (let round = 0; round === 0 || this.cloud.requests.includes('push'); round++) {
            assert.ok(round < MAX_SETTLING_ROUNDS, 'the devices keep pushing');
            this.cloud.requests = [];
            await syncOnce(...this.devices);
        }
    }

    listExpectedTexts() {
        return [...this.savedTexts].filter(
            (text) => !this.replacedTexts.has(text) && !this.erasedIds.has(this.#idsByText.get(text)),
        );
    }

    #pickAction() {
        const weightedActions = [
            [6, this.#editNote],
            [7, this.#sync],
            [3, this.#syncWithFault],
            [1, this.#editAcrossSync],
            [1, this.#createNote],
            [1, ({ device, id }) => device.notebook.setFlags(id, { pinned: this.#random.chance(0.5) })],
            [2, this.#changeLock],
            [1, this.#markDeleted],
            [1, this.#restoreOrErase],
            [1, this.#leaveOrJoin],
            [1, async ({ device }) => (device.clock.date -= this.#random.below(400) * 86_400_000)],
            [
                1,
                async () =>
                    this.#random.chance(0.5)
                        ? (this.#serverDump = this.cloud.backUp())
                        : this.cloud.restore(this.#serverDump),
            ],
        ];
        return this.#random.pick(weightedActions.flatMap(([weight, action]) => Array(weight).fill(action)));
    }

    /** Adds an item at a random line of the open `note`, perhaps ticks another, and closes the note. */
    async #typeAndClose(note) {
        const before = note.text;
        const lines = before === '' ? [] : before.split('\n');
        lines.splice(1 + this.#random.below(lines.length + 1), 0, `- [ ] word-${++this.#wordCount}.`);
        const after = this.#random.chance(0.2) ? lines.join('\n').replace('[ ]', '[x]') : lines.join('\n');
        note.replaceText(after);
        if (!(await note.close())) return;
        this.replacedTexts.add(before);
        this.savedTexts.add(after);
        this.#idsByText.set(after, note.id);
    }

    #createNote({ device }) {
        return this.#typeAndClose(device.sessions.start({ kind: 'list' }));
    }

    async #editNote({ device, id }) {
        await this.#typeAndClose(await openNote(device, id));
    }

    /** The writer opens a note, and another device's change arrives before what they type is saved. */
    async #editAcrossSync({ device, id }) {
        const note = await openNote(device, id);
        note.replaceText(`${note.text}?`);
        note.undo();
        await this.#sync({ device });
        await this.#typeAndClose(note);
    }

    async #editInManyLaunches({ index, id }) {
        for (let count = 0; count < LONG_RUN_LAUNCH_COUNT; count++) {
            this.devices[index] = await this.devices[index].restartOffline();
            await this.#editNote({ device: this.devices[index], id });
        }
    }

    async #sync({ device }) {
        if (device.membership.hasJoined) await syncOnce(device);
    }

    async #syncWithFault({ device, id }) {
        const fault = this.#random.pick(['lost', 'repeated', 'unacknowledged', 'overtaken']);
        const faultyKind = this.#random.pick(['pull', 'push', 'push']);
        let concurrentEdit;
        this.cloud.around = async (send, kind) => {
            if (kind !== faultyKind) return send();
            if (fault === 'overtaken')
                await (concurrentEdit ??= device.getSummary(id).isDeleted || this.#editNote({ device, id }));
            if (fault === 'repeated' || fault === 'unacknowledged') await send();
            if (fault === 'lost' || fault === 'unacknowledged')
                throw new UserFacingError('offline', 'The request was lost');
            return send();
        };
        await this.#sync({ device });
        this.cloud.around = (send) => send();
    }

    async #changeLock({ device, id }) {
        const { password, requestKey } = await getCredentials(device, id);
        if (password && this.#random.chance(0.5)) await device.locks.removeLock(id, password, { requestKey });
        else await device.lock(id, this.#random.pick(PASSWORDS), { currentPassword: password, requestKey });
    }

    async #markDeleted({ device, id }) {
        if (device.membership.hasJoined) this.deletedIds.add(id);
        await device.deletedNotes.markDeleted(id);
    }

    async #restoreOrErase({ device }) {
        const [summary] = device.deletedNotes.listSummaries().sort((a, b) => a.createdAt - b.createdAt);
        if (!summary) return;
        if (this.#random.chance(0.3)) {
            this.erasedIds.add(summary.id);
            if (!device.deletedNotes.isErasureSynced(summary)) this.locallyErasedIds.add(summary.id);
            return device.deletedNotes.eraseDeletedNote(summary.id);
        }
        await device.deletedNotes.restoreNote(summary.id, { requestKey: createKeyRequester(device, PASSWORDS) });
        this.restoredTexts.add((await readAllTexts(device, summary.id)).text);
    }

    async #leaveOrJoin({ device }) {
        if (device.membership.hasJoined && this.#random.chance(0.5)) return device.membership.leave();
        await device.membership.join(ADDRESS, this.#syncKey);
        await syncOnce(device);
    }

    /** A note's own record is damaged only while the server has its text. Any other record is damaged at any time. */
    async #damageRecord({ device, index, id }) {
        const type = this.#random.pick(['note', 'summary', 'base', 'history']);
        if (type === 'note') await this.#sync({ device });
        const storage = device.storage.clone();
        if (!storage.values.has(`${type}:${id}`) || (type === 'note' && !device.membership.hasJoined)) return;
        READ_FAULTS[this.#random.pick(['missing', 'corrupt'])](storage, `${type}:${id}`);
        const relaunched = (this.devices[index] = await device.restartOffline({ storage }));
        if (type !== 'note') return;
        await assert.rejects(relaunched.notebook.readNote(id), { code: 'damaged' });
        await this.#sync({ device: relaunched });
    }
}

async function checkOutcome(simulation) {
    const readNotes = async ({ notebook }) =>
        JSON.parse(JSON.stringify(await Promise.all(notebook.listSummaries().map(({ id }) => notebook.readNote(id)))));
    const survivingTexts = new Set();
    for (const device of simulation.devices) {
        assert.equal(device.sync.pendingCount, 0, 'notes are still pending');
        assert.deepEqual(await readNotes(device), await readNotes(simulation.devices[0]), 'the devices differ');
        assert.deepEqual(
            device.diagnostics.entries.filter(({ name }) => name === 'TypeError'),
            [],
            'a programming error was logged',
        );
        for (const { id, isLocked, isDeleted, sync } of device.notebook.summaries.values()) {
            const { text, versionTexts } = await readAllTexts(device, id);
            const isOutdated =
                simulation.replacedTexts.has(text) &&
                !simulation.restoredTexts.has(text) &&
                !simulation.locallyErasedIds.has(id);
            assert.ok(!isOutdated, `a note holds a text that the writer had replaced: ${text}`);
            assert.ok(
                !isDeleted || sync.status === 'local-only' || simulation.deletedIds.has(id),
                'a note was deleted by nobody',
            );
            const [firstWord] = /word-\d+\./.exec([text, ...versionTexts].join()) ?? [];
            assert.ok(!isLocked || !firstWord || !device.storage.holds(firstWord), 'a locked word is readable');
            for (const survivingText of [text, ...versionTexts]) survivingTexts.add(survivingText);
        }
    }
    assert.deepEqual(
        simulation.listExpectedTexts().filter((text) => !survivingTexts.has(text)),
        [],
        'text was lost',
    );
}

/**
 * Runs one seed's edits and faults on three devices. It throws unless they converge, each note holds a text that
 * nobody had replaced, and every such text is still a note or a version.
 */
export async function simulate(seed) {
    try {
        const simulation = new Simulation(seed);
        await simulation.start();
        for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) await simulation.runStep(stepIndex);
        await simulation.settle();
        await checkOutcome(simulation);
    } catch (cause) {
        throw new Error(`seed ${seed}: ${cause.message}`, { cause });
    }
}
