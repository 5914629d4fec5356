import { readFileSync } from 'node:fs';

export const readFixture = (name) => JSON.parse(readFileSync(`test/fixtures/${name}.json`, 'utf8'));
