import { FakeClock } from './fake_clock.js';

const STEP_MS = 250;
const RESPONSE_CHUNK_BYTES = 4096;

/** A `fetch` to a real server through a link of limited bandwidth, on a fake clock. Transfers share it equally. */
export class SlowLink {
    clock = new FakeClock();
    upstream = { byteCount: 0, transfers: new Set() };
    downstream = { byteCount: 0, transfers: new Set() };
    #serverCalls = new Set();

    constructor(kilobitsPerSecond) {
        this.kilobitsPerSecond = kilobitsPerSecond;
    }

    fetch = async (url, options) => {
        await this.#transfer(this.upstream, options.body?.length ?? 0, options.signal);
        // The server would hold a long poll in real time, so it is asked to answer at once.
        const serverCall = fetch(url.replace(/&wait=\d+/, ''), options).then(async (response) => ({
            status: response.status,
            bytes: new Uint8Array(await response.arrayBuffer()),
        }));
        this.#serverCalls.add(serverCall);
        const { status, bytes } = await serverCall.finally(() => this.#serverCalls.delete(serverCall));
        return new Response(ReadableStream.from(this.#download(bytes, options.signal)), { status });
    };

    /** Advances the clock until `task` settles, and returns its result. The server takes no fake time. */
    async runUntilSettled(task) {
        let isSettled = false;
        Promise.allSettled([task]).then(() => (isSettled = true));
        while (!isSettled) {
            this.#advance(this.upstream);
            this.#advance(this.downstream);
            await this.clock.advance(STEP_MS);
            await Promise.allSettled(this.#serverCalls);
        }
        return task;
    }

    async *#download(bytes, signal) {
        for (let offset = 0; offset < bytes.length; offset += RESPONSE_CHUNK_BYTES) {
            const chunk = bytes.subarray(offset, offset + RESPONSE_CHUNK_BYTES);
            await this.#transfer(this.downstream, chunk.length, signal);
            yield chunk;
        }
    }

    #transfer(direction, remainingBytes, signal) {
        return new Promise((resolve, reject) => direction.transfers.add({ remainingBytes, signal, resolve, reject }));
    }

    #advance(direction) {
        const shareBytes = (this.kilobitsPerSecond * STEP_MS) / 8 / direction.transfers.size;
        for (const transfer of direction.transfers) {
            direction.byteCount += Math.min(shareBytes, transfer.remainingBytes);
            transfer.remainingBytes -= shareBytes;
            if (transfer.signal.aborted) transfer.reject(transfer.signal.reason);
            else if (transfer.remainingBytes <= 0) transfer.resolve();
            else continue;
            direction.transfers.delete(transfer);
        }
    }
}
