import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useReducedMotion } from 'react-native-reanimated';
import OverlayHost from '../components/overlay_host.js';
import PageGuard from '../components/page_guard.js';
import { PaletteContext } from '../contexts/palette_context.js';
import { useActivePalette } from '../contexts/use_active_palette.js';
import { useDeviceEvents } from '../contexts/use_device_events.js';
import EditorPage from './editor/editor_page.js';
import HistoryPage from './history/history_page.js';
import HomePage from './home/home_page.js';
import RecentlyDeletedPage from './recently_deleted/recently_deleted_page.js';
import SettingsPage from './settings/settings_page.js';

const Stack = createStackNavigator();

// FlashList needs a card of bounded height, which stays laid out while another covers it.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 }, detachPreviousScreen: false };

const guard = ({ children }) => <PageGuard>{children}</PageGuard>;

export default function PageStack() {
    const palette = useActivePalette();
    const dark = palette.scheme === 'dark';
    const isStill = useReducedMotion();
    const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: palette.page } };

    useDeviceEvents();

    return (
        <PaletteContext value={palette}>
            <StatusBar style={dark ? 'light' : 'dark'} />
            <OverlayHost>
                <NavigationContainer theme={theme}>
                    <Stack.Navigator
                        screenLayout={guard}
                        screenOptions={{ ...SCREEN_OPTIONS, ...(isStill && { animation: 'none' }) }}
                    >
                        <Stack.Screen name="Home" component={HomePage} />
                        <Stack.Screen name="Editor" component={EditorPage} />
                        <Stack.Screen name="History" component={HistoryPage} />
                        <Stack.Screen name="Settings" component={SettingsPage} />
                        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedPage} />
                    </Stack.Navigator>
                </NavigationContainer>
            </OverlayHost>
        </PaletteContext>
    );
}
