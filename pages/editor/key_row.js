import { Keyboard, View } from 'react-native';
import IconButton from '../../components/icon_button.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { themed } from '../../contexts/palette_context.js';
import {
    indent,
    moveCaretLeft,
    moveCaretRight,
    moveLinesDown,
    moveLinesUp,
    outdent,
} from '../../core/text/line_keys.js';

const TEXT_KEYS = [
    { label: 'Caret left', icon: 'chevron-left', plan: moveCaretLeft },
    { label: 'Caret right', icon: 'chevron-right', plan: moveCaretRight },
    { label: 'Indent', icon: 'format-indent-increase', plan: indent },
    { label: 'Outdent', icon: 'format-indent-decrease', plan: outdent },
    { label: 'Move line up', icon: 'transfer-up', plan: moveLinesUp },
    { label: 'Move line down', icon: 'transfer-down', plan: moveLinesDown },
];

/** The row above the keyboard. `toolsAction` is given when the row stands in for the toolbar. */
export default function KeyRow({ note, hasTextKeys, toolsAction }) {
    const styles = useStyles();
    const { attempt } = useOverlays();

    function applyKey(planKey) {
        const plan = planKey(note.text, note.selection);
        if (plan?.change) note.edit(plan.change, { selection: plan.selection });
        else if (plan) note.revealSelection(plan.selection);
    }

    const renderKey = (label, icon, onPress) => (
        <IconButton key={label} icon={icon} label={label} style={styles.key} onPress={onPress} />
    );
    return (
        <View role="toolbar" style={styles.row}>
            {hasTextKeys &&
                TEXT_KEYS.map(({ label, icon, plan }) => renderKey(label, icon, () => attempt(() => applyKey(plan))))}
            {toolsAction && renderKey(toolsAction.title, toolsAction.icon, toolsAction.run)}
            {renderKey('Hide keyboard', 'keyboard-close-outline', () => Keyboard.dismiss())}
        </View>
    );
}

const useStyles = themed((palette) => ({
    row: { flexDirection: 'row', justifyContent: 'flex-end', backgroundColor: palette.card },
    key: { flex: 1, maxWidth: '15%' },
}));
