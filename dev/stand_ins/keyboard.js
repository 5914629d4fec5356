import { KeyboardState } from '../../core/editor/keyboard_state.js';

const KEYBOARD_HEIGHT = 'min(300px, 42vh)';
const EDITABLE_FIELD = ':is(textarea, input):read-write';

function createPanel() {
    const panel = Object.assign(document.createElement('aside'), { textContent: 'On-screen keyboard' });
    panel.style.cssText = `position: fixed; inset: auto 0 0; height: ${KEYBOARD_HEIGHT}; display: grid;
        place-items: center; font: 14px system-ui; color: white; background: #444`;
    return panel;
}

/** With `isSimulated`, a blank panel takes the keyboard's room while a text field has focus. */
export function createKeyboard(isSimulated) {
    const keyboard = new KeyboardState();
    if (!isSimulated) return keyboard;
    const panel = createPanel();

    function updateVisibility() {
        // A native menu leaves the keyboard as it is.
        if (document.querySelector('[role=menu]')) return;
        keyboard.setVisible(document.activeElement.matches(EDITABLE_FIELD));
    }

    keyboard.subscribe(() => {
        document.getElementById('root').style.height = keyboard.isVisible ? `calc(100% - ${KEYBOARD_HEIGHT})` : '';
        if (keyboard.isVisible) document.body.append(panel);
        else panel.remove();
    });
    for (const type of ['focusin', 'focusout']) document.addEventListener(type, () => setTimeout(updateVisibility));
    document.addEventListener('mousedown', (event) => {
        if (keyboard.isVisible && !event.target.matches('textarea, input')) event.preventDefault();
    });
    // Removing the focused element fires no event.
    new MutationObserver(updateVisibility).observe(document.body, { childList: true, subtree: true });
    return keyboard;
}
