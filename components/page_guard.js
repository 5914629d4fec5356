import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../contexts/services_context.js';
import Button from './button.js';
import EmptyState from './empty_state.js';
import Page from './page.js';

/** Frames a screen. If the screen crashes, it saves the open text and offers a way back. */
export default function PageGuard({ children }) {
    const { sessions } = useServices();
    const navigation = useNavigation();
    const fallback = (
        <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            detail="This screen stopped working. What you wrote is kept."
        >
            <Button title="Back to notes" onPress={() => navigation.reset({ routes: [{ name: 'Home' }] })} />
        </EmptyState>
    );
    return (
        <Page>
            <ErrorBoundary fallback={fallback} onError={() => sessions.saveAll()}>
                {children}
            </ErrorBoundary>
        </Page>
    );
}
