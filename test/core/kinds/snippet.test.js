import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSnippetText, snippetText, sortByTitle } from '../../../core/kinds/snippet.js';

const LABELLED = { firstLineIsLabel: true };

test('the blank lines after a label are not copied, and the indentation is', () => {
    assert.equal(snippetText('Label\n \n\n  run\n\nstop\n', LABELLED), '  run\n\nstop\n');
});

test('a snippet that is only a label says so', () => {
    assert.throws(() => requireSnippetText('ls -la\n', LABELLED), /has a label, but no text/);
});

test('A–Z order ignores case, reads numbers by value and keeps pinned snippets first', () => {
    const snippets = [{ title: 'b10' }, { title: 'z', pinned: true }, { title: 'B9' }, { title: 'a' }];
    const sorted = sortByTitle(snippets, ({ title }) => title, 'en');
    assert.deepEqual(
        sorted.map(({ title }) => title),
        ['z', 'a', 'B9', 'b10'],
    );
});
