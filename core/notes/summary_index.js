import { compareListOrder, isListed } from './note_summary.js';

// Past this many changes, sorting the list again is cheaper than moving each row.
const MAX_INCREMENTAL_CHANGE_COUNT = 32;

/** Returns the index of the first of the `sorted` summaries that doesn't precede `summary`. */
function findSortedIndex(sorted, summary) {
    let low = 0;
    for (let high = sorted.length; low < high;) {
        const middle = (low + high) >> 1;
        if (compareListOrder(sorted[middle], summary) < 0) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** Every note's summary in memory, with the views of them that would otherwise take a pass over all notes. */
export class SummaryIndex {
    /** Every summary by id, tombstones included. */
    byId = new Map();
    pendingIds = new Set();
    damagedIds = new Set();
    #sorted = null;
    #unsortedChanges = [];

    /** Stores `summary`, and returns the one that it replaces. */
    setSummary(summary) {
        const { id } = summary;
        const previous = this.byId.get(id);
        this.byId.set(id, summary);
        this.pendingIds[summary.isPending ? 'add' : 'delete'](id);
        this.damagedIds[summary.isDamaged ? 'add' : 'delete'](id);
        if (this.#sorted && this.#unsortedChanges.push({ summary, previous }) > MAX_INCREMENTAL_CHANGE_COUNT) {
            this.#sorted = null;
            this.#unsortedChanges = [];
        }
        return previous;
    }

    /** Returns the live notes' summaries in list order. It is the same array until something changes. */
    listSummaries() {
        this.#sorted ??= [...this.byId.values()].filter(isListed).sort(compareListOrder);
        if (this.#unsortedChanges.length === 0) return this.#sorted;
        const sorted = this.#sorted.slice();
        for (const { summary, previous } of this.#unsortedChanges.splice(0)) {
            const wasListed = previous && isListed(previous);
            if (wasListed && isListed(summary) && compareListOrder(previous, summary) === 0) {
                sorted[findSortedIndex(sorted, previous)] = summary;
                continue;
            }
            if (wasListed) sorted.splice(findSortedIndex(sorted, previous), 1);
            if (isListed(summary)) sorted.splice(findSortedIndex(sorted, summary), 0, summary);
        }
        return (this.#sorted = sorted);
    }
}
