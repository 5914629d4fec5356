import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/icon_button.js';
import Label from '../../components/label.js';
import Touchable from '../../components/touchable.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved } from '../../contexts/services_context.js';
import { useNoteSummaries } from '../../contexts/use_note_summaries.js';
import { formatDay, neighboursOf } from '../../core/kinds/journal.js';
import { GUTTER, ROW, TARGET } from '../../palette.js';
import EntryDateSheet from './entry_date_sheet.js';

/** A journal entry's date, and the steps to the entries before and after it. */
export default function EntryDateBar({ note, actions, readOnly }) {
    const { present, notify } = useOverlays();
    const entries = useNoteSummaries().filter((card) => card.kind === 'journal');
    const entryDate = useObserved(note, ({ flags }) => flags.entryDate);
    const { previous, next } = neighboursOf(entries, { id: note.id, createdAt: note.createdAt, entryDate });
    const date = formatDay(entryDate, 'EEE, d MMMM yyyy');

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
