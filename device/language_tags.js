// For any other language, the default region is its code in upper case, as in de-DE.
const DEFAULT_REGIONS = { en: 'US', pt: 'BR', zh: 'CN' };
const SCRIPT_REGIONS = { Hans: 'CN', Hant: 'TW' };
// Android lists Mandarin as cmn, and phones report it as zh.
const LANGUAGE_ALIASES = { cmn: 'zh' };

/** Returns those of `tags` that are in the language of an expo-localization locale, nearest first. */
export function rankLanguageTags(tags, { languageCode, languageScriptCode, languageRegionCode, regionCode }) {
    const defaultRegion = DEFAULT_REGIONS[languageCode] ?? languageCode.toUpperCase();
    const preferredRegions = [languageRegionCode, regionCode, SCRIPT_REGIONS[languageScriptCode], defaultRegion];

    function hasLanguage(tag) {
        const [language] = tag.split('-');
        return (LANGUAGE_ALIASES[language] ?? language) === languageCode;
    }

    function getRank(tag) {
        const index = preferredRegions.indexOf(tag.split('-').at(-1));
        return index === -1 ? preferredRegions.length : index;
    }

    return tags.filter(hasLanguage).sort((first, second) => getRank(first) - getRank(second));
}
