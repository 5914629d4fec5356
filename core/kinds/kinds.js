import { detach, firstCharacters } from '../text/characters.js';
import { isBlank, leadingLines } from '../text/lines.js';
import { firstLine } from '../text/title.js';
import { LINE_TOOLS } from '../text/tools.js';
import { continueList, readDone, readRow, writeChecklist } from './checklist.js';
import { LIST_ACTIONS } from './checklist_actions.js';
import { parseDictatedItems } from './checklist_input.js';
import { listLineTools } from './checklist_tools.js';
import { dayOf } from './journal.js';
import { typeExactly } from './snippet.js';

const PREVIEW_LENGTH = 100;
const MAX_PREVIEW_ITEMS = 20;
const cut = (text) => firstCharacters(text, PREVIEW_LENGTH);
const previewOf = (lines, separator) => detach(cut(lines.map(cut).join(separator)));

const PLAIN = {
    /** The line that a title is cut from. */
    titleLine: firstLine,
    /** What a row shows under its title. */
    summarise: (text) => ({ preview: previewOf(leadingLines(text, 3).slice(1), '\n') }),
    /** May answer one typed character with another edit: `{ change, selection? }`. */
    aidTyping: () => null,
    /** The line tools, for this text and selection. */
    lineTools: () => LINE_TOOLS,
    /** The kind's own tools. */
    actions: [],
    /** Flags that a note of this kind must have, given when the note was made. */
    startingFlags: () => ({}),
    /** The text of a new note that is made from dictated words. */
    formatDictation: (words) => words,
    countsWords: false,
};

function summariseList(text) {
    const lines = text.split('\n');
    const titleIndex = lines.findIndex((line) => !isBlank(line));
    const progress = { done: 0, total: 0 };
    const openItems = [];
    for (let index = 0; index < lines.length; index++) {
        const done = readDone(lines[index]);
        if (done === undefined) continue;
        progress.total++;
        if (done) progress.done++;
        else if (index > titleIndex && openItems.length < MAX_PREVIEW_ITEMS) {
            openItems.push(readRow(lines[index]).words.trim());
        }
    }
    if (progress.total === 0) return PLAIN.summarise(text);
    return { preview: previewOf(openItems.filter(Boolean), ', '), progress };
}

/** What each kind of note is. None of them stores anything in the text that the writer didn't put there. */
export const KINDS = {
    draft: { ...PLAIN, countsWords: true },
    list: {
        ...PLAIN,
        titleLine: (text) => readRow(firstLine(text)).words,
        summarise: summariseList,
        aidTyping: continueList,
        lineTools: listLineTools,
        actions: LIST_ACTIONS,
        formatDictation: (words) => writeChecklist(parseDictatedItems(words)),
    },
    snippet: { ...PLAIN, aidTyping: typeExactly },
    journal: { ...PLAIN, countsWords: true, startingFlags: (createdAt) => ({ entryDate: dayOf(createdAt) }) },
};
