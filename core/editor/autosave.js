const PAUSE_MS = 1000;
const LONGEST_WAIT_MS = 5000;

/** Calls `save` a second after the last `touch`, and at least every five seconds while they keep coming. */
export function createAutosave(clock, save) {
    let cancelPause = null;
    let cancelLimit = null;
    return {
        touch() {
            cancelPause?.();
            cancelPause = clock.after(PAUSE_MS, save);
            cancelLimit ??= clock.after(LONGEST_WAIT_MS, save);
        },
        cancel() {
            cancelPause?.();
            cancelLimit?.();
            cancelPause = cancelLimit = null;
        },
    };
}
