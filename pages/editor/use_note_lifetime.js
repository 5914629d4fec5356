import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';

const WHY_CLOSED = {
    relocked: 'The note is locked. Open it again to go on.',
    deleted: 'That note was deleted on another device.',
    damaged: 'That note is damaged and can’t be shown.',
};

// One locked entry's editor can open before the last one's has left the screen.
const guarded = new Set();

/** Closes the note when its editor goes, leaves the editor when its note closes, and guards a locked one's screen. */
export function useNoteLifetime(note) {
    const { screenGuard } = useServices();
    const { dismissAll, notify, attempt } = useOverlays();
    const navigation = useNavigation();
    const isLocked = useObserved(note, () => note.isLocked);

    useEffect(() => {
        const stopWatching = note.subscribe(() => {
            if (!note.closed) return;
            dismissAll();
            if (WHY_CLOSED[note.closed]) notify(WHY_CLOSED[note.closed]);
            navigation.popToTop();
        });
        const stopListening = navigation.addListener('beforeRemove', () => {
            stopWatching();
            note.save();
        });
        return () => {
            stopWatching();
            stopListening();
            note.close();
        };
    }, [note, navigation, dismissAll, notify]);

    useEffect(() => {
        if (!isLocked) return;
        guarded.add(note);
        attempt(screenGuard.raise, 'This phone couldn’t hide the note from the app switcher.');
        return () => {
            guarded.delete(note);
            if (guarded.size === 0) Promise.allSettled([screenGuard.lower()]);
        };
    }, [note, isLocked, screenGuard, attempt]);
}
