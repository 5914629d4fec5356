import { openBody } from '../lock/lock.js';
import { isLocked } from '../notebook/note.js';
import { Observable } from '../observable.js';
import { createChangedElsewhereError, UserFacingError } from '../errors.js';
import { NotePersistence } from './note_persistence.js';
import { OpenNote } from './open_note.js';

const RELOCK_MS = 60_000;

/** The notes that are open. Pages find theirs here by id, so that no text or key travels in a route. */
export class SessionRegistry extends Observable {
    /** False from the moment the app leaves the front, until it is back and overdue locks are closed. */
    isForeground = true;
    #services;
    #notes = new Map();
    #persistences = new Map();
    #leftAt = null;
    #cancelRelock = null;

    constructor(services) {
        super();
        this.#services = services;
        services.store.subscribe(() => this.emit());
    }

    get(id) {
        return this.#notes.get(id);
    }

    /** Why a save is being retried: 'storage-full', 'storage' or 'internal'. Null while every save succeeds. */
    get saveFailure() {
        if (this.#services.store.failing) return 'storage-full';
        return [...this.#notes.values()].some((note) => note.saveError) ? 'internal' : null;
    }

    /** How long a change from another device to this note should wait. */
    busyFor = (id) => (this.get(id) ? this.#persistences.get(id).idleDelay : 0);

    start(flags) {
        return this.#add(this.#services.notebook.blank(flags), '', null);
    }

    /** A stored note and its text. A locked one takes its open lock. */
    async read(id, lock) {
        const { notebook, crypto } = this.#services;
        const note = await notebook.read(id);
        const { content } = note;
        if (content.deleted || content.salt !== lock?.salt) throw createChangedElsewhereError();
        return { note, text: isLocked(content) ? await openBody(crypto, lock, content) : content.body };
    }

    async open(id, lock = null) {
        if (this.get(id) && !(await this.get(id).close())) {
            throw new UserFacingError('unsaved', 'This note’s last edit is still being saved. Try again in a moment.');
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
        this.isForeground = state === 'active';
        for (const note of this.isForeground ? [] : this.#notes.values()) note.commitInput();
        if (!this.isForeground) this.saveAll();
        this.emit();
    }

    #relock() {
        for (const note of this.#notes.values()) if (note.unlockedKeys) note.close('relocked');
    }

    #add(stored, text, lock) {
        const note = new OpenNote(text, this.#services, (host) =>
            this.#persistences
                .set(stored.id, new NotePersistence(this.#services, host, stored, text, lock))
                .get(stored.id),
        );
        this.#notes.set(note.id, note);
        this.#services.store.prepareWrite(note.id);
        let saveError = null;
        note.subscribe(() => {
            if (note.isFinished && this.get(note.id) === note) this.#notes.delete(note.id);
            if (note.saveError !== saveError) this.emit();
            saveError = note.saveError;
        });
        return note;
    }
}
