import { ActivityIndicator } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Button from '../../components/button.js';
import EmptyState from '../../components/empty_state.js';
import { themed } from '../../contexts/palette_context.js';
import { getUserMessage } from '../../core/errors.js';

/** Shown while the notebook opens, and in its place if it can't. */
export default function LaunchPage({ error, onRetry }) {
    return (
        <SafeAreaView role="main" style={useStyles().page}>
            {error ? (
                <EmptyState icon="alert-circle-outline" title="Couldn’t open your notes" detail={getUserMessage(error)}>
                    <Button title="Try again" onPress={onRetry} />
                </EmptyState>
            ) : (
                <ActivityIndicator aria-label="Opening your notes" size="large" />
            )}
        </SafeAreaView>
    );
}

const useStyles = themed((palette) => ({
    page: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
}));
