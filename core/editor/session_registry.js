import { createChangedElsewhereError } from '../errors.js';
import { createKeyring } from '../lock/keyring.js';
import { decryptText } from '../lock/stored_text.js';
import { isLive } from '../notes/note.js';
import { Observable } from '../observable.js';
import { NotePersistence } from './note_persistence.js';
import { OpenNote } from './open_note.js';
import { StoredViewState } from './stored_view_state.js';

const RELOCK_DELAY_MS = 60_000;
/** How far the date may fall behind the monotonic clock before it counts as having been set back. */
const CLOCK_TOLERANCE_MS = 2000;

/** The notes that are open. Pages find theirs here by id, so that no text or key travels in a route. */
export class SessionRegistry extends Observable {
    /** False from the moment the app leaves the foreground, until it is back and overdue locks are closed. */
    isForeground = true;
    #dependencies;
    /** `{ note, persistence }` by id, until the note is closed and saved. */
    #sessions = new Map();
    #background = null;

    constructor({
        notebook,
        store,
        settings,
        merger,
        changeTracker,
        journalLock,
        deletedNotes,
        crypto,
        clock,
        diagnostics,
        locale,
    }) {
        super();
        this.#dependencies = {
            notebook,
            store,
            settings,
            merger,
            changeTracker,
            journalLock,
            deletedNotes,
            crypto,
            clock,
            diagnostics,
            locale,
        };
        settings.subscribe(() => this.emit());
    }

    /** Why a save is being retried: 'storage-full', 'storage' or 'internal'. Null while every save succeeds. */
    get saveFailure() {
        const error =
            this.#listNotes().find((note) => note.saveError)?.saveError ?? this.#dependencies.settings.writeError;
        if (!error) return null;
        return error.code === 'storage-full' || error.code === 'storage' ? error.code : 'internal';
    }

    get(id) {
        return this.#sessions.get(id)?.note;
    }

    /** Returns a closed note whose text exists only in memory, because its save keeps failing. */
    findUnsavedNote() {
        return this.#listNotes().find((note) => note.closed && note.saveError);
    }

    start(flags) {
        const { notebook, store, journalLock } = this.#dependencies;
        const note = notebook.createNote(flags);
        const viewState = new StoredViewState(store, note.id);
        const unlockedKeys = journalLock.appliesTo(flags)
            ? journalLock.unlockedKeysBySalt.get(journalLock.summary.salt)
            : null;
        return this.#addSession(
            '',
            new NotePersistence(this.#dependencies, { note, text: '', unlockedKeys, viewState }),
        );
    }

    /** Returns a stored `note` and its `text`. A locked one takes its password key. */
    async read(id, unlockedKeys) {
        const { notebook, crypto } = this.#dependencies;
        const note = await notebook.readNote(id);
        if (!isLive(note) || note.lock.salt !== unlockedKeys?.salt) throw createChangedElsewhereError();
        try {
            return { note, text: await decryptText(crypto, note.content, note.lock, createKeyring(unlockedKeys)) };
        } catch (error) {
            if (error.code === 'damaged') notebook.reportCorruptText(note);
            throw error;
        }
    }

    /** Opens a stored note. One whose last save is still failing opens with that unsaved text. */
    async open(id, unlockedKeys = null) {
        const { notebook, store } = this.#dependencies;
        const previous = this.#sessions.get(id);
        if (previous && !(await previous.note.close())) {
            if (previous.note.isLocked && !unlockedKeys) throw createChangedElsewhereError();
            return this.#addSession(previous.note.text, previous.persistence.createSuccessor());
        }
        const [{ note, text }, viewState] = await Promise.all([
            this.read(id, unlockedKeys),
            StoredViewState.read(store, id),
        ]);
        notebook.prefetchHistory(id);
        return this.#addSession(text, new NotePersistence(this.#dependencies, { note, text, unlockedKeys, viewState }));
    }

    /** Saves an open note, and shows any change from another device that was waiting for typing to pause. */
    async refreshNote(id) {
        await this.#sessions.get(id)?.persistence.refresh();
    }

    /** Drops the text that could not be saved of a closed note, once that note is deleted. */
    abandonUnsavedText(id) {
        this.#sessions.get(id)?.persistence.abandon();
    }

    async saveAll() {
        return (await Promise.all(this.#listNotes().map((note) => note.save()))).every(Boolean);
    }

    /** Takes the platform's 'active', 'inactive' or 'background'. */
    setAppState(state) {
        const { clock } = this.#dependencies;
        if (state === 'background' && !this.#background) {
            const cancelRelock = clock.after(RELOCK_DELAY_MS, () => this.#relock());
            this.#background = { date: clock.now(), elapsed: clock.elapsed(), cancelRelock };
        } else if (state === 'active' && this.#background) {
            if (this.#isRelockDue()) this.#relock();
            this.#background.cancelRelock();
            this.#background = null;
        }
        this.isForeground = state === 'active';
        if (!this.isForeground) {
            for (const note of this.#listNotes()) note.commitInput();
            this.saveAll();
        }
        this.emit();
    }

    #listNotes() {
        return [...this.#sessions.values()].map(({ note }) => note);
    }

    /** Timers stop in the background, the monotonic clock stops while the phone sleeps, and the date can be set back. */
    #isRelockDue() {
        const { clock } = this.#dependencies;
        const durationByDate = clock.now() - this.#background.date;
        const monotonicDuration = clock.elapsed() - this.#background.elapsed;
        return (
            Math.max(durationByDate, monotonicDuration) >= RELOCK_DELAY_MS ||
            durationByDate < monotonicDuration - CLOCK_TOLERANCE_MS
        );
    }

    #relock() {
        for (const note of this.#listNotes()) if (note.isLocked) note.close('relocked');
        this.#dependencies.journalLock.lockNow();
    }

    #addSession(text, persistence) {
        const note = new OpenNote(text, this.#dependencies, (host) => persistence.attachHost(host));
        this.#sessions.set(note.id, { note, persistence });
        let hadFailed = Boolean(note.saveError);
        note.subscribe(() => {
            if (note.isFinished && this.get(note.id) === note) this.#sessions.delete(note.id);
            if (hadFailed || note.saveError) this.emit();
            hadFailed = Boolean(note.saveError);
        });
        return note;
    }
}
