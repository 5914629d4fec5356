import { addTimer, getTime, runGuarded } from './event_loop.js';
import { nodeQueries, SCREEN_FRAME } from './fabric.js';
import { fetchModule } from './network.js';
import { fillRandom, HYBRID_OBJECT_FACTORIES, quickBase64 } from './quick_crypto.js';
import { createRegistry, createStub, defineConstants, wrapInPromise } from './stubs.js';

const SCREEN = { width: SCREEN_FRAME.width, height: SCREEN_FRAME.height, scale: 3, fontScale: 1 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const isAndroid = launchOptions.platform === 'android';

/** What outlives the process. Each database and the keychain map keys to strings. */
export const deviceState = { databases: {}, keychain: {}, clipboard: '', ...launchOptions.deviceState };

const openDatabase = (name) => (deviceState.databases[name] ??= {});
const readPairs = (name, keys) => keys.map((key) => [key, openDatabase(name)[key] ?? null]);
const writePairs = (name, pairs) => void Object.assign(openDatabase(name), Object.fromEntries(pairs));
const removeKeys = (name, keys) => keys.forEach((key) => delete openDatabase(name)[key]);
const listKeys = (name) => Object.keys(openDatabase(name));
const clearDatabase = (name) => removeKeys(name, listKeys(name));

const asyncStorage = {
    getValues: wrapInPromise((name, keys) => readPairs(name, keys).map(([key, value]) => ({ key, value }))),
    setValues: wrapInPromise((name, entries) =>
        writePairs(
            name,
            entries.map(({ key, value }) => [key, value]),
        ),
    ),
    removeValues: wrapInPromise(removeKeys),
    getKeys: wrapInPromise(listKeys),
    clearStorage: wrapInPromise(clearDatabase),
    legacy_multiGet: wrapInPromise((keys) => readPairs('legacy', keys)),
    legacy_multiSet: wrapInPromise((pairs) => writePairs('legacy', pairs)),
    legacy_multiRemove: wrapInPromise((keys) => removeKeys('legacy', keys)),
    legacy_getAllKeys: wrapInPromise(() => listKeys('legacy')),
    legacy_clear: wrapInPromise(() => clearDatabase('legacy')),
};
const animatedModule = {
    startAnimatingNode: (_id, _tag, { toValue }, onEnd) => addTimer(() => onEnd({ finished: true, value: toValue })),
};
const nitroProxy = createStub({
    createHybridObject: (name) => createStub(HYBRID_OBJECT_FACTORIES[name]?.()),
    isHybridObject: () => false,
    box: (value) => ({ unbox: () => value }),
});

export const turboModules = createRegistry({
    PlatformConstants: defineConstants({
        reactNativeVersion: { major: 0, minor: 86, patch: 3 },
        ...(isAndroid ? { Version: 35, Release: '15' } : { osVersion: '18.0', interfaceIdiom: 'phone' }),
    }),
    DeviceInfo: defineConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    SourceCode: defineConstants({ scriptURL: isAndroid ? 'assets://index.bundle' : 'file:///main.bundle' }),
    AppState: defineConstants({ initialAppState: 'active' }),
    Appearance: { getColorScheme: () => 'light' },
    // Every flag keeps its JavaScript default.
    NativeReactNativeFeatureFlagsCxx: Object.freeze({}),
    NativeMicrotasksCxx: { queueMicrotask: (task) => HermesInternal.enqueueJob(() => runGuarded(task)) },
    NativePerformanceCxx: { now: getTime, timeOrigin: () => 0 },
    NativeDOMCxx: nodeQueries,
    NativeAnimatedModule: animatedModule,
    NativeAnimatedTurboModule: animatedModule,
    NitroModules: { install: () => void (globalThis.NitroModulesProxy = nitroProxy) },
    QuickBase64: quickBase64,
    RNAsyncStorage: asyncStorage,
    RNCSafeAreaContext: defineConstants({ initialWindowMetrics: { frame: SCREEN_FRAME, insets: INSETS } }),
    RNCNetInfo: { getCurrentState: wrapInPromise(() => ({ type: 'none', isConnected: false })) },
    EXDevLauncher: null,
});

/** A file or directory that never exists, and discards what is written to it. */
class FileSystemEntry {
    exists = false;

    constructor(uri) {
        this.uri = uri;
    }

    validatePath() {}
    create() {}
    write() {}
}

const createHexDigit = () => Math.floor(Math.random() * 16).toString(16);
const endRecognition = () => void addTimer(() => expoModules.ExpoSpeechRecognition.emit('end'));

export const expoModules = createRegistry({
    ExpoGo: null,
    ExpoUpdates: null,
    ExponentConstants: { manifest: {}, executionEnvironment: 'bare' },
    ExpoAsset: { downloadAsync: wrapInPromise((uri) => uri) },
    FileSystem: {
        cacheDirectory: 'file:///app/cache/',
        documentDirectory: 'file:///app/files/',
        FileSystemFile: FileSystemEntry,
        FileSystemDirectory: FileSystemEntry,
    },
    ExpoFetchModule: fetchModule,
    ExpoClipboard: {
        getStringAsync: wrapInPromise(() => deviceState.clipboard),
        setStringAsync: wrapInPromise((text) => {
            deviceState.clipboard = text;
            return true;
        }),
    },
    ExpoSecureStore: {
        getValueWithKeyAsync: wrapInPromise((key) => deviceState.keychain[key] ?? null),
        setValueWithKeyAsync: wrapInPromise((value, key) => void (deviceState.keychain[key] = value)),
        deleteValueWithKeyAsync: wrapInPromise((key) => void delete deviceState.keychain[key]),
    },
    ExpoLocalization: {
        getLocales: () => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US', textDirection: 'ltr' }],
        getCalendars: () => [{ calendar: 'gregory', firstWeekday: 1, uses24hourClock: false }],
    },
    ExpoCrypto: {
        getRandomValues: fillRandom,
        randomUUID: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, createHexDigit),
    },
    ExpoSpeechRecognition: {
        requestMicrophonePermissionsAsync: wrapInPromise(() => ({ granted: true })),
        getSupportedLocales: wrapInPromise(() => ({ locales: ['en-US'], installedLocales: ['en-US'] })),
        supportsOnDeviceRecognition: () => true,
        stop: endRecognition,
        abort: endRecognition,
    },
    OnDeviceSpeech: isAndroid ? null : { supportsLanguage: (tag) => tag === 'en-US' },
});
