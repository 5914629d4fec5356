import { View } from 'react-native';
import { themed } from '../contexts/palette_context.js';
import { CORNER, GUTTER, TARGET } from '../palette.js';
import Label from './label.js';
import Touchable from './touchable.js';

// Compact tabs share their line with other controls, so their text can't double in size.
const MAX_COMPACT_FONT_SCALE = 1.4;

/** Switches between views of the same content. With `isCompact`, the tabs are only as wide as their titles. */
export default function Tabs({ titles, selected, isCompact = false, onSelect }) {
    const styles = useStyles();
    return (
        <View role="tablist" style={[styles.tabs, !isCompact && styles.fullWidth]}>
            {titles.map((title) => (
                <Touchable
                    key={title}
                    role="tab"
                    aria-selected={title === selected}
                    style={[styles.tab, !isCompact && styles.wideTab]}
                    onPress={() => onSelect(title)}
                >
                    <View
                        collapsable={false}
                        style={[isCompact ? styles.compactFace : styles.face, title === selected && styles.selected]}
                    >
                        <Label
                            type={isCompact ? 'detail' : 'title'}
                            tone={title === selected ? 'accent' : 'muted'}
                            maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
                            style={styles.title}
                        >
                            {title}
                        </Label>
                    </View>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = themed((palette) => ({
    tabs: { flexDirection: 'row' },
    fullWidth: { gap: 8, marginHorizontal: GUTTER, marginBottom: 8 },
    tab: { minHeight: TARGET, justifyContent: 'center' },
    wideTab: { flex: 1 },
    face: { minHeight: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.group },
    compactFace: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: CORNER.control },
    selected: { backgroundColor: palette.quiet },
    title: { fontWeight: 'bold' },
}));
