import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { UserFacingError } from '../../../core/errors.js';
import { readAddress } from '../../../core/sync/address.js';
import { createSyncKey, readSyncKey } from '../../../core/sync/sync_key.js';
import { createHttpCloud } from '../../../core/sync/transport.js';
import { nodeCrypto as crypto } from '../../support/device.js';
import { FakeClock } from '../../support/fake_clock.js';
import { ADDRESS } from '../../support/fleet.js';
import { runs } from '../../support/random.js';

const assertUserFacing = (error) => assert.ok(error instanceof UserFacingError, error);
const remoteOn = (fetch, clock = new FakeClock()) =>
    createHttpCloud({ fetch, clock, crypto }).connect(ADDRESS, 'token', { seen: 0 });
const anyRecord = () => ({ id: randomUUID(), deleted: false, payload: 'AAAA' });

test('a sync key reads the same however it is typed, and any one wrong letter is a typo', async () => {
    const key = await createSyncKey(crypto);
    const sloppy = ` ${key.toLowerCase().replace('-', ' – ').replace('-', '\r\n').replaceAll('0', 'o').replaceAll('1', 'l')}\u200B`;
    assert.equal((await readSyncKey(crypto, sloppy)).secret, (await readSyncKey(crypto, key)).secret);
    for (const [at, letter] of [...key].entries()) {
        await assert.rejects(
            readSyncKey(crypto, key.slice(0, at) + (letter === 'Z' ? 'Y' : 'Z') + key.slice(at + 1)),
            /typo/,
        );
    }
    const junk = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ minLength: 32, maxLength: 32 }));
    await fc.assert(
        fc.asyncProperty(junk, (typed) => assert.rejects(readSyncKey(crypto, typed), { code: 'key' })),
        runs(500),
    );
});

test('an address is forgiven its spaces, slash and scheme, but not plain http to the world', () => {
    assert.equal(readAddress(' Notes.Example. com/ \n'), 'https://notes.example.com');
    assert.equal(readAddress('HTTPS://example.com/sync//'), 'https://example.com/sync');
    assert.equal(readAddress('localhost:8787'), 'http://localhost:8787');
    assert.equal(readAddress('192.168.1.20:8787/'), 'http://192.168.1.20:8787');
    for (const typed of [
        '',
        'http://example.com',
        'http://10.0.0.1.example.com',
        'ftp://example.com',
        'my server',
        'a:b@example.com',
    ]) {
        assert.throws(() => readAddress(typed), { code: 'address' });
    }
});

test('any reply gives a value or a user-facing error', async () => {
    const junk = fc.jsonValue({ maxDepth: 2 });
    const nearly = fc.record(
        {
            records: fc.array(junk),
            revision: fc.oneof(junk, fc.nat()),
            deferred: fc.array(junk),
            more: junk,
            results: fc.array(junk),
            record: junk,
            refused: junk,
        },
        { requiredKeys: [] },
    );
    const body = fc.oneof(fc.string(), fc.json(), nearly.map(JSON.stringify));
    const property = fc.asyncProperty(
        fc.constantFrom(200, 200, 400, 401, 409, 413, 500, 507),
        body,
        async (status, text) => {
            const remote = remoteOn(async () => new Response(text, { status }));
            const isOutcome = ({ revision, conflict }) => assert.ok(conflict || Number.isInteger(revision));
            await remote.pull(0).then(isOutcome, assertUserFacing);
            await remote.push(anyRecord(), 0).then(isOutcome, assertUserFacing);
            await Promise.all([1, 2, 3].map(() => remote.push(anyRecord(), 0).then(isOutcome, assertUserFacing)));
        },
    );
    await fc.assert(property, runs(500));
});
