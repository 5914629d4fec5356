import { useState } from 'react';
import { View } from 'react-native';
import { themed } from '../contexts/palette_context.js';
import { useIsForeground } from '../contexts/services_context.js';
import { CORNER, ROW } from '../palette.js';
import Announcement from './announcement.js';
import IconButton from './icon_button.js';
import Input, { EXACT_TYPING } from './input.js';
import Label from './label.js';

/** A form's field, with its label above and its error below. With `secureTextEntry` it has a button that shows the text. */
export default function Field({ label, error, secureTextEntry = false, style, ...props }) {
    const styles = useStyles();
    const isForeground = useIsForeground();
    const [isFocused, setFocused] = useState(false);
    const [isRevealRequested, setRevealRequested] = useState(false);
    // The app switcher's snapshot must not contain the password.
    const isRevealed = isRevealRequested && isForeground;
    return (
        <View style={styles.field}>
            <Label aria-hidden type="detail" tone="muted">
                {label}
            </Label>
            <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
                <Input
                    {...EXACT_TYPING}
                    aria-label={label}
                    blurOnSubmit={false}
                    secureTextEntry={secureTextEntry && !isRevealed}
                    // Android keyboards don't learn the words typed into this type of field.
                    keyboardType={isRevealed ? 'visible-password' : undefined}
                    style={[styles.input, style]}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    {...props}
                />
                {secureTextEntry && (
                    <IconButton
                        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                        label={isRevealed ? 'Hide password' : 'Show password'}
                        tone="muted"
                        onPress={() => setRevealRequested(!isRevealed)}
                    />
                )}
            </View>
            <Announcement message={error} />
        </View>
    );
}

const useStyles = themed((palette) => ({
    field: { gap: 4 },
    box: { ...ROW, borderWidth: 1, borderRadius: CORNER.control, borderColor: palette.outline },
    input: { flex: 1, paddingHorizontal: 12 },
    focused: { borderColor: palette.accent },
    invalid: { borderColor: palette.danger },
}));
