import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { MAX_SINGLE_FIELD_LENGTH } from '../../../core/editor/window_bounds.js';
import { applyChange, caretAt } from '../../../core/text/change.js';
import { createNumberedLines } from '../../support/numbered_lines.js';
import { runs } from '../../support/random.js';
import { SimulatedField } from '../../support/simulated_field.js';

const LONG_TEXT = createNumberedLines(7000);
const TEXTS = {
    lines: LONG_TEXT,
    paragraph: LONG_TEXT.replaceAll('\n', ' '),
    repeatedLine: 'same\n'.repeat(14_000),
    repeatedLetter: 'a'.repeat(70_000),
    nearThreshold: LONG_TEXT.slice(0, MAX_SINGLE_FIELD_LENGTH - 5),
    short: createNumberedLines(20),
};
const PASTED_TEXT = createNumberedLines(900).toUpperCase();
const MAX_UNDELIVERED_EDITS = 4;

/** Compares outside the assertion, because a failure would otherwise print both long texts. */
const assertSameText = (actual, expected) => assert.ok(actual === expected, 'the texts differ');

const editArbitrary = fc.constantFrom(
    { insert: 'a' },
    { insert: ' ' },
    { insert: '\n' },
    { insert: '', before: 1 },
    { insert: '', before: 10 },
    { insert: '', after: 10 },
    { insert: '日本', before: 2 },
    'paste',
);
const deliveryArbitrary = fc.array(fc.constantFrom('write', 'oldestEvent', 'oldestEvent', 'secondEvent'), {
    maxLength: 4,
});
const burstArbitrary = fc.record({
    tapOffset: fc.option(fc.constantFrom(0, 1, 60, 230, 700, -1, -2, -60, -230)),
    edits: fc.array(fc.record({ edit: editArbitrary, repeatCount: fc.integer({ min: 1, max: 25 }) }), { maxLength: 6 }),
    deliveries: fc.array(deliveryArbitrary, { minLength: 1, maxLength: 7 }),
});

function deliver(field, step) {
    if (step === 'write' && field.writes.length > 0) field.deliverWrite();
    if (step === 'oldestEvent' && field.events.length > 0) field.deliverEvent();
    // An event may overtake a change, but two selections of one text carry nothing that could order them.
    if (step === 'secondEvent' && field.events.length > 1 && field.events[0].type === 'change') field.deliverEvent(1);
}

/** Plays `bursts` on `field` and on a plain string, and returns the string's `{ text, caret }`. */
async function playBursts(field, bursts) {
    let { text } = field.note;
    let caret = field.note.selection.end;
    for (const { tapOffset, edits, deliveries } of bursts) {
        if (tapOffset !== null) {
            const { length } = field.text;
            const offset = Math.max(0, Math.min(length, tapOffset < 0 ? length + 1 + tapOffset : tapOffset));
            caret += offset - field.selection.end;
            field.select(caretAt(offset));
            await field.settle();
        }
        const keys = edits.flatMap(({ edit, repeatCount }) =>
            edit === 'paste' ? [{ insert: PASTED_TEXT }] : Array(repeatCount).fill(edit),
        );
        for (const [index, { insert, before = 0, after = 0 }] of keys.entries()) {
            const from = Math.max(0, caret - before);
            text = applyChange(text, { from, to: caret + after, insert });
            caret = from + insert.length;
            // Keys follow a paste at any speed, but one event never spans two pastes.
            if (insert === PASTED_TEXT) while (field.events.length > 0) field.deliverEvent();
            field.edit(insert, { before, after });
            for (const step of deliveries[index % deliveries.length]) deliver(field, step);
            if (index % MAX_UNDELIVERED_EDITS === MAX_UNDELIVERED_EDITS - 1) field.deliverAll();
        }
        await field.settle();
    }
    return { text, caret };
}

for (const platform of ['ios', 'android']) {
    describe(`on ${platform}`, () => {
        const openField = (text, caret = text.length, flags = {}) =>
            new SimulatedField(platform, text, { caret, flags });

        function typeKeys(field, keys) {
            for (const key of keys) {
                field.edit(key);
                field.deliverAll();
            }
        }

        test('edits match a plain string, with events late and out of order', async () => {
            const property = fc.asyncProperty(
                fc.constantFrom(...Object.keys(TEXTS)),
                fc.nat(),
                fc.array(burstArbitrary, { maxLength: 5 }),
                async (textName, caretSeed, bursts) => {
                    const field = openField(TEXTS[textName], caretSeed % (TEXTS[textName].length + 1));
                    const expected = await playBursts(field, bursts);
                    assertSameText(field.note.text, expected.text);
                    assert.deepEqual(field.note.selection, caretAt(expected.caret));
                    assert.ok(expected.text.startsWith(field.text, expected.caret - field.selection.end));
                },
            );
            await fc.assert(property, runs(150));
        });

        test('a note at the threshold is one field', () => {
            const text = LONG_TEXT.slice(0, MAX_SINGLE_FIELD_LENGTH);
            assertSameText(openField(text, 100).text, text);
        });

        test('ordinary typing writes nothing to the field', () => {
            const field = openField('one');
            for (const key of ' two\nthree') {
                field.edit(key);
                while (field.events.length > 0) field.deliverEvent();
            }
            assert.deepEqual([field.note.text, field.writes], ['one two\nthree', []]);
        });

        test('a key that overtakes a list’s new box lands after the box', async () => {
            const field = openField('- [ ] a', 7, { kind: 'list' });
            field.edit('\n');
            field.deliverEvent();
            field.edit('b');
            field.edit('c');
            await field.settle();
            assert.deepEqual([field.note.text, field.text], ['- [ ] a\n- [ ] bc', '- [ ] a\n- [ ] bc']);
        });

        test('a key that overtakes a remote change keeps both', async () => {
            const field = openField('one two');
            field.applyRemoteText('zero one two');
            field.edit('!');
            await field.settle();
            assert.equal(field.note.text, 'zero one two!');
        });

        test('a key that overtakes a jump lands where it was typed', async () => {
            const field = openField(LONG_TEXT, 0);
            field.note.revealSelection(caretAt(60_000));
            field.edit('!');
            await field.settle();
            assertSameText(field.note.text, `!${LONG_TEXT}`);
        });

        test('the same long text pasted twice arrives twice', async () => {
            const field = openField(LONG_TEXT, 0);
            typeKeys(field, [PASTED_TEXT, PASTED_TEXT]);
            await field.settle();
            assertSameText(field.note.text, PASTED_TEXT + PASTED_TEXT + LONG_TEXT);
        });

        test('a composition that crosses the threshold is not cut, even by a pause', async () => {
            const field = openField(LONG_TEXT.slice(0, MAX_SINGLE_FIELD_LENGTH - 1), 20_000);
            typeKeys(field, 'にほんご');
            await field.settle();
            assert.equal(field.rewriteCount, 0);
        });

        test('past the threshold, the field shrinks around the caret once the word ends', () => {
            const field = openField(LONG_TEXT.slice(0, MAX_SINGLE_FIELD_LENGTH), 20_000);
            typeKeys(field, 'word ');
            assert.ok(field.text.length < 5000);
            assert.ok(field.text.slice(0, field.selection.end).endsWith('word '));
        });

        test('a composition that begins near the window’s edge is not cut', async () => {
            const field = openField(TEXTS.repeatedLetter, 30_000);
            field.select(caretAt(201));
            await field.settle();
            field.edit('', { before: 5 });
            typeKeys(field, 'にほん');
            field.edit('', { before: 1 });
            await field.settle();
            assert.equal(field.rewriteCount, 0);
        });

        test('a refused edit is taken back out of the field', () => {
            const field = openField('final', 5, { readOnly: true });
            field.edit('!');
            assert.throws(() => field.deliverEvent(), { code: 'read-only' });
            field.deliverAll();
            assert.equal(field.text, 'final');
        });

        describe('the system’s Select all in a long note', () => {
            async function selectAll() {
                const field = openField(LONG_TEXT, 30_000);
                field.select({ start: 0, end: field.text.length });
                await field.settle();
                return field;
            }

            test('selects the whole note', async () => {
                assert.deepEqual((await selectAll()).note.selection, { start: 0, end: LONG_TEXT.length });
            });

            test('leaves the system’s Cut no partial text to take', async () => {
                const { selection } = await selectAll();
                assert.equal(selection.start, selection.end);
            });

            test('is replaced by the next key', async () => {
                const field = await selectAll();
                typeKeys(field, 'xy');
                assert.deepEqual([field.note.text, field.text], ['xy', 'xy']);
            });
        });
    });
}
