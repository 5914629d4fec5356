import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Announcement from '../../components/announcement.js';
import Button from '../../components/button.js';
import ConfirmDialog from '../../components/confirm_dialog.js';
import Field from '../../components/field.js';
import Label from '../../components/label.js';
import Sheet from '../../components/sheet.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useServices } from '../../contexts/services_context.js';
import { useSubmission } from '../../contexts/use_submission.js';
import { MONO } from '../../palette.js';

const FIELD_AT_FAULT = { address: 'address', offline: 'address', key: 'key', 'no-notebook': 'key' };
const REPLACE = {
    title: 'Replace the earlier key?',
    message:
        'This phone will forget its earlier sync key. Unless another device has it, that cloud copy can never be opened again.',
    verb: 'Replace',
};

/** `earlier` is a sync key that outlived a reinstall. Closes with the key if a new notebook was started. */
export default function SyncSetupSheet({ earlier, onClose }) {
    const { sync, syncAddress } = useServices();
    const { present } = useOverlays();
    const { submit, busy, failure } = useSubmission();
    const [address, setAddress] = useState(earlier?.address || sync.state.value.address || syncAddress);
    const [key, setKey] = useState('');
    const [isJoining, setJoining] = useState(false);
    const field = FIELD_AT_FAULT[failure?.code];
    const atFault = field === 'key' && !isJoining ? undefined : field;

    const replacing = (task) => async () => {
        if (!earlier || (await present(ConfirmDialog, REPLACE))) await submit(task);
    };
    const joinWith = (syncKey) => () => sync.join(address, syncKey).then(() => onClose());
    const join = replacing(joinWith(key));
    const start = replacing(() => sync.start(address).then(onClose));

    return (
        <Sheet title="Set up sync" onDismiss={() => busy || onClose()}>
            <Label>Notes are encrypted on this device before they are sent, so the server can’t read them.</Label>
            <Field
                label="Server address"
                placeholder="https://notes.example.com"
                inputMode="url"
                value={address}
                error={atFault === 'address' && failure.message}
                onChangeText={setAddress}
            />
            {isJoining && (
                <Field
                    autoFocus
                    label="Sync key"
                    autoCapitalize="characters"
                    placeholder="From your other device"
                    enterKeyHint="go"
                    value={key}
                    error={atFault === 'key' && failure.message}
                    style={styles.key}
                    onChangeText={setKey}
                    onSubmitEditing={join}
                />
            )}
            <Announcement message={!atFault && failure?.message} />
            {earlier && !isJoining && (
                <>
                    <Label type="detail" tone="muted">
                        This phone still has a sync key from an earlier install.
                    </Label>
                    <Button title="Resume with that key" busy={busy} onPress={() => submit(joinWith(earlier.key))} />
                </>
            )}
            {isJoining ? (
                <Button title="Join" busy={busy} onPress={join} />
            ) : (
                <>
                    <Button
                        title="Start syncing"
                        look={earlier ? 'quiet' : 'main'}
                        busy={busy && !earlier}
                        onPress={start}
                    />
                    <Button title="Join with a sync key" look="quiet" onPress={() => setJoining(true)} />
                </>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    key: { fontFamily: MONO },
});
