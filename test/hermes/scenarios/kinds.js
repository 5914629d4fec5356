const submitText = (fieldName, text) => [
    ['fill', fieldName, text],
    ['submit', fieldName],
];

export default {
    title: 'builds a list with sections, inserts a snippet and opens an entry’s calendar',
    launches: [
        [
            ['chooseMenuItem', 'Snippet'],
            ['fill', 'Note text', '☐ nails\n☑️ glue'],
            ['press', 'Back'],
            ['chooseMenuItem', 'List'],
            ['fill', 'List name', 'Shop'],
            ...submitText('Add item', '24. Dezember'),
            ['press', 'Add section'],
            ...submitText('Section name', 'DIY:'),
            ['expectVisible', 'Add to DIY'],
            ['chooseMenuItem', 'Insert snippet'],
            ...submitText('Search snippets', 'glue'),
            ['press', 'Edit nails'],
            ['submit', 'Item text'],
            ['fill', 'Item text', 'long ones'],
            ['press', 'Indent item'],
            ['press', 'Done'],
            ['fill', 'Add item', 'GLU'],
            ['press', 'Add glue again'],
            ['press', 'Copy all'],
            ['expectClipboard', 'Shop\n- [ ] 24. Dezember\n\nDIY:\n- [ ] nails\n  - [ ] long ones\n- [ ] glue'],
            ['press', 'Back'],
            ['expectVisible', '0 of 4 done'],
            ['chooseMenuItem', 'Journal entry'],
            ['chooseMenuItem', 'Insert time'],
            ['press', 'Entry date*'],
            ['press', 'Next month'],
            ['expectVisible', 'Previous month'],
        ],
    ],
};
