import { StyleSheet, View } from 'react-native';
import Announcement from '../../components/announcement.js';
import Icon from '../../components/icon.js';
import Label from '../../components/label.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { useDates } from '../../contexts/use_dates.js';
import { getDisplayTitle } from '../../core/notes/note_summary.js';
import { SIGNED_OUT } from '../../core/sync/http_errors.js';
import { formatNumber, plural } from '../../core/text/plural.js';
import { GUTTER } from '../../palette.js';

const STATUS_VIEWS = {
    off: { icon: 'cloud-off-outline', label: 'Off' },
    synced: { icon: 'cloud-check-outline', label: 'Synced', tone: 'accent' },
    syncing: { icon: 'cloud-sync-outline', label: 'Syncing', tone: 'accent' },
    incomplete: { icon: 'cloud-alert-outline', label: 'Some notes can’t sync', tone: 'danger' },
    offline: { icon: 'cloud-off-outline', label: 'Offline' },
    unavailable: { icon: 'cloud-alert-outline', label: 'Sync unavailable', tone: 'danger' },
    'signed-out': { icon: 'cloud-alert-outline', label: SIGNED_OUT, tone: 'danger' },
};
const SIGNED_OUT_REASONS = {
    'no-notebook':
        'The cloud copy is gone from this server. Your notes are safe here. Start syncing anew, or enter another device’s new key.',
    'no-key':
        'This phone doesn’t have the sync key. Your notes are safe here. Enter the key from another device, or start syncing anew.',
};
const MAX_NAMED_COUNT = 5;

function describeDetails({ progress, pendingCount, state }, formatMoment) {
    const { lastSyncAt, address } = state.value;
    return [
        progress?.received && `Received ${plural(progress.received, 'note')}`,
        progress?.total && `Sent ${formatNumber(progress.sent)} of ${formatNumber(progress.total)}`,
        pendingCount && `${formatNumber(pendingCount)} pending`,
        lastSyncAt && `Last sync: ${formatMoment(lastSyncAt)}`,
        address,
    ]
        .filter(Boolean)
        .join('\n');
}

function describeProblems({ status, failure, rejections, state }, { summaries, damagedIds }) {
    if (status === 'off') return '';
    const unsent = [
        ...[...rejections].map(([id, { reason }]) => ({ summary: summaries.get(id), reason })),
        ...[...damagedIds].map((id) => ({ summary: summaries.get(id), reason: 'It is damaged on this device.' })),
    ].filter(({ summary }) => summary.isPending);
    const skippedCount = state.value.skipped.length;
    return [
        status === 'signed-out' && SIGNED_OUT_REASONS[failure.code],
        status === 'unavailable' && failure.message,
        ...unsent
            .slice(0, MAX_NAMED_COUNT)
            .map(({ summary, reason }) => `“${getDisplayTitle(summary)}” was not sent. ${reason}`),
        unsent.length > MAX_NAMED_COUNT && `${plural(unsent.length - MAX_NAMED_COUNT, 'more note')} not sent.`,
        skippedCount > 0 && `Skipped ${plural(skippedCount, 'note')} that this app can’t read. An update may help.`,
    ]
        .filter(Boolean)
        .join('\n');
}

export default function SyncStatus() {
    const { sync, notebook } = useServices();
    const { formatMoment } = useDates();
    const { icon, label, tone } = STATUS_VIEWS[useObserved(sync, ({ status }) => status)];
    const details = useObserved(sync, () => describeDetails(sync, formatMoment));
    const problems = useObserved(sync, () => describeProblems(sync, notebook));
    return (
        <View style={styles.row}>
            <Icon name={icon} tone={tone} />
            <View style={styles.column}>
                <Announcement role="status" type="body" tone="ink" message={label} />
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
    column: { flex: 1, gap: 2 },
});
