// Converts the values of format 1 to those of format 2. It imports no current schema, so that it stays as it is.
import { parseJson } from '../../json.js';

const INITIAL_WRITE_ID = 'none:0';

const isObject = (value) => typeof value === 'object' && value !== null;
const convertHeader = (address) => ({ publicKey: address.to, ephemeralKey: address.from });

function convertLock({ salt, publicKeys = [], privateKeys = [], sealedKeys }, writeId) {
    return salt === undefined
        ? { state: 'unlocked', writeId: publicKeys?.length > 0 ? writeId : INITIAL_WRITE_ID, publicKeys, privateKeys }
        : { state: 'locked', writeId, salt, publicKeys, encryptedKeys: sealedKeys };
}

/** `body` is a string or an `{ iv, cipher }`. */
function convertText(body, address) {
    if (!isObject(body)) return { state: 'plaintext', body };
    const { iv, cipher } = body;
    return address
        ? { state: 'enveloped', keyHeader: convertHeader(address), iv, cipher }
        : { state: 'encrypted', iv, cipher };
}

/** Returns a note of format 1 in format 2, or undefined. The caller validates the result. */
export function upgradeFormat1Note(note) {
    if (!isObject(note?.content) || !isObject(note.flags)) return undefined;
    const { id, createdAt, vector, content, flags, flagStamps } = note;
    const { stamp, updatedAt, copies, title, deleted, salt, address } = content;
    const text = deleted ? { state: 'deleted' } : convertText(salt === undefined ? content.body : content, address);
    const showsTitle = title !== undefined;
    return {
        id,
        createdAt,
        vector,
        content: { ...text, writeId: stamp, updatedAt, copies, title },
        lock: convertLock(content, stamp),
        flags: { ...flags, ...(showsTitle && { showTitle: true }) },
        flagWriteIds: { ...flagStamps, ...(salt !== undefined && { showTitle: stamp }) },
    };
}

/** Returns the format 2 version records by number, and the text of the merge base. */
async function convertVersions({ partNames, readPart }, fallbackTime) {
    const historyJson = await readPart('history');
    const history = parseJson(historyJson);
    const versions = Array.isArray(history?.versions)
        ? history.versions.filter((version) => Number.isInteger(version?.n))
        : [];
    const texts = new Map();
    for (const { n, body, address, keys } of versions) {
        const json = body === undefined ? await readPart(`version-${n}`) : '';
        const text = convertText(body ?? parseJson(json) ?? json, address);
        texts.set(n, keys ? { state: 'detached', lock: convertLock(keys, INITIAL_WRITE_ID), text } : text);
    }
    const records = new Map();
    for (const { n, savedAt, reason, size, held, base } of versions) {
        const conflict = held ? { base: texts.get(base) } : undefined;
        if (reason !== 'base') records.set(n, { savedAt, reason, size, text: texts.get(n), conflict });
    }

    // A corrupt history list and any values that it no longer lists are kept as they are, each as a version.
    const listedNames = new Set([
        'note',
        ...(versions.length > 0 ? ['history'] : []),
        ...versions.map(({ n }) => `version-${n}`),
    ]);
    let nextNumber = Math.max(0, ...texts.keys()) + 1;
    for (const name of partNames.filter((partName) => !listedNames.has(partName))) {
        const json = await readPart(name);
        const body = typeof parseJson(json) === 'string' ? parseJson(json) : json;
        records.set(nextNumber++, {
            savedAt: fallbackTime,
            reason: 'damaged',
            size: body.length,
            text: { state: 'plaintext', body },
        });
    }
    return { records, baseText: texts.get(history?.base) };
}

function createIndexEntry([number, { savedAt, reason, size, text, conflict }]) {
    const texts = [text, conflict?.base].filter(Boolean);
    const isPlaintext = texts.some(({ state, lock }) => state === 'plaintext' || lock?.state === 'unlocked');
    const isDetached = texts.some(({ state }) => state === 'detached');
    return { number, savedAt, reason, size, isPlaintext, isDetached, isHeld: Boolean(conflict) };
}

function convertSyncState({ revision, pending }, { isDeleted, hasJoined }) {
    if (!pending) return { status: 'synced', revision };
    return isDeleted && !hasJoined
        ? { status: 'local-only' }
        : { status: 'modified', revision, changeCount: 1, unsentWriteIds: [] };
}

/** Format 1 kept only the text of a merge base, so its write ids are unknown unless the text is unchanged. */
function createBase(note, { pending, unsent }, baseText) {
    if (!note || !pending || (unsent && !baseText)) return null;
    const content = unsent ? { ...baseText, writeId: INITIAL_WRITE_ID } : note.content;
    return {
        vector: unsent ? [] : [content.writeId],
        content,
        lock: { writeId: unsent ? INITIAL_WRITE_ID : note.lock.writeId },
        flagWriteIds: {},
    };
}

/** Returns the format 2 records of one note from Format1Reader, as `[key, value]` pairs. */
export async function convertNoteRecords(source, { hasJoined }) {
    const { id } = source;
    const { local, deleted, ...summaryFields } = source.summary ?? {};
    const noteJson = await source.readPart('note');
    const note = upgradeFormat1Note(parseJson(noteJson));
    const { records: versions, baseText } = await convertVersions(source, summaryFields.updatedAt ?? 0);
    const entries = [...versions].map(createIndexEntry);

    // A corrupt note is stored as a string, which keeps its bytes and marks it as damaged.
    const records = noteJson.trim() ? [[`note:${id}`, note ?? noteJson]] : [];
    for (const [number, version] of versions) records.push([`version:${id}:${number}`, version]);
    if (entries.length > 0) {
        const lock = note?.lock ?? convertLock({}, INITIAL_WRITE_ID);
        records.push([`history:${id}`, { nextNumber: Math.max(...versions.keys()) + 1, lock, entries }]);
    }
    // With no summary, the next launch rebuilds one from the note.
    if (!isObject(local)) return records;

    const base = createBase(note, local, baseText);
    if (base) records.push([`base:${id}`, base]);
    const sync = convertSyncState(local, { isDeleted: deleted, hasJoined });
    const isLocked = summaryFields.salt !== undefined;
    const summary = {
        ...summaryFields,
        isDeleted: deleted,
        isLocked,
        notice: local.notice === 'password' ? 'merged' : local.notice,
        lockNotice: local.notice === 'password' ? 'conflict' : undefined,
        hasConflict: entries.some(({ isHeld }) => isHeld),
        hasHistory: entries.length > 0,
        hasPlaintextVersions: isLocked && entries.some(({ isPlaintext }) => isPlaintext),
        hasBase: base !== null,
        isPending: sync.status === 'modified',
        sync,
    };
    return [...records, [`summary:${id}`, summary]];
}
