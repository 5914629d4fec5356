import { randomFillSync, randomUUID, webcrypto } from 'node:crypto';
import { createKeyring } from '../../core/lock/keyring.js';
import { decryptKeyPairs, isLocked } from '../../core/lock/lock.js';
import { derivePasswordKey } from '../../core/lock/password_key.js';
import { startServices } from '../../core/services.js';
import { FakeClock } from './fake_clock.js';
import { MemoryStorage } from './memory_storage.js';

export const nodeCrypto = {
    subtle: webcrypto.subtle,
    randomBytes: (count) => randomFillSync(new Uint8Array(count)),
    randomId: randomUUID,
    toBase64: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64'),
    fromBase64: (text) => Buffer.from(text, 'base64'),
    decodeUtf8: (buffer) => Buffer.from(buffer).toString(),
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
export async function startDevice({ cloud, ...given } = {}) {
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
    const services = await startServices(adapters, cloud);
    const { sessions, store, locks, versions, sync, notebook, maintenance } = services;
    await maintenance.launchTasks;

    /** `passwords` is a note's password, or an array of it and any that its text or versions may still be under. */
    async function unlock(id, passwords) {
        const [password, ...otherPasswords] = [passwords].flat();
        const requestKey = (lock) => otherPasswords.length > 0 && locks.verifyPassword([lock], otherPasswords.shift());
        return { requestKey, passwordKey: password ? await locks.unlock(id, password, { requestKey }) : null };
    }

    const open = async (id, passwords) => sessions.open(id, (await unlock(id, passwords)).passwordKey);

    function restart(changes) {
        sync.stop();
        return startDevice({ ...adapters, cloud, storage: adapters.storage.afterCrash(), ...changes });
    }

    async function typeAndClose(note, text) {
        note.type(text, text.length);
        await note.close();
        await store.flush();
        return note.id;
    }

    return {
        ...services,
        getSummary: (id) => notebook.summaries.get(id),
        listTitles: () => notebook.listSummaries().map(({ title }) => title),
        create: (text, flags) => typeAndClose(sessions.start({ kind: 'draft', ...flags }), text),
        open,
        edit: async (id, text, passwords) => typeAndClose(await open(id, passwords), text),
        text: async (id, passwords) => (await sessions.read(id, (await unlock(id, passwords)).passwordKey)).text,
        lock: (id, password, options) => locks.setPassword(id, { password, ...options }),
        /** The texts of a note's versions, newest first. One under another password is null. */
        async history(id, passwords) {
            const { passwordKey, requestKey } = await unlock(id, passwords);
            const options = { keyring: createKeyring(passwordKey), requestKey };
            const ignoreMissingKey = (error) => (error.code === 'missing-key' ? null : Promise.reject(error));
            const texts = [];
            for (const { number } of await versions.listVersions(id))
                texts.push(await versions.readText(id, number, options).catch(ignoreMissingKey));
            return texts;
        },
        /** Stops dead, and launches again on what was stored. */
        restart,
        /** As `restart`, but with sync switched off before it can reach `cloud`. */
        async restartOffline(changes) {
            cloud.failWith = 'offline';
            const relaunched = await restart(changes);
            await relaunched.sync.refresh();
            relaunched.sync.setEnabled(false);
            cloud.failWith = null;
            return relaunched;
        },
    };
}

/** Returns the one of `passwords` that opens `lock`, or undefined if it is unlocked. No failure is counted. */
export async function findPassword({ crypto }, lock, passwords) {
    if (!isLocked(lock)) return undefined;
    for (const password of passwords) {
        if (await decryptKeyPairs(crypto, lock, await derivePasswordKey(crypto, password, lock.salt))) return password;
    }
    throw new Error(`None of the passwords ${passwords} opens the lock`);
}

/** Returns a `requestKey(lock)` that answers as a writer who knows all of `passwords`. */
export const createKeyRequester = (device, passwords) => async (lock) => {
    const password = await findPassword(device, lock, passwords);
    return password && derivePasswordKey(device.crypto, password, lock.salt);
};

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
