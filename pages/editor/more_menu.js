import IconButton from '../../components/icon_button.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';

/** `toolbarItems` are the toolbar's actions that have no button while the keyboard is up. */
export default function MoreMenu({ note, actions, readOnly, view, toolbarItems, onFind }) {
    const services = useServices();
    const { Menu, notebook } = services;
    const { present, attempt } = useOverlays();
    const { id } = note;
    const pinned = useObserved(note, ({ flags }) => flags.pinned);
    // The lock items depend on the summary.
    useObserved(notebook, ({ summaries }) => summaries.get(id));

    const items = [
        ...(readOnly ? [] : view.menu(note, { ...services, services, present })),
        { title: 'Find', run: onFind },
        ...toolbarItems.filter(({ disabled }) => !disabled),
        { title: pinned ? 'Unpin' : 'Pin', run: () => actions.setFlags(id, { pinned: !pinned }) },
        { title: 'Read-only', checked: readOnly, run: () => actions.setFlags(id, { readOnly: !readOnly }) },
        ...actions.getLockMenuItems(id),
        { title: 'Delete', destructive: true, run: () => actions.remove(id) },
    ];
    return (
        <Menu actions={items.map((item) => ({ ...item, run: () => attempt(item.run) }))}>
            {(trigger) => <IconButton {...trigger} icon="dots-vertical" label="More" />}
        </Menu>
    );
}
