import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { LIST_ACTIONS } from '../../../core/kinds/checklist_actions.js';
import { applyChange, caretAt } from '../../../core/text/change.js';
import { indent, moveLinesDown, moveLinesUp, outdent } from '../../../core/text/line_keys.js';
import { wholeLines } from '../../../core/text/lines.js';
import { describeScope, LINE_TOOLS, planTool } from '../../../core/text/tools.js';
import { runs } from '../../support/random.js';
import { awkwardText, rangeIn } from '../../support/texts.js';

/** Runs a plan on a text whose selection is marked «like this», and marks the result the same way. */
function marked(input, plan) {
    const text = input.replace(/[«»]/g, '');
    const isMarked = input.includes('«');
    const result = plan(text, isMarked ? { start: input.indexOf('«'), end: input.indexOf('»') - 1 } : caretAt(0));
    if (!result) return [null];
    const after = applyChange(text, result.change);
    const { start, end } = result.selection;
    return [
        isMarked ? `${after.slice(0, start)}«${after.slice(start, end)}»${after.slice(end)}` : after,
        result.notice,
    ];
}

const run = (title, input) =>
    marked(input, (text, selection) =>
        planTool(
            LINE_TOOLS.find((tool) => tool.title === title),
            text,
            selection,
            { locale: 'en' },
        ),
    );

// prettier-ignore
for (const [title, input, ...expected] of [
    ['Sort A→Z', 'zinc\nétain\nfer\nargent', 'argent\nétain\nfer\nzinc', 'Sorted 4 lines'],
    ['Sort A→Z', 'z\nc«c\nb»b\na', 'z\n«bb\ncc»\na', 'Sorted 2 lines'],
    ['Sort A→Z', '«c\nb\n»a', '«b\nc\n»a', 'Sorted 2 lines'],
    ['Sort A→Z', 'a\nb', null],
    ['Remove duplicate lines', 'a\na\nb\na\nb\n', 'a\nb\n', 'Removed 3 duplicate lines'],
    ['Trim spaces', 'one«   two  »three', 'one« two »three', 'Trimmed 3 characters'],
    ['Trim spaces', '« a \n»\nb', '«a\n»\nb', 'Trimmed 2 characters'],
    ['Remove emoji', 'a «😀» b 😀', 'a «» b 😀', 'Removed emoji'],
    ['Remove blank lines', '\na\n \t\nb\n', 'a\nb\n', 'Removed 2 blank lines'],
    ['Remove blank lines', 'a\n«\n\n»b', 'a\n«»b', 'Removed 2 blank lines'],
    ['Join wrapped lines', 'a well-\nknown \n  tale\n\n- one\nmore\n2. two\n', 'a well-known tale\n\n- one more\n2. two\n', 'Removed 3 line breaks'],
    ['Join wrapped lines', '今日は、\n雨 -\nno', '今日は、雨 - no', 'Removed 2 line breaks'],
    ['Plain punctuation', '“it’s”\u00A01–2—so…', '"it\'s" 1-2--so...', 'Made the punctuation plain'],
]) {
    test(`${title} on ${JSON.stringify(input)}`, () => assert.deepEqual(run(title, input), expected));
}

test('the sheet says what a tool will act on', () => {
    assert.equal(describeScope('a\nb', caretAt(1)), 'Whole note');
    assert.equal(describeScope('a\nb\nc', { start: 0, end: 4 }), '2 selected lines');
    assert.equal(describeScope('abc', { start: 1, end: 2 }), '1 selected line');
});

test('the key row moves text and selection together', () => {
    assert.equal(marked('a\nb«»c', indent)[0], 'a\n  b«»c');
    assert.equal(marked('«a\n\nb\n»c', indent)[0], '«  a\n\n  b\n»c');
    assert.equal(marked(' «»  a', outdent)[0], '«» a');
    assert.equal(marked('a\nb«»c', moveLinesUp)[0], 'b«»c\na');
    assert.equal(marked('«a\nb»\nc', moveLinesDown)[0], 'c\n«a\nb»');
    for (const key of [outdent, moveLinesUp, moveLinesDown]) assert.equal(marked('a«»', key)[0], null);
});

test('Sort keeps the same lines', () => {
    const lines = (text) => text.split('\n').sort();
    const property = fc.property(awkwardText, fc.constantFrom('Sort A→Z', 'Sort Z→A'), (text, title) =>
        assert.deepEqual(lines(run(title, text)[0] ?? text), lines(text)),
    );
    fc.assert(property, runs(500));
});

test('no tool touches text outside its range, or splits a character', () => {
    const anyTool = fc.constantFrom(...LINE_TOOLS, ...LIST_ACTIONS);
    const property = fc.property(awkwardText, fc.nat(), fc.nat(), anyTool, (text, first, second, tool) => {
        const selection = rangeIn(text, first, second);
        const plan = planTool(tool, text, selection, { locale: 'en' });
        fc.pre(plan && selection.end > selection.start);
        const after = applyChange(text, plan.change);
        const { start, end } = tool.byLine ? wholeLines(text, selection) : selection;
        assert.ok(after.startsWith(text.slice(0, start)));
        assert.ok(after.slice(start).endsWith(text.slice(tool.byLine ? end + 1 : end)));
        assert.ok(plan.change.insert.isWellFormed() && plan.selection.end <= after.length);
    });
    fc.assert(property, runs(2000));
});

test('every tool gives well-formed text for half a megabyte of any one thing', () => {
    for (const unit of [' ', '\t', '\n', '\u200D', '😀', '😀\u200D', '😀 ']) {
        const text = `a${unit.repeat((500_000 / Buffer.byteLength(unit)) | 0)}b`;
        for (const { title } of LINE_TOOLS) assert.ok((run(title, text)[0] ?? text).isWellFormed());
    }
});
