import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Banner from '../../components/banner.js';
import { useNoteActions } from '../../components/use_note_actions.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { createChangedElsewhereError } from '../../core/errors.js';
import { createKeyring } from '../../core/lock/keyring.js';

const MERGED = { icon: 'call-merge', message: 'Merged from another device' };
const NOTICES = {
    merged: { ...MERGED, detail: 'Both devices changed this note. The other text is in History.' },
    revived: { ...MERGED, detail: 'It was deleted on one device while another had new text, so it was kept.' },
    repaired: {
        icon: 'wrench-outline',
        message: 'Repaired from the server',
        detail: 'This note was damaged before its last change was sent. What was left of it is in History.',
    },
};

/** Explains what sync did to the note. After the first Combine both, it offers to combine automatically. */
export default function MergeNotice({ note }) {
    const { notebook, conflicts, preferences, sessions } = useServices();
    const { attempt, notify } = useOverlays();
    const { requestKey } = useNoteActions();
    const navigation = useNavigation();
    const [isOfferShown, setOfferShown] = useState(false);
    const { id } = note;
    const notice = NOTICES[useObserved(notebook, ({ summaries }) => summaries.get(id)?.notice)];
    const hasConflict = useObserved(notebook, ({ summaries }) => summaries.get(id)?.hasConflict);

    async function combineBoth() {
        await sessions.refreshNote(id);
        const { text } = note;
        const combined = await conflicts.combineBoth(id, text, {
            keyring: createKeyring(note.unlockedKeys),
            requestKey,
        });
        if (note.text !== text) throw createChangedElsewhereError();
        note.replaceText(combined, 'combine');
        if (!(await note.save())) throw note.saveError;
        await conflicts.dismissNotice(id);
        notify('Combined both texts');
        const { combineAutomatically, hasOfferedAutoCombine } = preferences.value;
        if (combineAutomatically || hasOfferedAutoCombine) return;
        preferences.set({ hasOfferedAutoCombine: true });
        setOfferShown(true);
    }

    function answerOffer(combineAutomatically) {
        preferences.set({ combineAutomatically });
        setOfferShown(false);
    }

    if (notice) {
        const dismiss = { title: 'Dismiss', run: () => attempt(() => conflicts.dismissNotice(id)) };
        const compare = { title: 'Compare', run: () => navigation.navigate('History', { id, compare: true }) };
        const combine = { title: 'Combine both', isMain: true, run: () => attempt(combineBoth) };
        return <Banner {...notice} actions={hasConflict ? [dismiss, compare, combine] : [dismiss]} />;
    }
    if (!isOfferShown) return null;
    return (
        <Banner
            icon="call-merge"
            message="Do this by itself from now on?"
            detail="Only edits that don’t overlap are combined. Both texts stay in History."
            actions={[
                { title: 'Not now', run: () => answerOffer(false) },
                { title: 'Combine automatically', run: () => answerOffer(true) },
            ]}
        />
    );
}
