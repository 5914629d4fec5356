import { MenuView } from '@react-native-menu/menu';
import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * A native menu of `{ title, run, checked, destructive }` on a tap, or on a long press with `onHold`.
 * `children` is given the props for the Pressable that it opens from.
 */
export default function Menu({ actions, onHold = false, children }) {
    const [menu, setMenu] = useState(null);
    // A finger opens the menu natively. This serves TalkBack, and keeps a hold from counting as a tap.
    const open = () => Platform.OS === 'android' && menu.show();
    return (
        <MenuView
            ref={setMenu}
            shouldOpenOnLongPress={onHold}
            actions={actions.map(({ title, checked, destructive = false }) => ({
                id: title,
                title,
                attributes: { destructive },
                ...(checked !== undefined && { state: checked ? 'on' : 'off' }),
            }))}
            onPressAction={({ nativeEvent }) => actions.find(({ title }) => title === nativeEvent.event)?.run()}
        >
            {children(onHold ? { onLongPress: open } : { onPress: open })}
        </MenuView>
    );
}
