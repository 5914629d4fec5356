import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../contexts/services_context.js';
import ErrorState from './error_state.js';
import Page from './page.js';

/** Frames a screen. If the screen crashes, it saves the open text and offers a way back. */
export default function PageGuard({ children }) {
    const { sessions, diagnostics } = useServices();
    const navigation = useNavigation();
    const fallback = (
        <ErrorState
            title="Something went wrong"
            detail="This screen stopped working. What you wrote is kept."
            action={{ title: 'Back to notes', run: () => navigation.reset({ routes: [{ name: 'Home' }] }) }}
        />
    );

    function handleError(error) {
        diagnostics.recordError('screen.render', error);
        sessions.saveAll();
    }

    return (
        <Page>
            <ErrorBoundary fallback={fallback} onError={handleError}>
                {children}
            </ErrorBoundary>
        </Page>
    );
}
