import { useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useServices } from '../contexts/services_context.js';
import { useDates } from '../contexts/use_dates.js';
import { monthOf, quartersOf, shiftMonth, weeksOf } from '../core/kinds/journal.js';
import { ROW, TARGET } from '../palette.js';
import CalendarCell, { MAX_CALENDAR_FONT_SCALE } from './calendar_cell.js';
import Icon from './icon.js';
import IconButton from './icon_button.js';
import Label from './label.js';
import Touchable from './touchable.js';

const WEEKDAY_ROW_HEIGHT = 24;

/**
 * A month's days or, after a tap on its title, a year's months, with a dot wherever one of `entries` is dated.
 * Its height never changes, so the arrows stay under the finger in a sheet.
 */
export default function MonthCalendar({ entries, selected, onSelect }) {
    const { weekStart } = useServices();
    const { today, formatDay } = useDates();
    const [month, setMonth] = useState(monthOf(selected ?? today));
    const [showsYear, setShowsYear] = useState(false);
    const writtenDaysAndMonths = useMemo(
        () => new Set(entries.flatMap(({ entryDate }) => [entryDate, monthOf(entryDate)])),
        [entries],
    );
    const unit = showsYear ? 'year' : 'month';
    const formatTitle = (shownMonth) => (showsYear ? shownMonth.slice(0, 4) : formatDay(shownMonth, 'monthAndYear'));

    function step(direction) {
        const nextMonth = shiftMonth(month, direction * (showsYear ? 12 : 1));
        setMonth(nextMonth);
        AccessibilityInfo.announceForAccessibility(formatTitle(nextMonth));
    }

    function chooseMonth(chosenMonth) {
        setMonth(chosenMonth);
        setShowsYear(false);
    }

    const renderMonth = (each) => (
        <CalendarCell
            key={each}
            title={formatDay(each, 'month')}
            name={formatDay(each, 'monthAndYear')}
            hasEntries={writtenDaysAndMonths.has(each)}
            isCurrent={each === monthOf(today)}
            isSelected={selected?.startsWith(each)}
            onPress={() => chooseMonth(each)}
        />
    );

    const renderDay = (day, column) =>
        day ? (
            <CalendarCell
                key={day}
                title={Number(day.slice(8))}
                name={formatDay(day, 'full')}
                hasEntries={writtenDaysAndMonths.has(day)}
                isCurrent={day === today}
                isSelected={day === selected}
                onPress={() => onSelect(day)}
            />
        ) : (
            <View key={column} style={styles.blank} />
        );

    const renderWeekday = (day) => (
        <Label
            key={day}
            type="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            style={styles.weekday}
        >
            {formatDay(day, 'weekday')}
        </Label>
    );

    const gridRows = showsYear ? quartersOf(month) : weeksOf(month, weekStart);
    return (
        <View>
            <View style={styles.header}>
                <IconButton icon="chevron-left" label={`Previous ${unit}`} onPress={() => step(-1)} />
                <Touchable
                    aria-label={formatTitle(month)}
                    aria-expanded={showsYear}
                    accessibilityHint="Chooses a month and a year"
                    style={styles.title}
                    onPress={() => setShowsYear(!showsYear)}
                >
                    <Label
                        type="title"
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
                        style={styles.titleText}
                    >
                        {formatTitle(month)}
                    </Label>
                    <Icon name={showsYear ? 'menu-up' : 'menu-down'} size={20} />
                </Touchable>
                <IconButton icon="chevron-right" label={`Next ${unit}`} onPress={() => step(1)} />
            </View>
            <View style={styles.grid}>
                {!showsYear && (
                    <View aria-hidden style={styles.weekdays}>
                        {gridRows[1].map(renderWeekday)}
                    </View>
                )}
                {gridRows.map((cells, index) => (
                    <View key={index} style={styles.gridRow}>
                        {cells.map(showsYear ? renderMonth : renderDay)}
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: ROW,
    title: { ...ROW, flex: 1, justifyContent: 'center', minHeight: TARGET },
    titleText: { flexShrink: 1 },
    grid: { height: WEEKDAY_ROW_HEIGHT + 6 * TARGET },
    weekdays: { ...ROW, height: WEEKDAY_ROW_HEIGHT },
    weekday: { flex: 1, textAlign: 'center' },
    gridRow: { flex: 1, flexDirection: 'row' },
    // It has a cell's border, so that it has a cell's width.
    blank: { flex: 1, borderWidth: 1, borderColor: 'transparent' },
});
