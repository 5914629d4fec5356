import * as v from 'valibot';
import { createQueue } from '../queue.js';
import { UserFacingError } from '../errors.js';
import { StoredValue } from './stored_value.js';

const nameOf = (id) => `lock.${id}`;

/** Notes' keys in secure storage, behind the biometric check. A key lasts only as long as its lock and the setting. */
export class BiometricKeys {
    #services;
    #stored;
    #enqueue = createQueue();

    constructor(services) {
        const { store, notebook } = services;
        this.#services = services;
        this.#stored = new StoredValue(store, 'biometrics', { saltById: [v.record(v.string(), v.string()), {}] });
        notebook.subscribe(({ card }) => card.id in this.#stored.value.saltById && this.#dropStale());
        this.#dropStale();
    }

    /** Turning it on takes one prompt. Turning it off deletes every key. */
    async setEnabled(enabled) {
        const { biometrics, preferences } = this.#services;
        if (enabled && !(await biometrics.isAvailable())) {
            throw new UserFacingError(
                'biometrics',
                'Set up a fingerprint or face unlock in this phone’s settings first.',
            );
        }
        preferences.set({ biometricEnabled: enabled && (await biometrics.confirm()) });
        await this.#dropStale();
    }

    has(id) {
        const { notebook, preferences } = this.#services;
        const salt = this.#stored.value.saltById[id];
        return preferences.value.biometricEnabled && salt !== undefined && salt === notebook.summaries.get(id)?.salt;
    }

    /** Does nothing while the setting is off. If the writer cancels the prompt, the password goes on working. */
    keep(id, lock) {
        const { biometrics, crypto, preferences, store } = this.#services;
        return this.#inTurn(async () => {
            if (!preferences.value.biometricEnabled || this.has(id)) return;
            // Listed first, so that no crash leaves a key that nothing would ever delete.
            this.#stored.set({ saltById: { ...this.#stored.value.saltById, [id]: lock.salt } });
            await store.flush();
            await biometrics.keep(nameOf(id), crypto.toBase64(lock.bits)).catch(() => this.#delete(id));
        });
    }

    /** The key's bits, after one prompt. Null if that is cancelled or the key is gone. */
    async recall(id) {
        const { biometrics, crypto } = this.#services;
        const kept = await this.#inTurn(() => biometrics.recall(nameOf(id))).catch(() => undefined);
        if (kept === null) await this.forget(id);
        return kept ? crypto.fromBase64(kept) : null;
    }

    forget(id) {
        return this.#inTurn(() => this.#delete(id));
    }

    /** Secure storage shows one prompt at a time. */
    #inTurn(task) {
        return this.#enqueue('keychain', task);
    }

    /** If secure storage refuses, the key stays listed and is deleted at a later try. */
    async #delete(id) {
        const [{ status }] = await Promise.allSettled([this.#services.biometrics.forget(nameOf(id))]);
        const { [id]: forgotten, ...saltById } = this.#stored.value.saltById;
        if (status === 'fulfilled') this.#stored.set({ saltById });
    }

    #dropStale() {
        const ids = Object.keys(this.#stored.value.saltById);
        return Promise.all(ids.map((id) => this.#inTurn(() => this.has(id) || this.#delete(id))));
    }
}
