import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSetupCode, formatSetupCode } from '../../../core/sync/setup_code.js';

const address = 'https://my-home.example.com/sync';
const syncKey = '7K3M-A9QZ-0B1C-XY2D-EF4G-H5JN-P6RS-T8VW';
const code = formatSetupCode(address, syncKey);

const PASTES = {
    'as copied': code,
    'inside a message': `[09/01, 10:15] Sam: here you go!\n${code}.\nSee https://example.org for more`,
    'in quotes': `“${code}”`,
    'in bold markup': `*${code}*`,
    'with direction marks': `\u200E${address}\u200E\u00A0\u2068${syncKey}\u2069`,
    'with chat link markup': `<${address}|my-home.example.com> ${syncKey}`,
    'with a Markdown link': `[${address}](${address}) ${syncKey}`,
    'wrapped and quoted by a mail client': `> ${code.replace('-XY2D', '-\r\n> XY2D')}`,
    'with en dashes': `${address} ${syncKey.replaceAll('-', '–')}`,
    'written by hand, key first': `Key: ${syncKey}, server: ${address}.`,
    'after the field’s earlier address': `http://localhost:8787${code}`,
    'before the field’s earlier address': `${code}http://localhost:8787`,
    'after the field’s earlier key': `${'AAAA-'.repeat(7)}AAAA${code}`,
};

for (const [name, pasted] of Object.entries(PASTES)) {
    test(`a set-up code is found ${name}`, () => assert.deepEqual(findSetupCode(pasted), { address, syncKey }));
}

test('a code keeps an address with a port, with brackets or without a scheme', () => {
    for (const expected of ['http://192.168.1.20:8787', 'http://[fd12::1]:8787', 'notes.example.com']) {
        assert.equal(findSetupCode(formatSetupCode(expected, syncKey)).address, expected);
    }
});

test('a key alone has no address', () => {
    assert.deepEqual(findSetupCode(`my key is ${syncKey}`), { address: null, syncKey });
});

test('an address or a partial key is no code', () => {
    for (const text of [
        '',
        address,
        syncKey.slice(0, -1),
        `https://${syncKey}.example.com`,
        `${syncKey}.example.com`,
    ]) {
        assert.equal(findSetupCode(text), null);
    }
});
