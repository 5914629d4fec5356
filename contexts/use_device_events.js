import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from './services_context.js';

/** Tells the core when the app leaves or returns to the front, and when the network changes. */
export function useDeviceEvents() {
    const { desk, sync, network } = useServices();

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => {
            desk.setAppState(state);
            if (state !== 'inactive') sync.setInFront(state === 'active');
        });
        return () => subscription.remove();
    }, [desk, sync]);

    useEffect(() => network.watch(() => desk.inFront && sync.refresh()), [network, desk, sync]);
}
