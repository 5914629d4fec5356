const NOTE_FIELD = 'textarea[aria-label^="Note text"]';
const EDIT_BUTTONS = '[role=toolbar], [aria-haspopup=menu], [aria-label=Undo], [aria-label=Redo]';

// Setting a textarea's value forgets which end of its selection Shift and an arrow key extend.
let selectionDirection;
for (const type of ['selectionchange', 'keyup']) {
    window.addEventListener(type, () => ({ selectionDirection } = document.activeElement), true);
}

export const textViews = {
    readChangeEvent: ({ target }) => ({
        text: target.value,
        selection: { start: target.selectionStart, end: target.selectionEnd },
    }),

    setSelection: (input, { start, end }) => input.setSelectionRange(start, end, selectionDirection),

    measureSize(view) {
        const { width, height } = view.getBoundingClientRect();
        return height > 0 ? { width, height } : null;
    },
};

// A native multiline field grows with its text, a native scroll view does not anchor its content, and native text
// takes its direction paragraph by paragraph.
const style = document.createElement('style');
style.textContent = `
    ${NOTE_FIELD} { field-sizing: content; overflow: hidden; }
    [data-testid=note-scroll] { overflow-anchor: none; }
    [data-testid=note-scroll] div[dir] { unicode-bidi: plaintext; }`;
document.head.append(style);

// A browser scrolls an element into view when it gains focus. The text view decides that itself.
HTMLTextAreaElement.prototype.focus = function focus(options) {
    HTMLElement.prototype.focus.call(this, { preventScroll: this.matches(NOTE_FIELD), ...options });
};

// On a phone, a tap on a button leaves the focus in the text field.
document.addEventListener('mousedown', (event) => {
    if (document.activeElement.matches(NOTE_FIELD) && event.target.closest(EDIT_BUTTONS)) event.preventDefault();
});

// The browser's undo stack knows nothing of the note's, so its shortcuts press the app's buttons.
window.addEventListener(
    'keydown',
    (event) => {
        const { key, ctrlKey, metaKey, shiftKey, altKey, target } = event;
        if (!(ctrlKey || metaKey) || altKey || !/^[zy]$/i.test(key) || !target.matches(NOTE_FIELD)) return;
        event.preventDefault();
        const label = shiftKey || /y/i.test(key) ? 'Redo' : 'Undo';
        target.closest('[role=main]').querySelector(`[aria-label=${label}]`).click();
    },
    true,
);
