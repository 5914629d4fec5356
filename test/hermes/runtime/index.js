// Stands in for the native side of React Native's bridgeless runtime, then runs `launchOptions.steps` on the app.
// This directory is not transpiled, and Hermes shares a loop's `let` and `const` between iterations, so no closure in it
// may outlive the iteration whose variable it captures.
import { addTimer, finishRun, reactScheduler, reportError, startEventLoop, waitFor } from './event_loop.js';
import { uiManager } from './fabric.js';
import { deviceState, expoModules, turboModules } from './native_modules.js';
import { STEPS } from './steps.js';
import { createStub, doNothing, EventEmitter } from './stubs.js';

const ROOT_TAG = 1;
// Longer than the two seconds that Hermes waits before it reports an unhandled rejection.
const SETTLE_MS = 3000;
const COMMAND_LINE_GLOBALS = ['quit', 'createHeapSnapshot', 'loadSegment', 'setImmediate', 'console', 'alert', '$262'];
// On Android, MenuView takes its view config from the native side.
const LEGACY_VIEW_CONFIGS = {
    MenuView: {
        NativeProps: { actions: 'Array' },
        directEventTypes: { topPressAction: { registrationName: 'onPressAction' } },
    },
};

for (const name of COMMAND_LINE_GLOBALS) delete globalThis[name];

Object.assign(globalThis, {
    RN$Bridgeless: true,
    RN$registerCallableModule: doNothing,
    // This receives uncaught errors, errors caught by a boundary, and console.error.
    RN$handleException: (error, isFatal) => reportError(isFatal ? 'Uncaught error' : 'Reported error', error),
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: (name) => ({
        NativeProps: {},
        Commands: {},
        ...LEGACY_VIEW_CONFIGS[name],
    }),
    nativeLoggingHook: (message) => print(message),
    nativeModuleProxy: turboModules,
    nativeFabricUIManager: uiManager,
    nativeRuntimeScheduler: createStub(reactScheduler),
    expo: createStub({ EventEmitter, modules: expoModules }),
    __nativeComponentRegistry__hasComponent: () => true,
    // Worklets are serialised but never run: there is no UI runtime.
    __workletsModuleProxy: createStub({ synchronizableGetBlocking: doNothing }, () => ({})),
    __reanimatedModuleProxy: createStub({}, doNothing),
});

async function runSteps() {
    await waitFor(SETTLE_MS);
    for (const [index, [name, ...parameters]] of launchOptions.steps.entries()) {
        try {
            await STEPS[name](...parameters);
        } catch (error) {
            return reportError(`Step ${index + 1}, ${name}`, error.message);
        }
        if (!name.startsWith('expect')) await waitFor(SETTLE_MS);
    }
    finishRun({ deviceState });
}

startEventLoop();
addTimer(() => globalThis.RN$AppRegistry.runApplication('main', { rootTag: ROOT_TAG, initialProps: {}, fabric: true }));
addTimer(runSteps);
