import * as v from 'valibot';
import { StoredValue } from './stored_value.js';

export const FONT_SIZES = { least: 12, most: 24 };
export const VERSIONS_KEPT = { least: 10, most: 100 };

const within = ({ least, most }) => v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));

export function openPreferences(store) {
    return new StoredValue(store, 'preferences', {
        fontSize: [within(FONT_SIZES), 16],
        versionsKept: [within(VERSIONS_KEPT), 30],
        dark: [v.boolean(), true],
        biometricEnabled: [v.boolean(), false],
    });
}
