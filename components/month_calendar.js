import { useState } from 'react';
import { View } from 'react-native';
import { themed } from '../contexts/palette_context.js';
import { useServices } from '../contexts/services_context.js';
import { dayOf, formatDay, monthOf, shiftMonth, weeksOf } from '../core/kinds/journal.js';
import { CORNER, ROW, TARGET } from '../palette.js';
import IconButton from './icon_button.js';
import Label from './label.js';
import Touchable from './touchable.js';

/** A month at a time, with a dot on each day that one of `entries` is dated. */
export default function MonthCalendar({ entries, selected, onSelect }) {
    const styles = useStyles();
    const { clock, weekStart } = useServices();
    const today = dayOf(clock.now());
    const [month, setMonth] = useState(monthOf(selected ?? today));
    const written = new Set(entries.map((card) => card.entryDate));
    const weeks = weeksOf(month, weekStart);

    const renderDay = (day, column) =>
        day ? (
            <Touchable
                key={day}
                aria-label={
                    formatDay(day, 'EEEE, d MMMM yyyy') +
                    (written.has(day) ? ', has entries' : '') +
                    (day === selected ? ', selected' : '')
                }
                style={[styles.day, day === today && styles.today, day === selected && styles.selected]}
                onPress={() => onSelect(day)}
            >
                <Label type="detail" tone={day === selected ? 'onButton' : 'ink'} maxFontSizeMultiplier={1.6}>
                    {Number(day.slice(8))}
                </Label>
                <View
                    style={[
                        styles.dot,
                        written.has(day) && (day === selected ? styles.writtenSelected : styles.written),
                    ]}
                />
            </Touchable>
        ) : (
            <View key={column} style={styles.day} />
        );

    return (
        <View>
            <View style={styles.row}>
                <IconButton
                    icon="chevron-left"
                    label="Previous month"
                    onPress={() => setMonth(shiftMonth(month, -1))}
                />
                <Label aria-live="polite" type="title" style={styles.centred}>
                    {formatDay(month, 'MMMM yyyy')}
                </Label>
                <IconButton icon="chevron-right" label="Next month" onPress={() => setMonth(shiftMonth(month, 1))} />
            </View>
            <View aria-hidden style={styles.row}>
                {weeks[1].map((day) => (
                    <Label key={day} type="caption" tone="muted" maxFontSizeMultiplier={1.6} style={styles.centred}>
                        {formatDay(day, 'EEEEEE')}
                    </Label>
                ))}
            </View>
            {weeks.map((week, index) => (
                <View key={index} style={styles.row}>
                    {week.map(renderDay)}
                </View>
            ))}
        </View>
    );
}

const useStyles = themed((palette) => ({
    row: ROW,
    centred: { flex: 1, textAlign: 'center' },
    day: {
        flex: 1,
        minHeight: TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CORNER.control,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    today: { borderColor: palette.outline },
    selected: { backgroundColor: palette.button, borderColor: palette.button },
    dot: { width: 6, height: 6, borderRadius: 3 },
    written: { backgroundColor: palette.accent },
    writtenSelected: { backgroundColor: palette.onButton },
}));
