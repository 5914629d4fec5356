import { createPacer } from '../clock.js';
import { createExcerpt } from '../text/excerpt.js';
import { compileSearchQuery, isNarrowerQuery } from '../text/search_query.js';

const MAX_CACHE_BYTES = 32_000_000;
const CACHE_ENTRY_OVERHEAD_BYTES = 100;
const MAX_PAGE_NOTES = 250;
const MAX_PAGE_LENGTH = 500_000;
const PROGRESS_INTERVAL_MS = 150;
// More refused notes than this in one page mean that storage itself is failing.
const MAX_REFUSED_PER_PAGE = 16;

const getCacheBytes = (textLength) => 2 * textLength + CACHE_ENTRY_OVERHEAD_BYTES;

function splitIntoPages(summaries) {
    const pages = [];
    let pageLength = Infinity;
    for (const summary of summaries) {
        if (pageLength >= MAX_PAGE_LENGTH || pages.at(-1).length === MAX_PAGE_NOTES) {
            pages.push([]);
            pageLength = 0;
        }
        pages.at(-1).push(summary);
        pageLength += summary.size;
    }
    return pages;
}

/** Returns `{ id, summary, isPhrase, match }`, or null. `text` is undefined where only the title can be searched. */
function matchNote({ findMatch }, summary, text) {
    const { id, title = '', isLocked } = summary;
    const inText = text === undefined ? null : findMatch(text);
    // A title that is not in the text is a locked note's, a duplicate's or "Untitled".
    const inTitle = inText || !text?.includes(title) ? findMatch(title) : null;
    if (!inText && !inTitle) return null;

    const selection = inText ? { start: inText.start, end: inText.end } : undefined;
    if (inTitle && (inTitle.isPhrase || !inText?.isPhrase)) {
        const { start, end, isPhrase } = inTitle;
        return { id, summary, isPhrase, match: { line: title, start, end, isInTitle: true, selection } };
    }
    const { line, start, end } = isLocked ? { line: null } : createExcerpt(text, inText);
    return { id, summary, isPhrase: inText.isPhrase, match: { line, start, end, isInTitle: false, selection } };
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
        const yieldIfDue = createPacer(this.#clock);
        for (const page of splitIntoPages(this.#notebook.listSummaries())) {
            if (runCount !== this.#runCount || !this.#hasCacheRoom(page[0].size)) return;
            await this.#readPage(page);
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
        const compiledQuery = compileSearchQuery(query);
        const { terms } = compiledQuery;
        const missedIds = new Set(isNarrowerQuery(terms, this.#misses.terms) ? this.#misses.ids : []);
        this.#misses = { terms, ids: missedIds };

        const yieldIfDue = createPacer(this.#clock);
        const reportProgress = createProgressReporter(this.#clock, (found) => onProgress?.(this.refreshResults(found)));
        const results = [];
        let unreadableCount = 0;
        for (const page of splitIntoPages(this.#notebook.listSummaries().filter(({ id }) => !missedIds.has(id)))) {
            if (signal?.aborted) return null;
            const items = await this.#readPage(page, { signal, unlockedKeysBySalt });
            if (signal?.aborted) return null;
            for (const { summary, text } of items) {
                const result = matchNote(compiledQuery, summary, text ?? undefined);
                if (text === null) unreadableCount++;
                if (result) results.push(result);
                else if (this.#isCacheable(summary, text)) missedIds.add(summary.id);
            }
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
            if (!summary || summary.deleted || (summary.isLocked && summary.title !== result.summary.title)) continue;
            if (summary === result.summary) refreshed.push(result);
            else if (summary.isLocked === result.summary.isLocked) refreshed.push({ ...result, summary });
        }
        return refreshed;
    }

    /** Resolves to `{ summary, text }` items. `text` is null for an unreadable note, and undefined for a locked one. */
    async #readPage(page, options = {}) {
        const canUnlock = options.unlockedKeysBySalt?.size > 0;
        const needsRead = ({ id, isLocked, kind }) =>
            isLocked ? canUnlock && kind === 'journal' : !this.#textsById.has(id);
        const items = page.map((summary) => ({ summary, text: this.#textsById.get(summary.id) }));
        const readTexts = await this.#readTexts(page.filter(needsRead), options);
        for (const item of items) {
            const { summary } = item;
            const text = readTexts.get(summary.id);
            if (text === undefined || (text === null && summary.isLocked)) continue;
            item.text = text;
            if (this.#isCacheable(summary, text)) this.#cacheText(summary.id, text);
        }
        return items;
    }

    /** Resolves to a Map of texts by id. One row that storage refuses fails its whole batch, which is retried in halves. */
    async #readTexts(allSummaries, options) {
        const textsById = new Map();
        const collectTexts = (batch) => batch.forEach(({ summary, text }) => textsById.set(summary.id, text));
        const pendingBatches = allSummaries.length > 0 ? [allSummaries] : [];
        for (let refusedCount = 0; pendingBatches.length > 0;) {
            const summaries = pendingBatches.pop();
            try {
                await this.#notebook.scanTexts(summaries, collectTexts, options);
            } catch (error) {
                const middle = summaries.length >> 1;
                if (middle > 0) pendingBatches.push(summaries.slice(middle), summaries.slice(0, middle));
                else if (++refusedCount > MAX_REFUSED_PER_PAGE) throw error;
                else textsById.set(summaries[0].id, null);
            }
        }
        return textsById;
    }

    /** A summary that is no longer current belongs to a note that changed, perhaps by being locked, during the read. */
    #isCacheable(summary, text) {
        return typeof text === 'string' && !summary.isLocked && this.#notebook.summaries.get(summary.id) === summary;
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
