import { openBody } from '../lock/lock.js';
import { isLocked } from '../notebook/note.js';
import { Observable } from '../observable.js';
import { changedElsewhere, Refusal } from '../refusal.js';
import { OpenNote } from './open_note.js';

const RELOCK_MS = 60_000;

/** The notes that are open. Pages find theirs here by id, so that no text or key travels in a route. */
export class Desk extends Observable {
    /** False from the moment the app leaves the front, until it is back and overdue locks are closed. */
    inFront = true;
    #services;
    #notes = new Map();
    #leftAt = null;
    #cancelRelock = null;

    constructor(services) {
        super();
        this.#services = services;
    }

    get(id) {
        return this.#notes.get(id);
    }

    /** Whether any open note's text is waiting on a save that failed. */
    get failing() {
        return [...this.#notes.values()].some((note) => note.failing);
    }

    /** How long a change from another device to this note should wait. */
    busyFor = (id) => this.get(id)?.busyFor ?? 0;

    start(flags) {
        return this.#add(this.#services.notebook.blank(flags), '', null);
    }

    /** A stored note and its text. A locked one takes its open lock. */
    async read(id, lock) {
        const { notebook, crypto } = this.#services;
        const note = await notebook.read(id);
        const { content } = note;
        if (content.deleted || content.salt !== lock?.salt) throw changedElsewhere();
        return { note, text: isLocked(content) ? await openBody(crypto, lock, content) : content.body };
    }

    async open(id, lock = null) {
        if (this.get(id) && !(await this.get(id).close())) {
            throw new Refusal('unsaved', 'This note’s last edit is still being saved. Try again in a moment.');
        }
        const { note, text } = await this.read(id, lock);
        return this.#add(note, text, lock);
    }

    async saveAll() {
        return (await Promise.all([...this.#notes.values()].map((note) => note.save()))).every(Boolean);
    }

    /** Takes the platform's 'active', 'inactive' or 'background'. */
    setAppState(state) {
        const { clock } = this.#services;
        if (state === 'background' && this.#leftAt === null) {
            this.#leftAt = clock.now();
            this.#cancelRelock = clock.after(RELOCK_MS, () => this.#relock());
        } else if (state === 'active' && this.#leftAt !== null) {
            // Timers stop in the background, so the dates decide. A clock that was set back counts as too long.
            const away = clock.now() - this.#leftAt;
            if (away >= RELOCK_MS || away < 0) this.#relock();
            this.#cancelRelock();
            this.#leftAt = null;
        }
        this.inFront = state === 'active';
        if (!this.inFront) this.saveAll();
        this.emit();
    }

    #relock() {
        for (const note of this.#notes.values()) if (note.lock) note.close('relocked');
    }

    #add(stored, text, lock) {
        const note = new OpenNote(this.#services, stored, text, lock);
        this.#notes.set(note.id, note);
        this.#services.store.prepareWrite(note.id);
        let failing = false;
        note.subscribe((event) => {
            if (event === 'finished' && this.get(note.id) === note) this.#notes.delete(note.id);
            if (note.failing !== failing) this.emit();
            failing = note.failing;
        });
        return note;
    }
}
