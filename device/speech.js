import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as Recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { supportsLanguageOnDevice } from '../modules/on_device_speech/index.js';
import { rankLanguageTags } from './language_tags.js';

// Before Android 13, staying on the device is only a preference.
const FIRST_OFFLINE_ANDROID = 33;
const PROBLEMS = {
    aborted: null,
    'no-speech': null,
    'speech-timeout': null,
    'not-allowed': 'denied',
    'service-not-allowed': 'unavailable',
    'language-not-supported': 'unavailable',
};

/** iOS uses the network, whatever the request says, for a language that it can't recognise on the device. */
async function chooseIosLanguage(deviceLocale) {
    const { locales } = await Recogniser.getSupportedLocales({});
    const lang = rankLanguageTags(locales, deviceLocale).find(supportsLanguageOnDevice);
    return lang ? { lang } : { problem: 'unavailable' };
}

async function chooseAndroidLanguage(deviceLocale) {
    if (Platform.Version < FIRST_OFFLINE_ANDROID || !Recogniser.supportsOnDeviceRecognition())
        return { problem: 'unavailable' };
    const { locales, installedLocales } = await Recogniser.getSupportedLocales({});
    const [installedTag] = rankLanguageTags(installedLocales, deviceLocale);
    if (installedTag) return { lang: installedTag };
    const [downloadableTag] = rankLanguageTags(locales, deviceLocale);
    if (!downloadableTag) return { problem: 'unavailable' };
    // This may only queue the download, so the next try looks again.
    Promise.allSettled([Recogniser.androidTriggerOfflineModelDownload({ locale: downloadableTag })]);
    return { problem: 'no-model' };
}

/** `{ lang }` where recognition is sure to stay on the device, and otherwise `{ problem }`. */
async function prepareRecognition() {
    if (!(await Recogniser.requestMicrophonePermissionsAsync()).granted) return { problem: 'denied' };
    const [deviceLocale] = getLocales();
    return Platform.OS === 'android' ? chooseAndroidLanguage(deviceLocale) : chooseIosLanguage(deviceLocale);
}

/** iOS gives a result a confidence only once its phrase is finished. */
function parseResult({ results: [bestResult], isFinal }) {
    return { text: bestResult?.transcript ?? '', isFinal, isSettled: isFinal || bestResult?.confidence > 0 };
}

export const speech = {
    /** `onEnd` comes once, last, with null or 'denied', 'unavailable', 'no-model' or 'interrupted', and any error. */
    listen({ onResult, onEnd }) {
        let subscriptions = null;
        let problem = null;
        let ended = false;
        const end = (cause, error) => {
            if (ended) return;
            ended = true;
            subscriptions?.forEach((subscription) => subscription.remove());
            onEnd(cause, error);
        };
        const start = (lang) => {
            subscriptions = [
                Recogniser.addListener('result', (event) => onResult(parseResult(event))),
                Recogniser.addListener(
                    'error',
                    ({ error }) => (problem = error in PROBLEMS ? PROBLEMS[error] : 'interrupted'),
                ),
                Recogniser.addListener('end', () => end(problem)),
            ];
            Recogniser.start({
                lang,
                requiresOnDeviceRecognition: true,
                continuous: true,
                interimResults: true,
                addsPunctuation: true,
            });
        };
        prepareRecognition()
            .then((ready) => (ready.problem ? end(ready.problem) : ended || start(ready.lang)))
            .catch((error) => end('unavailable', error));
        const halt = (method) => () => (subscriptions && !ended ? Recogniser[method]() : end(null));
        return { stop: halt('stop'), abort: halt('abort') };
    },
};
