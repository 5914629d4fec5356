import { useCallback } from 'react';
import { View } from 'react-native';
import Label from '../../components/label.js';
import Touchable from '../../components/touchable.js';
import { themed } from '../../contexts/palette_context.js';
import { useDates } from '../../contexts/use_dates.js';
import { formatNumber, plural } from '../../core/text/plural.js';
import { CORNER, GUTTER, MONO, ROW } from '../../palette.js';
import { useAsyncResult } from './use_async_result.js';

const REASONS = {
    'autosave-interval': 'While editing',
    tool: 'Before a tool',
    restore: 'Before a restore',
    lockChange: 'Lock changed',
    'replace-all': 'Before Replace all',
    removal: 'Before text was removed',
    combine: 'Before combining',
    conflict: 'Sync conflict',
    sync: 'Before another device’s change',
    deleted: 'When it was deleted',
    damaged: 'Damaged data',
};

const describeSize = (bytes) =>
    bytes < 1024 ? plural(bytes, 'byte') : `${formatNumber(Math.round(bytes / 102.4) / 10)} KB`;

function describeWordCounts({ addedWordCount, removedWordCount, firstChangedLine }) {
    if (addedWordCount + removedWordCount === 0) return firstChangedLine ? 'Same words' : 'No change';
    const counts = [
        addedWordCount > 0 && `+${formatNumber(addedWordCount)}`,
        removedWordCount > 0 && `−${formatNumber(removedWordCount)}`,
    ];
    return `${counts.filter(Boolean).join(' ')} ${addedWordCount + removedWordCount === 1 ? 'word' : 'words'}`;
}

/** A version's date, size and reason, and what changed since the version before it. */
export default function VersionRow({ reader, index, onPress }) {
    const styles = useStyles();
    const { formatMoment } = useDates();
    const { savedAt, size, reason } = reader.entries[index];
    const { value: changes, error } = useAsyncResult(
        useCallback(() => reader.summariseVersion(index), [reader, index]),
    );
    const problem = error && (error.code === 'missing-key' ? 'Locked with another password' : 'Damaged');
    return (
        <Touchable testID="version-row" style={styles.card} onPress={onPress}>
            <View style={styles.heading}>
                <Label type="title" tone="heading">
                    {formatMoment(savedAt)}
                </Label>
                {changes && <Label type="detail">{describeWordCounts(changes)}</Label>}
            </View>
            <Label type="detail" numberOfLines={1} style={!problem && styles.line}>
                {problem || changes?.firstChangedLine || '\u00A0'}
            </Label>
            <Label type="detail" tone="muted">
                {[describeSize(size), REASONS[reason]].filter(Boolean).join(' · ')}
            </Label>
        </Touchable>
    );
}

const useStyles = themed((palette) => ({
    card: { gap: 6, marginBottom: 12, padding: GUTTER, borderRadius: CORNER.card, backgroundColor: palette.card },
    heading: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12, minHeight: 20 },
    line: { fontFamily: MONO },
}));
