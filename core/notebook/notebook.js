import { createPacer } from '../clock.js';
import { KINDS } from '../kinds/kinds.js';
import { sealBody } from '../lock/lock.js';
import { Observable } from '../observable.js';
import { createQueue, inBatches } from '../queue.js';
import { createDamagedNoteError, UserFacingError } from '../errors.js';
import { createStamper } from './ancestry.js';
import { byPinThenEdit, cardOf, getCardSize, titleFor } from '../notes/note_summary.js';
import { writeLate } from './clash.js';
import { Entry } from './entry.js';
import { parseJson } from './layout.js';
import { isLocked, isNote, keysOf } from './note.js';

const READ_BATCH_LIMITS = { count: 256, weight: 2_000_000, weigh: getCardSize };

const sameFields = (a, b) => Object.keys({ ...a, ...b }).every((name) => a[name] === b[name]);

/** All the notes. It emits `{ card, earlier, noteChanged }` for each one that changes. */
export class Notebook extends Observable {
    #context;
    #enqueue = createQueue();
    #listed = null;
    // The note in the editor is saved again and again, and need not be read back each time.
    #lastWritten = null;

    constructor({ store, crypto, clock, preferences }) {
        super();
        this.#context = { store, crypto, clock, preferences, nextStamp: createStamper(crypto) };
    }

    /** Every card by id, tombstones included. */
    get summaries() {
        return this.#context.store.cards;
    }

    /** The live notes' cards: pinned first, then by last edit. The same array until something changes. */
    listSummaries = () =>
        (this.#listed ??= [...this.summaries.values()].filter((card) => !card.deleted).sort(byPinThenEdit));

    /** A new note, which is not stored until it is saved. */
    blank(flags) {
        const { crypto, clock } = this.#context;
        const createdAt = clock.now();
        return {
            id: crypto.randomId(),
            createdAt,
            vector: [],
            content: { body: '', updatedAt: createdAt },
            flags: { ...KINDS[flags.kind].startingFlags(createdAt), ...flags },
        };
    }

    /** A note, as it is after every update asked for so far. */
    read(id) {
        return this.#enqueue(id, () => this.#load(id));
    }

    /** Reads `cards` in batches. `visitBatch` gets `{ card, json, note }` items; `note` is undefined if corrupt. */
    async readEach(cards, visitBatch) {
        const { store, clock } = this.#context;
        const yieldIfDue = createPacer(clock);
        const readNote = async (card) => {
            const json = await store.read(card.id, 'note');
            return { card, json, note: this.#parse(card.id, json) };
        };
        const currentCards = cards.map(({ id }) => store.cards.get(id));
        for (const batch of inBatches(currentCards, READ_BATCH_LIMITS)) {
            await visitBatch(await Promise.all(batch.map(readNote)));
            await yieldIfDue();
        }
    }

    /**
     * Reads the texts of `summaries` in batches, and passes each batch to `visitBatch` as `{ summary, text }` items.
     * `text` is null for a locked or damaged note. No batch is visited after `signal` aborts.
     */
    scanTexts(summaries, visitBatch, { signal } = {}) {
        const toItem = ({ card, note }) => ({ summary: card, text: note?.content.body ?? null });
        return this.readEach(summaries, (batch) => signal?.aborted || visitBatch(batch.map(toItem)));
    }

    /** Lends `change` the note's Entry, stores what it did in one write, and returns its result. */
    update(id, change, { withNote = true } = {}) {
        return this.#enqueue(id, async () => {
            const earlier = this.summaries.get(id);
            const stored = withNote ? await this.#load(id) : undefined;
            const entry = new Entry(this.#context, id, stored, earlier?.local);
            const result = await change(entry);
            const parts = entry.finish();
            const noteChanged = entry.note !== stored;
            if (noteChanged) this.#lastWritten = parts.note = entry.note;
            if (Object.keys(parts).length === 0 && sameFields(entry.local, earlier?.local ?? {})) return result;
            const card = noteChanged ? cardOf(entry.note, entry.local) : { ...earlier, local: entry.local };
            Object.assign(card, {
                isLocked: Boolean(card.salt),
                isPending: Boolean(card.local.pending),
                notice: card.local.notice,
            });
            this.#context.store.put(card, parts);
            this.#listed = null;
            this.emit({ card, earlier, summary: card, previous: earlier, noteChanged });
            return result;
        });
    }

    /** The content of a text: sealed if there is a lock, and otherwise with any history keys in clear. */
    async compose(text, { flags, lock, keys, showTitle, copies, updatedAt }) {
        if (!lock) return { body: text, copies, updatedAt, publicKeys: keys.publicKeys, privateKeys: keys.privateKeys };
        const title = showTitle ? titleFor(text, flags, copies) : undefined;
        return { ...(await sealBody(this.#context.crypto, lock, text)), title, copies, updatedAt };
    }

    /**
     * Saves an edit of `basis`, the note as the editor knew it: the earlier texts in `versions`, then `text` if given.
     * Returns the saved note, or null where another device's content had got there first.
     */
    save(basis, { text, copies, lock, versions = [] }) {
        const updatedAt = this.#context.clock.now();
        return this.update(basis.id, async (entry) => {
            entry.note ??= basis;
            const isCurrent = entry.note.content.stamp === basis.content.stamp;
            if (text !== undefined) {
                const { flags, content: keys } = basis;
                const showTitle = keys.title !== undefined;
                const content = await this.compose(text, { flags, lock, keys, showTitle, copies, updatedAt });
                await (isCurrent ? entry.write(content) : writeLate(entry, content));
            }
            // Locked text must not land in the history of a note that has no lock now.
            if (!entry.note.content.deleted && (!lock || entry.sealTo)) {
                for (const { body, reason } of versions) await entry.addVersion({ body }, reason, lock);
            }
            return isCurrent ? entry.note : null;
        });
    }

    setFlags(id, flags) {
        return this.update(id, (entry) => entry.setFlags(flags));
    }

    /** Returns the copy's id. A locked copy takes none of its source's history keys, or removing one lock would open both. */
    async duplicate(id) {
        const source = await this.read(id);
        const { stamp, publicKeys, privateKeys, ...content } = source.content;
        const { pinned, readOnly, ...flags } = source.flags;
        if (content.address) throw new UserFacingError('unopened', 'Unlock this note once before duplicating it.');
        const copy = this.blank(flags);
        const own = isLocked(content)
            ? { publicKeys: [], title: content.title && titleFor(content.title, flags, 1) }
            : {};
        await this.update(copy.id, (entry) => {
            entry.note = copy;
            return entry.write({ ...content, ...own, copies: (content.copies ?? 0) + 1, updatedAt: copy.createdAt });
        });
        return copy.id;
    }

    /** Leaves a tombstone. A locked note's keeps its keys, so that text which brings the note back can be sealed. */
    remove(id) {
        const erase = async (entry) => {
            const card = this.summaries.get(id);
            if (!card || card.deleted) return;
            if (card.readOnly) throw new UserFacingError('read-only', 'A read-only note can’t be deleted.');
            const stored = this.#parse(id, await this.#context.store.read(id, 'note'));
            entry.note = stored ?? { ...this.blank({ kind: card.kind }), id };
            const { content } = entry.note;
            await entry.write({
                deleted: true,
                updatedAt: this.#context.clock.now(),
                ...(isLocked(content) && keysOf(content)),
            });
        };
        return this.update(id, erase, { withNote: false });
    }

    #parse(id, json) {
        const note = parseJson(json);
        return isNote(note) && note.id === id ? note : undefined;
    }

    async #load(id) {
        if (!this.summaries.has(id)) return null;
        if (this.#lastWritten?.id === id) return this.#lastWritten;
        const note = this.#parse(id, await this.#context.store.read(id, 'note'));
        if (!note) throw createDamagedNoteError();
        return note;
    }
}
