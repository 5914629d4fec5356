import { StyleSheet, View } from 'react-native';
import Label from '../../components/label.js';
import { ROW } from '../../palette.js';

/** A line above a tile's notes, with their count as `text` and the tile's own controls as `children`. */
export default function TileBar({ text, children }) {
    return (
        <View style={styles.bar}>
            <Label type="detail" tone="muted">
                {text}
            </Label>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
