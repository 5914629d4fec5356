import { createPacer } from '../clock.js';
import { inBatches } from '../queue.js';
import { FIRST_ROWS_KEY, getSummaryKey } from '../storage/keys.js';
import { createUnreadableStoreError } from '../storage/storage_error.js';
import { JOURNAL_LOCK_ID } from './note.js';
import { isValidSummary } from './note_summary.js';

const FIRST_ROW_COUNT = 24;
/** A notebook with fewer notes than this is read whole before its first rows show. */
const LARGE_NOTEBOOK_NOTE_COUNT = 200;
const SUMMARIES_PER_READ = 450;
const RETRY_DELAY_MS = 2000;

/** Returns, by note id, the set of record types that `keys` hold for it: 'note', 'summary', 'version' and so on. */
function groupRecordTypes(keys) {
    const typesById = new Map();
    for (const key of keys) {
        const [type, id] = key.split(':');
        if (!id || type === 'view') continue;
        if (typesById.has(id)) typesById.get(id).add(type);
        else typesById.set(id, new Set([type]));
    }
    return typesById;
}

/** Reads the notes' summaries into the notebook at launch. A large notebook's first rows come first, from a cache of ids. */
export class NotebookLoader {
    #dependencies;
    #storedFirstRowIds = null;

    constructor({ notebook, store, clock, diagnostics, changeTracker }) {
        this.#dependencies = { notebook, store, clock, diagnostics, changeTracker };
    }

    /** Resolves once the first rows can show. `notebook.loaded` resolves once every summary is read. */
    async loadFirstRows() {
        const { notebook, store } = this.#dependencies;
        const { value: ids } = await store.read(FIRST_ROWS_KEY, Array.isArray);
        this.#storedFirstRowIds = ids ?? null;
        const summaries = ids && (await this.#readSummaries(ids));
        const journalLock =
            ids && (await store.read(getSummaryKey(JOURNAL_LOCK_ID), (value) => this.#isValid(value, JOURNAL_LOCK_ID)));
        if (summaries?.length > 0 && summaries.every(Boolean) && ['ok', 'absent'].includes(journalLock.status)) {
            notebook.addLoadedSummaries([...summaries, journalLock.value].filter(Boolean), { isComplete: false });
            this.#loadInBackground(0);
            return;
        }
        await this.#loadAll().catch((error) => Promise.reject(createUnreadableStoreError(error)));
    }

    /** Stores which rows are first. A stale or missing cache only changes what shows while the rest is read. */
    async cacheFirstRows() {
        const { notebook, store } = this.#dependencies;
        if (!notebook.isLoaded) return;
        const summaries = notebook.listSummaries();
        const ids =
            summaries.length < LARGE_NOTEBOOK_NOTE_COUNT
                ? null
                : summaries.slice(0, FIRST_ROW_COUNT).map(({ id }) => id);
        if (String(ids) === String(this.#storedFirstRowIds)) return;
        const [{ status }] = await Promise.allSettled([store.commit([[FIRST_ROWS_KEY, ids]])]);
        if (status === 'fulfilled') this.#storedFirstRowIds = ids;
    }

    #loadInBackground(delay) {
        const { clock, diagnostics } = this.#dependencies;
        clock.after(delay, () =>
            this.#loadAll().catch((error) => {
                diagnostics.recordError('notebook.load', error);
                this.#loadInBackground(RETRY_DELAY_MS);
            }),
        );
    }

    #isValid(summary, id) {
        return isValidSummary(summary, id) && this.#dependencies.changeTracker.isValidState(summary.sync);
    }

    async #readSummaries(ids) {
        const isValid = (summary, index) => this.#isValid(summary, ids[index]);
        return (await this.#dependencies.store.readMany(ids.map(getSummaryKey), isValid)).map(({ value }) => value);
    }

    async #loadAll() {
        const { notebook, store, clock } = this.#dependencies;
        const typesById = groupRecordTypes(await store.listKeys());
        const yieldIfDue = createPacer(clock);
        const summaries = [];
        const unloadedIds = [...typesById.keys()].filter((id) => !notebook.summaries.has(id));
        for (const ids of inBatches(unloadedIds, { count: SUMMARIES_PER_READ })) {
            const storedSummaries = await this.#readSummaries(ids);
            for (let index = 0; index < ids.length; index++) {
                const types = typesById.get(ids[index]);
                const summary =
                    storedSummaries[index] ??
                    (await notebook.rebuildSummary(this.#createPlaceholder(ids[index], types)));
                summaries.push(types.has('note') ? summary : { ...summary, isDamaged: true });
            }
            if (unloadedIds.length > SUMMARIES_PER_READ) await yieldIfDue();
        }
        notebook.addLoadedSummaries(summaries, { isComplete: true });
    }

    #createPlaceholder(id, types) {
        const { clock, changeTracker } = this.#dependencies;
        const now = clock.now();
        const hasBase = types.has('base');
        const hasHistory = types.has('history') || types.has('version');
        const sync = changeTracker.createUnknownState({ hasBase });
        return { id, kind: 'draft', title: 'Damaged note', createdAt: now, updatedAt: now, hasBase, hasHistory, sync };
    }
}
