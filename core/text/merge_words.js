// Three-way merge of one line, by words.
import { diffSequences } from './diff_sequences.js';
import { splitTokens } from './diff_tokens.js';

const SENTENCE_END = /[.!?…。！？]["'”’)]?$/;

/** The changes `{ from, to, insert }` that turn `baseTokens` into `line`. Offsets are token indexes. */
function listTokenChanges(baseTokens, line) {
    const tokens = splitTokens(line);
    return diffSequences(baseTokens, tokens).map(({ beforeStart, beforeEnd, afterStart, afterEnd }) => ({
        from: beforeStart,
        to: beforeEnd,
        insert: tokens.slice(afterStart, afterEnd).join(''),
    }));
}

/** What follows `remoteText` when both sides continued a paragraph after its last sentence. */
function continueParagraph(base, remoteText, localText) {
    if (remoteText.startsWith(localText)) return '';
    if (localText.startsWith(remoteText)) return localText.slice(remoteText.length);
    return base.endsWith(' ') && !remoteText.endsWith(' ') ? ` ${localText}` : localText;
}

/** Returns the merged line alone, or `[remote, local]` if the sides changed the same words differently. */
export function mergeWords(base, local, remote) {
    if (local === base || local === remote) return [remote];
    if (remote === base) return [local];
    const baseTokens = splitTokens(base);
    const changes = listTokenChanges(baseTokens, remote)
        .concat(listTokenChanges(baseTokens, local))
        .sort((first, second) => first.from - second.from || first.to - second.to);

    const parts = [];
    let previous = { from: -1, to: 0 };
    for (const change of changes) {
        if (change.from !== previous.from || change.to !== previous.to) {
            if (change.from < previous.to) return [remote, local];
            parts.push(baseTokens.slice(previous.to, change.from).join(''), change.insert);
        } else if (change.insert !== previous.insert) {
            const followsLastSentence =
                change.from === baseTokens.length && SENTENCE_END.test(base.trimEnd().slice(-2));
            if (!followsLastSentence) return [remote, local];
            parts.push(continueParagraph(base, previous.insert, change.insert));
        }
        previous = change;
    }
    return [parts.join('') + baseTokens.slice(previous.to).join('')];
}
