import { useEffect, useState } from 'react';
import { useObserved } from '../../../contexts/services_context.js';

// Scrolling measures the rows that it passes, which may move the target again.
const MAX_SCROLL_ATTEMPTS = 4;

/** Resolves to whether it had to scroll. */
async function scrollRowIntoView(list, index) {
    const layout = index === -1 ? null : list.getLayout(index);
    if (!layout) return false;
    const { height } = list.getWindowSize();
    const top = layout.y + list.getFirstItemOffset();
    const currentOffset = list.getAbsoluteLastScrollOffset();
    // A row that is taller than the list shows its end, where the caret usually is.
    const offset = Math.max(Math.min(currentOffset, top), top + layout.height - height);
    const distance = Math.abs(offset - currentOffset);
    if (distance < 1) return false;
    // The position of a distant row is only an estimate, which scrollToIndex corrects on its way there.
    if (distance > height) await list.scrollToIndex({ index, viewPosition: 0.5 });
    else list.scrollToOffset({ offset, animated: false });
    return true;
}

/** Scrolls on the next frame, when FlashList has measured a new row. Returns the function that cancels it. */
function scheduleScroll(list, editor, { id }) {
    let isCancelled = false;
    async function scroll(attemptCount) {
        if (isCancelled || !list.current) return;
        const { value, visibleRows } = editor.state;
        const isName = id === value.rows[0].id && !value.rows[0].isItem;
        if (isName) return list.current.scrollToTop({ animated: false });
        const index = visibleRows.findIndex((row) => row.id === id);
        const hasScrolled = await scrollRowIntoView(list.current, index);
        if (hasScrolled && attemptCount < MAX_SCROLL_ATTEMPTS) requestAnimationFrame(() => scroll(attemptCount + 1));
    }
    requestAnimationFrame(() => scroll(1));
    return () => {
        isCancelled = true;
    };
}

/**
 * Scrolls `list` to the row of each reveal request, and keeps `openRow` in view while it grows or moves, or the
 * keyboard shrinks the list, which iOS does not do by itself. Returns the `onLayout` for the list's container.
 */
export function useRowReveal(list, editor, openRow, openRowIndex) {
    const [listHeight, setListHeight] = useState(0);
    const revealRequest = useObserved(editor.state, ({ value }) => value.revealRequest);
    const isMeasured = listHeight > 0;

    useEffect(() => {
        if (revealRequest && isMeasured) return scheduleScroll(list, editor, revealRequest);
    }, [list, editor, revealRequest, isMeasured]);

    useEffect(() => {
        if (openRow) return scheduleScroll(list, editor, openRow);
    }, [list, editor, openRow, openRowIndex, listHeight]);

    return ({ nativeEvent }) => setListHeight(nativeEvent.layout.height);
}
