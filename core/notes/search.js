import { createPacer } from '../clock.js';
import { createExcerpt } from '../text/excerpt.js';
import { compileSearchQuery, isNarrowerQuery } from '../text/search_query.js';

const MAX_CACHE_BYTES = 32_000_000;
const CACHE_ENTRY_OVERHEAD_BYTES = 100;
const MAX_PAGE_NOTES = 250;
const MAX_PAGE_LENGTH = 500_000;
const PROGRESS_INTERVAL_MS = 150;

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
        onProgress?.([...results]);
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

    lineFor() {
        return null;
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
        const reportProgress = createProgressReporter(this.#clock, onProgress);
        const results = [];
        let unreadableCount = 0;
        for (const page of splitIntoPages(this.#notebook.listSummaries().filter(({ id }) => !missedIds.has(id)))) {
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
        return signal?.aborted ? null : { results, unreadableCount };
    }

    /** Resolves to `{ summary, text }` items. `text` is null for an unreadable note, and undefined for a locked one. */
    async #readPage(page, options = {}) {
        const readTexts = new Map();
        const canUnlock = options.unlockedKeysBySalt?.size > 0;
        const needsRead = ({ id, isLocked, kind }) =>
            isLocked ? canUnlock && kind === 'journal' : !this.#textsById.has(id);
        const items = page.map((summary) => ({ summary, text: this.#textsById.get(summary.id) }));
        await this.#readTexts(page.filter(needsRead), readTexts, options);
        for (const item of items) {
            const { summary } = item;
            const text = readTexts.get(summary.id);
            if (text === undefined || (text === null && summary.isLocked)) continue;
            item.text = text;
            if (this.#isCacheable(summary, text)) this.#cacheText(summary.id, text);
        }
        return items;
    }

    /** One row that storage refuses fails its whole batch, so a failed read is retried in halves. */
    async #readTexts(summaries, textsById, options) {
        if (summaries.length === 0) return;
        const collectTexts = (batch) => batch.forEach(({ summary, text }) => textsById.set(summary.id, text));
        try {
            await this.#notebook.scanTexts(summaries, collectTexts, options);
        } catch {
            if (summaries.length === 1) return void textsById.set(summaries[0].id, null);
            const middle = summaries.length >> 1;
            await this.#readTexts(summaries.slice(0, middle), textsById, options);
            await this.#readTexts(summaries.slice(middle), textsById, options);
        }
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
