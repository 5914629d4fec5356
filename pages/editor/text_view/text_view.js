import { use, useCallback, useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { themed } from '../../../contexts/palette_context.js';
import { useServices, useWritingStyle } from '../../../contexts/services_context.js';
import { TextViewport } from '../../../core/editor/text_viewport.js';
import { COLUMN, GUTTER } from '../../../palette.js';
import { TextViewContext } from '../text_view_context.js';
import MirrorText from './mirror_text.js';
import NoteField from './note_field.js';
import PositionedScrollView from './positioned_scroll_view.js';
import { useViewportSnapshot } from './use_viewport_snapshot.js';

// The advance of every JetBrains Mono glyph, in ems.
const COLUMN_WIDTH_EM = 0.6;

/** The note's text: one field, or for a long note a field for each window near the screen. */
export default function TextView({ note, readOnly, wrapLines, fieldProps: { placeholder, ...fieldProps } }) {
    const styles = useStyles();
    const { clock, keyboard, textViews } = useServices();
    const { textViewRef, setTyping } = use(TextViewContext);
    const screen = useWindowDimensions();
    const writing = useWritingStyle();
    const textStyle = useMemo(() => [writing, styles.text], [writing, styles]);
    const frame = useRef(null);
    const probe = useRef(null);
    const [inputs] = useState(() => new Map());
    const [viewport] = useState(
        () =>
            new TextViewport(note, clock, {
                width: Math.min(screen.width, COLUMN.maxWidth) - 2 * GUTTER,
                height: screen.height,
                rowHeight: writing.lineHeight * screen.fontScale,
                columnWidth: writing.fontSize * screen.fontScale * COLUMN_WIDTH_EM,
                wrapLines,
            }),
    );
    const { fields } = viewport;
    const [autoFocusWindow] = useState(() => !note.isStored && note.text === '' && fields.windows.active);
    const snapshot = useViewportSnapshot(viewport, note);
    const { rows, paddingBottom, textWidth, probeText, isFocused } = snapshot;

    const reportMeasurements = useCallback(() => {
        const measureHeight = (view) => textViews.measureSize(view)?.height;
        const size = frame.current && textViews.measureSize(frame.current);
        viewport.applyMeasurements({
            size: size && { width: size.width - 2 * GUTTER, height: size.height },
            windowHeights: new Map([...inputs].map(([window, input]) => [window, measureHeight(input)])),
            probe: probeText && probe.current && { text: probeText, height: measureHeight(probe.current) },
        });
    }, [inputs, probeText, textViews, viewport]);

    useLayoutEffect(reportMeasurements, [reportMeasurements, rows, textWidth]);
    useLayoutEffect(() => viewport.connect(), [viewport]);

    useEffect(() => {
        setTyping(isFocused);
        // Android's back button hides the keyboard but leaves the field focused.
        const unsubscribe = keyboard.subscribe(() => setTyping(isFocused && keyboard.isVisible));
        return () => {
            unsubscribe();
            setTyping(false);
        };
    }, [isFocused, keyboard, setTyping]);

    useEffect(() => {
        if (readOnly) inputs.get(fields.focusedWindow)?.blur();
    }, [fields, inputs, readOnly]);

    useImperativeHandle(textViewRef, () => ({ focus: () => readOnly || inputs.get(fields.windows.active).focus() }));

    function renderRow({ window, label, marginTop, highlightedText, highlightStart, highlightEnd, ...written }) {
        const isWholeNote = window.end - window.start === note.text.length;
        return (
            <View key={window.key} collapsable={false} style={[{ marginTop }, isWholeNote && styles.growing]}>
                {highlightedText && (
                    <MirrorText style={textStyle}>
                        {highlightedText.slice(0, highlightStart)}
                        <Text testID="selection-highlight" style={styles.highlight}>
                            {highlightedText.slice(highlightStart, highlightEnd)}
                        </Text>
                        {highlightedText.slice(highlightEnd)}
                    </MirrorText>
                )}
                <NoteField
                    {...fieldProps}
                    {...written}
                    fields={fields}
                    window={window}
                    inputs={inputs}
                    readOnly={readOnly}
                    aria-label={label}
                    autoFocus={window === autoFocusWindow}
                    placeholder={isWholeNote ? placeholder : undefined}
                    style={textStyle}
                />
            </View>
        );
    }

    // On Android this follows the caret, but also jumps to the edge of a field that gains focus.
    const scrollsChildToFocus = isFocused && snapshot.isFollowingCaret;
    const column = (
        <PositionedScrollView
            testID="note-scroll"
            position={viewport.scrollY}
            request={snapshot.scrollYRequest}
            scrollsChildToFocus={scrollsChildToFocus}
            style={textWidth && { width: textWidth + 2 * GUTTER }}
            contentContainerStyle={[styles.growing, { paddingBottom }]}
            onScrollBeginDrag={() => viewport.handleDragStart()}
        >
            <View collapsable={false} style={styles.growing} onLayout={reportMeasurements}>
                {rows.map(renderRow)}
                {probeText && (
                    <MirrorText ref={probe} style={textStyle}>
                        {probeText}
                    </MirrorText>
                )}
            </View>
        </PositionedScrollView>
    );
    return (
        <View ref={frame} collapsable={false} style={styles.frame} onLayout={reportMeasurements}>
            {wrapLines ? (
                column
            ) : (
                <PositionedScrollView
                    horizontal
                    scrollsChildToFocus={scrollsChildToFocus}
                    position={viewport.scrollX}
                    request={snapshot.scrollXRequest}
                >
                    {column}
                </PositionedScrollView>
            )}
        </View>
    );
}

const useStyles = themed((palette) => ({
    frame: { flex: 1 },
    growing: { flexGrow: 1 },
    text: { paddingHorizontal: GUTTER },
    highlight: { backgroundColor: palette.match },
}));
