import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
    Easing,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../contexts/palette_context.js';
import { useServices } from '../contexts/services_context.js';
import { CORNER, GUTTER, ROW } from '../palette.js';
import IconButton from './icon_button.js';
import Label from './label.js';
import Touchable from './touchable.js';

/**
 * A panel on a dimmed page. It rises from the bottom, or with `centred` is a dialog. With `compact` it takes at most
 * half the screen, and the page stays readable. `headerActions` are controls shown before the close button, and
 * `subheader` is content that doesn't scroll.
 */
export default function Sheet({
    title,
    centred = false,
    compact = false,
    closeLabel = 'Cancel',
    headerActions,
    subheader,
    onDismiss,
    children,
}) {
    const styles = useStyles();
    const { focus } = useServices();
    const insets = useSafeAreaInsets();
    const heading = useRef(null);
    const distance = useSharedValue(useReducedMotion() ? 0 : centred ? 16 : 240);
    const rising = useAnimatedStyle(() => ({ transform: [{ translateY: distance.get() }] }));
    const dismiss = useEffectEvent(() => onDismiss());

    useEffect(() => {
        distance.set(withTiming(0, { duration: 180, easing: Easing.out(Easing.cubic) }));
        focus.enter(heading.current);
        return focus.onBack(() => dismiss());
    }, [distance, focus]);

    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, !compact && styles.dimmed]}>
            <Touchable
                singleTap
                aria-hidden
                focusable={false}
                style={StyleSheet.absoluteFill}
                onPress={() => onDismiss()}
            />
            <View style={[centred ? styles.middle : styles.bottom, { marginTop: insets.top + GUTTER }]}>
                <Animated.View
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    style={[centred ? styles.dialog : styles.sheet, compact && styles.compact, rising]}
                    onAccessibilityEscape={() => onDismiss()}
                >
                    <View style={styles.header}>
                        <Label ref={heading} role="heading" type="header" style={styles.title}>
                            {title}
                        </Label>
                        {headerActions}
                        {!centred && (
                            <IconButton singleTap icon="close" label={closeLabel} onPress={() => onDismiss()} />
                        )}
                    </View>
                    {subheader}
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[styles.content, !centred && { paddingBottom: insets.bottom + GUTTER }]}
                    >
                        {children}
                    </ScrollView>
                </Animated.View>
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = themed((palette) => {
    const place = { flex: 1, alignItems: 'center', pointerEvents: 'box-none' };
    const panel = { width: '100%', maxHeight: '100%', backgroundColor: palette.card };
    return {
        backdrop: { flex: 1, overflow: 'hidden' },
        dimmed: { backgroundColor: palette.scrim },
        bottom: { ...place, justifyContent: 'flex-end' },
        middle: { ...place, justifyContent: 'center', padding: 24 },
        sheet: { ...panel, maxWidth: 560, borderTopLeftRadius: CORNER.card, borderTopRightRadius: CORNER.card },
        compact: { maxHeight: '50%', borderWidth: 1, borderBottomWidth: 0, borderColor: palette.rule },
        dialog: {
            ...panel,
            maxWidth: 400,
            padding: 4,
            borderRadius: CORNER.group,
            borderWidth: 1,
            borderColor: palette.rule,
        },
        header: { ...ROW, minHeight: 56, paddingTop: 8, paddingStart: GUTTER, paddingEnd: 4 },
        title: { flex: 1 },
        content: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
    };
});
