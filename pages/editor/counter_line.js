import { StyleSheet, View } from 'react-native';
import { GUTTER, ROW, TARGET } from '../../palette.js';
import Counter from './counter.js';
import KindMenu from './kind_menu.js';

export default function CounterLine({ view, showsText, ...shared }) {
    const { ViewTabs } = view;
    return (
        <View style={styles.line}>
            <KindMenu {...shared} view={view} />
            <View style={styles.counter}>{showsText && <Counter note={shared.note} />}</View>
            {ViewTabs && <ViewTabs {...shared} />}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { ...ROW, gap: 8, minHeight: TARGET, paddingHorizontal: GUTTER },
    counter: { flex: 1 },
});
