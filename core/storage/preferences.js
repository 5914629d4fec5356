import * as v from 'valibot';
import { StoredValue } from '../notebook/stored_value.js';

export const FONT_SIZES = { min: 12, max: 24 };
export const VERSIONS_KEPT = { min: 10, max: 100 };

const createRangeSchema = ({ min, max }) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export function openPreferences(store) {
    return new StoredValue(store, 'preferences', {
        fontSize: [createRangeSchema(FONT_SIZES), 16],
        versionsKept: [createRangeSchema(VERSIONS_KEPT), 30],
        dark: [v.boolean(), true],
        followSystemTheme: [v.boolean(), false],
        biometricEnabled: [v.boolean(), false],
        combineAutomatically: [v.boolean(), false],
        hasOfferedAutoCombine: [v.boolean(), false],
        sortSnippetsByTitle: [v.boolean(), false],
        firstLineIsLabel: [v.boolean(), false],
    });
}
