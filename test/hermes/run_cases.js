// This module runs on the VM.
import { mergeNoteTexts } from '../../core/kinds/merge.js';
import { runTextCase } from '../support/text_rules.js';

export default function runCases({ textCases, mergeCases }) {
    return {
        textResults: textCases.map(runTextCase),
        mergeResults: mergeCases.map(({ kind, input }) => mergeNoteTexts(kind, input).text),
    };
}
