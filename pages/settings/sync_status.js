import { StyleSheet, View } from 'react-native';
import Icon from '../../components/icon.js';
import Label from '../../components/label.js';
import { describeMoment } from '../../components/moments.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { getDisplayTitle } from '../../core/notes/note_summary.js';
import { SIGNED_OUT } from '../../core/sync/http.js';
import { formatNumber, plural } from '../../core/text/plural.js';
import { GUTTER } from '../../palette.js';

const STATES = {
    off: { icon: 'cloud-off-outline', words: 'Off' },
    synced: { icon: 'cloud-check-outline', words: 'Synced', tone: 'accent' },
    syncing: { icon: 'cloud-sync-outline', words: 'Syncing', tone: 'accent' },
    offline: { icon: 'cloud-off-outline', words: 'Offline' },
    unavailable: { icon: 'cloud-alert-outline', words: 'Sync unavailable', tone: 'danger' },
    'signed-out': { icon: 'cloud-alert-outline', words: SIGNED_OUT, tone: 'danger' },
};
const MOST_NAMED = 5;

function describeDetails({ progress, pendingCount, lastSyncAt, state }, now) {
    return [
        progress?.received && `Received ${plural(progress.received, 'note')}`,
        progress?.total && `Sent ${formatNumber(progress.sent)} of ${formatNumber(progress.total)}`,
        pendingCount && `${formatNumber(pendingCount)} pending`,
        lastSyncAt && `Last sync: ${describeMoment(lastSyncAt, now)}`,
        state.value.address,
    ]
        .filter(Boolean)
        .join('\n');
}

function describeProblems({ refused, state }, cards) {
    const { skipped } = state.value;
    return [
        ...[...refused]
            .slice(0, MOST_NAMED)
            .map(([id, { reason }]) => `“${getDisplayTitle(cards.get(id))}” was not sent. ${reason}`),
        refused.size > MOST_NAMED && `${plural(refused.size - MOST_NAMED, 'more note')} not sent.`,
        skipped.length && `Skipped ${plural(skipped.length, 'note')} that this app can’t read. An update may help.`,
    ]
        .filter(Boolean)
        .join('\n');
}

export default function SyncStatus() {
    const { sync, notebook, clock } = useServices();
    const { icon, words, tone } = STATES[useObserved(sync, ({ status }) => status)];
    const details = useObserved(sync, () => describeDetails(sync, clock.now()));
    const problems = useObserved(sync, () => describeProblems(sync, notebook.summaries));
    return (
        <View style={styles.row}>
            <Icon name={icon} tone={tone} />
            <View style={styles.words}>
                <Label role="status" aria-live="polite">
                    {words}
                </Label>
                <Label type="detail" tone="muted">
                    {details}
                </Label>
                {problems !== '' && (
                    <Label type="detail" tone="danger">
                        {problems}
                    </Label>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: GUTTER },
    words: { flex: 1, gap: 2 },
});
