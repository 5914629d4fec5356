// A stamp, `writer:count`, names one write. A version vector holds the latest stamp of each writer, the newest last.
export const MOST_WRITERS = 32;

const writerOf = (stamp) => stamp.slice(0, stamp.indexOf(':'));
const countOf = (stamp) => Number(stamp.slice(stamp.indexOf(':') + 1));

/** Stamps from a writer that is new at each launch, so that a restored phone never repeats one. */
export function createStamper(crypto) {
    const writer = crypto.toBase64(crypto.randomBytes(6));
    let count = 0;
    return () => `${writer}:${++count}`;
}

export const headOf = (note) => note.vector.at(-1);

/** Whether a note descends from the write that `stamp` names. */
export function hasSeen({ vector }, stamp) {
    return vector.some((own) => writerOf(own) === writerOf(stamp) && countOf(own) >= countOf(stamp));
}

/** The vector of a write that follows all of `stamps`, the last of which is its own. */
export function vectorOf(stamps) {
    const latest = new Map();
    for (const stamp of stamps) {
        const writer = writerOf(stamp);
        if (latest.has(writer) && countOf(latest.get(writer)) > countOf(stamp)) continue;
        latest.delete(writer);
        latest.set(writer, stamp);
    }
    return [...latest.values()].slice(-MOST_WRITERS);
}
