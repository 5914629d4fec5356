import { useState } from 'react';
import { View } from 'react-native';
import { themed } from '../contexts/palette_context.js';
import { CORNER } from '../palette.js';
import Announcement from './announcement.js';
import Input, { EXACT_TYPING } from './input.js';
import Label from './label.js';

/** A form's field, with its label above and its error below. */
export default function Field({ label, error, style, ...props }) {
    const styles = useStyles();
    const [isFocused, setFocused] = useState(false);
    return (
        <View style={styles.field}>
            <Label aria-hidden type="detail" tone="muted">
                {label}
            </Label>
            <Input
                {...EXACT_TYPING}
                aria-label={label}
                aria-invalid={Boolean(error)}
                blurOnSubmit={false}
                style={[styles.box, isFocused && styles.focused, error && styles.invalid, style]}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                {...props}
            />
            <Announcement message={error} />
        </View>
    );
}

const useStyles = themed((palette) => ({
    field: { gap: 4 },
    box: { paddingHorizontal: 12, borderWidth: 1, borderRadius: CORNER.control, borderColor: palette.outline },
    focused: { borderColor: palette.accent },
    invalid: { borderColor: palette.danger },
}));
