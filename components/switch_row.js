import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '../contexts/palette_context.js';
import { ROW, TARGET } from '../palette.js';
import Label from './label.js';

export default function SwitchRow({ label, value, disabled, onChange, style }) {
    const palette = usePalette();
    return (
        <View style={[styles.row, style]}>
            <Pressable aria-hidden tabIndex={-1} style={styles.label} onPress={() => disabled || onChange(!value)}>
                <Label>{label}</Label>
            </Pressable>
            <Switch
                aria-label={label}
                value={value}
                disabled={disabled}
                trackColor={{ false: palette.outline, true: palette.button }}
                thumbColor={palette.onButton}
                activeThumbColor={palette.onButton}
                onValueChange={onChange}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: ROW,
    label: { flex: 1, justifyContent: 'center', minHeight: TARGET, paddingEnd: 12 },
});
