import { createNumberedLines } from '../support/numbered_lines.js';
import { expect, test } from './fixtures.js';

test.describe('with a selection', () => {
    test.beforeEach(async ({ app }) => {
        await app.start('one TWO three');
        await app.select(4, 7);
    });

    test('the counter shows the selection', async ({ app }) => {
        await app.sees('3 characters · 1 line · 1 word selected');
    });

    test('a paste is cleaned, with the caret after it', async ({ app }) => {
        await app.paste('2\u00AD\u200B2');
        await app.reads('one 22 three');
        expect(await app.selection()).toEqual([6, 6]);
    });

    test('Ctrl+Z restores the replaced selection', async ({ app, page }) => {
        await app.paste('22');
        await page.keyboard.press('ControlOrMeta+z');
        await app.reads('one TWO three');
        expect(await app.selection()).toEqual([4, 7]);
    });

    test('Ctrl+Shift+Z redoes an undone paste', async ({ app, page }) => {
        await app.paste('22');
        await page.keyboard.press('ControlOrMeta+z');
        await page.keyboard.press('ControlOrMeta+Shift+z');
        await app.reads('one 22 three');
    });
});

test('a paste of only invisible characters does not move the caret', async ({ app, page }) => {
    await app.start('one three');
    await app.select(3);
    await app.paste('\u200B\u200B');
    await page.keyboard.type('!');
    await app.reads('one! three');
});

test('an IME composition survives an autosave', async ({ app, page, context }) => {
    await app.start('ab');
    await app.select(1);
    const devtools = await context.newCDPSession(page);
    const setComposition = (text) =>
        devtools.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
    await setComposition('に');
    await app.hasStored('aにb');
    await setComposition('にほん');
    await devtools.send('Input.insertText', { text: '日本' });
    await app.reads('a日本b');
    expect(await app.selection()).toEqual([3, 3]);
});

test('an autosave and a sync push do not disturb a word being typed', async ({ app, page, server }) => {
    await app.syncWith(server.url);
    const text = createNumberedLines(200);
    await app.start(text);
    await app.select(14);
    await page.keyboard.type('marm', { delay: 100 });
    await page.waitForResponse((response) => response.request().method() === 'PUT');
    await page.keyboard.type('alade', { delay: 100 });
    await app.reads(text.replace('line 3', 'marmaladeline 3'));
    expect(await app.selection()).toEqual([23, 23]);
});

test('a tool changes only the selected lines, which stay selected', async ({ app }) => {
    await app.start('z\ncc\nbb\na');
    await app.select(3, 6);
    await app.press('Tools');
    await app.sees('2 selected lines');
    await app.press('Sort A→Z', 'Close tools');
    await app.reads('z\nbb\ncc\na');
    expect(await app.selection()).toEqual([2, 7]);
});

test('the key row edits the caret’s line without taking focus', async ({ app, page }) => {
    await app.start('one\ntwo');
    await app.press('Move line up', 'Indent', 'Indent', 'Outdent');
    await page.keyboard.type('!');
    await app.reads('  two!\none');
});

test('the header shows the title as it is typed', async ({ app }) => {
    await app.start('\n  Allotment plan\nbeans');
    await expect(app.control('heading', 'Allotment plan')).toBeVisible();
});

test('a read-only note’s kind cannot be changed', async ({ app }) => {
    await app.start('finished');
    await app.choose('More', 'Read-only');
    await expect(app.button('Kind: Draft')).toBeDisabled();
});

test('Lock now closes an open locked note', async ({ app }) => {
    await app.start('secret');
    await app.choose('More', 'Lock');
    await app.setPassword('moss');
    await app.press('Lock now');
    await app.lists(['Locked note']);
});

test.describe('with an on-screen keyboard', () => {
    test.beforeEach(async ({ app, page }) => {
        await page.goto('/?keyboard');
        await app.start('a👋🏽b');
        await app.sees('On-screen keyboard');
    });

    test('the toolbar’s actions move to More', async ({ app }) => {
        await expect(app.button('Copy all')).toBeHidden();
        await app.choose('More', 'Copy all');
        await expect.poll(app.clipboard).toBe('a👋🏽b');
    });

    test('the caret keys step over a whole emoji', async ({ app, page }) => {
        await app.press('Caret left', 'Caret left', 'Caret left', 'Caret right');
        await page.keyboard.type('!');
        await app.reads('a!👋🏽b');
    });

    test('at 320 wide, Tools moves to More and the keys stay 44 wide', async ({ app, page }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        await expect(app.button('Tools')).toBeHidden();
        expect((await app.button('Indent').boundingBox()).width).toBeGreaterThanOrEqual(44);
        await app.choose('More', 'Tools');
        await app.sees('Whole note');
    });

    test('a checklist has one row above the keyboard', async ({ app }) => {
        await app.choose('Kind', 'List');
        await app.field('Add item').click();
        await expect(app.button('Tools')).toBeHidden();
        const [add, hide] = await Promise.all(['Add', 'Hide keyboard'].map((name) => app.button(name).boundingBox()));
        expect(hide.y).toBe(add.y);
    });

    test('the round button is hidden while the search field has the keyboard', async ({ app }) => {
        await app.press('Back');
        await expect(app.button('New note')).toBeVisible();
        await app.field('Search notes').click();
        await expect(app.button('New note')).toBeHidden();
    });

    test('Hide keyboard brings the toolbar back', async ({ app }) => {
        await app.press('Hide keyboard');
        await expect(app.button('Copy all')).toBeVisible();
        await expect(app.button('Indent')).toBeHidden();
    });
});

test('the editor uses the monospaced font at the chosen size', async ({ app }) => {
    await app.press('Settings', 'Increase font size', 'Back', 'New note');
    await expect(app.editor).toHaveCSS('font', /17px.*JetBrainsMonoPlain/);
});

test('the font has no ligature for !=', async ({ app }) => {
    const renderRuns = (textRuns) =>
        app.page.evaluate((runs) => {
            const canvas = document.createElement('canvas');
            const context = canvas.getContext('2d');
            context.font = '50px JetBrainsMonoPlain';
            for (const run of runs) context.fillText(run, 0, 60);
            return canvas.toDataURL();
        }, textRuns);
    expect(await renderRuns(['!='])).toBe(await renderRuns(['!', ' =']));
});
