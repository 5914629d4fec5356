import { expect, test } from './fixtures.js';

const createNumberedLines = (count) => Array.from({ length: count }, (_, index) => `line ${index + 1}`).join('\n');

async function pasteIntoNewNote(app, text) {
    await app.press('New note');
    await app.paste(text);
}

/** Compares outside the matcher, because a failure would otherwise print a diff of up to 1 MB. */
async function expectLargeText(app, expected) {
    const actual = await app.editor.inputValue();
    expect(actual === expected, `expected ${expected.length} characters, found ${actual.length}`).toBe(true);
}

test.describe('with a selection', () => {
    test.beforeEach(async ({ app }) => {
        await app.start('one TWO three');
        await app.select(4, 7);
    });

    test('the counter shows the selection', async ({ app }) => {
        await app.sees('3 characters · 1 line selected');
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

for (const characterCount of [5000, 1_047_000]) {
    test(`500 keys with no pause arrive in order in a note of ${characterCount} characters`, async ({ app, page }) => {
        test.slow();
        const text = `${'word '.repeat(199)}end.\n`.repeat(characterCount / 1000);
        const keys = Array.from({ length: 125 }, (_, index) => `${index + 100} `).join('');
        await pasteIntoNewNote(app, text);
        await app.select(0);
        await page.keyboard.type(keys);
        await expectLargeText(app, keys + text);
    });
}

test.describe('at the size cap', () => {
    const FULL_TEXT = `${'a '.repeat(511)}b\n`.repeat(1024);

    test.beforeEach(async ({ app }) => {
        await pasteIntoNewNote(app, FULL_TEXT);
        await app.select(2);
    });

    test('an insertion is rejected', async ({ app, page }) => {
        await page.keyboard.type('x');
        await app.sees('Note is too large');
        await expectLargeText(app, FULL_TEXT);
    });

    test('Backspace after a rejected insertion deletes at the caret', async ({ app, page }) => {
        await page.keyboard.type('x');
        await page.keyboard.press('Backspace');
        await expectLargeText(app, `a${FULL_TEXT.slice(2)}`);
    });
});

test('a tool changes only the selected lines, which stay selected', async ({ app }) => {
    await app.start('z\ncc\nbb\na');
    await app.select(3, 6);
    await app.press('Tools');
    await app.sees('2 selected lines');
    await app.press('Sort A→Z');
    await app.reads('z\nbb\ncc\na');
    expect(await app.selection()).toEqual([2, 7]);
});

test('a tool that changes nothing adds no undo step', async ({ app }) => {
    await app.start('b\na');
    await app.press('Tools', 'Sort A→Z', 'Tools', 'Sort A→Z');
    await app.sees('Nothing to change');
    await app.press('Undo');
    await app.reads('b\na');
});

test('the key row edits the caret’s line without taking focus', async ({ app, page }) => {
    await app.start('one\ntwo');
    await app.press('Move line up', 'Indent', 'Indent', 'Outdent');
    await page.keyboard.type('!');
    await app.reads('  two!\none');
});

test('Hide keyboard hides the key row', async ({ app }) => {
    await app.start('one');
    await app.press('Hide keyboard');
    await expect(app.button('Indent')).toBeHidden();
});

test.describe('Find', () => {
    const TEXT = `Cat\n${createNumberedLines(600)}\ncat and CAT`;

    test.beforeEach(async ({ app }) => {
        await pasteIntoNewNote(app, TEXT);
        await app.choose('More', 'Find');
        await app.field('Find text').fill('cat');
        await app.field('Replace with').fill('dog');
        await app.sees('1 of 3');
    });

    test('Previous match wraps around and scrolls the match into view', async ({ app, page }) => {
        await app.press('Previous match');
        await app.sees('3 of 3');
        await expect(page.locator('[aria-current=true]', { hasText: /^CAT$/ })).toBeInViewport();
    });

    test('Replace changes only the current match', async ({ app }) => {
        await app.press('Next match', 'Replace', 'Close find');
        await app.reads(TEXT.replace('cat', 'dog'));
    });

    test('Replace all is one undo step', async ({ app }) => {
        await app.press('Replace all');
        await app.sees('Replaced 3 matches');
        await app.press('Undo', 'Close find');
        await app.reads(TEXT);
    });

    test('a read-only note can be searched but not replaced in', async ({ app }) => {
        await app.choose('More', 'Read-only');
        await app.field('Find text').fill('line 60');
        await app.sees('1 of 2');
        await expect(app.button('Replace all')).toBeHidden();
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

test.describe('a long note', () => {
    const TEXT = `b\n${'a'.repeat(99).concat('\n').repeat(2500)}`;

    /** Returns a function that resolves to whether an element matching `selector` has been in any frame so far. */
    async function watchFrames(page, selector, expectedText = '') {
        const state = await page.evaluateHandle(
            ([query, text]) => {
                const result = { wasShown: false };
                function checkFrame() {
                    result.wasShown ||= document.querySelector(query)?.textContent === text;
                    requestAnimationFrame(checkFrame);
                }
                checkFrame();
                return result;
            },
            [selector, expectedText],
        );
        return () => state.evaluate(({ wasShown }) => wasShown);
    }

    test.beforeEach(({ app }) => pasteIntoNewNote(app, TEXT));

    test('shows a spinner while it opens', async ({ app, page }) => {
        await app.press('Back');
        const wasSpinnerShown = await watchFrames(page, '[aria-label="Opening note"]');
        await app.rows.click();
        await expectLargeText(app, TEXT);
        expect(await wasSpinnerShown()).toBe(true);
    });

    test('shows a busy notice while a tool runs', async ({ app, page }) => {
        const wasNoticeShown = await watchFrames(page, '[role=alert]', 'Working…');
        await app.press('Tools', 'Sort A→Z');
        await app.sees('Sorted 2,501 lines');
        expect(await wasNoticeShown()).toBe(true);
    });
});
