import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Input from '../../../components/input.js';
import { useWritingStyle } from '../../../contexts/services_context.js';
import { caretAt } from '../../../core/text/change.js';

/**
 * A field for one line of a list, which wraps and grows. It takes focus for each `focusRequest` of `{ caret }`, and
 * then calls `onFocusTaken`. `onSubmit` is given the field's own text, which includes an autocorrection that Return made.
 */
export default function WrappingInput({ focusRequest, onFocusTaken, onSubmit, style, ...props }) {
    const input = useRef(null);

    useEffect(() => {
        if (!focusRequest) return;
        input.current.focus();
        onFocusTaken();
    }, [focusRequest, onFocusTaken]);

    return (
        <Input
            ref={input}
            testID="wrapping-input"
            multiline
            submitBehavior="submit"
            selection={focusRequest ? caretAt(focusRequest.caret) : undefined}
            style={[useWritingStyle(), styles.input, style]}
            onSubmitEditing={({ nativeEvent }) => onSubmit(nativeEvent.text)}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    input: { flex: 1, paddingHorizontal: 0, paddingTop: 12, paddingBottom: 12 },
});
