const MAX_ENTRY_COUNT = 4;

/** The `{ note, historyIndex }` of the notes that were used last, so that saving an open note needs no read. */
export class NoteCache {
    #recentEntries = new Map();
    #pinnedEntries = new Map();

    getEntry(id) {
        return this.#pinnedEntries.get(id) ?? this.#recentEntries.get(id);
    }

    deleteEntry(id) {
        this.#recentEntries.delete(id);
        this.#pinnedEntries.delete(id);
    }

    /** An entry that has once been set with `isPinned` is never evicted. */
    setEntry(id, entry, { isPinned = false } = {}) {
        this.#recentEntries.delete(id);
        if (isPinned || this.#pinnedEntries.has(id)) {
            this.#pinnedEntries.set(id, entry);
            return;
        }
        this.#recentEntries.set(id, entry);
        if (this.#recentEntries.size > MAX_ENTRY_COUNT)
            this.#recentEntries.delete(this.#recentEntries.keys().next().value);
    }
}
