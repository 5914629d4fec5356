import { cleanText } from '../text/paste.js';
import { joinPhrases } from '../text/spoken.js';

const MIN_PAUSE_MS = 1000;
const MAX_FIRST_RESULT_LENGTH = 12;

const normalizePhrase = (phrase) => phrase.toLowerCase().replace(/[\s\p{P}]/gu, '');

/** True if `next` has lost at least half of a `previous` of several words. Writing numbers as digits doesn't count. */
function isTruncated(previous, next) {
    const isHalved = 2 * normalizePhrase(next).length <= normalizePhrase(previous).length;
    return isHalved && /\s/.test(previous) && !/\d/.test(next);
}

/** True if `next` is short enough to be a phrase's first result, and neither extends nor respells `previous`. */
function isPhraseStart(previous, next) {
    const [previousLetters, nextLetters] = [previous, next].map(normalizePhrase);
    const isUnrelated = nextLetters.length < previousLetters.length || nextLetters[0] !== previousLetters[0];
    return isUnrelated && nextLetters.length <= MAX_FIRST_RESULT_LENGTH;
}

/**
 * Accumulates recognition results. A result normally replaces the interim result before it. Before iOS 18, the
 * recogniser can instead restart after a pause with no final result, and then the earlier interim result is retained.
 */
export class Transcript {
    #finalText = '';
    #retainedText = '';
    #interimText = '';
    #interimChangedAt = 0;

    get text() {
        return cleanText([this.#finalText, this.#retainedText, this.#interimText].reduce(joinPhrases));
    }

    /** `isSettled` marks a result that restates a finished phrase. `time` is in milliseconds. */
    addResult({ text, isFinal, isSettled = isFinal }, time) {
        if (text.trim()) this.#replaceInterim(text.trim(), isSettled, time);
        if (!isFinal) return;
        this.#finalText = this.text;
        this.#retainedText = '';
        this.#interimText = '';
    }

    #replaceInterim(next, isSettled, time) {
        const previous = this.#interimText;
        const followsPause = !isSettled && time - this.#interimChangedAt >= MIN_PAUSE_MS;
        if (isTruncated(previous, next) || (followsPause && isPhraseStart(previous, next))) {
            this.#retainedText = joinPhrases(this.#retainedText, previous);
        } else if (normalizePhrase(next).startsWith(normalizePhrase(this.#retainedText + previous))) {
            // This result covers the retained phrases too.
            this.#retainedText = '';
        }
        if (normalizePhrase(next) !== normalizePhrase(previous)) this.#interimChangedAt = time;
        this.#interimText = next;
    }
}
