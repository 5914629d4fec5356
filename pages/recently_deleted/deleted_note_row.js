import { View } from 'react-native';
import Button from '../../components/button.js';
import ButtonRow from '../../components/button_row.js';
import Icon from '../../components/icon.js';
import Label from '../../components/label.js';
import { themed } from '../../contexts/palette_context.js';
import { useServices } from '../../contexts/services_context.js';
import { useDates } from '../../contexts/use_dates.js';
import { countDaysLeft } from '../../core/notes/deleted_notes.js';
import { getDisplayTitle } from '../../core/notes/note_summary.js';
import { plural } from '../../core/text/plural.js';
import { CORNER, GUTTER, ROW } from '../../palette.js';

export default function DeletedNoteRow({ summary, onRestore, onErase }) {
    const styles = useStyles();
    const now = useServices().clock.now();
    const { formatMoment } = useDates();
    const title = getDisplayTitle(summary);
    return (
        <View testID="deleted-note-row" role="group" aria-label={title} style={styles.card}>
            <View style={styles.heading}>
                {summary.isLocked && <Icon name="lock" label="Locked" size={18} />}
                <Label type="title" tone="heading" numberOfLines={2} style={styles.title}>
                    {title}
                </Label>
            </View>
            <Label type="detail" tone="muted">
                {`${formatMoment(summary.deletedAt)} · ${plural(Math.max(1, countDaysLeft(summary, now)), 'day')} left`}
            </Label>
            <ButtonRow style={styles.buttons}>
                <Button title="Erase now" look="quiet" accessibilityHint={title} onPress={onErase} />
                <Button title="Restore" accessibilityHint={title} onPress={onRestore} />
            </ButtonRow>
        </View>
    );
}

const useStyles = themed((palette) => ({
    card: { gap: 4, marginBottom: 12, padding: GUTTER, borderRadius: CORNER.card, backgroundColor: palette.card },
    heading: { ...ROW, gap: 6 },
    title: { flex: 1 },
    buttons: { marginTop: 8 },
}));
