const CONFIRM_TIMEOUT_MS = 250;
const CONFIRM_DISTANCE = 100;

/** A scroll view's offset on one axis. A native view scrolls asynchronously, and reports its old offset until then. */
export class ScrollPosition {
    value = 0;
    /** The last `{ value }` that the view was asked to scroll to, or null. */
    request = null;
    #clock;
    #onScroll;
    #cancelTimeout = null;
    #ignoredValue = null;

    /** `onScroll()` is called after the view has reported a new `value`. */
    constructor(clock, onScroll) {
        this.#clock = clock;
        this.#onScroll = onScroll;
    }

    /** Whether the view has yet to reach `request`. */
    get isPending() {
        return this.#cancelTimeout !== null;
    }

    scrollTo(value) {
        if (Math.abs(value - this.value) < 0.5) return;
        this.stopWaiting();
        this.value = value;
        this.request = { value };
        this.#cancelTimeout = this.#clock.after(CONFIRM_TIMEOUT_MS, () => {
            const reportedValue = this.#ignoredValue;
            this.stopWaiting();
            if (reportedValue !== null) this.handleScroll(reportedValue);
        });
    }

    handleScroll(value) {
        if (this.isPending && Math.abs(value - this.value) > CONFIRM_DISTANCE) {
            this.#ignoredValue = value;
            return;
        }
        this.stopWaiting();
        this.value = value;
        this.#onScroll?.();
    }

    stopWaiting() {
        this.#cancelTimeout?.();
        this.#cancelTimeout = this.#ignoredValue = null;
    }
}
