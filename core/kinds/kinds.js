import { detach, firstCharacters } from '../text/characters.js';
import { leadingLines, lineNumberAt } from '../text/lines.js';
import { firstLine } from '../text/title.js';
import { LINE_TOOLS } from '../text/tools.js';
import { continueList, progressOf, readChecklist, readRow } from './checklist.js';
import { LIST_ACTIONS } from './checklist_actions.js';
import { listLineTools } from './checklist_tools.js';
import { dayOf } from './journal.js';
import { typeExactly } from './snippet.js';

const PREVIEW_LENGTH = 100;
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
    countsWords: false,
};

function summariseList(text) {
    const rows = readChecklist(text);
    const progress = progressOf(rows);
    if (progress.total === 0) return PLAIN.summarise(text);
    const titleLine = lineNumberAt(text, text.search(/\S/));
    const open = rows.filter((row) => row.isItem && !row.done && row.line > titleLine).slice(0, 20);
    return { preview: previewOf(open.map((row) => row.words.trim()).filter(Boolean), ', '), progress };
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
    },
    snippet: { ...PLAIN, aidTyping: typeExactly },
    journal: { ...PLAIN, countsWords: true, startingFlags: (createdAt) => ({ entryDate: dayOf(createdAt) }) },
};
