import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { diffLines, foldUnchangedLines, markChangedWords } from '../../../core/text/diff.js';
import { summariseChanges } from '../../../core/text/diff_summary.js';
import { runs, seeded } from '../../support/random.js';
import { awkwardText } from '../../support/texts.js';

const formatSegment = ({ text, isChanged }) => (isChanged ? `«${text}»` : text);
const formatDiff = (before, after) =>
    diffLines(before, after).map((row) => row.sign + markChangedWords(row).map(formatSegment).join(''));

function assertRowsRebuildTexts(before, after) {
    const rows = diffLines(before, after);
    const rebuildLine = (row) => markChangedWords(row).reduce((line, { text }) => line + text, '');
    const rebuildText = (skippedSign) =>
        rows
            .filter((row) => row.sign !== skippedSign)
            .map(rebuildLine)
            .join('\n');
    assert.equal(rebuildText('+'), before);
    assert.equal(rebuildText('-'), after);
}

test('the changed words of an edited line are marked', () => {
    assert.deepEqual(formatDiff('Title\nThe cat sat down.', 'Title\nNew line\nThe dog lay down.'), [
        ' Title',
        '-The «cat sat» down.',
        '+New line',
        '+The «dog lay» down.',
    ]);
});

test('a moved line has no marked words', () => {
    assert.deepEqual(formatDiff('a\nb\nc', 'b\nc\na'), ['-a', ' b', ' c', '+a']);
});

test('the rows rebuild both texts', () => {
    fc.assert(fc.property(awkwardText, awkwardText, assertRowsRebuildTexts), runs(500));
});

test('a sorted 1 MB text has a diff', () => {
    const random = seeded(3);
    const lines = Array.from({ length: 70_000 }, () => `item ${random.below(1e9)}`);
    assertRowsRebuildTexts(lines.join('\n'), lines.toSorted().join('\n'));
});

test('deletions among lines that all repeat are shown as deletions only', () => {
    const random = seeded(4);
    const lines = Array.from({ length: 20_000 }, () => random.pick(['yes', 'no', 'maybe']));
    const rows = diffLines(lines.join('\n'), lines.filter((_, index) => index % 200 !== 0).join('\n'));
    assert.equal(rows.map((row) => row.sign.trim()).join(''), '-'.repeat(100));
});

test('a long unchanged run folds to three lines at each end', () => {
    const middle = Array.from({ length: 20 }, (_, index) => index).join('\n');
    const rows = foldUnchangedLines(diffLines(`old\n${middle}`, `${middle}\nnew`));
    assert.deepEqual(
        rows.map((row) => row.foldedLineCount ?? row.line),
        ['old', '0', '1', '2', 14, '17', '18', '19', 'new'],
    );
});

// Rows are [name, before, after, addedWordCount, removedWordCount, firstChangedLine].
const SUMMARIES = [
    ['equal texts', 'a b', 'a b', 0, 0, ''],
    ['an edited word', 'Title\nThe cat sat', 'Title\nThe cart sat', 1, 1, 'The cart sat'],
    ['an added paragraph', 'Title', 'Title\n\n  Two words', 2, 0, 'Two words'],
    ['a removed line', 'a\nlocker 4471\nz', 'a\nz', 0, 2, 'locker 4471'],
    ['edits far apart', 'a one\nsame\nz', 'a two\nsame\nz too', 2, 1, 'a two'],
    ['a Sort', 'pear\napple', 'apple\npear', 0, 0, 'apple'],
    ['Chinese characters', '今天', '今天很好', 2, 0, '今天很好'],
];

for (const [name, before, after, addedWordCount, removedWordCount, firstChangedLine] of SUMMARIES) {
    test(`summary of ${name}`, () => {
        assert.deepEqual(summariseChanges(before, after), { addedWordCount, removedWordCount, firstChangedLine });
    });
}
