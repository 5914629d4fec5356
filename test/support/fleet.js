import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { quickCrypto, startDevice } from './device.js';
import { MemoryCloud } from './memory_cloud.js';

export const ADDRESS = 'https://notes.example.com';

export async function until(condition) {
    for (let tries = 0; !(await condition()); tries++) {
        if (tries > 3000) throw new Error(`This never came true: ${condition}`);
        await sleep(5);
    }
}

/** Brings each device online in turn, until it has caught up. */
export async function syncOnce(...devices) {
    for (const { sync, store } of devices) {
        sync.state.set({ enabled: true });
        await sync.refresh();
        sync.setEnabled(false);
        await store.flush();
    }
}

/** Two devices in one cloud notebook, both offline, and `join` to add more. They stop when the test `context` ends. */
export async function startFleet(context, { cloud = new MemoryCloud(), address } = {}) {
    let key;
    async function join(given) {
        const device = await startDevice({ cloud: address ? undefined : cloud, crypto: quickCrypto, ...given });
        context.after(() => device.sync.stop());
        key = await device.sync.membership[key ? 'join' : 'start'](address ?? ADDRESS, key);
        await syncOnce(device);
        return device;
    }
    return { cloud, phone: await join(), tablet: await join(), join, key };
}

/** A fleet whose two devices share one note, `id`. */
export async function startFleetWithNote(context, text, { password, flags } = {}) {
    const fleet = await startFleet(context);
    const id = await fleet.phone.create(text, flags);
    if (password) await fleet.phone.lock(id, password);
    await syncOnce(fleet.phone, fleet.tablet);
    return { ...fleet, id };
}

/** Defines a test twice. Its `syncBoth(fleet)` lets the phone reach the server first in one, and the tablet in the other. */
export function testInBothOrders(name, runTest) {
    test(`${name}, phone first`, (context) => runTest(context, ({ phone, tablet }) => syncOnce(phone, tablet, phone)));
    test(`${name}, tablet first`, (context) =>
        runTest(context, ({ phone, tablet }) => syncOnce(tablet, phone, tablet)));
}

/** Turns sync on, and leaves it on. */
export async function goOnline({ sync }) {
    sync.setEnabled(true);
    await until(() => sync.status === 'synced');
}
