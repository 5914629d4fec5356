import { createNumberedLines } from '../support/numbered_lines.js';
import {
    expectInView,
    expectTextAt,
    goToLine,
    locateText,
    pasteIntoNewNote,
    scrollBy,
    tapBefore,
} from './editor_view.js';
import { expect, test } from './fixtures.js';

for (const [size, lineCount] of Object.entries({ short: 600, long: 9000 })) {
    test.describe(`a ${size} note at line 400`, () => {
        const LINE = 'line 400\n';

        test.beforeEach(async ({ app }) => {
            await pasteIntoNewNote(app, `line  0\n${createNumberedLines(lineCount)}`);
            await goToLine(app, 401);
        });

        test('reopens there after a restart, with its caret and without focus', async ({ app, page }) => {
            await scrollBy(app, -100);
            const point = await expectInView(app, LINE);
            await app.press('Back');
            await app.hasStored('anchorRows');
            await page.reload();
            await app.rows.click();
            await expectTextAt(app, LINE, point);
            await expect(app.editor).not.toBeFocused();
            expect(await app.editor.evaluate(({ value, selectionEnd }) => value.substr(selectionEnd, 9))).toBe(LINE);
        });

        test('stays there through Find, a tool and Read-only', async ({ app }) => {
            const point = await expectInView(app, LINE);
            await app.choose('More', 'Find');
            await app.press('Close find', 'Tools', 'Trim spaces', 'Close tools');
            await app.choose('More', 'Read-only');
            await app.choose('More', 'Read-only');
            await expectTextAt(app, LINE, point);
        });

        test('comes back there on Undo', async ({ app, page }) => {
            await page.keyboard.type('x');
            await goToLine(app, lineCount);
            await app.press('Undo');
            await expectInView(app, LINE);
        });

        test('shows the match that Find leaves selected', async ({ app, page }) => {
            await app.choose('More', 'Find');
            await app.field('Find text').fill(`line ${lineCount - 50}`);
            await app.press('Close find');
            const point = await expectInView(app, `line ${lineCount - 50}\n`);
            await expect(app.editor).toBeFocused();
            await page.keyboard.type('found');
            await expectTextAt(app, 'found\n', point);
        });
    });
}

test('a search result opens at its highlighted match, without focus', async ({ app, page }) => {
    await pasteIntoNewNote(app, createNumberedLines(9000));
    await app.press('Back');
    await app.field('Search notes').fill('line 4321');
    await app.rows.filter({ hasText: 'line 4321' }).click();
    await expect(page.getByTestId('selection-highlight').filter({ hasText: 'line 4321' })).toBeInViewport();
    await expect(app.editor).not.toBeFocused();
});

test('Go to jumps to a heading', async ({ app }) => {
    await pasteIntoNewNote(app, createNumberedLines(300).replace('line 150', '## Harvest'));
    await app.choose('More', 'Go to');
    await app.control('button', /## Harvest/).click();
    await expectInView(app, '## Harvest');
});

test('Go to refuses a line past the end', async ({ app }) => {
    await app.start('one\ntwo');
    await app.choose('More', 'Go to');
    await app.field('Line number').fill('3');
    await app.press('Go to line');
    await app.sees('Enter a number from 1 to 2.');
});

test('the keyboard does not cover a tapped line', async ({ app, page }) => {
    await page.goto('/?keyboard');
    await pasteIntoNewNote(app, createNumberedLines(300));
    await app.press('Hide keyboard');
    await goToLine(app, 1);
    await tapBefore(app, 'line 26\n');
    await app.sees('On-screen keyboard');
    await expectInView(app, 'line 26\n');
});

test('a note with Wrap lines off reopens with a long line on one row', async ({ app }) => {
    await app.start(`first\n${'cell '.repeat(30)}\nlast`);
    await app.choose('More', 'Wrap lines');
    await app.press('Back');
    await app.rows.click();
    const first = await expectInView(app, 'first');
    expect((await locateText(app, 'last')).y - first.y).toBe(2 * 24);
});
