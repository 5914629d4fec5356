/** Something that the app won't or can't do. The message is a sentence for the writer; `code` is for callers. */
export class UserFacingError extends Error {
    constructor(code, message, options) {
        super(message, options);
        this.name = 'UserFacingError';
        this.code = code;
    }
}

export function getUserMessage(error, otherwise = 'That didn’t work. Please try again.') {
    return error instanceof UserFacingError ? error.message : otherwise;
}

export const createDamagedNoteError = () =>
    new UserFacingError('damaged', 'This note is damaged and can’t be opened. It was left as it is.');

export const createChangedElsewhereError = () =>
    new UserFacingError('changed', 'This note was just changed on another device. Open it again.');

export const createTooLargeError = () => new UserFacingError('too-large', 'Note is too large');

export const createReadOnlyError = () => new UserFacingError('read-only', 'This note is read-only');
