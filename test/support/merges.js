import assert from 'node:assert/strict';
import { mergeNoteTexts } from '../../core/kinds/merge.js';

/** `row` is `[base, local, remote, expected]`, where a "|" stands for a newline. */
export function assertMerge(kind, row, { hasOverlap }) {
    const [base, local, remote, text] = row.map((cell) => cell?.replaceAll('|', '\n') ?? null);
    assert.deepEqual(mergeNoteTexts(kind, { base, local, remote }), { text, hasOverlap });
}
