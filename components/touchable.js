import { Pressable, StyleSheet } from 'react-native';

/** A button with no look of its own, which dims when pressed or disabled. */
export default function Touchable({ style, disabled, ...props }) {
    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.38 },
});
