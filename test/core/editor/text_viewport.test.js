import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { TextViewport } from '../../../core/editor/text_viewport.js';
import { findWindowStart } from '../../../core/editor/window_bounds.js';
import { caretAt } from '../../../core/text/change.js';
import { createNumberedLines } from '../../support/numbered_lines.js';
import { runs } from '../../support/random.js';
import { createUnsavedNote } from '../../support/simulated_field.js';

const ROW_COUNT = 25;
const METRICS = { width: 400, height: ROW_COUNT * 24, rowHeight: 24, columnWidth: 10, wrapLines: true };
const MEASURE_PASSES = 6;

const splitRows = (text) => text.split('\n').flatMap((line) => line.match(/.{1,40}\u200B?/g) ?? ['']);
const measureHeight = (text) => splitRows(text).length * METRICS.rowHeight;

function measureViewport(viewport, getHeight) {
    const { fields, probeText } = viewport;
    viewport.applyMeasurements({
        windowHeights: new Map(fields.windows.all.map((window) => [window, getHeight(window.text)])),
        probe: probeText && { text: probeText, height: getHeight(probeText) },
    });
}

/** Opens `text` in a view that wraps at 40 columns. `getVisibleRows()` draws and measures, as the text view does. */
function openView(text, { viewState, selection } = {}) {
    const opened = createUnsavedNote(text, { viewState });
    if (selection) opened.note.revealSelection(selection);
    const viewport = new TextViewport(opened.note, opened.clock, METRICS);
    viewport.connect();

    function getVisibleRows() {
        for (let pass = 0; pass < MEASURE_PASSES; pass++) measureViewport(viewport, measureHeight);
        return viewport.layout.placements.flatMap(({ window, top }) => {
            const firstRow = Math.round((viewport.scrollY.value - top) / METRICS.rowHeight + 0.01);
            return splitRows(window.text).slice(Math.max(0, firstRow), Math.max(0, firstRow + ROW_COUNT));
        });
    }

    function scrollBy(distance) {
        viewport.handleDragStart();
        viewport.scrollY.handleScroll(viewport.scrollY.value + distance);
        return getVisibleRows();
    }

    getVisibleRows();
    return { ...opened, viewport, getVisibleRows, scrollBy };
}

for (const [size, lineCount] of Object.entries({ short: 2000, long: 20_000 })) {
    describe(`a ${size} note`, () => {
        const TEXT = createNumberedLines(lineCount);

        test('first opens at its top', () => {
            assert.equal(openView(TEXT).getVisibleRows()[0], 'line 1');
        });

        test('stores no position until it is scrolled or edited', () => {
            assert.deepEqual(openView(TEXT).note.viewState, {});
        });

        test('reopens on the same rows', () => {
            const { note, scrollBy } = openView(TEXT);
            const rows = scrollBy(30_000);
            assert.deepEqual(openView(TEXT, { viewState: note.viewState }).getVisibleRows(), rows);
        });

        test('opens at a search match instead of its stored position', () => {
            const { note, scrollBy } = openView(TEXT);
            scrollBy(30_000);
            const selection = caretAt(TEXT.indexOf('line 300\n'));
            assert.ok(openView(TEXT, { viewState: note.viewState, selection }).getVisibleRows().includes('line 300'));
        });

        test('shows the same rows after a remote change above them', () => {
            const { applyRemoteText, getVisibleRows, scrollBy } = openView(TEXT);
            const rows = scrollBy(30_000);
            applyRemoteText(`three\nnew\nlines\n${TEXT}`);
            assert.deepEqual(getVisibleRows(), rows);
        });

        test('shows the same rows after changes on both sides of them', () => {
            const { applyRemoteText, getVisibleRows, scrollBy } = openView(TEXT);
            const rows = scrollBy(30_000);
            applyRemoteText(`${'new\n'.repeat(40)}${TEXT}\nlast`);
            assert.deepEqual(getVisibleRows(), rows);
        });
    });
}

test('after any scrolls, jumps and edits, a few windows fill the view with a continuous part of the note', () => {
    const TEXT = [createNumberedLines(6000), 'x'.repeat(30_000), '\n'.repeat(9000), createNumberedLines(6000)].join(
        '\n',
    );
    const stepArbitrary = fc.record({
        action: fc.constantFrom('scroll', 'scroll', 'reveal', 'edit', 'tool', 'undo'),
        offset: fc.nat({ max: TEXT.length }),
        distance: fc.constantFrom(0, 1, -300, 700, -2500, 4000, -90_000, 90_000),
        insert: fc.constantFrom('', '\n', 'word', 'row\n'.repeat(2000)),
    });
    const property = fc.property(fc.array(stepArbitrary, { maxLength: 15, size: 'max' }), (steps) => {
        const { note, viewport, getVisibleRows, scrollBy } = openView(TEXT);
        for (const { action, offset, distance, insert } of steps) {
            const from = Math.min(offset, note.text.length);
            const change = { from, to: Math.min(from + Math.min(Math.abs(distance), 4000), note.text.length), insert };
            if (action === 'scroll') scrollBy(distance);
            else if (action === 'reveal') note.revealSelection(caretAt(from));
            else if (action === 'undo') note.undo();
            else note.edit(change, { reveal: action === 'edit' });

            const rows = getVisibleRows();
            assert.ok(rows.length >= ROW_COUNT - 1, `only ${rows.length} rows are drawn`);
            assert.ok(note.text.replaceAll('\n', '').includes(rows.join('')));
            assert.ok(viewport.fields.windows.all.length <= 6);
        }
    });
    fc.assert(property, runs(60));
});

test('a window in a long paragraph starts at a wrapped row', () => {
    assert.equal(findWindowStart('word '.repeat(1000), 3000, 37), 85 * 'word '.repeat(7).length);
});

test('a window never starts inside an emoji', () => {
    assert.equal(findWindowStart('👋🏽'.repeat(1000), 3001, 37) % '👋🏽'.length, 0);
});

test('a measured layout keeps its windows, even where one ends exactly at the overscan', () => {
    const { note, clock } = createUnsavedNote(`${'x'.repeat(1100)}\n`.repeat(300));
    const measureUnwrappedHeight = (text) => text.split('\n').length * METRICS.rowHeight;
    for (let topOffset = 0; topOffset < 120_000; topOffset += 1000) {
        note.setViewState({ topOffset });
        const viewport = new TextViewport(note, clock, { ...METRICS, wrapLines: false });
        const keysByPass = Array.from({ length: MEASURE_PASSES }, () => {
            measureViewport(viewport, measureUnwrappedHeight);
            return viewport.fields.windows.all.map(({ key }) => key);
        });
        assert.deepEqual(keysByPass.at(-1), keysByPass.at(-2), `topOffset ${topOffset}`);
    }
});
