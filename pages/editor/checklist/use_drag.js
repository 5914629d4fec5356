import { useEffect, useMemo, useRef, useState } from 'react';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const EDGE = 40;
const SCROLL_STEP = 10;
const FRAME_MS = 16;

/**
 * Reorders a virtualised list by dragging. A ghost follows the finger, and the list scrolls while that is near an edge.
 * `dragged` is `{ id, words, targetId, isUpward }`, and `onDrop(id, targetId)` is called at the end. Rows go by id,
 * because another device may change `rows` during the drag.
 */
export function useDrag(list, rows, onDrop) {
    const [dragged, setDragged] = useState(null);
    const ghostTop = useSharedValue(0);
    const ghostStyle = useAnimatedStyle(() => ({ transform: [{ translateY: ghostTop.get() }] }));
    const latest = useRef(null);
    const active = useRef(null);

    useEffect(() => {
        latest.current = { rows, onDrop };
    });
    useEffect(() => () => clearInterval(active.current?.timer), []);

    const handlers = useMemo(() => {
        const getScrollOffset = () => list.current.getAbsoluteLastScrollOffset();
        const getTop = (index) =>
            list.current.getLayout(index).y + list.current.getFirstItemOffset() - getScrollOffset();
        const findIndex = (id) => latest.current.rows.findIndex((row) => row.id === id);

        function updateTarget() {
            const drag = active.current;
            const lastIndex = latest.current.rows.length - 1;
            const middle = drag.middle + drag.distance;
            let index = Math.min(drag.targetIndex, lastIndex);
            while (index > 0 && middle < getTop(index)) index--;
            while (index < lastIndex && middle > getTop(index + 1)) index++;
            const targetId = latest.current.rows[index]?.id;
            if (targetId !== drag.targetId) {
                setDragged({ id: drag.id, words: drag.words, targetId, isUpward: index < findIndex(drag.id) });
            }
            Object.assign(drag, { targetIndex: index, targetId });
            return middle;
        }

        function scrollNearEdges() {
            const middle = updateTarget();
            const direction = middle < EDGE ? -1 : Number(middle > list.current.getWindowSize().height - EDGE);
            if (direction === 0) return;
            const offset = Math.max(0, getScrollOffset() + direction * SCROLL_STEP);
            list.current.scrollToOffset({ offset, animated: false });
        }

        return {
            isActive: () => active.current !== null,
            start(id) {
                const index = findIndex(id);
                const { words } = latest.current.rows[index];
                const top = getTop(index);
                const middle = top + list.current.getLayout(index).height / 2;
                const timer = setInterval(scrollNearEdges, FRAME_MS);
                active.current = { id, words, targetIndex: index, targetId: id, top, middle, distance: 0, timer };
                ghostTop.set(top);
                setDragged({ id, words, targetId: id });
            },
            move(distance) {
                active.current.distance = distance;
                ghostTop.set(active.current.top + distance);
                updateTarget();
            },
            end(isDropped) {
                const { id, targetId, timer } = active.current;
                clearInterval(timer);
                setDragged(null);
                if (isDropped && id !== targetId) latest.current.onDrop(id, targetId);
                // The release that ends a drag must not count as a tap on the handle.
                setTimeout(() => (active.current = null));
            },
        };
    }, [list, ghostTop]);

    return { dragged, handlers, ghostStyle };
}
