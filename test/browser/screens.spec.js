import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures.js';
import { tour } from './tour.js';

const LAYOUTS = [
    { viewport: { width: 320, height: 568 }, preferences: { dark: false, fontSize: 24 } },
    { viewport: { width: 1024, height: 768 }, preferences: { dark: true, fontSize: 12 } },
];

/** Returns the accessible names of the controls that overflow the viewport horizontally. */
function findOverflowingControls(page) {
    return page.locator(':is(button, input, textarea, [role=tab]):not([inert] *)').evaluateAll((controls) =>
        controls
            .filter((control) => {
                const { left, right } = control.getBoundingClientRect();
                return left < -1 || right > innerWidth + 1;
            })
            .map((control) => control.ariaLabel ?? control.textContent),
    );
}

async function findSeriousViolations(page) {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const { viewport, preferences } of LAYOUTS) {
    test(`every screen is accessible at a width of ${viewport.width}`, async ({ app, page, server }) => {
        test.slow();
        await page.setViewportSize(viewport);
        await tour(app, { ...preferences, serverUrl: server.url }, async (screenName) => {
            expect.soft(await findSeriousViolations(page), screenName).toEqual([]);
            expect.soft(await findOverflowingControls(page), screenName).toEqual([]);
        });
    });
}

test('with sync off, no feature requests anything but the app’s own files', async ({ app, page, site, server }) => {
    const requestUrls = [];
    let urlsBeforeSync;
    page.on('request', (request) => requestUrls.push(request.url()));
    await tour(app, { dark: true, serverUrl: server.url }, (screenName) => {
        if (screenName === 'sync-setup') urlsBeforeSync = [...requestUrls];
    });
    expect(urlsBeforeSync.filter((url) => new URL(url).origin !== site.url)).toEqual([]);
});

test.describe('an open sheet', () => {
    test.beforeEach(async ({ app }) => {
        await app.tab('Journal');
        await app.button('Lock journal').press('Enter');
    });

    test('takes focus', async ({ app }) => {
        await expect(app.control('dialog', 'Lock your journal').locator(':focus')).toBeVisible();
    });

    test('hides the page from assistive technology', async ({ app }) => {
        await expect(app.button('Settings')).toHaveCount(0);
    });

    test('returns focus when dismissed', async ({ app, page }) => {
        await page.keyboard.press('Escape');
        await expect(app.button('Lock journal')).toBeFocused();
    });
});
