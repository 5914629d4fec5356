import { useState, useSyncExternalStore } from 'react';

const isShallowEqual = (a, b) => Object.keys(a).every((name) => a[name] === b[name]);

function getLabel(window, activeWindow) {
    if (window === activeWindow) return 'Note text';
    return window.start < activeWindow.start ? 'Note text, earlier part' : 'Note text, later part';
}

function createRow({ window, top }, previousBottom, fields, selection) {
    const [start, end] = [Math.max(selection.start, window.start), Math.min(selection.end, window.end)];
    const isHighlighted = start < end && !fields.isSelectionNative;
    return {
        window,
        label: getLabel(window, fields.windows.active),
        marginTop: Math.round(top - previousBottom),
        writtenText: window.writtenText,
        writtenSelection: window.writtenSelection,
        isControlled: window.isControlled,
        highlightedText: isHighlighted ? window.text : null,
        highlightStart: isHighlighted ? start - window.start : 0,
        highlightEnd: isHighlighted ? end - window.start : 0,
    };
}

function createSnapshot(viewport, note, previous) {
    const { fields, geometry, layout } = viewport;
    const { placements, contentHeight } = layout;
    const rows = placements.map((placement, index) =>
        createRow(placement, placements[index - 1]?.bottom ?? 0, fields, note.selection),
    );
    const hasSameRows =
        rows.length === previous?.rows.length && rows.every((row, index) => isShallowEqual(row, previous.rows[index]));
    const snapshot = {
        rows: hasSameRows ? previous.rows : rows,
        paddingBottom: Math.round(contentHeight - placements.at(-1).bottom),
        textWidth: geometry.wrapLines ? null : geometry.getUnwrappedWidth(fields.windows.all),
        probeText: viewport.probeText,
        scrollXRequest: viewport.scrollX.request,
        scrollYRequest: viewport.scrollY.request,
        isFocused: fields.focusedWindow !== null,
        isFollowingCaret: viewport.isFollowingCaret,
    };
    return previous && isShallowEqual(snapshot, previous) ? previous : snapshot;
}

function createSnapshotReader(viewport, note) {
    let snapshot;
    return () => (snapshot = createSnapshot(viewport, note, snapshot));
}

/** Returns what the text view draws. It is the same object until that changes, so a keystroke renders nothing. */
export function useViewportSnapshot(viewport, note) {
    const [readSnapshot] = useState(() => createSnapshotReader(viewport, note));
    return useSyncExternalStore(viewport.subscribe, readSnapshot);
}
