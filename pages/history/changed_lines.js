import { useMemo } from 'react';
import { Text, View } from 'react-native';
import Label from '../../components/label.js';
import List from '../../components/list.js';
import { themed } from '../../contexts/palette_context.js';
import { useWritingStyle } from '../../contexts/services_context.js';
import { diffLines, foldUnchangedLines, markChangedWords } from '../../core/text/diff.js';
import { plural } from '../../core/text/plural.js';
import { GUTTER } from '../../palette.js';

function describeRestoration(rows) {
    const countRows = (sign) => rows.filter((row) => row.sign === sign).length;
    const [addedCount, removedCount] = [countRows('+'), countRows('-')];
    if (addedCount + removedCount === 0) return 'This version is the same as the note now.';
    return `Restoring adds ${plural(addedCount, 'line')} (+) and removes ${plural(removedCount, 'line')} (-).`;
}

/** What restoring would change: the lines of both texts, with the changed words of a changed line marked. */
export default function ChangedLines({ before, after }) {
    const styles = useStyles();
    const writing = useWritingStyle();
    const { rows, summary } = useMemo(() => {
        const allRows = diffLines(before, after);
        return { rows: foldUnchangedLines(allRows), summary: describeRestoration(allRows) };
    }, [before, after]);

    function renderWords(row) {
        if (row.counterpart === undefined || row.sign === ' ') return row.line;
        return markChangedWords(row).map(({ text, isChanged }, index) =>
            isChanged ? (
                <Text key={index} testID="changed-words" style={styles.changedWords}>
                    {text}
                </Text>
            ) : (
                text
            ),
        );
    }

    const renderRow = ({ item: row }) =>
        row.foldedLineCount ? (
            <Label type="detail" tone="muted" style={styles.fold}>
                {plural(row.foldedLineCount, 'unchanged line')}
            </Label>
        ) : (
            <View accessible style={[styles.row, styles[row.sign]]}>
                <Label style={writing}>{`${row.sign} `}</Label>
                <Label style={[writing, styles.line]}>{renderWords(row)}</Label>
            </View>
        );

    return (
        <>
            <Label type="detail" tone="muted" style={styles.summary}>
                {summary}
            </Label>
            <List data={rows} renderItem={renderRow} />
        </>
    );
}

const useStyles = themed((palette) => ({
    summary: { marginHorizontal: GUTTER, marginBottom: 8 },
    row: { flexDirection: 'row', paddingHorizontal: GUTTER },
    line: { flex: 1 },
    fold: { paddingVertical: 8, textAlign: 'center' },
    // The ink at 20% opacity, which deepens either row colour.
    changedWords: { backgroundColor: `${palette.ink}33`, textDecorationLine: 'underline' },
    '+': { backgroundColor: palette.added },
    '-': { backgroundColor: palette.removed },
}));
