import { createMatcher, normalizeQuery } from './matcher.js';
import { isCombiningAt } from './normalize.js';

const QUOTED_PHRASE = /^["'“”„‘’«»「『](.+)["'“”‘’«»」』]$/s;
const QUOTE = /["“”„«»「」『』]/;

function parseQuery(query) {
    const trimmed = query.trim();
    const quoted = QUOTED_PHRASE.exec(trimmed)?.[1].trim();
    if (quoted && !QUOTE.test(quoted)) return { phrase: quoted, terms: [quoted] };
    const words = trimmed.split(/[\s"“”„«»「」『』]+/).filter((word) => normalizeQuery(word) !== '');
    // The longest word is the likeliest to rule a text out.
    const terms = [...new Set(words)].sort((first, second) => second.length - first.length);
    return { phrase: trimmed, terms: terms.length > 0 ? terms : [trimmed] };
}

/**
 * Compiles what was typed into the search field. The result has:
 *   findMatch(text)  `{ start, end, isPhrase }` of the phrase, or else of the first word if `text` has them all, or null
 *   terms            the normalised strings that every matching text contains
 */
export function compileSearchQuery(query) {
    const { phrase, terms } = parseQuery(query);
    const termMatchers = terms.map((term) => createMatcher(term));
    // Two spaces typed by accident still find the phrase, and so do two that the text really has.
    const spellings = new Set([phrase, phrase.replace(/\s+/g, ' ')]);
    const phraseMatchers = terms[0] === phrase ? [] : [...spellings].map((spelling) => createMatcher(spelling));

    function findMatch(text) {
        let first = null;
        for (const findTerm of termMatchers) {
            const match = findTerm(text);
            if (!match) return null;
            if (!first || match.start < first.start) first = match;
        }
        for (const findPhrase of phraseMatchers) {
            const match = findPhrase(text);
            if (match) return { start: match.start, end: match.end, isPhrase: true };
        }
        return { start: first.start, end: first.end, isPhrase: terms.length === 1 };
    }

    return { findMatch, terms: terms.map((term) => normalizeQuery(term)) };
}

function containsTerm(term, part) {
    const start = part === '' ? -1 : term.indexOf(part);
    return start !== -1 && !isCombiningAt(term, start) && !isCombiningAt(term, start + part.length);
}

/** Whether every text that has all of `terms` also has all of `previousTerms`. */
export function isNarrowerQuery(terms, previousTerms) {
    return previousTerms.every((previous) => terms.some((term) => containsTerm(term, previous)));
}
