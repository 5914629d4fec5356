import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Icon from '../../components/icon.js';
import Label from '../../components/label.js';
import Touchable from '../../components/touchable.js';
import { themed } from '../../contexts/palette_context.js';
import { useDates } from '../../contexts/use_dates.js';
import { findAnniversaries } from '../../core/kinds/journal.js';
import { plural } from '../../core/text/plural.js';
import { CORNER, GUTTER, ROW, TARGET } from '../../palette.js';

const COLLAPSED_COUNT = 2;

/** Offers the entries that were written on today's date in earlier years. */
export default function OnThisDay({ entries, onOpen }) {
    const styles = useStyles();
    const { today, formatDay } = useDates();
    const [isExpanded, setExpanded] = useState(false);
    const anniversaries = useMemo(() => findAnniversaries(entries, today), [entries, today]);
    if (anniversaries.length === 0) return null;
    const isCollapsed = !isExpanded && anniversaries.length > COLLAPSED_COUNT + 1;

    function renderEntry(entry) {
        const title = entry.title ?? formatDay(entry.entryDate, 'medium');
        const age = `${plural(parseInt(today, 10) - parseInt(entry.entryDate, 10), 'year')} ago`;
        return (
            <Touchable key={entry.id} style={styles.entry} onPress={() => onOpen(entry)}>
                {entry.isLocked && <Icon name="lock" label="Locked" tone="muted" size={18} />}
                <Label type="title" tone="heading" numberOfLines={1} style={styles.title}>
                    {title}
                </Label>
                <Label type="detail" tone="muted">
                    {age}
                </Label>
            </Touchable>
        );
    }

    return (
        <View style={styles.card}>
            <View style={styles.heading}>
                <Icon name="history" tone="muted" size={18} />
                <Label role="heading" type="detail" tone="muted">
                    On this day
                </Label>
            </View>
            {(isCollapsed ? anniversaries.slice(0, COLLAPSED_COUNT) : anniversaries).map(renderEntry)}
            {isCollapsed && (
                <Touchable singleTap style={styles.entry} onPress={() => setExpanded(true)}>
                    <Label tone="accent">Show {anniversaries.length - COLLAPSED_COUNT} more</Label>
                </Touchable>
            )}
        </View>
    );
}

const useStyles = themed((palette) => ({
    card: {
        marginBottom: 12,
        paddingHorizontal: GUTTER,
        paddingTop: 12,
        borderWidth: 1,
        borderRadius: CORNER.card,
        borderColor: palette.rule,
    },
    heading: { ...ROW, gap: 8 },
    entry: { ...ROW, gap: 8, minHeight: TARGET },
    title: { flex: 1 },
}));
