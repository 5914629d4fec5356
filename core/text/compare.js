import { diffArrays } from 'diff';

const PATIENCE_MS = 400;
const MOST_CHANGED_LINES = 10_000;
const LINES_AROUND = 3;

/** Runs of `{ value, added, removed }`, or undefined where the texts are too unlike to compare in time. */
const runsBetween = (before, after) =>
    diffArrays(before, after, { timeout: PATIENCE_MS, maxEditLength: MOST_CHANGED_LINES });

const runsOrReplacement = (before, after) =>
    runsBetween(before, after) ?? [
        { value: before, removed: true },
        { value: after, added: true },
    ];

/** Every line of both texts as `{ sign, line }`, the sign being '+', '-' or ' '. Null where comparing gave up. */
export function compareLines(before, after) {
    const runs = runsBetween(before.split('\n'), after.split('\n'));
    const signed = ({ value, added, removed }) =>
        value.map((line) => ({ sign: added ? '+' : removed ? '-' : ' ', line }));
    return runs?.flatMap(signed) ?? null;
}

/** The same lines, with each unchanged stretch far from any change as one `{ folded: count }`. */
export function foldUnchanged(changes) {
    const rows = [];
    for (let start = 0, end; start < changes.length; start = end) {
        for (end = start + 1; changes[start].sign === ' ' && changes[end]?.sign === ' ';) end++;
        const folded = end - start - 2 * LINES_AROUND;
        if (folded <= LINES_AROUND) rows.push(...changes.slice(start, end));
        else
            rows.push(
                ...changes.slice(start, start + LINES_AROUND),
                { folded },
                ...changes.slice(end - LINES_AROUND, end),
            );
    }
    return rows;
}

/** Which lines of `base` a side dropped, and what it put before each. */
function editsTo(base, side) {
    const dropped = new Set();
    const put = new Map();
    let at = 0;
    for (const { value, added, removed } of runsOrReplacement(base, side)) {
        if (added) {
            put.set(at, value);
        } else {
            if (removed) value.forEach((_, index) => dropped.add(at + index));
            at += value.length;
        }
    }
    return { dropped, put };
}

/** A three-way merge by lines that keeps both sides where they overlap. With no base, it keeps every line of both. */
export function combine(baseText, firstText, secondText) {
    const base = baseText ? baseText.split('\n') : [];
    const first = editsTo(base, firstText.split('\n'));
    const second = editsTo(base, secondText.split('\n'));
    const runs = [];
    for (let at = 0; at <= base.length; at++) {
        const [ours, theirs] = [first.put.get(at), second.put.get(at)];
        runs.push(
            ours && theirs ? runsOrReplacement(ours, theirs).flatMap((run) => run.value) : (ours ?? theirs ?? []),
        );
        if (at < base.length && !first.dropped.has(at) && !second.dropped.has(at)) runs.push(base[at]);
    }
    return runs.flat().join('\n');
}
