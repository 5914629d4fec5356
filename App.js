import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import monoFont from './assets/fonts/jetbrains_mono_plain.ttf';
import { ServicesContext } from './contexts/services_context.js';
import { startServices } from './core/services.js';
import LaunchPage from './pages/launch/launch_page.js';
import PageStack from './pages/page_stack.js';
import { MONO } from './palette.js';

/** `device` holds the adapters: a phone's from index.js, or a browser's from dev/index.js. */
export default function App({ device }) {
    const [fontsLoaded, fontError] = useFonts({ [MONO]: monoFont, ...MaterialCommunityIcons.font });
    const [launch, setLaunch] = useState({ tries: 0 });
    const { tries, services, error } = launch;

    useEffect(() => {
        startServices(device).then(
            (started) => setLaunch({ tries, services: started }),
            (failure) => setLaunch({ tries, error: failure }),
        );
    }, [device, tries]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                    {services && (fontsLoaded || fontError) ? (
                        <ServicesContext value={services}>
                            <PageStack />
                        </ServicesContext>
                    ) : (
                        <LaunchPage error={error} onRetry={() => setLaunch({ tries: tries + 1 })} />
                    )}
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
