import { KINDS } from '../kinds/kinds.js';
import { openBody, openLock } from '../lock/lock.js';
import { isLocked } from '../notebook/note.js';
import { Observable } from '../observable.js';
import { createQueue } from '../queue.js';
import { Refusal } from '../refusal.js';
import { caretAt, findChange } from '../text/change.js';
import { isBlank } from '../text/lines.js';
import { insertSpoken } from '../text/spoken.js';
import { firstLine } from '../text/title.js';
import { planTool } from '../text/tools.js';
import { createAutosave } from './autosave.js';
import { readFieldChange } from './typing.js';
import { WorkingText } from './working_text.js';

const QUIET_MS = 3000;

/** One opening of one note. Every change to its text goes through `edit`. It emits 'finished' once closed and saved. */
export class OpenNote extends Observable {
    /** Rises whenever the text field must be told where the selection is. */
    placements = 0;
    /** Null while it is open, then why it closed: 'left', 'relocked', 'deleted' or 'damaged'. */
    closed = null;
    /** True while the notebook has refused a save, which is then tried again. */
    failing = false;
    #services;
    #autosave;
    #enqueue = createQueue();
    #savedText;
    #editedAt = -Infinity;
    #startedEmpty;
    #unsubscribe;
    #cancelCatchUp = null;

    /** `note` is the stored note that `text` came from, and `lock` its open lock or null. */
    constructor(services, note, text, lock) {
        super();
        this.#services = services;
        this.id = note.id;
        this.note = note;
        this.lock = lock;
        this.working = new WorkingText(text, services.clock);
        this.#savedText = text;
        this.#startedEmpty = !this.isStored;
        this.#autosave = createAutosave(services.clock, () => this.save());
        this.#unsubscribe = services.notebook.subscribe(({ card }) => card.id === this.id && this.#catchUp());
    }

    get text() {
        return this.working.text;
    }

    get selection() {
        return this.working.selection;
    }

    get flags() {
        return this.note.flags;
    }

    get kind() {
        return KINDS[this.flags.kind];
    }

    get isLocked() {
        return isLocked(this.note.content) || this.closed === 'relocked';
    }

    get isStored() {
        return this.note.content.stamp !== undefined;
    }

    /** How long a change from another device should wait, in milliseconds. */
    get busyFor() {
        const quietIn = this.#editedAt + QUIET_MS - this.#services.clock.elapsed();
        return quietIn > 0 ? quietIn : this.text === this.#savedText ? 0 : QUIET_MS;
    }

    /** Makes a `{ from, to, insert }`, if there is one, with the options of `WorkingText.apply`. Throws a Refusal. */
    edit(change, options = {}) {
        if (!change || this.closed) return;
        let shownAlready = false;
        try {
            if (this.flags.readOnly) throw new Refusal('read-only', 'This note is read-only');
            this.working.apply(change, options);
            shownAlready = options.result !== undefined;
            this.#editedAt = this.#services.clock.elapsed();
            this.#autosave.touch();
        } finally {
            if (!shownAlready) this.placements++;
            this.emit();
        }
    }

    /** Takes what the text field now holds. */
    type(fieldText, caret) {
        const typed = readFieldChange(this, fieldText, caret);
        if (typed) this.edit(typed.change, { ...typed, result: typed.exact ? fieldText : undefined });
    }

    select({ start, end }) {
        // A field may report its selection before the text that goes with it.
        if (Math.max(start, end) > this.text.length || (start === this.selection.start && end === this.selection.end))
            return;
        this.working.selection = { start: Math.min(start, end), end: Math.max(start, end) };
        this.emit();
    }

    undo() {
        if (!this.flags.readOnly) this.#replay(this.working.history.undo());
    }

    redo() {
        if (!this.flags.readOnly) this.#replay(this.working.history.redo());
    }

    /** Runs a line tool, and returns what to tell the writer. */
    runTool(tool) {
        const plan = planTool(tool, this.text, this.selection, this.#services.locale);
        if (plan) this.edit(plan.change, { selection: plan.selection, reason: 'tool' });
        return plan?.notice ?? 'Nothing to change';
    }

    /** Spoken words are saved at once, since dictation may have ended because the app is leaving the front. */
    dictate(words) {
        this.edit(insertSpoken(this.text, this.selection, words));
        this.save();
    }

    /** Puts another whole text in place, keeping this one as a version. */
    replaceText(text, reason) {
        const change = findChange(this.text, text);
        this.edit(change, { reason, selection: change && caretAt(change.from) });
    }

    setFlags(changes) {
        const needed = changes.kind ? Object.entries(KINDS[changes.kind].startingFlags(this.note.createdAt)) : [];
        const flags = { ...Object.fromEntries(needed.filter(([name]) => !(name in this.flags))), ...changes };
        const show = () => {
            this.note = { ...this.note, flags: { ...this.flags, ...flags } };
            this.emit();
        };
        show();
        return this.#inTurn(() => (this.isStored ? this.#services.notebook.setFlags(this.id, flags) : show()));
    }

    /** Hands the text to the notebook, and resolves to whether it was taken. An empty new note is stored only if `evenEmpty`. */
    save({ evenEmpty = false } = {}) {
        this.#autosave.cancel();
        return this.#inTurn(async () => {
            const isLast = this.closed !== null;
            const [{ status }] = await Promise.allSettled([this.#write(evenEmpty, isLast)]);
            this.failing = status === 'rejected';
            if (this.failing) this.#autosave.touch();
            else if (isLast && this.lock) this.#forgetSecrets();
            this.emit(isLast && !this.failing ? 'finished' : undefined);
            return !this.failing;
        });
    }

    /** Saves, then runs `change`, which alters the stored note's lock and resolves to the open lock to go on with. */
    async changeLock(change) {
        if (!(await this.save({ evenEmpty: true }))) throw new Refusal('unsaved', 'The note could not be saved first.');
        await this.#inTurn(async () => {
            this.lock = (await change()) ?? null;
            this.#editedAt = -Infinity;
            await this.#reload();
        });
    }

    close(reason = 'left') {
        this.closed ??= reason;
        this.#unsubscribe();
        this.#cancelCatchUp?.();
        this.emit();
        return this.save();
    }

    #inTurn(task) {
        return this.#enqueue('note', task);
    }

    #replay(step) {
        if (step) this.edit(step.change, { selection: step.selection, replayed: true });
    }

    async #write(evenEmpty, isLast) {
        const { notebook } = this.#services;
        const { text, lock, note } = this;
        const versions = [...this.working.dueVersions];
        const changed = this.isStored ? text !== this.#savedText : evenEmpty || !isBlank(text) || versions.length > 0;
        if (changed || versions.length > 0) {
            const copies =
                note.content.copies && firstLine(text) === firstLine(this.#savedText) ? note.content.copies : undefined;
            const saved = await notebook.save(note, { text: changed ? text : undefined, copies, lock, versions });
            if (saved) this.note = { ...saved, flags: this.flags };
            this.#savedText = text;
            this.working.dueVersions.splice(0, versions.length);
        }
        // A new note left empty is not kept, unless its history holds words.
        const isAbandoned = isLast && this.#startedEmpty && isBlank(text) && !this.flags.readOnly;
        if (isAbandoned && this.isStored && (await this.#services.versions.list(this.id, lock)).versions.length === 0) {
            if ((await notebook.read(this.id)).content.stamp === this.note.content.stamp)
                await notebook.remove(this.id);
        }
    }

    #forgetSecrets() {
        this.lock = null;
        this.working = new WorkingText('', this.#services.clock);
        this.#savedText = '';
        this.#startedEmpty = false;
    }

    /** Follows the stored note once typing has paused. */
    #catchUp() {
        this.#cancelCatchUp?.();
        this.#inTurn(() => this.#reload()).catch((error) => {
            if (error.code === 'damaged') this.close('damaged');
            else this.#catchUpLater();
        });
    }

    #catchUpLater() {
        this.#cancelCatchUp?.();
        if (!this.closed)
            this.#cancelCatchUp = this.#services.clock.after(this.busyFor || QUIET_MS, () => this.#catchUp());
    }

    async #reload() {
        if (this.closed) return;
        const { notebook, crypto } = this.#services;
        const stored = await notebook.read(this.id);
        const { content } = stored;
        if (content.stamp !== this.note.content.stamp) {
            const sameLock = isLocked(content) && !content.deleted && content.salt === this.lock?.salt;
            const lock = sameLock ? await openLock(crypto, content, this.lock.bits) : null;
            const text = lock ? await openBody(crypto, lock, content) : content.body;
            if (this.busyFor > 0) return this.#catchUpLater();
            if (text === undefined) return void this.close(content.deleted ? 'deleted' : 'relocked');
            this.working.replace(text);
            this.lock = lock;
            this.#savedText = text;
            this.placements++;
        }
        this.note = stored;
        this.emit();
    }
}
