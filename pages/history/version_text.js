import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Label from '../../components/label.js';
import List from '../../components/list.js';
import { useWritingStyle } from '../../contexts/services_context.js';
import { rowStarts, rowText } from '../../core/text/find.js';
import { GUTTER } from '../../palette.js';

const LONGEST_ROW = 2000;

export default function VersionText({ text }) {
    const writing = useWritingStyle();
    const starts = useMemo(() => rowStarts(text, LONGEST_ROW), [text]);
    const renderRow = ({ index }) => <Label style={writing}>{rowText(text, starts, index) || ' '}</Label>;
    return <List tabIndex={0} data={starts} renderItem={renderRow} contentContainerStyle={styles.content} />;
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: GUTTER },
});
