import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

/** Defines the tests in `defineTests` only under the jest-expo preset for `platform`. */
export function describePlatform(platform, defineTests) {
    if (Platform.OS === platform) describe(platform, defineTests);
}
