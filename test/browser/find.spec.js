import { expect, test } from './fixtures.js';

async function findText(app, query) {
    await app.choose('More', 'Find');
    await app.field('Find text').fill(query);
}

async function enterReplacement(app, replacement) {
    await app.toggle('Show replace');
    await app.field('Replace with').fill(replacement);
}

test('Replace all follows Whole word and Match case, in one undo step', async ({ app }) => {
    await app.start('cat Cat concatenate cat');
    await findText(app, 'cat');
    await app.sees('1 of 4');
    await app.toggle('Whole word');
    await app.toggle('Match case');
    await enterReplacement(app, 'dog');
    await app.press('Replace all');
    await app.sees('Replaced 2 matches');
    await app.press('Close find');
    await app.reads('dog Cat concatenate dog');
    await app.press('Undo');
    await app.reads('cat Cat concatenate cat');
});

test('Replace changes the current match and goes to the next', async ({ app }) => {
    await app.start('a cat, a cat, a cat.');
    await findText(app, 'cat');
    await enterReplacement(app, 'cats');
    await app.press('Next match', 'Replace');
    await app.sees('3 of 3');
    await app.press('Close find');
    await app.reads('a cat, a cats, a cat.');
});

test('a line break and a tab can be put in either field', async ({ app, page }) => {
    await app.start('a,\nb,\nc↵');
    await findText(app, ',');
    await app.press('Insert line break');
    await enterReplacement(app, '');
    await app.press('Insert tab');
    await page.keyboard.type('|');
    await app.press('Replace all', 'Close find');
    await app.reads('a\t|b\t|c↵');
});

test('a replacement that changes nothing says so', async ({ app }) => {
    await app.start('cat');
    await findText(app, 'cat');
    await enterReplacement(app, 'cat');
    await app.press('Replace all');
    await app.sees('Nothing to change: the replacement is the same text');
});

test('closing Find selects the current match', async ({ app }) => {
    await app.start('don’t go, don’t stay');
    await findText(app, "don't");
    await app.press('Next match', 'Close find');
    await expect.poll(app.selection).toEqual([10, 15]);
});

test('tapping a match selects it in the editor', async ({ app, page }) => {
    await app.start('oak ash oak elm oak.');
    await findText(app, 'oak');
    await page.getByTestId('match').last().click();
    await expect.poll(app.selection).toEqual([16, 19]);
});

test('the current match stays in view at 360 × 500', async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 500 });
    await app.start(`${'hay and straw '.repeat(300)}needle\n`.repeat(3));
    await findText(app, 'needle');
    for (const changeView of [
        () => app.press('Previous match'),
        () => app.toggle('Show replace'),
        () => app.press('Previous match'),
    ]) {
        await expect(page.getByTestId('current-match')).toBeInViewport({ ratio: 1 });
        await changeView();
    }
    await app.sees('2 of 3');
    await expect(page.getByTestId('current-match')).toBeInViewport({ ratio: 1 });
});

test('a read-only note can be searched but not replaced in', async ({ app }) => {
    await app.start('oak');
    await app.choose('More', 'Read-only');
    await findText(app, 'oak');
    await app.sees('1 of 1');
    await expect(app.control('switch', 'Show replace')).toBeHidden();
});

test('Find remembers its query in the next note, where typing replaces it', async ({ app, page }) => {
    await app.start('oak');
    await findText(app, 'oak');
    await app.press('Close find', 'Back');
    await app.start('red oak');
    await app.choose('More', 'Find');
    await expect(app.field('Find text')).toHaveValue('oak');
    await page.keyboard.type('red');
    await expect(app.field('Find text')).toHaveValue('red');
});

test('Find forgets a locked note’s query when that note closes', async ({ app }) => {
    await app.start('Safe\npelican');
    await app.choose('More', 'Lock');
    await app.setPassword('moss and fern');
    await findText(app, 'pelican');
    await app.press('Close find', 'Back');
    await app.start('other');
    await app.choose('More', 'Find');
    await expect(app.field('Find text')).toHaveValue('');
});

test('Find offers nothing that inserts at the hidden caret', async ({ app }) => {
    await app.start('cat');
    await app.choose('More', 'Find');
    await expect(app.button('Dictate')).toBeDisabled();
    await app.press('More');
    await expect(app.page.getByRole('menuitem')).toHaveText(['Pin', 'Read-only', 'Lock', 'Delete']);
});
