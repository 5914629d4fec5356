import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/services_context.js';

/** `found` is the cards that match, all of them for a blank query, or null while notes are still being read. */
export function useSearch(cards, query) {
    const { search } = useServices();
    const [outcome, setOutcome] = useState({});
    const isSearching = query.trim() !== '';
    const found = isSearching ? search.find(query) : cards;
    const failed = !found && outcome.failedOn === query;

    useEffect(() => {
        if (found || failed) return;
        search.prepare().then(
            () => setOutcome({}),
            () => setOutcome({ failedOn: query }),
        );
    }, [search, found, failed, query, outcome]);

    return { isSearching, found, failed };
}
