import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, Keyboard, Platform, StyleSheet } from 'react-native';
import { useIsFieldReady } from '../../components/long_text.js';
import KeyRow from './key_row.js';
import NoteField from './note_field.js';
import SelectableText from './selectable_text.js';

/** A note as text, with the key row while the keyboard is up. */
export default function TextBody({ note, readOnly, fieldProps }) {
    const field = useRef(null);
    const isFieldReady = useIsFieldReady(note);
    const [isTyping, setTyping] = useState(false);

    // Android's back button hides the keyboard but leaves the field focused.
    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener('keyboardDidHide', () => setTyping(false)),
            Keyboard.addListener('keyboardDidShow', () => setTyping(field.current?.isFocused() ?? false)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);

    function hideKeyboard() {
        field.current.blur();
        setTyping(false);
    }

    if (!isFieldReady) return <ActivityIndicator aria-label="Opening note" style={styles.spinner} />;
    // Android can't select in a field that isn't editable, and iOS copies selectable Text as rich text.
    if (readOnly && Platform.OS === 'android') return <SelectableText note={note} />;
    return (
        <>
            <NoteField {...fieldProps} field={field} note={note} readOnly={readOnly} onFocus={() => setTyping(true)} />
            {isTyping && !readOnly && <KeyRow note={note} onHide={hideKeyboard} />}
        </>
    );
}

const styles = StyleSheet.create({
    spinner: { flex: 1 },
});
