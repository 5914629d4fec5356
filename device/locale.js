import { getCalendars, getLocales } from 'expo-localization';

const MONDAY = 2;

/**
 * `locale` is the preferred language, for sorting. `regionLocale` is that language in the phone's region, which is a
 * separate setting on iOS, for dates. `weekStart` is 0 for Sunday.
 */
export function readRegionSettings() {
    const [{ languageTag, languageCode, languageScriptCode, regionCode }] = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    // iOS also reports an implied script, and locale lookup would reduce a tag such as en-Latn-GB to plain en.
    const explicitScript = languageTag.split('-').includes(languageScriptCode) && languageScriptCode;
    const regionSubtags = [languageCode, explicitScript, regionCode].filter(Boolean);
    return {
        locale: languageTag,
        regionLocale: languageCode && regionCode ? regionSubtags.join('-') : languageTag,
        weekStart: (firstWeekday ?? MONDAY) - 1,
        uses24HourClock: uses24hourClock ?? true,
    };
}
