import { Share } from 'react-native';
import { biometrics } from '../../device/biometrics.js';
import { clipboard } from '../../device/clipboard.js';
import { files } from '../../device/files.js';
import { deleteLegacyDatabaseFiles } from '../../device/legacy_database.js';
import { readRegionSettings } from '../../device/locale.js';
import { network } from '../../device/network.js';
import { screenGuard } from '../../device/screen_guard.js';
import { secrets } from '../../device/secrets.js';
import { shareText } from '../../device/share.js';
import { storage } from '../../device/storage.js';
import { describePlatform } from './platform.js';

const LONG_TEXT = 'a'.repeat(600_000);

describe('storage', () => {
    test('read returns values in the order of keys, with null for a missing key', async () => {
        await storage.write([
            ['a', '1'],
            ['b', '2'],
        ]);
        expect(await storage.read(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
    });
});

describe('region settings', () => {
    const { getLocales } = jest.requireMock('expo-localization');

    test('weekStart counts from 0 for Sunday', () => {
        expect(readRegionSettings().weekStart).toBe(1);
    });

    test.each([
        ['en-DE', { languageTag: 'en-US', languageCode: 'en', languageScriptCode: 'Latn', regionCode: 'DE' }],
        ['zh-Hant-US', { languageTag: 'zh-Hant', languageCode: 'zh', languageScriptCode: 'Hant', regionCode: 'US' }],
        ['fr', { languageTag: 'fr', languageCode: 'fr', languageScriptCode: null, regionCode: null }],
    ])('regionLocale is %s for %j', (expected, deviceLocale) => {
        getLocales.mockReturnValueOnce([deviceLocale]);
        expect(readRegionSettings().regionLocale).toBe(expected);
    });
});

describePlatform('android', () => {
    const { contentsByUri } = jest.requireMock('expo-file-system');

    test('deleting the legacy database leaves only the current one', () => {
        const uris = [
            'async-storage/bareleaf',
            'RKStorage',
            'RKStorage-journal',
            'AsyncStorage',
            'AsyncStorage-wal',
        ].map((name) => `file:///data/databases/${name}`);
        for (const uri of uris) contentsByUri.set(uri, 'rows');
        deleteLegacyDatabaseFiles();
        expect(uris.filter((uri) => contentsByUri.has(uri))).toEqual([uris[0]]);
    });
});

describe('network', () => {
    const NetInfo = jest.requireMock('@react-native-community/netinfo');

    test('the reachability probe is disabled', () => {
        const [configuration] = NetInfo.configure.mock.lastCall;
        expect(configuration.reachabilityShouldRun()).toBe(false);
    });

    test('watch ignores the initial state and repeated states', () => {
        const onChange = jest.fn();
        network.watch(onChange);
        const [listener] = NetInfo.addEventListener.mock.lastCall;
        for (const type of ['wifi', 'wifi', 'none', 'cellular']) listener({ type, isConnected: type !== 'none' });
        expect(onChange).toHaveBeenCalledTimes(2);
    });
});

describe('secure storage', () => {
    const { entries, showPrompt, WHEN_UNLOCKED_THIS_DEVICE_ONLY } = jest.requireMock('expo-secure-store');
    const KEY_NAME = 'lock.a-1';

    beforeEach(async () => {
        entries.clear();
        await secrets.write('sync', 'credentials');
        await biometrics.keep(KEY_NAME, 'note key');
        showPrompt.mockClear();
    });

    test('entries are restricted to this device', () => {
        const accessLevels = [...entries.values()].map((entry) => entry.keychainAccessible);
        expect(accessLevels).toEqual([WHEN_UNLOCKED_THIS_DEVICE_ONLY, WHEN_UNLOCKED_THIS_DEVICE_ONLY]);
    });

    test('reading the sync credentials shows no prompt', async () => {
        expect(await secrets.read('sync')).toBe('credentials');
        expect(showPrompt).not.toHaveBeenCalled();
    });

    test('reading a note key shows exactly one prompt', async () => {
        expect(await biometrics.recall(KEY_NAME)).toBe('note key');
        expect(showPrompt).toHaveBeenCalledTimes(1);
    });

    test('reading a note key rejects when the prompt is cancelled', async () => {
        showPrompt.mockRejectedValueOnce(new Error('Cancelled'));
        await expect(biometrics.recall(KEY_NAME)).rejects.toThrow('Cancelled');
    });

    test('a deleted note key reads as null', async () => {
        await biometrics.forget(KEY_NAME);
        expect(await biometrics.recall(KEY_NAME)).toBeNull();
    });

    describePlatform('ios', () => {
        test('replacing a note key shows no prompt', async () => {
            await biometrics.keep(KEY_NAME, 'new key');
            expect(showPrompt).not.toHaveBeenCalled();
        });
    });
});

describe('biometrics', () => {
    const { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } = jest.requireMock('expo-local-authentication');

    test.each([
        ['BIOMETRIC_STRONG', true],
        ['BIOMETRIC_WEAK', false],
    ])('with %s enrolled, isAvailable is %s', async (level, expected) => {
        getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel[level]);
        expect(await biometrics.isAvailable()).toBe(expected);
    });

    test('confirm is false when the prompt is cancelled', async () => {
        authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
        expect(await biometrics.confirm()).toBe(false);
    });
});

describe('screen guard', () => {
    const ScreenCapture = jest.requireMock('expo-screen-capture');

    describePlatform('ios', () => {
        test('raise blurs the app switcher snapshot at full intensity', async () => {
            await screenGuard.raise();
            expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
        });
    });

    describePlatform('android', () => {
        test('raise prevents screen capture', async () => {
            await screenGuard.raise();
            expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
        });
    });
});

describe('clipboard', () => {
    const { setStringAsync } = jest.requireMock('expo-clipboard');

    test('copy rejects when the native call returns false', async () => {
        setStringAsync.mockResolvedValueOnce(false);
        await expect(clipboard.copy('plain')).rejects.toThrow('refused');
    });

    describePlatform('ios', () => {
        test('copy accepts 600,000 characters', async () => {
            await clipboard.copy(LONG_TEXT);
            expect(setStringAsync).toHaveBeenLastCalledWith(LONG_TEXT);
        });
    });

    describePlatform('android', () => {
        test('copy rejects text over the Binder transaction limit', async () => {
            await expect(clipboard.copy(LONG_TEXT)).rejects.toMatchObject({ code: 'too-long' });
        });
    });
});

describe('files and sharing', () => {
    const { contentsByUri } = jest.requireMock('expo-file-system');
    const { shareAsync } = jest.requireMock('expo-sharing');
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    const BACKUP_URI = 'file:///cache/outbox/backup.json';

    test('shareText sends only the plain string', async () => {
        await shareText('plain');
        expect(shareSpy).toHaveBeenLastCalledWith({ message: 'plain' });
    });

    describePlatform('android', () => {
        test('shareText sends text over the Binder transaction limit as a file', async () => {
            expect(await shareText(LONG_TEXT)).toEqual({ asFile: true });
            expect(contentsByUri.get('file:///cache/outbox/note.txt')).toBe(LONG_TEXT);
        });
    });

    test('create truncates an existing file', () => {
        files.create('backup.json').append('earlier');
        const file = files.create('backup.json');
        file.append('[');
        file.append(']');
        expect(contentsByUri.get(BACKUP_URI)).toBe('[]');
    });

    test('share passes the file URI and content type', async () => {
        await files.create('backup.json').share();
        expect(shareAsync).toHaveBeenLastCalledWith(BACKUP_URI, { mimeType: 'application/json', UTI: 'public.json' });
    });

    test('clear deletes every cached file', async () => {
        files.create('backup.json');
        await files.clear();
        expect([...contentsByUri.keys()].filter((uri) => uri.startsWith('file:///cache/'))).toEqual([]);
    });

    test('clear is idempotent', async () => {
        await files.clear();
        await expect(files.clear()).resolves.toBeUndefined();
    });
});
