import { View } from 'react-native';
import Chip from '../../components/chip.js';
import IconButton from '../../components/icon_button.js';
import { useNoteActions } from '../../components/use_note_actions.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { ROW } from '../../palette.js';

/** The Journal tile's lock: set it, open it, close it, and change or remove its password. */
export default function JournalLockBar() {
    const { journalLock, Menu } = useServices();
    const actions = useNoteActions();
    const isEnabled = useObserved(journalLock, () => journalLock.isEnabled);
    const isUnlocked = useObserved(journalLock, () => journalLock.isUnlocked);

    function getButtonProps() {
        if (!isEnabled)
            return { title: 'Lock journal', icon: 'lock-plus-outline', onPress: actions.setJournalPassword };
        if (isUnlocked)
            return { title: 'Lock now', icon: 'lock-open-variant-outline', onPress: () => journalLock.lockNow() };
        return { title: 'Unlock journal', icon: 'lock', onPress: actions.unlockJournal };
    }

    const menuItems = [
        { title: 'Change password', run: actions.setJournalPassword },
        { title: 'Remove lock', run: actions.removeJournalLock },
    ];
    return (
        <View style={ROW}>
            <Chip {...getButtonProps()} />
            {isEnabled && (
                <Menu actions={menuItems}>
                    {(trigger) => <IconButton {...trigger} icon="dots-vertical" label="Journal lock options" />}
                </Menu>
            )}
        </View>
    );
}
