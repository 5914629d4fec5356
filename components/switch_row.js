import { StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '../contexts/palette_context.js';
import { ROW, TARGET } from '../palette.js';
import Label from './label.js';
import Touchable from './touchable.js';

export default function SwitchRow({ label, value, disabled, onChange, style }) {
    const palette = usePalette();
    return (
        <View style={[styles.row, style]}>
            <Touchable aria-hidden focusable={false} style={styles.label} onPress={() => disabled || onChange(!value)}>
                <Label>{label}</Label>
            </Touchable>
            <Switch
                accessibilityLabel={label}
                value={value}
                disabled={disabled}
                trackColor={{ false: palette.outline, true: palette.button }}
                thumbColor={palette.onButton}
                onValueChange={onChange}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: ROW,
    label: { flex: 1, justifyContent: 'center', minHeight: TARGET, paddingEnd: 12 },
});
