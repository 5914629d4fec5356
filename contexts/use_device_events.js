import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from './services_context.js';

/** Tells the core when the app leaves or returns to the front, and when the network changes. */
export function useDeviceEvents() {
    const { sessions, sync, network } = useServices();

    useEffect(() => {
        function applyAppState(state) {
            sessions.setAppState(state);
            if (state !== 'inactive') sync.setForeground(state === 'active');
        }
        // The services outlive an Android Activity, and the next one can resume before this component mounts.
        if (AppState.currentState === 'active' && !sessions.isForeground) applyAppState('active');
        const subscription = AppState.addEventListener('change', applyAppState);
        return () => subscription.remove();
    }, [sessions, sync]);

    useEffect(() => network.watch(() => sessions.isForeground && sync.refresh()), [network, sessions, sync]);
}
