export default {
    title: 'a note is written, tidied, found and reopened',
    launches: [
        [
            ['expectVisible', 'No notes yet'],
            ['press', 'New note'],
            ['fill', 'Note text', 'pear\u200B\r\nCafé\npear'],
            ['expectValue', 'Note text', 'pear\nCafé\npear'],
            ['press', 'Tools'],
            ['press', 'Sort A→Z'],
            ['setAppState', 'background'],
        ],
        [
            ['fill', 'Search notes', 'walnut'],
            ['expectVisible', 'No matching notes'],
            ['fill', 'Search notes', 'CAFE'],
            ['press', 'Café'],
            ['expectValue', 'Note text', 'Café\npear\npear'],
        ],
    ],
};
