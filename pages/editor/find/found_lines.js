import { useEffect, useMemo, useRef } from 'react';
import { Text } from 'react-native';
import Label from '../../../components/label.js';
import List from '../../../components/list.js';
import { themed } from '../../../contexts/palette_context.js';
import { useWritingStyle } from '../../../contexts/services_context.js';
import { firstFrom, rowStarts, rowText } from '../../../core/text/find.js';
import { GUTTER } from '../../../palette.js';

const LONGEST_ROW = 240;

/** The note as a list of lines, since a native field can neither mark a match nor scroll to one. */
export default function FoundLines({ text, matches, length, current }) {
    const styles = useStyles();
    const writing = useWritingStyle();
    const list = useRef(null);
    const starts = useMemo(() => rowStarts(text, LONGEST_ROW), [text]);

    useEffect(() => {
        if (current === undefined) return;
        const index = firstFrom(starts, current + 1) - 1;
        // A row taller than the view is shown at the part where the match is.
        const viewPosition = 0.2 + (0.7 * (current - starts[index])) / LONGEST_ROW;
        list.current.scrollToIndex({ index, viewPosition, animated: false });
    }, [starts, current]);

    function renderRow({ item: start, index }) {
        const row = rowText(text, starts, index);
        const pieces = [];
        let at = 0;
        for (let next = firstFrom(matches, start - length + 1); matches[next] < start + row.length; next++) {
            const from = Math.max(0, matches[next] - start);
            const isCurrent = matches[next] === current;
            pieces.push(row.slice(at, from));
            at = matches[next] + length - start;
            pieces.push(
                <Text key={from} aria-current={isCurrent} style={isCurrent ? styles.current : styles.match}>
                    {row.slice(from, at)}
                </Text>,
            );
        }
        return (
            <Label style={writing}>
                {pieces}
                {row === '' ? ' ' : row.slice(at)}
            </Label>
        );
    }

    return <List ref={list} tabIndex={0} data={starts} renderItem={renderRow} contentContainerStyle={styles.content} />;
}

const useStyles = themed((palette) => ({
    content: { paddingHorizontal: GUTTER, paddingBottom: 8 },
    match: { backgroundColor: palette.match },
    current: { backgroundColor: palette.button, color: palette.onButton },
}));
