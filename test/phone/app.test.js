import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import createApp from '../../App.js';
import { adapters } from '../../device/adapters.js';
import { describePlatform } from './platform.js';

configure({ asyncUtilTimeout: 30_000 });

// React Native's TextInput has this method, but its Jest mock does not.
TextInput.prototype.setSelection = jest.fn();

function launchApp() {
    const Root = createApp(adapters);
    return renderAsync(<Root />);
}

/** Flushes React updates without awaiting the handler, which may resolve only when a sheet closes. */
async function dispatchEvent(element, eventName, payload) {
    await act(async () => {
        fireEvent(element, eventName, payload);
    });
}

const pressButton = async (name) => dispatchEvent(await screen.findByRole('button', { name }), 'press');
const fillField = async (label, text) => dispatchEvent(await screen.findByLabelText(label), 'changeText', text);
const dumpStorage = async () => JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));

async function expectStored(text) {
    await waitFor(async () => expect(await dumpStorage()).toContain(text));
    // The error boundary also saves the open note, so the storage assertion alone would pass after a render error.
    expect(screen.queryByText('Something went wrong')).toBeNull();
}

function chooseMenuItem(menuName, itemId) {
    const menuButton = screen.getByRole('button', { name: menuName });
    return dispatchEvent(menuButton, 'pressAction', { nativeEvent: { event: itemId } });
}

async function createNote(text) {
    await pressButton('New note');
    const selection = { start: text.length, end: text.length };
    await dispatchEvent(await screen.findByLabelText('Note text'), 'change', { nativeEvent: { text, selection } });
}

async function lockOpenNote(password) {
    await chooseMenuItem('More', 'Lock');
    await fillField('Password', password);
    await fillField('Confirm password', password);
    await pressButton('Lock note');
    await screen.findByText('Note locked');
}

async function createReadOnlyNote(text) {
    await createNote(text);
    await chooseMenuItem('More', 'Read-only');
    await screen.findByText('Read-only — tap to allow editing');
}

beforeEach(async () => {
    await AsyncStorage.clear();
    await launchApp();
});

test('pasted text is saved to AsyncStorage without invisible characters', async () => {
    await createNote('shed word:\u200B pelican');
    await expectStored('shed word: pelican');
});

test('the caret is moved to the end of a cleaned paste', async () => {
    await createNote('a\u200Bb');
    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(2, 2);
});

test('locking removes the plaintext from AsyncStorage', async () => {
    await createNote('pelican');
    await expectStored('pelican');
    await lockOpenNote('moss');
    expect(await dumpStorage()).not.toContain('pelican');
});

test('a locked note opens with its password after a relaunch', async () => {
    await createNote('pelican');
    await lockOpenNote('moss');
    await screen.unmountAsync();
    await launchApp();
    await dispatchEvent(await screen.findByText('Locked note'), 'press');
    await fillField('Password', 'moss');
    await pressButton('Unlock');
    expect(await screen.findByLabelText('Note text')).toHaveDisplayValue('pelican');
});

test('ticking a checklist item saves the ticked box', async () => {
    await createNote('- [ ] milk');
    await chooseMenuItem(/^Kind/, 'List');
    await dispatchEvent(await screen.findByRole('checkbox', { name: 'milk' }), 'press');
    await expectStored('- [x] milk');
});

test('Export backup writes the notes to a cached file', async () => {
    await createNote('for the record');
    await pressButton('Back');
    await pressButton('Settings');
    await pressButton('Export backup');
    await screen.findByText('The backup file holds 1 note.');
    const { contentsByUri } = jest.requireMock('expo-file-system');
    const backup = JSON.parse(contentsByUri.get('file:///cache/outbox/plainnotes-backup.json'));
    expect(backup.notes).toMatchObject([{ body: 'for the record' }]);
});

describePlatform('ios', () => {
    test('a read-only note is a read-only TextInput', async () => {
        await createReadOnlyNote('finished');
        expect(screen.getByLabelText('Note text')).toHaveProp('readOnly', true);
    });
});

describePlatform('android', () => {
    test('a read-only note is selectable Text', async () => {
        await createReadOnlyNote('finished');
        expect(screen.getByText('finished')).toHaveProp('selectable', true);
    });
});
