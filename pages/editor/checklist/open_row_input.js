import { useOverlays } from '../../../contexts/overlay_context.js';
import { useObserved } from '../../../contexts/services_context.js';
import { ROW_WORDS } from './row_metrics.js';
import WrappingInput from './wrapping_input.js';

/** The field of the item or heading that is being edited. */
export default function OpenRowInput({ editor, style, ...props }) {
    const { attempt } = useOverlays();
    const focusRequest = useObserved(editor.state, ({ value }) => value.focusRequest);
    // A change event carries the selection too, so the caret is right whichever of the two events comes first.
    const trackCaret = ({ nativeEvent: { selection } }) => selection && editor.setCaret(selection.end);
    return (
        <WrappingInput
            enterKeyHint="next"
            scrollEnabled={false}
            focusRequest={focusRequest}
            style={[ROW_WORDS, style]}
            onFocusTaken={editor.clearFocusRequest}
            onChange={trackCaret}
            onSelectionChange={trackCaret}
            onChangeText={(fieldText) => attempt(() => editor.typeInOpenRow(fieldText))}
            onSubmit={(fieldText) => attempt(() => editor.submitOpenRow(fieldText))}
            {...props}
        />
    );
}
