import IconButton from '../../components/icon_button.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { caretAt } from '../../core/text/change.js';
import GoToSheet from './go_to_sheet.js';

/** `toolbarItems` are the toolbar's actions that have no button while the keyboard is up. */
export default function MoreMenu({
    note,
    actions,
    readOnly,
    view,
    showsText,
    isFinding,
    isLong,
    toolbarItems,
    onFind,
    onSelectLines,
}) {
    const services = useServices();
    const { Menu, notebook, clipboard } = services;
    const { present, attempt, notify } = useOverlays();
    const { id } = note;
    const pinned = useObserved(note, ({ flags }) => flags.pinned);
    const wrapsLines = useObserved(note, () => note.wrapsLines);
    // The lock items depend on the summary.
    useObserved(notebook, ({ summaries }) => summaries.get(id));

    async function goToOffset() {
        const offset = await present(GoToSheet, { note });
        if (offset !== undefined) note.revealSelection(caretAt(offset));
    }

    /** The system's Paste lays out all of its text in the field before the app hears of it. This one does not. */
    async function pasteClipboard() {
        const text = await clipboard.read();
        if (text === '') notify('Nothing to paste');
        else note.replaceSelection(text);
    }

    const textItems = [
        { title: 'Go to', run: goToOffset },
        isLong && { title: 'Select lines', run: onSelectLines },
        !readOnly && { title: 'Paste', run: pasteClipboard },
        { title: 'Wrap lines', checked: wrapsLines, run: () => note.setWrapLines(!wrapsLines) },
    ].filter(Boolean);
    const bodyItems = [
        ...(readOnly ? [] : view.menu(note, { services, present })),
        { title: 'Find', run: onFind },
        ...(showsText ? textItems : []),
    ];
    const items = [
        // Find covers the body, and with it the caret.
        ...(isFinding ? [] : bodyItems),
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
