import Label from '../../components/label.js';
import { describeMoment } from '../../components/moments.js';
import Touchable from '../../components/touchable.js';
import { themed } from '../../contexts/palette_context.js';
import { useServices } from '../../contexts/services_context.js';
import { formatNumber, plural } from '../../core/text/plural.js';
import { CORNER, GUTTER, MONO } from '../../palette.js';

const REASONS = {
    'autosave-interval': 'While editing',
    tool: 'Before a tool',
    restore: 'Before a restore',
    lockChange: 'Lock changed',
    'replace-all': 'Before Replace all',
    removal: 'Before a large deletion',
    combine: 'Before combining',
    conflict: 'Sync conflict',
    sync: 'Before another device’s change',
};

const describeSize = (bytes) =>
    bytes < 1024 ? plural(bytes, 'byte') : `${formatNumber(Math.round(bytes / 102.4) / 10)} KB`;

export default function VersionRow({ version: { savedAt, size, reason, line, keys }, onPress }) {
    const styles = useStyles();
    const { clock } = useServices();
    return (
        <Touchable testID="version-row" style={styles.card} onPress={onPress}>
            <Label type="title" tone="heading">
                {describeMoment(savedAt, clock.now())}
            </Label>
            <Label type="detail" numberOfLines={1} style={line && styles.line}>
                {line ?? (keys ? 'Locked with another password' : 'Damaged')}
            </Label>
            <Label type="detail" tone="muted">{`${describeSize(size)} · ${REASONS[reason]}`}</Label>
        </Touchable>
    );
}

const useStyles = themed((palette) => ({
    card: { gap: 6, marginBottom: 12, padding: GUTTER, borderRadius: CORNER.card, backgroundColor: palette.card },
    line: { fontFamily: MONO },
}));
