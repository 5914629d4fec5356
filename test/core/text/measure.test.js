import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { applyChange } from '../../../core/text/change.js';
import { IDEOGRAPH, measure, remeasure } from '../../../core/text/measure.js';
import { runs } from '../../support/random.js';
import { awkwardText, rangeIn } from '../../support/texts.js';
import { listAllCharacters } from '../../support/unicode.js';

const ANY_IDEOGRAPH = new RegExp(`[${IDEOGRAPH}]`, 'gu');

function measureByDefinition(text) {
    const runsBetweenSpaces = text.replace(ANY_IDEOGRAPH, ' x ').split(/\s/);
    return {
        characters: [...text].length,
        lines: text.split('\n').length,
        words: runsBetweenSpaces.filter((run) => /[\p{L}\p{N}]/u.test(run)).length,
        bytes: Buffer.byteLength(text),
    };
}

const longText = fc.array(awkwardText, { maxLength: 12 }).map((texts) => texts.join(' one two, '));

test('the counts follow their definition', () => {
    const property = fc.property(longText, (text) => assert.deepEqual(measure(text), measureByDefinition(text)));
    fc.assert(property, runs(500));
});

test('every code point is counted by the definition, alone and inside a word', () => {
    const text = listAllCharacters()
        .map((character) => `${character} a${character}b `)
        .join('');
    assert.deepEqual(measure(text), measureByDefinition(text));
});

test('recounting after a change equals counting the result', () => {
    const property = fc.property(longText, fc.nat(), fc.nat(), awkwardText, (text, first, second, insert) => {
        const { start, end } = rangeIn(text, first, second);
        const change = { from: start, to: end, insert };
        assert.deepEqual(remeasure(measure(text), text, change), measure(applyChange(text, change)));
    });
    fc.assert(property, runs(1000));
});

test('a space in a long run of signs splits a word in two', () => {
    const text = `a${'-'.repeat(100)}b`;
    assert.equal(remeasure(measure(text), text, { from: 50, to: 50, insert: ' ' }).words, 2);
});
