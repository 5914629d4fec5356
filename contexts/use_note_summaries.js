import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './services_context.js';

const THROTTLE_MS = 200;

/**
 * Returns the live notes' summaries. A lock or a deletion renders at once. Other changes are throttled, and don't
 * render a page that is under another.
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
                if (hidesText) render();
                else if (cancelThrottle) isStale = true;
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
