import { moveItem, removeRow, rename, reword, stepItem, tick } from '../../../core/kinds/checklist.js';

/** What the checklist's controls do to the note. Items go by their line's number. */
export function createItemEdits(note, attempt, setOpened) {
    const edit = (change, options) => attempt(() => note.edit(change, options));
    return {
        open: setOpened,
        tick: (line) => edit(tick(note.text, line)),
        reword: (line, words) => edit(reword(note.text, line, words), { typing: true }),
        rename: (name) => edit(rename(note.text, name), { typing: true }),
        remove(line) {
            setOpened(null);
            edit(removeRow(note.text, line));
        },
        move(line, target) {
            setOpened(null);
            edit(moveItem(note.text, line, target)?.change);
        },
        step(line, direction) {
            const moved = stepItem(note.text, line, direction);
            if (!moved) return;
            edit(moved.change);
            setOpened((opened) => opened && { line: moved.line });
        },
    };
}
