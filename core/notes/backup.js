import { UserFacingError } from '../errors.js';
import { isLocked } from '../lock/lock.js';
import { unwrapText } from '../lock/stored_text.js';
import { isLive } from './note.js';
import { getDisplayTitle, isListed } from './note_summary.js';

const FILE_NAME = 'plainnotes-backup.json';

/** Returns whether the note of `summary` is locked or erased, so that no cached file may hold its text. */
const isSecret = (summary) => summary.isLocked || (summary.isDeleted && !summary.deletedAt);

function createBackupEntry(note, summary) {
    const { id, createdAt, content, flags } = note;
    const { text, lock } = unwrapText(content, note.lock);
    const locked = isLocked(note.lock);
    return {
        id,
        title: locked ? content.title : summary.title,
        body: text.body,
        cipher: text.cipher,
        salt: lock.salt ?? null,
        iv: text.iv ?? null,
        envelope: text.keyHeader && { keyHeader: text.keyHeader, lock },
        locked,
        pinned: flags.pinned ?? false,
        readOnly: flags.readOnly ?? false,
        createdAt: new Date(createdAt).toISOString(),
        updatedAt: new Date(content.updatedAt).toISOString(),
        kind: flags.kind,
        entryDate: flags.entryDate,
        firstLineIsLabel: flags.firstLineIsLabel,
    };
}

/** The backup file. `files` is the device's cache of things to share: `{ create, clear }`. */
export class Backup {
    #dependencies;
    #clearCount = 0;

    /** `saveOpenNotes()` resolves to whether every open note was saved. */
    constructor({ notebook, files, clock, diagnostics, saveOpenNotes }) {
        this.#dependencies = { notebook, files, clock, diagnostics, saveOpenNotes };
        this.#clearFiles();
        notebook.subscribe(
            ({ summary, previous }) => previous && isSecret(summary) && !isSecret(previous) && this.#clearFiles(),
        );
    }

    /** Writes every live note and opens the share sheet. Returns `{ count, leftOut }`, the latter as titles. */
    async export(onProgress) {
        const { notebook, files, clock, saveOpenNotes } = this.#dependencies;
        if (!(await saveOpenNotes()))
            throw new UserFacingError('unsaved', 'Your last edit is still being saved. Try again in a moment.');
        await notebook.loaded;
        const clearCount = this.#clearCount;
        const summaries = [...notebook.summaries.values()].filter(isListed).sort((a, b) => a.createdAt - b.createdAt);
        const file = files.create(FILE_NAME);
        const append = (text) => {
            if (clearCount !== this.#clearCount)
                throw new UserFacingError('changed', 'A note was locked or erased meanwhile. Export again.');
            file.append(text);
        };
        const leftOut = [];
        let count = 0;
        append(
            `{"format":"plainnotes-backup","version":1,"exportedAt":"${new Date(clock.now()).toISOString()}","notes":[`,
        );
        await notebook.readNotes(summaries, (batch) => {
            const entries = [];
            for (const { summary, note } of batch) {
                if (!note) leftOut.push({ id: summary.id, title: getDisplayTitle(summary) });
                else if (isLive(note)) entries.push(createBackupEntry(note, summary));
            }
            if (entries.length > 0) append((count > 0 ? ',' : '') + JSON.stringify(entries).slice(1, -1));
            count += entries.length;
            onProgress?.({ done: count + leftOut.length, total: summaries.length });
        });
        append(leftOut.length > 0 ? `],"leftOut":${JSON.stringify(leftOut)}}` : ']}');
        await file.share();
        return { count, leftOut: leftOut.map(({ title }) => title) };
    }

    #clearFiles() {
        const { files, diagnostics } = this.#dependencies;
        this.#clearCount++;
        // A cache that can't be cleared now is cleared at the next launch, and must not stop a lock.
        files.clear().catch((error) => diagnostics.recordError('backup.clear', error));
    }
}
