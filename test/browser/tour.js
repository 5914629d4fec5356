const LONG_TITLE = 'A title that goes on and on, well past the edge of any phone, and then a little further still';

/** Walks through every screen and sheet, calling `look(name)` at each. */
export async function tour(app, { dark, fontSize = 16, serverUrl }, look) {
    const { page } = app;
    const visit = async (name, ...steps) => {
        for (const step of steps) await (typeof step === 'string' ? app.press(step) : step());
        await look(name);
    };
    const open = (title) => async () => {
        await app.field('Search notes').fill(title);
        await app.rows.first().click();
    };
    const more = (item) => () => app.choose('More', item);
    const tab = (name) => () => app.tab(name);

    await app.storage([['preferences', JSON.stringify({ dark, fontSize })]]);
    await visit(
        'empty',
        () => page.goto('/?microphone=denied'),
        () => app.sees('No notes yet'),
    );
    await visit('denied', 'Dictate', () => app.button('Open Settings').waitFor());
    await visit(
        'home',
        () => page.goto('/?demo'),
        () => app.rows.first().waitFor(),
    );
    await visit('delete', () => app.hold('Groceries', 'Delete'));
    await visit('snippets', 'Cancel', tab('Snippets'));
    await visit('snippet', () => app.row('Largest files here').click());
    await visit('journal', 'Back', tab('Journal'));
    await visit('calendar', 'Calendar');
    await visit('entry', 'Today', () => app.editor.fill('مرحبا بالعالم\n今日は雨でした。\nleft != right'));
    await visit('entry-date', () => page.getByRole('button', { name: /^Entry date/ }).click());
    await visit('dictation', 'Cancel', 'Dictate', () => page.getByText('This is').waitFor());
    await visit('scripts', 'Stop', 'Back', tab('All'), () => app.create(`${LONG_TITLE}\n${'unbroken'.repeat(20)}`));
    await visit('search', () => app.field('Search notes').fill('drill'));
    await visit('checklist', open('Groceries'), 'Edit lemons');
    await visit('list-tools', 'Tools');
    await visit('tools', 'Close tools', 'Back', open('pasted from'), () => app.select(0), 'Tools', 'Trim spaces');
    await visit('go-to', 'Close tools', more('Go to'));
    await visit('insert-snippet', 'Cancel', more('Insert snippet'));
    await visit('editor', 'Cancel');
    await visit('menu', 'Copy all', 'Share', 'Duplicate', 'More');
    await visit(
        'find',
        () => app.control('menuitem', 'Find').click(),
        () => app.field('Find text').fill('ap'),
    );
    await visit('read-only', 'Close find', more('Read-only'));
    await visit('history', 'History', () => app.versions.first().waitFor());
    await visit('version', () => app.versions.first().click());
    await visit('changes', tab('Changes'));
    await visit('lock', 'Back', 'Back', more('Lock'), 'Lock note');
    await visit(
        'unlock',
        'Cancel',
        'Back',
        open('Locked demo'),
        () => app.unlock('nope'),
        () => app.sees('Incorrect password'),
    );
    await visit('lock-journal', 'Cancel', () => app.field('Search notes').fill(''), tab('Journal'), 'Lock journal');
    await visit('deleted', 'Cancel', tab('Lists'), () => app.hold('Groceries', 'Delete'), 'Delete');
    await visit('recently-deleted', 'Settings', 'Recently deleted', () => app.button('Restore').waitFor());
    await visit('settings', 'Back');
    await visit('backup', 'Export backup', () => app.words('About').scrollIntoViewIfNeeded());
    await visit(
        'sync-setup',
        () => app.toggle('Cloud sync'),
        () => app.field('Server address').fill(serverUrl),
    );
    await visit('sync-key', 'Start syncing', () => app.button('Done').waitFor());
    await visit('syncing', 'Done', () => app.sees('Synced'));
}
