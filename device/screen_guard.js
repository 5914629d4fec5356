import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Hides the app's card in the switcher. On Android that blocks screenshots too. */
export const screenGuard =
    Platform.OS === 'ios'
        ? {
              raise: () => ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR),
              lower: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
          }
        : {
              raise: () => ScreenCapture.preventScreenCaptureAsync(),
              lower: () => ScreenCapture.allowScreenCaptureAsync(),
          };
