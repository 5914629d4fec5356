import { startDevice } from './device.js';

/** A rejection handler for an action that a failed write may interrupt. */
export function ignoreWriteFailure(error) {
    if (error.code !== 'storage-full' && error.code !== 'partly-locked') throw error;
}

/**
 * Runs `act` on copies of a device, crashing each at one more write than the last.
 * `check` gets the relaunched device, and whether `act` had finished.
 */
export async function atEveryWrite(device, act, check) {
    await device.store.flush();
    for (let stepCount = 0, isFinished = false; !isFinished; stepCount++) {
        const crashing = await startDevice({ storage: device.storage.clone(), crypto: device.crypto });
        await crashing.store.flush();
        crashing.storage.stepsLeft = stepCount;
        await act(crashing).catch(ignoreWriteFailure);
        await crashing.store.flush();
        isFinished = crashing.storage.stepsLeft > 0;
        const relaunched = await crashing.restart();
        await relaunched.store.flush();
        await check(relaunched, isFinished);
    }
}
