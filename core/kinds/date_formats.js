import { dayOf, shiftDay } from './journal.js';

const DAY_AND_MONTH = { day: 'numeric', month: 'short' };
const WHOLE_DATE = { day: 'numeric', month: 'long', year: 'numeric' };

// The examples are for en-GB.
const DAY_STYLES = {
    full: { weekday: 'long', ...WHOLE_DATE }, // Friday, 8 January 2027
    long: { weekday: 'short', ...WHOLE_DATE }, // Fri, 8 January 2027
    medium: { weekday: 'short', ...DAY_AND_MONTH }, // Fri 8 Jan
    short: DAY_AND_MONTH, // 8 Jan
    weekday: { weekday: 'short' },
    month: { month: 'long' },
    monthAndYear: { month: 'long', year: 'numeric' },
};

const formatters = new Map();

/** Formats in UTC, because a formatter keeps the time zone that it was created in after the phone has changed zones. */
function formatUtc(time, locale, options) {
    const key = JSON.stringify([locale, options]);
    if (!formatters.has(key)) {
        formatters.set(key, new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' }));
    }
    // ICU puts a narrow no-break space before AM and PM, which does not belong in a plain-text note.
    return formatters.get(key).format(time).replaceAll('\u202F', ' ');
}

/** Returns the date and time formats for the phone's region and clock, as they read on the day `today`. */
export function createDateFormats({ regionLocale, uses24HourClock }, today) {
    // Hermes resolves `hour12` to h11 or h24 in many regions, which writes 0:05 PM or 24:05.
    const hourStyle =
        uses24HourClock === false ? { hour: 'numeric', hourCycle: 'h12' } : { hour: '2-digit', hourCycle: 'h23' };
    const timeStyle = { ...hourStyle, minute: '2-digit' };
    const dayNames = { [today]: 'Today', [shiftDay(today, -1)]: 'Yesterday' };

    /** Formats a day or a month in one of DAY_STYLES. A day of another year always shows its year. */
    function formatDay(day, style) {
        const needsYear = DAY_STYLES[style].day && !day.startsWith(today.slice(0, 4));
        const options = needsYear ? { ...DAY_STYLES[style], year: 'numeric' } : DAY_STYLES[style];
        return formatUtc(Date.parse(day), regionLocale, options);
    }

    function formatTime(time) {
        const date = new Date(time);
        return formatUtc(Date.UTC(2000, 0, 1, date.getHours(), date.getMinutes()), regionLocale, timeStyle);
    }

    const formatRecentDay = (time) => dayNames[dayOf(time)] ?? formatDay(dayOf(time), 'short');

    return {
        today,
        formatDay,
        formatTime,
        /** "Today, 14:05", "Yesterday, 09:30", "3 Jan, 18:00" or "3 Jan 2024, 18:00". */
        formatMoment: (time) => `${formatRecentDay(time)}, ${formatTime(time)}`,
        /** "14:05", "Yesterday", "3 Jan" or "3 Jan 2024". */
        formatShortMoment: (time) => (dayOf(time) === today ? formatTime(time) : formatRecentDay(time)),
    };
}
