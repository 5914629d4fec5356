import * as v from 'valibot';
import { createPacer } from '../clock.js';
import { utf8 } from '../lock/cipher.js';
import { parseJson } from '../notebook/layout.js';
import { StoredValue } from '../notebook/stored_value.js';
import { createQueue, inBatches } from '../queue.js';
import { UserFacingError } from '../errors.js';
import { readAddress } from './address.js';
import { SIGNED_OUT } from './http.js';
import { createSyncKey, readSyncKey } from './sync_key.js';

const SECRET_NAME = 'sync';
const Credentials = v.object({ address: v.string(), key: v.string(), token: v.optional(v.string()) });

/** This device's place in a cloud notebook: its key and token in secure storage, and its sync state in the store. */
export class Membership {
    #services;
    #enqueue = createQueue();

    constructor(services) {
        this.#services = services;
        this.state = new StoredValue(services.store, 'sync', {
            enabled: [v.boolean(), false],
            address: [v.string(), ''],
            tokenHash: [v.string(), ''],
            cursor: [v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0],
            skipped: [v.array(v.string()), []],
            skippedBy: [v.string(), ''],
            lastSyncAt: [v.number(), null],
        });
    }

    /** `{ address, key, token }`, or null. They can outlive a reinstall. */
    async credentials() {
        const stored = parseJson(await this.#services.secrets.read(SECRET_NAME));
        return v.is(Credentials, stored) ? stored : null;
    }

    /** Makes a new cloud notebook, and returns its key. */
    async start(address) {
        return this.#enrol('createNotebook', address, await createSyncKey(this.#services.crypto));
    }

    join(address, key) {
        return this.#enrol('addDevice', address, key);
    }

    /** What the engine needs: `{ address, token, cipherKey }`. `rejected` is a token that the server no longer takes. */
    admit(rejected) {
        return this.#inTurn(async () => {
            const { crypto } = this.#services;
            const pass = await this.#pass(rejected);
            const tokenHash = crypto.toBase64(new Uint8Array(await crypto.subtle.digest('SHA-256', utf8(pass.token))));
            if (tokenHash !== this.state.value.tokenHash) await this.#startOver(tokenHash);
            return pass;
        });
    }

    leave() {
        return this.#inTurn(async () => {
            await this.#services.secrets.remove(SECRET_NAME);
            this.state.set({ enabled: false, tokenHash: '', skipped: [], lastSyncAt: null });
        });
    }

    async erase() {
        const { cloud } = this.#services;
        const attempt = async (rejected) => {
            const { address, token } = await this.#inTurn(() => this.#pass(rejected));
            await cloud.erase(address, token).catch((error) => {
                if (error.code !== 'token' || rejected) throw new UserFacingError('not-erased', error.message);
                return attempt(token);
            });
        };
        await attempt().catch((error) => {
            if (error.code !== 'no-notebook') throw error;
        });
        await this.leave();
    }

    #inTurn(task) {
        return this.#enqueue('membership', task);
    }

    #keep(credentials) {
        return this.#services.secrets.write(SECRET_NAME, JSON.stringify(credentials));
    }

    #enrol(method, typedAddress, typedKey) {
        return this.#inTurn(async () => {
            const address = readAddress(typedAddress);
            const { spelling: key, secret } = await readSyncKey(this.#services.crypto, typedKey);
            await this.#keep({ address, key, token: await this.#services.cloud[method](address, secret) });
            this.state.set({ enabled: true, address });
            return key;
        });
    }

    async #pass(rejected) {
        const credentials = await this.credentials();
        if (!credentials) throw new UserFacingError('no-key', SIGNED_OUT);
        const { secret, cipherKey } = await readSyncKey(this.#services.crypto, credentials.key);
        if (!credentials.token || credentials.token === rejected) {
            credentials.token = await this.#services.cloud.addDevice(credentials.address, secret);
            await this.#keep(credentials);
        }
        return { address: credentials.address, token: credentials.token, cipherKey };
    }

    /** Under a new token no old revision means anything. Its hash is stored last, so a crash only repeats this. */
    async #startOver(tokenHash) {
        const { notebook, clock } = this.#services;
        const pause = createPacer(clock);
        const forget = ({ local }) =>
            Object.assign(local, { revision: undefined, pending: local.pending ?? true, unsent: true });
        const stale = [...notebook.summaries.values()].filter(({ local }) => local.revision || !local.unsent);
        for (const cards of inBatches(stale, { count: 256 })) {
            await Promise.all(cards.map(({ id }) => notebook.update(id, forget, { withNote: false })));
            await pause();
        }
        this.state.set({ cursor: 0, skipped: [], tokenHash });
    }
}
