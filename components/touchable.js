import { Pressable, StyleSheet } from 'react-native';
import { useTapGuard } from '../contexts/tap_guard_context.js';

/**
 * A button with no look of its own, which dims when pressed or disabled. With `singleTap`, a double tap presses it once.
 * `isPressCancelled` comes from a Menu, whose gesture can consume the touch.
 */
export default function Touchable({ style, disabled, singleTap = false, isPressCancelled, onPress, ...props }) {
    const tapGuard = useTapGuard();

    function handlePress(event) {
        if (isPressCancelled?.() || !tapGuard.acceptTap(event?.nativeEvent)) return;
        if (singleTap) tapGuard.blockRepeat();
        onPress?.(event);
    }

    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            onPress={handlePress}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.38 },
});
