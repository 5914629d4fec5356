import { Appearance, Linking, Vibration } from 'react-native';

export const system = {
    vibrate: () => Vibration.vibrate(150),
    openSettings: () => Linking.openSettings(),
    /** Native menus and keyboards follow this. Null returns to the system's scheme. */
    setScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
};
