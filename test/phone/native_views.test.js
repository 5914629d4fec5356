import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, StyleSheet, TextInput } from 'react-native';
import * as app from './app_driver.js';
import { describePlatform } from './platform.js';

const listAncestors = ({ parent }) => (parent ? [parent, ...listAncestors(parent)] : []);
const listHostAncestors = (element) => listAncestors(element).filter(({ type }) => typeof type === 'string');

/** Asserts that `element` is hidden in a way that makes Fabric neither reparent nor destroy its native view. */
function expectHiddenInPlace(element) {
    const ancestors = listHostAncestors(element).map(({ props }) => props);
    expect(ancestors.filter((props) => props['aria-hidden']).map((props) => props.collapsable)).toEqual([false]);
    expect(ancestors.map(({ style }) => StyleSheet.flatten(style)?.display)).not.toContain('none');
}

async function tapButton(name, touch) {
    await app.dispatchEvent(await app.findButton(name), 'press', { nativeEvent: { pageX: 270, ...touch } });
}

beforeEach(() => app.launchApp());

describe('the note field', () => {
    test('stays in place under a sheet', async () => {
        await app.startNote('text');
        const field = await app.findNoteField();
        await app.pressButtons('Tools');
        expectHiddenInPlace(field);
    });

    test('stays in place, transparent, under the lock cover', async () => {
        await app.startLockedNote('pelican', 'abcd');
        const field = await app.findNoteField();
        await app.setAppState('inactive');
        expectHiddenInPlace(field);
        expect(listHostAncestors(field).find(({ props }) => props['aria-hidden'])).toHaveStyle({ opacity: 0 });
    });

    test('has its caret moved to the end of a cleaned paste', async () => {
        await app.startNote('a\u200Bb');
        expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(2, 2);
    });
});

test('ticking a checklist item saves the ticked box', async () => {
    await app.startNote('- [ ] milk');
    await app.chooseMenuItem(/^Kind/, 'List');
    await app.dispatchEvent(await screen.findByRole('checkbox', { name: 'milk' }), 'press');
    await app.expectStored('- [x] milk');
});

test.each([
    ['at the same point is ignored', 800, 'b\na'],
    ['elsewhere is accepted', 600, 'a\nb'],
])('a tap 200 ms after a sheet opens %s', async (_description, pageY, expected) => {
    await app.startNote('b\na');
    await tapButton('Tools', { pageY: 800, timestamp: 1000 });
    await tapButton('Sort A→Z', { pageY, timestamp: 1200 });
    await app.pressButtons('Close tools');
    expect(await app.copyNoteText()).toBe(expected);
});

describe('in Settings', () => {
    beforeEach(() => app.pressButtons('Settings'));

    test('a switch has a native accessibility label', async () => {
        expect(await screen.findByLabelText('Dark theme')).toHaveProp('accessibilityLabel', 'Dark theme');
    });

    test('a screen reader can adjust a slider and read its value', async () => {
        const slider = await screen.findByRole('adjustable', { name: 'Font size' });
        await app.dispatchEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
        expect(slider).toHaveAccessibilityValue({ now: 17, text: '17 pt' });
    });

    test('a step button announces the new value', async () => {
        await app.pressButtons('Decrease font size');
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('15 pt');
    });

    test('Follow system theme releases the native colour scheme', async () => {
        const schemeSpy = jest.spyOn(Appearance, 'setColorScheme');
        await app.dispatchEvent(await screen.findByLabelText('Follow system theme'), 'valueChange', true);
        expect(schemeSpy).toHaveBeenLastCalledWith('unspecified');
    });
});

describePlatform('android', () => {
    beforeEach(async () => {
        await app.createNotes('walnut');
        await app.dispatchEvent(screen.getByText('walnut'), 'openMenu');
    });

    test('the release of a hold that opened a row’s menu does not open the note', async () => {
        await app.pressText('walnut');
        await app.pressButtons('Settings');
        expect(await screen.findByText('About')).toBeOnTheScreen();
    });

    test('a tap after the menu has closed opens the note', async () => {
        await app.dispatchEvent(screen.getByText('walnut'), 'closeMenu');
        await app.pressText('walnut');
        expect(await app.copyNoteText()).toBe('walnut');
    });
});
