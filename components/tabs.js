import { View } from 'react-native';
import { themed } from '../contexts/palette_context.js';
import { CORNER, GUTTER, TARGET } from '../palette.js';
import Label from './label.js';
import Touchable from './touchable.js';

/** Switches between views of one text. */
export default function Tabs({ titles, selected, onSelect }) {
    const styles = useStyles();
    return (
        <View role="tablist" style={styles.tabs}>
            {titles.map((title) => (
                <Touchable
                    key={title}
                    role="tab"
                    aria-selected={title === selected}
                    style={[styles.tab, title === selected && styles.selected]}
                    onPress={() => onSelect(title)}
                >
                    <Label type="title" tone={title === selected ? 'accent' : 'muted'}>
                        {title}
                    </Label>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = themed((palette) => ({
    tabs: { flexDirection: 'row', gap: 8, marginHorizontal: GUTTER, marginBottom: 8 },
    tab: { flex: 1, minHeight: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.group },
    selected: { backgroundColor: palette.quiet },
}));
