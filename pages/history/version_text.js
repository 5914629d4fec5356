import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Input, { EXACT_TYPING } from '../../components/input.js';
import List from '../../components/list.js';
import { READ_ONLY_INPUT_PROPS } from '../../components/read_only_input_props.js';
import { useWritingStyle } from '../../contexts/services_context.js';
import { rowStarts, rowText } from '../../core/text/find.js';
import { GUTTER } from '../../palette.js';

const BLOCK_LENGTH = 10_000;

/** Returns the offsets at which `text` is split into blocks of whole lines, each of about BLOCK_LENGTH. */
function findBlockStarts(text) {
    const starts = [0];
    for (const start of rowStarts(text, BLOCK_LENGTH)) if (start - starts.at(-1) >= BLOCK_LENGTH) starts.push(start);
    return starts;
}

/** A version's text. Any part of a block can be selected and copied. */
export default function VersionText({ text }) {
    const writing = useWritingStyle();
    const starts = useMemo(() => findBlockStarts(text), [text]);
    const renderBlock = ({ index }) => (
        <Input
            {...EXACT_TYPING}
            {...READ_ONLY_INPUT_PROPS}
            multiline
            scrollEnabled={false}
            testID="wrapping-input"
            aria-label="Version text"
            textAlignVertical="top"
            value={rowText(text, starts, index)}
            style={[writing, styles.block]}
        />
    );
    return <List data={starts} renderItem={renderBlock} contentContainerStyle={styles.content} />;
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: GUTTER },
    block: { padding: 0 },
});
