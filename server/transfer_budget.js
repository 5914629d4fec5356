import { pipeline } from 'node:stream/promises';
import { LIMITS } from './limits.js';

// A body up to this size is not tracked. A larger response is written in chunks of this size, to observe progress.
const CHUNK_BYTES = 65_536;
const REDUCED_PAGE_BYTES = 131_072;

const sumLengths = (strings) => strings.reduce((length, string) => length + string.length, 0);

/** Moves `strings` into chunks of about CHUNK_BYTES, leaving the array empty so that it retains no payload. */
function* createChunks(strings) {
    let chunk = '';
    for (const string of strings.splice(0)) {
        for (let offset = 0; offset < string.length; offset += CHUNK_BYTES) {
            chunk += string.slice(offset, offset + CHUNK_BYTES);
            if (chunk.length < CHUNK_BYTES) continue;
            yield chunk;
            chunk = '';
        }
    }
    yield chunk;
}

/**
 * Bounds the memory held by bodies in transit at LIMITS.transferBytes. Past half of it, pages shrink.
 * Past all of it, the connections that have gone longest without progress are closed.
 */
export class TransferBudget {
    /** In order of last progress. */
    #bytesByResponse = new Map();
    #heldBytes = 0;
    #reservedBytes = 0;
    #lastReducedRead = Promise.resolve();

    /** Calls `readPage(pageBytes)` with the page size that the budget allows, up to `maxBytes`. */
    async reservePage(maxBytes, readPage) {
        if (this.#heldBytes + this.#reservedBytes >= LIMITS.transferBytes / 2) {
            // Even a reduced page can be one large record, so these are read one at a time.
            const readReducedPage = () => readPage(Math.min(maxBytes, REDUCED_PAGE_BYTES));
            return (this.#lastReducedRead = this.#lastReducedRead.then(readReducedPage, readReducedPage));
        }
        this.#reservedBytes += maxBytes;
        try {
            return await readPage(maxBytes);
        } finally {
            this.#reservedBytes -= maxBytes;
        }
    }

    /** Middleware that counts a request body while it arrives. The body parser must follow it directly. */
    trackUpload = (request, response, next) => {
        if (hasLargeBody(request)) {
            let receivedBytes = 0;
            request.on('data', (chunk) => this.#hold(response, (receivedBytes += chunk.length)));
            request.on('close', () => this.#release(response));
        }
        next();
    };

    /** `strings` are the pieces of a JSON text. They must be ASCII, so that their length is their size in bytes. */
    sendJson(response, strings) {
        const byteCount = sumLengths(strings);
        if (byteCount <= CHUNK_BYTES) response.type('json').end(strings.join(''));
        else this.sendJsonParts(response.set('Content-Length', byteCount), [strings]);
    }

    /** `parts` yields arrays of strings, and may be asynchronous. Each is taken only when the previous one is sent. */
    sendJsonParts(response, parts) {
        // A failure destroys the response, which is the only way to report it once the headers are sent.
        pipeline(this.#trackChunks(response, parts), response.type('json'))
            .catch(() => response.destroy())
            .finally(() => this.#release(response));
    }

    async *#trackChunks(response, parts) {
        for await (const strings of parts) {
            const byteCount = sumLengths(strings);
            for (const chunk of createChunks(strings)) {
                this.#hold(response, byteCount);
                yield chunk;
            }
        }
    }

    #hold(response, byteCount) {
        this.#release(response);
        this.#bytesByResponse.set(response, byteCount);
        this.#heldBytes += byteCount;
        for (const stalledResponse of this.#bytesByResponse.keys()) {
            if (this.#heldBytes <= LIMITS.transferBytes) return;
            this.#release(stalledResponse);
            stalledResponse.req.socket.destroy();
        }
    }

    #release(response) {
        this.#heldBytes -= this.#bytesByResponse.get(response) ?? 0;
        this.#bytesByResponse.delete(response);
    }
}

export const hasLargeBody = ({ headers }) => headers['content-length'] > CHUNK_BYTES || 'transfer-encoding' in headers;
