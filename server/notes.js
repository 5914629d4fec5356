// The handlers under /notes.
import { HttpError } from './errors.js';
import { LIMITS } from './limits.js';
import { encodePage } from './page_json.js';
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

const encodeJson = (value) => [JSON.stringify(value)];
const isEmptyPage = (page) => page.records.length === 0 && !page.deferred;

export function noteHandlers(database, wakeups, budget) {
    async function write(request, changes) {
        // The request lives until its response is sent, however long that stalls.
        request.body = undefined;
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

    async function* encodeResultPages(request, pages) {
        const encodeElements = (results) => [JSON.stringify(results).slice(1, -1)];
        for (const [index, outcomes] of pages.entries()) {
            yield [index === 0 ? '{"results":[' : ','];
            yield resultsOf(request, outcomes).then(encodeElements);
        }
        yield [']}'];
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
                if (!isEmptyPage(page) || isOver || wakeups.closed || response.closed) return page;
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
            const look = () => database.pull(readToken(request), query, budget);
            const { notebook, page } = await look();
            const mustWait = isEmptyPage(page) && query.wait > 0;
            budget.sendJson(
                response,
                encodePage(mustWait ? await awaitRecords(look, notebook, query.wait, response) : page),
            );
        },

        async put(request, response) {
            const [{ revision, record }] = await resultsOf(request, await write(request, [readChange(request)]));
            if (revision) return void response.json({ revision });
            const conflict = new HttpError(409, 'conflict', 'The note has changed since that revision.', { record });
            budget.sendJson(response.status(409), encodeJson(conflict));
        },

        // A thousand small changes can meet a thousand large records, so the answer is sent a page at a time.
        async batch(request, response) {
            const pages = [...inPages(await write(request, readBatch(request)))];
            if (pages.length === 1)
                budget.sendJson(response, encodeJson({ results: await resultsOf(request, pages[0]) }));
            else budget.sendJsonParts(response, encodeResultPages(request, pages));
        },
    };
}
