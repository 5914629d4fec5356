import Label from '../../components/label.js';
import { plural } from '../../core/text/plural.js';
import { useDeferredNoteValue } from './use_deferred_note_value.js';

function getCounts({ buffer, kind }) {
    const { selectionCounts, counts } = buffer;
    return { ...(selectionCounts ?? counts), isSelection: selectionCounts !== null, showWords: kind.countsWords };
}

function formatCounts({ characters, lines, words, isSelection, showWords }) {
    const parts = [plural(characters, 'character'), plural(lines, 'line')];
    if (showWords || isSelection) parts.push(plural(words, 'word'));
    return parts.join(' · ') + (isSelection ? ' selected' : '');
}

export default function Counter({ note }) {
    return (
        <Label type="caption" tone="muted" numberOfLines={2}>
            {formatCounts(useDeferredNoteValue(note, getCounts))}
        </Label>
    );
}
