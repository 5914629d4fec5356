import { StyleSheet, View } from 'react-native';
import { useObserved, useServices } from '../contexts/services_context.js';
import EmptyState from './empty_state.js';

/** Hides a locked note while the app is not in front, and for good once the note has locked again. */
export default function LockCover({ note, children }) {
    const isForeground = useObserved(useServices().sessions, (sessions) => sessions.isForeground);
    const isLocked = useObserved(note, ({ isLocked }) => isLocked);
    const isClosed = useObserved(note, ({ closed }) => closed !== null);
    const isCovered = isLocked && (isClosed || !isForeground);
    return (
        <>
            <View style={isCovered ? styles.hidden : styles.shown}>{!(isLocked && isClosed) && children}</View>
            {isCovered && <EmptyState icon="lock" title="Locked note" />}
        </>
    );
}

const styles = StyleSheet.create({
    shown: { flex: 1 },
    hidden: { display: 'none' },
});
