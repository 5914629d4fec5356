// Drives the whole app, on the phone's adapters, through accessible names.
import { act, configure, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';
import createApp from '../../App.js';
import { systemClock } from '../../core/clock.js';
import { adapters } from '../../device/adapters.js';

configure({ asyncUtilTimeout: 30_000 });

// React Native's TextInput has this method, but its Jest mock does not.
TextInput.prototype.setSelection = jest.fn();

const { setStringAsync } = jest.requireMock('expo-clipboard');
const { entries: keychainEntries } = jest.requireMock('expo-secure-store');
const appStateListeners = new Set();
let timerController = new AbortController();
let skippedMs = 0;

AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
});

/** The clock of one process, whose timers are cancelled when `signal` aborts. */
function createProcessClock(signal) {
    const cancellations = [];
    signal.addEventListener('abort', () => cancellations.forEach((cancel) => cancel()));
    return {
        now: () => systemClock.now() + skippedMs,
        elapsed: () => systemClock.elapsed() + skippedMs,
        after(delay, task) {
            const cancel = systemClock.after(delay, task);
            if (signal.aborted) cancel();
            else cancellations.push(cancel);
            return cancel;
        },
    };
}

/** Moves the clock forward without firing timers, as happens to a suspended app. */
export const skipTime = (milliseconds) => (skippedMs += milliseconds);

/** Stops the app's timers for the rest of its process. */
export const suspendTimers = () => timerController.abort();

/** Starts a new process, and returns its root component. */
export async function launchApp(adapterOverrides) {
    AppState.currentState = 'active';
    timerController = new AbortController();
    const Root = createApp({ ...adapters, clock: createProcessClock(timerController.signal), ...adapterOverrides });
    await renderAsync(<Root />);
    return Root;
}

export async function killApp() {
    await screen.unmountAsync();
    suspendTimers();
}

export async function eraseDevice() {
    await adapters.storage.remove(await adapters.storage.keys());
    keychainEntries.clear();
}

export async function setAppState(state) {
    AppState.currentState = state;
    await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

/** Flushes React updates without awaiting the handler, which may resolve only when a sheet closes. */
export async function dispatchEvent(element, eventName, payload) {
    await act(async () => {
        fireEvent(element, eventName, payload);
    });
}

export const findButton = (name) => screen.findByRole('button', { name });

export async function pressButtons(...names) {
    for (const name of names) await dispatchEvent(await findButton(name), 'press');
}

export const pressText = async (text) => dispatchEvent(await screen.findByText(text), 'press');

export const fillField = async (label, text) => dispatchEvent(await screen.findByLabelText(label), 'changeText', text);

export const selectMenuItem = (trigger, title) =>
    dispatchEvent(trigger, 'pressAction', { nativeEvent: { event: title } });

export const chooseMenuItem = async (buttonName, title) => selectMenuItem(await findButton(buttonName), title);

export const findNoteField = () => screen.findByLabelText(/^Note text/);

export async function typeNoteText(text) {
    const selection = { start: text.length, end: text.length };
    await dispatchEvent(await findNoteField(), 'change', { nativeEvent: { text, selection } });
}

/** Reads the open note through Copy all, because an uncontrolled field's props don't hold its text. */
export async function copyNoteText() {
    setStringAsync.mockClear();
    await pressButtons('Copy all');
    return setStringAsync.mock.lastCall[0];
}

export async function startNote(text) {
    await pressButtons('New note');
    await typeNoteText(text);
}

export async function createNotes(...titles) {
    for (const title of titles) {
        await startNote(title);
        await pressButtons('Back');
        await screen.findByText(title);
    }
}

export async function submitNewPassword(password) {
    await fillField('Password', password);
    await fillField('Confirm password', password);
    await pressButtons('Lock note');
    await screen.findByText('Note locked');
}

export async function startLockedNote(text, password) {
    await startNote(text);
    await chooseMenuItem('More', 'Lock');
    await submitNewPassword(password);
}

export async function submitPassword(password) {
    await fillField('Password', password);
    await pressButtons('Unlock');
}

export const dumpStorage = async () => (await adapters.storage.read(await adapters.storage.keys())).join('\n');

export async function expectStored(text) {
    await waitFor(async () => expect(await dumpStorage()).toContain(text));
    // The error boundary also saves the open note, so the storage assertion alone would pass after a render error.
    expect(screen.queryByText('Something went wrong')).toBeNull();
}

beforeEach(eraseDevice);
afterEach(suspendTimers);
