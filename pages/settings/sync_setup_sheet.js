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
import { findSetupCode } from '../../core/sync/setup_code.js';
import { findChange } from '../../core/text/change.js';
import { MONO } from '../../palette.js';

const FIELDS_BY_ERROR_CODE = {
    address: 'address',
    offline: 'address',
    unavailable: 'address',
    key: 'key',
    'no-notebook': 'key',
};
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
    const { submit, busy, failure: lastFailure } = useSubmission();
    const [address, setAddress] = useState(earlier?.address || sync.state.value.address || syncAddress);
    const [key, setKey] = useState('');
    const [isJoining, setJoining] = useState(false);
    const [isEditedSinceSubmit, setEditedSinceSubmit] = useState(false);
    const failure = isEditedSinceSubmit ? undefined : lastFailure;
    const field = FIELDS_BY_ERROR_CODE[failure?.code];
    const invalidField = field === 'key' && !isJoining ? undefined : field;

    /** A set-up code pasted into either field fills both. */
    function handleChange(previousText, text, setFieldText) {
        setEditedSinceSubmit(!busy);
        const isPaste = findChange(previousText, text)?.insert.length > 1;
        const setupCode = isPaste && findSetupCode(text);
        if (!setupCode) return setFieldText(text);
        if (setupCode.address) setAddress(setupCode.address);
        setKey(setupCode.syncKey);
        setJoining(true);
    }

    function submitForm(task) {
        setEditedSinceSubmit(false);
        return submit(task);
    }

    const replacing = (task) => async () => {
        if (!earlier || (await present(ConfirmDialog, REPLACE))) await submitForm(task);
    };
    const joinWith = (syncKey) => () => sync.join(address, syncKey).then(() => onClose());
    const join = replacing(joinWith(key));
    const start = replacing(() => sync.start(address).then(onClose));

    return (
        <Sheet title="Set up sync" onDismiss={() => busy || onClose()}>
            <Label>
                Sync needs a Bareleaf server of your own. Notes are encrypted on this device before they are sent, so
                the server can’t read them.
            </Label>
            <Field
                label="Server address"
                placeholder="https://notes.example.com"
                inputMode="url"
                value={address}
                error={invalidField === 'address' && failure.message}
                onChangeText={(text) => handleChange(address, text, setAddress)}
            />
            {isJoining && (
                <Field
                    multiline
                    autoFocus={key === ''}
                    label="Sync key"
                    autoCapitalize="characters"
                    placeholder="From your other device"
                    enterKeyHint="go"
                    submitBehavior="submit"
                    value={key}
                    error={invalidField === 'key' && failure.message}
                    style={styles.key}
                    onChangeText={(text) => handleChange(key, text, setKey)}
                    onSubmitEditing={join}
                />
            )}
            {key === '' && (
                <Label type="detail" tone="muted">
                    Already syncing on another device? Paste its set-up code here.
                </Label>
            )}
            <Announcement message={!invalidField && failure?.message} />
            {earlier && !isJoining && (
                <>
                    <Label type="detail" tone="muted">
                        This phone still has a sync key from an earlier install.
                    </Label>
                    <Button
                        title="Resume with that key"
                        busy={busy}
                        onPress={() => submitForm(joinWith(earlier.key))}
                    />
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
    key: { paddingTop: 12, paddingBottom: 12, fontFamily: MONO },
});
