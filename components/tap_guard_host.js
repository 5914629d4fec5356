import { useState } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { useObserved, useServices } from '../contexts/services_context.js';
import { TapGuardContext } from '../contexts/tap_guard_context.js';
import { DOUBLE_TAP_RADIUS, TapGuard } from '../core/tap_guard.js';

// Touch coordinates are not mirrored in a right-to-left layout, whereas the `left` style is.
const LEFT_EDGE = I18nManager.isRTL ? 'end' : 'start';

/** Provides the TapGuard. A transparent view absorbs blocked touches, so native fields, switches and menus miss them too. */
export default function TapGuardHost({ children }) {
    const { clock } = useServices();
    const [tapGuard] = useState(() => new TapGuard(clock));
    const point = useObserved(tapGuard, ({ blockedPoint }) => blockedPoint);
    return (
        <TapGuardContext value={tapGuard}>
            {children}
            {point && (
                <View style={[StyleSheet.absoluteFill, styles.overlay]}>
                    <View
                        testID="tap-blocker"
                        collapsable={false}
                        style={[styles.blocker, { [LEFT_EDGE]: point.x, top: point.y }]}
                    />
                </View>
            )}
        </TapGuardContext>
    );
}

const styles = StyleSheet.create({
    overlay: { overflow: 'hidden', pointerEvents: 'box-none' },
    blocker: {
        position: 'absolute',
        width: 2 * DOUBLE_TAP_RADIUS,
        height: 2 * DOUBLE_TAP_RADIUS,
        margin: -DOUBLE_TAP_RADIUS,
    },
});
