// Turns a failed response into an error. A status alone proves nothing, since a proxy or a captive portal can send any.
import { UserFacingError } from '../errors.js';

export const SIGNED_OUT = 'Sync unavailable: not signed in to cloud account';

const UNAVAILABLE = ['unavailable', 'The server can’t be used right now. Try again later.'];
const FOREIGN = ['unavailable', 'No Bareleaf server answered at that address. Check it, or try again later.'];
const REDIRECTED = ['unavailable', 'That address redirects to another. Use the server’s own address.'];
const RATE_LIMITED = ['unavailable', 'The server has had too many requests. Try again in a minute.'];
const TOO_LARGE = ['refused', 'It is too large for the server.'];

const ERRORS_BY_SERVER_CODE = new Map([
    ['malformed', ['refused', 'The server refused it.']],
    ['invalid-token', ['token', SIGNED_OUT]],
    ['restored', ['token', SIGNED_OUT]],
    ['no-notebook', ['no-notebook', 'This server has no notebook for that sync key.']],
    ['no-route', ['address', 'There is no Bareleaf server at that address. Check the part after its name.']],
    ['notebook-full', ['full', 'The cloud notebook is full.']],
    [
        'notebook-limit',
        ['full', 'This server takes no more notebooks. Join an existing one, or ask its owner to raise MAX_NOTEBOOKS.'],
    ],
]);

// A release 1.0 server sends no `code`, so its status and exact message identify it.
const LEGACY_PATTERNS = Object.entries({
    malformed:
        /^400 The (?:field \S+ is missing or malformed|body must be a JSON object|request is not well-formed)\.$/,
    'invalid-token': /^401 This call needs a valid token\.$/,
    'no-notebook': /^404 There is no notebook for that secret\.$/,
    'no-route': /^404 There is no such call\.$/,
    restored: /^410 The server was restored from a backup\./,
    'notebook-full': /^507 This notebook is full\.$/,
});

function getServerCode(status, body) {
    if (body?.server === 'bareleaf') return body.code;
    if (typeof body?.error !== 'string') return undefined;
    return LEGACY_PATTERNS.find(([, pattern]) => pattern.test(`${status} ${body.error}`))?.[0];
}

function describeStatus({ status, type }) {
    // A proxy's size limit is as final as the server's, and must not hold back the smaller notes.
    if (status === 413) return TOO_LARGE;
    if (status === 429) return RATE_LIMITED;
    if (type === 'opaqueredirect' || (status >= 300 && status < 400)) return REDIRECTED;
    return status >= 500 ? UNAVAILABLE : FOREIGN;
}

/** `body` is the parsed JSON of `response`, or undefined. It becomes the error's `cause`. */
export function createResponseError(response, body) {
    const [code, message] = ERRORS_BY_SERVER_CODE.get(getServerCode(response.status, body)) ?? describeStatus(response);
    return new UserFacingError(code, message, { cause: body });
}

export const createOfflineError = (cause) =>
    new UserFacingError('offline', 'The server can’t be reached. Check its address and your connection.', { cause });
