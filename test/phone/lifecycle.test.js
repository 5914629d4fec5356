import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { storage } from '../../device/storage.js';
import * as app from './app_driver.js';

const { events: speechEvents } = jest.requireMock('expo-speech-recognition');

test('index.js registers a root component that opens the notebook', async () => {
    const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index.js');
    const [, getRootComponent] = registerSpy.mock.calls.findLast(([name]) => name === 'main');
    const Root = getRootComponent();
    await renderAsync(<Root />);
    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

describe('when Android recreates the Activity', () => {
    test('storage is not opened again', async () => {
        const keys = jest.fn(storage.keys);
        const read = jest.fn(storage.read);
        const Root = await app.launchApp({ storage: { ...storage, keys, read } });
        await screen.findByText('No notes yet');
        await screen.unmountAsync();
        keys.mockClear();
        read.mockClear();
        await renderAsync(<Root />);
        await screen.findByText('No notes yet');
        expect([...keys.mock.calls, ...read.mock.calls]).toEqual([]);
    });

    test('a return to the foreground before the mount is not missed', async () => {
        const Root = await app.launchApp();
        await screen.findByText('No notes yet');
        await app.setAppState('background');
        await screen.unmountAsync();
        await app.setAppState('active');
        await renderAsync(<Root />);
        await app.startLockedNote('pelican', 'abcd');
        expect(await app.findNoteField()).toBeOnTheScreen();
    });
});

describe('leaving the foreground', () => {
    beforeEach(() => app.launchApp());

    test.each(['inactive', 'background'])('for the %s state saves without the autosave timer', async (state) => {
        await app.pressButtons('New note');
        app.suspendTimers();
        await app.typeNoteText('last words');
        await app.setAppState(state);
        await app.expectStored('last words');
    });

    test('saves the words of a dictation', async () => {
        await app.startNote('Heard:');
        await app.pressButtons('Dictate');
        app.suspendTimers();
        await act(async () => speechEvents.emit('result', { isFinal: false, results: [{ transcript: 'buy oats' }] }));
        await app.setAppState('background');
        await app.expectStored('Heard: buy oats');
    });

    test('masks a password that was shown', async () => {
        await app.startNote('pelican');
        await app.chooseMenuItem('More', 'Lock');
        await app.dispatchEvent((await screen.findAllByLabelText('Show password'))[0], 'press');
        expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
        await app.setAppState('inactive');
        expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    });
});

describe('an open locked note', () => {
    beforeEach(async () => {
        await app.launchApp();
        await app.startNote('pelican');
        await app.expectStored('pelican');
        await app.chooseMenuItem('More', 'Lock');
        await app.submitNewPassword('abcd');
    });

    test('has no plaintext left in storage', async () => {
        expect(await app.dumpStorage()).not.toContain('pelican');
    });

    test('is hidden while the app is inactive, but keeps its text field mounted', async () => {
        const field = await app.findNoteField();
        await app.setAppState('inactive');
        expect(screen.queryByLabelText(/^Note text/)).toBeNull();
        expect(field).toBeOnTheScreen();
    });

    test('stays open after 30 seconds in the background', async () => {
        await app.setAppState('background');
        app.skipTime(30_000);
        await app.setAppState('active');
        expect(await app.copyNoteText()).toBe('pelican');
    });

    test('closes after 60 seconds in the background', async () => {
        const field = await app.findNoteField();
        await app.setAppState('background');
        app.skipTime(60_000);
        await app.setAppState('active');
        await waitFor(() => expect(field).not.toBeOnTheScreen());
    });
});
