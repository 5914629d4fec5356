import { View } from 'react-native';
import IconButton from '../../../components/icon_button.js';
import { useOverlays } from '../../../contexts/overlay_context.js';
import { themed } from '../../../contexts/palette_context.js';
import { useObserved } from '../../../contexts/services_context.js';
import { CORNER, ROW } from '../../../palette.js';

const MOVES = [
    { name: 'outdent', label: 'Outdent item', icon: 'format-indent-decrease', isForItems: true },
    { name: 'indent', label: 'Indent item', icon: 'format-indent-increase', isForItems: true },
    { name: 'up', label: 'Move up', icon: 'arrow-up' },
    { name: 'down', label: 'Move down', icon: 'arrow-down' },
];

/** The open row's controls. They stay in one position while the row moves, so that they can be tapped repeatedly. */
export default function OpenRowBar({ editor, isItem }) {
    const styles = useStyles();
    const { attempt } = useOverlays();
    const { openId } = useObserved(editor.state, ({ value }) => value);
    const moves = editor.getOpenRowMoves();
    return (
        <View style={styles.bar}>
            {MOVES.filter((move) => isItem || !move.isForItems).map(({ name, label, icon }) => (
                <IconButton
                    key={name}
                    icon={icon}
                    label={label}
                    disabled={!moves[name]}
                    style={styles.button}
                    onPress={() => attempt(() => editor.moveOpenRow(name))}
                />
            ))}
            <IconButton
                singleTap
                icon="trash-can-outline"
                label={isItem ? 'Delete item' : 'Delete heading'}
                tone="danger"
                style={styles.button}
                onPress={() => attempt(() => editor.removeRow(openId))}
            />
            <IconButton
                singleTap
                icon="check"
                label="Done"
                tone="accent"
                style={styles.button}
                onPress={() => attempt(() => editor.closeRow())}
            />
        </View>
    );
}

const useStyles = themed((palette) => ({
    bar: { ...ROW, borderRadius: CORNER.group, backgroundColor: palette.card },
    button: { flexGrow: 1 },
}));
