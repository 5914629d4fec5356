import { MenuView } from '@react-native-menu/menu';
import { useState } from 'react';
import { Platform } from 'react-native';

/** Returns the props for a MenuView and its trigger that stop a touch which opened the menu from also being a press. */
function createHoldProps() {
    if (Platform.OS !== 'android') return { trigger: { onLongPress() {} } };
    // Android's hold delay is a system setting, so only the menu's own events tell a hold from a tap.
    let isOpen = false;
    return {
        menu: { onOpenMenu: () => (isOpen = true), onCloseMenu: () => (isOpen = false) },
        trigger: { isPressCancelled: () => isOpen },
    };
}

/**
 * A native menu of `{ title, run, checked, destructive }` on a tap, or on a long press with `onHold`.
 * `children` is given the props for the Touchable that it opens from. MenuView opens itself, for TalkBack too.
 */
export default function Menu({ actions, onHold = false, children }) {
    const [holdProps] = useState(createHoldProps);
    return (
        <MenuView
            {...holdProps.menu}
            shouldOpenOnLongPress={onHold}
            actions={actions.map(({ title, checked, destructive = false }) => ({
                id: title,
                title,
                attributes: { destructive },
                ...(checked !== undefined && { state: checked ? 'on' : 'off' }),
            }))}
            onPressAction={({ nativeEvent }) => actions.find(({ title }) => title === nativeEvent.event)?.run()}
        >
            {children(onHold ? holdProps.trigger : {})}
        </MenuView>
    );
}
