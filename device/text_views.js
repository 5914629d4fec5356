/** The calls on native text views that the editor needs. */
export const textViews = {
    /** Returns `{ text, selection, eventCount }` for a TextInput's change event. */
    readChangeEvent: ({ nativeEvent: { text, selection, eventCount } }) => ({ text, selection, eventCount }),

    setSelection: (input, { start, end }) => input.setSelection(start, end),

    /** Returns the `{ width, height }` of `view`, or null if it has no layout. Fabric's `measure` is synchronous. */
    measureSize(view) {
        let size = null;
        view.measure((_x, _y, width, height) => (size = height > 0 ? { width, height } : null));
        return size;
    },
};
