import { getUserMessage } from '../errors.js';
import { Observable } from '../observable.js';

const LONG_POLL_SECONDS = 25;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 20_000;
const MINUTE_MS = 60_000;
const STATUS_BY_ERROR_CODE = { offline: 'offline', 'no-key': 'signed-out', 'no-notebook': 'signed-out' };

/** Decides when the engine runs, and reports the status. Nothing is sent while sync is off. */
export class Sync extends Observable {
    /** `{ received }` or `{ sent, total }` while records are moving. */
    progress = null;
    /** `{ status, code, message }` from a failure until the next successful pull, and otherwise null. */
    failure = null;
    #dependencies;
    /** The current run: a connection from the engine, its abort controllers, and what is under way on it. */
    #run = null;
    #failureCount = 0;
    #rejectedToken = null;
    #cancelRetry = null;
    #isForeground = true;

    /** `afterPull()` runs between taking in records and the push that follows. */
    constructor({ engine, membership, notebook, clock, crypto, diagnostics, afterPull }) {
        super();
        this.#dependencies = { engine, notebook, clock, crypto, diagnostics, afterPull };
        this.membership = membership;
        this.state = membership.state;
        this.rejections = engine.rejections;
        notebook.subscribe((event) => this.#handleNoteChange(event));
    }

    /** 'off', 'syncing', 'synced', 'incomplete' (some notes can't be sent or read), 'offline', 'unavailable' or 'signed-out'. */
    get status() {
        if (!this.state.value.enabled) return 'off';
        if (this.failure) return this.failure.status;
        const run = this.#run;
        if (!run?.hasPulled || run.isPushScheduled || run.pushCount > 0 || this.progress) return 'syncing';
        return this.pendingCount > 0 || run.puller.skippedIds.size > 0 ? 'incomplete' : 'synced';
    }

    get pendingCount() {
        return this.#dependencies.notebook.pendingIds.size;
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
        this.failure = null;
        return this.refresh();
    }

    /** In the background a last save may still go out, but nothing waits on the server or retries. */
    setForeground(isForeground) {
        if (isForeground === this.#isForeground) return;
        this.#isForeground = isForeground;
        this.#cancelRetry?.();
        if (isForeground) this.refresh();
        else this.#run?.pollController.abort();
    }

    /** Pulls and pushes now, rejected notes included. Resolves once the device has caught up, or failed to. */
    refresh() {
        this.rejections.clear();
        this.#failureCount = 0;
        const run = this.#run;
        // A long upload is not thrown away.
        const keepsConnection = this.state.value.enabled && run?.pusher?.isPushingLargeNotes;
        return keepsConnection ? this.#guard(run, () => this.#catchUp(run)) : this.#restart();
    }

    stop() {
        this.#cancelRetry?.();
        this.#run?.controller.abort();
        this.#run?.pollController.abort();
        this.#run = this.progress = null;
    }

    async #changeMembership(change) {
        this.stop();
        try {
            const result = await change();
            this.failure = null;
            return result;
        } finally {
            this.refresh();
        }
    }

    #handleNoteChange({ summary, previous }) {
        const needsRepair = this.#dependencies.engine.canRepair(summary);
        if (!summary.isPending && !needsRepair) return;
        if (this.#run) {
            this.#run.needsRepair ||= needsRepair;
            this.#requestPush(this.#run);
        } else if (this.failure?.status === 'offline') {
            this.#restart();
        } else if (!previous?.isPending) {
            this.emit();
        }
    }

    async #restart() {
        this.stop();
        if (!this.state.value.enabled) return this.emit();
        const run = {
            controller: new AbortController(),
            pollController: new AbortController(),
            pushCount: 0,
            needsRepair: true,
        };
        this.#run = run;
        this.emit();
        const onProgress = (progress) => {
            if (run === this.#run) this.progress = progress;
            this.emit();
        };
        await this.#guard(run, async () => {
            const options = { rejectedToken: this.#rejectedToken, signal: run.controller.signal, onProgress };
            Object.assign(run, await this.#dependencies.engine.connect(options));
            await this.#catchUp(run);
        });
    }

    #guard(run, task) {
        return task().catch((error) => this.#handleFailure(run, error));
    }

    async #catchUp(run) {
        run.pollController.abort();
        const { signal } = (run.pollController = new AbortController());
        await this.#pull(run);
        if (run !== this.#run) return;
        if (!run.puller.storeError) this.failure = null;
        run.hasPulled = true;
        // Polling starts after the small notes are sent, or it would download each of them again.
        await this.#push(run, () => void this.#guard(run, () => this.#poll(run, signal)));
    }

    async #pull(run, options) {
        const receivedCount = await run.puller.pullChanges(options);
        if (receivedCount > 0) await this.#dependencies.afterPull();
        return receivedCount;
    }

    async #poll(run, signal) {
        const { clock } = this.#dependencies;
        while (run === this.#run && this.#isForeground && !signal.aborted) {
            const startTime = clock.elapsed();
            const receivedCount = await this.#pull(run, { wait: LONG_POLL_SECONDS, signal }).catch((error) => {
                if (!signal.aborted) throw error;
            });
            this.#requestPush(run);
            // Whatever proxy stands before the server, an idle device never polls in a tight loop.
            if (receivedCount === 0 && clock.elapsed() - startTime < MIN_RETRY_DELAY_MS) {
                await new Promise((resolve) => clock.after(MIN_RETRY_DELAY_MS, resolve));
            }
        }
    }

    /** The requests of notes that were stored together become one push. */
    #requestPush(run) {
        if (run !== this.#run || !run.hasPulled || run.isPushScheduled) return;
        run.isPushScheduled = true;
        queueMicrotask(() => {
            run.isPushScheduled = false;
            this.#guard(run, () => this.#push(run));
        });
    }

    /** Calls may overlap, and the last to finish completes the sync. */
    async #push(run, afterSmallNotes) {
        const { puller, pusher, needsRepair } = run;
        run.needsRepair = false;
        if (run.pushCount++ === 0) this.emit();
        if (needsRepair) await this.#dependencies.engine.repairNotes(puller);
        await pusher.pushChanges('small');
        afterSmallNotes?.();
        await pusher.pushChanges('large');
        if (--run.pushCount > 0 || run !== this.#run) return;
        if (puller.storeError) throw puller.storeError;
        this.progress = null;
        this.#failureCount = 0;
        this.#recordSyncTime();
        this.emit();
    }

    /** The time is shown to the minute, so it is stored once a minute, and never set back. */
    #recordSyncTime() {
        const now = this.#dependencies.clock.now();
        if (Math.floor(now / MINUTE_MS) > Math.floor(this.state.value.lastSyncAt / MINUTE_MS))
            this.state.set({ lastSyncAt: now });
    }

    async #handleFailure(run, error) {
        if (run !== this.#run) return;
        const { clock, crypto, diagnostics } = this.#dependencies;
        this.stop();
        const isFirstFailure = this.#failureCount++ === 0;
        if (error.code === 'token') {
            this.#rejectedToken = run.token;
            if (isFirstFailure) return this.#restart();
        }
        const status = STATUS_BY_ERROR_CODE[error.code] ?? 'unavailable';
        this.failure = {
            status,
            code: error.code,
            message: getUserMessage(error, 'Something went wrong in Bareleaf.'),
        };
        diagnostics.recordError('sync', error);
        if (this.#isForeground && status !== 'signed-out') {
            const jitter = 0.5 + crypto.randomBytes(1)[0] / 512;
            const delay = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** (this.#failureCount - 1)) * jitter;
            this.#cancelRetry = clock.after(delay, () => this.#restart());
        }
        this.emit();
    }
}
