import { UserFacingError } from '../errors.js';
import { combine } from '../text/compare.js';
import { isExposed } from './history.js';
import { isLocked } from './note.js';

const SWEEP_BYTES = 1_000_000;

/** Reads notes' histories, and seals what is clear of locked ones. `lock` is the note's open lock, where it has one. */
export class Versions {
    #notebook;
    #store;

    constructor({ notebook, store }) {
        this.#notebook = notebook;
        this.#store = store;
    }

    /** `{ versions, damaged }`, newest first. A version with `keys` asks for the password that it was sealed under. */
    async list(id, lock) {
        if (!this.#notebook.summaries.has(id)) return { versions: [], damaged: false };
        if (lock) await this.sweep(id, { lock });
        const versions = await this.#withHistory(id, lock, (history, ring) => {
            const describe = async (version) => {
                const { n, savedAt, reason, size, held, keys } = version;
                const line = await history.lineOf(version, ring);
                return {
                    n,
                    savedAt,
                    reason,
                    size,
                    held,
                    line,
                    keys: line === null && keys && isLocked(keys) ? keys : null,
                };
            };
            return Promise.all(history.listed.reverse().map(describe));
        });
        return { versions, damaged: this.#store.partNames(id).includes('damaged') };
    }

    read(id, n, lock) {
        return this.#withHistory(id, lock, async (history, ring) => {
            const text = history.find(n) ? await history.textOf(history.find(n), ring) : null;
            if (text === null) throw new UserFacingError('damaged', 'This version is damaged and can’t be opened.');
            return text;
        });
    }

    /** Merges a version that lost a clash into `text`. `versionLock` is the version's own lock, if it has another. */
    async combineWith(id, n, text, lock, versionLock = lock) {
        const lost = await this.read(id, n, versionLock);
        const base = await this.#withHistory(id, lock, async (history, ring) => {
            const version = history.find(history.find(n)?.base);
            return version && ((await history.textOf(version, ring)) ?? history.textOf(version, versionLock ?? ring));
        });
        return combine(base, text, lost);
    }

    clear(id) {
        return this.#notebook.update(id, (entry) => entry.eraseHistory());
    }

    dismissNotice(id) {
        return this.#notebook.update(id, (entry) => entry.dismissNotice());
    }

    /**
     * Seals whatever is still clear of a locked note, about a megabyte to a write. With `lock`, versions that are
     * sealed under its password move to the history key too, so that they outlive that password.
     */
    async sweep(id, { lock, onProgress } = {}) {
        const passedOver = new Set();
        const isDue = (version) =>
            isExposed(version) || (lock && version.keys?.salt === lock.salt && !passedOver.has(version.n));
        const sealSome = async (entry) => {
            if (!entry.sealTo) return [0, 0];
            const history = await entry.history();
            const due = history.all.filter(isDue);
            let sealed = 0;
            for (let bytes = 0; sealed < due.length && bytes < SWEEP_BYTES; bytes += due[sealed++].size) {
                const version = due[sealed];
                const text = await history.textOf(version, lock ?? {});
                if (text !== null) await history.write(version, text, entry.sealTo);
                else if (isExposed(version)) history.keepOnly((other) => other !== version);
                else passedOver.add(version.n);
            }
            return [sealed, due.length - sealed];
        };
        for (let done = 0; ;) {
            const [sealed, left] = await this.#notebook.update(id, sealSome);
            done += sealed;
            if (done === 0 || !(await this.#store.flush()) || left === 0) return;
            onProgress?.({ done, total: done + left });
        }
    }

    /** Finishes every sweep that is due. One that fails stays due. */
    async sweepAll() {
        const due = [...this.#notebook.summaries.values()].filter((card) => card.local.unswept);
        for (const { id } of due) await Promise.allSettled([this.sweep(id)]);
    }

    #withHistory(id, lock, use) {
        return this.#notebook.update(id, async (entry) => use(await entry.history(), lock ?? entry.note.content));
    }
}
