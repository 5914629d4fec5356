import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Input, { EXACT_TYPING } from '../../../components/input.js';
import { useServices } from '../../../contexts/services_context.js';
import { applyChange, caretAt } from '../../../core/text/change.js';
import { MONO } from '../../../palette.js';

/** One of Find's two fields. Its `ref` has `insertText(text)`, which replaces the field's selection. */
export default function FindField({ ref, value, onChangeText, ...props }) {
    const { textViews } = useServices();
    const inputRef = useRef(null);
    const selectionRef = useRef(null);
    // A remembered value starts selected, so that typing replaces it.
    const pendingSelectionRef = useRef(value === '' ? null : { start: 0, end: value.length });

    useImperativeHandle(ref, () => ({
        insertText(insert) {
            const { start, end } = selectionRef.current ?? caretAt(value.length);
            selectionRef.current = pendingSelectionRef.current = caretAt(Math.min(start, value.length) + insert.length);
            inputRef.current.focus();
            onChangeText(applyChange(value, { from: start, to: end, insert }));
        },
    }));

    useLayoutEffect(() => {
        if (pendingSelectionRef.current) textViews.setSelection(inputRef.current, pendingSelectionRef.current);
        pendingSelectionRef.current = null;
    }, [textViews, value]);

    return (
        <Input
            {...EXACT_TYPING}
            {...props}
            ref={inputRef}
            blurOnSubmit={false}
            value={value}
            style={styles.input}
            onChangeText={onChangeText}
            onSelectionChange={({ nativeEvent }) => (selectionRef.current = nativeEvent.selection)}
        />
    );
}

const styles = StyleSheet.create({
    input: { flex: 1, width: 0, paddingHorizontal: 12, fontFamily: MONO },
});
