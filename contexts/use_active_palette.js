import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../palette.js';
import { usePreference, useServices } from './services_context.js';

/** Returns the palette that the preferences select, and applies its scheme to native menus and keyboards. */
export function useActivePalette() {
    const { system } = useServices();
    const chosenScheme = usePreference('dark') ? 'dark' : 'light';
    const forcedScheme = usePreference('followSystemTheme') ? null : chosenScheme;
    // This is the system's scheme only while none is forced.
    const systemScheme = useColorScheme();
    useEffect(() => {
        system.setScheme(forcedScheme);
    }, [system, forcedScheme]);
    return PALETTES[forcedScheme ?? systemScheme] ?? PALETTES[chosenScheme];
}
