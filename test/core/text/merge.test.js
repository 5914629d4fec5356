import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { mergeNoteTexts } from '../../../core/kinds/merge.js';
import { mergeTexts } from '../../../core/text/merge.js';
import { assertMerge } from '../../support/merges.js';
import { seeded } from '../../support/random.js';

const MODEL_LABELLED_CASES = JSON.parse(readFileSync(new URL('../../fixtures/merge_cases.json', import.meta.url)));

for (const { name, kind, input, expected } of MODEL_LABELLED_CASES) {
    test(`merge case: ${name}`, () => assert.equal(mergeNoteTexts(kind, input).text, expected));
}

// Rows are [name, base, local, remote, expected]. A "|" stands for a newline.
const CLEAN_MERGES = [
    ['edits to adjacent lines both apply', 'a 1|b 1', 'a 2|b 1', 'a 1|b 2', 'a 2|b 2'],
    ['an edit that both made counts once', 'a 1|b', 'a 2|b|c', 'a 2|b', 'a 2|b|c'],
    ['a word that both changed counts once', 'a b c d e', 'a X c d Y', 'a X c d e', 'a X c d Y'],
    ['lines added at one point are all kept, remote first', 'a|z', 'a|L|z', 'a|R|z', 'a|R|L|z'],
    ['a line that both added counts once', 'a', 'a|both|L', 'a|both|R', 'a|both|R|L'],
    ['a line that both added beside a deletion counts once', 'a|b|c', 'a|new|c', 'a|b|new|c', 'a|new|c'],
    ['added paragraphs keep their blank lines', 'a', 'a||L', 'a||R', 'a||R||L'],
    ['added functions keep their braces', 'x', 'x|l() {|}', 'x|r() {|}', 'x|r() {|}|l() {|}'],
    ['both write in an empty note', '', 'L', 'R', 'R|L'],
    ['both write on the empty last line', 'a|', 'a|L', 'a|R', 'a|R|L'],
    ['a final newline stays last', 'a|', 'a|L|', 'a|R|', 'a|R|L|'],
    [
        'both continue a paragraph',
        'It rained.',
        'It rained. We left.',
        'It rained. I ran.',
        'It rained. I ran. We left.',
    ],
    ['both continue after a trailing space', 'Rain. ', 'Rain. We left.', 'Rain. I ran.', 'Rain. I ran. We left.'],
    ['one continuation extends the other', 'Rain.', 'Rain. We left early', 'Rain. We le', 'Rain. We left early'],
    ['an edit follows a moved line', 'a 1|b|c', 'b|c|a 1', 'a 2|b|c', 'b|c|a 2'],
    ['a deletion follows a moved line', 'a|b|c', 'b|c|a', 'b|c', 'b|c'],
    ['a line that both moved appears once', 'a|b|c|d|e', 'b|c|a|d|e', 'b|c|d|e|a', 'b|c|d|e|a'],
    ['moves of different lines both apply', 'a|b|c|d|e|f|g', 'b|c|a|d|e|f|g', 'a|b|c|d|g|e|f', 'b|c|a|d|g|e|f'],
    ['an insertion follows its moved block', 'a|b|c|d|e', 'c|d|e|a|b', 'a|new|b|c|d|e', 'c|d|e|a|new|b'],
    ['an insertion stays when one neighbour moves', 'a|b|c|d', 'c|a|b|d', 'a|b|c|new|d', 'c|a|b|new|d'],
    ['an insertion stays above a rewritten line', 'a|old|z', 'a|new|old|z', 'a|rewritten|z', 'a|new|rewritten|z'],
    ['a word and its punctuation merge separately', 'it was warm.', 'it was hot.', 'it was warm!', 'it was hot!'],
    ['Chinese merges by character', '今天天气很好', '明天天气很好', '今天天气很冷', '明天天气很冷'],
];

const OVERLAPPING_MERGES = [
    ['one word changed twice', 'a|at noon|z', 'a|at one|z', 'a|at two|z', 'a|at two|at one|z'],
    ['one line rewritten twice', 'a|noon|z', 'a|first|z', 'a|second|z', 'a|second|first|z'],
    ['an edit against a deletion', 'a|pin 1111|z', 'a|z', 'a|pin 2222|z', 'a|pin 2222|z'],
    ['different words at one point', 'buy milk', 'buy oat milk', 'buy soy milk', 'buy soy milk|buy oat milk'],
    ['two halves of one time', 'at 10:30', 'at 11:30', 'at 10:45', 'at 10:45|at 11:30'],
    ['two parts of one emoji', 'hi 👋🏽', 'hi 👍🏽', 'hi 👋🏿', 'hi 👋🏿|hi 👍🏽'],
    ['an unknown base', null, 'a|L|z', 'a|R|z', 'a|R|L|z'],
    ['an unknown base and another order', null, 'c|a|b|L', 'a|b|c', 'a|b|c|L'],
];

for (const [name, ...row] of CLEAN_MERGES) test(name, () => assertMerge('draft', row, { hasOverlap: false }));
for (const [name, ...row] of OVERLAPPING_MERGES)
    test(`overlap: ${name}`, () => assertMerge('draft', row, { hasOverlap: true }));

function createLines(lineCount) {
    const random = seeded(lineCount);
    return Array.from({ length: lineCount }, (_, index) => `${random.below(1e9).toString(36)} line ${index}`);
}

function assertLinesMerge({ base, local, remote }, expected) {
    const merged = mergeTexts({ base: base.join('\n'), local: local.join('\n'), remote: remote.join('\n') });
    assert.deepEqual(merged, { text: expected.join('\n'), hasOverlap: false });
}

for (const lineCount of [1000, 50_000]) {
    test(`lines deleted on one side stay deleted after a Sort of ${lineCount} on the other`, () => {
        const base = createLines(lineCount);
        const remaining = base.filter((_, index) => index % 7 !== 0);
        assertLinesMerge({ base, local: base.toSorted(), remote: remaining }, remaining.toSorted());
        assertLinesMerge({ base, local: remaining, remote: base.toSorted() }, remaining.toSorted());
    });
}

test('a text that both sides sorted stays sorted', () => {
    const base = createLines(1000);
    const local = base.slice(100).toSorted();
    const remote = base.slice(0, -100).toSorted();
    assertLinesMerge({ base, local, remote }, base.slice(100, -100).toSorted());
});

test('scattered edits merge in an 800 KB paragraph that has no unique word', () => {
    const random = seeded(8);
    const words = Array.from({ length: 160_000 }, () => `w${100 + random.below(50)}`);
    const editWords = (...offsets) =>
        words.map((word, index) => (offsets.includes(index % 1000) ? `edit${index}` : word)).join(' ');
    const merged = mergeTexts({ base: editWords(), local: editWords(100), remote: editWords(600) });
    assert.deepEqual(merged, { text: editWords(100, 600), hasOverlap: false });
});
