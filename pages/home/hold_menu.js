import { useServices } from '../../contexts/services_context.js';

/** A menu on a long press, whose `actions` a screen reader offers too. `children` is given the Pressable's props. */
export default function HoldMenu({ actions, children }) {
    const { Menu } = useServices();
    const accessibilityProps = {
        accessibilityActions: actions.map(({ title }) => ({ name: title, label: title })),
        onAccessibilityAction: ({ nativeEvent }) =>
            actions.find(({ title }) => title === nativeEvent.actionName)?.run(),
    };
    return (
        <Menu onHold actions={actions}>
            {(trigger) => children({ ...accessibilityProps, ...trigger })}
        </Menu>
    );
}
