/** Escape stands in for Android's back button. */
export const focus = {
    setAside() {
        const element = document.activeElement;
        return () => element.focus({ preventScroll: true });
    },
    enter: (view) =>
        view.closest('[aria-modal]').contains(document.activeElement) || view.focus({ preventScroll: true }),
    onBack(handle) {
        backHandlers.push(handle);
        return () => backHandlers.splice(backHandlers.indexOf(handle), 1);
    },
    caretAfter: (changeEvent) => changeEvent.target.selectionEnd,
    select: (field, { start, end }) => field.setSelectionRange(start, end),
};

const backHandlers = [];
window.addEventListener(
    'keydown',
    ({ key, isComposing }) => key === 'Escape' && !isComposing && backHandlers.at(-1)?.(),
    true,
);
