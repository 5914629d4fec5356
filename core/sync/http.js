import * as v from 'valibot';
import { parseJson } from '../json.js';
import { createOfflineError, createResponseError } from './http_errors.js';

export const TIMEOUT_MS = 10_000;

/** Reads the stream rather than `response.text()`, which can't tell a slow download from a dead one. */
async function readBody(response, onProgress) {
    const reader = response.body?.getReader();
    const chunks = [];
    while (reader) {
        onProgress();
        const { done, value } = await reader.read();
        if (done) break;
        chunks.push(value);
    }
    const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes.buffer;
}

/** Returns `{ response, buffer }`. The headers must arrive within `timeoutMs`, and each chunk within TIMEOUT_MS. */
async function fetchWithTimeout({ fetch, clock }, url, { timeoutMs, signal, ...options }) {
    if (signal?.aborted) throw createOfflineError();
    const controller = new AbortController();
    const abort = () => controller.abort();
    // Expo's fetch on iOS stops observing the signal when the connection fails. If that happens before the first
    // read of the body, the read never settles.
    const aborted = new Promise((_, reject) => {
        controller.signal.addEventListener('abort', () => reject(new Error('The request timed out or was aborted')));
    });
    let cancelTimer = clock.after(timeoutMs, abort);
    function restartTimer() {
        cancelTimer();
        cancelTimer = clock.after(TIMEOUT_MS, abort);
    }
    async function fetchResponse() {
        const response = await fetch(url, { ...options, signal: controller.signal });
        return { response, buffer: await readBody(response, restartTimer) };
    }

    signal?.addEventListener('abort', abort);
    try {
        return await Promise.race([fetchResponse(), aborted]);
    } catch (error) {
        throw createOfflineError(error);
    } finally {
        cancelTimer();
        signal?.removeEventListener('abort', abort);
    }
}

/**
 * Sends `body` as JSON. The response must match `schema`, or have status 204 if there is no schema.
 * `network` is `{ fetch, clock, crypto }`. Every failure is a UserFacingError.
 */
export async function requestJson(
    network,
    url,
    { method = 'GET', token, body, schema, timeoutMs = TIMEOUT_MS, signal },
) {
    const headers = { 'Cache-Control': 'no-store' };
    if (token) headers.Authorization = `Bearer ${token}`;
    if (body) headers['Content-Type'] = 'application/json';
    const { response, buffer } = await fetchWithTimeout(network, url, {
        method,
        headers,
        body: body && JSON.stringify(body),
        // A redirect could resend the secret over plain http, to a host that address.js would reject.
        redirect: 'manual',
        timeoutMs,
        signal,
    });
    const responseBody = buffer.byteLength > 0 ? parseJson(network.crypto.decodeUtf8(buffer)) : undefined;
    if (schema ? response.ok && v.is(schema, responseBody) : response.status === 204) return responseBody;
    throw createResponseError(response, responseBody);
}
