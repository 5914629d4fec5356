// `npm run assets`: draws the icons from assets/leaf.svg, and makes the font.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import subsetFont from 'subset-font';
import { launchOptions } from './chromium.js';

const FONT_PACKAGE = 'node_modules/@expo-google-fonts/jetbrains-mono';

// iOS can't turn ligatures off, so the font goes without the features that make them.
const font = await readFile(`${FONT_PACKAGE}/400Regular/JetBrainsMono_400Regular.ttf`);
const options = { targetFormat: 'sfnt', keepAllGlyphs: true, keepFeatures: ['ccmp', 'mark', 'mkmk', 'locl'] };
await writeFile('assets/fonts/jetbrains_mono_plain.ttf', await subsetFont(font, undefined, options));
await copyFile(`${FONT_PACKAGE}/LICENSE_FONT`, 'assets/fonts/OFL.txt');

const leaf = await readFile('assets/leaf.svg', 'utf8');
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, width, background] of [
    ['icon', 760, '#0A0A0A'],
    ['adaptive_icon', 540, 'transparent'],
    ['splash', 900, 'transparent'],
]) {
    const centred = `margin:0;height:100vh;display:grid;place-items:center;background:${background}`;
    await page.setContent(`<body style="${centred}"><div style="width:${width}px">${leaf}</div></body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'transparent' });
}

// Expo would otherwise generate a favicon on demand, and keeps an empty one in its cache if it is killed meanwhile.
await page.setViewportSize({ width: 48, height: 48 });
await page.setContent(`<body style="margin:0;overflow:hidden">${leaf}</body>`);
await writeFile('dev/public/favicon.ico', await page.screenshot({ omitBackground: true }));
await browser.close();
