const MAX_ENTRY_COUNT = 50;
const MAX_FRAME_COUNT = 8;
const MAX_CAUSE_DEPTH = 3;

const ERROR_NAME = /^[A-Za-z]{0,40}(?:Error|Exception)$/;
const ERROR_CODE = /^[\w-]{1,48}$/;
const STACK_FRAME = /^\s+at (?:(?:async |new )?([\w$.#<>?]+) (?:\[.*\] )?\()?.*?(\d+:\d+)?\)?$/;
const SKIPPED_FRAMES = /^\s+\.\.\. skipping \d+ frames$/;

// An error's message can quote its input, so the log holds only the phrases of this list that occur in it.
const KNOWN_PHRASES = [
    'Cannot read propert',
    'Cannot set propert',
    'Cannot convert',
    'is not a function',
    'is not iterable',
    'is not defined',
    "doesn't exist",
    'of undefined',
    'of null',
    'Invalid RegExp',
    'Invalid time value',
    'JSON Parse error',
    'Maximum call stack size exceeded',
    'Maximum update depth exceeded',
    'out of memory',
    'database or disk is full',
    'database disk image is malformed',
    'database is locked',
    'disk I/O error',
    'Row too big',
    'too many SQL variables',
    'No space left on device',
    'CLEARTEXT communication',
    'fetch failed',
    'timed out',
];

const keepIfMatching = (pattern, value) =>
    ['string', 'number'].includes(typeof value) && pattern.test(value) ? value : undefined;

/** Returns 'function line:column' for each frame, or no frames unless `stack` is exactly the message and frames. */
function parseStackFrames({ stack, message }) {
    if (typeof stack !== 'string') return [];
    const afterName = stack.replace(/^\w*(?:: )?/, '');
    if (!afterName.startsWith(`${message}\n`)) return [];
    const frames = afterName
        .slice(message.length + 1)
        .split('\n')
        .filter((line) => !SKIPPED_FRAMES.test(line))
        .map((line) => STACK_FRAME.exec(line));
    if (frames.includes(null)) return [];
    return frames.slice(0, MAX_FRAME_COUNT).map(([, name = 'anonymous', position = 'native']) => `${name} ${position}`);
}

function summarizeError(error, depth = 0) {
    if (typeof error?.message !== 'string') return { name: `Thrown ${typeof error}`, phrases: [], frames: [] };
    return {
        name: keepIfMatching(ERROR_NAME, error.name) ?? 'Error',
        code: keepIfMatching(ERROR_CODE, error.code),
        phrases: KNOWN_PHRASES.filter((phrase) => error.message.includes(phrase)),
        frames: parseStackFrames(error),
        cause: error.cause && depth < MAX_CAUSE_DEPTH ? summarizeError(error.cause, depth + 1) : undefined,
    };
}

function formatSummary({ name, code, phrases, frames, cause }) {
    const heading = [name, code && `[${code}]`, ...phrases.map((phrase) => `"${phrase}"`)].filter(Boolean).join(' ');
    const causeLines = cause ? [`  caused by ${formatSummary(cause)}`] : [];
    return [heading, ...frames.map((frame) => `    at ${frame}`), ...causeLines].join('\n');
}

function formatEntry(entry) {
    const repeats = entry.count > 1 ? ` (${entry.count} times)` : '';
    return `${new Date(entry.time).toISOString()} ${entry.source}${repeats}: ${formatSummary(entry)}`;
}

/** A bounded log of errors, in memory only. It never holds note text, passwords or keys. */
export class Diagnostics {
    entries = [];
    #clock;

    constructor(clock) {
        this.#clock = clock;
    }

    /** Logs `error` under `source`, a constant such as 'storage.write'. A repeat of the last entry only counts. */
    recordError(source, error) {
        const entry = { time: this.#clock.now(), source, count: 1, ...summarizeError(error) };
        const lastEntry = this.entries.at(-1);
        if (lastEntry?.source === source && formatSummary(lastEntry) === formatSummary(entry)) {
            entry.count += this.entries.pop().count;
        }
        this.entries.push(entry);
        if (this.entries.length > MAX_ENTRY_COUNT) this.entries.shift();
    }

    /** Returns the log as text, oldest entry first, under the line `heading`. */
    formatReport(heading) {
        const lines = this.entries.length > 0 ? this.entries.map(formatEntry) : ['No errors since the app started.'];
        return [heading, ...lines].join('\n');
    }
}
