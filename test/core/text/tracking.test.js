import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TextBuffer } from '../../../core/editor/text_buffer.js';
import { caretAt } from '../../../core/text/change.js';
import { getLineTool } from '../../../core/text/tools.js';
import { createUnsavedNote } from '../../support/simulated_field.js';

// A `|` marks the caret.
const markCaret = ({ text, selection }) => `${text.slice(0, selection.start)}|${text.slice(selection.end)}`;

function openMarkedText(markedText) {
    const { note } = createUnsavedNote(markedText.replace('|', ''));
    note.select(caretAt(markedText.indexOf('|')));
    return note;
}

test('a remote change above and below the caret leaves it at its word', () => {
    const buffer = new TextBuffer('Plan\nfire the kiln\nend');
    buffer.selection = caretAt('Plan\nfire the'.length);
    buffer.replace('Plan for Monday\nfire the kiln\nend of day');
    assert.equal(markCaret(buffer), 'Plan for Monday\nfire the| kiln\nend of day');
});

test('a whole-note tool leaves the caret at its word', () => {
    const note = openMarkedText('one\n\n\n\n\nfire the| kiln\n\ntwo');
    note.runTool(getLineTool('blank-lines'));
    assert.equal(markCaret(note), 'one\nfire the| kiln\ntwo');
});

test('replacing the whole text leaves the caret at its word', () => {
    const note = openMarkedText('cat\nfire the| kiln\ncat');
    note.replaceText('kitten\nfire the kiln\nkitten', 'replace-all');
    assert.equal(markCaret(note), 'kitten\nfire the| kiln\nkitten');
});

test('a caret whose context is gone keeps its offset', () => {
    const note = openMarkedText('fire the| kiln');
    note.runTool(getLineTool('uppercase'));
    assert.equal(markCaret(note), 'FIRE THE| KILN');
});
