import { useEffect, useState } from 'react';
import { useObserved } from '../../../contexts/services_context.js';

function scrollRowIntoView(list, index) {
    const layout = index === -1 ? null : list.getLayout(index);
    if (!layout) return;
    const { height } = list.getWindowSize();
    const top = layout.y + list.getFirstItemOffset();
    const currentOffset = list.getAbsoluteLastScrollOffset();
    // A row that is taller than the list shows its end, where the caret usually is.
    const offset = Math.max(Math.min(currentOffset, top), top + layout.height - height);
    // The position of a distant row is only an estimate, which scrollToIndex corrects on its way there.
    if (Math.abs(offset - currentOffset) > height) list.scrollToIndex({ index, viewPosition: 0.5 });
    else if (offset !== currentOffset) list.scrollToOffset({ offset, animated: false });
}

/** Scrolls on the next frame, when FlashList has measured a new row. Returns the function that cancels it. */
function scheduleScroll(list, editor, { id }) {
    const frame = requestAnimationFrame(() => {
        if (!list.current) return;
        const { value, visibleRows } = editor.state;
        const isName = id === value.rows[0].id && !value.rows[0].isItem;
        if (isName) list.current.scrollToTop({ animated: false });
        else
            scrollRowIntoView(
                list.current,
                visibleRows.findIndex((row) => row.id === id),
            );
    });
    return () => cancelAnimationFrame(frame);
}

/**
 * Scrolls `list` to the row of each reveal request, and keeps `openRow` in view while it grows or the keyboard
 * shrinks the list, which iOS does not do by itself. Returns the `onLayout` for the list's container.
 */
export function useRowReveal(list, editor, openRow) {
    const [listHeight, setListHeight] = useState(0);
    const revealRequest = useObserved(editor.state, ({ value }) => value.revealRequest);
    const isMeasured = listHeight > 0;

    useEffect(() => {
        if (revealRequest && isMeasured) return scheduleScroll(list, editor, revealRequest);
    }, [list, editor, revealRequest, isMeasured]);

    useEffect(() => {
        if (openRow) return scheduleScroll(list, editor, openRow);
    }, [list, editor, openRow, listHeight]);

    return ({ nativeEvent }) => setListHeight(nativeEvent.layout.height);
}
