import { createDateFormats } from './date_formats.js';
import { dayOf } from './journal.js';

const MINUTE_MS = 60_000;

/**
 * Returns a store of the current day's date formats. While it has subscribers, one timer checks the date each minute,
 * not only at midnight, since the phone's clock and time zone can change. It also checks on return to the foreground.
 */
export function createCurrentDayStore(services) {
    const { clock, sessions } = services;
    const listeners = new Set();
    let formats = null;
    let cancelTimer = null;
    let stopObservingSessions = null;

    function scheduleCheck() {
        cancelTimer?.();
        cancelTimer = clock.after(MINUTE_MS - (clock.now() % MINUTE_MS), notifyListeners);
    }

    function notifyListeners() {
        scheduleCheck();
        for (const listener of listeners) listener();
    }

    return {
        /** Returns the same object until the day changes. */
        getFormats() {
            const today = dayOf(clock.now());
            if (formats?.today !== today) formats = createDateFormats(services, today);
            return formats;
        },
        subscribe(listener) {
            if (listeners.size === 0) {
                scheduleCheck();
                stopObservingSessions = sessions.subscribe(notifyListeners);
            }
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
                if (listeners.size > 0) return;
                cancelTimer();
                stopObservingSessions();
            };
        },
    };
}
