import { applyChange } from '../text/change.js';
import { detach } from '../text/characters.js';

const MAX_STEPS = 300;
/** The budget for the steps' text, at two bytes a UTF-16 unit. It holds six whole-note changes at the size cap. */
const MAX_UNDO_BYTES = 24 * 1024 * 1024;
const BURST_GAP_MS = 1000;

/**
 * The undo history of one opening of one note. A step is `{ from, removed, inserted, before, after }`:
 * the two texts at `from`, and the selection on either side.
 */
export class UndoHistory {
    #done = [];
    #undone = [];
    /** When the newest step was last typed in, while further typing may join it. */
    #typedAt = null;

    get canUndo() {
        return this.#done.length > 0;
    }

    get canRedo() {
        return this.#undone.length > 0;
    }

    /** Records `change`, about to be made to `text`. Typing passes the time as `typedAt`, and joins a burst that it touches. */
    record(text, { from, to, insert }, { before, after, typedAt = null }) {
        const last = this.#done.at(-1);
        const inBurst = typedAt !== null && this.#typedAt !== null && typedAt - this.#typedAt < BURST_GAP_MS;
        const lastEnd = inBurst ? last.from + last.inserted.length : -1;
        if (inBurst && from <= lastEnd && to >= last.from) {
            const start = Math.min(from, last.from);
            const [left, right] = [text.slice(start, last.from), text.slice(lastEnd, Math.max(to, lastEnd))];
            const inserted = applyChange(left + last.inserted + right, { from: from - start, to: to - start, insert });
            Object.assign(last, {
                from: start,
                removed: detach(left + last.removed + right),
                inserted: detach(inserted),
                after,
            });
        } else {
            // A slice that is nearly its whole text retains little else, so copying it would only cost time.
            const isWholeText = text.length - (to - from) < Math.max(to - from, insert.length) / 100;
            const [removed, inserted] = [text.slice(from, to), insert].map((part) =>
                isWholeText ? part : detach(part),
            );
            this.#done.push({ from, removed, inserted, before, after });
            this.#dropOldestSteps();
        }
        this.#undone = [];
        this.#typedAt = typedAt;
        if (this.#done.at(-1).removed === this.#done.at(-1).inserted) {
            this.#done.pop();
            this.endBurst();
        }
    }

    endBurst() {
        this.#typedAt = null;
    }

    /** The `{ change, selection }` that takes the last step back, or null. */
    undo() {
        const step = this.#move(this.#done, this.#undone);
        return step && { change: swap(step.from, step.inserted, step.removed), selection: step.before };
    }

    redo() {
        const step = this.#move(this.#undone, this.#done);
        return step && { change: swap(step.from, step.removed, step.inserted), selection: step.after };
    }

    #dropOldestSteps() {
        let byteCount = this.#done.reduce((sum, step) => sum + getStepBytes(step), 0);
        while (this.#done.length > MAX_STEPS || (byteCount > MAX_UNDO_BYTES && this.#done.length > 1)) {
            byteCount -= getStepBytes(this.#done.shift());
        }
    }

    #move(source, target) {
        this.endBurst();
        if (source.length === 0) return null;
        target.push(source.pop());
        return target.at(-1);
    }
}

const getStepBytes = ({ removed, inserted }) => 2 * (removed.length + inserted.length);

const swap = (from, old, insert) => ({ from, to: from + old.length, insert });
