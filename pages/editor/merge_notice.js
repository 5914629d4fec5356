import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/banner.js';
import { useVersionLock } from '../../components/use_version_lock.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { createChangedElsewhereError } from '../../core/errors.js';

const DETAILS = {
    merged: 'Both devices changed this note. The other text is in History.',
    password: 'The other device’s password now holds. Your text is in History, under the password it had.',
    revived: 'It was deleted on one device while another had new text, so it was kept.',
};

export default function MergeNotice({ note }) {
    const { notebook, versions } = useServices();
    const { attempt, notify } = useOverlays();
    const navigation = useNavigation();
    const unlockVersion = useVersionLock(note);
    const { id } = note;
    const notice = useObserved(notebook, ({ summaries }) => summaries.get(id)?.local.notice);
    const hasOtherText = useObserved(notebook, ({ summaries }) => summaries.get(id)?.local.held);
    if (!notice) return null;

    async function combineBoth() {
        const { text } = note;
        let combined = text;
        for (const version of (await versions.list(id, note.unlockedKeys)).versions.filter(({ held }) => held)) {
            const unlocked = await unlockVersion(version);
            if (!unlocked) return;
            combined = await versions.combineWith(id, version.n, combined, note.unlockedKeys, unlocked.lock);
        }
        if (note.text !== text) throw createChangedElsewhereError();
        note.replaceText(combined, 'combine');
        if (await note.save()) await versions.dismissNotice(id);
        notify('Combined both texts');
    }

    const offers = [
        { title: 'Compare', run: () => navigation.navigate('History', { id, compare: true }) },
        { title: 'Combine both', run: () => attempt(combineBoth) },
    ];
    const dismiss = { title: 'Dismiss', run: () => attempt(() => versions.dismissNotice(id)) };
    return (
        <Banner
            icon="call-merge"
            message="Merged from another device"
            detail={DETAILS[notice]}
            actions={[...(hasOtherText ? offers : []), dismiss]}
        />
    );
}
