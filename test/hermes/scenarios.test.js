// A file in scenarios/ exports `{ title, launches, deviceState?, isOptimized? }`. Each launch is a new process on the
// same device, and lists steps as `[name, ...parameters]`, with the names of runtime/steps.js.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { buildScript, launchScript, requireHermesPath } from './launch.js';

requireHermesPath();

async function loadScenario(fileName) {
    return { name: path.parse(fileName).name, ...(await import(`./scenarios/${fileName}`)).default };
}

const scenarios = await Promise.all(readdirSync('test/hermes/scenarios').map(loadScenario));

for (const platform of ['android', 'ios']) {
    let script;
    for (const scenario of scenarios) {
        test(`${platform}: ${scenario.title}`, () => {
            script ??= buildScript(platform);
            let { deviceState } = scenario;
            for (const steps of scenario.launches) {
                deviceState = launchScript(script, { platform, steps, deviceState }, scenario);
            }
        });
    }
}
