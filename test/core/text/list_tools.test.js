import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readChecklist } from '../../../core/kinds/checklist.js';
import { listLineTools } from '../../../core/kinds/checklist_tools.js';
import { applyChange, caretAt } from '../../../core/text/change.js';
import { isBlank } from '../../../core/text/lines.js';
import { LINE_TOOLS, planTool } from '../../../core/text/tools.js';
import { runs } from '../../support/random.js';
import { rangeIn } from '../../support/texts.js';

function runListTool(id, text, selection = caretAt(0)) {
    const tool = listLineTools(text).find((candidate) => candidate.id === id);
    const plan = planTool(tool, text, selection, { locale: 'en' });
    return plan ? applyChange(text, plan.change) : text;
}

// prettier-ignore
for (const [id, input, expected] of [
    ['sort-az', 'Shop\n- [ ] 1.5 kg\n  - [ ] x\n- [x] 1.25 kg\nDairy\n- [ ] a', 'Shop\n- [x] 1.25 kg\n- [ ] 1.5 kg\n  - [ ] x\nDairy\n- [ ] a'],
    ['reverse', 'Shop\n- [ ] a\n  - [ ] x\n- [x] b\nDairy\n- [ ] c', 'Shop\n- [x] b\n- [ ] a\n  - [ ] x\nDairy\n- [ ] c'],
    ['dedupe-any-case', '- [x] Milk\n- [ ] milk\nDairy\n- [ ] MILK', '- [ ] Milk\nDairy\n- [ ] MILK'],
    ['split-commas', 'Fruit, veg\n  - [x] figs, kale', 'Fruit, veg\n  - [x] figs\n  - [x] kale'],
    ['markers', '> Shop\n> - [x] figs\n- [ ] 2. kale', 'Shop\n- [x] figs\n- [ ] kale'],
    ['uppercase', 'Shop\n- [x] figs', 'SHOP\n- [x] FIGS'],
    ['capitalise', '- [x] red figs', '- [x] Red Figs'],
    ['trim', ' Shop \n- [ ]  a  b \n    - [x] c\n- [ ] \n\n', 'Shop\n- [ ] a b\n    - [x] c\n- [ ] '],
    ['emoji', '- [x] 🍎 figs\n[ ]🍎(ripe)', '- [x] figs\n[ ] (ripe)'],
    ['join', 'Shop\nDairy\n- [ ] oat\n  milk\nFruit\n- [ ] figs', 'Shop\nDairy\n- [ ] oat milk\nFruit\n- [ ] figs'],
    ['join', 'Shop\nDairy:\noat\nmilk', 'Shop\nDairy:\noat milk'],
    ['mend-hyphens', '- [ ] but-\n  ter\n- [ ] anti-\nfruit', '- [ ] butter\n- [ ] anti-\nfruit'],
]) {
    test(`in a list, ${id} on ${JSON.stringify(input)}`, () => assert.equal(runListTool(id, input), expected));
}

test('selected items are sorted by their words, not their boxes', () => {
    assert.equal(
        runListTool('sort-az', '- [ ] b\n- [x] a\n- [ ] 0', { start: 0, end: 15 }),
        '- [x] a\n- [ ] b\n- [ ] 0',
    );
});

test('a selected item takes its unselected children with it', () => {
    const sorted = runListTool('sort-az', '- [ ] b\n- [ ] a\n  - [ ] x\n- [ ] 0', { start: 0, end: 15 });
    assert.equal(sorted, '- [ ] a\n  - [ ] x\n- [ ] b\n- [ ] 0');
});

test('tools that would break items are not offered among them', () => {
    const offeredIds = listLineTools('- [ ] a').map(({ id }) => id);
    const missingIds = LINE_TOOLS.map(({ id }) => id).filter((id) => !offeredIds.includes(id));
    assert.deepEqual(missingIds, ['join-commas', 'number', 'align']);
});

test('no tool, on any selection, changes a box, a tick, a depth or an item’s section', () => {
    const text = 'Shop\n- [x]  b “c” 😀\n    - [ ] d\n* [X] a\n\nDairy \n- [ ] e\n[] f\n';
    function describeStructure(list) {
        let section = 0;
        const rows = readChecklist(list).filter((row) => row.isItem || !isBlank(row.words));
        return rows.map((row) => (row.isItem ? `${section} ${row.lead}[${row.mark}]` : `${++section}`)).sort();
    }
    const property = fc.property(fc.constantFrom(...listLineTools(text)), fc.nat(), fc.nat(), ({ id }, first, second) =>
        assert.deepEqual(
            describeStructure(runListTool(id, text, rangeIn(text, first, second))),
            describeStructure(text),
        ),
    );
    fc.assert(property, runs(3000));
});
