import { memo } from 'react';
import { View } from 'react-native';
import Icon from '../../components/icon.js';
import Label from '../../components/label.js';
import { describeMoment } from '../../components/moments.js';
import ProgressBar from '../../components/progress_bar.js';
import Touchable from '../../components/touchable.js';
import { themed } from '../../contexts/palette_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { describeProgress } from '../../core/kinds/checklist.js';
import { getDisplayTitle } from '../../core/notes/note_summary.js';
import { CORNER, GUTTER, MONO, ROW } from '../../palette.js';

/** `matched` is the line that a search found, and `when` stands in for the edit date. */
export default memo(function NoteRow({ card, view, actions, matched, when }) {
    const styles = useStyles();
    const { Menu, clock, sync } = useServices();
    const isSyncOn = useObserved(sync.state, ({ value }) => value.enabled);
    const { id, pinned, salt, progress, isPending, notice } = card;
    const title = getDisplayTitle(card);
    const preview = matched && matched !== title ? matched : card.preview;
    const details = [when ?? describeMoment(card.updatedAt, clock.now()), isSyncOn && isPending && 'Pending'];

    const menu = [
        { title: pinned ? 'Unpin' : 'Pin', run: () => actions.setFlags(id, { pinned: !pinned }) },
        { title: 'Duplicate', run: () => actions.duplicate(id) },
        salt
            ? { title: 'Unlock', run: () => actions.removeLock(id) }
            : { title: 'Lock', run: () => actions.setPassword(id) },
        { title: 'Delete', destructive: true, run: () => actions.remove(id) },
    ];

    return (
        <View testID="note-row" role="group" aria-label={title} style={styles.card}>
            <View style={styles.main}>
                <Menu onHold actions={menu}>
                    {(trigger) => (
                        <Touchable
                            {...trigger}
                            style={styles.body}
                            accessibilityActions={menu.map((action) => ({ name: action.title, label: action.title }))}
                            onAccessibilityAction={({ nativeEvent }) =>
                                menu.find((action) => action.title === nativeEvent.actionName)?.run()
                            }
                            onPress={() => actions.open(card)}
                        >
                            <View style={styles.line}>
                                <Label type="title" tone="heading" numberOfLines={2} style={styles.main}>
                                    {title}
                                </Label>
                                {pinned && <Icon name="pin" label="Pinned" tone="accent" size={18} />}
                                {card.readOnly && (
                                    <Icon name="pencil-off-outline" label="Read-only" tone="muted" size={18} />
                                )}
                            </View>
                            {salt && (
                                <View style={styles.line}>
                                    <Icon name="lock" label="Locked" />
                                </View>
                            )}
                            {Boolean(preview) && (
                                <Label type="detail" numberOfLines={2} style={styles.preview}>
                                    {preview}
                                </Label>
                            )}
                            {progress && <ProgressBar {...progress} label={describeProgress(progress)} />}
                            <View style={styles.line}>
                                <Icon name={view.icon} tone="muted" size={16} />
                                <Label type="detail" tone="muted" style={styles.main}>
                                    {details.filter(Boolean).join(' · ')}
                                </Label>
                            </View>
                            {notice && (
                                <Label type="detail" tone="accent">
                                    Merged from another device
                                </Label>
                            )}
                        </Touchable>
                    )}
                </Menu>
            </View>
            {view.RowAction && <view.RowAction card={card} actions={actions} />}
        </View>
    );
});

const useStyles = themed((palette) => ({
    card: { flexDirection: 'row', marginBottom: 12, borderRadius: CORNER.card, backgroundColor: palette.card },
    main: { flex: 1 },
    body: { gap: 6, padding: GUTTER, borderRadius: CORNER.card },
    line: { ...ROW, gap: 6 },
    preview: { fontFamily: MONO },
}));
