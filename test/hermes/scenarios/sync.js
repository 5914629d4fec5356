export default {
    title: 'sync is set up through Expo’s fetch, and uploads no plaintext',
    launches: [
        [
            ['press', 'New note'],
            ['fill', 'Note text', 'ferry 09:40'],
            ['press', 'Back'],
            ['queueResponse', 'POST /notebooks', { token: 'a'.repeat(43) }],
            ['queueResponse', 'GET /notes', { records: [], revision: 0, more: false }],
            ['press', 'Settings'],
            ['toggle', 'Cloud sync'],
            ['fill', 'Server address', 'https://notes.example.com'],
            ['press', 'Start syncing'],
            ['expectVisible', 'sync-key'],
            ['press', 'Done'],
            ['expectSent', '"payload"'],
            ['expectNotSent', 'ferry'],
            ['expectVisible', 'Offline'],
        ],
    ],
};
