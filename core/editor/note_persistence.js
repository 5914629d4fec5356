import { selectEssentialVersions, VersionTracker } from '../history/version_policy.js';
import { createKeyring } from '../lock/keyring.js';
import { isLocked } from '../lock/lock.js';
import { decryptText } from '../lock/stored_text.js';
import { completeFlagChanges, isLive } from '../notes/note.js';
import { checkFlagChanges } from '../notes/notebook.js';
import { createQueue } from '../queue.js';
import { isBlank } from '../text/lines.js';
import { createAutosave } from './autosave.js';
import { hasSameWrites, saveEdit } from './save_edit.js';

/** Another device's text replaces the open one only after typing has paused for this long. */
const IDLE_DELAY_MS = 3000;

/** Keeps an open note and its stored note in step: it saves the one, and follows changes to the other. */
export class NotePersistence {
    saveError = null;
    isFinished = false;
    #dependencies;
    #host;
    #autosave;
    #versionTracker;
    #enqueue = createQueue();
    /** `{ note, text }`: the note that the open text derives from, and the text that was last saved or loaded. */
    #basis;
    #viewState;
    #editedAt = -Infinity;
    #isDiscardedIfEmpty;
    #isClosed = false;
    #unsubscribe;
    #cancelReload = null;

    /** `unlockedKeys` is a locked note's password key. A new journal entry may be locked and have none. */
    constructor(
        { notebook, merger, changeTracker, journalLock, deletedNotes, crypto, clock, diagnostics },
        { note, text, unlockedKeys = null, viewState },
    ) {
        this.#dependencies = {
            notebook,
            merger,
            changeTracker,
            journalLock,
            deletedNotes,
            crypto,
            clock,
            diagnostics,
        };
        this.#basis = { note, text };
        this.flags = note.flags;
        this.unlockedKeys = unlockedKeys;
        this.#viewState = viewState;
        this.#isDiscardedIfEmpty = !this.isStored;
        this.#autosave = createAutosave(clock, () => this.save());
        this.#versionTracker = new VersionTracker(clock);
    }

    get note() {
        return this.#basis.note;
    }

    get viewState() {
        return this.#viewState.value;
    }

    get isLocked() {
        return isLocked(this.note.lock) || this.#dependencies.journalLock.appliesTo(this.flags);
    }

    get isStored() {
        return this.#dependencies.notebook.summaries.has(this.note.id);
    }

    /** Connects an OpenNote's `host`. */
    attachHost(host) {
        this.#host = host;
        this.#unsubscribe = this.#dependencies.notebook.subscribe(({ summary, noteChanged }) => {
            if (summary.id === this.note.id && noteChanged) this.#requestReload();
        });
        return this;
    }

    setViewState(changes) {
        if (!this.#viewState.update(changes)) return;
        if (this.#isClosed) this.#saveViewState();
        else this.#autosave.touch();
    }

    recordEdit(edit) {
        this.#versionTracker.recordEdit(edit);
        this.#editedAt = this.#dependencies.clock.elapsed();
        this.#autosave.touch();
    }

    /** Shows `changes` at once, and takes them back if they can't be stored. */
    async setFlags(changes) {
        checkFlagChanges(this.flags, changes);
        const previousFlags = this.flags;
        const flags = completeFlagChanges({ ...this.note, flags: previousFlags }, changes);
        this.#showFlags({ ...previousFlags, ...flags });
        await this.#serialize(async () => {
            if (!this.isStored) return;
            await this.#update((transaction) => transaction.writeFlags(flags)).catch((error) => {
                this.#showFlags(previousFlags);
                throw error;
            });
        });
    }

    /** Resolves to whether the text was stored. A failed save is retried. */
    save({ evenIfEmpty = false } = {}) {
        this.#autosave.cancel();
        return this.#serialize(async () => {
            if (this.isFinished) return true;
            const isLastSave = this.#isClosed;
            try {
                await this.#saveText(evenIfEmpty);
                this.saveError = null;
                this.#saveViewState();
            } catch (error) {
                this.#dependencies.diagnostics.recordError('save', error);
                this.saveError = error;
                this.#autosave.touch();
            }
            if (isLastSave && this.#isClosed && !this.saveError) await this.#finish();
            this.#host.notifyChange();
            return !this.saveError;
        });
    }

    async changeLock(change) {
        if (!(await this.save({ evenIfEmpty: true }))) throw this.saveError;
        await this.#serialize(async () => {
            this.unlockedKeys = (await change()) ?? null;
            this.#isDiscardedIfEmpty = false;
            this.#editedAt = -Infinity;
            await this.#reload();
        });
    }

    async refresh() {
        await this.save();
        this.#editedAt = -Infinity;
        if (this.isStored) await this.#requestReload();
    }

    close() {
        this.#isClosed = true;
        this.#unsubscribe();
        this.#cancelReload?.();
        return this.save();
    }

    /** Hands a closed note's failing save over to a new instance, for the OpenNote that reopens it. */
    createSuccessor() {
        const { flags, unlockedKeys, saveError } = this;
        const viewState = this.#viewState;
        const successor = new NotePersistence(this.#dependencies, { ...this.#basis, unlockedKeys, viewState });
        successor.#basis = this.#basis;
        successor.#versionTracker = this.#versionTracker;
        successor.#autosave.touch();
        this.abandon();
        return Object.assign(successor, { flags, saveError });
    }

    /** Stops retrying a failed save. */
    abandon() {
        this.#autosave.cancel();
        this.#release();
        this.#host.notifyChange();
    }

    #serialize(task) {
        return this.#enqueue('note', task);
    }

    #showFlags(flags) {
        this.flags = flags;
        this.#host.notifyChange();
    }

    /** Runs `change`, which may return a new basis, and locks the note in the same transaction if the journal requires it. */
    async #update(change, options) {
        const { notebook, journalLock } = this.#dependencies;
        const changeAndLock = async (transaction) => {
            const basis = (await change(transaction)) ?? this.#basis;
            const isCurrent = hasSameWrites(transaction.note, basis.note);
            const passwordKey = await journalLock.lockEntry(transaction);
            return { basis: isCurrent ? { ...basis, note: transaction.note } : basis, passwordKey };
        };
        const keyring = createKeyring(this.unlockedKeys);
        const { basis, passwordKey } = await notebook.update(this.note.id, changeAndLock, { keyring, ...options });
        this.#basis = basis;
        this.unlockedKeys = passwordKey ?? this.unlockedKeys;
    }

    async #saveText(evenIfEmpty) {
        const text = this.#host.getText();
        const { versions, confirm } = this.#versionTracker.prepareSave(this.#basis.text, text);
        const isChanged = this.isStored
            ? text !== this.#basis.text
            : evenIfEmpty || !isBlank(text) || versions.length > 0;
        if (!isChanged && versions.length === 0) return;
        const basis = this.isStored ? this.#basis : { ...this.#basis, note: { ...this.note, flags: this.flags } };
        const commitEdit = (extras) => {
            const edit = { basis, text: isChanged ? text : undefined, ...extras };
            return this.#update((transaction) => saveEdit(transaction, edit, this.#dependencies), {
                allowDamaged: isChanged,
            });
        };
        await commitEdit({ versions }).catch((error) => {
            if (error.code !== 'storage-full') throw error;
            return commitEdit({ versions: selectEssentialVersions(versions, this.#basis.text), dropsBase: true });
        });
        confirm();
    }

    #saveViewState() {
        const summary = this.#dependencies.notebook.summaries.get(this.note.id);
        if (summary && !summary.isDeleted) this.#viewState.save();
    }

    async #finish() {
        const { notebook, deletedNotes, diagnostics } = this.#dependencies;
        const { id } = this.note;
        // A new note left empty is not kept, unless its history holds words or another device has written in it.
        const isAbandoned = this.#isDiscardedIfEmpty && isBlank(this.#basis.text) && !this.flags.readOnly;
        try {
            const isErasable = isAbandoned && this.isStored && !notebook.summaries.get(id).hasHistory;
            if (isErasable && hasSameWrites(await notebook.readNote(id), this.note)) await deletedNotes.eraseNote(id);
        } catch (error) {
            diagnostics.recordError('save.discard', error);
        }
        this.#release();
    }

    #release() {
        this.isFinished = true;
        this.saveError = null;
        if (!this.isLocked) return;
        this.unlockedKeys = null;
        this.#basis = { note: this.note, text: '' };
        this.#host.discardText();
    }

    #getIdleDelay() {
        const remainingDelay = this.#editedAt + IDLE_DELAY_MS - this.#dependencies.clock.elapsed();
        if (remainingDelay > 0) return remainingDelay;
        return this.#host.getText() === this.#basis.text ? 0 : IDLE_DELAY_MS;
    }

    #requestReload() {
        this.#cancelReload?.();
        return this.#serialize(() => this.#reload()).catch((error) => {
            if (error.code === 'damaged') return this.#host.close('damaged');
            if (error.code === 'missing-key') return this.#host.close('relocked');
            this.#dependencies.diagnostics.recordError('reload', error);
            this.#scheduleReload(IDLE_DELAY_MS);
        });
    }

    #scheduleReload(delay) {
        this.#cancelReload?.();
        if (!this.#isClosed) this.#cancelReload = this.#dependencies.clock.after(delay, () => this.#requestReload());
    }

    async #reload() {
        if (this.#isClosed) return;
        const { notebook, merger, crypto } = this.#dependencies;
        const { id } = this.note;
        const keyring = createKeyring(this.unlockedKeys);
        let stored = await notebook.readNote(id);
        if (hasSameWrites(stored, this.note)) {
            this.#basis = { ...this.#basis, note: stored };
            return this.#showFlags(stored.flags);
        }
        if (this.#getIdleDelay() > 0) return this.#scheduleReload(this.#getIdleDelay());
        if (!isLive(stored)) return void this.#host.close('deleted');
        if (isLocked(stored.lock) && stored.lock.salt !== this.unlockedKeys?.salt)
            return void this.#host.close('relocked');

        if (isLocked(stored.lock) && notebook.summaries.get(id).hasConflict) {
            await notebook.update(id, (transaction) => merger.combineIfEnabled(transaction), { keyring });
            stored = await notebook.readNote(id);
        }
        const text = await decryptText(crypto, stored.content, stored.lock, keyring);
        if (this.#getIdleDelay() > 0) return this.#scheduleReload(this.#getIdleDelay());
        if (!isLocked(stored.lock)) this.unlockedKeys = null;
        this.#basis = { note: stored, text };
        this.#versionTracker.restartInterval();
        this.#host.applyRemoteText(text);
        this.#showFlags(stored.flags);
    }
}
