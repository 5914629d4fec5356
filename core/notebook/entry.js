import { vectorOf } from './ancestry.js';
import { History, isExposed } from './history.js';
import { isLocked, keysOf } from './note.js';

/** One note as `Notebook.update` lends it out. Whatever is done to it is stored in one write. */
export class Entry {
    #context;
    #history = null;

    /** `note` is null for an id that the notebook doesn't have. */
    constructor(context, id, note, local) {
        this.#context = context;
        this.id = id;
        this.note = note;
        this.local = { ...local };
    }

    get crypto() {
        return this.#context.crypto;
    }

    async history() {
        return (this.#history ??= await History.load(this.#context, this.id));
    }

    /** The public key that clear text must be sealed to, if the note is locked. */
    get sealTo() {
        const { content } = this.note;
        return isLocked(content) ? content.publicKeys.at(-1) : undefined;
    }

    async addVersion(content, reason, lock) {
        return (await this.history()).add(content, reason, { sealTo: this.sealTo, ring: lock ?? this.note.content });
    }

    /** Marks a write made on this device, which also follows `otherStamps`, and returns its stamp. */
    stamp(otherStamps = []) {
        const stamp = this.#context.nextStamp();
        this.note = { ...this.note, vector: vectorOf([...otherStamps, ...this.note.vector, stamp]) };
        this.local.pending = stamp;
        return stamp;
    }

    setFlags(flags) {
        const stamp = this.stamp();
        const stamps = Object.fromEntries(Object.keys(flags).map((name) => [name, stamp]));
        const { note } = this;
        this.note = { ...note, flags: { ...note.flags, ...flags }, flagStamps: { ...note.flagStamps, ...stamps } };
    }

    /** Gives the note a content written on this device. The content that the cloud has becomes the merge base. */
    async write(content) {
        const earlier = this.note.content;
        await this.replaceContent({ ...content, stamp: this.stamp() });
        if (earlier.stamp && !this.local.unsent && !content.deleted) await this.addVersion(earlier, 'base');
        Object.assign(this.local, { unsent: true, wroteHere: true });
    }

    async replaceContent(content) {
        const earlier = this.note.content;
        this.note = { ...this.note, content };
        if (content.deleted) return this.eraseHistory();
        const lostKeys = earlier.publicKeys?.filter((key) => !content.publicKeys?.includes(key)) ?? [];
        if (lostKeys.length > 0) {
            // Versions take along the keys that the note is losing.
            const history = await this.history();
            for (const version of history.all)
                if (lostKeys.includes(version.address?.to)) version.keys ??= keysOf(earlier);
            history.keepOnly(() => true);
        }
        if (isLocked(content) && !isLocked(earlier)) (await this.history()).dropStrays();
    }

    async eraseHistory() {
        const history = await this.history();
        history.keepOnly(() => false);
        history.dropStrays();
        await this.dismissNotice();
    }

    async dismissNotice() {
        if (this.local.held) (await this.history()).release();
        Object.assign(this.local, { notice: undefined, held: undefined });
    }

    /** The cloud has this content. */
    async markSent() {
        if (this.local.unsent) (await this.history()).dropBase();
        this.local.unsent = undefined;
    }

    /** The history's changed parts. */
    finish() {
        if (this.#history && this.note) {
            this.local.unswept = (isLocked(this.note.content) && this.#history.all.some(isExposed)) || undefined;
        }
        return this.#history?.changedParts ?? {};
    }
}
