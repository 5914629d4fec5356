import { cleanText } from '../text/paste.js';
import { joinPhrases } from '../text/spoken.js';

const LAST_WORD_MS = 2000;

/**
 * Listens through the device's `speech`. `onText` gets the transcript so far, and `onEnd` is called exactly once
 * with `{ text, problem }`, however listening ends. Returns `stop`, which lets the last phrase finish, and `end`.
 */
export function startDictation({ speech, clock }, { onText, onEnd }) {
    let finished = '';
    let partial = '';
    let ended = false;
    let cancelTimer = null;
    const transcript = () => cleanText(joinPhrases(finished, partial));
    const finish = (problem) => {
        if (ended) return;
        ended = true;
        cancelTimer?.();
        onEnd({ text: transcript(), problem });
    };
    const listening = speech.listen({
        onResult({ text, isFinal }) {
            if (ended) return;
            if (isFinal) finished = joinPhrases(finished, text.trim() || partial);
            partial = isFinal ? '' : text || partial;
            onText(transcript());
        },
        onEnd: finish,
    });
    const end = () => {
        if (ended) return;
        finish();
        listening.abort();
    };
    return {
        end,
        stop() {
            cancelTimer ??= clock.after(LAST_WORD_MS, end);
            listening.stop();
        },
    };
}
