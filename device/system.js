import { Appearance, Linking, Vibration } from 'react-native';

export const system = {
    vibrate: () => Vibration.vibrate(150),
    openSettings: () => Linking.openSettings(),
    /** Native menus and keyboards follow this. */
    setScheme: (scheme) => Appearance.setColorScheme(scheme),
};
