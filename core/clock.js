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

/** A long task awaits the returned function between steps, which yields to the event loop every SLICE_MS. */
export function createPacer(clock) {
    // The timer is set when a slice starts, so it is already due when the slice ends and adds no delay.
    const startSlice = () => ({ startTime: clock.elapsed(), timer: new Promise((resolve) => clock.after(0, resolve)) });
    let slice = startSlice();
    return async () => {
        if (clock.elapsed() - slice.startTime < SLICE_MS) return;
        await slice.timer;
        slice = startSlice();
    };
}

/** Returns whether `value` is a time in milliseconds that a Date can format. */
export const isTime = (value) => typeof value === 'number' && Math.abs(value) < 2.5e14;
