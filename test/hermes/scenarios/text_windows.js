import { createNumberedLines } from '../../support/numbered_lines.js';

const TEXT = createNumberedLines(7000);

export default {
    title: 'a long note is edited through its windows',
    launches: [
        [
            ['press', 'New note'],
            ['fill', 'Note text', `# Start\n${TEXT}`],
            ['append', 'Note text', '👋🏽'],
            ['press', 'Caret left'],
            ['chooseMenuItem', 'Go to'],
            ['press', '# Start'],
            ['press', 'Indent'],
            ['chooseMenuItem', 'Wrap lines'],
            ['chooseMenuItem', 'Select lines'],
            ['press', 'Select all'],
            ['press', 'Copy selection'],
            ['expectClipboard', `  # Start\n${TEXT}👋🏽`],
        ],
    ],
};
