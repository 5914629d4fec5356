import { createPacer } from '../clock.js';
import { UserFacingError } from '../errors.js';
import { createQueue } from '../queue.js';
import { Puller } from './puller.js';
import { Pusher } from './pusher.js';

/** Opens connections to the cloud notebook, and remembers what must outlast one. */
export class Engine {
    /** `{ syncState, reason }` by id, for notes that the server won't take as they are. */
    rejections = new Map();
    #dependencies;
    #enqueue = createQueue();
    #refetchedIds = new Set();

    constructor({ notebook, merger, changeTracker, membership, cloud, crypto, clock, diagnostics, appVersion }) {
        this.#dependencies = {
            notebook,
            merger,
            changeTracker,
            membership,
            cloud,
            crypto,
            clock,
            diagnostics,
            appVersion,
        };
    }

    /** Returns `{ token, puller, pusher }`, which work until `signal` aborts. */
    async connect({ rejectedToken, signal, onProgress }) {
        const { notebook, membership, cloud, clock } = this.#dependencies;
        await notebook.loaded;
        const { address, token, cipherKey } = await membership.authorize(rejectedToken);
        const { state } = membership;
        let seen = state.value.cursor;
        for (const { sync } of notebook.summaries.values()) seen = Math.max(seen, sync.revision ?? 0);

        const yieldIfDue = createPacer(clock);
        async function yieldOrAbort() {
            await yieldIfDue();
            if (signal.aborted) throw new UserFacingError('stopped', 'Sync was stopped.');
        }
        const connection = {
            remote: cloud.connect(address, token, { seen, signal }),
            cipherKey,
            signal,
            yieldOrAbort,
            onProgress,
        };
        const puller = new Puller({ ...this.#dependencies, state, connection });
        return {
            token,
            puller,
            pusher: new Pusher({ ...this.#dependencies, puller, rejections: this.rejections, connection }),
        };
    }

    /** Returns whether the server may have a good copy of a note that is damaged here, or was deleted as damaged. */
    canRepair({ id, isDamaged, sync }) {
        if (this.#refetchedIds.has(id)) return false;
        if (sync.revision === undefined) return Boolean(isDamaged) && sync.status === 'unverified';
        return Boolean(isDamaged) || this.#dependencies.changeTracker.isLocalOnly(sync);
    }

    /** Fetches those copies, each at most once a launch. */
    repairNotes(puller) {
        return this.#enqueue('repair', () => this.#refetchNotes(puller));
    }

    async #refetchNotes(puller) {
        const summaries = [...this.#dependencies.notebook.summaries.values()].filter((summary) =>
            this.canRepair(summary),
        );
        if (summaries.length === 0) return;
        await puller.refetchRecords(summaries);
        for (const { id } of summaries) if (!puller.isBehind(id)) this.#refetchedIds.add(id);
    }
}
