import { useState } from 'react';

/** Returns the props that make `list` reopen at the row that was at its top. */
export function useSavedScrollPosition(list, note, rowCount) {
    const [savedIndex] = useState(() => Math.min(note.viewState.checklistTopIndex ?? 0, rowCount - 1));
    return {
        // Index 0 would scroll past the list's name.
        initialScrollIndex: savedIndex > 0 && savedIndex < rowCount ? savedIndex : undefined,
        onScroll: () => list.current && note.setViewState({ checklistTopIndex: list.current.getFirstVisibleIndex() }),
    };
}
