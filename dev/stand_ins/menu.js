import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import Icon from '../../components/icon.js';
import Touchable from '../../components/touchable.js';
import { themed } from '../../contexts/palette_context.js';
import { CORNER, GUTTER, TARGET } from '../../palette.js';

const WIDTH = 220;
const MARGIN = 8;

/** Draws the menu that a phone shows natively. A right click does for a long press. */
export default function Menu({ actions, onHold = false, children }) {
    const styles = useStyles();
    const [popup, setPopup] = useState(null);

    function open(event) {
        event.preventDefault();
        const { left, bottom } = event.target.getBoundingClientRect();
        const height = actions.length * TARGET + 2 * MARGIN;
        const within = (wanted, room) => Math.max(MARGIN, Math.min(wanted, room - MARGIN));
        setPopup({
            visible: true,
            at: { left: within(left, innerWidth - WIDTH), top: within(bottom, innerHeight - height) },
        });
    }

    const close = (chosen) => setPopup({ ...popup, visible: false, chosen });

    // As on a phone, the action runs once the menu has gone and focus is back.
    function finish() {
        setPopup(null);
        setTimeout(() => popup.chosen?.run());
    }

    return (
        <>
            {children(onHold ? { onLongPress: open, onContextMenu: open } : { onPress: open, 'aria-haspopup': 'menu' })}
            {popup && (
                <Modal
                    transparent
                    aria-label="Menu"
                    visible={popup.visible}
                    onRequestClose={() => close()}
                    onDismiss={finish}
                >
                    <ScrollView role="menu" style={[styles.menu, popup.at]}>
                        {actions.map((action) => (
                            <Touchable
                                key={action.title}
                                role="menuitem"
                                aria-current={action.checked}
                                style={styles.item}
                                onPress={() => close(action)}
                            >
                                <Text style={[styles.title, action.destructive && styles.destructive]}>
                                    {action.title}
                                </Text>
                                {action.checked && <Icon name="check" tone="accent" />}
                            </Touchable>
                        ))}
                    </ScrollView>
                    <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => close()} />
                </Modal>
            )}
        </>
    );
}

const useStyles = themed((palette) => ({
    menu: {
        position: 'absolute',
        zIndex: 1,
        width: WIDTH,
        maxHeight: `calc(100% - ${2 * MARGIN}px)`,
        paddingVertical: MARGIN,
        borderRadius: CORNER.group,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.card,
    },
    item: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET, paddingHorizontal: GUTTER },
    title: { flex: 1, fontSize: 16, color: palette.ink },
    destructive: { color: palette.danger },
}));
