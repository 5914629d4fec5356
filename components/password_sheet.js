import Announcement from './announcement.js';
import Button from './button.js';
import Field from './field.js';
import Label from './label.js';
import Sheet from './sheet.js';
import { usePassword } from './use_password.js';

/**
 * Asks for an existing password, and closes with what `onPassword` makes of it.
 * `onBiometrics`, where given, is another way to the same.
 */
export default function PasswordSheet({
    title,
    message,
    label = 'Password',
    verb,
    salt,
    onPassword,
    onBiometrics,
    onClose,
}) {
    const form = usePassword(salt);
    const submit = () => form.submit(async (password) => onClose(await onPassword(password)));
    return (
        <Sheet title={title} onDismiss={() => form.busy || onClose()}>
            {message && <Label>{message}</Label>}
            <Field {...form.field} label={label} autoFocus={!onBiometrics} enterKeyHint="go" onSubmitEditing={submit} />
            {form.countdown && (
                <Label role="timer" type="detail" tone="danger">
                    {form.countdown}
                </Label>
            )}
            <Announcement message={form.failure?.message} />
            <Button title={verb} busy={form.busy} disabled={form.mustWait} onPress={submit} />
            {onBiometrics && (
                <Button
                    title="Use biometrics"
                    icon="fingerprint"
                    look="quiet"
                    disabled={form.mustWait}
                    onPress={() => form.submit(async () => onClose(await onBiometrics()))}
                />
            )}
        </Sheet>
    );
}
