// The native half of Expo's fetch. A request fails unless a scenario has queued a response for it.
import { waitFor } from './event_loop.js';
import { EventEmitter } from './stubs.js';

const LATENCY_MS = 20;

/** JSON bodies by route, such as 'GET /notes'. Each is sent once. */
export const queuedResponses = new Map();
export const requestBodies = [];

class NativeResponse extends EventEmitter {
    get status() {
        return 200;
    }

    startStreaming() {
        return Promise.resolve(this.bodyBytes);
    }
}

class NativeRequest {
    constructor(response) {
        this.response = response;
    }

    async start(url, { method }, requestBytes) {
        await waitFor(LATENCY_MS);
        if (requestBytes) requestBodies.push(new TextDecoder().decode(requestBytes));
        const route = `${method} ${new URL(url).pathname}`;
        if (!queuedResponses.has(route)) throw new Error(`No response is queued for ${route}`);
        this.response.bodyBytes = new TextEncoder().encode(JSON.stringify(queuedResponses.get(route)));
        queuedResponses.delete(route);
    }

    cancel() {}
}

export const fetchModule = { NativeRequest, NativeResponse };
