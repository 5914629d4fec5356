import { readFixture } from '../fixtures.js';

const { storage, notes } = readFixture('format_1');
const [{ text, history }] = notes;

export default {
    title: 'a notebook from version 1.0 is migrated and exported without errors',
    deviceState: { databases: { legacy: storage } },
    launches: [
        [
            ['press', 'Settings'],
            ['toggle', 'Follow system theme'],
            ['press', 'Export backup'],
            ['expectVisible', 'The backup file holds*'],
            ['press', 'Copy diagnostics'],
            ['expectClipboardToInclude', 'No errors'],
        ],
        [
            ['press', text],
            ['press', 'History'],
            ['press', 'version-row'],
            ['press', 'Restore'],
            ['expectValue', 'Note text', history[0]],
        ],
    ],
};
