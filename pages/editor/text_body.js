import { useWindowDimensions } from 'react-native';
import { usePalette } from '../../contexts/palette_context.js';
import { useObserved, usePreference } from '../../contexts/services_context.js';
import TextView from './text_view/text_view.js';

/** A note as text. */
export default function TextBody({ note, readOnly, fieldProps }) {
    const wrapLines = useObserved(note, () => note.wrapsLines);
    const fontSize = usePreference('fontSize') * useWindowDimensions().fontScale;
    const { scheme } = usePalette();
    // When its text style changes, a native field goes back to its `text` prop, which typing leaves stale. So the view
    // starts again, at the stored position.
    const key = [wrapLines, fontSize, scheme].join();
    return <TextView key={key} note={note} readOnly={readOnly} wrapLines={wrapLines} fieldProps={fieldProps} />;
}
