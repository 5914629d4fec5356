// Decides the order of a merge's lines. Sides and their lines are described in merge.js.
import { diffSequences } from './diff_sequences.js';
import { hasWords } from './diff_tokens.js';

const countMovedLines = (side) => side.lines.filter((line) => line.isMoved).length;

/**
 * Splits both sides into sections `{ anchor, local, remote }`. An anchor is a line that both sides have (null in the
 * first section); `local` and `remote` are the lines that each side places after it.
 *
 * The side that moved more lines orders the anchors, so a Sort stays sorted. The other side's additions and moves
 * attach to their neighbours.
 */
export function listSections(local, remote) {
    const [primary, secondary] = countMovedLines(local) > countMovedLines(remote) ? [local, remote] : [remote, local];
    const isShared = ({ baseIndex }) => primary.hasBaseLine(baseIndex) && secondary.hasBaseLine(baseIndex);
    const isAnchor = (line) =>
        isShared(line) && (primary.findLine(line.baseIndex).isMoved || !secondary.findLine(line.baseIndex).isMoved);

    const sections = [{ anchor: null, local: [], remote: [] }];
    const sectionIndexes = new Map();
    for (const line of primary.lines) {
        if (isAnchor(line)) {
            sectionIndexes.set(line.baseIndex, sections.length);
            sections.push({ anchor: line, local: [], remote: [] });
        } else if (!isShared(line)) {
            sections.at(-1)[primary.name].push(line);
        }
    }

    let run = [];
    function placeRun(section) {
        for (const line of run) section[secondary.name].push(line);
        run = [];
    }
    let previousSection = sections[0];
    for (const line of secondary.lines) {
        const index = sectionIndexes.get(line.baseIndex);
        if (index === undefined) {
            run.push(line);
            continue;
        }
        const staysBehind = previousSection.anchor?.isMoved && !sections[index].anchor.isMoved;
        placeRun(staysBehind ? sections[index - 1] : previousSection);
        previousSection = sections[index];
    }
    placeRun(sections.at(-1));
    return sections;
}

/** Keeps each side's own order. Where both are at one position of the base, the remote lines come first. */
function interleaveLines(localLines, remoteLines) {
    const lines = [];
    let localIndex = 0;
    for (const remoteLine of remoteLines) {
        while (localLines[localIndex]?.position < remoteLine.position) lines.push(localLines[localIndex++]);
        lines.push(remoteLine);
    }
    return lines.concat(localLines.slice(localIndex));
}

/**
 * The texts of the lines that both sides place in one section. A run that both added appears once, through
 * `mergeAddedLine`. Different additions each keep their own blank lines and closing braces.
 */
export function uniteLines(localLines, remoteLines, mergeAddedLine) {
    const getText = (line) => line.text;
    const getKey = (line) => line.key;
    if (localLines.length === 0 || remoteLines.length === 0) return remoteLines.concat(localLines).map(getText);
    const hunks = diffSequences(localLines.map(getKey), remoteLines.map(getKey));
    const isSubset =
        hunks.every((hunk) => hunk.beforeStart === hunk.beforeEnd) ||
        hunks.every((hunk) => hunk.afterStart === hunk.afterEnd);

    const runs = [];
    let localNext = 0;
    let remoteNext = 0;
    function addDistinctLines(localEnd, remoteEnd) {
        const lines = interleaveLines(localLines.slice(localNext, localEnd), remoteLines.slice(remoteNext, remoteEnd));
        runs.push(lines.map(getText));
    }
    for (let index = 0; index <= hunks.length; index++) {
        const { beforeEnd: localStart = 0, afterEnd: remoteStart = 0 } = hunks[index - 1] ?? {};
        const commonLines = remoteLines.slice(remoteStart, hunks[index]?.afterStart);
        if (!isSubset && !commonLines.some((line) => hasWords(line.key))) continue;
        addDistinctLines(localStart, remoteStart);
        runs.push(commonLines.map((line, offset) => mergeAddedLine(localLines[localStart + offset].text, line.text)));
        localNext = localStart + commonLines.length;
        remoteNext = remoteStart + commonLines.length;
    }
    addDistinctLines(localLines.length, remoteLines.length);
    return runs.flat();
}
