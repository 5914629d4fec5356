import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { applyChange, caretAt, findChange } from '../../../core/text/change.js';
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

test('dictated words are spaced from their neighbours', () => {
    const speak = (text, at, words) => applyChange(text, insertSpoken(text, caretAt(at), words));
    assert.equal(speak('buymilk', 3, 'oat'), 'buy oat milk');
    assert.equal(speak('buy .', 4, 'oats'), 'buy oats.');
    assert.equal(speak('今日は', 3, '雨です'), '今日は雨です');
});
