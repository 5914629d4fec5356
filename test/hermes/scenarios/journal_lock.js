export default {
    title: 'one password locks and unlocks the journal',
    launches: [
        [
            ['chooseMenuItem', 'Journal entry'],
            ['fill', 'Note text', 'Saw a heron'],
            ['press', 'Back'],
            ['press', 'Journal'],
            ['press', 'Lock journal'],
            ['fill', 'Password', 'abcd'],
            ['fill', 'Confirm password', 'abcd'],
            ['press', 'Lock journal'],
            ['expectNotStored', 'heron'],
        ],
        [
            ['press', 'Journal'],
            ['press', 'Unlock journal'],
            ['fill', 'Password', 'abcd'],
            ['press', 'Unlock'],
            ['press', 'Locked'],
            ['expectValue', 'Note text', 'Saw a heron'],
        ],
    ],
};
