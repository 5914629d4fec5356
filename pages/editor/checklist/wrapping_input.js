import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Input from '../../../components/input.js';
import Label from '../../../components/label.js';
import { useWritingStyle } from '../../../contexts/services_context.js';
import { isLongText } from '../../../core/editor/window_bounds.js';
import { caretAt } from '../../../core/text/change.js';
import { truncateWords } from './row_metrics.js';

/**
 * A field for one line of a list, which wraps and grows. It takes focus for each `focusRequest` of `{ caret }`, and
 * then calls `onFocusTaken`. `onSubmit` is given the field's own text, which includes an autocorrection that Return made.
 */
export default function WrappingInput({ focusRequest, onFocusTaken, onSubmit, style, ...props }) {
    const input = useRef(null);
    const writing = useWritingStyle();

    useEffect(() => {
        if (!focusRequest) return;
        input.current?.focus();
        onFocusTaken();
    }, [focusRequest, onFocusTaken]);

    // One field would take seconds to lay out this line.
    if (isLongText(props.value)) {
        return (
            <View style={styles.input}>
                <Label numberOfLines={2} style={writing}>
                    {truncateWords(props.value)}
                </Label>
                <Label type="detail" tone="muted">
                    Too long to edit here. Use Text.
                </Label>
            </View>
        );
    }
    return (
        <Input
            ref={input}
            testID="wrapping-input"
            multiline
            submitBehavior="submit"
            selection={focusRequest ? caretAt(focusRequest.caret) : undefined}
            style={[writing, styles.input, style]}
            onSubmitEditing={({ nativeEvent }) => onSubmit(nativeEvent.text)}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    input: { flex: 1, paddingHorizontal: 0, paddingTop: 12, paddingBottom: 12 },
});
