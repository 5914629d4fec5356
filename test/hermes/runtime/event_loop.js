// The event loop. Time is virtual: each task counts as a millisecond, and idle time is skipped.
export const FRAME_MS = 16;

const queueHostTask = globalThis.setTimeout;
const startDate = Date.now();
const timers = new Map();
let lastTimerId = 0;
let currentTime = 0;
let isRunning = true;

export const getTime = () => currentTime;

/** Stops the loop, and prints `outcome` as the last line of output. */
export function finishRun(outcome) {
    if (isRunning) print(JSON.stringify(outcome));
    isRunning = false;
}

export function reportError(kind, error) {
    finishRun({ error: `${kind}: ${error?.stack ?? error}${error?.componentStack ?? ''}` });
    return true;
}

export function runGuarded(task) {
    try {
        task();
    } catch (error) {
        reportError('Uncaught error', error);
    }
}

export function addTimer(task, delay, repeats = false) {
    const id = ++lastTimerId;
    const interval = Math.max(Number(delay) || 0, repeats ? 1 : 0);
    timers.set(id, { id, task, interval, repeats, dueTime: currentTime + interval });
    return id;
}

const removeTimer = (id) => void timers.delete(id);

export const waitFor = (delay) => new Promise((resolve) => addTimer(resolve, delay));

function runNextTimer() {
    if (!isRunning) return;
    const timer = [...timers.values()].reduce((first, other) => (other.dueTime < first.dueTime ? other : first));
    currentTime = Math.max(currentTime + 1, timer.dueTime);
    if (timer.repeats) timer.dueTime += timer.interval;
    else timers.delete(timer.id);
    runGuarded(timer.task);
    queueHostTask(runNextTimer);
}

function scheduleReactTask(callback, task = {}) {
    task.timerId = addTimer(() => {
        const continuation = callback(false);
        if (typeof continuation === 'function') scheduleReactTask(continuation, task);
    });
    return task;
}

/** React's tasks run in the order they were scheduled, whatever their priority. */
export const reactScheduler = {
    unstable_scheduleCallback: (_priority, callback) => scheduleReactTask(callback),
    unstable_cancelCallback: (task) => removeTimer(task.timerId),
    unstable_shouldYield: () => false,
    unstable_now: getTime,
};

/** The first timer runs once the app's bundle, which follows the runtime in the same script, has been evaluated. */
export function startEventLoop() {
    Date.now = () => startDate + Math.floor(currentTime);
    Object.assign(globalThis, {
        setTimeout: (task, delay, ...values) => addTimer(() => task(...values), delay),
        setInterval: (task, delay, ...values) => addTimer(() => task(...values), delay, true),
        requestAnimationFrame: (task) => addTimer(() => task(currentTime), FRAME_MS),
        clearTimeout: removeTimer,
        clearInterval: removeTimer,
        cancelAnimationFrame: removeTimer,
    });
    HermesInternal.enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled: (_id, error) => reportError('Unhandled rejection', error),
    });
    queueHostTask(runNextTimer);
}
