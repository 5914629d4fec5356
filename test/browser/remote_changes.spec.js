import { expect, test } from './fixtures.js';

const createItems = (prefix, count) =>
    Array.from({ length: count }, (_, index) => `- [ ] ${prefix} ${index}\n`).join('');

async function openOnBothDevices({ app, tablet, server }, text, kind) {
    await app.page.goto('/?keyboard');
    await app.start(text);
    await app.choose('Kind', kind);
    await app.press('Back');
    await tablet.syncWith(server.url, await app.syncWith(server.url));
    await app.rows.click();
    await tablet.rows.click();
}

test('the open item stays in view when another device adds items above it', async ({ app, tablet, server }) => {
    await openOnBothDevices({ app, tablet, server }, `Shop\n${createItems('old', 20)}`, 'List');
    await app.press('Edit old 8');
    await tablet.tab('Text');
    await tablet.editor.fill(`Shop\n${createItems('old', 20).replace('- [ ] old 7', `${createItems('new', 3)}$&`)}`);
    await expect(app.control('checkbox', 'new 2')).toBeVisible();
    await expect(app.field('Item text')).toBeInViewport({ ratio: 1 });
});

test('above the keyboard, the merge notice is one line until it is tapped', async ({
    app,
    tablet,
    server,
    context,
}) => {
    await openOnBothDevices({ app, tablet, server }, 'kiln', 'Draft');
    await context.setOffline(true);
    await app.editor.fill('kiln\nglaze');
    await app.hasStored('glaze');
    await tablet.editor.fill('kiln\nsweep');
    await tablet.page.waitForResponse((response) => response.request().method() === 'PUT');
    await context.setOffline(false);
    await app.sees('Merged from another device');
    await expect(app.button('Combine both')).toBeHidden();
    await app.words('Merged from another device').click();
    await expect(app.button('Combine both')).toBeVisible();
});
