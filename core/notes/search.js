import { fold, matchedLine } from '../text/fold.js';

/** Finds notes by substring. Each note is folded once, and a longer query only narrows the last result. */
export class Search {
    #notebook;
    /** `{ text, folded }` by id, for notes that have been read and have not changed since. */
    #texts = new Map();
    #reading = null;
    /** The list that `#trail` was made from. */
    #listed = null;
    /** The results so far, each for a needle that holds the one before. */
    #trail = [];

    constructor({ notebook }) {
        this.#notebook = notebook;
        notebook.subscribe(({ card, noteChanged }) => {
            if (noteChanged) this.#texts.delete(card.id);
            this.#listed = null;
            this.#trail = [];
        });
    }

    /** Reads the notes that haven't been read yet. */
    prepare() {
        return (this.#reading ??= this.#readMissing().finally(() => (this.#reading = null)));
    }

    /** The matching cards in the list's order, or null until `prepare` has read every note. */
    find(query) {
        const listed = this.#notebook.listSummaries();
        if (this.#listed !== listed) {
            if (this.#missing().length > 0) return null;
            this.#listed = listed;
            this.#trail = [{ needle: '', cards: listed, folds: listed.map((card) => this.#texts.get(card.id).folded) }];
        }
        const needle = fold(query).trim();
        while (!needle.includes(this.#trail.at(-1).needle)) this.#trail.pop();
        const last = this.#trail.at(-1);
        if (last.needle === needle) return last.cards;
        const next = { needle, cards: [], folds: [] };
        for (let index = 0; index < last.folds.length; index++) {
            if (!last.folds[index].includes(needle)) continue;
            next.cards.push(last.cards[index]);
            next.folds.push(last.folds[index]);
        }
        this.#trail.push(next);
        return next.cards;
    }

    /** The line of a found note that matched. */
    lineFor(id, query) {
        const { text, folded } = this.#texts.get(id) ?? {};
        const offset = folded?.indexOf(fold(query).trim());
        return offset >= 0 ? matchedLine(text, folded, offset) : null;
    }

    #missing() {
        return this.#notebook.listSummaries().filter((card) => !this.#texts.has(card.id));
    }

    #remember({ id, title = '' }, body = '') {
        const text = body.includes(title) ? body : `${title}\n${body}`;
        this.#texts.set(id, { text, folded: fold(text) });
    }

    async #readMissing() {
        for (let missing = this.#missing(); missing.length > 0; missing = this.#missing()) {
            for (const card of missing) if (card.salt) this.#remember(card);
            await this.#notebook.readEach(
                missing.filter((card) => !card.salt),
                (batch) => {
                    for (const { card, note } of batch) {
                        // A note that changed while it was being read, perhaps by being locked, is read again.
                        if (this.#notebook.summaries.get(card.id) === card) this.#remember(card, note?.content.body);
                    }
                },
            );
        }
    }
}
