import { EXACT_TYPING } from '../components/input.js';
import ListBody, { showsListText } from './editor/checklist/list_body.js';
import ListViewTabs from './editor/checklist/list_view_tabs.js';
import EntryDateBar from './editor/entry_date_bar.js';
import { createInsertSnippetItem, createInsertTimeItem } from './editor/insert_menu_items.js';
import LabelSwitch from './editor/label_switch.js';
import TextBody from './editor/text_body.js';
import CopySnippetButton from './home/copy_snippet_button.js';
import JournalTimeline from './home/journal_timeline.js';
import NoteList from './home/note_list.js';
import SnippetList from './home/snippet_list.js';

/**
 * How each kind looks. At home, `Collection` fills its tile, a `RowAction` stands before a compact row, and
 * `getNewNoteFlags` gives the flags of a new note. In the editor, `ViewTabs` ends the counter line, `Bar` stands above
 * `Body`, whose field takes `fieldProps`, `showsText` says whether that field is shown, and `menu` adds to More.
 */
const PLAIN = {
    Collection: NoteList,
    getNewNoteFlags: () => ({}),
    Body: TextBody,
    showsText: () => true,
    menu: (note, context) => [createInsertSnippetItem(note, context)],
};

export const KIND_VIEWS = {
    draft: {
        ...PLAIN,
        name: 'Draft',
        tile: 'Drafts',
        icon: 'pencil-outline',
        empty: { title: 'No drafts yet', detail: 'A draft is a clean page with a word count.' },
        fieldProps: { placeholder: 'Start writing' },
    },
    list: {
        ...PLAIN,
        name: 'List',
        tile: 'Lists',
        icon: 'format-list-checks',
        empty: { title: 'No lists yet', detail: 'A list is plain text that you can tick off.' },
        ViewTabs: ListViewTabs,
        Body: ListBody,
        showsText: showsListText,
        fieldProps: { placeholder: '- [ ] first item' },
    },
    snippet: {
        ...PLAIN,
        name: 'Snippet',
        tile: 'Snippets',
        icon: 'code-braces',
        empty: { title: 'No snippets yet', detail: 'A snippet keeps its exact characters, and copies with one tap.' },
        Collection: SnippetList,
        RowAction: CopySnippetButton,
        getNewNoteFlags: ({ firstLineIsLabel }) => (firstLineIsLabel ? { firstLineIsLabel } : {}),
        Bar: LabelSwitch,
        fieldProps: { ...EXACT_TYPING, placeholder: 'Type or paste' },
    },
    journal: {
        ...PLAIN,
        name: 'Journal entry',
        tile: 'Journal',
        icon: 'book-open-outline',
        empty: {
            title: 'No journal entries yet',
            detail: 'Each entry has a date, and finds its place in the timeline.',
        },
        Collection: JournalTimeline,
        Bar: EntryDateBar,
        fieldProps: { placeholder: 'What happened?' },
        menu: (note, context) => [createInsertTimeItem(note, context), ...PLAIN.menu(note, context)],
    },
};

const ALL = {
    ...PLAIN,
    kind: null,
    tile: 'All',
    icon: 'note-multiple-outline',
    empty: { title: 'No notes yet', detail: 'Type, paste or dictate. It stays plain text, and it stays yours.' },
};

export const TILES = [ALL, ...Object.entries(KIND_VIEWS).map(([kind, view]) => ({ kind, ...view }))];
