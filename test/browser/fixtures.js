import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../support/database.js';
import { serveWebBuild } from '../support/static_site.js';
import { App } from './app.js';

const forTheWorker = (start) => [
    async ({ browserName: _ }, provide) => {
        const started = await start();
        await provide(started);
        await started.stop();
    },
    { scope: 'worker' },
];

/** Opens the app, and fails the test if the page throws. */
async function withApp(page, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await page.goto('/');
    const app = new App(page);
    await app.button('Settings').waitFor();
    await provide(app);
    expect(errors).toEqual([]);
}

export const test = base.extend({
    site: forTheWorker(serveWebBuild),
    server: forTheWorker(startTestServer),
    baseURL: ({ site }, provide) => provide(site.url),
    app: ({ page }, provide) => withApp(page, provide),
    tablet: async ({ browser }, provide) => {
        const context = await browser.newContext();
        await withApp(await context.newPage(), provide);
        await context.close();
    },
});

export { expect };
