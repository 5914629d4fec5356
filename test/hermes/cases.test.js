import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runOnEngine } from '../../bench/support/hermes.js';
import { readFixture } from './fixtures.js';
import { requireHermesPath } from './launch.js';

// Intl.NumberFormat and toLocaleUpperCase come from the operating system, and are placeholders in a Linux VM.
const CASES_NEEDING_PLATFORM_INTL = [
    'sort-az: German separators',
    'sort-az: a German point that groups nothing',
    'sort-az: French groups with any space',
    'sort-az: Indian groups',
    'uppercase: Turkish',
];

requireHermesPath();

const textCases = readFixture('text_cases');
const mergeCases = readFixture('merge_cases');
const { textResults, mergeResults } = await runOnEngine(new URL('run_cases.js', import.meta.url), {
    textCases,
    mergeCases,
});

for (const [index, { tool, name, expected }] of textCases.entries()) {
    const title = `${tool}: ${name}`;
    const skip = process.platform === 'linux' && CASES_NEEDING_PLATFORM_INTL.includes(title);
    test(title, { skip }, () => assert.deepEqual(textResults[index], expected));
}

for (const [index, { name, expected }] of mergeCases.entries()) {
    test(`merge: ${name}`, () => assert.equal(mergeResults[index], expected));
}
