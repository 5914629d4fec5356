import { View } from 'react-native';
import { themed } from '../contexts/palette_context.js';
import { ROW } from '../palette.js';
import Label from './label.js';

export default function ProgressBar({ done, total, label, style }) {
    const styles = useStyles();
    return (
        <View style={[styles.row, style]}>
            <View aria-hidden style={styles.track}>
                <View style={[styles.fill, { width: `${(100 * done) / total}%` }]} />
            </View>
            <Label type="detail" style={styles.label}>
                {label}
            </Label>
        </View>
    );
}

const useStyles = themed((palette) => ({
    row: { ...ROW, gap: 12 },
    track: { flex: 1, minWidth: 40, height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: palette.rule },
    fill: { height: '100%', backgroundColor: palette.accent },
    label: { flexShrink: 1 },
}));
