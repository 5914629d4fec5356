import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import Icon from '../../components/icon.js';
import Label from '../../components/label.js';
import Touchable from '../../components/touchable.js';
import { themed } from '../../contexts/palette_context.js';
import { CORNER, TARGET } from '../../palette.js';

export default memo(function KindTiles({ tiles, selected, onSelect }) {
    const styles = useStyles();
    return (
        <View>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.scroller}
            >
                <View role="tablist" style={styles.tiles}>
                    {tiles.map((tile) => (
                        <Touchable
                            key={tile.tile}
                            role="tab"
                            aria-label={tile.tile}
                            aria-selected={tile === selected}
                            style={styles.tile}
                            onPress={() => onSelect(tile)}
                        >
                            <View style={[styles.square, tile === selected && styles.selected]}>
                                <Icon name={tile.icon} tone={tile === selected ? 'accent' : 'muted'} />
                            </View>
                            <Label type="caption" tone={tile === selected ? 'ink' : 'muted'}>
                                {tile.tile}
                            </Label>
                        </Touchable>
                    ))}
                </View>
            </ScrollView>
        </View>
    );
});

const useStyles = themed((palette) => ({
    scroller: { flexGrow: 1, justifyContent: 'center' },
    tiles: { flexDirection: 'row', paddingVertical: 12 },
    tile: { alignItems: 'center', gap: 2, minWidth: 62, paddingHorizontal: 6 },
    square: {
        width: TARGET,
        height: TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CORNER.card,
        overflow: 'hidden',
    },
    selected: { backgroundColor: palette.quiet },
}));
