import Slider from '@react-native-community/slider';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import IconButton from '../../components/icon_button.js';
import Label from '../../components/label.js';
import { usePalette } from '../../contexts/palette_context.js';
import { usePreference, useServices } from '../../contexts/services_context.js';
import { ROW, TARGET } from '../../palette.js';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider for the preference called `name`, with a button for one step each way. */
export default function NumberSetting({ name, label, unit = '', min, max, step = 1 }) {
    const palette = usePalette();
    const { preferences } = useServices();
    const value = usePreference(name);
    const clampValue = (number) => Math.min(max, Math.max(min, Math.round(number)));
    const setValue = (number) => preferences.set({ [name]: clampValue(number) });

    function stepValue(delta) {
        setValue(value + delta);
        AccessibilityInfo.announceForAccessibility(clampValue(value + delta) + unit);
    }

    return (
        <View>
            <View aria-hidden style={styles.heading}>
                <Label style={styles.fill}>{label}</Label>
                <Label tone="accent">{value + unit}</Label>
            </View>
            <View style={styles.controls}>
                <IconButton
                    icon="minus"
                    label={`Decrease ${label.toLowerCase()}`}
                    disabled={value <= min}
                    onPress={() => stepValue(-step)}
                />
                <View
                    accessible
                    accessibilityRole="adjustable"
                    aria-label={label}
                    aria-valuemin={min}
                    aria-valuemax={max}
                    aria-valuenow={value}
                    aria-valuetext={value + unit}
                    accessibilityActions={ADJUST_ACTIONS}
                    style={styles.fill}
                    onAccessibilityAction={({ nativeEvent }) =>
                        stepValue(nativeEvent.actionName === 'increment' ? step : -step)
                    }
                >
                    <View aria-hidden>
                        <Slider
                            minimumValue={min}
                            maximumValue={max}
                            step={step}
                            value={value}
                            minimumTrackTintColor={palette.accent}
                            maximumTrackTintColor={palette.outline}
                            thumbTintColor={palette.accent}
                            style={styles.slider}
                            onValueChange={setValue}
                        />
                    </View>
                </View>
                <IconButton
                    icon="plus"
                    label={`Increase ${label.toLowerCase()}`}
                    disabled={value >= max}
                    onPress={() => stepValue(step)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { ...ROW, marginTop: 8 },
    fill: { flex: 1 },
    controls: { ...ROW, marginHorizontal: -12 },
    slider: { height: TARGET },
});
