import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './services_context.js';

const THROTTLE_MS = 200;

/**
 * Returns the live notes' summaries. Renders are throttled, and a page under another doesn't render at all,
 * unless a note has been locked or deleted.
 */
export function useNoteSummaries() {
    const { notebook, clock } = useServices();
    const isFocused = useIsFocused();
    const subscribe = useCallback(
        (render) => {
            let cancelThrottle = null;
            let isStale = false;
            const renderAndThrottle = () => {
                isStale = false;
                render();
                cancelThrottle = clock.after(THROTTLE_MS, () =>
                    isStale ? renderAndThrottle() : (cancelThrottle = null),
                );
            };
            const unsubscribe = notebook.subscribe(({ summary, previous }) => {
                const hidesText =
                    previous && (summary.salt !== previous.salt || summary.isDeleted !== previous.isDeleted);
                if (!isFocused && !hidesText) return;
                if (cancelThrottle) isStale = true;
                else renderAndThrottle();
            });
            return () => {
                unsubscribe();
                cancelThrottle?.();
            };
        },
        [notebook, clock, isFocused],
    );
    return useSyncExternalStore(subscribe, notebook.listSummaries);
}
