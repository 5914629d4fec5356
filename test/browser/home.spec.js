import { expect, test } from './fixtures.js';

async function createSnippets(app, ...texts) {
    await app.tab('Snippets');
    await app.create(...texts);
}

async function startFromHoldMenu(app, kindName) {
    await app.button('New note').click({ delay: 700 });
    await app.control('menuitem', kindName).click();
}

test('holding New note offers another kind', async ({ app }) => {
    await app.create('A draft');
    await startFromHoldMenu(app, 'List');
    await expect(app.field('Add item')).toBeFocused();
});

test('a row’s date follows the clock', async ({ app, page }) => {
    await page.clock.install({ time: '2027-01-08T23:50:00' });
    await page.reload();
    await app.create('Late');
    await expect(app.row('Late')).toContainText('Today, 23:50');
    await page.clock.fastForward('15:00');
    await expect(app.row('Late')).toContainText('Yesterday, 23:50');
});

test.describe('snippets', () => {
    test('can be listed from A to Z', async ({ app }) => {
        await createSnippets(app, 'apple', 'Pear');
        await app.lists(['Pear', 'apple']);
        await app.tab('A–Z');
        await app.lists(['apple', 'Pear']);
    });

    test('have their copy button clear of the round button’s column', async ({ app }) => {
        await createSnippets(app, 'apple');
        const [copy, round] = await Promise.all(
            ['Copy snippet', 'New note'].map((name) => app.button(name).boundingBox()),
        );
        expect(copy.x + copy.width).toBeLessThan(round.x);
    });

    test('start with the last choice of label', async ({ app }) => {
        await app.tab('Snippets');
        await app.press('New note');
        await app.toggle('First line is a label');
        await app.press('Back');
        await app.create('IBAN\n\nGB29');
        await app.press('Copy snippet');
        await expect.poll(app.clipboard).toBe('GB29');
    });

    test('are found by typing and inserted at the caret', async ({ app, page }) => {
        await createSnippets(app, '12 Alder Road', 'GB29');
        await app.tab('Drafts');
        await app.start('Send it to , please');
        await app.select(11);
        await app.choose('More', 'Insert snippet');
        await app.field('Search snippets').fill('alder');
        await expect(page.getByTestId('snippet-row')).toHaveText(['12 Alder Road']);
        await page.keyboard.press('Enter');
        await app.reads('Send it to 12 Alder Road, please');
    });

    test('become items in a checklist', async ({ app, page }) => {
        await createSnippets(app, 'tent\npegs');
        await startFromHoldMenu(app, 'List');
        await app.choose('More', 'Insert snippet');
        await page.getByTestId('snippet-row').click();
        await app.tab('Text');
        await app.reads('- [ ] tent\n- [ ] pegs');
    });

    test('are not offered while locked', async ({ app, page }) => {
        await createSnippets(app, 'open', 'secret');
        await app.hold('secret', 'Lock');
        await app.setPassword('abcd', { showTitle: true });
        await app.press('New note');
        await app.choose('More', 'Insert snippet');
        await expect(page.getByTestId('snippet-row')).toHaveText(['open']);
    });
});

test.describe('the journal, in the United States', () => {
    test.use({ locale: 'en-US' });

    test.beforeEach(async ({ app, page }) => {
        await page.clock.setSystemTime('2027-01-08T21:04:00');
        await app.tab('Journal');
        await app.press('Today');
        await app.editor.fill('Snow');
    });

    test('keeps the calendar’s arrows in one position', async ({ app }) => {
        await app.press(/^Entry date/);
        const januaryBox = await app.button('Next month').boundingBox();
        await app.press('Next month');
        await app.button('February 2027').waitFor();
        expect(await app.button('Next month').boundingBox()).toEqual(januaryBox);
    });

    test('starts the week on Sunday', async ({ app }) => {
        await app.press(/^Entry date/);
        await expect(app.control('dialog', 'Entry date')).toContainText('SunMonTue');
    });

    test('offers an entry that was moved back a year under On this day', async ({ app }) => {
        await app.press(/^Entry date/, 'January 2027', 'Previous year', 'January 2026', 'Thursday, January 8, 2026');
        await app.press('Back', 'Snow 1 year ago');
        await app.reads('Snow');
    });

    test('clears the day filter on Today', async ({ app }) => {
        await app.press('Back', 'Calendar', 'Monday, January 4, 2027');
        await app.editor.fill('Rain');
        await app.press('Back');
        await app.lists(['Rain']);
        await app.press('Today', 'Back');
        await app.lists(['Snow', 'Rain']);
    });

    test('shows the entry’s date in search results', async ({ app }) => {
        await app.press('Back');
        await app.field('Search notes').fill('snow');
        await expect(app.row('Snow')).toContainText('Fri, Jan 8');
    });

    test('titles a locked entry by its date', async ({ app }) => {
        await app.press('Back');
        await app.hold('Snow', 'Lock');
        await app.setPassword('abcd');
        await expect(app.row('Fri, Jan 8')).toContainText('9:04 PM');
    });
});
