import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { createNumberedLines } from '../support/numbered_lines.js';
import { chooseMenuItem, copyNoteText, dispatchEvent, findNoteField, launchApp, pressButtons } from './app_driver.js';
import { describePlatform } from './platform.js';

const LONG_TEXT = createNumberedLines(7000);
let eventCount = 0;

const getField = () => screen.getByLabelText('Note text');
/** Returns what TextInput passes to the native view as its `text` prop. */
const getNativeTextProp = () => getField().props.value ?? getField().props.defaultValue;

function changeFieldText(text) {
    const selection = { start: text.length, end: text.length };
    return dispatchEvent(getField(), 'change', { nativeEvent: { text, selection, eventCount: ++eventCount } });
}

function setKeyboardHeight(height) {
    const eventName = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${height > 0 ? 'Show' : 'Hide'}`;
    return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}

beforeEach(async () => {
    await launchApp();
    await setKeyboardHeight(0);
    await pressButtons('New note');
    await dispatchEvent(await findNoteField(), 'focus');
});

test('ordinary typing leaves the native text prop unchanged', async () => {
    await changeFieldText('a');
    await changeFieldText('ab');
    expect([getField().props.value, getNativeTextProp()]).toEqual([undefined, '']);
    expect(await copyNoteText()).toBe('ab');
});

test('Undo back to the initial text forces that text into the field', async () => {
    await changeFieldText('a');
    await pressButtons('Undo');
    expect(getField()).toHaveProp('value', '');
});

test('the field gives a drag to its scroll view, so a scroll is not a press', () => {
    expect(getField().props).toMatchObject({ scrollEnabled: false, rejectResponderTermination: false });
});

test('crossing the threshold keeps the same field, with the text near the caret', async () => {
    const field = getField();
    await changeFieldText(LONG_TEXT);
    const windowText = getNativeTextProp();
    expect(getField() === field).toBe(true);
    expect(windowText.length).toBeLessThan(5000);
    expect(windowText).toMatch(/line 7000$/);
    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(windowText.length, windowText.length);
});

test('a key that overtakes the move to a window is kept, once', async () => {
    await changeFieldText(LONG_TEXT);
    await changeFieldText(`${LONG_TEXT}!`);
    expect((await copyNoteText()) === `${LONG_TEXT}!`).toBe(true);
});

test('an on-screen keyboard replaces the toolbar with the key row', async () => {
    await setKeyboardHeight(300);
    expect(screen.queryByLabelText('Copy all')).toBeNull();
    expect(screen.getByLabelText('Tools')).toBeOnTheScreen();
});

test('a hardware keyboard’s shortcut bar leaves the toolbar in place', async () => {
    await setKeyboardHeight(55);
    expect(screen.getByLabelText('Copy all')).toBeOnTheScreen();
});

describe('a read-only note', () => {
    beforeEach(async () => {
        await changeFieldText('finished');
        await chooseMenuItem('More', 'Read-only');
    });

    describePlatform('ios', () => {
        test('is a field that is not editable', () => {
            expect(getField()).toHaveProp('readOnly', true);
        });
    });

    describePlatform('android', () => {
        test('is a field without a keyboard, which copies plain text', () => {
            expect(getField()).toHaveProp('showSoftInputOnFocus', false);
        });

        test('reverts a Cut', async () => {
            await changeFieldText('fin');
            expect(getField()).toHaveProp('value', 'finished');
        });
    });
});
