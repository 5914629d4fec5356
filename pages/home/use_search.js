import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../contexts/services_context.js';

const NO_OUTCOME = { query: null, status: 'searching', results: [], unreadableCount: 0 };

/**
 * Searches for `query` unless it is blank, and again whenever `summaries` changes. Returns
 * `{ status, results, unreadableCount }`, where `status` is 'searching', 'done' or 'failed'. The previous query's
 * results stay until this one reports progress, but are dropped as soon as `unlockedKeysBySalt` changes.
 */
export function useSearchResults(query, summaries, unlockedKeysBySalt) {
    const { search, diagnostics } = useServices();
    const [outcome, setOutcome] = useState({ ...NO_OUTCOME, unlockedKeysBySalt });
    if (outcome.unlockedKeysBySalt !== unlockedKeysBySalt) setOutcome({ ...NO_OUTCOME, unlockedKeysBySalt });

    useEffect(() => {
        if (query.trim() === '') return undefined;
        const controller = new AbortController();
        const { signal } = controller;
        const base = { ...NO_OUTCOME, query, summaries, unlockedKeysBySalt };
        // Repeating a finished search must not shorten the list that is being read.
        const onProgress = (results) =>
            setOutcome((last) => (last.query === query && last.status === 'done' ? last : { ...base, results }));
        function showFinalOutcome(found) {
            if (signal.aborted) return;
            const hasFailed =
                !found || (found.results.length === 0 && found.unreadableCount >= Math.max(1, summaries.length));
            setOutcome(hasFailed ? { ...base, status: 'failed' } : { ...base, ...found, status: 'done' });
        }
        search
            .run(query, { signal, onProgress, unlockedKeysBySalt })
            .catch((error) => void diagnostics.recordError('search', error))
            .then(showFinalOutcome);
        return () => controller.abort();
    }, [search, diagnostics, query, summaries, unlockedKeysBySalt]);

    const results = useMemo(
        () => (outcome.summaries === summaries ? outcome.results : search.refreshResults(outcome.results)),
        [search, outcome, summaries],
    );
    const status = outcome.query === query ? outcome.status : 'searching';
    return { status, results, unreadableCount: outcome.unreadableCount };
}
