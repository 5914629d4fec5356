import { use, useEffect } from 'react';
import { Platform } from 'react-native';
import NoteField from './note_field.js';
import SelectableText from './selectable_text.js';
import { TextViewContext } from './text_view_context.js';

export default function TextBody({ note, readOnly, fieldProps }) {
    const { textViewRef, setTyping } = use(TextViewContext);
    useEffect(() => () => setTyping(false), [setTyping]);

    // Android can't select in a field that isn't editable, and iOS copies selectable Text as rich text.
    if (readOnly && Platform.OS === 'android') return <SelectableText note={note} />;
    return (
        <NoteField
            {...fieldProps}
            field={textViewRef}
            note={note}
            readOnly={readOnly}
            onFocus={() => setTyping(true)}
            onBlur={() => setTyping(false)}
        />
    );
}
