// Native module mocks: the vendor's own where one exists, and otherwise modelled on the library's source.
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// Jest performs no layout, so FlashList's measurements are fixed, as in its own jestSetup.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

jest.mock('react-native-quick-crypto', () => {
    const { webcrypto } = require('node:crypto');
    const subtle = {};
    for (const method of ['importKey', 'exportKey', 'generateKey', 'deriveBits', 'encrypt', 'decrypt', 'digest']) {
        subtle[method] = async (...parameters) => {
            try {
                return await webcrypto.subtle[method](...parameters);
            } catch (error) {
                // The library rejects with a plain Error, not an OperationError.
                throw new Error(error.message);
            }
        };
    }
    return { subtle, bufferToString: (arrayBuffer, encoding) => Buffer.from(arrayBuffer).toString(encoding) };
});

jest.mock('react-native-quick-base64', () => ({
    fromByteArray: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString('base64'),
    toByteArray: (text) => Uint8Array.from(Buffer.from(text, 'base64')),
}));

jest.mock('expo-crypto', () => {
    const { randomFillSync, randomUUID } = require('node:crypto');
    return { getRandomValues: randomFillSync, randomUUID };
});

jest.mock('expo-localization', () => ({
    getLocales: jest.fn(() => [{ languageTag: 'de-AT', languageCode: 'de', regionCode: 'AT' }]),
    getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

jest.mock('expo-secure-store', () => {
    const isAndroid = require('react-native').Platform.OS === 'android';
    const entries = new Map();
    const showPrompt = jest.fn();
    function getEntryKey(name, { keychainService = 'app' }) {
        if (!/^[\w.-]+$/.test(name)) throw new Error(`Invalid SecureStore key: ${name}`);
        return `${keychainService}/${name}`;
    }
    return {
        entries,
        showPrompt,
        WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
        async getItemAsync(name, options) {
            const key = getEntryKey(name, options);
            if (options.requireAuthentication && entries.has(key)) await showPrompt();
            return entries.get(key)?.value ?? null;
        },
        async setItemAsync(name, value, options) {
            const key = getEntryKey(name, options);
            // Android prompts on every protected write; iOS prompts only on an overwrite.
            if (options.requireAuthentication && (isAndroid || entries.has(key))) await showPrompt();
            entries.set(key, { value, keychainAccessible: options.keychainAccessible });
        },
        async deleteItemAsync(name, options) {
            entries.delete(getEntryKey(name, options));
        },
    };
});

jest.mock('expo-local-authentication', () => ({
    SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
    getEnrolledLevelAsync: jest.fn(async () => 3),
    authenticateAsync: jest.fn(async () => ({ success: true })),
}));

jest.mock('expo-screen-capture', () => {
    const { OS } = require('react-native').Platform;
    async function assertIos() {
        if (OS !== 'ios') throw new Error(`App switcher protection is unavailable on ${OS}`);
    }
    return {
        enableAppSwitcherProtectionAsync: jest.fn(assertIos),
        disableAppSwitcherProtectionAsync: jest.fn(assertIos),
        preventScreenCaptureAsync: jest.fn(async () => {}),
        allowScreenCaptureAsync: jest.fn(async () => {}),
    };
});

jest.mock('expo-clipboard', () => ({
    setStringAsync: jest.fn(async () => true),
    getStringAsync: jest.fn(async () => ''),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-file-system', () => {
    const contentsByUri = new Map([['file:///cache', '']]);
    class FileSystemEntry {
        constructor(parent, name) {
            this.parentUri = parent.uri;
            this.uri = `${parent.uri}/${name}`;
        }
        get exists() {
            return contentsByUri.has(this.uri);
        }
        create({ overwrite, idempotent } = {}) {
            if (!contentsByUri.has(this.parentUri)) throw new Error(`${this.parentUri} does not exist`);
            if (this.exists && !overwrite && !idempotent) throw new Error(`${this.uri} already exists`);
            contentsByUri.set(this.uri, '');
        }
        write(text, { append } = {}) {
            contentsByUri.set(this.uri, (append ? contentsByUri.get(this.uri) : '') + text);
        }
        delete() {
            if (!this.exists) throw new Error(`${this.uri} does not exist`);
            for (const uri of contentsByUri.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) contentsByUri.delete(uri);
        }
    }
    return {
        contentsByUri,
        Directory: FileSystemEntry,
        File: FileSystemEntry,
        Paths: { cache: { uri: 'file:///cache' }, document: { parentDirectory: { uri: 'file:///data' } } },
    };
});

jest.mock('../../modules/on_device_speech/index.js', () => ({ supportsLanguageOnDevice: jest.fn(() => true) }));

jest.mock('expo-speech-recognition', () => {
    const EventEmitter = require('node:events');
    const events = new EventEmitter();
    const ExpoSpeechRecognitionModule = {
        addListener(name, listener) {
            events.on(name, listener);
            return { remove: () => events.off(name, listener) };
        },
        requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
        supportsOnDeviceRecognition: jest.fn(() => true),
        getSupportedLocales: jest.fn(async () => ({ locales: ['en-US', 'de-DE'], installedLocales: ['de-DE'] })),
        androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'opened_dialog' })),
        start: jest.fn(),
        stop: () => events.emit('end'),
        abort() {
            events.emit('error', { error: 'aborted' });
            events.emit('end');
        },
    };
    return { events, ExpoSpeechRecognitionModule };
});
