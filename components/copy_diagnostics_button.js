import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useServices } from '../contexts/services_context.js';
import { useSubmission } from '../contexts/use_submission.js';
import Announcement from './announcement.js';
import Button from './button.js';

const COPIED_MESSAGE = 'Copied. It holds no note text, passwords or keys.';

/** Copies the error log. It reports the result in place, because the launch page has no notices. */
export default function CopyDiagnosticsButton() {
    const { appVersion, clipboard, diagnostics } = useServices();
    const { submit, failure } = useSubmission();
    const [isCopied, setCopied] = useState(false);

    async function copyReport() {
        setCopied(false);
        await clipboard.copy(diagnostics.formatReport(`Bareleaf ${appVersion} on ${Platform.OS} ${Platform.Version}`));
        setCopied(true);
    }

    return (
        <View style={styles.column}>
            <Button title="Copy diagnostics" icon="content-copy" look="quiet" onPress={() => submit(copyReport)} />
            <Announcement message={isCopied && COPIED_MESSAGE} tone="muted" />
            <Announcement message={failure?.message} />
        </View>
    );
}

const styles = StyleSheet.create({
    column: { gap: 8 },
});
