import { createReadOnlyError } from '../errors.js';
import { runWithRequestedKeys } from '../lock/keyring.js';
import { Observable } from '../observable.js';

const RETRY_DELAY_MS = 2000;

/** Reads and clears notes' histories, and encrypts what is still plaintext in a locked note's. */
export class Versions extends Observable {
    /** The ids of locked notes whose plaintext versions could not be encrypted yet. It emits when they change. */
    unencryptedIds = new Set();
    #dependencies;

    constructor({ notebook, clock, diagnostics }) {
        super();
        this.#dependencies = { notebook, clock, diagnostics };
    }

    /** Returns `{ number, savedAt, reason, size, isHeld }` for each version, newest first. */
    async listVersions(id) {
        if (!this.#dependencies.notebook.summaries.has(id)) return [];
        return this.#inspectHistory(id, [], (history) => [...history.entries].reverse());
    }

    /** Returns a version's text. A version under another password than `keyring` holds calls `requestKey(lock)`. */
    readText(id, number, { keyring = [], requestKey } = {}) {
        const read = async (history) => history.decryptText((await history.readVersion(number)).text);
        return runWithRequestedKeys(keyring, requestKey, () => this.#inspectHistory(id, keyring, read));
    }

    /** Erases every earlier text but those that an unresolved conflict holds. */
    clearHistory(id) {
        return this.#dependencies.notebook.update(id, async (transaction) => {
            if (transaction.note.flags.readOnly) throw createReadOnlyError();
            const history = await transaction.getHistory();
            history.removeEntries(history.entries.filter((entry) => !entry.isHeld));
            await transaction.dropBaseText();
        });
    }

    /** Resolves once no version of locked note `id` is plaintext. Each transaction encrypts a batch as it commits. */
    async encryptPlaintextVersions(id, onProgress) {
        const { notebook } = this.#dependencies;
        const countPlaintextVersions = async (transaction) =>
            (await transaction.getHistory()).entries.filter((entry) => entry.isPlaintext).length;
        let total = 0;
        while (notebook.summaries.get(id).hasPlaintextVersions) {
            const remainingCount = await notebook.update(id, countPlaintextVersions, { allowDamaged: true });
            total = Math.max(total, remainingCount);
            onProgress?.({ done: total - remainingCount, total });
        }
    }

    /** As `encryptPlaintextVersions`, but a failure is logged and retried. */
    async encryptInBackground(id) {
        const { clock, diagnostics } = this.#dependencies;
        try {
            await this.encryptPlaintextVersions(id);
            this.unencryptedIds.delete(id);
        } catch (error) {
            diagnostics.recordError('versions.encrypt', error);
            this.unencryptedIds.add(id);
            clock.after(RETRY_DELAY_MS, () => this.encryptInBackground(id));
        }
        this.emit();
    }

    #inspectHistory(id, keyring, read) {
        const readHistory = async (transaction) => read(await transaction.getHistory());
        return this.#dependencies.notebook.inspect(id, readHistory, { keyring, allowDamaged: true });
    }
}
