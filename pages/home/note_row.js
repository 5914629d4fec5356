import { memo } from 'react';
import { View } from 'react-native';
import Label from '../../components/label.js';
import Touchable from '../../components/touchable.js';
import { themed } from '../../contexts/palette_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { useDates } from '../../contexts/use_dates.js';
import { getDisplayTitle } from '../../core/notes/note_summary.js';
import { CORNER, GUTTER, TARGET } from '../../palette.js';
import HoldMenu from './hold_menu.js';
import NoteRowContent from './note_row_content.js';

/** Returns the `title` and `date` that a row shows. A locked entry whose title is hidden is titled by its date. */
function describeNote(summary, dates, { isCompact, showsEntryDate }) {
    const entryDate = summary.kind === 'journal' && dates.formatDay(summary.entryDate, 'medium');
    if (entryDate && summary.title === undefined)
        return { title: entryDate, date: dates.formatTime(summary.createdAt) };
    const title = getDisplayTitle(summary);
    if (entryDate && showsEntryDate) return { title, date: entryDate };
    return { title, date: (isCompact ? dates.formatShortMoment : dates.formatMoment)(summary.updatedAt) };
}

function createMenu({ id, pinned, isLocked }, actions) {
    return [
        { title: pinned ? 'Unpin' : 'Pin', run: () => actions.setFlags(id, { pinned: !pinned }) },
        { title: 'Duplicate', run: () => actions.duplicate(id) },
        isLocked
            ? { title: 'Unlock', run: () => actions.removeLock(id) }
            : { title: 'Lock', run: () => actions.setPassword(id) },
        { title: 'Delete', destructive: true, run: () => actions.remove(id) },
    ];
}

/**
 * `match` is what a search found: `{ line, start, end, isInTitle, selection }`. A journal entry shows its own date
 * instead of its edit date in search results and with `showsEntryDate`.
 */
export default memo(function NoteRow({ summary, view, actions, match, showsEntryDate = Boolean(match) }) {
    const styles = useStyles();
    const dates = useDates();
    const isSyncOn = useObserved(useServices().sync.state, ({ value }) => value.enabled);
    const isCompact = Boolean(summary.isLocked || view.RowAction);
    const { title, date } = describeNote(summary, dates, { isCompact, showsEntryDate });

    return (
        <View testID="note-row" role="group" aria-label={title} style={styles.card}>
            {view.RowAction && <view.RowAction summary={summary} actions={actions} />}
            <View style={styles.main}>
                <HoldMenu actions={createMenu(summary, actions)}>
                    {(trigger) => (
                        <Touchable
                            {...trigger}
                            style={[styles.body, isCompact && styles.compactBody, view.RowAction && styles.afterAction]}
                            onPress={() => actions.open(summary, { selection: match?.selection })}
                        >
                            <NoteRowContent
                                summary={summary}
                                title={title}
                                detail={isSyncOn && summary.isPending ? `${date} · Pending` : date}
                                kindIcon={view.icon}
                                match={match}
                                isCompact={isCompact}
                            />
                            {summary.isDamaged && (
                                <Label type="detail" tone="danger">
                                    Damaged
                                </Label>
                            )}
                            {summary.notice && (
                                <Label type="detail" tone="accent">
                                    {summary.notice === 'repaired'
                                        ? 'Repaired from the server'
                                        : 'Merged from another device'}
                                </Label>
                            )}
                        </Touchable>
                    )}
                </HoldMenu>
            </View>
        </View>
    );
});

const useStyles = themed((palette) => ({
    card: { flexDirection: 'row', marginBottom: 10, borderRadius: CORNER.card, backgroundColor: palette.card },
    main: { flex: 1 },
    body: { gap: 6, padding: GUTTER, borderRadius: CORNER.card },
    compactBody: { gap: 0, justifyContent: 'center', minHeight: TARGET + 4, paddingVertical: 8 },
    afterAction: { paddingStart: 12 },
}));
