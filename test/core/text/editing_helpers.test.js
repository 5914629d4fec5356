import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { applyChange, caretAt, findChange } from '../../../core/text/change.js';
import { combine, compareLines, foldUnchanged } from '../../../core/text/compare.js';
import { findMatches, replaceMatches, rowStarts } from '../../../core/text/find.js';
import { fold, matchedLine } from '../../../core/text/fold.js';
import { measure, remeasure } from '../../../core/text/measure.js';
import { insertSpoken } from '../../../core/text/spoken.js';
import { runs } from '../../support/random.js';
import { awkwardText } from '../../support/texts.js';

test('a found change rebuilds the text, splits no character, and recounts exactly', () => {
    const property = fc.property(awkwardText, awkwardText, awkwardText, (shared, first, second) => {
        const [before, after] = [shared + first + shared, shared + second + shared];
        fc.pre(before !== after);
        const change = findChange(before, after);
        assert.equal(applyChange(before, change), after);
        assert.ok(change.insert.isWellFormed());
        assert.deepEqual(remeasure(measure(before), before, change), measure(after));
        assert.equal(measure(after).bytes, Buffer.byteLength(after));
    });
    fc.assert(property, runs(1000));
});

test('the caret settles where a repeated letter went', () => {
    assert.deepEqual(findChange('aaa', 'aaaa', { start: Infinity, end: 2 }), { from: 1, to: 1, insert: 'a' });
});

test('Find is literal and ignores case, and so is a replacement', () => {
    assert.deepEqual(findMatches('İ a.c A.C abc', 'a.c'), [2, 6]);
    assert.equal(replaceMatches('(x) (X)', '(x)', '$&$1'), '$&$1 $&$1');
    assert.throws(() => replaceMatches('a'.repeat(100_000), 'a', 'b'.repeat(10_000)), { message: 'Note is too large' });
});

test('long lines are broken into rows at spaces, never inside a character', () => {
    assert.deepEqual(rowStarts('aaaa bbbb cc\n\nd', 6), [0, 5, 10, 13, 14]);
    assert.deepEqual(rowStarts('a😀😀😀', 4), [0, 3]);
});

test('the matched line is the original one, cut to show the match', () => {
    const lineWith = (text, query) => matchedLine(text, fold(text), fold(text).indexOf(query));
    assert.equal(lineWith('Straße\n  Große Tür \nend', 'tür'), 'Große Tür');
    assert.match(lineWith(`${'ß'.repeat(500)} needle`, 'needle'), /^…ß{9,10} needle$/);
});

test('changes are signed, long unchanged stretches fold, and unrelated megabytes give up', () => {
    assert.deepEqual(
        compareLines('a\nb', 'a\nc').map(({ sign, line }) => sign + line),
        [' a', '-b', '+c'],
    );
    const lines = (word, count) => Array.from({ length: count }, (_, index) => `${word} ${index}`).join('\n');
    assert.deepEqual(foldUnchanged(compareLines(lines('a', 20), lines('a', 21)))[3], { folded: 14 });
    assert.equal(compareLines(lines('left', 100_000), lines('right', 100_000)), null);
});

test('Combine both keeps each side’s work, and both where they overlap', () => {
    assert.equal(combine('a\nb\nc', 'A\nb\nc', 'a\nb'), 'A\nb');
    assert.equal(combine('kiln', 'kiln\nsweep', 'kiln\nglaze'), 'kiln\nsweep\nglaze');
    assert.equal(combine('x', 'one', 'two'), 'one\ntwo');
    assert.equal(combine('a', 'a\nsame', 'a\nsame\nmore'), 'a\nsame\nmore');
    assert.equal(combine(null, 'a\nb', 'a\nc'), 'a\nb\nc');
    const property = fc.property(awkwardText, awkwardText, awkwardText, (base, first, second) => {
        const known = new Set(`${base}\n${combine(base, first, second)}`.split('\n'));
        assert.ok(`${first}\n${second}`.split('\n').every((line) => known.has(line)));
    });
    fc.assert(property, runs(500));
});

test('dictated words are spaced from their neighbours', () => {
    const speak = (text, at, words) => applyChange(text, insertSpoken(text, caretAt(at), words));
    assert.equal(speak('buymilk', 3, 'oat'), 'buy oat milk');
    assert.equal(speak('buy .', 4, 'oats'), 'buy oats.');
    assert.equal(speak('今日は', 3, '雨です'), '今日は雨です');
});
