import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

const PLIST = 'ios/Bareleaf/Info.plist';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const GRADLE_PROPERTIES = 'android/gradle.properties';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'bareleaf-prebuild-'));

const readOutput = (relativePath) => readFileSync(path.join(projectDirectory, relativePath), 'utf8');

function readUsageDescriptions() {
    const matches = readOutput(PLIST).matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g);
    return new Map([...matches].map(([, permission, description]) => [permission, description]));
}

function readAndroidPermissions({ removed }) {
    const matches = readOutput(MANIFEST).matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(.*?)>/g);
    return [...matches]
        .filter(([, , attributes]) => attributes.includes('tools:node="remove"') === removed)
        .map(([, permission]) => permission)
        .sort();
}

function readExtractionRules(tagName) {
    const rules = readOutput(`${RESOURCES}/xml/data_extraction_rules.xml`);
    return rules.slice(rules.indexOf(`<${tagName}`), rules.indexOf(`</${tagName}>`));
}

before(() => {
    for (const name of ['package.json', 'app.json', 'assets', 'modules', 'plugins']) {
        cpSync(name, path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    execFileSync('npm', ['run', 'expo', '--', 'prebuild', '--no-install'], { cwd: projectDirectory, stdio: 'pipe' });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('both projects use the app identifier', () => {
    assert.match(readOutput('ios/Bareleaf.xcodeproj/project.pbxproj'), /app\.bareleaf\.notebook/);
    assert.match(readOutput('android/app/build.gradle'), /applicationId 'app\.bareleaf\.notebook'/);
});

test('iOS requests only the permissions in use', () => {
    assert.deepEqual([...readUsageDescriptions().keys()].sort(), [
        'FaceID',
        'LocalNetwork',
        'Microphone',
        'SpeechRecognition',
    ]);
});

test('no iOS usage description is a library default', () => {
    for (const description of readUsageDescriptions().values()) assert.match(description, /^Bareleaf /);
});

test('iOS allows http only on the local network', () => {
    assert.match(readOutput(PLIST), /NSAllowsArbitraryLoads<\/key>\s*<false/);
    assert.match(readOutput(PLIST), /NSAllowsLocalNetworking<\/key>\s*<true/);
});

test('iOS links the module that checks for on-device recognition', () => {
    const options = ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'];
    const { modules } = JSON.parse(execFileSync('npx', ['--no', '--', ...options], { cwd: projectDirectory }));
    assert.ok(modules.some(({ pods }) => pods.some(({ podName }) => podName === 'OnDeviceSpeech')));
});

test('Android requests only the permissions in use', () => {
    const expected = ['INTERNET', 'RECORD_AUDIO', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE'];
    assert.deepEqual(readAndroidPermissions({ removed: false }), expected);
});

test('Android removes the unused permissions that libraries declare', () => {
    const expected = [
        'ACCESS_WIFI_STATE',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
    ];
    assert.deepEqual(readAndroidPermissions({ removed: true }), expected);
});

test('the Android manifest references both backup rule files', () => {
    assert.match(readOutput(MANIFEST), /dataExtractionRules="@xml\/data_extraction_rules"/);
    assert.match(readOutput(MANIFEST), /fullBackupContent="@xml\/backup_rules"/);
});

// createAsyncStorage keeps its file in a subdirectory of the database domain, which path="." includes.
test('API level 31 and later exclude the database from cloud backups', () => {
    assert.match(readExtractionRules('cloud-backup'), /<exclude domain="database" path="\."/);
    assert.doesNotMatch(readExtractionRules('cloud-backup'), /<include/);
});

test('API level 31 and later include the database in a device transfer', () => {
    assert.match(readExtractionRules('device-transfer'), /<include domain="database" path="\."/);
});

test('API levels 28 to 30 back up only for a device transfer', () => {
    assert.deepEqual(readOutput(`${RESOURCES}/xml-v28/backup_rules.xml`).match(/<include.*>/g), [
        '<include domain="database" path="." requireFlags="deviceToDeviceTransfer"/>',
    ]);
});

test('API levels below 28 exclude the database from every backup', () => {
    assert.match(readOutput(`${RESOURCES}/xml/backup_rules.xml`), /<exclude domain="database" path="\."/);
});

// Android's network security configuration has no address ranges, so core/sync/address.js enforces them.
test('Android release builds allow http', () => {
    assert.match(readOutput(MANIFEST), /usesCleartextTraffic="true"/);
});

test('Android release builds strip the debug logs that contain transcripts', () => {
    assert.match(readOutput(GRADLE_PROPERTIES), /^android.enableMinifyInReleaseBuilds=true$/m);
    assert.match(readOutput('android/app/proguard-rules.pro'), /assumenosideeffects class android.util.Log/);
    assert.match(readOutput('android/app/build.gradle'), /proguard-android-optimize.txt/);
});
