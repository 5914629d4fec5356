export function lineStart(text, offset) {
    return offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;
}

export function lineEnd(text, offset) {
    const end = text.indexOf('\n', offset);
    return end === -1 ? text.length : end;
}

export const isBlank = (line) => line.trim() === '';

export const indentOf = (line) => /^[ \t]*/.exec(line)[0];

/** Widens a selection to whole lines, without the last newline. One that ends at a line's start leaves that line out. */
export function wholeLines(text, { start, end }) {
    const last = end > start && text[end - 1] === '\n' ? end - 1 : end;
    return { start: lineStart(text, start), end: lineEnd(text, last) };
}

/** Passes a text's lines through `rework`. A final newline stays last. */
export function reworkLines(text, rework) {
    const closed = text.endsWith('\n');
    const lines = rework((closed ? text.slice(0, -1) : text).split('\n'));
    return lines.join('\n') + (closed && lines.length > 0 ? '\n' : '');
}

/** Replaces each line of `text` with `transform(line, index)`. */
export const mapLines = (text, transform) => text.split('\n').map(transform).join('\n');

/**
 * Returns `transform(text)`, with a sentinel at each edge of `text` that is in the middle of a line, so that the edge
 * is not trimmed. `before` and `after` are the characters beside `text`, and empty at a note's edges.
 */
export function protectMidLineEdges(text, { before = '', after = '' }, transform) {
    const [prefix, suffix] = [before, after].map((neighbour) => (neighbour === '' || neighbour === '\n' ? '' : '|'));
    const result = transform(prefix + text + suffix);
    return result.slice(prefix.length, result.length - suffix.length);
}

/** The first `count` lines that aren't blank, trimmed. */
export function leadingLines(text, count) {
    const lines = [];
    const ink = /\S/g;
    while (lines.length < count && ink.test(text)) {
        const start = ink.lastIndex - 1;
        ink.lastIndex = lineEnd(text, start);
        lines.push(text.slice(start, ink.lastIndex).trimEnd());
    }
    return lines;
}

/** How many newlines stand before `offset`. */
export function lineNumberAt(text, offset) {
    let number = 0;
    for (let end = lineEnd(text, 0); end < offset; end = lineEnd(text, end + 1)) number++;
    return number;
}
