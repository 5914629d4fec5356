import { StatusBar } from 'expo-status-bar';
import { SafeAreaView } from 'react-native-safe-area-context';
import EmptyState from '../../components/empty_state.js';
import ErrorState from '../../components/error_state.js';
import ProgressBar from '../../components/progress_bar.js';
import Spinner from '../../components/spinner.js';
import { themed } from '../../contexts/palette_context.js';
import { getUserMessage } from '../../core/errors.js';

/** Shown while the notebook opens, and in its place if it can't. It is dark, like the splash screen before it. */
export default function LaunchPage({ error, migrationProgress, onRetry }) {
    const styles = useStyles();

    function renderContent() {
        if (error) {
            const action = { title: 'Try again', run: onRetry };
            return <ErrorState title="Couldn’t open your notes" detail={getUserMessage(error)} action={action} />;
        }
        if (!migrationProgress?.total) return <Spinner label="Opening your notes" size="large" />;
        const { done, total } = migrationProgress;
        return (
            <EmptyState icon="leaf" title="Updating your notes" detail="This happens only once.">
                <ProgressBar done={done} total={total} label={`${done} of ${total}`} style={styles.progress} />
            </EmptyState>
        );
    }

    return (
        <SafeAreaView role="main" style={styles.page}>
            <StatusBar style="light" />
            {renderContent()}
        </SafeAreaView>
    );
}

const useStyles = themed((palette) => ({
    page: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
    progress: { width: 280, maxWidth: '100%' },
}));
