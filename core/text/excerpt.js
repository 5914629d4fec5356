import { clampOffset } from './change.js';
import { detach } from './characters.js';

// A row shows two lines of about 30 characters, so a match that starts later than this is brought forward.
const MAX_LEAD_LENGTH = 24;
const CUT_LEAD_LENGTH = 16;
const MAX_EXCERPT_LENGTH = 160;

/** Returns the part of its line that comes before `offset`, cut at a space where it is long. */
function getLead(text, offset) {
    const nearby = text.slice(Math.max(0, offset - MAX_EXCERPT_LENGTH), offset);
    const lead = nearby.slice(nearby.lastIndexOf('\n') + 1).trimStart();
    if (lead.length <= MAX_LEAD_LENGTH) return lead;
    const cut = lead.slice(clampOffset(lead, lead.length - CUT_LEAD_LENGTH));
    return `…${cut.slice(cut.indexOf(' ') + 1)}`;
}

/** Returns `{ line, start, end }`: the line of `text` around a match, and the match's range in that line. */
export function createExcerpt(text, match) {
    const lead = getLead(text, match.start);
    const [rest] = text.slice(match.start, clampOffset(text, match.start + MAX_EXCERPT_LENGTH)).split('\n', 1);
    const line = detach(lead + rest.trimEnd());
    return { line, start: lead.length, end: Math.min(lead.length + match.end - match.start, line.length) };
}
