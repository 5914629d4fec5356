import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { UserFacingError } from '../core/errors.js';

// On Android text crosses to another process, at up to three bytes a unit, in a megabyte that the whole app shares.
const ANDROID_LONGEST = 250_000;

export const clipboard = {
    async copy(text) {
        if (Platform.OS === 'android' && text.length > ANDROID_LONGEST) {
            throw new UserFacingError('too-long', 'This text is too long for Android’s clipboard. Use Share instead.');
        }
        if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
    },
    /** Resolves to the plain-text form, or to '' if iOS's paste prompt is refused. */
    read: () => getStringAsync(),
};
