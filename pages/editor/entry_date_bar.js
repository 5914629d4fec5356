import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/icon_button.js';
import Label from '../../components/label.js';
import Touchable from '../../components/touchable.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved } from '../../contexts/services_context.js';
import { useDates } from '../../contexts/use_dates.js';
import { useSummariesOfKind } from '../../contexts/use_summaries_of_kind.js';
import { neighboursOf } from '../../core/kinds/journal.js';
import { GUTTER, ROW, TARGET } from '../../palette.js';
import EntryDateSheet from './entry_date_sheet.js';

/** A journal entry's date, and the steps to the entries before and after it. */
export default function EntryDateBar({ note, actions, readOnly }) {
    const { present, notify } = useOverlays();
    const { formatDay } = useDates();
    const entries = useSummariesOfKind('journal');
    const entryDate = useObserved(note, ({ flags }) => flags.entryDate);
    const { previous, next } = useMemo(
        () => neighboursOf(entries, { id: note.id, createdAt: note.createdAt, entryDate }),
        [entries, note, entryDate],
    );
    const date = formatDay(entryDate, 'long');

    async function changeDate() {
        if (readOnly) return notify('This note is read-only');
        const day = await present(EntryDateSheet, { entries, selected: entryDate });
        if (day && day !== entryDate) actions.setFlags(note.id, { entryDate: day });
    }

    return (
        <View style={styles.bar}>
            <Touchable aria-label={`Entry date: ${date}`} style={styles.date} onPress={changeDate}>
                <Label type="title" tone="accent">
                    {date}
                </Label>
            </Touchable>
            <IconButton
                icon="chevron-left"
                label="Previous entry"
                disabled={!previous}
                onPress={() => actions.open(previous)}
            />
            <IconButton icon="chevron-right" label="Next entry" disabled={!next} onPress={() => actions.open(next)} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { ...ROW, paddingStart: GUTTER, paddingEnd: 4 },
    date: { flex: 1, justifyContent: 'center', minHeight: TARGET },
});
