import { UserFacingError } from '../../core/errors.js';

const PAGE_RECORDS = 1000;

/**
 * The sync server in memory. Its switches:
 *   failWith   a UserFacingError's code, with which every call fails
 *   conflict   a record that the next push meets
 *   around     wraps each pull and push as `(send, kind, token)`, to delay, drop or repeat it
 */
export class MemoryCloud {
    failWith = null;
    conflict = null;
    around = (send) => send();
    requests = [];
    #state = { notebooks: new Map(), devices: new Map() };
    #tokens = 0;
    #waiting = new Set();

    backUp() {
        return structuredClone(this.#state);
    }

    restore(backup) {
        this.#state = structuredClone(backup);
        this.#wake();
    }

    async createNotebook(address, secret) {
        if (!this.#state.notebooks.has(secret)) this.#state.notebooks.set(secret, { revision: 0, records: new Map() });
        return this.addDevice(address, secret);
    }

    async addDevice(address, secret) {
        this.#begin('token');
        if (!this.#state.notebooks.has(secret)) throw new UserFacingError('no-notebook', 'No such notebook');
        const token = `token-${++this.#tokens}`;
        this.#state.devices.set(token, { secret, told: 0 });
        return token;
    }

    async erase(address, token) {
        this.#begin('erase');
        this.#state.notebooks.delete(this.#admit(token, 0).device.secret);
        this.#wake();
    }

    connect(address, token, { seen, signal: ownSignal }) {
        const exchange = async (kind, send, heardIn) => {
            if (ownSignal?.aborted) throw new UserFacingError('offline', 'Stopped');
            const seenWhenSent = seen;
            const reply = await this.around(async () => send(seenWhenSent), kind, token);
            seen = Math.max(seen, heardIn(reply) ?? 0);
            return reply;
        };
        return {
            pull: (since, options) =>
                exchange(
                    'pull',
                    (sent) => this.#pull(token, sent, since, options),
                    (page) => page.revision,
                ),
            push: (record, base) =>
                exchange(
                    'push',
                    (sent) => this.#push(token, sent, record, base),
                    (reply) => (reply.record ?? reply).revision,
                ),
        };
    }

    #begin(kind) {
        this.requests.push(kind);
        if (this.failWith) throw new UserFacingError(this.failWith, 'The cloud notebook is full.');
    }

    #admit(token, seen) {
        const device = this.#state.devices.get(token);
        const notebook = this.#state.notebooks.get(device?.secret);
        if (!notebook || seen > device.told) throw new UserFacingError('token', 'Get a new token');
        return { device, notebook, tell: (revision = 0) => (device.told = Math.max(device.told, revision)) };
    }

    #wake() {
        for (const wake of this.#waiting) wake();
        this.#waiting.clear();
    }

    async #pull(token, seen, since, { wait, signal } = {}) {
        this.#begin('pull');
        const look = () => {
            const { notebook, tell } = this.#admit(token, Math.max(seen, since));
            const newer = [...notebook.records.values()].filter(({ revision }) => revision > since);
            const records = newer.sort((a, b) => a.revision - b.revision).slice(0, PAGE_RECORDS);
            const revision = records.at(-1)?.revision ?? since;
            tell(revision);
            return { records, revision, more: newer.length > records.length };
        };
        const page = look();
        if (!wait || page.records.length > 0) return page;
        await new Promise((resolve, reject) => {
            const abort = () => reject(new UserFacingError('offline', 'Stopped'));
            signal?.addEventListener('abort', abort);
            this.#waiting.add(() => resolve(signal?.removeEventListener('abort', abort)));
        });
        return look();
    }

    #push(token, seen, { id, deleted, payload }, base) {
        this.#begin('push');
        const { notebook, tell } = this.#admit(token, seen);
        const stored = this.conflict ?? notebook.records.get(id) ?? null;
        const isForced = this.conflict !== null;
        this.conflict = null;
        tell(stored?.revision);
        if (stored?.payload === payload && base < stored.revision) return { revision: stored.revision };
        if (isForced || base !== (stored?.revision ?? 0)) return { conflict: true, record: stored };
        notebook.records.set(id, { id, revision: ++notebook.revision, deleted, payload });
        this.#wake();
        tell(notebook.revision);
        return { revision: notebook.revision };
    }
}
