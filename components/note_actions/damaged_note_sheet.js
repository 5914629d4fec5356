import { useEffect, useEffectEvent } from 'react';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { useSubmission } from '../../contexts/use_submission.js';
import Announcement from '../announcement.js';
import Button from '../button.js';
import Label from '../label.js';
import Sheet from '../sheet.js';

const NO_COPY = 'There is no other copy to repair it from.';
const WILL_RETRY = 'It repairs itself from the server once sync works again.';
const OUTLOOKS = {
    syncing: 'Bareleaf is looking for a good copy on the server.',
    offline: WILL_RETRY,
    unavailable: WILL_RETRY,
};

/** Offers a damaged note's newest readable version. Closes with the id of the note to open, also if sync repairs it. */
export default function DamagedNoteSheet({ id, onClose }) {
    const { notebook, damagedNotes, sync } = useServices();
    const { submit, busy, failure } = useSubmission();
    const isDamaged = useObserved(notebook, ({ damagedIds }) => damagedIds.has(id));
    const status = useObserved(sync, () => sync.status);
    const isSyncPaused = status === 'off' && sync.membership.hasJoined;
    const outlook = isSyncPaused ? 'Turn on Cloud sync to repair it from the server.' : (OUTLOOKS[status] ?? NO_COPY);

    const closeAsRepaired = useEffectEvent(() => onClose(id));
    useEffect(() => {
        if (!isDamaged) closeAsRepaired();
    }, [isDamaged]);

    return (
        <Sheet title="This note is damaged" onDismiss={onClose}>
            <Label>{`${outlook} You can go on from its newest readable version. What is left of the damaged text is kept.`}</Label>
            <Announcement message={failure?.message} />
            <Button
                title="Open newest version"
                busy={busy}
                onPress={() => submit(() => damagedNotes.recoverNote(id).then(onClose))}
            />
        </Sheet>
    );
}
