import { useEffect, useMemo, useRef, useState } from 'react';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const EDGE = 40;
const SCROLL_STEP = 10;
const FRAME_MS = 16;

/**
 * Reorders a virtualised list by dragging. A ghost follows the finger, and the list scrolls while that is near an edge.
 * `dragged` is `{ from, to }` in row indexes, which `onDrop` gets at the end.
 */
export function useDrag(list, count, onDrop) {
    const [dragged, setDragged] = useState(null);
    const ghostTop = useSharedValue(0);
    const ghostStyle = useAnimatedStyle(() => ({ transform: [{ translateY: ghostTop.get() }] }));
    const latest = useRef(null);
    const active = useRef(null);

    useEffect(() => {
        latest.current = { count, onDrop };
    });
    useEffect(() => () => clearInterval(active.current?.timer), []);

    const handlers = useMemo(() => {
        const scrolled = () => list.current.getAbsoluteLastScrollOffset();
        const topOf = (index) => list.current.getLayout(index).y + list.current.getFirstItemOffset() - scrolled();

        function aim() {
            const drag = active.current;
            const middle = drag.middle + drag.distance;
            let to = Math.min(drag.to, latest.current.count - 1);
            while (to > 0 && middle < topOf(to)) to--;
            while (to < latest.current.count - 1 && middle > topOf(to + 1)) to++;
            if (to !== drag.to) setDragged({ from: drag.from, to });
            drag.to = to;
            return middle;
        }

        function scrollNearEdges() {
            const middle = aim();
            const direction = middle < EDGE ? -1 : Number(middle > list.current.getWindowSize().height - EDGE);
            if (direction)
                list.current.scrollToOffset({
                    offset: Math.max(0, scrolled() + direction * SCROLL_STEP),
                    animated: false,
                });
        }

        return {
            isActive: () => active.current !== null,
            start(from) {
                const top = topOf(from);
                const middle = top + list.current.getLayout(from).height / 2;
                active.current = {
                    from,
                    to: from,
                    top,
                    middle,
                    distance: 0,
                    timer: setInterval(scrollNearEdges, FRAME_MS),
                };
                ghostTop.set(top);
                setDragged({ from, to: from });
            },
            move(distance) {
                active.current.distance = distance;
                ghostTop.set(active.current.top + distance);
                aim();
            },
            end(isDropped) {
                const { from, to, timer } = active.current;
                clearInterval(timer);
                setDragged(null);
                if (isDropped && from !== to && from < latest.current.count) latest.current.onDrop(from, to);
                // The release that ends a drag must not count as a tap on the handle.
                setTimeout(() => (active.current = null));
            },
        };
    }, [list, ghostTop]);

    return { dragged, handlers, ghostStyle };
}
