import { inBatches } from '../queue.js';
import { READ_BATCH_LIMITS } from './notebook.js';

/** How long a device waits for the locked entries of the device that locked the journal, before it locks its own. */
const LOCKED_ENTRIES_TIMEOUT_MS = 15_000;

/** The work that no screen waits for. A task that fails is logged, and runs again at its next occasion. */
export class Maintenance {
    /** Resolves once the tasks that follow a launch have run. */
    launchTasks;
    #dependencies;
    #cancelJournalTask = null;

    constructor({
        notebook,
        loader,
        versions,
        journalLock,
        deletedNotes,
        biometricKeys,
        sessions,
        clock,
        diagnostics,
    }) {
        this.#dependencies = {
            notebook,
            loader,
            versions,
            journalLock,
            deletedNotes,
            biometricKeys,
            clock,
            diagnostics,
        };
        this.launchTasks = this.#runLaunchTasks();
        notebook.subscribe(({ summary, previous }) => {
            if (summary.hasPlaintextVersions && previous && !previous.hasPlaintextVersions)
                versions.encryptInBackground(summary.id);
        });
        let { isForeground } = sessions;
        sessions.subscribe(() => {
            if (isForeground === sessions.isForeground) return;
            isForeground = sessions.isForeground;
            if (isForeground) this.#runTask(() => deletedNotes.eraseExpiredNotes());
            else this.#runTask(() => sessions.saveAll().then(() => loader.cacheFirstRows()));
        });
    }

    runAfterPull() {
        const { journalLock, clock } = this.#dependencies;
        this.#cancelJournalTask?.();
        if (journalLock.isEnabled) {
            this.#cancelJournalTask = clock.after(LOCKED_ENTRIES_TIMEOUT_MS, () =>
                this.#runTask(() => journalLock.lockRemainingEntries()),
            );
        }
        return this.lockChangedEntries();
    }

    lockChangedEntries() {
        return this.#runTask(() => this.#dependencies.journalLock.lockChangedEntries());
    }

    async #runTask(task) {
        await task().catch((error) => this.#dependencies.diagnostics.recordError('maintenance', error));
    }

    async #runLaunchTasks() {
        const { notebook, loader, versions, journalLock, deletedNotes, biometricKeys, clock } = this.#dependencies;
        await notebook.loaded;
        await new Promise((resolve) => clock.after(0, resolve));
        for (const { id, hasPlaintextVersions } of notebook.summaries.values()) {
            if (hasPlaintextVersions) await versions.encryptInBackground(id);
        }
        await this.#runTask(() => journalLock.lockRemainingEntries());
        await this.#runTask(() => this.#verifyRecentNotes());
        await this.#runTask(() => deletedNotes.eraseExpiredNotes());
        await this.#runTask(() => biometricKeys.deleteStaleKeys());
        await this.#runTask(() => loader.cacheFirstRows());
    }

    /** Reads one batch from the top of the list, so that damage there is reported before the writer meets it. */
    #verifyRecentNotes() {
        const { notebook } = this.#dependencies;
        const [summaries = []] = inBatches(notebook.listSummaries(), READ_BATCH_LIMITS);
        return notebook.readNotes(summaries, () => {});
    }
}
