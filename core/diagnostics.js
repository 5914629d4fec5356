const MAX_ENTRY_COUNT = 50;

/** A bounded log of errors, in memory only. It never holds note text, passwords or keys. */
export class Diagnostics {
    entries = [];
    #clock;

    constructor(clock) {
        this.#clock = clock;
    }

    /** Logs `error` under `source`, a constant such as 'storage.write'. Its message is omitted, as it can quote input. */
    recordError(source, error) {
        this.entries.push({ time: this.#clock.now(), source, name: error?.name, code: error?.code });
        if (this.entries.length > MAX_ENTRY_COUNT) this.entries.shift();
    }
}
