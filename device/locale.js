import { getCalendars, getLocales } from 'expo-localization';

export const locale = getLocales()[0].languageTag;

/** 0 for Sunday. */
export const weekStart = (getCalendars()[0].firstWeekday ?? 2) - 1;
