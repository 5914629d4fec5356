import { createKeyring } from '../lock/keyring.js';
import { ignoreUnreadableText } from '../lock/stored_text.js';
import { summariseChanges } from '../text/diff_summary.js';

/** One note's versions as they were when History opened. `entries` is newest first, and an `index` points into it. */
export class VersionReader {
    #versions;
    #id;
    #keyring;
    #summaries = new Map();
    #pendingReads = new Map();

    static async open(versions, id, passwordKey) {
        return new VersionReader(versions, id, createKeyring(passwordKey), await versions.listVersions(id));
    }

    constructor(versions, id, keyring, entries) {
        this.#versions = versions;
        this.#id = id;
        this.#keyring = keyring;
        this.entries = entries;
    }

    /** A key that `requestKey(lock)` supplies also serves every later read. */
    readText(index, requestKey) {
        return this.#versions.readText(this.#id, this.entries[index].number, { keyring: this.#keyring, requestKey });
    }

    /** Resolves to `{ addedWordCount, removedWordCount, firstChangedLine }`, against the version before. */
    summariseVersion(index) {
        if (!this.#summaries.has(index)) this.#summaries.set(index, this.#compareWithPrevious(index));
        return this.#summaries.get(index);
    }

    /** Neighbouring rows need the same version, so they share its read. The text is not retained after it. */
    #readSharedText(index) {
        if (!this.#pendingReads.has(index)) {
            const read = this.readText(index).finally(() => this.#pendingReads.delete(index));
            this.#pendingReads.set(index, read);
        }
        return this.#pendingReads.get(index);
    }

    async #compareWithPrevious(index) {
        const text = await this.#readSharedText(index);
        const previousText =
            index + 1 < this.entries.length ? await this.#readSharedText(index + 1).catch(ignoreUnreadableText) : null;
        return summariseChanges(previousText ?? '', text);
    }
}
