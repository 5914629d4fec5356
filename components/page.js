import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../contexts/palette_context.js';
import { useObserved, useServices } from '../contexts/services_context.js';
import { COLUMN } from '../palette.js';
import Banner from './banner.js';

/** The frame of every screen: clear of notches and the keyboard, and hidden from screen readers while under another. */
export default function Page({ children }) {
    const styles = useStyles();
    const { sessions } = useServices();
    const isCovered = !useIsFocused();
    const { bottom } = useSafeAreaInsets();
    const saveFailure = useObserved(sessions, () => sessions.saveFailure);
    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
            <SafeAreaView style={styles.page}>
                <View role="main" aria-hidden={isCovered} inert={isCovered} style={styles.column}>
                    {saveFailure && (
                        <View style={styles.warning}>
                            <Banner
                                icon="alert-circle-outline"
                                tone="danger"
                                message="Couldn’t save. Your text is kept, and Bareleaf is retrying."
                                detail="Free some storage, and keep the app open."
                            />
                        </View>
                    )}
                    {children}
                </View>
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}

const useStyles = themed((palette) => ({
    page: { flex: 1, backgroundColor: palette.page },
    column: { ...COLUMN, flex: 1 },
    warning: { marginTop: 8 },
}));
