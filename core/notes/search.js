import { createPacer } from '../clock.js';
import { inBatches } from '../queue.js';
import { prepareVariantTable } from '../text/candidates.js';
import { createExcerpt } from '../text/excerpt.js';
import { compileSearchQuery, isNarrowerQuery } from '../text/search_query.js';
import { getStoredSize } from './note_summary.js';

const MAX_CACHE_BYTES = 32_000_000;
const CACHE_ENTRY_OVERHEAD_BYTES = 100;
const BATCH_LIMITS = { count: 256, weight: 500_000, weigh: getStoredSize };
const PROGRESS_INTERVAL_MS = 150;

const getCacheBytes = (textLength) => 2 * textLength + CACHE_ENTRY_OVERHEAD_BYTES;

/** Returns `{ id, summary, isPhrase, match }`, or null. `text` is null where only the title can be searched. */
function matchNote({ findMatch }, summary, text) {
    const { id, title = '', isLocked } = summary;
    const inText = text === null ? null : findMatch(text);
    // A title that is not in the text is a locked note's, a duplicate's or "Untitled".
    const inTitle = inText || !text?.includes(title) ? findMatch(title) : null;
    if (!inText && !inTitle) return null;

    const selection = inText ? { start: inText.start, end: inText.end } : undefined;
    if (inTitle && (inTitle.isPhrase || !inText?.isPhrase)) {
        const { start, end, isPhrase } = inTitle;
        return { id, summary, isPhrase, match: { line: title, start, end, isInTitle: true, selection } };
    }
    const { line, start, end } = isLocked ? { line: null } : createExcerpt(text, inText);
    return {
        id,
        summary,
        isPhrase: inText.isPhrase,
        match: { line, start, end, isInTitle: line === title, selection },
    };
}

/** Whether a note that changed from the summary `previous` to `current` now hides text that it showed. */
function hidesText(previous, current) {
    return (
        current.isDeleted || (current.isLocked && (current.salt !== previous.salt || current.title !== previous.title))
    );
}

/** Returns `reportProgress(results)`, which passes the first results to `onProgress` at once, and later ones at intervals. */
function createProgressReporter(clock, onProgress) {
    let last = { time: clock.elapsed(), count: null };
    return (results) => {
        const isDue = clock.elapsed() - last.time >= PROGRESS_INTERVAL_MS || (!last.count && results.length > 0);
        if (!isDue || results.length === last.count) return;
        last = { time: clock.elapsed(), count: results.length };
        onProgress(results);
    };
}

/** Searches the notebook. It caches texts up to MAX_CACHE_BYTES, and keeps nothing about a locked note's text. */
export class Search {
    #notebook;
    #clock;
    // Every search reads the notes in the same order, so evicting the least recently used would never produce a hit.
    #textsById = new Map();
    #cacheBytes = 0;
    /** The last query's terms, and the notes that lack one of them. A narrower query skips those notes. */
    #misses = { terms: [], ids: new Set() };
    #runCount = 0;

    constructor({ notebook, clock }) {
        this.#notebook = notebook;
        this.#clock = clock;
        notebook.subscribe(({ summary, noteChanged }) => noteChanged && this.#invalidate(summary.id));
    }

    /** The estimated size of the cached texts. */
    get cacheBytes() {
        return this.#cacheBytes;
    }

    /** Fills the cache ahead of a search, and stops when one starts. */
    async prepare() {
        const runCount = ++this.#runCount;
        await this.#notebook.loaded;
        prepareVariantTable();
        const yieldIfDue = createPacer(this.#clock);
        for (const batch of inBatches(this.#notebook.listSummaries(), BATCH_LIMITS)) {
            if (runCount !== this.#runCount || !this.#hasCacheRoom(getStoredSize(batch[0]))) return;
            await this.#readTexts(batch);
            await yieldIfDue();
        }
    }

    /**
     * Resolves to `{ results, unreadableCount }`, or to null if `signal` aborts. Each result is
     * `{ id, summary, isPhrase, match }`, in list order, where `match` is `{ line, start, end, isInTitle, selection }`.
     *   onProgress(results)  receives the results so far
     *   unlockedKeysBySalt   lets the search read the locked journal entries that these keys open
     */
    async run(query, { signal, onProgress, unlockedKeysBySalt } = {}) {
        this.#runCount++;
        await this.#notebook.loaded;
        const compiledQuery = compileSearchQuery(query);
        const { terms } = compiledQuery;
        const missedIds = new Set(isNarrowerQuery(terms, this.#misses.terms) ? this.#misses.ids : []);
        // A query for locked entries can quote them, so it is not kept.
        if (!unlockedKeysBySalt?.size) this.#misses = { terms, ids: missedIds };

        const summaries = this.#notebook.listSummaries().filter(({ id }) => !missedIds.has(id));
        const yieldIfDue = createPacer(this.#clock);
        const reportProgress = createProgressReporter(this.#clock, (found) => onProgress?.(this.refreshResults(found)));
        const results = [];
        let unreadableCount = 0;
        for (const batch of inBatches(summaries, BATCH_LIMITS)) {
            const texts = signal?.aborted ? [] : await this.#readTexts(batch, { signal, unlockedKeysBySalt });
            if (signal?.aborted) return null;
            batch.forEach((summary, index) => {
                const text = texts[index];
                const result = matchNote(compiledQuery, summary, text);
                if (text === null && !summary.isLocked) unreadableCount++;
                if (result) results.push(result);
                else if (this.#isCacheable(summary, text)) missedIds.add(summary.id);
            });
            reportProgress(results);
            await yieldIfDue();
        }
        return signal?.aborted ? null : { results: this.refreshResults(results), unreadableCount };
    }

    /** Returns `results` with their notes' current summaries, without the notes that were locked or deleted since. */
    refreshResults(results) {
        const refreshed = [];
        for (const result of results) {
            const summary = this.#notebook.summaries.get(result.id);
            if (summary === result.summary) refreshed.push(result);
            else if (!hidesText(result.summary, summary)) refreshed.push({ ...result, summary });
        }
        return refreshed;
    }

    /** Resolves to the text of each of `summaries`, which is null for a note that is locked or unreadable. */
    async #readTexts(summaries, options) {
        const texts = summaries.map(({ id }) => this.#textsById.get(id));
        const unread = summaries.filter((_summary, index) => texts[index] === undefined);
        let index = -1;
        const storeText = ({ text }) => {
            index = texts.indexOf(undefined, index + 1);
            texts[index] = text;
            if (this.#isCacheable(summaries[index], text)) this.#cacheText(summaries[index].id, text);
        };
        if (unread.length > 0) await this.#notebook.scanTexts(unread, (items) => items.forEach(storeText), options);
        return texts;
    }

    /** A summary that is no longer current belongs to a note that changed, perhaps by being locked, during the read. */
    #isCacheable(summary, text) {
        return text !== null && !summary.isLocked && this.#notebook.summaries.get(summary.id) === summary;
    }

    #hasCacheRoom(textLength) {
        return this.#cacheBytes + getCacheBytes(textLength) <= MAX_CACHE_BYTES;
    }

    #cacheText(id, text) {
        if (this.#textsById.has(id) || !this.#hasCacheRoom(text.length)) return;
        this.#textsById.set(id, text);
        this.#cacheBytes += getCacheBytes(text.length);
    }

    #invalidate(id) {
        this.#misses.ids.delete(id);
        if (!this.#textsById.has(id)) return;
        this.#cacheBytes -= getCacheBytes(this.#textsById.get(id).length);
        this.#textsById.delete(id);
    }
}
