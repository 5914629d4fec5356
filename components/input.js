import { TextInput } from 'react-native';
import { themed, usePalette } from '../contexts/palette_context.js';
import { TARGET } from '../palette.js';

/** For fields where each character counts. */
export const EXACT_TYPING = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

/** A text field with no box, kept away from autofill and from the spaces that iOS adds to a paste. */
export default function Input({ style, ...props }) {
    const palette = usePalette();
    return (
        <TextInput
            autoComplete="off"
            importantForAutofill="no"
            smartInsertDelete={false}
            disableFullscreenUI
            placeholderTextColor={palette.muted}
            cursorColor={palette.accent}
            style={[useStyles().input, style]}
            {...props}
        />
    );
}

const useStyles = themed((palette) => ({
    input: { minWidth: 0, minHeight: TARGET, fontSize: 16, color: palette.ink },
}));
