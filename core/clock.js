/** The real clock. The core takes one as an argument, so that tests can hand in their own. */
export const systemClock = {
    now: () => Date.now(),
    /** Milliseconds that only ever rise, whatever the date is set to. */
    elapsed: () => performance.now(),
    /** Calls `task` later, and returns the function that cancels it. */
    after(delay, task) {
        const timer = setTimeout(task, delay);
        return () => clearTimeout(timer);
    },
};

const SLICE_MS = 8;

/** A long job awaits the returned function between steps, so that keystrokes and frames get their turn. */
export function createPacer(clock) {
    let since = clock.elapsed();
    return async () => {
        if (clock.elapsed() - since < SLICE_MS) return;
        await new Promise((resolve) => clock.after(0, resolve));
        since = clock.elapsed();
    };
}
