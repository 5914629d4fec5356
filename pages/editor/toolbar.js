import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Icon from '../../components/icon.js';
import Label from '../../components/label.js';
import { useEditRunner } from '../../components/long_text.js';
import Touchable from '../../components/touchable.js';
import { useCopy } from '../../components/use_copy.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { themed } from '../../contexts/palette_context.js';
import { useServices } from '../../contexts/services_context.js';
import { describeScope } from '../../core/text/tools.js';
import ToolsSheet from './tools_sheet.js';

export default function Toolbar({ note, actions, readOnly }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const { shareText } = useServices();
    const { present, notify, attempt } = useOverlays();
    const copy = useCopy();
    const runEdit = useEditRunner(note);

    async function share() {
        if (note.text === '') return notify('Nothing to share');
        const { asFile } = await shareText(note.text);
        if (asFile) notify('This note is too long for Android to share as text, so it was offered as a file.');
    }

    async function chooseTool() {
        const { text, selection, kind } = note;
        const tool = await present(ToolsSheet, {
            scope: describeScope(text, selection),
            groups: [kind.actions, kind.lineTools(text, selection)],
        });
        // The text field may clear its selection when the keyboard is dismissed.
        function restoreSelection() {
            if (note.text === text) note.select(selection);
        }
        if (!tool) return restoreSelection();
        await runEdit(() => {
            restoreSelection();
            notify(note.runTool(tool));
        });
    }

    const cells = [
        { title: 'Copy all', icon: 'content-copy', run: () => copy(note.text) },
        { title: 'Share', icon: 'share-variant-outline', run: () => attempt(share, 'Couldn’t share the note.') },
        { title: 'Duplicate', icon: 'plus-box-multiple-outline', run: () => actions.duplicate(note.id) },
        { title: 'Tools', icon: 'auto-fix', disabled: readOnly, run: () => attempt(chooseTool) },
        { title: 'History', icon: 'history', run: () => navigation.navigate('History', { id: note.id }) },
    ];
    return (
        <View style={styles.bar}>
            {cells.map(({ title, icon, disabled, run }) => (
                <Touchable key={title} aria-label={title} disabled={disabled} style={styles.cell} onPress={run}>
                    <Icon name={icon} />
                    <Label type="caption" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
                        {title}
                    </Label>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = themed((palette) => ({
    bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.card },
    cell: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
