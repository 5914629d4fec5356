import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/icon_button.js';
import Label from '../../components/label.js';
import { usePalette } from '../../contexts/palette_context.js';
import { usePreference, useServices } from '../../contexts/services_context.js';
import { ROW, TARGET } from '../../palette.js';

/** A slider for the preference called `name`, with a button for one step each way. */
export default function NumberSetting({ name, label, unit = '', min, max, step = 1 }) {
    const palette = usePalette();
    const { preferences } = useServices();
    const value = usePreference(name);
    const set = (number) => preferences.set({ [name]: Math.min(max, Math.max(min, Math.round(number))) });
    return (
        <View>
            <View style={styles.heading}>
                <Label style={styles.label}>{label}</Label>
                <Label aria-live="polite" tone="accent">
                    {value + unit}
                </Label>
            </View>
            <View style={styles.controls}>
                <IconButton
                    icon="minus"
                    label={`Decrease ${label.toLowerCase()}`}
                    disabled={value <= min}
                    onPress={() => set(value - step)}
                />
                <Slider
                    aria-label={label}
                    aria-valuemin={min}
                    aria-valuemax={max}
                    aria-valuenow={value}
                    minimumValue={min}
                    maximumValue={max}
                    step={step}
                    value={value}
                    minimumTrackTintColor={palette.accent}
                    maximumTrackTintColor={palette.outline}
                    thumbTintColor={palette.accent}
                    style={styles.slider}
                    onValueChange={set}
                />
                <IconButton
                    icon="plus"
                    label={`Increase ${label.toLowerCase()}`}
                    disabled={value >= max}
                    onPress={() => set(value + step)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { ...ROW, marginTop: 8 },
    label: { flex: 1 },
    controls: { ...ROW, marginHorizontal: -12 },
    slider: { flex: 1, height: TARGET },
});
