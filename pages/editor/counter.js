import { Text } from 'react-native';
import { themed } from '../../contexts/palette_context.js';
import { useObserved } from '../../contexts/services_context.js';
import { plural } from '../../core/text/plural.js';
import { GUTTER, TYPE } from '../../palette.js';

export default function Counter({ note }) {
    const styles = useStyles();
    const counts = useObserved(note, ({ working }) => working.selectionCounts ?? working.counts);
    const countsWords = useObserved(note, ({ kind }) => kind.countsWords);
    const isSelection = counts !== note.working.counts;
    const figures = `${plural(counts.characters, 'character')} · ${plural(counts.lines, 'line')}`;
    const words = countsWords ? ` · ${plural(counts.words, 'word')}` : '';
    return <Text style={styles.counter}>{isSelection ? `${figures} selected` : figures + words}</Text>;
}

const useStyles = themed((palette) => ({
    counter: { ...TYPE.detail, marginHorizontal: GUTTER, marginBottom: 8, color: palette.muted },
}));
