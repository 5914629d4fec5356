import { memo, useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Input from '../../../components/input.js';
import { READ_ONLY_INPUT_PROPS } from '../../../components/read_only_input_props.js';
import { useOverlays } from '../../../contexts/overlay_context.js';
import { useServices } from '../../../contexts/services_context.js';

const IS_ANDROID = Platform.OS === 'android';

/**
 * The native field of one FieldWindow. It grows with its text, inside the text view's ScrollView.
 * `inputs` is a Map in which it registers its TextInput.
 */
function NoteField({ fields, window, inputs, writtenText, writtenSelection, isControlled, readOnly, style, ...props }) {
    const { textViews } = useServices();
    const { attempt } = useOverlays();
    const input = useRef(null);
    // Android may measure an uncontrolled field by its stale `text` prop, so the content's own height is the minimum.
    const [contentHeight, setContentHeight] = useState(0);

    useLayoutEffect(() => {
        inputs.set(window, input.current);
        return () => void inputs.delete(window);
    }, [inputs, window]);

    useLayoutEffect(() => {
        if (writtenSelection) textViews.setSelection(input.current, writtenSelection);
    }, [textViews, writtenSelection]);

    // Both props become the native `text` prop. It stays the same during typing, so nothing is sent back to the field.
    const textProps = isControlled ? { value: writtenText } : { defaultValue: writtenText };
    return (
        <Input
            {...props}
            {...textProps}
            {...(readOnly && READ_ONLY_INPUT_PROPS)}
            ref={input}
            multiline
            scrollEnabled={false}
            // Otherwise iOS ends a scroll over the field as a press, which raises the keyboard.
            rejectResponderTermination={false}
            textAlignVertical="top"
            textBreakStrategy="simple"
            style={[styles.field, style, { minHeight: isControlled ? 0 : contentHeight }]}
            onChange={(event) => attempt(() => fields.handleChange(window, textViews.readChangeEvent(event)))}
            onSelectionChange={({ nativeEvent: { selection, text } }) =>
                fields.handleSelectionChange(window, { selection, text })
            }
            onFocus={() => fields.handleFocus(window)}
            onBlur={() => fields.handleBlur(window)}
            onContentSizeChange={
                IS_ANDROID ? ({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height) : undefined
            }
        />
    );
}

export default memo(NoteField);

const styles = StyleSheet.create({
    field: { flexGrow: 1, paddingVertical: 0 },
});
