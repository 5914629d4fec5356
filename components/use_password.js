import { useEffect, useState } from 'react';
import { useServices } from '../contexts/services_context.js';
import { useSubmission } from '../contexts/use_submission.js';

const FIELD_ERROR_CODES = ['wrong-password', 'empty-password'];

const getLockoutSeconds = (throttle, salt) => Math.ceil(throttle.getRemainingLockout(salt) / 1000);

/**
 * A form that takes an existing password: its submission, the props for its field, and the countdown after too many
 * wrong ones. `submit` passes its task the password and `onProgress`.
 */
export function usePassword(salt) {
    const { throttle, system } = useServices();
    const submission = useSubmission();
    const [password, setPassword] = useState('');
    const [wait, setWait] = useState(() => getLockoutSeconds(throttle, salt));
    const mustWait = wait > 0;

    useEffect(() => {
        if (!mustWait) return;
        const timer = setInterval(() => setWait(getLockoutSeconds(throttle, salt)), 250);
        return () => clearInterval(timer);
    }, [throttle, salt, mustWait]);

    const submit = (task) =>
        mustWait ||
        submission.submit((onProgress) =>
            task(password, onProgress).catch((error) => {
                if (error.code === 'wrong-password') {
                    system.vibrate();
                    setPassword('');
                    setWait(getLockoutSeconds(throttle, salt));
                }
                throw error;
            }),
        );

    const isFieldError = FIELD_ERROR_CODES.includes(submission.failure?.code);
    return {
        ...submission,
        submit,
        mustWait,
        countdown: mustWait ? `Too many attempts. Try again in ${wait} s.` : null,
        failure: isFieldError ? null : submission.failure,
        field: {
            secureTextEntry: true,
            value: password,
            onChangeText: setPassword,
            error: isFieldError && submission.failure.message,
        },
    };
}
