import * as v from 'valibot';

export const FONT_SIZES = { min: 12, max: 24 };
export const VERSIONS_KEPT = { min: 10, max: 100 };

const createRangeSchema = ({ min, max }) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export function openPreferences(settings) {
    return settings.openSetting('preferences', {
        fontSize: [createRangeSchema(FONT_SIZES), 16],
        // If the stored number is lost, the fallback must not prune versions that the writer chose to keep.
        versionsKept: [createRangeSchema(VERSIONS_KEPT), 30, VERSIONS_KEPT.max],
        dark: [v.boolean(), true],
        followSystemTheme: [v.boolean(), false],
        biometricEnabled: [v.boolean(), false],
        combineAutomatically: [v.boolean(), false],
        hasOfferedAutoCombine: [v.boolean(), false],
        sortSnippetsByTitle: [v.boolean(), false],
        firstLineIsLabel: [v.boolean(), false],
    });
}
