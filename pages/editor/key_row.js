import { View } from 'react-native';
import IconButton from '../../components/icon_button.js';
import { useEditRunner } from '../../components/long_text.js';
import { themed } from '../../contexts/palette_context.js';
import { indent, moveLinesDown, moveLinesUp, outdent } from '../../core/text/line_keys.js';

const KEYS = [
    { label: 'Indent', icon: 'format-indent-increase', plan: indent },
    { label: 'Outdent', icon: 'format-indent-decrease', plan: outdent },
    { label: 'Move line up', icon: 'arrow-up', plan: moveLinesUp },
    { label: 'Move line down', icon: 'arrow-down', plan: moveLinesDown },
];

const keepFocusInField = (event) => event.preventDefault();

export default function KeyRow({ note, onHide }) {
    const styles = useStyles();
    const runEdit = useEditRunner(note);

    function applyKey(planEdit) {
        const { change, selection } = planEdit(note.text, note.selection) ?? {};
        note.edit(change, { selection });
    }

    return (
        <View style={styles.row} onMouseDown={keepFocusInField}>
            {KEYS.map(({ label, icon, plan }) => (
                <IconButton
                    key={label}
                    icon={icon}
                    label={label}
                    style={styles.key}
                    onPress={() => runEdit(() => applyKey(plan))}
                />
            ))}
            <IconButton icon="keyboard-close-outline" label="Hide keyboard" style={styles.key} onPress={onHide} />
        </View>
    );
}

const useStyles = themed((palette) => ({
    row: { flexDirection: 'row', backgroundColor: palette.card },
    key: { flex: 1 },
}));
