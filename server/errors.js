/** `code` is the stable identifier that clients act on. `fields` are added to the response body. */
export class HttpError extends Error {
    constructor(status, code, message, fields = {}) {
        super(message);
        this.status = status;
        this.code = code;
        this.fields = fields;
    }

    /** `server` lets a client tell this response from a proxy's response with the same status. */
    toJSON() {
        return { server: 'bareleaf', code: this.code, error: this.message, ...this.fields };
    }
}

export const unauthorised = () => new HttpError(401, 'invalid-token', 'This call needs a valid token.');

export const databaseAway = () => new HttpError(503, 'unavailable', 'The database is not available. Try again soon.');

const BY_SQLSTATE = {
    BL401: unauthorised,
    BL410: () =>
        new HttpError(
            410,
            'restored',
            'The server was restored from a backup. Get a new token and sync from the start.',
        ),
    BL507: ({ detail }) =>
        new HttpError(507, 'notebook-full', 'This notebook is full.', { refused: detail.split(',') }),
};

// Connection trouble, refused logins, a missing database, a rollback, lack of resources, a shutdown and a standby.
const PASSING_CLASSES = /^(?:08|25006|28|3D|40|53|55|57|58)/;

/** What a failed query means to the caller. An error with no severity never reached PostgreSQL. */
export function fromDatabase(error) {
    if (BY_SQLSTATE[error.code]) return BY_SQLSTATE[error.code](error);
    return !error.severity || PASSING_CLASSES.test(error.code) ? databaseAway() : error;
}

/** Any error as an HttpError. The parser's own messages can quote the body, so none is passed on. */
export function toHttpError(error) {
    if (error instanceof HttpError) return error;
    if (error.status === 413) return new HttpError(413, 'too-large', 'The request is too large.');
    if (error.status >= 400 && error.status < 500)
        return new HttpError(400, 'malformed', 'The request is not well-formed.');
    console.error(
        `A request failed: ${error.name} ${error.code ?? ''}\n${error.stack?.match(/^ +at .*/gm)?.join('\n')}`,
    );
    return new HttpError(500, 'internal', 'The server failed.');
}
