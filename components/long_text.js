// A text field lays out its whole value in one blocking pass, so a busy state must be painted before that pass.
import { useEffect, useState } from 'react';
import { useOverlays } from '../contexts/overlay_context.js';

const LONG_TEXT_LENGTH = 200_000;

const hasLongText = (note) => note.text.length >= LONG_TEXT_LENGTH;

async function waitForPaint() {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
}

/** Returns false until the first paint if `note` has a long text, and otherwise true. */
export function useIsFieldReady(note) {
    const [isReady, setReady] = useState(() => !hasLongText(note));
    useEffect(() => {
        if (!isReady) waitForPaint().then(() => setReady(true));
    }, [isReady]);
    return isReady;
}

/** Returns `runEdit(applyEdit)`, which reports any failure, and shows a busy notice first if `note` has a long text. */
export function useEditRunner(note) {
    const { attempt, notify, dismissNotice } = useOverlays();
    return async function runEdit(applyEdit) {
        if (hasLongText(note)) {
            notify('Working…');
            await waitForPaint();
            dismissNotice();
        }
        await attempt(applyEdit);
    };
}
