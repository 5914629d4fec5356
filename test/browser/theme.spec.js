import { expect, test } from './fixtures.js';

const INK = { dark: 'rgb(224, 224, 224)', light: 'rgb(33, 33, 33)' };

const expectTheme = (app, scheme) => expect(app.control('heading', 'Settings')).toHaveCSS('color', INK[scheme]);

test.use({ colorScheme: 'light' });

test.beforeEach(async ({ app }) => {
    await app.press('Settings');
    await app.toggle('Follow system theme');
    await expectTheme(app, 'light');
});

test('the theme follows a change of the system’s', async ({ app, page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await expectTheme(app, 'dark');
});

test('choosing a theme stops following the system', async ({ app }) => {
    await app.toggle('Dark theme');
    await expectTheme(app, 'dark');
    await expect(app.control('switch', 'Follow system theme')).not.toBeChecked();
});
