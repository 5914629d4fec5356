import { StyleSheet } from 'react-native';
import SwitchRow from '../../components/switch_row.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { GUTTER } from '../../palette.js';

export default function LabelSwitch({ note, actions, readOnly }) {
    const { preferences } = useServices();
    const value = useObserved(note, ({ flags }) => flags.firstLineIsLabel ?? false);

    function onChange(firstLineIsLabel) {
        actions.setFlags(note.id, { firstLineIsLabel });
        // The next new snippet starts with this choice.
        preferences.set({ firstLineIsLabel });
    }

    return (
        <SwitchRow
            label="First line is a label"
            value={value}
            disabled={readOnly}
            style={styles.row}
            onChange={onChange}
        />
    );
}

const styles = StyleSheet.create({
    row: { marginHorizontal: GUTTER },
});
