import { useEffect, useEffectEvent, useRef } from 'react';
import Announcement from './announcement.js';
import Button from './button.js';
import Field from './field.js';
import Label from './label.js';
import ProgressBar from './progress_bar.js';
import Sheet from './sheet.js';
import { usePassword } from './use_password.js';

/**
 * Asks for an existing password, and closes with the result of `onPassword(password, onProgress)`.
 * `onBiometrics(onProgress)`, where given, is another way to the same result, and is tried at once.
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
    const field = useRef(null);
    const submitPassword = () =>
        form.submit(async (password, onProgress) => onClose(await onPassword(password, onProgress)));

    async function submitBiometrics() {
        await form.submit(async (_password, onProgress) => onClose(await onBiometrics(onProgress)));
    }

    const promptForBiometrics = useEffectEvent(() => onBiometrics && submitBiometrics());
    useEffect(() => void promptForBiometrics(), []);

    const haveBiometricsFailed = form.failure?.code === 'biometrics';
    useEffect(() => {
        if (haveBiometricsFailed) field.current.focus();
    }, [haveBiometricsFailed]);

    return (
        <Sheet title={title} onDismiss={() => form.busy || onClose()}>
            {message && <Label>{message}</Label>}
            <Field
                {...form.field}
                ref={field}
                label={label}
                autoFocus={!onBiometrics}
                enterKeyHint="go"
                onSubmitEditing={submitPassword}
            />
            {form.countdown && (
                <Label role="timer" type="detail" tone="danger">
                    {form.countdown}
                </Label>
            )}
            <Announcement message={form.failure?.message} />
            {form.progress && (
                <ProgressBar {...form.progress} label={`Entries: ${form.progress.done} of ${form.progress.total}`} />
            )}
            <Button title={verb} busy={form.busy} disabled={form.mustWait} onPress={submitPassword} />
            {onBiometrics && (
                <Button
                    title="Use biometrics"
                    icon="fingerprint"
                    look="quiet"
                    disabled={form.mustWait}
                    onPress={submitBiometrics}
                />
            )}
        </Sheet>
    );
}
