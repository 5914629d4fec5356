import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Transcript } from '../../../core/editor/transcript.js';

const WORD_MS = 200;
const afterPause = (text, flags) => ({ text, delay: 2000, ...flags });
const final = (text) => ({ text, isFinal: true });

// Rows are [name, results, expected]. A string is an interim result that follows the last by WORD_MS.
const CASES = [
    ['interim results replace each other', ['by', 'buy oats', 'Buy goats'], 'Buy goats'],
    ['final results accumulate', ['buy', final('Buy oats.'), 'and', final('And figs.')], 'Buy oats. And figs.'],
    ['an empty final result keeps the interim one', ['buy oats', final('')], 'buy oats'],
    ['a restart keeps the earlier phrase', ['Buy some oats.', 'Then', final('Then go.')], 'Buy some oats. Then go.'],
    ['a restart keeps a one-word phrase', ['Yes', afterPause('Tomorrow')], 'Yes Tomorrow'],
    ['a restart can repeat the first word', ['Buy tea', afterPause('Buy'), 'Buy figs'], 'Buy tea Buy figs'],
    ['a restart can begin with a number', ['Buy some oats', afterPause('2'), '2 figs'], 'Buy some oats 2 figs'],
    ['a restart is found in unspaced text', ['今日は雨でした。', afterPause('明日')], '今日は雨でした。明日'],
    ['a phrase that continues after a pause is not repeated', ['Buy oats', afterPause('Buy oats and')], 'Buy oats and'],
    ['a settled revision after a pause is not a restart', ['twenty five', afterPause('25', { isSettled: true })], '25'],
    ['a number rewritten as digits is not a restart', ['twenty five', '25'], '25'],
    [
        'a final result that covers a retained phrase does not repeat it',
        ['Buy some oats', afterPause('Then'), final('Buy some oats, then go.')],
        'Buy some oats, then go.',
    ],
];

for (const [name, results, expected] of CASES) {
    test(name, () => {
        const transcript = new Transcript();
        let time = 0;
        for (const result of results) {
            time += result.delay ?? WORD_MS;
            transcript.addResult(typeof result === 'string' ? { text: result } : result, time);
        }
        assert.equal(transcript.text, expected);
    });
}
