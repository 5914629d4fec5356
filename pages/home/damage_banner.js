import { useState } from 'react';
import Banner from '../../components/banner.js';
import ConfirmDialog from '../../components/confirm_dialog.js';
import { useNoteActions } from '../../components/use_note_actions.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { getDisplayTitle, isListed } from '../../core/notes/note_summary.js';
import { plural } from '../../core/text/plural.js';

const MAX_NAMED_COUNT = 3;
const USER_SETTING_KEYS = ['preferences', 'sync'];

const GIVE_UP = {
    title: 'Give up on them?',
    message:
        'The last version’s storage will be erased, with whatever could not be copied from it. This can’t be undone.',
    verb: 'Erase',
};

function describeDamage({ damagedIds, summaries }) {
    const damaged = [...damagedIds].map((id) => summaries.get(id)).filter(isListed);
    if (damaged.length === 0) return null;
    const names = damaged.slice(0, MAX_NAMED_COUNT).map((summary) => `“${getDisplayTitle(summary)}”`);
    const others = damaged.length > names.length ? ` and ${plural(damaged.length - names.length, 'more note')}` : '';
    return `${names.join(', ')}${others} ${damaged.length === 1 ? 'is' : 'are'} damaged.`;
}

/** Reports whatever could not be read from storage, or written to it. */
export default function DamageBanner() {
    const { notebook, settings, sessions, migration, versions } = useServices();
    const { present, attempt } = useOverlays();
    const isMigrated = useObserved(migration, ({ isComplete }) => isComplete);
    const actions = useNoteActions();
    const hasUnencryptedHistory = useObserved(versions, ({ unencryptedIds }) => unencryptedIds.size > 0);
    const damageMessage = useObserved(notebook, describeDamage);
    const unsavedNote = useObserved(sessions, () => sessions.findUnsavedNote());
    const [dismissedMessage, setDismissedMessage] = useState(null);
    const hasLostSettings = useObserved(settings, ({ damagedKeys }) =>
        damagedKeys.some((key) => USER_SETTING_KEYS.includes(key)),
    );
    const abandonMigration = async () => (await present(ConfirmDialog, GIVE_UP)) && migration.abandon();
    const alertProps = { icon: 'alert-circle-outline', tone: 'danger' };
    return (
        <>
            {!isMigrated && (
                <Banner
                    {...alertProps}
                    message="Some notes or settings from the last version couldn’t be copied yet."
                    detail="Bareleaf tries again at each launch. Until then the old copies stay on this phone, and a new lock doesn’t cover them."
                    actions={[{ title: 'Give up', run: () => attempt(abandonMigration) }]}
                />
            )}
            {damageMessage && damageMessage !== dismissedMessage && (
                <Banner
                    {...alertProps}
                    message={damageMessage}
                    detail="Nothing was deleted. Open it to see what can be recovered."
                    actions={[{ title: 'Dismiss', run: () => setDismissedMessage(damageMessage) }]}
                />
            )}
            {hasUnencryptedHistory && (
                <Banner
                    {...alertProps}
                    message="Part of a locked note’s history isn’t encrypted yet."
                    detail="Free some storage. Bareleaf keeps trying."
                />
            )}
            {hasLostSettings && (
                <Banner
                    {...alertProps}
                    message="Some settings could not be read."
                    detail="Your notes are not affected. Check Settings, and whether Cloud sync is still on."
                    actions={[{ title: 'Dismiss', run: () => settings.acceptFallbacks() }]}
                />
            )}
            {unsavedNote && (
                <Banner
                    icon="note-alert-outline"
                    message="Open the unsaved note"
                    onPress={() => actions.open(unsavedNote)}
                />
            )}
        </>
    );
}
