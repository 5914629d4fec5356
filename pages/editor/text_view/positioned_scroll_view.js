import { useCallback, useLayoutEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

/** A ScrollView that reports to a ScrollPosition, and follows its `request`. */
export default function PositionedScrollView({ position, request, horizontal = false, ...props }) {
    const scrollView = useRef(null);
    const axis = horizontal ? 'x' : 'y';

    const repeatRequest = useCallback(() => {
        if (position.isPending) scrollView.current?.scrollTo({ [axis]: position.value, animated: false });
    }, [axis, position]);

    // Android runs a command before the same commit's views are mounted, and clamps it to the old content's size.
    // So the request is sent again until the view confirms it.
    useLayoutEffect(() => {
        if (!request) return;
        scrollView.current.scrollTo({ [axis]: request.value, animated: false });
        const frame = requestAnimationFrame(repeatRequest);
        return () => cancelAnimationFrame(frame);
    }, [axis, request, repeatRequest]);

    return (
        <ScrollView
            {...props}
            ref={scrollView}
            horizontal={horizontal}
            keyboardShouldPersistTaps="always"
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => position.handleScroll(nativeEvent.contentOffset[axis])}
            onContentSizeChange={repeatRequest}
        />
    );
}
