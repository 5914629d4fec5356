import { createContext, use, useMemo, useSyncExternalStore } from 'react';
import { MONO } from '../palette.js';

export const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext);

/** One value of something in the core. The component renders again only when that value changes. */
export function useObserved(observable, select) {
    return useSyncExternalStore(observable.subscribe, () => select(observable));
}

export function usePreference(name) {
    return useObserved(useServices().preferences, ({ value }) => value[name]);
}

export const useIsForeground = () => useObserved(useServices().sessions, ({ isForeground }) => isForeground);

export const useKeyboardVisibility = () => useObserved(useServices().keyboard, ({ isVisible }) => isVisible);

/** The style of the writer's own text, at the size that they chose. */
export function useWritingStyle() {
    const fontSize = usePreference('fontSize');
    return useMemo(() => ({ fontFamily: MONO, fontSize, lineHeight: Math.round(fontSize * 1.5) }), [fontSize]);
}
