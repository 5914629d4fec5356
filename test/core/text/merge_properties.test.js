import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { mergeNoteTexts } from '../../../core/kinds/merge.js';
import { runs } from '../../support/random.js';
import { awkwardText } from '../../support/texts.js';

const kinds = fc.constantFrom('draft', 'list');
const actions = fc.constantFrom('keep', 'keep', 'keep', 'delete', 'insert', 'editStart', 'editEnd');
const moves = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 3 });
/** For each base line, what each side does to it. */
const scripts = fc.array(fc.record({ local: actions, remote: actions }), { minLength: 1, maxLength: 12 });

const createLine = (index, start = `start${index}`, end = `end${index}`) =>
    `- [ ] ${start} the id${index} of${index} ${end}`;

function applyScript(script, side, sideMoves = []) {
    const lines = script.flatMap((step, index) => {
        const marker = `${side}${index}`;
        return {
            keep: [createLine(index)],
            delete: [],
            insert: [createLine(index), `- [ ] ${marker}`],
            editStart: [createLine(index, marker)],
            editEnd: [createLine(index, undefined, marker)],
        }[step[side]];
    });
    for (const [from, to] of sideMoves) lines.splice(to % lines.length, 0, ...lines.splice(from % lines.length, 1));
    return lines.join('\n');
}

function mergeScript(kind, script, localMoves, remoteMoves) {
    const texts = {
        base: script.map((_, index) => createLine(index)).join('\n'),
        local: applyScript(script, 'local', localMoves),
        remote: applyScript(script, 'remote', remoteMoves),
    };
    return { ...texts, ...mergeNoteTexts(kind, texts) };
}

function checkMerges(assertMerge) {
    const property = fc.property(kinds, scripts, moves, moves, (kind, script, localMoves, remoteMoves) => {
        assertMerge(script, mergeScript(kind, script, localMoves, remoteMoves));
    });
    fc.assert(property, runs(1000));
}

const isEdit = (action) => action.startsWith('edit');
const leavesLine = (action) => action === 'keep' || action === 'insert';
const listMarkers = (text) => (text.match(/(local|remote)\d+/g) ?? []).sort();
const listIds = (text) => [...new Set(text.match(/id\d+/g))];

test('each side’s change appears exactly once', () => {
    checkMerges((_, { local, remote, text }) => assert.deepEqual(listMarkers(text), listMarkers(`${local} ${remote}`)));
});

test('a line that neither side changed stays, once', () => {
    checkMerges((script, { text }) => {
        const expected = script.flatMap((step, index) =>
            leavesLine(step.local) && leavesLine(step.remote) ? [createLine(index)] : [],
        );
        const unchangedLines = text.split('\n').filter((line) => /start.*end/.test(line));
        assert.deepEqual(unchangedLines.sort(), expected.sort());
    });
});

test('a deleted line returns only if the other side edited it', () => {
    checkMerges((script, { text }) => {
        const expected = script.flatMap(({ local, remote }, index) =>
            [local, remote].includes('delete') && ![local, remote].some(isEdit) ? [] : [`id${index}`],
        );
        assert.deepEqual(listIds(text).sort(), expected.sort());
    });
});

test('different changes to the same words always report an overlap', () => {
    checkMerges((script, { hasOverlap }) => {
        const overlaps = ({ local, remote }) =>
            [local, remote].some(isEdit) && (local === remote || [local, remote].includes('delete'));
        const hasCommonDeletion = script.some(({ local, remote }) => local === 'delete' && remote === 'delete');
        // Two insertions where both deleted a line can't be told from two rewrites of that line.
        fc.pre(!hasCommonDeletion);
        assert.equal(hasOverlap, script.some(overlaps));
    });
});

test('when one side moves lines, the merge has that side’s order', () => {
    const property = fc.property(kinds, scripts, moves, fc.boolean(), (kind, script, sideMoves, isLocal) => {
        const merged = mergeScript(kind, script, isLocal ? sideMoves : [], isLocal ? [] : sideMoves);
        const isShared = (id) => listIds(merged.local).includes(id) && listIds(merged.remote).includes(id);
        const expected = listIds(isLocal ? merged.local : merged.remote).filter(isShared);
        assert.deepEqual(listIds(merged.text).filter(isShared), expected);
    });
    fc.assert(property, runs(1000));
});

test('equal sides, or a side equal to the base, merge exactly', () => {
    const property = fc.property(kinds, awkwardText, awkwardText, (kind, base, text) => {
        const expected = { text, hasOverlap: false };
        assert.deepEqual(mergeNoteTexts(kind, { base, local: text, remote: text }), expected);
        assert.deepEqual(mergeNoteTexts(kind, { base, local: base, remote: text }), expected);
        assert.deepEqual(mergeNoteTexts(kind, { base, local: text, remote: base }), expected);
    });
    fc.assert(property, runs(200));
});

const createRepetitiveTexts = (...words) =>
    fc
        .array(fc.constantFrom('a ', 'b ', 'c. ', '\n', '\n', '\n- [ ] ', '\n- [x] ', ...words), { size: 'medium' })
        .map((parts) => parts.join('').replace(/local|remote/g, (side, offset) => side + offset));

test('a new word appears exactly once, however repetitive the texts are', () => {
    const texts = fc.record({
        base: fc.option(createRepetitiveTexts()),
        local: createRepetitiveTexts('local '),
        remote: createRepetitiveTexts('remote '),
    });
    const property = fc.property(kinds, texts, (kind, { base, local, remote }) => {
        const { text } = mergeNoteTexts(kind, { base, local, remote });
        assert.deepEqual(listMarkers(text), listMarkers(`${local} ${remote}`));
        assert.doesNotMatch(text, /undefined/);
    });
    fc.assert(property, runs(2000));
});

test('without a base, every line of both texts is kept', () => {
    const property = fc.property(kinds, awkwardText, awkwardText, (kind, local, remote) => {
        const collectLines = (text) => new Set(text.split('\n').filter(Boolean));
        const { text } = mergeNoteTexts(kind, { base: null, local, remote });
        assert.deepEqual(collectLines(text), collectLines(`${local}\n${remote}`));
    });
    fc.assert(property, runs(300));
});
