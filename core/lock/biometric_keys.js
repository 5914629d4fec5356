import * as v from 'valibot';
import { UserFacingError } from '../errors.js';
import { createQueue } from '../queue.js';

const getSecretName = (id) => `lock.${id}`;

/** Notes' password keys in secure storage, behind the biometric check. A key lasts as long as its lock and the setting. */
export class BiometricKeys {
    #dependencies;
    #setting;
    #enqueue = createQueue();

    constructor({ biometrics, crypto, diagnostics, notebook, preferences, settings }) {
        this.#dependencies = { biometrics, crypto, diagnostics, notebook, preferences };
        this.#setting = settings.openSetting('biometrics', { saltById: [v.record(v.string(), v.string()), {}] });
        notebook.subscribe(
            ({ summary }) => summary.id in this.#setting.value.saltById && this.#deleteIfStale(summary.id),
        );
    }

    /** Turning it on takes one prompt. Turning it off deletes every key. */
    async setEnabled(enabled) {
        const { biometrics, preferences } = this.#dependencies;
        if (enabled && !(await biometrics.isAvailable())) {
            throw new UserFacingError(
                'biometrics',
                'Set up a fingerprint or face unlock in this phone’s settings first.',
            );
        }
        preferences.set({ biometricEnabled: enabled && (await biometrics.confirm()) });
        await this.deleteStaleKeys();
    }

    hasKey(id) {
        const { notebook, preferences } = this.#dependencies;
        const salt = this.#setting.value.saltById[id];
        const summary = notebook.summaries.get(id);
        return preferences.value.biometricEnabled && salt !== undefined && salt === summary?.salt && !summary.isDeleted;
    }

    /** Does nothing while the setting is off. If it fails or the writer cancels the prompt, the password still works. */
    storeKey(id, { salt, bits }) {
        const { biometrics, crypto, diagnostics, preferences } = this.#dependencies;
        return this.#serialize(async () => {
            if (!preferences.value.biometricEnabled || this.hasKey(id)) return;
            try {
                // Listed first, so that no crash leaves a key that nothing would ever delete.
                await this.#setting.commit({ saltById: { ...this.#setting.value.saltById, [id]: salt } });
                await biometrics.keep(getSecretName(id), crypto.toBase64(bits));
            } catch (error) {
                diagnostics.recordError('biometrics.store', error);
                await this.#deleteKey(id);
            }
        });
    }

    /** Returns the key's bits after one prompt, or null if that is cancelled or the key is gone. */
    async readKeyBits(id) {
        const { biometrics, crypto, diagnostics } = this.#dependencies;
        const encodedBits = await this.#serialize(() => biometrics.recall(getSecretName(id))).catch((error) => {
            diagnostics.recordError('biometrics.read', error);
        });
        if (encodedBits === null) await this.deleteKey(id);
        return encodedBits ? crypto.fromBase64(encodedBits) : null;
    }

    deleteKey(id) {
        return this.#serialize(() => this.#deleteKey(id));
    }

    async deleteStaleKeys() {
        await this.#dependencies.notebook.loaded;
        await Promise.all(Object.keys(this.#setting.value.saltById).map((id) => this.#deleteIfStale(id)));
    }

    /** Secure storage shows one prompt at a time. */
    #serialize(task) {
        return this.#enqueue('keychain', task);
    }

    #deleteIfStale(id) {
        return this.#serialize(() => this.hasKey(id) || this.#deleteKey(id));
    }

    /** If secure storage fails, the key stays listed, and is deleted at a later attempt. */
    async #deleteKey(id) {
        const { biometrics, diagnostics } = this.#dependencies;
        try {
            await biometrics.forget(getSecretName(id));
            const { [id]: deletedSalt, ...saltById } = this.#setting.value.saltById;
            if (deletedSalt) this.#setting.set({ saltById });
        } catch (error) {
            diagnostics.recordError('biometrics.delete', error);
        }
    }
}
