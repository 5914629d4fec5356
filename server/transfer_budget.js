import { pipeline } from 'node:stream/promises';
import { LIMITS } from './limits.js';

// A body up to this size is not tracked. A larger response is written in chunks of this size, to observe progress.
const CHUNK_BYTES = 65_536;
const REDUCED_PAGE_BYTES = 131_072;

/**
 * Bounds the memory held by bodies in transit at LIMITS.transferBytes. Past half of it, pages shrink.
 * Past all of it, the connections that have gone longest without progress are closed.
 */
export class TransferBudget {
    /** In order of last progress. */
    #bytesByResponse = new Map();
    #heldBytes = 0;
    #reservedBytes = 0;

    /** Calls `readPage(pageBytes)` with the page size that the budget allows, up to `maxBytes`. */
    async reservePage(maxBytes, readPage) {
        const isUnderPressure = this.#heldBytes + this.#reservedBytes >= LIMITS.transferBytes / 2;
        const pageBytes = isUnderPressure ? Math.min(maxBytes, REDUCED_PAGE_BYTES) : maxBytes;
        this.#reservedBytes += pageBytes;
        try {
            return await readPage(pageBytes);
        } finally {
            this.#reservedBytes -= pageBytes;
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

    sendJson(response, buffer) {
        if (buffer.length <= CHUNK_BYTES) response.type('json').end(buffer);
        else this.sendJsonParts(response.set('Content-Length', buffer.length), [buffer]);
    }

    /** Sends an iterable of Buffers, which may be asynchronous, taking each only when the previous one is sent. */
    sendJsonParts(response, parts) {
        // A failure destroys the response, which is the only way to report it once the headers are sent.
        pipeline(this.#splitIntoChunks(response, parts), response.type('json'))
            .catch(() => response.destroy())
            .finally(() => this.#release(response));
    }

    async *#splitIntoChunks(response, parts) {
        for await (const part of parts) {
            for (let offset = 0; offset < part.length; offset += CHUNK_BYTES) {
                this.#hold(response, part.length);
                yield part.subarray(offset, offset + CHUNK_BYTES);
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
