// 32 kbit/s. Until the link is measured, timeouts allow for this rate.
const SLOWEST_BYTES_PER_MS = 4;
// A measured link may become this many times slower before a request times out.
const MAX_SLOWDOWN = 4;
const WINDOW_MS = 4000;
const MIN_WINDOW_BYTES = 32_768;
// Latency, not bandwidth, determines the duration of a smaller transfer.
const MIN_SAMPLE_BYTES = MIN_WINDOW_BYTES / 2;
const SAMPLE_LIFETIME_MS = 30_000;

/** Estimates the bandwidth of one direction of the link, from the durations of transfers. */
export class BandwidthEstimator {
    #clock;
    #initialBytesPerMs;
    #bytesPerMs;
    #sampleTime = -Infinity;

    constructor(clock, initialWindowBytes) {
        this.#clock = clock;
        this.#initialBytesPerMs = initialWindowBytes / WINDOW_MS;
        this.#bytesPerMs = this.#initialBytesPerMs;
    }

    get hasRecentSample() {
        return this.#clock.elapsed() - this.#sampleTime < SAMPLE_LIFETIME_MS;
    }

    /** The bytes that the link should carry in WINDOW_MS. A high estimate expires, since a phone changes networks. */
    get windowBytes() {
        const bytesPerMs = Math.min(this.#bytesPerMs, this.hasRecentSample ? Infinity : this.#initialBytesPerMs);
        return Math.max(MIN_WINDOW_BYTES, Math.round(bytesPerMs * WINDOW_MS));
    }

    getMaxDurationMs(byteCount) {
        return byteCount / Math.max(SLOWEST_BYTES_PER_MS, this.hasRecentSample ? this.#bytesPerMs / MAX_SLOWDOWN : 0);
    }

    /** Times `transfer()`. `countBytes(result)` gives its size, where that can be less than `maxBytes`. */
    async measureTransfer(maxBytes, transfer, countBytes = () => maxBytes) {
        const startTime = this.#clock.elapsed();
        try {
            const result = await transfer();
            this.#recordSuccess(countBytes(result), this.#clock.elapsed() - startTime);
            return result;
        } catch (error) {
            this.#recordFailure(maxBytes, this.#clock.elapsed() - startTime);
            throw error;
        }
    }

    #recordSuccess(byteCount, durationMs) {
        if (byteCount < MIN_SAMPLE_BYTES) return;
        this.#bytesPerMs = byteCount / Math.max(1, durationMs);
        this.#sampleTime = this.#clock.elapsed();
    }

    /** A long transfer that did not finish gives only an upper bound, so the estimate becomes half of that. */
    #recordFailure(byteCount, durationMs) {
        if (byteCount < MIN_SAMPLE_BYTES || durationMs < WINDOW_MS) return;
        this.#bytesPerMs = Math.min(this.#bytesPerMs, byteCount / durationMs / 2);
        this.#sampleTime = -Infinity;
    }
}

export const sumBytes = (items) => items.reduce((byteCount, item) => byteCount + item.bytes, 0);

/** The leading `items` whose `bytes` fit in `maxBytes`: at most `maxCount`, and at least one if there are any. */
export function selectFittingItems(items, maxBytes, maxCount) {
    let count = 0;
    let byteCount = 0;
    for (const { bytes } of items) {
        byteCount += bytes;
        if (count === maxCount || (count > 0 && byteCount > maxBytes)) break;
        count++;
    }
    return items.slice(0, count);
}
