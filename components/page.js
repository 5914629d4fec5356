import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../contexts/palette_context.js';
import { COLUMN } from '../palette.js';
import Layer from './layer.js';
import SaveFailureBanner from './save_failure_banner.js';

/** The frame of every screen: clear of notches and the keyboard, and hidden from screen readers while under another. */
export default function Page({ children }) {
    const styles = useStyles();
    const isFocused = useIsFocused();
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
            <SafeAreaView style={styles.page}>
                <Layer role="main" isCovered={!isFocused} style={styles.column}>
                    {isFocused && <SaveFailureBanner />}
                    {children}
                </Layer>
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}

const useStyles = themed((palette) => ({
    page: { flex: 1, backgroundColor: palette.page },
    column: { ...COLUMN, flex: 1 },
}));
