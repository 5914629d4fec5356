import { formatSetupCode } from '../../core/sync/setup_code.js';
import { createSyncKey } from '../../core/sync/sync_key.js';
import { startTestServer } from '../support/database.js';
import { nodeCrypto } from '../support/device.js';
import { expect, test } from './fixtures.js';

const syncKey = await createSyncKey(nodeCrypto);

async function openSetupSheet(app) {
    await app.press('Settings');
    await app.toggle('Cloud sync');
    await app.sees(/Sync needs a Bareleaf server of your own/);
}

test.beforeEach(({ app }) => openSetupSheet(app));

test('a copied set-up code, pasted from a message as the address, joins the notebook', async ({
    app,
    tablet,
    server,
}) => {
    await app.field('Server address').fill(server.url);
    await app.press('Start syncing', 'Copy set-up code');
    await app.sees('Copied');
    const message = `Here it is:\n${await app.clipboard()}\nSent from my phone`;

    await openSetupSheet(tablet);
    await tablet.field('Server address').click();
    await tablet.paste(message);
    await tablet.press('Join');
    await tablet.sees('Synced');
});

test('a set-up code pasted as the key fills both fields', async ({ app, server }) => {
    await app.press('Join with a sync key');
    await app.paste(formatSetupCode(server.url, syncKey));
    await expect(app.field('Server address')).toHaveValue(server.url);
    await expect(app.field('Sync key')).toHaveValue(syncKey);
});

test('the key field shows the whole key on a narrow phone', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.press('Join with a sync key');
    await app.field('Sync key').fill(syncKey);
    const overflow = await app
        .field('Sync key')
        .evaluate((field) => [field.scrollWidth - field.clientWidth, field.scrollHeight - field.clientHeight]);
    expect(overflow).toEqual([0, 0]);
});

test('a wrong address is blamed, until it is edited', async ({ app, server }) => {
    await app.field('Server address').fill(formatSetupCode(`${server.url}/wrong`, syncKey));
    await app.press('Join');
    await app.sees(/no Bareleaf server at that address/);
    await app.field('Server address').fill(server.url);
    await expect(app.words(/no Bareleaf server at that address/)).toBeHidden();
});

test('a server at its notebook limit says so', async ({ app }) => {
    const fullServer = await startTestServer({ MAX_NOTEBOOKS: '0' });
    try {
        await app.field('Server address').fill(fullServer.url);
        await app.press('Start syncing');
        await app.sees(/takes no more notebooks/);
    } finally {
        await fullServer.stop();
    }
});
