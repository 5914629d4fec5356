import { readFileSync } from 'node:fs';
import { App } from './app.js';
import { expect, test } from './fixtures.js';

/** Replaces `property` of the page object at `objectPath` with a function that throws. Returns the undo function. */
async function injectFault(page, objectPath, property) {
    const target = await page.evaluateHandle(objectPath);
    const restoreHandle = await target.evaluateHandle((object, name) => {
        const descriptor = Object.getOwnPropertyDescriptor(object, name);
        Object.defineProperty(object, name, {
            value() {
                throw new Error(`Injected fault in ${name}`);
            },
        });
        return () => void Object.defineProperty(object, name, descriptor);
    }, property);
    return () => restoreHandle.evaluate((restoreProperty) => restoreProperty());
}

test('text survives an immediate Back and a restart', async ({ app, page }) => {
    await app.press('New note');
    await page.keyboard.type('return the ladder');
    await app.press('Back');
    await page.reload();
    await app.rows.click();
    await app.reads('return the ladder');
});

test('text survives closing the tab before an autosave', async ({ app, page, context }) => {
    await app.create('an earlier note');
    await page.reload();
    await app.start('half a thou');
    await page.close({ runBeforeUnload: true });
    await expect.poll(() => page.isClosed()).toBe(true);
    const reopened = new App(await context.newPage());
    await reopened.page.goto('/');
    await reopened.lists(['half a thou', 'an earlier note']);
});

test('search shows the matching line of a note stored before a restart', async ({ app, page }) => {
    await app.create('Jobs\na\nb\nreturn the ladder');
    await page.reload();
    await app.field('Search notes').fill('LADDER');
    await expect(app.row('Jobs')).toContainText('return the ladder');
});

test('a failed save is reported until a retry succeeds, even after leaving the editor', async ({ app, page }) => {
    const removeFault = await injectFault(page, 'IDBObjectStore.prototype', 'put');
    await app.create('precious');
    await app.sees(/^Couldn’t save/);
    await removeFault();
    await app.hasStored('precious');
    await expect(app.words(/^Couldn’t save/)).toBeHidden();
});

test('a note that could not be saved can be opened again', async ({ app, page }) => {
    await injectFault(page, 'IDBObjectStore.prototype', 'put');
    await app.create('precious');
    await app.press('Open the unsaved note');
    await app.reads('precious');
});

test('a lock that could not be stored says so in its sheet', async ({ app, page }) => {
    await app.create('precious');
    await app.hold('precious', 'Lock');
    await injectFault(page, 'IDBObjectStore.prototype', 'put');
    for (const name of ['Password', 'Confirm password']) await app.field(name).fill('moss');
    await app.press('Lock note');
    await expect(app.control('dialog', 'Lock this note')).toContainText('That couldn’t be saved');
});

test('a damaged note is named in a banner, and opens at its newest version', async ({ app, page }) => {
    await app.create('Recipe\nolder');
    await app.rows.click();
    await app.editor.fill('Recipe\nnewer');
    await app.press('Back');
    await app.hasStored('newer');
    await app.storage([[Object.keys(await app.storage()).find((key) => key.startsWith('note:')), '{"id":']]);
    await page.reload();
    await app.sees('“Recipe” is damaged.');
    await app.rows.click();
    await app.press('Open newest version');
    await app.reads('Recipe\nolder');
});

test('the IndexedDB of release 1.0 is migrated at launch', async ({ app, page }) => {
    const fixture = JSON.parse(readFileSync('test/fixtures/format_1.json', 'utf8'));
    await page.evaluate(async (legacyValues) => {
        for (const [databaseName, storeName, values] of [
            ['bareleaf-records', 'records', {}],
            ['bareleaf', 'values', legacyValues],
        ]) {
            const request = indexedDB.open(databaseName);
            await new Promise((resolve) => (request.onsuccess = resolve));
            const store = request.result.transaction(storeName, 'readwrite').objectStore(storeName);
            store.clear();
            for (const [key, value] of Object.entries(values)) store.put(value, key);
            await new Promise((resolve) => (store.transaction.oncomplete = resolve));
        }
    }, fixture.storage);
    await page.reload();
    await expect(app.rows).toHaveCount(fixture.notes.length);
});

test('a store in a newer format shows an error, not an empty notebook', async ({ app, page }) => {
    await app.storage([['format', '{"format":3}']]);
    await page.reload();
    await app.sees(/newer Bareleaf/);
    await expect(app.button('New note')).toBeHidden();
});

test('the open text survives a render error', async ({ app, page }) => {
    await app.start('before the error');
    const removeFault = await injectFault(page, 'Intl.NumberFormat.prototype', 'format');
    await page.keyboard.type('!');
    await app.sees('Something went wrong');
    await removeFault();
    await app.hasStored('before the error!');
    await app.press('Back to notes');
    await app.rows.click();
    await app.reads('before the error!');
});
