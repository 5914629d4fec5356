import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import monoFont from './assets/fonts/jetbrains_mono_plain.ttf';
import TapGuardHost from './components/tap_guard_host.js';
import { ServicesContext, useObserved } from './contexts/services_context.js';
import { Launcher } from './core/launcher.js';
import LaunchPage from './pages/launch/launch_page.js';
import PageStack from './pages/page_stack.js';
import { MONO } from './palette.js';

/**
 * Starts the services on `adapters`, a phone's or a browser's, and returns the root component.
 * Call it once per process: every mount of that component shares the same services.
 */
export default function createApp(adapters) {
    const launcher = new Launcher(adapters);
    launcher.start();
    return function Root() {
        return <App launcher={launcher} />;
    };
}

function App({ launcher }) {
    const [fontsLoaded, fontError] = useFonts({ [MONO]: monoFont, ...MaterialCommunityIcons.font });
    const { services, error, migrationProgress } = useObserved(launcher, ({ state }) => state);
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                    <ServicesContext value={services ?? launcher.device}>
                        <TapGuardHost>
                            {services && (fontsLoaded || fontError) ? (
                                <PageStack />
                            ) : (
                                <LaunchPage
                                    error={error}
                                    migrationProgress={migrationProgress}
                                    onRetry={() => launcher.start()}
                                />
                            )}
                        </TapGuardHost>
                    </ServicesContext>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
