const PHRASES = ['This is a scripted transcript.', 'On a phone your own words appear here.'];
const WORD_MS = 200;

const RESULTS = PHRASES.flatMap((phrase) =>
    phrase
        .split(' ')
        .map((_, index, words) => ({ text: words.slice(0, index + 1).join(' '), isFinal: index === words.length - 1 })),
);

/** Plays a script. `mode` may be 'denied', 'unavailable', 'silent' or 'interrupted'. */
export const createSpeech = (mode) => ({
    listen({ onResult, onEnd }) {
        const script = RESULTS.slice(0, { denied: 0, unavailable: 0, silent: 0, interrupted: 7 }[mode]);
        const end = (problem) => {
            clearInterval(timer);
            onEnd(problem);
        };
        const timer = setInterval(() => {
            if (script.length > 0) onResult(script.shift());
            else if (mode && mode !== 'silent') end(mode);
        }, WORD_MS);
        return { stop: () => end(null), abort: () => end(null) };
    },
});
