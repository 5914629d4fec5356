import { startTransition, useEffect, useState } from 'react';
import { Text } from 'react-native';
import { themed } from '../../contexts/palette_context.js';
import { plural } from '../../core/text/plural.js';
import { GUTTER, TYPE } from '../../palette.js';

function getCounts({ buffer, kind }) {
    const { selectionCounts, counts } = buffer;
    return { ...(selectionCounts ?? counts), isSelection: selectionCounts !== null, showWords: kind.countsWords };
}

function formatCounts({ characters, lines, words, isSelection, showWords }) {
    const size = `${plural(characters, 'character')} · ${plural(lines, 'line')}`;
    if (isSelection) return `${size} selected`;
    return showWords ? `${size} · ${plural(words, 'word')}` : size;
}

export default function Counter({ note }) {
    const styles = useStyles();
    const [counts, setCounts] = useState(() => getCounts(note));

    useEffect(() => {
        // The transition keeps this render out of the frame that shows the keystroke.
        const updateCounts = () => startTransition(() => setCounts(getCounts(note)));
        updateCounts();
        return note.subscribe(updateCounts);
    }, [note]);

    return <Text style={styles.counter}>{formatCounts(counts)}</Text>;
}

const useStyles = themed((palette) => ({
    counter: { ...TYPE.detail, marginHorizontal: GUTTER, marginBottom: 8, color: palette.muted },
}));
