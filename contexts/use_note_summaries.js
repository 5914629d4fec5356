import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './services_context.js';

const REST_MS = 200;

/**
 * The live notes' cards. A flood of changes renders a few times a second, and a page under another doesn't render
 * at all, unless a note has been locked or deleted.
 */
export function useNoteSummaries() {
    const { notebook, clock } = useServices();
    const isFocused = useIsFocused();
    const subscribe = useCallback(
        (render) => {
            let cancelRest = null;
            let isBehind = false;
            const renderAndRest = () => {
                isBehind = false;
                render();
                cancelRest = clock.after(REST_MS, () => (isBehind ? renderAndRest() : (cancelRest = null)));
            };
            const unsubscribe = notebook.subscribe(({ card, earlier }) => {
                const hidesText = earlier && (card.salt !== earlier.salt || card.deleted !== earlier.deleted);
                if (!isFocused && !hidesText) return;
                if (cancelRest) isBehind = true;
                else renderAndRest();
            });
            return () => {
                unsubscribe();
                cancelRest?.();
            };
        },
        [notebook, clock, isFocused],
    );
    return useSyncExternalStore(subscribe, notebook.listSummaries);
}
