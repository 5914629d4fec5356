import { UserFacingError } from '../errors.js';
import { KINDS } from '../kinds/kinds.js';
import { openBody, openLock } from '../lock/lock.js';
import { TIMED, VERSION_INTERVAL_MS } from '../notebook/history.js';
import { isLocked } from '../notebook/note.js';
import { createQueue } from '../queue.js';
import { isBlank } from '../text/lines.js';
import { firstLine } from '../text/title.js';
import { createAutosave } from './autosave.js';

const IDLE_DELAY_MS = 3000;
const MIN_LARGE_REMOVAL_LENGTH = 200;

/** Keeps an open note and its stored note in step. `host` is the OpenNote's side. */
export class NotePersistence {
    saveError = null;
    isFinished = false;
    #services;
    #host;
    #autosave;
    #enqueue = createQueue();
    #savedText;
    #editedAt = -Infinity;
    #timedVersionAt = null;
    #dueVersions = [];
    #startedEmpty;
    #isClosed = false;
    #unsubscribe;
    #cancelReload = null;

    constructor(services, host, note, text, unlockedKeys) {
        this.#services = services;
        this.#host = host;
        this.note = note;
        this.unlockedKeys = unlockedKeys;
        this.viewState = services.store.value(`view-${note.id}`) ?? {};
        this.#savedText = text;
        this.#startedEmpty = !this.isStored;
        this.#autosave = createAutosave(services.clock, () => this.save());
        this.#unsubscribe = services.notebook.subscribe(
            ({ summary }) => summary.id === note.id && this.#requestReload(),
        );
    }

    get flags() {
        return this.note.flags;
    }

    get isLocked() {
        return isLocked(this.note.content);
    }

    get isStored() {
        return this.note.content.stamp !== undefined;
    }

    get idleDelay() {
        const remaining = this.#editedAt + IDLE_DELAY_MS - this.#services.clock.elapsed();
        return remaining > 0 ? remaining : this.#host.getText() === this.#savedText ? 0 : IDLE_DELAY_MS;
    }

    setViewState(changes) {
        this.viewState = { ...this.viewState, ...changes };
        this.#autosave.touch();
    }

    recordEdit({ previousText, change, reason }) {
        const { clock } = this.#services;
        const { length } = previousText;
        if (length >= MIN_LARGE_REMOVAL_LENGTH && change.to - change.from > length / 2) reason ??= 'removal';
        if (this.#timedVersionAt === null || Math.abs(clock.now() - this.#timedVersionAt) >= VERSION_INTERVAL_MS) {
            this.#timedVersionAt = clock.now();
            reason ??= TIMED;
        }
        if (reason && length > 0) this.#dueVersions.push({ body: previousText, reason });
        this.#editedAt = clock.elapsed();
        this.#autosave.touch();
    }

    setFlags(changes) {
        const defaults = changes.kind ? Object.entries(KINDS[changes.kind].startingFlags(this.note.createdAt)) : [];
        const flags = { ...Object.fromEntries(defaults.filter(([name]) => !(name in this.flags))), ...changes };
        const showFlags = () => {
            this.note = { ...this.note, flags: { ...this.flags, ...flags } };
            this.#host.notifyChange();
        };
        showFlags();
        return this.#serialize(() =>
            this.isStored ? this.#services.notebook.setFlags(this.note.id, flags) : showFlags(),
        );
    }

    save({ evenEmpty = false } = {}) {
        this.#autosave.cancel();
        return this.#serialize(async () => {
            const isLast = this.#isClosed;
            this.saveError = await this.#write(evenEmpty, isLast).then(
                () => null,
                (error) => error,
            );
            if (this.saveError) this.#autosave.touch();
            else if (isLast && this.unlockedKeys) this.#discardSecrets();
            this.isFinished = isLast && !this.saveError;
            this.#host.notifyChange();
            return !this.saveError;
        });
    }

    async changeLock(change) {
        if (!(await this.save({ evenEmpty: true })))
            throw new UserFacingError('unsaved', 'The note could not be saved first.');
        await this.#serialize(async () => {
            this.unlockedKeys = (await change()) ?? null;
            this.#editedAt = -Infinity;
            await this.#reload();
        });
    }

    close() {
        this.#isClosed = true;
        this.#unsubscribe();
        this.#cancelReload?.();
        return this.save();
    }

    #serialize(task) {
        return this.#enqueue('note', task);
    }

    async #write(evenEmpty, isLast) {
        const { notebook, store } = this.#services;
        const { unlockedKeys: lock, note } = this;
        const text = this.#host.getText();
        const versions = [...this.#dueVersions];
        const changed = this.isStored ? text !== this.#savedText : evenEmpty || !isBlank(text) || versions.length > 0;
        if (changed || versions.length > 0) {
            const copies =
                note.content.copies && firstLine(text) === firstLine(this.#savedText) ? note.content.copies : undefined;
            const saved = await notebook.save(note, { text: changed ? text : undefined, copies, lock, versions });
            if (saved) this.note = { ...saved, flags: this.flags };
            this.#savedText = text;
            this.#dueVersions.splice(0, versions.length);
        }
        if (this.isStored && Object.keys(this.viewState).length > 0) store.putValue(`view-${note.id}`, this.viewState);
        // A new note left empty is not kept, unless its history holds words.
        const isAbandoned = isLast && this.#startedEmpty && isBlank(text) && !this.flags.readOnly;
        if (isAbandoned && this.isStored && (await this.#services.versions.list(note.id, lock)).versions.length === 0) {
            if ((await notebook.read(note.id)).content.stamp === this.note.content.stamp)
                await notebook.remove(note.id);
        }
    }

    #discardSecrets() {
        this.unlockedKeys = null;
        this.#host.discardText();
        this.#savedText = '';
        this.#startedEmpty = false;
    }

    #requestReload() {
        this.#cancelReload?.();
        this.#serialize(() => this.#reload()).catch((error) => {
            if (error.code === 'damaged') this.#host.close('damaged');
            else this.#scheduleReload();
        });
    }

    #scheduleReload() {
        this.#cancelReload?.();
        if (this.#isClosed) return;
        this.#cancelReload = this.#services.clock.after(this.idleDelay || IDLE_DELAY_MS, () => this.#requestReload());
    }

    async #reload() {
        if (this.#isClosed) return;
        const { notebook, crypto } = this.#services;
        const stored = await notebook.read(this.note.id);
        const { content } = stored;
        if (content.stamp !== this.note.content.stamp) {
            const sameLock = isLocked(content) && !content.deleted && content.salt === this.unlockedKeys?.salt;
            const unlockedKeys = sameLock ? await openLock(crypto, content, this.unlockedKeys.bits) : null;
            const text = unlockedKeys ? await openBody(crypto, unlockedKeys, content) : content.body;
            if (this.idleDelay > 0) return this.#scheduleReload();
            if (text === undefined) return void this.#host.close(content.deleted ? 'deleted' : 'relocked');
            this.unlockedKeys = unlockedKeys;
            this.#savedText = text;
            this.#timedVersionAt = null;
            this.#host.applyRemoteText(text);
        }
        this.note = stored;
        this.#host.notifyChange();
    }
}
