import { randomFillSync, randomUUID, webcrypto } from 'node:crypto';
import { startServices } from '../../core/services.js';
import { FakeClock } from './fake_clock.js';
import { MemoryStorage } from './memory_storage.js';

export const nodeCrypto = {
    subtle: webcrypto.subtle,
    randomBytes: (count) => randomFillSync(new Uint8Array(count)),
    randomId: randomUUID,
    toBase64: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64'),
    fromBase64: (text) => Buffer.from(text, 'base64'),
};

export function memorySecrets(entries) {
    const values = new Map(entries);
    return {
        values,
        read: async (name) => values.get(name) ?? null,
        write: async (name, value) => void values.set(name, value),
        remove: async (name) => void values.delete(name),
    };
}

function memoryBiometrics() {
    const { values, read, write, remove } = memorySecrets();
    return {
        values,
        isAvailable: async () => true,
        confirm: async () => true,
        keep: write,
        recall: read,
        forget: remove,
    };
}

function memoryFiles() {
    const cache = new Map();
    return {
        cache,
        create(name) {
            const pieces = [];
            return { append: (text) => pieces.push(text), share: async () => void cache.set(name, pieces.join('')) };
        },
        clear: async () => cache.clear(),
    };
}

/** The whole core on adapters in memory, with a few shorthands so that a test reads as a story. */
export async function startDevice({ cloud, start = startServices, ...given } = {}) {
    const adapters = {
        storage: new MemoryStorage(),
        secrets: memorySecrets(),
        biometrics: memoryBiometrics(),
        files: memoryFiles(),
        clock: new FakeClock(),
        crypto: nodeCrypto,
        fetch,
        locale: 'en',
        appVersion: '1',
        ...given,
    };
    const services = await start(adapters, cloud);
    const { sessions, store, locks, versions, sync, notebook } = services;
    const lockOf = (id, password) => (password ? locks.unlock(id, password) : null);

    async function finish(note, text) {
        note.type(text, text.length);
        await note.close();
        await store.flush();
        return note.id;
    }

    return {
        ...services,
        card: (id) => notebook.summaries.get(id),
        create: (text, flags) => finish(sessions.start({ kind: 'draft', ...flags }), text),
        open: async (id, password) => sessions.open(id, await lockOf(id, password)),
        edit: async (id, text, password) => finish(await sessions.open(id, await lockOf(id, password)), text),
        text: async (id, password) => (await sessions.read(id, await lockOf(id, password))).text,
        lock: (id, password, options) => locks.setPassword(id, { password, ...options }),
        /** The texts of a note's versions, newest first. One under another password is null. */
        async history(id, password) {
            const lock = await lockOf(id, password);
            const listed = (await versions.list(id, lock)).versions;
            return Promise.all(listed.map(({ n, keys }) => (keys ? null : versions.read(id, n, lock))));
        },
        /** Stops dead, and launches again on what was stored. */
        restart(changes) {
            sync.stop();
            return startDevice({ ...adapters, cloud, start, storage: adapters.storage.afterCrash(), ...changes });
        },
    };
}

/** The same primitives with one PBKDF2 round, for tests that set passwords by the thousand. */
export const quickCrypto = {
    ...nodeCrypto,
    subtle: new Proxy(webcrypto.subtle, {
        get:
            (subtle, method) =>
            (first, ...rest) =>
                subtle[method](first.iterations ? { ...first, iterations: 1 } : first, ...rest),
    }),
};
