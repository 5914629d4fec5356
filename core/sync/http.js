import * as v from 'valibot';
import { parseJson } from '../json.js';
import { UserFacingError } from '../errors.js';

const PATIENCE_MS = 10_000;

export const SIGNED_OUT = 'Sync unavailable: not signed in to cloud account';

const UNAVAILABLE = ['unavailable', 'The server can’t be used right now. Check its address, or try again later.'];
const BY_STATUS = {
    400: ['refused', 'The server refused it.'],
    401: ['token', SIGNED_OUT],
    404: ['no-notebook', 'This server has no notebook for that sync key.'],
    410: ['token', SIGNED_OUT],
    413: ['refused', 'It is too large for the server.'],
    429: ['unavailable', 'The server has had too many requests. Try again in a minute.'],
    507: ['full', 'The cloud notebook is full.'],
};

async function readBody(response, onProgress) {
    const decoder = new TextDecoder();
    const reader = response.body?.getReader();
    let text = '';
    for (let chunk; reader && !(chunk = await reader.read()).done; onProgress()) {
        text += decoder.decode(chunk.value, { stream: true });
    }
    return text;
}

/**
 * One JSON call, whose reply must fit `expect`. It gives up after ten seconds without progress, past any `extraMs`.
 * Every failure is a UserFacingError; its `cause` is `{ timedOut }` or the server's reply.
 */
export async function call({ fetch, clock }, url, { method = 'GET', token, body, expect, extraMs = 0, signal }) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let cancelTimer = clock.after(PATIENCE_MS + extraMs, abort);
    const restartTimer = () => {
        cancelTimer();
        cancelTimer = clock.after(PATIENCE_MS, abort);
    };
    const headers = { 'Cache-Control': 'no-store' };
    if (token) headers.Authorization = `Bearer ${token}`;
    if (body) headers['Content-Type'] = 'application/json';

    let response, reply;
    try {
        if (signal?.aborted) abort();
        signal?.addEventListener('abort', abort);
        response = await fetch(url, { method, headers, body: body && JSON.stringify(body), signal: controller.signal });
        restartTimer();
        reply = parseJson(await readBody(response, restartTimer));
    } catch {
        const cause = { timedOut: controller.signal.aborted && !signal?.aborted };
        throw new UserFacingError('offline', 'The server can’t be reached. Check its address and your connection.', {
            cause,
        });
    } finally {
        cancelTimer();
        signal?.removeEventListener('abort', abort);
    }
    if (response.ok && v.is(expect, reply)) return reply;
    throw new UserFacingError(...(BY_STATUS[response.status] ?? UNAVAILABLE), { cause: reply });
}
