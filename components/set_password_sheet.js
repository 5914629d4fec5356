import { useRef, useState } from 'react';
import { checkNewPassword } from '../core/lock/password_key.js';
import Announcement from './announcement.js';
import Button from './button.js';
import Field from './field.js';
import Label from './label.js';
import ProgressBar from './progress_bar.js';
import Sheet from './sheet.js';
import SwitchRow from './switch_row.js';
import { usePassword } from './use_password.js';

const NOTE_WORDING = {
    title: 'Lock this note',
    verb: 'Lock note',
    warning: 'Without it, nobody can open this note or its history.',
    progress: 'Encrypting history',
};
const JOURNAL_WORDING = {
    title: 'Lock your journal',
    verb: 'Lock journal',
    warning:
        'Without it, nobody can open your entries. It covers every entry that has no password of its own, and each new one.',
    progress: 'Locking entries',
};

/** Sets a note's or the journal's password, or changes the one whose `salt` is given. Closes with true once `onSubmit` has. */
export default function SetPasswordSheet({ salt, isJournal = false, titleShown = false, onSubmit, onClose }) {
    const wording = isJournal ? JOURNAL_WORDING : NOTE_WORDING;
    const form = usePassword(salt);
    const [password, setPassword] = useState('');
    const [confirmation, setConfirmation] = useState('');
    const [showTitle, setShowTitle] = useState(titleShown);
    const passwordField = useRef(null);
    const confirmationField = useRef(null);
    const { code, message } = form.failure ?? {};

    const submit = () =>
        form.submit(async (currentPassword, onProgress) => {
            checkNewPassword(password, confirmation);
            await onSubmit({ currentPassword, password, showTitle, onProgress });
            onClose(true);
        });

    return (
        <Sheet title={salt ? 'Change password' : wording.title} onDismiss={() => form.busy || onClose()}>
            <Label>{`A forgotten password cannot be recovered. ${wording.warning}`}</Label>
            {salt && (
                <Field
                    {...form.field}
                    autoFocus
                    label="Current password"
                    enterKeyHint="next"
                    onSubmitEditing={() => passwordField.current.focus()}
                />
            )}
            <Field
                ref={passwordField}
                secureTextEntry
                autoFocus={!salt}
                label="Password"
                placeholder={salt ? 'The new one, at least 4 characters' : 'At least 4 characters'}
                value={password}
                error={code === 'short' && message}
                enterKeyHint="next"
                onChangeText={setPassword}
                onSubmitEditing={() => confirmationField.current.focus()}
            />
            <Field
                ref={confirmationField}
                secureTextEntry
                label="Confirm password"
                value={confirmation}
                error={code === 'mismatch' && message}
                enterKeyHint="done"
                onChangeText={setConfirmation}
                onSubmitEditing={submit}
            />
            {!isJournal && <SwitchRow label="Show title in list" value={showTitle} onChange={setShowTitle} />}
            {form.countdown && (
                <Label role="timer" type="detail" tone="danger">
                    {form.countdown}
                </Label>
            )}
            <Announcement message={code !== 'short' && code !== 'mismatch' && message} />
            {form.progress && (
                <ProgressBar
                    {...form.progress}
                    label={`${wording.progress}: ${form.progress.done} of ${form.progress.total}`}
                />
            )}
            <Button
                title={salt ? 'Change password' : wording.verb}
                busy={form.busy}
                disabled={form.mustWait}
                onPress={submit}
            />
        </Sheet>
    );
}
