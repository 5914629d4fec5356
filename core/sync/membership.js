import * as v from 'valibot';
import { createPacer, isTime } from '../clock.js';
import { UserFacingError } from '../errors.js';
import { parseJson } from '../json.js';
import { utf8 } from '../lock/cipher.js';
import { createQueue, inBatches } from '../queue.js';
import { readAddress } from './address.js';
import { SIGNED_OUT } from './http_errors.js';
import { createSyncKey, readSyncKey } from './sync_key.js';

const SECRET_NAME = 'sync';
const Credentials = v.object({ address: v.string(), key: v.string(), token: v.optional(v.string()) });

/** This device's membership of a cloud notebook: its key and token in secure storage, and its sync settings. */
export class Membership {
    #dependencies;
    #enqueue = createQueue();

    constructor({ settings, secrets, cloud, crypto, clock, notebook, changeTracker }) {
        this.#dependencies = { secrets, cloud, crypto, clock, notebook, changeTracker };
        this.state = settings.openSetting('sync', {
            enabled: [v.boolean(), false],
            address: [v.string(), ''],
            tokenHash: [v.string(), ''],
            cursor: [v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0],
            skipped: [v.array(v.string()), []],
            skippedBy: [v.string(), ''],
            lastSyncAt: [v.custom(isTime), null],
        });
    }

    /** True from joining until leaving, also while sync is switched off. */
    get hasJoined() {
        return this.state.value.enabled || this.state.value.tokenHash !== '';
    }

    /** Returns `{ address, key, token }`, or null. They can outlive a reinstall. */
    async readCredentials() {
        const stored = parseJson(await this.#dependencies.secrets.read(SECRET_NAME));
        return v.is(Credentials, stored) ? stored : null;
    }

    /** Makes a new cloud notebook, and returns its key. */
    async start(address) {
        return this.#enrol('createNotebook', address, await createSyncKey(this.#dependencies.crypto));
    }

    join(address, key) {
        return this.#enrol('addDevice', address, key);
    }

    /** Returns `{ address, token, cipherKey }` for a connection. The server no longer takes `rejectedToken`. */
    authorize(rejectedToken) {
        return this.#serialize(async () => {
            const { crypto } = this.#dependencies;
            const access = await this.#getAccess(rejectedToken);
            const tokenHash = crypto.toBase64(
                new Uint8Array(await crypto.subtle.digest('SHA-256', utf8(access.token))),
            );
            if (tokenHash !== this.state.value.tokenHash) await this.#forgetRevisions(tokenHash);
            return access;
        });
    }

    leave() {
        return this.#serialize(async () => {
            await this.state.commit({ enabled: false, tokenHash: '', skipped: [], lastSyncAt: null });
            await this.#dependencies.secrets.remove(SECRET_NAME);
        });
    }

    async erase() {
        const { cloud } = this.#dependencies;
        const requestErase = async (rejectedToken) => {
            const { address, token } = await this.#serialize(() => this.#getAccess(rejectedToken));
            await cloud.erase(address, token).catch((error) => {
                if (error.code !== 'token' || rejectedToken) throw new UserFacingError('not-erased', error.message);
                return requestErase(token);
            });
        };
        await requestErase().catch((error) => {
            if (error.code !== 'no-notebook') throw error;
        });
        await this.leave();
    }

    #serialize(task) {
        return this.#enqueue('membership', task);
    }

    #storeCredentials(credentials) {
        return this.#dependencies.secrets.write(SECRET_NAME, JSON.stringify(credentials));
    }

    #enrol(method, typedAddress, typedKey) {
        return this.#serialize(async () => {
            const { crypto, cloud } = this.#dependencies;
            const address = readAddress(typedAddress);
            const { spelling: key, secret } = await readSyncKey(crypto, typedKey);
            await this.#storeCredentials({ address, key, token: await cloud[method](address, secret) });
            await this.state.commit({ enabled: true, address });
            return key;
        });
    }

    async #getAccess(rejectedToken) {
        const { crypto, cloud } = this.#dependencies;
        const credentials = await this.readCredentials();
        if (!credentials) throw new UserFacingError('no-key', SIGNED_OUT);
        const { secret, cipherKey } = await readSyncKey(crypto, credentials.key);
        if (!credentials.token || credentials.token === rejectedToken) {
            credentials.token = await cloud.addDevice(credentials.address, secret);
            await this.#storeCredentials(credentials);
        }
        return { address: credentials.address, token: credentials.token, cipherKey };
    }

    /** Under a new token no old revision means anything. Its hash is stored last, so a crash only repeats this. */
    async #forgetRevisions(tokenHash) {
        const { notebook, changeTracker, clock } = this.#dependencies;
        const yieldIfDue = createPacer(clock);
        const forgetRevision = (transaction) => changeTracker.forgetRevision(transaction);
        const summaries = [...notebook.summaries.values()].filter(({ sync }) => sync.revision !== undefined);
        for (const batch of inBatches(summaries, { count: 256 })) {
            await Promise.all(batch.map(({ id }) => notebook.update(id, forgetRevision, { withNote: false })));
            await yieldIfDue();
        }
        await this.state.commit({ cursor: 0, skipped: [], tokenHash });
    }
}
