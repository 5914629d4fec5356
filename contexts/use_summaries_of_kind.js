import { useMemo } from 'react';
import { useNoteSummaries } from './use_note_summaries.js';

/** Returns the live summaries of `kind` in list order, or all of them if `kind` is null. */
export function useSummariesOfKind(kind) {
    const summaries = useNoteSummaries();
    return useMemo(() => (kind ? summaries.filter((summary) => summary.kind === kind) : summaries), [summaries, kind]);
}
