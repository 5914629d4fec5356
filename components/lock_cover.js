import { StyleSheet, View } from 'react-native';
import { useIsForeground, useObserved } from '../contexts/services_context.js';
import EmptyState from './empty_state.js';
import Layer from './layer.js';

/** Hides a locked note while the app is not in front, and for good once the note has locked again. */
export default function LockCover({ note, children }) {
    const isForeground = useIsForeground();
    const isLocked = useObserved(note, ({ isLocked }) => isLocked);
    const isClosed = useObserved(note, ({ closed }) => closed !== null);
    const isCovered = isLocked && (isClosed || !isForeground);
    return (
        <View style={styles.fill}>
            <Layer isCovered={isCovered} style={[styles.fill, isCovered && styles.invisible]}>
                {!(isLocked && isClosed) && children}
            </Layer>
            {isCovered && (
                <View collapsable={false} style={StyleSheet.absoluteFill}>
                    <EmptyState icon="lock" title="Locked note" />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    // `display: 'none'` would destroy the native text field, with its caret and scroll offset.
    invisible: { opacity: 0 },
});
