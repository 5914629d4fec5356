import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
    addItems,
    moveItem,
    readChecklist,
    removeRow,
    rename,
    reword,
    stepItem,
    tick,
    writeChecklist,
} from '../../../core/kinds/checklist.js';
import { KINDS } from '../../../core/kinds/kinds.js';
import { applyChange, caretAt } from '../../../core/text/change.js';
import { planTool } from '../../../core/text/tools.js';
import { runs } from '../../support/random.js';
import { awkwardText } from '../../support/texts.js';

const after = (text, edit, ...rest) => applyChange(text, edit(text, ...rest));

function run(title, text) {
    const tool = [...KINDS.list.actions, ...KINDS.list.lineTools(text, caretAt(0))].find(
        (each) => each.title === title,
    );
    return applyChange(text, planTool(tool, text, caretAt(0), { locale: 'en' }).change);
}

test('reading any text as a checklist and writing it back changes nothing', () => {
    const anyText = fc.oneof(
        awkwardText,
        fc.string({ unit: 'binary' }),
        fc.string({ unit: fc.constantFrom(...'-*[] xX\t\n\r(a') }),
    );
    fc.assert(
        fc.property(anyText, (text) => assert.equal(writeChecklist(readChecklist(text)), text)),
        runs(3000),
    );
});

test('moving an item keeps every line, and says where it went', () => {
    const property = fc.property(awkwardText, fc.nat(), fc.nat(), (text, first, second) => {
        const lines = text.split('\n');
        const line = first % lines.length;
        const moved = readChecklist(text)[line].isItem && moveItem(text, line, second % lines.length);
        fc.pre(Boolean(moved?.change));
        const result = applyChange(text, moved.change).split('\n');
        assert.equal(result[moved.line], lines[line]);
        assert.deepEqual(result.sort(), lines.sort());
    });
    fc.assert(property, runs(300));
});

test('every way of typing a box is read, and a tick changes only the box', () => {
    const text = '- [ ] a\n[ ] b\n[]c\n\t* [X] d\n[x](link)';
    assert.deepEqual(
        readChecklist(text).map((row) => row.isItem),
        [true, true, true, true, false],
    );
    assert.equal(
        [0, 1, 2, 3].reduce((now, line) => after(now, tick, line), text),
        '- [x] a\n[x] b\n[x]c\n\t* [ ] d\n[x](link)',
    );
});

test('items are added, reworded and removed, and the list is named', () => {
    assert.equal(
        after('Shop', addItems, '  • milk\r\n\r\n    2) oat\r\n  [x] eggs '),
        'Shop\n- [ ] milk\n  - [ ] oat\n[x] eggs',
    );
    assert.equal(after('* [x] a', reword, 0, 'b\nc'), '* [x] b c');
    assert.equal(after('- [ ] a\n- [ ] b', removeRow, 1), '- [ ] a');
    assert.equal(after('- [ ] a', rename, 'Shop'), 'Shop\n- [ ] a');
    assert.equal(after('Shop\n- [ ] a', rename, ''), '- [ ] a');
});

test('an item steps over its neighbour’s children, with its own, and never above the name', () => {
    const text = 'Name\n[] a\n  [] a1\n[] b\n  [] b1';
    const swapped = 'Name\n[] b\n  [] b1\n[] a\n  [] a1';
    assert.equal(applyChange(text, stepItem(text, 1, 1).change), swapped);
    assert.equal(applyChange(text, stepItem(text, 3, -1).change), swapped);
    assert.equal(stepItem(text, 1, -1), null);
});

test('Sort goes by words under each heading, and children travel', () => {
    assert.equal(
        run('Sort A→Z', 'Z\n- [ ] tent\n  - [ ] pegs\n- [x] axe\nA\n[] b\n* [X] a\n'),
        'Z\n- [x] axe\n- [ ] tent\n  - [ ] pegs\nA\n* [X] a\n[] b\n',
    );
});

test('a kept item takes its duplicates’ children, and is open if any was', () => {
    const text = '- [x] tent\n  - [ ] pegs\n- [ ] axe\n- [ ] tent\n  - [ ] pole\nOther\n- [ ] tent';
    assert.equal(
        run('Remove duplicate lines', text),
        '- [ ] tent\n  - [ ] pegs\n  - [ ] pole\n- [ ] axe\nOther\n- [ ] tent',
    );
});

test('the list actions', () => {
    assert.equal(run('Make items', 'milk\neggs'), '- [ ] milk\n- [ ] eggs');
    assert.equal(run('Make items', 'Shop\n* milk\n\nMarket:\neggs'), 'Shop\n- [ ] milk\n\nMarket:\n- [ ] eggs');
    assert.equal(
        run('Move done to bottom', '[x] a\n [ ] a1\n[ ] b\nH\n[x] c\n[] d'),
        '[ ] b\n[x] a\n [ ] a1\nH\n[] d\n[x] c',
    );
    assert.equal(run('Clear done', 'H\n[x] a\n [ ] open child\n[ ] b'), 'H\n[ ] open child\n[ ] b');
    assert.equal(run('Untick all', '* [X] a\n[] b'), '* [ ] a\n[] b');
});
