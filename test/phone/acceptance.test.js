import { fork } from 'node:child_process';
import { once } from 'node:events';
import { runInThisContext } from 'node:vm';
import { act, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import * as app from './app_driver.js';

const NetInfo = jest.requireMock('@react-native-community/netinfo');
const { setStringAsync } = jest.requireMock('expo-clipboard');
const { contentsByUri } = jest.requireMock('expo-file-system');
const { shareAsync } = jest.requireMock('expo-sharing');
const { ExpoSpeechRecognitionModule: recogniser } = jest.requireMock('expo-speech-recognition');

const getCellOffset = (element) => StyleSheet.flatten(element.props.style)?.top ?? getCellOffset(element.parent);

/** Rows are recycled, so their order on the screen is that of their cells' offsets. */
function listRowTitles() {
    const rows = screen
        .queryAllByTestId('note-row')
        .sort((first, second) => getCellOffset(first) - getCellOffset(second));
    return rows.map((row) => row.props['aria-label']);
}

const expectRowTitles = (titles) => waitFor(() => expect(listRowTitles()).toEqual(titles));

describe('on one device', () => {
    beforeEach(() => app.launchApp());

    test('1. a fresh install shows the empty state', async () => {
        expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
        expect(await app.findButton('New note')).toBeOnTheScreen();
    });

    test('2. pasted text copies back as plain characters', async () => {
        await app.startNote('Bold\u200B link\r\nnext');
        await app.pressButtons('Copy all');
        expect(await app.findNoteField()).toHaveDisplayValue('Bold link\nnext', { normalizer: String });
        expect(setStringAsync).toHaveBeenLastCalledWith('Bold link\nnext');
    });

    test('3. sorting and removing duplicates take two steps to undo', async () => {
        await app.startNote('pear\nApple\npear');
        await app.pressButtons('Tools', 'Sort A→Z', 'Remove duplicate lines', 'Close tools');
        expect(await app.copyNoteText()).toBe('Apple\npear');
        await app.pressButtons('Undo', 'Undo');
        expect(await app.copyNoteText()).toBe('pear\nApple\npear');
    });

    test('4. trimming and removing emoji leave single spaces', async () => {
        await app.startNote('  hi 👋🏽  there ');
        await app.pressButtons('Tools', 'Trim spaces', 'Remove emoji', 'Close tools');
        expect(await app.copyNoteText()).toBe('hi there');
    });

    test('5. a pinned note is listed first', async () => {
        await app.createNotes('oldest', 'middle', 'newest');
        await expectRowTitles(['newest', 'middle', 'oldest']);
        await app.selectMenuItem(screen.getByText('oldest'), 'Pin');
        await expectRowTitles(['oldest', 'newest', 'middle']);
    });

    test('6. a read-only note takes no typing', async () => {
        await app.startNote('finished');
        await app.chooseMenuItem('More', 'Read-only');
        expect(await screen.findByText('Read-only — tap to allow editing')).toBeOnTheScreen();
        await app.typeNoteText('finished, or not');
        expect(await app.copyNoteText()).toBe('finished');
        expect(await app.findButton('Tools')).toBeDisabled();
    });

    test('7. a locked note opens only with its password, after a relaunch too', async () => {
        await app.startLockedNote('pelican', 'abcd');
        await app.killApp();
        await app.launchApp();
        await app.pressText('Locked note');
        await app.submitPassword('abce');
        expect(await screen.findByText('Incorrect password')).toBeOnTheScreen();
        await app.submitPassword('abcd');
        expect(await app.copyNoteText()).toBe('pelican');
    });

    test('8. restoring a version keeps the text that it replaces', async () => {
        await app.startNote('first text');
        app.skipTime(301_000);
        await app.typeNoteText('second text');
        await app.pressButtons('History');
        await app.dispatchEvent(await screen.findByTestId('version-row'), 'press');
        await app.pressButtons('Restore');
        expect(await app.copyNoteText()).toBe('first text');
        await app.pressButtons('History');
        expect((await screen.findAllByTestId('version-row'))[0]).toHaveTextContent(/second text/);
    });

    test('9. denied dictation says so, and creates no note', async () => {
        recogniser.requestMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: false });
        await app.pressButtons('Dictate');
        expect(await screen.findByText('Dictation needs microphone and speech access')).toBeOnTheScreen();
        expect(await app.findButton('Open Settings')).toBeOnTheScreen();
        await app.pressButtons('Cancel');
        expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
    });

    test('11. the shared backup has both notes, the locked one as ciphertext', async () => {
        await app.createNotes('plain');
        await app.startLockedNote('pelican', 'abcd');
        await app.pressButtons('Back', 'Settings', 'Export backup');
        await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
        const json = contentsByUri.get(shareAsync.mock.lastCall[0]);
        const { notes } = JSON.parse(json);
        expect(notes).toMatchObject([{ body: 'plain' }, { locked: true, cipher: expect.any(String) }]);
        expect(notes[1]).not.toHaveProperty('body');
        expect(json).not.toContain('pelican');
    });

    test('12. a deleted note leaves the list and search', async () => {
        await app.createNotes('kept', 'walnut');
        await app.selectMenuItem(screen.getByText('walnut'), 'Delete');
        expect(await screen.findByText('Delete note?')).toBeOnTheScreen();
        await app.pressButtons('Delete');
        await expectRowTitles(['kept']);
        await app.fillField('Search notes', 'walnut');
        expect(await screen.findByText('No matching notes')).toBeOnTheScreen();
    });
});

describe('with a sync server', () => {
    // jest-expo replaces the test's own global with Expo's native fetch.
    const nodeFetch = runInThisContext('fetch');
    let serverProcess, serverUrl;
    let isOnline = true;

    beforeAll(async () => {
        serverProcess = fork('test/phone/sync_server.js');
        [serverUrl] = await once(serverProcess, 'message');
    });

    afterAll(async () => {
        serverProcess.disconnect();
        await once(serverProcess, 'exit');
    });

    const fetchIfOnline = (url, options) =>
        isOnline ? nodeFetch(url, options) : Promise.reject(new Error('fetch failed'));

    async function setOnline(isConnected) {
        isOnline = isConnected;
        const [listener] = NetInfo.addEventListener.mock.lastCall;
        await act(async () => listener({ isConnected, type: isConnected ? 'wifi' : 'none' }));
    }

    async function launchSyncSetup() {
        await app.launchApp({ fetch: fetchIfOnline });
        await app.pressButtons('Settings');
        await app.dispatchEvent(await screen.findByLabelText('Cloud sync'), 'valueChange', true);
        await app.fillField('Server address', serverUrl);
    }

    test('10. an offline edit is pending, then reaches a second device', async () => {
        await launchSyncSetup();
        await app.pressButtons('Start syncing');
        const syncKey = (await screen.findByTestId('sync-key')).props.children;
        await app.pressButtons('Done', 'Back');
        await setOnline(false);
        await app.createNotes('ferry 09:40');
        expect(await screen.findByText(/Pending/)).toBeOnTheScreen();
        await app.pressButtons('Settings');
        await setOnline(true);
        expect(await screen.findByText('Synced')).toBeOnTheScreen();
        await app.setAppState('background');
        await app.killApp();

        await app.eraseDevice();
        await launchSyncSetup();
        await app.pressButtons('Join with a sync key');
        await app.fillField('Sync key', syncKey);
        await app.pressButtons('Join', 'Back');
        await expectRowTitles(['ferry 09:40']);
    });
});
