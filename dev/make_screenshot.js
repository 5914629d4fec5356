// `npm run screenshot`: renders the README's picture from the web build and the demo notes.
import { chromium } from '@playwright/test';
import { App } from '../test/browser/app.js';
import { serveWebBuild } from '../test/support/static_site.js';
import { launchOptions } from './chromium.js';

const site = await serveWebBuild();
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: 360, height: 640 }, reducedMotion: 'reduce' });
const app = new App(page);
const imageTags = [];

async function captureScreen(readyLocator) {
    await readyLocator.waitFor();
    const png = await page.screenshot();
    imageTags.push(`<img style="border-radius:20px" src="data:image/png;base64,${png.toString('base64')}">`);
}

await page.goto(`${site.url}/?demo`);
await captureScreen(app.row('Groceries'));
await app.row('Groceries').click();
await captureScreen(app.button('Edit lemons'));
await app.press('Back');
await app.tab('Journal');
await app.press('Calendar');
await captureScreen(app.button('Previous month'));
await app.tab('Drafts');
await app.rows.first().click();
await app.press('Tools');
await captureScreen(app.button('Trim spaces'));

await page.setContent(`<main style="display:flex;gap:16px;width:max-content">${imageTags.join('')}</main>`);
await page.locator('main').screenshot({ path: 'docs/screens.png', omitBackground: true });
await browser.close();
site.stop();
