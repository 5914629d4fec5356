import { useMemo } from 'react';
import { View } from 'react-native';
import Label from '../../components/label.js';
import List from '../../components/list.js';
import { themed } from '../../contexts/palette_context.js';
import { useWritingStyle } from '../../contexts/services_context.js';
import { foldUnchanged } from '../../core/text/compare.js';
import { plural } from '../../core/text/plural.js';
import { GUTTER } from '../../palette.js';

export default function ChangedLines({ changes }) {
    const styles = useStyles();
    const writing = useWritingStyle();
    const rows = useMemo(() => foldUnchanged(changes), [changes]);
    const renderRow = ({ item: { sign, line, folded } }) =>
        folded ? (
            <Label type="detail" tone="muted" style={styles.fold}>
                {plural(folded, 'unchanged line')}
            </Label>
        ) : (
            <View accessible style={[styles.row, styles[sign]]}>
                <Label style={writing}>{`${sign} `}</Label>
                <Label style={[writing, styles.line]}>{line}</Label>
            </View>
        );
    return <List tabIndex={0} data={rows} renderItem={renderRow} />;
}

const useStyles = themed((palette) => ({
    row: { flexDirection: 'row', paddingHorizontal: GUTTER },
    line: { flex: 1 },
    fold: { paddingVertical: 8, textAlign: 'center' },
    '+': { backgroundColor: palette.added },
    '-': { backgroundColor: palette.removed },
}));
