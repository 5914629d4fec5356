const DELETE_STEPS = [
    ['chooseMenuItem', 'Delete'],
    ['press', 'Delete'],
    ['expectVisible', 'No notes yet'],
];

export default {
    title: 'a deleted note is restored, then erased',
    launches: [
        [
            ['press', 'New note'],
            ['fill', 'Note text', 'walnut'],
            ...DELETE_STEPS,
            ['press', 'Undo'],
            ...DELETE_STEPS,
            ['press', 'Settings'],
            ['press', 'Recently deleted'],
            ['press', 'Restore'],
            ['press', 'Back'],
            ['press', 'Back'],
            ['expectVisible', 'walnut'],
            ...DELETE_STEPS,
            ['press', 'Settings'],
            ['press', 'Recently deleted'],
            ['press', 'Erase now'],
            ['press', 'Erase'],
            ['expectVisible', 'Nothing deleted'],
            ['expectNotStored', 'walnut'],
        ],
    ],
};
