import { Observable } from '../observable.js';
import { Engine } from './engine.js';
import { Membership } from './membership.js';
import { encryptPayload, openPayload } from './payload.js';

const WAIT_SECONDS = 25;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 20_000;
const STATUS_BY_CODE = { offline: 'offline', 'no-key': 'signed-out', 'no-notebook': 'signed-out' };

/** Decides when the engine runs, and says how sync stands. Nothing is sent while it is off. */
export class Sync extends Observable {
    /** `{ pending, reason }` by id, for notes that the server won't take as they are. */
    refused = new Map();
    /** `{ received }` or `{ sent, total }` while records are moving. */
    progress = null;
    #services;
    /** The current run: `{ controller, listening, engine, pushing, pushAgain, cancelWait }`. */
    #run = null;
    #trouble = null;
    #failures = 0;
    #rejectedToken = null;
    #cancelRetry = null;
    #isForeground = true;
    #syncedAt = null;

    constructor(services) {
        super();
        this.#services = services;
        this.membership = new Membership(services);
        this.state = this.membership.state;
        services.notebook.subscribe(({ card }) => card.local.pending && this.#afterSave());
    }

    /** 'off', 'syncing', 'synced', 'offline', 'unavailable' or 'signed-out'. */
    get status() {
        if (!this.state.value.enabled) return 'off';
        const run = this.#run;
        return (
            this.#trouble ??
            (run?.engine && !run.pushing && !this.progress && run.engine.waiting.size === 0 ? 'synced' : 'syncing')
        );
    }

    get lastSyncAt() {
        return this.#syncedAt ?? this.state.value.lastSyncAt;
    }

    get pendingCount() {
        return [...this.#services.notebook.summaries.values()].filter((card) => card.local.pending).length;
    }

    /** Starts a new cloud notebook, and returns its key. */
    start(address) {
        return this.#changeMembership(() => this.membership.start(address));
    }

    join(address, key) {
        return this.#changeMembership(() => this.membership.join(address, key));
    }

    leave() {
        return this.#changeMembership(() => this.membership.leave());
    }

    erase() {
        return this.#changeMembership(() => this.membership.erase());
    }

    setEnabled(enabled) {
        this.state.set({ enabled });
        this.#trouble = null;
        this.refresh();
    }

    /** In the background a last save may still go out, but nothing waits on the server or tries again. */
    setForeground(isForeground) {
        if (isForeground === this.#isForeground) return;
        this.#isForeground = isForeground;
        this.#cancelRetry?.();
        if (isForeground) this.refresh();
        else this.#run?.listening.abort();
    }

    /** Runs afresh, refused notes included. Resolves once the device has caught up, or failed to. */
    refresh() {
        this.refused.clear();
        this.#failures = 0;
        return this.#restart();
    }

    stop() {
        this.#cancelRetry?.();
        this.#run?.cancelWait?.();
        this.#run?.controller.abort();
        this.#run?.listening.abort();
        this.#run = this.progress = null;
    }

    async #changeMembership(change) {
        this.stop();
        try {
            const result = await change();
            this.#trouble = this.#syncedAt = null;
            return result;
        } finally {
            this.refresh();
        }
    }

    async #restart() {
        this.stop();
        if (!this.state.value.enabled) return this.emit();
        const run = (this.#run = { controller: new AbortController(), listening: new AbortController() });
        this.emit();
        try {
            const engine = await this.#connect(run);
            await engine.pull();
            if (run !== this.#run) return;
            this.#trouble = null;
            run.engine = engine;
            await this.#push(run);
            if (run === this.#run) this.state.set({ lastSyncAt: this.#syncedAt });
            this.#listen(run).catch((error) => this.#fail(run, error));
        } catch (error) {
            await this.#fail(run, error);
        }
    }

    async #connect(run) {
        const { notebook, store, clock, crypto, cloud, busyFor, appVersion } = this.#services;
        const { address, token, cipherKey } = await this.membership.admit(this.#rejectedToken);
        const { state, refused } = this;
        const { signal } = run.controller;
        let seen = state.value.cursor;
        for (const { local } of notebook.summaries.values()) seen = Math.max(seen, local.revision ?? 0);
        const codec = {
            encrypt: (id, noteJson) => encryptPayload(crypto, cipherKey, id, noteJson),
            open: (record) => openPayload(crypto, cipherKey, record),
        };
        const onProgress = (progress) => {
            if (run === this.#run) this.progress = progress;
            this.emit();
        };
        run.token = token;
        const remote = cloud.connect(address, token, { seen, signal });
        return new Engine({
            notebook,
            store,
            clock,
            state,
            remote,
            codec,
            busyFor,
            refused,
            signal,
            appVersion,
            onProgress,
        });
    }

    async #listen(run) {
        const { clock } = this.#services;
        const { signal } = run.listening;
        while (this.#isForeground && !signal.aborted) {
            const askedAt = clock.elapsed();
            const received = await run.engine.pull({ wait: WAIT_SECONDS, signal }).catch((error) => {
                if (!signal.aborted) throw error;
            });
            this.#pushSoon(run);
            // Whatever stands in front of the server, an idle device never asks in a tight loop.
            if (received === 0 && clock.elapsed() - askedAt < FIRST_RETRY_MS) {
                await new Promise((resolve) => clock.after(FIRST_RETRY_MS, resolve));
            }
        }
    }

    #afterSave() {
        if (this.#run) this.#pushSoon(this.#run);
        else if (this.#trouble === 'offline') this.#restart();
    }

    #pushSoon(run) {
        run.pushAgain = true;
        if (run === this.#run && run.engine && !run.pushing) this.#push(run).catch((error) => this.#fail(run, error));
    }

    async #push(run) {
        const { clock, busyFor } = this.#services;
        run.pushing = true;
        this.emit();
        do {
            run.pushAgain = false;
            await run.engine.push();
        } while (run.pushAgain && run === this.#run);
        run.pushing = false;
        if (run !== this.#run) return;
        run.cancelWait?.();
        const waits = [...run.engine.waiting.keys()].map(busyFor);
        if (waits.length > 0) run.cancelWait = clock.after(Math.min(...waits) + 1, () => this.#pushSoon(run));
        this.progress = null;
        this.#failures = 0;
        this.#syncedAt = clock.now();
        this.emit();
    }

    async #fail(run, error) {
        if (run !== this.#run) return;
        this.stop();
        const isFirstFailure = this.#failures++ === 0;
        if (error.code === 'token') {
            this.#rejectedToken = run.token;
            if (isFirstFailure) return this.#restart();
        }
        this.#trouble = STATUS_BY_CODE[error.code] ?? 'unavailable';
        if (this.#isForeground && this.#trouble !== 'signed-out') {
            const { clock, crypto } = this.#services;
            const jitter = 0.5 + crypto.randomBytes(1)[0] / 512;
            const delay = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (this.#failures - 1)) * jitter;
            this.#cancelRetry = clock.after(delay, () => this.#restart());
        }
        this.emit();
    }
}
