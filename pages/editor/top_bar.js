import { StyleSheet, View } from 'react-native';
import DictationSheet from '../../components/dictation_sheet.js';
import Icon from '../../components/icon.js';
import IconButton from '../../components/icon_button.js';
import Label from '../../components/label.js';
import { useEditRunner } from '../../components/long_text.js';
import PageHeader from '../../components/page_header.js';
import Touchable from '../../components/touchable.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { ROW, TARGET } from '../../palette.js';
import { KIND_VIEWS } from '../kind_views.js';

export default function TopBar({ note, actions, readOnly, onFind }) {
    const services = useServices();
    const { Menu } = services;
    const { present } = useOverlays();
    const runEdit = useEditRunner(note);
    const { id } = note;
    const kind = useObserved(note, ({ flags }) => flags.kind);
    const pinned = useObserved(note, ({ flags }) => flags.pinned);
    const isLocked = useObserved(note, () => note.isLocked);
    const canUndo = useObserved(note, ({ buffer }) => buffer.history.canUndo);
    const canRedo = useObserved(note, ({ buffer }) => buffer.history.canRedo);
    const view = KIND_VIEWS[kind];

    const kinds = Object.entries(KIND_VIEWS).map(([each, { name }]) => ({
        title: name,
        checked: each === kind,
        run: () => each === kind || actions.setFlags(id, { kind: each }),
    }));
    const more = [
        ...(readOnly ? [] : view.menu(note, services)).map(({ title, run }) => ({ title, run: () => runEdit(run) })),
        { title: 'Find', run: onFind },
        { title: pinned ? 'Unpin' : 'Pin', run: () => actions.setFlags(id, { pinned: !pinned }) },
        { title: 'Read-only', checked: readOnly, run: () => actions.setFlags(id, { readOnly: !readOnly }) },
        { title: isLocked ? 'Change password' : 'Lock', run: () => actions.setPassword(id) },
        ...(isLocked ? [{ title: 'Remove lock', run: () => actions.removeLock(id) }] : []),
        { title: 'Delete', destructive: true, run: () => actions.remove(id) },
    ];

    return (
        <PageHeader>
            <View style={styles.middle}>
                <Menu actions={kinds}>
                    {(trigger) => (
                        <Touchable {...trigger} aria-label="Kind" accessibilityHint={view.name} style={styles.kind}>
                            <Label type="title" numberOfLines={1} style={styles.name}>
                                {view.name.split(' ')[0]}
                            </Label>
                            <Icon name="menu-down" size={16} />
                        </Touchable>
                    )}
                </Menu>
            </View>
            <IconButton
                icon="microphone-outline"
                label="Dictate"
                disabled={readOnly}
                onPress={() => present(DictationSheet, { onWords: (words) => note.dictate(words) })}
            />
            <IconButton
                icon="undo"
                label="Undo"
                disabled={readOnly || !canUndo}
                onPress={() => runEdit(() => note.undo())}
            />
            <IconButton
                icon="redo"
                label="Redo"
                disabled={readOnly || !canRedo}
                onPress={() => runEdit(() => note.redo())}
            />
            <Menu actions={more}>{(trigger) => <IconButton {...trigger} icon="dots-vertical" label="More" />}</Menu>
        </PageHeader>
    );
}

const styles = StyleSheet.create({
    middle: { flex: 1, alignItems: 'flex-start' },
    kind: { ...ROW, maxWidth: '100%', minWidth: TARGET, minHeight: TARGET },
    name: { flexShrink: 1 },
});
