import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useTapGuard } from '../contexts/tap_guard_context.js';

/**
 * A screen, sheet or panel, which is hidden from screen readers while it `isCovered`. When a layer appears, is covered
 * or is uncovered, the tap that caused it can't repeat on whatever is now under the finger.
 */
export default function Layer({ isCovered, ...props }) {
    const tapGuard = useTapGuard();
    useLayoutEffect(() => tapGuard.blockRepeat(), [tapGuard, isCovered]);
    // Fabric flattens a layout-only View, and would then reparent its children whenever `aria-hidden` changes.
    return <View collapsable={false} aria-hidden={isCovered} {...props} />;
}
