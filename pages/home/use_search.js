import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../contexts/services_context.js';
import { useNoteSummaries } from '../../contexts/use_note_summaries.js';

const NO_OUTCOME = { query: null, status: 'searching', results: [], unreadableCount: 0 };

/** Returns `results` with their notes' current summaries. A note that was locked or deleted since is left out at once. */
function refreshResults(results, summaries) {
    if (results.length === 0) return results;
    const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
    return results
        .filter(({ id, summary }) => summariesById.get(id)?.isLocked === summary.isLocked)
        .map((result) => ({ ...result, summary: summariesById.get(result.id) }));
}

/**
 * Searches for `query`, and again whenever a note changes. Returns `{ status, results, unreadableCount }`, where
 * `status` is 'searching', 'done' or 'failed'. The previous query's results stay until this one reports progress.
 */
export function useSearchResults(query) {
    const { search, diagnostics } = useServices();
    const summaries = useNoteSummaries();
    const [outcome, setOutcome] = useState(NO_OUTCOME);

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        const base = { ...NO_OUTCOME, query, summaries };
        // Repeating a finished search must not shorten the list that is being read.
        const onProgress = (results) =>
            setOutcome((last) => (last.query === query && last.status === 'done' ? last : { ...base, results }));
        search.run(query, { signal, onProgress }).then(
            (found) => signal.aborted || setOutcome({ ...base, ...found, status: 'done' }),
            (error) => {
                diagnostics.recordError('search', error);
                if (!signal.aborted) setOutcome({ ...base, status: 'failed' });
            },
        );
        return () => controller.abort();
    }, [search, diagnostics, query, summaries]);

    const results = useMemo(
        () => (outcome.summaries === summaries ? outcome.results : refreshResults(outcome.results, summaries)),
        [outcome, summaries],
    );
    const status = outcome.query === query ? outcome.status : 'searching';
    return { status, results, unreadableCount: outcome.unreadableCount };
}

export function useSearch(summaries, query) {
    const { status, results } = useSearchResults(query);
    const isSearching = query.trim() !== '';
    const found = useMemo(() => results.map(({ summary }) => summary), [results]);
    return { isSearching, found: isSearching ? found : summaries, failed: status === 'failed' };
}
