import * as v from 'valibot';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MS = 30_000;

/**
 * Counts wrong passwords by salt, so that a duplicate or a version offers no fresh attempts at the same password.
 * It uses only the monotonic clock, since the date can be changed. A lockout that a restart interrupts starts again.
 */
export class UnlockThrottle {
    #setting;
    #clock;
    #deadlines = new Map();

    constructor({ settings, clock }) {
        const FailureCounts = v.record(v.string(), v.object({ failures: v.number() }));
        this.#setting = settings.openSetting('attempts', { bySalt: [FailureCounts, {}] });
        this.#clock = clock;
        for (const [salt, { failures }] of Object.entries(this.#setting.value.bySalt)) {
            if (failures >= MAX_FAILURE_COUNT) this.#startLockout(salt);
        }
    }

    /** Returns the milliseconds until the next attempt is allowed. */
    getRemainingLockout(salt) {
        return Math.max(0, (this.#deadlines.get(salt) ?? 0) - this.#clock.elapsed());
    }

    /** Resolves after one attempt to store the count, so that killing the app doesn't undo a failure. */
    recordFailure(salt) {
        const { bySalt } = this.#setting.value;
        const failures = ((bySalt[salt]?.failures ?? 0) % MAX_FAILURE_COUNT) + 1;
        if (failures === MAX_FAILURE_COUNT) this.#startLockout(salt);
        return this.#setting.set({ bySalt: { ...bySalt, [salt]: { failures } } });
    }

    resetFailures(salt) {
        const { [salt]: failureCount, ...bySalt } = this.#setting.value.bySalt;
        this.#deadlines.delete(salt);
        if (failureCount) this.#setting.set({ bySalt });
    }

    #startLockout(salt) {
        const deadline = this.#clock.elapsed() + LOCKOUT_MS;
        this.#deadlines.set(salt, deadline);
        this.#clock.after(LOCKOUT_MS, () => this.#deadlines.get(salt) === deadline && this.resetFailures(salt));
    }
}
