// A write id is `writer:count:launch`. A writer is one installation, and `count` numbers its writes to one note.
// `launch` is random for each launch, which tells apart the writes of a restored or cloned phone that reuses a count.
// Format 1 had a new writer at each launch, and no third field.
// A version vector is an array that holds the latest write id of each writer.

export function parseWriteId(writeId) {
    const [writer, count, launch = writer] = writeId.split(':');
    return { writer, count: Number(count), launch };
}

export const findWriterEntry = (vector, writer) => vector.find((entry) => entry.startsWith(`${writer}:`));

/** Returns whether a note with `vector` descends from the write `writeId`. */
export function includesWrite(vector, writeId) {
    const { writer, count } = parseWriteId(writeId);
    const entry = findWriterEntry(vector, writer);
    return count === 0 || entry === writeId || (entry !== undefined && parseWriteId(entry).count > count);
}

export const includesVector = (vector, otherVector) => otherVector.every((writeId) => includesWrite(vector, writeId));

/** Returns the id of the next write by `writer`, and the `vector` that includes it. */
export function addWrite(vector, writer, launch) {
    const entry = findWriterEntry(vector, writer);
    const writeId = `${writer}:${(entry ? parseWriteId(entry).count : 0) + 1}:${launch}`;
    return { writeId, vector: [...vector.filter((otherEntry) => otherEntry !== entry), writeId] };
}

/** Returns the vector that includes both. Where two entries have the same count, that of `vector` stays. */
export function mergeVectors(vector, otherVector) {
    const latestByWriter = new Map();
    for (const writeId of [...vector, ...otherVector]) {
        const { writer, count } = parseWriteId(writeId);
        if (count > (latestByWriter.get(writer)?.count ?? 0)) latestByWriter.set(writer, { writeId, count });
    }
    return [...latestByWriter.values()].map(({ writeId }) => writeId);
}
