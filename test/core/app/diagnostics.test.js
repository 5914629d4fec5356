import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Diagnostics } from '../../../core/diagnostics.js';
import { UserFacingError } from '../../../core/errors.js';
import { FakeClock } from '../../support/fake_clock.js';

function recordErrors(...errors) {
    const diagnostics = new Diagnostics(new FakeClock());
    for (const error of errors) diagnostics.recordError('note.save', error);
    return diagnostics;
}

const reportErrors = (...errors) => recordErrors(...errors).formatReport('Bareleaf');
const createError = (message, properties) => Object.assign(new Error(message), properties);

test('an entry has the time, source, type, known phrase and stack', () => {
    function createTypeError() {
        return new TypeError('note.body is not a function');
    }
    const [, heading, firstFrame] = reportErrors(createTypeError()).split('\n');
    assert.equal(heading, '2027-01-07T12:00:00.000Z note.save: TypeError "is not a function"');
    assert.match(firstFrame, /^ {4}at createTypeError \d+:\d+$/);
});

test('an entry includes the code and the cause', () => {
    const error = new UserFacingError('storage', 'Couldn’t save.', { cause: new Error('database or disk is full') });
    assert.match(reportErrors(error), /UserFacingError \[storage\][^]*caused by Error "database or disk is full"/);
});

test('Hermes bytecode frames keep their offsets and lose their paths', () => {
    const stack = 'Error: failed\n    at save (address at /var/App/main.jsbundle:1:5120)\n    at apply (native)';
    assert.deepEqual(recordErrors(createError('failed', { stack })).entries[0].frames, ['save 1:5120', 'apply native']);
});

const LEAKING_ERRORS = {
    'a message': new SyntaxError('Unexpected token in "pelican"'),
    'a message that looks like a stack': new Error('text\n    at pelican (note.js:1:2)'),
    'a stack whose message was shortened': createError('text', {
        stack: 'Error: text\npelican\n    at save (a.js:1:2)',
    }),
    'a cause': new Error('failed', { cause: new Error('pelican') }),
    'a cause that is a server reply': new Error('failed', { cause: { body: 'pelican' } }),
    'a name': createError('failed', { name: 'pelican' }),
    'a code that is a sentence': createError('failed', { code: 'No note called pelican' }),
    'a thrown string': 'pelican',
};
for (const [location, error] of Object.entries(LEAKING_ERRORS)) {
    test(`text in ${location} is not recorded`, () => {
        assert.doesNotMatch(JSON.stringify(recordErrors(error).entries), /pelican/);
    });
}

test('a circular cause is cut off', () => {
    const error = new Error('failed');
    error.cause = error;
    assert.equal(reportErrors(error).match(/caused by/g).length, 3);
});

test('a repeated error is counted in one entry', () => {
    const error = new Error('failed');
    assert.deepEqual(
        recordErrors(error, error, error).entries.map(({ count }) => count),
        [3],
    );
});

test('only the latest 50 entries are kept', () => {
    const { entries } = recordErrors(...Array.from({ length: 60 }, (_, code) => createError('failed', { code })));
    assert.deepEqual([entries.length, entries[0].code], [50, 10]);
});
