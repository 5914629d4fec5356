import { expect, test } from './fixtures.js';

/** Clicks the centre of each button in turn with the page's clock paused, so every click is within the same instant. */
async function tapRapidly(app, ...names) {
    const { page } = app;
    const centres = [];
    for (const name of names) {
        await app.button(name).click({ trial: true });
        const { x, y, width, height } = await app.button(name).boundingBox();
        centres.push([x + width / 2, y + height / 2]);
    }
    await page.clock.pauseAt(Date.now() + 10_000);
    for (const centre of centres) await page.mouse.click(...centre);
    await page.clock.resume();
}

// A timer that an earlier tap started on the real clock could not be paused or cancelled.
test.beforeEach(({ app }) => app.page.clock.install());

test('a double tap on Tools runs no tool', async ({ app }) => {
    await app.start('“pear”  \n\napple 🍎\napple 🍎');
    await tapRapidly(app, 'Tools', 'Tools');
    await expect(app.control('dialog', 'Tools')).toBeVisible();
    await app.page.keyboard.press('Escape');
    await app.reads('“pear”  \n\napple 🍎\napple 🍎');
});

test('a double tap on Stop presses nothing under the sheet', async ({ app }) => {
    await app.start('spoken\n');
    await app.press('Dictate');
    await app.sees(/^This is/);
    await tapRapidly(app, 'Stop', 'Stop');
    await app.press('Back');
    await app.lists(['spoken']);
});

test('a double tap on Replace all replaces once', async ({ app }) => {
    await app.start('cat cat');
    await app.choose('More', 'Find');
    await app.field('Find text').fill('cat');
    await app.toggle('Show replace');
    await app.field('Replace with').fill('cats');
    await tapRapidly(app, 'Replace all', 'Replace all');
    await app.press('Close find');
    await app.reads('cats cats');
});

test('a double tap on a stepper steps twice', async ({ app }) => {
    await app.press('Settings');
    await tapRapidly(app, 'Increase font size', 'Increase font size');
    await app.sees('18 pt');
});
