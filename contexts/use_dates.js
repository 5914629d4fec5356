import { useSyncExternalStore } from 'react';
import { createCurrentDayStore } from '../core/kinds/current_day.js';
import { useServices } from './services_context.js';

const stores = new WeakMap();

function getStore(services) {
    if (!stores.has(services)) stores.set(services, createCurrentDayStore(services));
    return stores.get(services);
}

/** Returns the result of `createDateFormats` for today, and renders the component again when the day changes. */
export function useDates() {
    const { subscribe, getFormats } = getStore(useServices());
    return useSyncExternalStore(subscribe, getFormats);
}
