import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createExcerpt } from '../../../core/text/excerpt.js';
import { findMatches, replaceMatches, rowStarts } from '../../../core/text/find.js';
import { createMatcher, normalizeQuery } from '../../../core/text/matcher.js';
import { isCombiningAt } from '../../../core/text/normalize.js';
import { compileSearchQuery, isNarrowerQuery } from '../../../core/text/search_query.js';
import { runs } from '../../support/random.js';
import { listAllCharacters } from '../../support/unicode.js';

// prettier-ignore
const PIECES = [
    's', 'S', 'ß', 'f', 'i', 'ﬁ', 'ﬃ', 'İ', 'ı', 'e', 'é', 'e\u0301', 'Ｅ', '𝐞', 'и', 'й', 'и\u0306', 'ё', 'е', 'か', 'が', 'ｶﾞ',
    '하', '한', '\u1112\u1161', 'كَ', 'ك', 'কো', 'ক\u09C7\u09BE', ' ', '\u00A0', '\u200B', '\u00AD', "'", '’', '.', '…', '😀', '❤️',
];
const createText = (maxLength) =>
    fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength, size: 'max' }).map((pieces) => pieces.join(''));
const anyText = createText(60);
const anyQuery = createText(3).filter((query) => normalizeQuery(query).trim() !== '');

function matchesAfterNormalizing(text, query) {
    const [normalized, needle] = [normalizeQuery(text), normalizeQuery(query)];
    for (let start = -1; (start = normalized.indexOf(needle, start + 1)) !== -1;) {
        if (!isCombiningAt(normalized, start + needle.length)) return true;
    }
    return false;
}

const replaceAll = (text, query, replacement, options) =>
    replaceMatches(text, findMatches(text, query, options), replacement);

test('the matcher agrees with normalising the whole text', () => {
    const property = fc.property(anyText, anyQuery, (text, query) =>
        assert.equal(createMatcher(query)(text) !== null, matchesAfterNormalizing(text, query)),
    );
    fc.assert(property, runs(3000));
});

test('every code point is found by its normalised form, between other letters', () => {
    const missed = listAllCharacters().filter((character) => {
        const text = `q${character}q`;
        const isFound = (sensitivity) =>
            createMatcher(normalizeQuery(text, sensitivity), { sensitivity })(text) !== null;
        return normalizeQuery(text) !== text && !(isFound('base') && isFound('variant'));
    });
    assert.deepEqual(
        missed.map((character) => character.codePointAt(0).toString(16)),
        [],
    );
});

test('each match of Find is the query in another spelling, and nothing more', () => {
    const property = fc.property(anyText, anyQuery, (surrounding, query) => {
        const text = surrounding + query + surrounding;
        const { starts, ends } = findMatches(text, query);
        const found = starts.map((start, index) => normalizeQuery(text.slice(start, ends[index]), 'accent'));
        assert.deepEqual(new Set(found), new Set([normalizeQuery(query, 'accent')]));
    });
    fc.assert(property, runs(1000));
});

test('a narrower query matches no text that the previous one missed', () => {
    const property = fc.property(anyText, anyQuery, createText(1), (text, query, suffix) => {
        const [previous, next] = [compileSearchQuery(query), compileSearchQuery(query + suffix)];
        fc.pre(isNarrowerQuery(next.terms, previous.terms) && !previous.findMatch(text));
        assert.equal(next.findMatch(text), null);
    });
    fc.assert(property, runs(500));
});

test('finishing a Hangul syllable does not narrow a query', () => {
    assert.equal(isNarrowerQuery(compileSearchQuery('한').terms, compileSearchQuery('하').terms), false);
});

test('a query of only invisible characters is found literally', () => {
    assert.deepEqual(findMatches('می\u200Cخواهم', '\u200C'), { starts: [2], ends: [3] });
});

test('a query of 100,000 characters is found in a repetitive text', () => {
    const query = `${'a'.repeat(99_999)}b`;
    assert.deepEqual(findMatches(`${'a'.repeat(500_000)}b`, query), { starts: [400_001], ends: [500_001] });
});

test('a megabyte of stacked accents is searched', () => {
    assert.deepEqual(createMatcher('ab')(`a${'\u0301\u0323'.repeat(250_000)}b`), { start: 0, end: 500_002 });
});

test('neither the query nor the replacement is a pattern', () => {
    assert.equal(replaceAll('(x.) (X.) (xy)', '(x.)', '$&$1').text, '$&$1 $&$1 (xy)');
});

test('Whole word replaces cat and leaves concatenate', () => {
    assert.equal(replaceAll('cat, concatenate', 'cat', 'dog', { wholeWord: true }).text, 'dog, concatenate');
});

test('matches that already equal the replacement are not counted', () => {
    assert.deepEqual(replaceAll('cat Cat cat', 'cat', 'cat'), { text: 'cat cat cat', changedCount: 1 });
});

test('a replacement that cannot fit is refused', () => {
    assert.throws(() => replaceAll('a'.repeat(100_000), 'a', 'b'.repeat(10_000)), { message: 'Note is too large' });
});

test('long lines are broken into rows at spaces, never inside a character', () => {
    assert.deepEqual(rowStarts('aaaa bbbb cc\n\nd', 6), [0, 5, 10, 13, 14]);
    assert.deepEqual(rowStarts('a😀😀😀', 4), [0, 3]);
});

test('an excerpt is the trimmed line of the match', () => {
    const excerpt = createExcerpt('Straße\n  Große Tür \nend', { start: 15, end: 18 });
    assert.deepEqual(excerpt, { line: 'Große Tür', start: 6, end: 9 });
});

test('an excerpt of a long line starts at a word near the match', () => {
    const excerpt = createExcerpt(`${'hay '.repeat(500)}needle`, { start: 2000, end: 2006 });
    assert.deepEqual(excerpt, { line: '…hay hay hay needle', start: 13, end: 19 });
});
