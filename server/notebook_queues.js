const MAX_CACHED_TOKENS = 10_000;

/**
 * Runs at most one read and one write query per notebook. Without this, the writers of one notebook would fill the
 * connection pool while they wait for its row lock, and every other notebook would wait behind them.
 */
export class NotebookQueues {
    #findNotebook;
    #notebooksByToken = new Map();
    #lastQueries = new Map();

    /** `findNotebook(token)` resolves to a notebook id, or rejects. */
    constructor(findNotebook) {
        this.#findNotebook = findNotebook;
    }

    /** `access` is 'read' or 'write'. The token cache only chooses the queue: `runQuery` must authorise `token`. */
    async run(token, access, runQuery) {
        const key = `${access}:${await this.#getNotebook(token)}`;
        const query = this.#lastQueries.get(key)?.then(runQuery, runQuery) ?? runQuery();
        this.#lastQueries.set(key, query);
        try {
            return await query;
        } finally {
            if (this.#lastQueries.get(key) === query) this.#lastQueries.delete(key);
        }
    }

    #getNotebook(token) {
        if (!this.#notebooksByToken.has(token)) {
            if (this.#notebooksByToken.size >= MAX_CACHED_TOKENS) this.#notebooksByToken.clear();
            const lookup = this.#findNotebook(token);
            lookup.catch(() => this.#notebooksByToken.delete(token));
            this.#notebooksByToken.set(token, lookup);
        }
        return this.#notebooksByToken.get(token);
    }
}
