// The names of stored records. docs/formats.md describes their values.
export const FORMAT_KEY = 'format';
export const FIRST_ROWS_KEY = 'first-rows';
/** Every store has all of these from its creation, so an absent one has been lost. */
export const SETTING_KEYS = ['preferences', 'sync', 'writer', 'attempts', 'biometrics'];

export const getNoteKey = (id) => `note:${id}`;
export const getSummaryKey = (id) => `summary:${id}`;
export const getBaseKey = (id) => `base:${id}`;
export const getViewStateKey = (id) => `view:${id}`;
export const getHistoryKey = (id) => `history:${id}`;
export const getVersionKey = (id, number) => `version:${id}:${number}`;
