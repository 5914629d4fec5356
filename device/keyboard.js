import { Keyboard, Platform } from 'react-native';
import { KeyboardState } from '../core/editor/keyboard_state.js';

// With a hardware keyboard, iOS still reports its shortcut bar as a keyboard.
const MIN_KEYBOARD_HEIGHT = 120;
// Android has only the `Did` events.
const EVENT_PREFIX = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';

export const keyboard = new KeyboardState();

Keyboard.addListener(`${EVENT_PREFIX}Show`, ({ endCoordinates }) =>
    keyboard.setVisible(endCoordinates.height >= MIN_KEYBOARD_HEIGHT),
);
Keyboard.addListener(`${EVENT_PREFIX}Hide`, () => keyboard.setVisible(false));
