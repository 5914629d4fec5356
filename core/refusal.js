/** Something that the app won't or can't do. The message is a sentence for the writer; `code` is for callers. */
export class Refusal extends Error {
    constructor(code, message, options) {
        super(message, options);
        this.name = 'Refusal';
        this.code = code;
    }
}

export function explain(error, otherwise = 'That didn’t work. Please try again.') {
    return error instanceof Refusal ? error.message : otherwise;
}

export const damagedNote = () =>
    new Refusal('damaged', 'This note is damaged and can’t be opened. It was left as it is.');

export const changedElsewhere = () =>
    new Refusal('changed', 'This note was just changed on another device. Open it again.');

export const tooLarge = () => new Refusal('too-large', 'Note is too large');
