export const tick = () => new Promise((resolve) => setImmediate(resolve));

/** Time that moves only when told to. `date` can be set without moving the steady clock. */
export class FakeClock {
    date = Date.UTC(2027, 0, 7, 12);
    #elapsed = 0;
    #timers = new Set();

    now = () => this.date;

    elapsed = () => this.#elapsed;

    after = (delay, task) => {
        if (delay === 0) {
            const immediate = setImmediate(task);
            return () => clearImmediate(immediate);
        }
        const timer = { due: this.#elapsed + delay, task };
        this.#timers.add(timer);
        return () => this.#timers.delete(timer);
    };

    /** Moves on, running each timer in its turn and then awaiting `settle`. */
    async advance(milliseconds, settle = tick) {
        const end = this.#elapsed + milliseconds;
        for (let timer; (timer = [...this.#timers].sort((a, b) => a.due - b.due)[0])?.due <= end; await settle()) {
            this.#moveTo(timer.due);
            this.#timers.delete(timer);
            timer.task();
        }
        this.#moveTo(end);
        await settle();
    }

    #moveTo(elapsed) {
        this.date += elapsed - this.#elapsed;
        this.#elapsed = elapsed;
    }
}
