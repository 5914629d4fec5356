import { startDevice } from './device.js';
import { MemoryStorage } from './memory_storage.js';

/**
 * Runs `act` on copies of a device, stopping each at one more stored key, in both orders.
 * `check` gets the relaunched device, and whether `act` had finished.
 */
export async function atEveryWrite(device, act, check) {
    await device.store.flush();
    for (const reversed of [false, true]) {
        for (let steps = 0, finished = false; !finished; steps++) {
            const doomed = await startDevice({
                storage: new MemoryStorage(device.storage.values),
                crypto: device.crypto,
            });
            await doomed.store.flush();
            Object.assign(doomed.storage, { stepsLeft: steps, reversed });
            await act(doomed);
            finished = await doomed.store.flush();
            const relaunched = await doomed.restart();
            await relaunched.versions.sweepAll();
            await relaunched.store.flush();
            await check(relaunched, finished);
        }
    }
}
