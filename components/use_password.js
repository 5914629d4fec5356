import { useEffect, useState } from 'react';
import { useServices } from '../contexts/services_context.js';
import { useSubmission } from '../contexts/use_submission.js';

/**
 * A form that takes an existing password: its submission, the props for its field, and the countdown after too many
 * wrong ones. `submit` passes its task the password and `onProgress`.
 */
export function usePassword(salt) {
    const { locks, system } = useServices();
    const submission = useSubmission();
    const [password, setPassword] = useState('');
    const [wait, setWait] = useState(() => Math.ceil(locks.attempts.waitLeft(salt) / 1000));
    const mustWait = wait > 0;

    useEffect(() => {
        if (!mustWait) return;
        const timer = setInterval(() => setWait(Math.ceil(locks.attempts.waitLeft(salt) / 1000)), 250);
        return () => clearInterval(timer);
    }, [locks, salt, mustWait]);

    const submit = (task) =>
        mustWait ||
        submission.submit((onProgress) =>
            task(password, onProgress).catch((error) => {
                if (error.code === 'wrong-password') {
                    system.vibrate();
                    setPassword('');
                    setWait(Math.ceil(locks.attempts.waitLeft(salt) / 1000));
                }
                throw error;
            }),
        );

    const isWrong = submission.failure?.code === 'wrong-password';
    return {
        ...submission,
        submit,
        mustWait,
        countdown: mustWait ? `Too many attempts. Try again in ${wait} s.` : null,
        failure: isWrong ? null : submission.failure,
        field: {
            secureTextEntry: true,
            value: password,
            onChangeText: setPassword,
            error: isWrong && submission.failure.message,
        },
    };
}
