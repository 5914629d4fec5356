// The line diff that History shows.
import { matchLines, splitLines } from './diff_line_matching.js';
import { diffSequences, listHunks, matchSequences } from './diff_sequences.js';
import { splitTokens } from './diff_tokens.js';
import { isBlank } from './lines.js';

const CONTEXT_LINE_COUNT = 3;

/**
 * Every line of both texts as a row `{ sign, line, counterpart }`, where `sign` is '+', '-' or ' '.
 * `counterpart` is the other text's form of an edited or moved line, and otherwise undefined.
 */
export function diffLines(beforeText, afterText) {
    const before = splitLines(beforeText);
    const after = splitLines(afterText);
    const orderedSources = matchSequences(before, after);
    const { sources, targets } = matchLines(before, after, orderedSources);
    const rows = [];
    const addRows = (sign, lines, start, end, getCounterpart) => {
        for (let index = start; index < end; index++) {
            rows.push({ sign, line: lines[index], counterpart: getCounterpart?.(index) });
        }
    };
    let unchangedStart = 0;
    for (const { beforeStart, beforeEnd, afterStart, afterEnd } of listHunks(orderedSources, before.length)) {
        addRows(' ', before, unchangedStart, beforeStart);
        addRows('-', before, beforeStart, beforeEnd, (index) => after[targets[index]]);
        addRows('+', after, afterStart, afterEnd, (index) => before[sources[index]]);
        unchangedStart = beforeEnd;
    }
    addRows(' ', before, unchangedStart, before.length);
    return rows;
}

/** Splits a row's line into segments `{ text, isChanged }`. Only an edited line has changed segments. */
export function markChangedWords({ sign, line, counterpart = line }) {
    if (counterpart === line) return [{ text: line, isChanged: false }];
    const tokens = splitTokens(line);
    const changedRanges =
        sign === '-'
            ? diffSequences(tokens, splitTokens(counterpart)).map((hunk) => [hunk.beforeStart, hunk.beforeEnd])
            : diffSequences(splitTokens(counterpart), tokens).map((hunk) => [hunk.afterStart, hunk.afterEnd]);
    const joinTokens = (start, end) => tokens.slice(start, end).join('');
    const segments = [];
    let unchangedStart = 0;
    for (const [start, end] of changedRanges) {
        if (start === end) continue;
        const unchangedText = joinTokens(unchangedStart, start);
        if (segments.length > 0 && isBlank(unchangedText)) segments.at(-1).text += joinTokens(unchangedStart, end);
        else
            segments.push({ text: unchangedText, isChanged: false }, { text: joinTokens(start, end), isChanged: true });
        unchangedStart = end;
    }
    segments.push({ text: joinTokens(unchangedStart), isChanged: false });
    return segments.filter(({ text }) => text !== '');
}

/** The same rows, with each long unchanged run cut to its ends around one `{ foldedLineCount }`. */
export function foldUnchangedLines(rows) {
    const visibleRows = [];
    let start = 0;
    while (start < rows.length) {
        let end = start + 1;
        while (rows[start].sign === ' ' && rows[end]?.sign === ' ') end++;
        const run = rows.slice(start, end);
        const foldedLineCount = run.length - 2 * CONTEXT_LINE_COUNT;
        if (foldedLineCount > CONTEXT_LINE_COUNT) run.splice(CONTEXT_LINE_COUNT, foldedLineCount, { foldedLineCount });
        visibleRows.push(...run);
        start = end;
    }
    return visibleRows;
}
