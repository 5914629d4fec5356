// When a version is due, and which versions are kept.
import { findChange } from '../text/change.js';
import { listChangedLines } from '../text/diff_summary.js';

const TIMED_REASON = 'autosave-interval';
const VERSION_INTERVAL_MS = 5 * 60_000;
const LARGE_REMOVAL_LENGTH = 200;
const MIN_MAJORITY_REMOVAL_LENGTH = 8;

const isWithinInterval = (time, otherTime) => Math.abs(time - otherTime) < VERSION_INTERVAL_MS;

/** Returns how many characters of `before` are gone from `after`. Lines that only moved don't count. */
function measureDroppedLength(before, after) {
    const change = findChange(before, after);
    if (!change) return 0;
    const { removed, added } = listChangedLines(before, after, change);
    const lineChange = findChange(removed.join('\n'), added.join('\n'));
    return Math.max(before.length - after.length, lineChange ? lineChange.to - lineChange.from : 0);
}

function isLargeRemoval(removedLength, text) {
    return (
        removedLength >= LARGE_REMOVAL_LENGTH ||
        (removedLength >= MIN_MAJORITY_REMOVAL_LENGTH && removedLength > text.length / 2)
    );
}

/** Collects the earlier texts of one open note that its next save must keep, as `{ text, reason }`. */
export class VersionTracker {
    #clock;
    #dueVersions = [];
    #timedVersionAt = null;
    /** The total length that edits have removed since the last save, which bounds what that save drops. */
    #removedLength = 0;

    constructor(clock) {
        this.#clock = clock;
    }

    /** `reason` is given for an edit that always keeps a version, such as a tool or a restore. */
    recordEdit({ previousText, change, reason }) {
        const removedLength = change.to - change.from;
        this.#removedLength += removedLength;
        // This covers text that is overwritten before it is saved. An edit that keeps the length only reorders lines.
        const removesMajority = removedLength > previousText.length / 2 && removedLength !== change.insert.length;
        if (removesMajority && previousText.length >= LARGE_REMOVAL_LENGTH) reason ??= 'removal';
        const now = this.#clock.now();
        if (this.#timedVersionAt === null || !isWithinInterval(now, this.#timedVersionAt)) {
            this.#timedVersionAt = now;
            reason ??= TIMED_REASON;
        }
        if (reason && previousText !== '') this.#dueVersions.push({ text: previousText, reason });
    }

    /** Returns the `versions` for a save of `text` over `savedText`, and `confirm`, to call once they are stored. */
    prepareSave(savedText, text) {
        const removedLength = this.#removedLength;
        const dueCount = this.#dueVersions.length;
        let versions = [...this.#dueVersions];
        const isKept = versions.some((version) => version.reason !== TIMED_REASON && version.text === savedText);
        if (
            !isKept &&
            isLargeRemoval(removedLength, savedText) &&
            isLargeRemoval(measureDroppedLength(savedText, text), savedText)
        ) {
            versions = [
                { text: savedText, reason: 'removal' },
                ...versions.filter((version) => version.text !== savedText),
            ];
        }
        const confirm = () => {
            this.#dueVersions.splice(0, dueCount);
            this.#removedLength -= removedLength;
        };
        return { versions, confirm };
    }

    /** Makes the next edit keep a version, as the first edit after opening does. */
    restartInterval() {
        this.#timedVersionAt = null;
    }
}

/** Returns the `versions` that a save keeps even on a full disk: no timed one, and no text that was never stored. */
export function selectEssentialVersions(versions, savedText) {
    return versions.filter(({ text, reason }) => text === savedText && reason !== TIMED_REASON);
}

/** Returns false for a timed version that would follow another among `entries` within the interval. */
export function isVersionAllowed(entries, { reason, savedAt }) {
    const isRecentTimed = (entry) => entry.reason === TIMED_REASON && isWithinInterval(savedAt, entry.savedAt);
    return reason !== TIMED_REASON || !entries.some(isRecentTimed);
}

/** Returns the oldest of `entries` beyond `maxCount`. A held version is neither counted nor pruned. */
export function selectPrunedEntries(entries, maxCount) {
    return entries.filter((entry) => !entry.isHeld).slice(0, -maxCount);
}
