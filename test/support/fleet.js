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
