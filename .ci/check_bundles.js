// Fails if the source map of a phone bundle lists a module that must not ship.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const EXCLUDED_SOURCE = /^\/(?:dev|test|bench|server)\/|\/node_modules\/(?:idb-keyval|react-native-web)\//;

for (const platform of ['ios', 'android']) {
    const outputDirectory = path.join('dist/phone/_expo/static/js', platform);
    const sourceMapName = readdirSync(outputDirectory).find((name) => name.endsWith('.map'));
    const { sources } = JSON.parse(readFileSync(path.join(outputDirectory, sourceMapName), 'utf8'));

    assert.ok(sources.includes('/device/storage.js'), `${sourceMapName} does not list /device/storage.js`);
    assert.deepEqual(
        sources.filter((source) => EXCLUDED_SOURCE.test(source)),
        [],
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`);
}
