import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { removeEmoji } from '../../../core/text/emoji.js';
import { cleanChange, cleanText } from '../../../core/text/paste.js';
import { runTextCase } from '../../support/text_rules.js';
import { listAllCharacters } from '../../support/unicode.js';

// The cases are model-labelled.
for (const example of JSON.parse(readFileSync('test/fixtures/text_cases.json', 'utf8'))) {
    test(`${example.tool}: ${example.name}`, () => assert.deepEqual(runTextCase(example), example.expected));
}

const EMOJI_TEST_FILE = process.env.EMOJI_TEST_FILE;
test(
    'every Unicode emoji survives paste, and Remove emoji leaves only plain signs',
    { skip: !EMOJI_TEST_FILE && 'EMOJI_TEST_FILE is not set' },
    () => {
        const sequences = readFileSync(EMOJI_TEST_FILE, 'utf8').match(/^[0-9A-F][0-9A-F ]+(?=;)/gm);
        assert.ok(sequences.length > 4000);
        for (const sequence of sequences) {
            const emoji = String.fromCodePoint(
                ...sequence
                    .trim()
                    .split(' ')
                    .map((hex) => parseInt(hex, 16)),
            );
            assert.equal(cleanText(`a${emoji}b`), `a${emoji}b`, sequence);
            assert.equal(cleanText(emoji), emoji, sequence);
            assert.equal(removeEmoji(`a${emoji}b`), /^[©®™✔☑↔↕↖↗↘↙↩↪]$/.test(emoji) ? `a${emoji}b` : 'ab', sequence);
        }
    },
);

test('a paste is judged with its neighbours, which never change', () => {
    const joined = { from: 2, to: 2, insert: '\u200D🔥' };
    assert.equal(cleanChange('❤️', joined), joined);
    assert.equal(cleanChange('ab', joined).insert, '🔥');
    assert.equal(cleanChange('a\u200B\u200Bb', { from: 2, to: 2, insert: '\u200Bx\u200B' }).insert, 'x');
});

test('one typed character stays unless it is a control', () => {
    assert.equal(cleanText('\u200C'), '\u200C');
    assert.equal(cleanText('\u0007'), '');
});

test('a direction mark stays when its line in the note has a right-to-left letter', () => {
    const text = `שלום${' '.repeat(100)}\nhello`;
    const insertAt = (offset) => cleanChange(text, { from: offset, to: offset, insert: 'C++\u200E' }).insert;
    assert.deepEqual([insertAt(104), insertAt(105)], ['C++\u200E', 'C++']);
});

test('paste drops every invisible code point between Latin letters, and no visible one', () => {
    const characters = listAllCharacters().filter((character) => !/[\p{Cc}\u2028\u2029]/u.test(character));
    const text = `a${characters.join('a\na')}a`;
    assert.ok(cleanText(text) === text.replace(/[\p{Default_Ignorable_Code_Point}\uFFFC]/gu, ''));
});

test('a joiner stays beside an Arabic vowel mark or a tatweel', () => {
    for (const text of ['\u064E\u200C ', '\u0640\u200D ', ' \u200D\u0670']) assert.equal(cleanText(text), text);
});
