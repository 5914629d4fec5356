// Runs a case of test/fixtures/text_cases.json. It imports nothing from Node, so that Hermes can run it too.
import { applyChange, caretAt } from '../../core/text/change.js';
import { findMatches } from '../../core/text/find.js';
import { measure } from '../../core/text/measure.js';
import { cleanText } from '../../core/text/paste.js';
import { compileSearchQuery } from '../../core/text/search_query.js';
import { titleOf } from '../../core/text/title.js';
import { getLineTool, planTool } from '../../core/text/tools.js';

function runLineTool({ tool, input, locale = 'en' }) {
    const plan = planTool(getLineTool(tool), input, caretAt(0), { locale });
    return plan ? applyChange(input, plan.change) : input;
}

function listFoundTexts({ input, query, options }) {
    const { starts, ends } = findMatches(input, query, options);
    return starts.map((start, index) => input.slice(start, ends[index]));
}

const RULES = {
    paste: ({ input }) => cleanText(input),
    search: ({ input, query }) => compileSearchQuery(query).findMatch(input) !== null,
    find: listFoundTexts,
    title: ({ input }) => titleOf(input),
    count: ({ input }) => ({ characters: measure(input).characters, lines: measure(input).lines }),
    words: ({ input }) => measure(input).words,
};

/** Returns the value to compare with `example.expected`. A `tool` that is not in RULES is a line tool's id. */
export const runTextCase = (example) => (RULES[example.tool] ?? runLineTool)(example);
