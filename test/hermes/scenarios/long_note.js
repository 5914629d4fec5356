const lines = Array.from({ length: 20_000 }, (_, index) => `Line ${index + 1} of a long note, with é and 語 in it`);
const longText = lines.join('\n');

export default {
    title: 'a note of 20,000 lines is pasted, edited, searched, tidied and reopened',
    launches: [
        [
            ['press', 'New note'],
            ['fill', 'Note text', longText],
            ['append', 'Note text*', '  heron'],
            ['press', 'Tools'],
            ['press', 'Trim spaces'],
            ['press', 'Close tools'],
            ['press', 'Back'],
        ],
        [
            ['fill', 'Search notes', 'heron'],
            ['press', lines[0]],
            ['append', 'Note text*', '!'],
            ['expectStored', JSON.stringify(`${longText} heron!`)],
        ],
    ],
};
