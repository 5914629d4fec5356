import { UserFacingError } from '../errors.js';
import { getDisplayTitle } from '../notes/note_summary.js';
import { isLocked } from './note.js';

const FILE_NAME = 'plainnotes-backup.json';

function backupEntry({ id, createdAt, content, flags }, card) {
    const locked = isLocked(content);
    return {
        id,
        title: locked ? content.title : card.title,
        body: locked ? undefined : content.body,
        cipher: content.cipher,
        salt: content.salt ?? null,
        iv: content.iv ?? null,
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
    #services;
    #timesCleared = 0;

    constructor(services) {
        this.#services = services;
        this.#clearFiles();
        services.notebook.subscribe(({ card, earlier }) => card.salt && earlier && !earlier.salt && this.#clearFiles());
    }

    /** Writes every live note and opens the share sheet. Returns `{ count, leftOut }`, the latter as titles. */
    async export(onProgress) {
        const { notebook, sessions, files, clock } = this.#services;
        if (!(await sessions.saveAll())) {
            throw new UserFacingError('unsaved', 'Your last edit is still being saved. Try again in a moment.');
        }
        const timesCleared = this.#timesCleared;
        const cards = [...notebook.summaries.values()].filter((card) => !card.deleted);
        const file = files.create(FILE_NAME);
        const append = (text) => {
            if (timesCleared !== this.#timesCleared)
                throw new UserFacingError('changed', 'A note was locked meanwhile. Export again.');
            file.append(text);
        };
        const leftOut = [];
        let count = 0;
        append(
            `{"format":"plainnotes-backup","version":1,"exportedAt":"${new Date(clock.now()).toISOString()}","notes":[`,
        );
        await notebook.readEach(cards, (batch) => {
            const entries = [];
            for (const { card, note } of batch) {
                // Until its first unlock, a revived note's text is under no password, so no backup could open it.
                if (!note || note.content.address) leftOut.push({ id: card.id, title: getDisplayTitle(card) });
                else if (!note.content.deleted) entries.push(backupEntry(note, card));
            }
            if (entries.length > 0) append((count > 0 ? ',' : '') + JSON.stringify(entries).slice(1, -1));
            count += entries.length;
            onProgress?.({ done: count + leftOut.length, total: cards.length });
        });
        append(leftOut.length > 0 ? `],"leftOut":${JSON.stringify(leftOut)}}` : ']}');
        await file.share();
        return { count, leftOut: leftOut.map(({ title }) => title) };
    }

    #clearFiles() {
        this.#timesCleared++;
        // A cache that can't be cleared now is cleared at the next launch, and must not stop a lock.
        Promise.allSettled([this.#services.files.clear()]);
    }
}
