import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/button.js';
import ButtonRow from '../../components/button_row.js';
import Label from '../../components/label.js';
import MonthCalendar from '../../components/month_calendar.js';
import { useNoteActions } from '../../components/use_note_actions.js';
import { themed } from '../../contexts/palette_context.js';
import { useServices } from '../../contexts/services_context.js';
import { useDates } from '../../contexts/use_dates.js';
import { dayOf, entriesOn, timeline } from '../../core/kinds/journal.js';
import { plural } from '../../core/text/plural.js';
import { CORNER } from '../../palette.js';
import JournalLockBar from './journal_lock_bar.js';
import NoteList from './note_list.js';
import OnThisDay from './on_this_day.js';
import TileBar from './tile_bar.js';

/** The Journal tile: Today, a folding calendar, On this day, and the entries by date. */
export default function JournalTimeline({ rows: entries, renderRow, empty, roundButton }) {
    const styles = useStyles();
    const { clock, notebook } = useServices();
    const { formatDay } = useDates();
    const actions = useNoteActions();
    const [showsCalendar, setShowsCalendar] = useState(false);
    const [chosenDay, setChosenDay] = useState(null);
    const onChosenDay = useMemo(() => (chosenDay ? entriesOn(entries, chosenDay) : []), [entries, chosenDay]);
    const allRows = useMemo(() => timeline(entries), [entries]);
    const showsOneDay = onChosenDay.length > 0;

    const startOn = (entryDate) => actions.start({ kind: 'journal', entryDate });

    function resetCalendar(isShown) {
        setShowsCalendar(isShown);
        setChosenDay(null);
    }

    async function openToday() {
        resetCalendar(false);
        // Just after launch, today's entry may not be among `entries` yet.
        await notebook.loaded;
        const today = dayOf(clock.now());
        const [latest] = entriesOn(notebook.listSummaries(), today).filter(({ kind }) => kind === 'journal');
        return latest ? actions.open(latest) : startOn(today);
    }

    function chooseDay(day) {
        if (entriesOn(entries, day).length === 0) startOn(day);
        setChosenDay(showsOneDay && day === chosenDay ? null : day);
    }

    const renderEntryOrHeading = useCallback(
        (row) =>
            typeof row === 'string' ? (
                <Label role="heading" type="title" tone="muted" style={styles.heading}>
                    {row === 'pinned' ? 'Pinned' : formatDay(row, 'monthAndYear')}
                </Label>
            ) : (
                renderRow(row, { showsEntryDate: true })
            ),
        [renderRow, formatDay, styles],
    );

    const header = (
        <View style={styles.header}>
            <ButtonRow>
                <Button title="Today" icon="pencil-outline" onPress={openToday} />
                <Button
                    title="Calendar"
                    icon={showsCalendar ? 'chevron-up' : 'calendar-month-outline'}
                    look="quiet"
                    aria-expanded={showsCalendar}
                    onPress={() => resetCalendar(!showsCalendar)}
                />
            </ButtonRow>
            <TileBar text={entries.length > 0 && plural(entries.length, 'entry', 'entries')}>
                <JournalLockBar />
            </TileBar>
            {showsCalendar ? (
                <View style={styles.calendar}>
                    <MonthCalendar entries={entries} selected={showsOneDay ? chosenDay : null} onSelect={chooseDay} />
                </View>
            ) : (
                <OnThisDay entries={entries} onOpen={actions.open} />
            )}
        </View>
    );
    const footer = showsOneDay && (
        <ButtonRow>
            <Button title="Add to this day" look="quiet" onPress={() => startOn(chosenDay)} />
            <Button title="Show every day" look="quiet" onPress={() => setChosenDay(null)} />
        </ButtonRow>
    );
    return (
        <NoteList
            rows={showsOneDay ? onChosenDay : allRows}
            renderRow={renderEntryOrHeading}
            header={header}
            empty={empty}
            footer={footer}
            isFooterFullWidth
            // It would cover the calendar's days, each of which starts an entry.
            roundButton={!showsCalendar && roundButton}
        />
    );
}

const useStyles = themed((palette) => ({
    header: { gap: 4 },
    calendar: { marginBottom: 12, padding: 4, borderRadius: CORNER.card, backgroundColor: palette.card },
    heading: { paddingTop: 4, paddingBottom: 10 },
}));
