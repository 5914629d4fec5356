import * as v from 'valibot';
import { StoredValue } from './stored_value.js';

const ALLOWED_FAILURES = 5;
const WAIT_MS = 30_000;

/** Counts wrong passwords by salt, so that a duplicate or a version offers no fresh tries at the same one. */
export class Attempts {
    #stored;
    #clock;
    #deadlines = new Map();

    constructor({ store, clock }) {
        const Tally = v.object({ failures: v.number(), waitUntil: v.optional(v.number()) });
        this.#stored = new StoredValue(store, 'attempts', { bySalt: [v.record(v.string(), Tally), {}] });
        this.#clock = clock;
    }

    /** Milliseconds until the next try. The date covers a restart, and the steady clock a date that was set back. */
    waitLeft(salt) {
        const waitUntil = this.#stored.value.bySalt[salt]?.waitUntil;
        if (waitUntil === undefined) return 0;
        const byDate = Math.min(WAIT_MS, waitUntil - this.#clock.now());
        if (!this.#deadlines.has(salt)) this.#deadlines.set(salt, this.#clock.elapsed() + byDate);
        return Math.max(0, Math.min(byDate, this.#deadlines.get(salt) - this.#clock.elapsed()));
    }

    fail(salt) {
        const failures = ((this.#stored.value.bySalt[salt]?.failures ?? 0) % ALLOWED_FAILURES) + 1;
        const mustWait = failures === ALLOWED_FAILURES;
        this.#record(salt, { failures, waitUntil: mustWait ? this.#clock.now() + WAIT_MS : undefined });
        if (mustWait) this.#deadlines.set(salt, this.#clock.elapsed() + WAIT_MS);
    }

    succeed(salt) {
        if (this.#stored.value.bySalt[salt]) this.#record(salt, undefined);
    }

    #record(salt, tally) {
        this.#stored.set({ bySalt: { ...this.#stored.value.bySalt, [salt]: tally } });
    }
}
