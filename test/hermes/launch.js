// Builds a platform's release bundle, and launches it on the Hermes VM with runtime/ in place of the native side.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

// The scripts stay there after a run, because stack traces point into them.
const OUTPUT_DIRECTORY = 'dist/hermes';
const PROCESS_OPTIONS = { encoding: 'utf8', stdio: 'pipe', timeout: 900_000, maxBuffer: Infinity };

export function requireHermesPath() {
    assert.ok(process.env.HERMES_PATH, 'Set HERMES_PATH to a Hermes VM. See docs/phones.md.');
    return process.env.HERMES_PATH;
}

/** Returns the source of the runtime, followed by that of the app. */
export function buildScript(platform) {
    const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle.js`;
    const options = `--platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath}`;
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    execFileSync('npm', ['run', 'expo', '--', 'export:embed', ...options.split(' ')], PROCESS_OPTIONS);
    const { outputFiles } = buildSync({ entryPoints: ['test/hermes/runtime/index.js'], bundle: true, write: false });
    return outputFiles[0].text + readFileSync(bundlePath, 'utf8');
}

/**
 * Runs `launchOptions`, `{ platform, steps, deviceState }`, in a new VM, and returns the `deviceState` that it leaves.
 * Compiling is slow with `isOptimized`, as in a release build. Otherwise each function is compiled on its first call.
 */
export function launchScript(script, launchOptions, { name, isOptimized }) {
    const scriptPath = `${OUTPUT_DIRECTORY}/${launchOptions.platform}.${name}.js`;
    writeFileSync(scriptPath, `var launchOptions = ${JSON.stringify(launchOptions)};\n${script}`);
    const options = [isOptimized ? '-O' : '-lazy', '-w', '-Xmicrotask-queue', scriptPath];
    const output = execFileSync(requireHermesPath(), options, PROCESS_OPTIONS);
    const { error, deviceState } = JSON.parse(output.split('\n').findLast((line) => line.startsWith('{"')));
    if (error) throw new Error(error);
    return deviceState;
}
