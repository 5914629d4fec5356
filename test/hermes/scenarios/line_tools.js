import { LINE_TOOLS } from '../../../core/text/tools.js';
import { readFixture } from '../fixtures.js';

const examples = readFixture('text_cases').filter(
    ({ input, expected, locale = 'en' }) => input !== expected && locale === 'en',
);

function listToolSteps({ id, title }) {
    const { input, expected } = examples.find(({ tool }) => tool === id);
    return [
        ['fill', 'Note text', input],
        ['press', 'Tools'],
        ['press', title],
        ['press', 'Close tools'],
        ['expectValue', 'Note text', expected],
    ];
}

export default {
    title: 'every line tool runs from the Tools sheet, compiled as in a release',
    isOptimized: true,
    launches: [[['press', 'New note'], ...LINE_TOOLS.flatMap(listToolSteps)]],
};
