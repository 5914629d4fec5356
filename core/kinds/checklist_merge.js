// Three-way merge of lists. An item is identified by its words; its tick, words and position merge separately.
import { mergeTexts } from '../text/merge.js';
import { mergeWords } from '../text/merge_words.js';
import { readRow, writeRow } from './checklist.js';

function mergeLine(baseLine, localLine, remoteLine) {
    if (localLine === baseLine) return [remoteLine];
    if (remoteLine === baseLine) return [localLine];
    const [base, local, remote] = [baseLine, localLine, remoteLine].map((line) => readRow(line));
    const mergeField = (name) => (remote[name] === base[name] ? local[name] : remote[name]);
    // A heading has no tick, which counts as unticked.
    const tickSource = Boolean(remote.done) === Boolean(base.done) && local.isItem ? local : remote;
    const row = {
        isItem: mergeField('isItem'),
        lead: mergeField('lead'),
        gap: mergeField('gap'),
        mark: tickSource.mark,
    };
    return mergeWords(base.words, local.words, remote.words).map((words) => writeRow({ ...row, words }));
}

/** Ticking an item agrees with deleting it. Unticking or rewording it does not. */
function yieldsToDeletion(baseLine, editedLine) {
    const edited = readRow(editedLine);
    return edited.isItem && edited.done && edited.words === readRow(baseLine).words;
}

const CHECKLIST_LINE_RULES = {
    getKey: (line) => readRow(line).words,
    mergeLine,
    mergeAddedLine: (localLine, remoteLine) => (readRow(localLine).done ? localLine : remoteLine),
    yieldsToDeletion,
};

export const mergeChecklists = (texts) => mergeTexts(texts, CHECKLIST_LINE_RULES);
