import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlays } from '../contexts/overlay_context.js';
import { themed } from '../contexts/palette_context.js';
import { useServices } from '../contexts/services_context.js';
import { CORNER, GUTTER, ROW, TARGET } from '../palette.js';
import Announcement from './announcement.js';
import Label from './label.js';
import Touchable from './touchable.js';

const BOTTOM_BARS_HEIGHT = 124;
const BASE_DURATION_MS = 2500;
const BASE_DURATION_WITH_ACTION_MS = 8000;
const DURATION_PER_CHARACTER_MS = 50;

/** A short notice. Touches pass through it, unless it has an `action` of `{ title, run }`. */
export default function Toast({ message, action }) {
    const styles = useStyles();
    const { clock } = useServices();
    const { attempt, dismissNotice } = useOverlays();
    const { bottom } = useSafeAreaInsets();
    const baseDuration = action ? BASE_DURATION_WITH_ACTION_MS : BASE_DURATION_MS;
    const duration = baseDuration + DURATION_PER_CHARACTER_MS * message.length;
    useEffect(() => clock.after(duration, dismissNotice), [clock, duration, dismissNotice]);

    function runAction() {
        dismissNotice();
        attempt(action.run);
    }

    return (
        <View style={[styles.overlay, !action && styles.passive, { bottom: bottom + BOTTOM_BARS_HEIGHT }]}>
            <KeyboardStickyView offset={{ opened: bottom }} style={styles.sticky}>
                <View style={styles.toast}>
                    <Announcement message={message} tone="page" style={styles.message} />
                    {action && (
                        <Touchable singleTap aria-label={action.title} style={styles.action} onPress={runAction}>
                            <Label type="title" tone="inverseAccent">
                                {action.title}
                            </Label>
                        </Touchable>
                    )}
                </View>
            </KeyboardStickyView>
        </View>
    );
}

const useStyles = themed((palette) => ({
    overlay: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'box-none' },
    sticky: { maxWidth: '100%' },
    toast: { ...ROW, borderRadius: CORNER.control, backgroundColor: palette.ink },
    passive: { pointerEvents: 'none' },
    message: { flexShrink: 1, maxWidth: 480, paddingHorizontal: GUTTER, paddingVertical: 10 },
    action: { justifyContent: 'center', minHeight: TARGET, paddingHorizontal: GUTTER },
}));
