import { ScrollView, StyleSheet, View } from 'react-native';
import Button from './button.js';
import CopyDiagnosticsButton from './copy_diagnostics_button.js';
import EmptyState from './empty_state.js';

/** Replaces a screen that failed. `action`, a `{ title, run }`, is the way to recover. */
export default function ErrorState({ title, detail, action }) {
    return (
        <ScrollView contentContainerStyle={styles.content}>
            <EmptyState icon="alert-circle-outline" title={title} detail={detail}>
                <View style={styles.buttons}>
                    <Button title={action.title} onPress={action.run} />
                    <CopyDiagnosticsButton />
                </View>
            </EmptyState>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { paddingVertical: 56 },
    buttons: { gap: 12, width: 280, maxWidth: '100%' },
});
