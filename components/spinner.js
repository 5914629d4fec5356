import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../contexts/palette_context.js';

/** Screen readers speak `label`, and skip a spinner without one. A View carries it, as ActivityIndicator drops `aria-*`. */
export default function Spinner({ label, tone = 'accent', size, style }) {
    const accessibilityProps = label && { accessible: true, role: 'progressbar', 'aria-label': label };
    return (
        <View style={[styles.frame, style]} {...accessibilityProps}>
            <View aria-hidden>
                <ActivityIndicator size={size} color={usePalette()[tone]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { justifyContent: 'center' },
});
