import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../contexts/services_context.js';

const NO_OUTCOME = { query: null, status: 'searching', results: [], unreadableCount: 0 };

/**
 * Searches for `query`, and again whenever `summaries` changes. Returns `{ status, results, unreadableCount }`, where
 * `status` is 'searching', 'done' or 'failed'. The previous query's results stay until this one reports progress.
 */
export function useSearchResults(query, summaries) {
    const { search, diagnostics } = useServices();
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
        () => (outcome.summaries === summaries ? outcome.results : search.refreshResults(outcome.results)),
        [search, outcome, summaries],
    );
    const status = outcome.query === query ? outcome.status : 'searching';
    return { status, results, unreadableCount: outcome.unreadableCount };
}
