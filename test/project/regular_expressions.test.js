// hermesc checks the literals of a bundle when `npm run build:phone` compiles it, but not a pattern built from a string.
// This records each such pattern as the core builds it, and has hermesc compile it as a literal.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';

const COMPILER_PATHS = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const skip = process.platform === 'linux' && process.arch !== 'x64' && 'hermesc has no build for this processor';
const AWKWARD_QUERIES = [
    '\\^$.*+?()[]{}|/-',
    'a{2,1} [z-a] (?<x> \\p{x} \\k \\8',
    'a\nb\u2028c\0',
    '\uD83D \uDC4B',
    '👋🏽 İßﬁ é\u0301 한글 ـَ',
];

/** Returns what hermesc reports for `patterns`, which is '' if it accepts them all. */
function compilePatterns(patterns) {
    const compilerPath = path.join('node_modules/hermes-compiler/hermesc', COMPILER_PATHS[process.platform]);
    const input = patterns.map((pattern) => `print(${pattern});`).join('\n');
    const { status, stderr, error } = spawnSync(compilerPath, ['-w', '-dump-bytecode', '-'], {
        input,
        encoding: 'utf8',
        maxBuffer: Infinity,
    });
    assert.ifError(error);
    return status === 0 ? '' : `hermesc exited with ${status}: ${stderr}`;
}

/** Runs `task`, and returns `{ pattern, callSite }` for each RegExp that it constructs. `callSite` is 'URL:line'. */
async function recordPatterns(task) {
    const NativeRegExp = RegExp;
    const records = [];
    function construct(_target, parameters) {
        const pattern = new NativeRegExp(...parameters);
        const callerFrame = new Error().stack.split('\n')[2];
        records.push({ pattern, callSite: /file:.*?:\d+(?=:\d+)/.exec(callerFrame)?.[0] });
        return pattern;
    }
    globalThis.RegExp = new Proxy(NativeRegExp, { construct });
    await task().finally(() => (globalThis.RegExp = NativeRegExp));
    return records;
}

function listCallSites(url) {
    const lines = readFileSync(url, 'utf8').split('\n');
    return lines.flatMap((line, index) => (/\bRegExp\(/.test(line) ? [`${url}:${index + 1}`] : []));
}

// ESLint allows the RegExp constructor in no other part of the app.
const moduleUrls = readdirSync('core', { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => pathToFileURL(path.join('core', name)));

const records = await recordPatterns(async () => {
    for (const url of moduleUrls) await import(url);
    const { runTextCase } = await import('../support/text_rules.js');
    JSON.parse(readFileSync('test/fixtures/text_cases.json', 'utf8')).forEach(runTextCase);
    for (const query of AWKWARD_QUERIES) {
        for (const tool of ['search', 'find']) runTextCase({ tool, query, input: `é ${query}` });
    }
});

test('every RegExp constructor call in the core was reached', () => {
    const reachedSites = new Set(records.map(({ callSite }) => callSite));
    assert.deepEqual(
        moduleUrls.flatMap(listCallSites).filter((callSite) => !reachedSites.has(callSite)),
        [],
    );
});

test('hermesc accepts every pattern that the core builds from a string', { skip }, () => {
    assert.equal(compilePatterns([...new Set(records.map(({ pattern }) => String(pattern)))]), '');
});

test('a pattern that only V8 accepts is recorded and rejected', { skip }, async () => {
    const [{ pattern }] = await recordPatterns(
        async () => new RegExp(String.raw`\p{scx=Myanmar}\p{scx=Thai}\p{scx=Hebrew}`, 'u'),
    );
    assert.match(compilePatterns([pattern]), /Invalid property name/);
});
