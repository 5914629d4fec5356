import { View } from 'react-native';
import { themed } from '../contexts/palette_context.js';
import { CORNER } from '../palette.js';
import Label from './label.js';
import Touchable from './touchable.js';

// The calendar's height is fixed, and seven days share its width.
export const MAX_CALENDAR_FONT_SCALE = 1.6;

/** A day or a month, with a dot if it has entries. `name` is its whole date, for screen readers. */
export default function CalendarCell({ title, name, hasEntries, isCurrent, isSelected, onPress }) {
    const styles = useStyles();
    return (
        <Touchable
            singleTap
            aria-label={[name, hasEntries && 'has entries', isSelected && 'selected'].filter(Boolean).join(', ')}
            style={[styles.cell, isCurrent && styles.current, isSelected && styles.selected]}
            onPress={onPress}
        >
            <Label
                type="detail"
                tone={isSelected ? 'onButton' : 'ink'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            >
                {title}
            </Label>
            <View style={[styles.dot, hasEntries && (isSelected ? styles.selectedDot : styles.entriesDot)]} />
        </Touchable>
    );
}

const useStyles = themed((palette) => ({
    cell: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingTop: 4,
        borderRadius: CORNER.control,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    current: { borderColor: palette.outline },
    selected: { backgroundColor: palette.button, borderColor: palette.button },
    dot: { width: 6, height: 6, borderRadius: 3 },
    entriesDot: { backgroundColor: palette.accent },
    selectedDot: { backgroundColor: palette.onButton },
}));
