import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from './services_context.js';

/** Tells the core when the app leaves or returns to the front, and when the network changes. */
export function useDeviceEvents() {
    const { sessions, sync, network } = useServices();

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => {
            sessions.setAppState(state);
            if (state !== 'inactive') sync.setForeground(state === 'active');
        });
        return () => subscription.remove();
    }, [sessions, sync]);

    useEffect(() => network.watch(() => sessions.isForeground && sync.refresh()), [network, sessions, sync]);
}
