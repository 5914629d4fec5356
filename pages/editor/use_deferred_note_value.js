import { startTransition, useEffect, useState } from 'react';

/** Returns `select(note)`, updated in a transition so that it stays out of the frame that shows a keystroke. */
export function useDeferredNoteValue(note, select) {
    const [value, setValue] = useState(() => select(note));
    useEffect(() => {
        const updateValue = () => startTransition(() => setValue(select(note)));
        updateValue();
        return note.subscribe(updateValue);
    }, [note, select]);
    return value;
}
