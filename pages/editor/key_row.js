import { View } from 'react-native';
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
import HideKeyboardButton from './hide_keyboard_button.js';

const TEXT_KEYS = [
    { label: 'Caret left', icon: 'chevron-left', plan: moveCaretLeft },
    { label: 'Caret right', icon: 'chevron-right', plan: moveCaretRight },
    { label: 'Indent', icon: 'format-indent-increase', plan: indent },
    { label: 'Outdent', icon: 'format-indent-decrease', plan: outdent },
    { label: 'Move line up', icon: 'transfer-up', plan: moveLinesUp },
    { label: 'Move line down', icon: 'transfer-down', plan: moveLinesDown },
];

const MIN_KEY_WIDTH = 44;
/** The narrowest row that has room for the text keys, Tools and Hide keyboard. */
export const MIN_WIDTH_WITH_TOOLS = (TEXT_KEYS.length + 2) * MIN_KEY_WIDTH;

/** The row above the keyboard. `toolsAction` is given when the row stands in for the toolbar. */
export default function KeyRow({ note, toolsAction }) {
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
            {TEXT_KEYS.map(({ label, icon, plan }) => renderKey(label, icon, () => attempt(() => applyKey(plan))))}
            {toolsAction && renderKey(toolsAction.title, toolsAction.icon, toolsAction.run)}
            <HideKeyboardButton style={styles.key} />
        </View>
    );
}

const useStyles = themed((palette) => ({
    row: { flexDirection: 'row', backgroundColor: palette.card },
    key: { flex: 1 },
}));
