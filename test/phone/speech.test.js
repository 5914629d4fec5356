import { Platform } from 'react-native';
import { speech } from '../../device/speech.js';
import { describePlatform, isAndroid } from './platform.js';

const { events, ExpoSpeechRecognitionModule: recogniser } = jest.requireMock('expo-speech-recognition');
const { getLocales } = jest.requireMock('expo-localization');
const { supportsLanguageOnDevice } = jest.requireMock('../../modules/on_device_speech/index.js');
const versionSpy = jest.spyOn(Platform, 'Version', 'get');
const onResult = jest.fn();
const onEnd = jest.fn();

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const listEndProblems = () => onEnd.mock.calls.map(([problem]) => problem);

async function startListening() {
    const recognition = speech.listen({ onResult, onEnd });
    await flushPromises();
    return recognition;
}

function expectEndWithoutStart(problem) {
    expect(listEndProblems()).toEqual([problem]);
    expect(recogniser.start).not.toHaveBeenCalled();
}

beforeEach(() => {
    jest.clearAllMocks();
    supportsLanguageOnDevice.mockImplementation(() => true);
    events.removeAllListeners();
    versionSpy.mockReturnValue(isAndroid ? 34 : '18.0');
});

test('recognition is required to run on the device', async () => {
    await startListening();
    expect(recogniser.start).toHaveBeenCalledWith(expect.objectContaining({ requiresOnDeviceRecognition: true }));
});

test('a partial result is forwarded to onResult', async () => {
    await startListening();
    events.emit('result', { isFinal: false, results: [{ transcript: 'hallo' }] });
    expect(onResult).toHaveBeenCalledWith({ text: 'hallo', isFinal: false, isSettled: false });
});

test('an empty result list is forwarded as empty text', async () => {
    await startListening();
    events.emit('result', { isFinal: true, results: [] });
    expect(onResult).toHaveBeenCalledWith({ text: '', isFinal: true, isSettled: true });
});

test('an audio error calls onEnd once, even if stop follows', async () => {
    const recognition = await startListening();
    events.emit('error', { error: 'audio-capture' });
    events.emit('end');
    recognition.stop();
    expect(listEndProblems()).toEqual(['interrupted']);
});

test('stop removes every event listener', async () => {
    const recognition = await startListening();
    expect(events.eventNames()).toHaveLength(3);
    recognition.stop();
    expect(events.eventNames()).toEqual([]);
});

test('recognition does not start without the microphone permission', async () => {
    recogniser.requestMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: false });
    await startListening();
    expectEndWithoutStart('denied');
});

test('recognition does not start without on-device support', async () => {
    (isAndroid ? recogniser.supportsOnDeviceRecognition : supportsLanguageOnDevice).mockReturnValueOnce(false);
    await startListening();
    expectEndWithoutStart('unavailable');
});

test('recognition does not start if aborted during the permission prompt', async () => {
    speech.listen({ onResult, onEnd }).abort();
    await flushPromises();
    expectEndWithoutStart(null);
});

describePlatform('ios', () => {
    const locales = ['de-AT', 'de-CH', 'de-DE', 'en-AE', 'en-GB', 'en-US', 'zh-CN', 'zh-HK', 'zh-TW'];

    beforeEach(() => recogniser.getSupportedLocales.mockResolvedValueOnce({ locales, installedLocales: locales }));

    test.each([
        ['de-AT', { languageCode: 'de', regionCode: 'AT' }],
        ['en-US', { languageCode: 'en', languageRegionCode: 'DE', regionCode: 'DE' }],
        ['en-GB', { languageCode: 'en', languageRegionCode: 'GB', regionCode: 'US' }],
        ['zh-TW', { languageCode: 'zh', languageScriptCode: 'Hant', regionCode: 'US' }],
    ])('lang is %s for %j', async (lang, deviceLocale) => {
        getLocales.mockReturnValueOnce([deviceLocale]);
        await startListening();
        expect(recogniser.start).toHaveBeenCalledWith(expect.objectContaining({ lang }));
    });

    test('a listed language that would use the network is skipped', async () => {
        supportsLanguageOnDevice.mockImplementation((tag) => tag !== 'de-AT');
        await startListening();
        expect(recogniser.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'de-DE' }));
    });

    test('recognition does not start if on-device support can’t be checked', async () => {
        supportsLanguageOnDevice.mockImplementation(() => {
            throw new Error('Cannot find native module');
        });
        await startListening();
        expectEndWithoutStart('unavailable');
    });
});

describePlatform('android', () => {
    test('lang is the installed locale of the device language', async () => {
        await startListening();
        expect(recogniser.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'de-DE' }));
    });

    test('recognition does not start below API level 33', async () => {
        versionSpy.mockReturnValue(32);
        await startListening();
        expectEndWithoutStart('unavailable');
    });

    test('recognition does not start without an installed language model', async () => {
        recogniser.getSupportedLocales.mockResolvedValueOnce({ locales: ['de-DE'], installedLocales: [] });
        await startListening();
        expectEndWithoutStart('no-model');
    });
});
