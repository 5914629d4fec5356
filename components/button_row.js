import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons side by side, which stack where they don't fit. */
export default function ButtonRow({ children, style }) {
    return (
        <View style={[styles.row, style]}>
            {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
