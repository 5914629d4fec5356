import { Platform } from 'react-native';

/**
 * Props for a field whose text can be selected and copied as plain text, but not changed. On Android a field that
 * isn't editable allows no selection, and selectable Text copies its colour and size. So there the field stays
 * editable, without a keyboard, and its owner must revert any change.
 */
export const READ_ONLY_INPUT_PROPS =
    Platform.OS === 'android' ? { showSoftInputOnFocus: false, caretHidden: true } : { readOnly: true };
