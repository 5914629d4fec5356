import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { LIST_ACTIONS } from '../../../core/kinds/checklist_actions.js';
import { applyChange, caretAt } from '../../../core/text/change.js';
import { indent, moveLinesDown, moveLinesUp, outdent } from '../../../core/text/line_keys.js';
import { wholeLines } from '../../../core/text/lines.js';
import { describeScope, getLineTool, LINE_TOOLS, planTool } from '../../../core/text/tools.js';
import { startDevice } from '../../support/device.js';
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

const run = (id, input, options) =>
    marked(input, (text, selection) => planTool(getLineTool(id), text, selection, { locale: 'en', ...options }));

// prettier-ignore
for (const [id, input, ...expected] of [
    ['sort-az', 'zinc\nétain\nfer\nargent', 'argent\nétain\nfer\nzinc', 'Sorted 4 lines'],
    ['sort-az', 'z\nc«c\nb»b\na', 'z\n«bb\ncc»\na', 'Sorted 2 lines'],
    ['sort-az', '«c\nb\n»a', '«b\nc\n»a', 'Sorted 2 lines'],
    ['sort-az', 'a\nb', null],
    ['dedupe', 'a\na\nb\na\nb\n', 'a\nb\n', 'Removed 3 duplicate lines'],
    ['trim', 'one«   two  »three', 'one« two »three', 'Trimmed 3 characters'],
    ['trim', '« a \n»\nb', '«a\n»\nb', 'Trimmed 2 characters'],
    ['emoji', 'a «😀» b 😀', 'a «» b 😀', 'Removed emoji'],
    ['blank-lines', '\na\n \t\nb\n', 'a\nb\n', 'Removed 2 blank lines'],
    ['blank-lines', 'a\n«\n\n»b', 'a\n«»b', 'Removed 2 blank lines'],
    ['join', 'a well-\nknown \n  tale\n\n- one\nmore\n2. two\n', 'a well-known tale\n\n- one more\n2. two\n', 'Removed 3 line breaks'],
    ['join', '今日は、\n雨 -\nno', '今日は、雨 - no', 'Removed 2 line breaks'],
    ['punctuation', '“it’s”\u00A01–2—so…', '"it\'s" 1-2--so...', 'Made the punctuation plain'],
    ['markers', '- a\n- «b»\n- c', '- a\n«b»\n- c', 'Removed markers from 1 line'],
    ['dedupe-any-case', 'a\nA\nb', 'a\nb', 'Removed 1 duplicate line'],
    ['split-commas', 'a, b\n«c, d»', 'a, b\n«c\nd»', 'Split into 2 lines'],
    ['split-commas', 'Well, buy« a, b »now, please', 'Well, buy« a\nb »now, please', 'Split into 2 lines'],
    ['join-commas', '«a\n\nb»\nc', '«a, b»\nc', 'Joined 2 lines'],
    ['mend-hyphens', 'a co-op\n«co-\nop»', 'a co-op\n«co-op»', 'Mended 1 word'],
    ['uppercase', 'a «b» c', 'a «B» c', 'Changed to uppercase'],
    ['capitalise', 'Mc«DONALD farm»', 'Mc«donald Farm»', 'Capitalised each word'],
    ['number', 'a\n\nb\n', '1. a\n\n2. b\n', 'Numbered 2 lines'],
    ['reverse', 'a\nb', 'b\na', 'Reversed 2 lines'],
    ['align', 'a\tb\nccc\td', 'a    b\nccc  d', 'Aligned 2 lines'],
]) {
    test(`${id} on ${JSON.stringify(input)}`, () => assert.deepEqual(run(id, input), expected));
}

test('Skip first line keeps the title out, with any blank lines above it', () => {
    assert.deepEqual(run('sort-az', '\nZoo\nyak\nape', { skipFirstLine: true }), ['\nZoo\nape\nyak', 'Sorted 2 lines']);
});

test('Skip first line leaves a one-line note as it is', () => {
    for (const { id } of LINE_TOOLS) assert.deepEqual(run(id, ' - b,  a 😀', { skipFirstLine: true }), [null]);
});

test('Skip first line does not apply to a selection', () => {
    assert.equal(run('sort-az', '«b\na»', { skipFirstLine: true })[0], '«a\nb»');
});

test('Align columns refuses padding that cannot fit', () => {
    const text = `${'a'.repeat(400_000)}\tb\n${'c\td\n'.repeat(50_000)}`;
    assert.throws(() => run('align', text), { message: 'Note is too large' });
});

test('Sort orders lines that differ only after their first thousands of characters', () => {
    const [first, second] = ['a', 'b'].map((ending) => 'x'.repeat(5000) + ending);
    assert.equal(run('sort-az', `${second}\n${first}`)[0], `${first}\n${second}`);
});

test('Sort orders numbers by value as each locale prints them', () => {
    const anyLocale = fc.constantFrom('en', 'de', 'de-CH', 'fr', 'es', 'sv', 'pl', 'hi', 'ar-EG', 'fa', 'bn', 'my');
    const anyValues = fc.uniqueArray(fc.integer({ min: -1e9, max: 1e9 }), { minLength: 2 });
    const property = fc.property(anyLocale, anyValues, (locale, hundredths) => {
        const { format } = new Intl.NumberFormat(locale);
        const toText = (values) => values.map((value) => `sum ${format(value / 100)} kg`).join('\n');
        const text = toText(hundredths);
        assert.equal(run('sort-az', text, { locale })[0] ?? text, toText(hundredths.toSorted((a, b) => a - b)));
    });
    fc.assert(property, runs(500));
});

test('every tool saves a version first, and is one Undo step', async () => {
    const text = '> b,  a 😀\nx “y”\nx “y”\n\nco-\nop\tZ';
    const device = await startDevice();
    for (const tool of LINE_TOOLS) {
        const note = await device.open(await device.create(text));
        note.runTool(tool);
        assert.notEqual(note.text, text, tool.id);
        await note.save();
        assert.equal((await device.history(note.id))[0], text, tool.id);
        note.undo();
        assert.equal(note.text, text, tool.id);
        await note.close();
    }
});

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
    const property = fc.property(awkwardText, fc.constantFrom('sort-az', 'sort-za'), (text, id) =>
        assert.deepEqual(lines(run(id, text)[0] ?? text), lines(text)),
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
        for (const { id } of LINE_TOOLS) assert.ok((run(id, text)[0] ?? text).isWellFormed());
    }
});
