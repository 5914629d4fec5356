import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/button.js';
import ButtonRow from '../../components/button_row.js';
import Label from '../../components/label.js';
import MonthCalendar from '../../components/month_calendar.js';
import { useNoteActions } from '../../components/use_note_actions.js';
import { themed } from '../../contexts/palette_context.js';
import { useServices } from '../../contexts/services_context.js';
import { dayOf, entriesOn, formatDay, timeline } from '../../core/kinds/journal.js';
import { CORNER } from '../../palette.js';
import NoteList from './note_list.js';

/** The Journal tile: Today, a folding calendar, and the entries by date. */
export default function JournalTimeline({ rows: entries, renderRow, empty }) {
    const styles = useStyles();
    const { clock } = useServices();
    const actions = useNoteActions();
    const [isUnfolded, setUnfolded] = useState(false);
    const [chosenDay, setChosenDay] = useState(null);
    const onChosenDay = useMemo(
        () => (isUnfolded ? entriesOn(entries, chosenDay) : []),
        [entries, chosenDay, isUnfolded],
    );
    const showsOneDay = onChosenDay.length > 0;
    const rows = useMemo(() => (showsOneDay ? onChosenDay : timeline(entries)), [entries, onChosenDay, showsOneDay]);

    const startOn = (entryDate) => actions.start({ kind: 'journal', entryDate });

    function openToday() {
        const today = dayOf(clock.now());
        const [latest] = entriesOn(entries, today);
        return latest ? actions.open(latest) : startOn(today);
    }

    function chooseDay(day) {
        if (entriesOn(entries, day).length === 0) startOn(day);
        setChosenDay(day === chosenDay ? null : day);
    }

    const renderEntryOrHeading = useCallback(
        (row) =>
            typeof row === 'string' ? (
                <Label role="heading" aria-level={2} type="title" tone="muted" style={styles.heading}>
                    {row === 'pinned' ? 'Pinned' : formatDay(row, 'MMMM yyyy')}
                </Label>
            ) : (
                renderRow(row, formatDay(row.entryDate, row.pinned ? 'd MMMM yyyy' : 'EEEE d MMM'))
            ),
        [renderRow, styles],
    );

    const header = (
        <View style={styles.header}>
            <ButtonRow>
                <Button title="Today" icon="pencil-outline" onPress={openToday} />
                <Button
                    title="Calendar"
                    icon={isUnfolded ? 'chevron-up' : 'calendar-month-outline'}
                    look="quiet"
                    aria-expanded={isUnfolded}
                    onPress={() => setUnfolded(!isUnfolded)}
                />
            </ButtonRow>
            {isUnfolded && (
                <View style={styles.calendar}>
                    <MonthCalendar entries={entries} selected={showsOneDay ? chosenDay : null} onSelect={chooseDay} />
                </View>
            )}
        </View>
    );
    const footer = showsOneDay && (
        <ButtonRow>
            <Button title="Add to this day" look="quiet" onPress={() => startOn(chosenDay)} />
            <Button title="Show every day" look="quiet" onPress={() => setChosenDay(null)} />
        </ButtonRow>
    );
    return <NoteList rows={rows} renderRow={renderEntryOrHeading} header={header} empty={empty} footer={footer} />;
}

const useStyles = themed((palette) => ({
    header: { gap: 12, marginBottom: 12 },
    calendar: { padding: 4, borderRadius: CORNER.card, backgroundColor: palette.card },
    heading: { paddingTop: 4, paddingBottom: 10 },
}));
