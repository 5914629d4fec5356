import { useState } from 'react';
import Banner from '../../components/banner.js';
import LockCover from '../../components/lock_cover.js';
import { useNoteActions } from '../../components/use_note_actions.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { KIND_VIEWS } from '../kind_views.js';
import Counter from './counter.js';
import FindView from './find/find_view.js';
import MergeNotice from './merge_notice.js';
import Toolbar from './toolbar.js';
import TopBar from './top_bar.js';
import { useNoteLifetime } from './use_note_lifetime.js';

/** Nothing here follows the text. Each part observes only what it shows, so a keystroke renders the field and the counter. */
export default function EditorPage({ route }) {
    const { sessions } = useServices();
    const actions = useNoteActions();
    const [note] = useState(() => sessions.get(route.params.id));
    const [isFinding, setFinding] = useState(false);
    const { Bar, Body, fieldProps } = KIND_VIEWS[useObserved(note, ({ flags }) => flags.kind)];
    const readOnly = useObserved(note, ({ flags }) => flags.readOnly ?? false);
    useNoteLifetime(note);

    const shared = { note, actions, readOnly };
    return (
        <LockCover note={note}>
            <TopBar {...shared} onFind={() => setFinding(true)} />
            {Bar && !isFinding && <Bar {...shared} />}
            <Counter note={note} />
            {readOnly && (
                <Banner
                    icon="pencil-off-outline"
                    message="Read-only — tap to allow editing"
                    onPress={() => actions.setFlags(note.id, { readOnly: false })}
                />
            )}
            <MergeNotice note={note} />
            {isFinding ? (
                <FindView {...shared} onClose={() => setFinding(false)} />
            ) : (
                <Body {...shared} fieldProps={fieldProps} />
            )}
            <Toolbar {...shared} />
        </LockCover>
    );
}
