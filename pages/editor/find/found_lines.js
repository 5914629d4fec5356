import { useEffect, useMemo, useRef, useState } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import Label from '../../../components/label.js';
import List from '../../../components/list.js';
import { themed } from '../../../contexts/palette_context.js';
import { useWritingStyle } from '../../../contexts/services_context.js';
import { getDisplayWidth } from '../../../core/text/columns.js';
import { firstFrom, rowStarts, rowText } from '../../../core/text/find.js';
import { COLUMN, GUTTER } from '../../../palette.js';

/** Returns the advance of most characters of `text`, as a fraction of the font size. */
function estimateCharacterWidth(text) {
    const sample = text.slice(0, 1000);
    return getDisplayWidth(sample) > 1.5 * sample.length ? 1 : 0.6;
}

const getRowIndex = (starts, offset) => firstFrom(starts, offset + 1) - 1;

/**
 * The note as a list of rows, since a native field can't mark matches. A row is one line on the screen, so that
 * scrolling to it shows its match in a view of any height.
 */
export default function FoundLines({ text, matches, currentIndex, initialOffset, onPressMatch }) {
    const styles = useStyles();
    const writing = useWritingStyle();
    const { width, fontScale } = useWindowDimensions();
    const listRef = useRef(null);
    const [viewHeight, setViewHeight] = useState(0);
    const [isLoaded, setLoaded] = useState(false);
    const characterWidth = useMemo(() => estimateCharacterWidth(text), [text]);
    const textWidth = Math.min(width, COLUMN.maxWidth) - 2 * GUTTER;
    const columnCount = Math.max(4, Math.floor(textWidth / (writing.fontSize * fontScale * characterWidth)));
    const starts = useMemo(() => rowStarts(text, columnCount), [text, columnCount]);
    const currentRow = currentIndex === -1 ? null : getRowIndex(starts, matches.starts[currentIndex]);
    const [initialRow] = useState(() => currentRow ?? getRowIndex(starts, initialOffset));

    // `viewHeight` changes when the keyboard or the Replace row appears.
    useEffect(() => {
        if (!isLoaded || currentRow === null) return;
        listRef.current.scrollToIndex({ index: currentRow, viewPosition: 0.25, animated: false });
    }, [isLoaded, currentRow, currentIndex, viewHeight]);

    function renderRow({ item: rowStart, index: rowIndex }) {
        const row = rowText(text, starts, rowIndex);
        const rowEnd = starts[rowIndex + 1] ?? text.length;
        const firstIndex = firstFrom(matches.ends, rowStart + 1);
        const pieces = [];
        let column = 0;
        for (let index = firstIndex; matches.starts[index] < rowEnd; index++) {
            const startColumn = Math.max(0, matches.starts[index] - rowStart);
            const isCurrent = index === currentIndex;
            pieces.push(row.slice(column, startColumn));
            column = matches.ends[index] - rowStart;
            const hasLineBreak = column > row.length && text[rowEnd - 1] === '\n';
            pieces.push(
                <Text
                    key={startColumn}
                    testID={isCurrent ? 'current-match' : 'match'}
                    style={isCurrent ? styles.current : styles.match}
                    onPress={() => onPressMatch(index)}
                >
                    {row.slice(startColumn, column)}
                    {hasLineBreak && '↵'}
                </Text>,
            );
        }
        return (
            <Label
                suppressHighlighting
                style={writing}
                onPress={pieces.length > 0 ? () => onPressMatch(firstIndex) : undefined}
            >
                {pieces}
                {row === '' ? ' ' : row.slice(column)}
            </Label>
        );
    }

    return (
        <View style={styles.view} onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}>
            <List
                ref={listRef}
                data={starts}
                initialScrollIndex={initialRow}
                renderItem={renderRow}
                contentContainerStyle={styles.content}
                onLoad={() => setLoaded(true)}
            />
        </View>
    );
}

const useStyles = themed((palette) => ({
    view: { flex: 1 },
    content: { paddingHorizontal: GUTTER, paddingBottom: 8 },
    match: { backgroundColor: palette.match },
    current: { backgroundColor: palette.button, color: palette.onButton },
}));
