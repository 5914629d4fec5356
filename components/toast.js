import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../contexts/palette_context.js';
import { useServices } from '../contexts/services_context.js';
import { CORNER, GUTTER } from '../palette.js';
import Announcement from './announcement.js';

const ABOVE_THE_BARS = 124;

export default function Toast({ message, onDone }) {
    const styles = useStyles();
    const { clock } = useServices();
    const { bottom } = useSafeAreaInsets();
    useEffect(() => clock.after(2500 + 50 * message.length, () => onDone(null)), [clock, message, onDone]);
    return (
        <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
            <KeyboardAvoidingView behavior="padding" style={styles.place}>
                <View style={[styles.toast, { marginBottom: bottom + ABOVE_THE_BARS }]}>
                    <Announcement message={message} tone="page" />
                </View>
            </KeyboardAvoidingView>
        </View>
    );
}

const useStyles = themed((palette) => ({
    untouchable: { pointerEvents: 'none' },
    place: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', marginHorizontal: GUTTER },
    toast: {
        maxWidth: 480,
        paddingHorizontal: GUTTER,
        paddingVertical: 10,
        borderRadius: CORNER.control,
        backgroundColor: palette.ink,
    },
}));
