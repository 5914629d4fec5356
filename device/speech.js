import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as Recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';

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

/** `{ lang }` where recognition is sure to stay on the device, and otherwise `{ problem }`. */
async function prepare() {
    if (!(await Recogniser.requestMicrophonePermissionsAsync()).granted) return { problem: 'denied' };
    const isAndroid = Platform.OS === 'android';
    if ((isAndroid && Platform.Version < FIRST_OFFLINE_ANDROID) || !Recogniser.supportsOnDeviceRecognition()) {
        return { problem: 'unavailable' };
    }
    const [{ languageTag, languageCode, regionCode }] = getLocales();
    // iOS vouches only for the device's own locale, and for any other would quietly use the network.
    if (!isAndroid) return { lang: regionCode ? `${languageCode}-${regionCode}` : languageTag };

    const { locales, installedLocales } = await Recogniser.getSupportedLocales({});
    const nearest = (tags) =>
        tags.find((tag) => tag === languageTag) ?? tags.find((tag) => tag.startsWith(`${languageCode}-`));
    if (nearest(installedLocales)) return { lang: nearest(installedLocales) };
    if (!nearest(locales)) return { problem: 'unavailable' };
    // This may only queue the download, so the next try looks again.
    Promise.allSettled([Recogniser.androidTriggerOfflineModelDownload({ locale: nearest(locales) })]);
    return { problem: 'no-model' };
}

export const speech = {
    /** `onEnd` comes once, last, with null or 'denied', 'unavailable', 'no-model' or 'interrupted'. */
    listen({ onResult, onEnd }) {
        let subscriptions = null;
        let problem = null;
        let ended = false;
        const end = (cause) => {
            if (ended) return;
            ended = true;
            subscriptions?.forEach((subscription) => subscription.remove());
            onEnd(cause);
        };
        const start = (lang) => {
            subscriptions = [
                Recogniser.addListener('result', ({ results, isFinal }) =>
                    onResult({ text: results[0]?.transcript ?? '', isFinal }),
                ),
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
        prepare()
            .then((ready) => (ready.problem ? end(ready.problem) : ended || start(ready.lang)))
            .catch(() => end('unavailable'));
        const halt = (method) => () => (subscriptions && !ended ? Recogniser[method]() : end(null));
        return { stop: halt('stop'), abort: halt('abort') };
    },
};
