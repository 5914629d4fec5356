import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { THIS_DEVICE } from './secrets.js';

// Protected entries can't share a service with unprotected ones.
const PROTECTED = { ...THIS_DEVICE, keychainService: 'bareleaf.locks', requireAuthentication: true };

export const biometrics = {
    async isAvailable() {
        return (
            (await LocalAuthentication.getEnrolledLevelAsync()) === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG
        );
    },
    async confirm() {
        const { success } = await LocalAuthentication.authenticateAsync({
            promptMessage: 'Turn on biometric unlock',
            cancelLabel: 'Cancel',
            disableDeviceFallback: true,
            biometricsSecurityLevel: 'strong',
        });
        return success;
    },
    /** Deleting first spares iOS the prompt that an overwrite brings. */
    async keep(name, value) {
        await this.forget(name);
        await SecureStore.setItemAsync(name, value, {
            ...PROTECTED,
            authenticationPrompt: 'Use biometrics for this note',
        });
    },
    /** The read is the prompt. It rejects if cancelled, and gives null once the enrolment has changed. */
    recall: (name) => SecureStore.getItemAsync(name, { ...PROTECTED, authenticationPrompt: 'Unlock note' }),
    forget: (name) => SecureStore.deleteItemAsync(name, PROTECTED),
};
