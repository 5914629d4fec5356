import { expect, test } from './fixtures.js';

const GUEST_LIST = `Wedding guests
> - Zoë Hart, Omar Aziz
> • bea lin
>> 3. Bea Lin; OMAR AZIZ
> * Ana Ruiz (vegan, late)`;

test('a guest list from an e-mail is cleaned in one opening and five taps', async ({ app }) => {
    await app.start(GUEST_LIST);
    await app.press('Tools');
    await app.toggle('Skip first line');
    await app.press('Remove line markers', 'Split at commas', 'Remove duplicates, any case', 'Sort A→Z');
    await app.sees('Sorted 4 lines');
    await app.press('Close tools');
    await app.reads('Wedding guests\nAna Ruiz (vegan, late)\nbea lin\nOmar Aziz\nZoë Hart');
});

test('on a short screen the sheet takes at most half, with Undo and the outcome in view', async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 500 });
    await app.start('a\tb');
    await app.press('Tools', 'Align columns');
    expect((await app.control('dialog', 'Tools').boundingBox()).height).toBeLessThanOrEqual(250);
    await expect(app.words('Aligned 1 line')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Undo')).toBeInViewport({ ratio: 1 });
});

test('Undo on the sheet takes back one tool', async ({ app }) => {
    await app.start('b\na');
    await app.press('Tools', 'Sort A→Z', 'UPPERCASE', 'Undo', 'Close tools');
    await app.reads('a\nb');
});

test('tools in a row change only the selected lines, which stay selected', async ({ app }) => {
    await app.start('z\nc\nb\na');
    await app.select(2, 5);
    await app.press('Tools');
    await app.sees('2 selected lines');
    await app.press('Sort A→Z', 'Number lines', 'Close tools');
    await app.reads('z\n1. b\n2. c\na');
    await expect.poll(app.selection).toEqual([2, 11]);
});

test('a tool that changes nothing says so and adds no undo step', async ({ app }) => {
    await app.start('b\na');
    await app.press('Tools', 'Sort A→Z', 'Trim spaces');
    await app.sees('Nothing to change');
    await app.press('Undo', 'Close tools');
    await app.reads('b\na');
});

test('Use whole note drops the selection that a search result leaves', async ({ app }) => {
    await app.create('pear\nfig\napple');
    await app.field('Search notes').fill('fig');
    await app.rows.click();
    await app.press('Tools', 'Use whole note', 'Sort A→Z', 'Close tools');
    await app.reads('apple\nfig\npear');
});
