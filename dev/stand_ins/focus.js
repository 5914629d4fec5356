/** Escape stands in for Android's back button. */
export const focus = {
    setAside() {
        const element = document.activeElement;
        // The element is inert until the observer in keyboard_access.js has run.
        return () => queueMicrotask(() => element.focus({ preventScroll: true }));
    },
    enter(view) {
        view.tabIndex = -1;
        if (!view.closest('[aria-modal]').contains(document.activeElement)) view.focus({ preventScroll: true });
    },
    onBack(handle) {
        backHandlers.push(handle);
        return () => backHandlers.splice(backHandlers.indexOf(handle), 1);
    },
};

const backHandlers = [];
window.addEventListener(
    'keydown',
    ({ key, isComposing }) => key === 'Escape' && !isComposing && backHandlers.at(-1)?.(),
    true,
);

// Native TextInput reports every selection change. React DOM ignores a `selectionchange` event that targets a
// textarea, so the event is dispatched again on `document`.
document.addEventListener('selectionchange', ({ target }) => {
    if (target !== document) document.dispatchEvent(new Event('selectionchange'));
});
