// Reads what the editor shows. A textarea does not expose its rows, so each is measured through a copy in a div.
import { expect } from '@playwright/test';

export async function pasteIntoNewNote(app, text) {
    await app.press('New note');
    await app.page.evaluate((value) => navigator.clipboard.writeText(value), text);
    await app.choose('More', 'Paste');
    await expect(app.button('Undo')).toBeEnabled();
}

/** Compares outside the matcher, because a failure would otherwise print a diff of up to 1 MB. */
export async function expectWholeText(app, expected) {
    await app.press('Copy all');
    await app.sees('Copied');
    const actual = await app.clipboard();
    expect(actual === expected, `expected ${expected.length} characters, found ${actual.length}`).toBe(true);
}

/** Returns the `{ x, y }` on the screen at which `text` starts, or null if it is not in view. */
export function locateText(app, text) {
    return app.page.getByTestId('note-scroll').evaluate((scroller, query) => {
        const field = [...scroller.querySelectorAll('textarea')].find(({ value }) => `${value}\n`.includes(query));
        if (!field) return null;
        const { left, top, width } = field.getBoundingClientRect();
        const { font, padding } = getComputedStyle(field);
        const copy = Object.assign(document.createElement('div'), { textContent: `${field.value}\n` });
        copy.style.cssText = `position: fixed; left: ${left}px; top: ${top}px; width: ${width}px; font: ${font};
            padding: ${padding}; box-sizing: border-box; white-space: pre-wrap; overflow-wrap: break-word`;
        document.body.append(copy);
        const range = new Range();
        const offset = copy.textContent.indexOf(query);
        range.setStart(copy.firstChild, offset);
        range.setEnd(copy.firstChild, offset + 1);
        const glyph = range.getBoundingClientRect();
        copy.remove();
        const view = scroller.getBoundingClientRect();
        const isInView =
            glyph.top >= view.top && glyph.bottom <= view.bottom && glyph.left >= 0 && glyph.right <= innerWidth;
        return isInView ? { x: Math.round(glyph.left) + 1, y: Math.round(glyph.top + glyph.height / 2) } : null;
    }, text);
}

export async function expectInView(app, text) {
    await expect.poll(() => locateText(app, text)).not.toBeNull();
    return locateText(app, text);
}

export const expectTextAt = (app, text, point) => expect.poll(() => locateText(app, text)).toEqual(point);

export async function tapBefore(app, text) {
    const { x, y } = await expectInView(app, text);
    await app.page.mouse.click(x, y);
}

export async function goToLine(app, lineNumber) {
    await app.choose('More', 'Go to');
    await app.field('Line number').fill(String(lineNumber));
    await app.field('Line number').press('Enter');
    await expect(app.field('Line number')).toBeHidden();
}

export function scrollBy(app, distance) {
    return app.page.getByTestId('note-scroll').evaluate((scroller, top) => {
        scroller.scrollBy({ top });
        // react-native-web reports the final offset 100 ms after a scroll.
        return new Promise((resolve) => setTimeout(resolve, 150));
    }, distance);
}
