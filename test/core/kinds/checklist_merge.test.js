import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeNoteTexts } from '../../../core/kinds/merge.js';
import { assertMerge } from '../../support/merges.js';

test('all 210 ways in which two phones tick four items differently combine', () => {
    const writeList = (tickMask) =>
        ['milk', 'eggs', 'bread', 'tea']
            .map((words, index) => `- [${tickMask & (1 << index) ? 'x' : ' '}] ${words}`)
            .join('\n');
    const tickMasks = Array.from({ length: 15 }, (_, index) => index + 1);
    const pairs = tickMasks.flatMap((local) => tickMasks.filter((mask) => mask !== local).map((mask) => [local, mask]));
    assert.equal(pairs.length, 210);
    for (const [local, remote] of pairs) {
        const merged = mergeNoteTexts('list', {
            base: writeList(0),
            local: writeList(local),
            remote: writeList(remote),
        });
        assert.deepEqual(merged, { text: writeList(local | remote), hasOverlap: false });
    }
});

// Rows are [name, base, one side, the other side, expected]. A "|" stands for a newline.
const CLEAN_MERGES = [
    ['an untick and a tick both apply', '[x] a|[ ] b', '[ ] a|[ ] b', '[x] a|[x] b', '[ ] a|[x] b'],
    ['a tick follows a spelling correction', '[ ] brocoli', '[ ] broccoli', '[x] brocoli', '[x] broccoli'],
    ['a tick follows an indented item', '[ ] a|[ ] b', '[ ] a|  [ ] b', '[ ] a|[x] b', '[ ] a|  [x] b'],
    [
        'a tick follows an item that was moved and reworded',
        '[ ] milk|[ ] b|[ ] c',
        '[ ] b|[ ] c|[ ] oat milk',
        '[x] milk|[ ] b|[ ] c',
        '[ ] b|[ ] c|[x] oat milk',
    ],
    [
        'a rewording follows an item that was ticked and moved',
        '[ ] milk|[ ] b|[ ] c',
        '[ ] b|[ ] c|[x] milk',
        '[ ] oat milk|[ ] b|[ ] c',
        '[ ] b|[ ] c|[x] oat milk',
    ],
    [
        'equal items under different headings keep their own ticks',
        'Mon|[ ] run|Tue|[x] run|Wed|[ ] run',
        'Mon|[x] run|Tue|[ ] run|Wed|[ ] run',
        'Mon|[ ] run|Tue|[x] run|Wed|[x] run',
        'Mon|[x] run|Tue|[ ] run|Wed|[x] run',
    ],
    [
        'a tick survives the clearing of an equal, older item',
        '[x] milk|[x] eggs|[ ] milk',
        '[ ] milk',
        '[x] milk|[x] eggs|[x] milk',
        '[x] milk',
    ],
    [
        'an item added again survives the clearing of the old one',
        '[x] milk|[ ] b',
        '[ ] milk|[x] milk|[ ] b',
        '[ ] b',
        '[ ] milk|[ ] b',
    ],
    ['a ticked item that the other side deleted goes', '[ ] a|[ ] b', '[x] a|[ ] b', '[ ] b', '[ ] b'],
    ['an item that both added appears once', '[ ] a', '[ ] a|[x] tea', '[ ] a|[ ] tea', '[ ] a|[x] tea'],
    ['a line that became an item takes a rewording', 'milk', '- [ ] milk', 'oat milk', '- [ ] oat milk'],
    ['a line that both made an item takes a tick', 'milk', '- [ ] milk', '- [x] milk', '- [x] milk'],
];

// Rows are [name, base, local, remote, expected].
const OVERLAPPING_MERGES = [
    ['two rewordings', '[ ] milk', '[x] oat milk', '[ ] soy milk', '[x] soy milk|[x] oat milk'],
    ['an untick against a deletion', '[x] a|[ ] b', '[ ] a|[ ] b', '[ ] b', '[ ] a|[ ] b'],
    ['a tick never passes to an unrelated item', '[ ] milk', '[x] milk', '[ ] bread', '[ ] bread|[x] milk'],
];

for (const [name, base, first, second, expected] of CLEAN_MERGES) {
    test(name, () => {
        assertMerge('list', [base, first, second, expected], { hasOverlap: false });
        assertMerge('list', [base, second, first, expected], { hasOverlap: false });
    });
}

for (const [name, ...row] of OVERLAPPING_MERGES)
    test(`overlap: ${name}`, () => assertMerge('list', row, { hasOverlap: true }));
