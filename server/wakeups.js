import pg from 'pg';
import { connectionSettings } from './database.js';

const CHANNEL = 'bareleaf_changes';
const RECONNECT_MS = 500;
const NOTIFY_EVERY_MS = 10;

/** Wakes the pulls that wait on a notebook, in this process at once and in the others through LISTEN and NOTIFY. */
export class Wakeups {
    closed = false;
    #url;
    #client = null;
    /** pg deprecates concurrent queries on one client, so each waits for this. */
    #lastQuery = null;
    #watchers = new Map();
    #toNotify = new Set();
    #notifyTimer = null;
    #reconnectTimer = null;

    constructor(url) {
        this.#url = url;
    }

    /** Listens, and connects again whenever the connection is lost. */
    async listen() {
        const client = (this.#client = new pg.Client(connectionSettings(this.#url)));
        const reconnect = () => {
            if (this.#client !== client || this.closed) return;
            this.#client = null;
            client.end();
            this.#reconnectTimer = setTimeout(() => this.listen(), RECONNECT_MS);
        };
        client.on('error', reconnect).on('end', reconnect);
        client.on('notification', ({ processId, payload }) => processId !== client.processID && this.#wake(payload));
        try {
            this.#lastQuery = client.connect().then(() => client.query(`LISTEN ${CHANNEL}`));
            await this.#lastQuery;
            // Changes made while nothing was listening went unannounced.
            this.#wakeAll();
        } catch {
            reconnect();
        }
    }

    /** Calls `wake` at each change to a notebook, and returns the function that stops that. */
    watch(notebook, wake) {
        const watchers = this.#watchers.get(notebook) ?? new Set();
        this.#watchers.set(notebook, watchers.add(wake));
        return () => watchers.delete(wake) && watchers.size === 0 && this.#watchers.delete(notebook);
    }

    /** Call after the commit: a NOTIFY inside the write's transaction would put every write behind one lock. */
    announce(notebook) {
        this.#wake(notebook);
        this.#toNotify.add(notebook);
        this.#notifyTimer ??= setTimeout(() => this.#notify(), NOTIFY_EVERY_MS);
    }

    async close() {
        this.closed = true;
        clearTimeout(this.#reconnectTimer);
        this.#wakeAll();
        await this.#notify();
        await this.#client?.end();
    }

    async #notify() {
        clearTimeout(this.#notifyTimer);
        this.#notifyTimer = null;
        const notebooks = [...this.#toNotify];
        this.#toNotify.clear();
        if (notebooks.length === 0) return;
        const sendNotices = () => this.#client?.query('SELECT pg_notify($1, unnest($2::text[]))', [CHANNEL, notebooks]);
        this.#lastQuery = this.#lastQuery.then(sendNotices, sendNotices);
        // A lost notice only delays: every pull looks again when its wait ends.
        await Promise.allSettled([this.#lastQuery]);
    }

    #wake(notebook) {
        for (const wake of this.#watchers.get(notebook) ?? []) wake();
    }

    #wakeAll() {
        for (const notebook of this.#watchers.keys()) this.#wake(notebook);
    }
}
