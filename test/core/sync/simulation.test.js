import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { simulate } from '../../support/simulation.js';

const SEEDS = Number(process.env.SEEDS ?? 200);

test(`three devices converge and lose no text, over ${SEEDS} seeds`, async () => {
    for (let seed = 0; seed < SEEDS; seed++) await simulate(seed);
});

test('the simulation fails on a copy of the core that drops the text which loses a clash', async (context) => {
    await mkdir('dist', { recursive: true });
    const copy = await mkdtemp(path.resolve('dist/core-'));
    context.after(() => rm(copy, { recursive: true }));
    await cp('core', copy, { recursive: true });
    const rules = path.join(copy, 'notebook/clash.js');
    await writeFile(rules, (await readFile(rules, 'utf8')).replaceAll('await keepLoser(entry, verdict);', ''));
    const { startServices } = await import(pathToFileURL(path.join(copy, 'services.js')));
    await assert.rejects(async () => {
        for (let seed = 0; seed < 200; seed++) await simulate(seed, startServices);
    }, /text was lost/);
});
