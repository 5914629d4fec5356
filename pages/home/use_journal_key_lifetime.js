import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../contexts/services_context.js';

/** Drops the journal's key once the writer is neither on the Journal tile nor in a note. */
export function useJournalKeyLifetime(isJournalTile) {
    const { journalLock } = useServices();
    const routeAboveHome = useNavigationState(({ routes }) => routes[1]?.name);
    const keepsKey = routeAboveHome ? routeAboveHome === 'Editor' : isJournalTile;
    useEffect(() => journalLock.setKeyRetained(keepsKey), [journalLock, keepsKey]);
}
