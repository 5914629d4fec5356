// The handlers under /notes.
import { pipeline } from 'node:stream/promises';
import { LIMITS } from './limits.js';
import { readBatch, readChange, readPull, readSeen, readToken } from './requests.js';

/** Splits a batch's outcomes into runs whose conflicting records fit one page. */
function* inPages(outcomes) {
    let [run, bytes] = [[], 0];
    for (const outcome of outcomes) {
        if (bytes >= LIMITS.pageBytes) {
            yield run;
            [run, bytes] = [[], 0];
        }
        run.push(outcome);
        if (!outcome.revision) bytes += outcome.size;
    }
    yield run;
}

export function noteHandlers(database, wakeups) {
    async function write(request, changes) {
        const { notebook, wrote, outcomes } = await database.push(readToken(request), readSeen(request), changes);
        if (wrote) wakeups.announce(notebook);
        return outcomes;
    }

    async function resultsOf(request, outcomes) {
        const ids = outcomes.filter(({ revision }) => !revision).map(({ id }) => id);
        const records = ids.length > 0 ? await database.records(readToken(request), ids) : [];
        return outcomes.map(({ id, revision }) =>
            revision ? { id, revision } : { id, conflict: true, record: records.shift() },
        );
    }

    /** Looks again at each wake-up and once at the end. Meanwhile it holds no database connection. */
    async function awaitRecords(look, notebook, seconds, response) {
        let [isOver, wake] = [false, null];
        const end = () => {
            isOver = true;
            wake();
        };
        const unwatch = wakeups.watch(notebook, () => wake());
        const timer = setTimeout(end, seconds * 1000);
        response.on('close', end);
        try {
            for (;;) {
                const woken = new Promise((resolve) => (wake = resolve));
                const { page } = await look();
                if (page.records.length > 0 || isOver || wakeups.closed || response.closed) return page;
                await woken;
                if (response.closed) return page;
            }
        } finally {
            unwatch();
            clearTimeout(timer);
        }
    }

    return {
        async pull(request, response) {
            const query = readPull(request);
            const look = () => database.pull(readToken(request), query);
            const { notebook, page } = await look();
            const mustWait = page.records.length === 0 && query.wait > 0;
            response.json(mustWait ? await awaitRecords(look, notebook, query.wait, response) : page);
        },

        async put(request, response) {
            const [{ revision, record }] = await resultsOf(request, await write(request, [readChange(request)]));
            if (revision) response.json({ revision });
            else response.status(409).json({ error: 'The note has changed since that revision.', record });
        },

        // A thousand small changes can meet a thousand large records, so the answer is sent a page at a time.
        async batch(request, response) {
            const [first, ...rest] = inPages(await write(request, readBatch(request)));
            const results = await resultsOf(request, first);
            if (rest.length === 0) return void response.json({ results });
            await pipeline(async function* () {
                yield JSON.stringify({ results }).slice(0, -2);
                for (const run of rest) yield `,${JSON.stringify(await resultsOf(request, run)).slice(1, -1)}`;
                yield ']}';
            }, response.type('json'));
        },
    };
}
