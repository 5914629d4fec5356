import { Observable } from './observable.js';

export const DOUBLE_TAP_MS = 350;
export const DOUBLE_TAP_RADIUS = 32;

const isNearby = (first, second) =>
    Math.abs(first.x - second.x) < DOUBLE_TAP_RADIUS && Math.abs(first.y - second.y) < DOUBLE_TAP_RADIUS;

/** Blocks the second tap of a double tap: one near the first, and within DOUBLE_TAP_MS of it. */
export class TapGuard extends Observable {
    /** The `{ x, y }` around which touches must be absorbed now, or null. */
    blockedPoint = null;
    #clock;
    #lastTap = null;
    #cancelUnblock = null;

    constructor(clock) {
        super();
        this.#clock = clock;
    }

    /**
     * Records a press from its native event, and returns false if it must be ignored. The touch timestamps decide,
     * because a second tap can be queued behind a long render, and reach its target before the block is drawn.
     */
    acceptTap({ pageX: x, pageY: y, timestamp } = {}) {
        const tap = { x, y, timestamp, handledAt: this.#clock.elapsed(), blocksRepeat: false };
        const lastTap = this.#lastTap;
        if (lastTap?.blocksRepeat && isNearby(lastTap, tap) && timestamp - lastTap.timestamp < DOUBLE_TAP_MS)
            return false;
        // A press from a keyboard or a screen reader has no position.
        this.#lastTap = x || y ? tap : null;
        return true;
    }

    /** Call this when the last tap changed what lies under the finger, or must not run twice. */
    blockRepeat() {
        const tap = this.#lastTap;
        if (!tap || tap.blocksRepeat) return;
        tap.blocksRepeat = true;
        const remainingMs = tap.handledAt + DOUBLE_TAP_MS - this.#clock.elapsed();
        if (remainingMs <= 0) return;
        this.#cancelUnblock?.();
        this.#cancelUnblock = this.#clock.after(remainingMs, () => this.#setBlockedPoint(null));
        this.#setBlockedPoint({ x: tap.x, y: tap.y });
    }

    #setBlockedPoint(point) {
        this.blockedPoint = point;
        this.emit();
    }
}
