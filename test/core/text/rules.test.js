import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { removeEmoji } from '../../../core/text/emoji.js';
import { fold } from '../../../core/text/fold.js';
import { measure } from '../../../core/text/measure.js';
import { cleanChange, cleanText } from '../../../core/text/paste.js';
import { removeDuplicateLines, sortLines, trimSpaces } from '../../../core/text/tidy.js';
import { titleOf } from '../../../core/text/title.js';

const RULES = {
    paste: ({ input }) => cleanText(input),
    emoji: ({ input }) => removeEmoji(input),
    trim: ({ input }) => trimSpaces(input),
    dedupe: ({ input }) => removeDuplicateLines(input),
    'sort-az': ({ input, locale }) => sortLines(input, { locale, direction: 1 }),
    'sort-za': ({ input, locale }) => sortLines(input, { locale, direction: -1 }),
    search: ({ input, query }) => fold(input).includes(fold(query)),
    title: ({ input }) => titleOf(input),
    count: ({ input }) => ({ characters: measure(input).characters, lines: measure(input).lines }),
};

// The cases are model-labelled.
for (const example of JSON.parse(readFileSync('test/fixtures/text_cases.json', 'utf8'))) {
    test(`${example.tool}: ${example.name}`, () => assert.deepEqual(RULES[example.tool](example), example.expected));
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

test('words are runs between spaces, and each Han or kana character is one', () => {
    assert.deepEqual(
        ['', " it's  two\n", '明天买苹果', 'すし and\u00A0tea', '한국어 단어'].map((text) => measure(text).words),
        [0, 2, 5, 4, 2],
    );
});

test('a joiner stays beside an Arabic vowel mark or a tatweel', () => {
    for (const text of ['\u064E\u200C ', '\u0640\u200D ', ' \u200D\u0670']) assert.equal(cleanText(text), text);
});
