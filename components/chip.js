import { View } from 'react-native';
import { themed } from '../contexts/palette_context.js';
import { ROW, TARGET } from '../palette.js';
import Icon from './icon.js';
import Label from './label.js';
import Touchable from './touchable.js';

/** A small button for a secondary choice. Its touch target is taller than its outline. */
export default function Chip({ icon, title, isSelected = false, ...props }) {
    const styles = useStyles();
    return (
        <Touchable singleTap aria-label={title} style={styles.target} {...props}>
            <View style={[styles.chip, isSelected && styles.selected]}>
                <Icon name={icon} tone="accent" size={18} />
                <Label type="detail" tone={isSelected ? 'accent' : 'ink'} numberOfLines={1} style={styles.title}>
                    {title}
                </Label>
            </View>
        </Touchable>
    );
}

const useStyles = themed((palette) => ({
    target: { alignSelf: 'flex-start', justifyContent: 'center', maxWidth: 280, minHeight: TARGET },
    chip: {
        ...ROW,
        gap: 6,
        paddingHorizontal: 12,
        paddingVertical: 6,
        borderWidth: 1,
        borderRadius: TARGET / 2,
        borderColor: palette.outline,
    },
    selected: { borderColor: palette.accent },
    title: { flexShrink: 1 },
}));
