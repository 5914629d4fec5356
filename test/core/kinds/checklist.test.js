import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { progressOf, readChecklist, setDone, writeChecklist } from '../../../core/kinds/checklist.js';
import { MAKE_ITEMS_BELOW_NAME } from '../../../core/kinds/checklist_actions.js';
import { KINDS } from '../../../core/kinds/kinds.js';
import { applyChange, caretAt } from '../../../core/text/change.js';
import { planTool } from '../../../core/text/tools.js';
import { runs } from '../../support/random.js';
import { awkwardText } from '../../support/texts.js';

function run(title, text, options) {
    const tool = [...KINDS.list.actions, ...KINDS.list.lineTools(text)].find((each) => each.title === title);
    return applyChange(text, planTool(tool, text, caretAt(0), { locale: 'en', ...options }).change);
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

test('every way of typing a box is read, and a tick changes only the box', () => {
    const text = '- [ ] a\n[ ] b\n[]c\n\t* [X] d\n[x](link)';
    assert.deepEqual(
        readChecklist(text).map((row) => row.isItem),
        [true, true, true, true, false],
    );
    assert.equal(
        writeChecklist(readChecklist(text).map((row) => setDone(row, !row.done))),
        '- [x] a\n[x] b\n[x]c\n\t* [ ] d\n[x](link)',
    );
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

for (const [title, behaviour, text, expected] of [
    ['Make items', 'takes every line of a plain list', 'milk\neggs', '- [ ] milk\n- [ ] eggs'],
    [
        'Make items',
        'leaves the name and headings',
        'Shop\n* milk\n\nMarket:\neggs\n\nDIY\n- glue',
        'Shop\n- [ ] milk\n\nMarket:\n- [ ] eggs\n\nDIY\n- [ ] glue',
    ],
    ['Make items', 'reads other apps’ boxes', '☐ nails\n☑ glue\n- ✅ tape', '- [ ] nails\n- [x] glue\n- [x] tape'],
    [
        'Move done to bottom',
        'works under each heading',
        '[x] a\n [ ] a1\n[ ] b\nH\n[x] c\n[] d',
        '[ ] b\n[x] a\n [ ] a1\nH\n[] d\n[x] c',
    ],
    [
        'Move done to bottom',
        'keeps unevenly indented siblings level',
        '[] a\n    [x] b\n  [] c',
        '[] a\n  [] c\n  [x] b',
    ],
    ['Clear done', 'outdents a cleared item’s children', 'H\n[ ] a\n[x] b\n\n [ ] b1', 'H\n[ ] a\n\n[ ] b1'],
    ['Clear done', 'does not make a heading the name', '[x] a\nH\n[] b', '\nH\n[] b'],
    ['Untick all', 'keeps each box’s style', '* [X] a\n[] b', '* [ ] a\n[] b'],
]) {
    test(`${title} ${behaviour}`, () => assert.equal(run(title, text), expected));
}

test('with Skip first line, Make items does not take the second line for the name', () => {
    assert.equal(
        run('Make items', 'Shop\nmilk\neggs\n* tea', { skipFirstLine: true }),
        'Shop\n- [ ] milk\n- [ ] eggs\n- [ ] tea',
    );
});

test('with Skip first line, Clear done adds no empty name above a heading', () => {
    assert.equal(run('Clear done', 'Shop\n[x] a\nH\n[] b', { skipFirstLine: true }), 'Shop\nH\n[] b');
});

test('turning the checklist’s lines into items leaves its name', () => {
    assert.equal(MAKE_ITEMS_BELOW_NAME.run('Shop\nmilk\neggs'), 'Shop\n- [ ] milk\n- [ ] eggs');
});

test('in the text view, Enter before a ticked item’s words leaves them ticked', () => {
    const { change } = KINDS.list.aidTyping('- [x] milk', { from: 6, to: 6, insert: '\n' });
    assert.equal(applyChange('- [x] milk', change), '- [ ] \n- [x] milk');
});

test('a list’s summary counts the items that the checklist shows', () => {
    const listText = fc.string({ unit: fc.constantFrom('- ', '[ ]', '[x]', '[]', '[', '(', '\n', '\r', '\t', 'a') });
    const property = fc.property(listText, (text) => {
        const { progress = { done: 0, total: 0 } } = KINDS.list.summarise(text);
        assert.deepEqual(progress, progressOf(readChecklist(text)));
    });
    fc.assert(property, runs(1000));
});

test('a list’s preview has its open items, without the one that titles it', () => {
    assert.equal(KINDS.list.summarise('\n[] a\n[x] b\n[] c\nH\n[] d').preview, 'c, d');
});
