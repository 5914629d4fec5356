/** A browser has one locale, from which the other settings follow. */
export function readRegionSettings() {
    const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
    // Intl numbers the weekdays from 1 for Monday to 7 for Sunday.
    const firstDay = new Intl.Locale(locale).getWeekInfo?.().firstDay ?? 1;
    return { locale, regionLocale: locale, weekStart: firstDay % 7, uses24HourClock: !hour12 };
}
