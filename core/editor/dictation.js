import { Transcript } from './transcript.js';

const STOP_TIMEOUT_MS = 2000;

/**
 * Listens through the device's `speech`. `onText` gets the transcript so far, and `onEnd` is called exactly once with
 * `{ text, problem }`, however listening ends. Returns `stop`, which lets the last phrase finish, `end`, which doesn't,
 * and `discard`, which ends with no text.
 */
export function startDictation({ speech, clock, diagnostics }, { onText, onEnd }) {
    const transcript = new Transcript();
    let hasEnded = false;
    let cancelTimeout = null;

    function finish(outcome) {
        if (hasEnded) return;
        hasEnded = true;
        cancelTimeout?.();
        onEnd(outcome);
    }

    const recognition = speech.listen({
        onResult(result) {
            if (hasEnded) return;
            transcript.addResult(result, clock.elapsed());
            onText(transcript.text);
        },
        onEnd(problem, error) {
            if (error) diagnostics.recordError('dictation', error);
            finish({ text: transcript.text, problem });
        },
    });

    function abortWithText(text) {
        if (hasEnded) return;
        finish({ text, problem: null });
        recognition.abort();
    }

    const end = () => abortWithText(transcript.text);
    return {
        end,
        discard: () => abortWithText(''),
        stop() {
            cancelTimeout ??= clock.after(STOP_TIMEOUT_MS, end);
            recognition.stop();
        },
    };
}
