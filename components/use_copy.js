import { useCallback } from 'react';
import { useOverlays } from '../contexts/overlay_context.js';
import { useServices } from '../contexts/services_context.js';

/** Copies a plain string, and says whether that worked. Resolves to true if it did. */
export function useCopy() {
    const { clipboard } = useServices();
    const { attempt, notify } = useOverlays();
    return useCallback(
        (text) => {
            if (text === '') return notify('Nothing to copy');
            return attempt(async () => {
                await clipboard.copy(text);
                notify('Copied');
                return true;
            }, 'Couldn’t copy the text.');
        },
        [attempt, clipboard, notify],
    );
}
