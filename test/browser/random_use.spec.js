// A model-based test: each action drives the app and updates `model`, the expected state.
// `model.notes` holds `{ title, text, kind, pinned, locked }`, and `model.openNote` is the note in the editor, or null.
import { KINDS } from '../../core/kinds/kinds.js';
import { caretAt } from '../../core/text/change.js';
import { seeded } from '../support/random.js';
import { expect, test } from './fixtures.js';

const ACTION_COUNT = Number(process.env.ACTIONS ?? 100);
const ACTIONS_PER_SEED = 100;
const PASSWORD = 'moss';
const PASTES = [
    { input: 'a\u200Bb\r\nc', expected: 'ab\nc' },
    { input: '  👋🏽 “hi”  ', expected: '  👋🏽 “hi”  ' },
    { input: '\n- [ ] تفاح\n- [x] 林檎', expected: '\n- [ ] تفاح\n- [x] 林檎' },
];

/** Presses the button `name`, half of the time with a second tap on the same point, whatever is there by then. */
async function pressOnceOrTwice({ app, random }, name) {
    await app.button(name)[random.chance(0.5) ? 'dblclick' : 'click']({ delay: 30 });
}

async function showTextView({ app, model }) {
    if (model.openNote.kind === 'List') await app.tab('Text');
}

async function expectModelText({ app, model }) {
    await showTextView({ app, model });
    await app.reads(model.openNote.text);
}

async function undoIfChanged({ app, model }) {
    await showTextView({ app, model });
    if ((await app.editor.inputValue()) !== model.openNote.text) await app.press('Undo');
}

async function openNote({ app, model }, note) {
    await app.field('Search notes').fill(note.title);
    await app.row(note.title).click();
    if (note.locked) await app.unlock(PASSWORD);
    model.openNote = note;
}

async function closeNote({ app, model, random }) {
    await pressOnceOrTwice({ app, random }, 'Back');
    model.openNote = null;
}

async function createNote({ app, model }) {
    const title = `note ${model.notes.length}.`;
    model.openNote = { title, text: `${title}\n` };
    model.notes.push(model.openNote);
    await app.start(model.openNote.text);
}

const openRandomNote = ({ app, model, random }) => openNote({ app, model }, random.pick(model.notes));

const restartApp = ({ app }) => app.page.reload();

async function visitTile({ app, random }) {
    await app.tab(random.pick(['Drafts', 'Lists', 'Snippets', 'Journal']));
    await app.tab('All');
}

async function typeWord({ app, model, random }) {
    const word = ` w${random.below(1000)}`;
    await app.select(model.openNote.text.length);
    await app.page.keyboard.type(word);
    model.openNote.text += word;
}

async function pasteText({ app, model, random }) {
    const { input, expected } = random.pick(PASTES);
    await app.select(model.openNote.text.length);
    await app.paste(input);
    model.openNote.text += expected;
}

async function runToolAndUndo({ app, model, random }) {
    const tools = KINDS[model.openNote.kind === 'List' ? 'list' : 'draft'].lineTools(model.openNote.text, caretAt(0));
    await pressOnceOrTwice({ app, random }, 'Tools');
    await pressOnceOrTwice({ app, random }, random.pick(tools).title);
    await pressOnceOrTwice({ app, random }, 'Close tools');
    await undoIfChanged({ app, model });
}

async function replaceAllAndUndo({ app, model, random }) {
    await app.choose('More', 'Find');
    await app.field('Find text').fill('O');
    await app.control('switch', 'Show replace').check();
    await app.field('Replace with').fill('oo');
    await pressOnceOrTwice({ app, random }, 'Replace all');
    await pressOnceOrTwice({ app, random }, 'Close find');
    await undoIfChanged({ app, model });
}

async function changeKind({ app, model, random }) {
    model.openNote.kind = random.pick(['Draft', 'List', 'Snippet', 'Journal entry']);
    await app.choose('Kind', model.openNote.kind);
}

async function togglePin({ app, model }) {
    await app.choose('More', model.openNote.pinned ? 'Unpin' : 'Pin');
    model.openNote.pinned = !model.openNote.pinned;
}

async function visitHistory(context) {
    await pressOnceOrTwice(context, 'History');
    await pressOnceOrTwice(context, 'Back');
}

const toggleWrapping = ({ app }) => app.choose('More', 'Wrap lines');

async function goToEdge({ app, random }) {
    await app.choose('More', 'Go to');
    await pressOnceOrTwice({ app, random }, random.pick(['Top', 'End']));
}

async function addListItem({ app, model, random }) {
    if (model.openNote.kind !== 'List') return;
    const words = `item ${random.below(1_000_000)}`;
    await app.tab('Checklist');
    await app.field('Add item').fill(words);
    await app.field('Add item').press('Enter');
    await app.tab('Text');
    const text = await app.editor.inputValue();
    expect(text.replace(`\n- [ ] ${words}`, '')).toBe(model.openNote.text);
    expect(text).toContain(words);
    model.openNote.text = text;
}

async function deleteAndRestore({ app, model, random }) {
    await app.choose('More', 'Delete');
    await pressOnceOrTwice({ app, random }, 'Delete');
    await app.sees('Note deleted');
    if (random.chance(0.5)) {
        await pressOnceOrTwice({ app, random }, 'Undo');
    } else {
        await app.press('Settings', 'Recently deleted');
        await pressOnceOrTwice({ app, random }, 'Restore');
        await app.press('Back', 'Back');
    }
    await openNote({ app, model }, model.openNote);
}

async function backgroundAndResume({ app }) {
    await app.setForeground(false);
    await app.setForeground(true);
}

async function toggleLock({ app, model, random }) {
    if (model.openNote.locked) {
        await app.choose('More', 'Remove lock');
        await app.field('Current password').fill(PASSWORD);
        await pressOnceOrTwice({ app, random }, 'Remove lock');
    } else {
        await app.choose('More', 'Lock');
        await app.setPassword(PASSWORD, { showTitle: true });
    }
    model.openNote.locked = !model.openNote.locked;
}

// An action listed more than once is chosen more often.
const HOME_ACTIONS = [createNote, openRandomNote, openRandomNote, restartApp, visitTile];
const EDITOR_ACTIONS = [
    closeNote,
    closeNote,
    typeWord,
    typeWord,
    typeWord,
    pasteText,
    runToolAndUndo,
    replaceAllAndUndo,
    changeKind,
    togglePin,
    visitHistory,
    toggleWrapping,
    goToEdge,
    addListItem,
    deleteAndRestore,
    backgroundAndResume,
    toggleLock,
];

for (let seed = 0; seed < ACTION_COUNT / ACTIONS_PER_SEED; seed++) {
    test(`random actions lose no text, seed ${seed}`, async ({ app }) => {
        test.slow();
        const model = { notes: [], openNote: null };
        const context = { app, model, random: seeded(seed) };

        await createNote(context);
        for (let step = 0; step < ACTIONS_PER_SEED; step++) {
            const runAction = context.random.pick(model.openNote ? EDITOR_ACTIONS : HOME_ACTIONS);
            await runAction(context);
            if (model.openNote) await expectModelText(context);
        }

        if (model.openNote) await closeNote(context);
        await restartApp(context);
        expect(Object.keys(await app.storage()).filter((key) => key.startsWith('note:'))).toHaveLength(
            model.notes.length,
        );
        for (const note of model.notes) {
            await openNote(context, note);
            await expectModelText(context);
            await closeNote(context);
        }
    });
}
