import { mergeTexts } from '../text/merge.js';
import { mergeChecklists } from './checklist_merge.js';

/**
 * Merges `texts`, `{ base, local, remote }`, of a note of the given `kind` into `{ text, hasOverlap }`.
 * `base` is null if unknown. The merged text can exceed the size cap of a note.
 */
export function mergeNoteTexts(kind, texts) {
    return kind === 'list' ? mergeChecklists(texts) : mergeTexts(texts);
}
