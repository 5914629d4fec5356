import { StyleSheet, View } from 'react-native';
import { useObserved, useServices } from '../contexts/services_context.js';
import Banner from './banner.js';

const DETAILS = {
    'storage-full': 'Free some storage, and keep the app open.',
    storage: 'This phone’s storage reported an error. Keep the app open, or copy your text.',
    internal: 'This is a fault in Bareleaf. Copy your text before you close the app.',
};

export default function SaveFailureBanner() {
    const saveFailure = useObserved(useServices().sessions, (sessions) => sessions.saveFailure);
    if (!saveFailure) return null;
    return (
        <View style={styles.frame}>
            <Banner
                icon="alert-circle-outline"
                tone="danger"
                message="Couldn’t save. Your text is kept, and Bareleaf is retrying."
                detail={DETAILS[saveFailure]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { marginTop: 8 },
});
