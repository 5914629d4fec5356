import { startServices } from '../core/services.js';

const DEMO_PASSWORD = 'leaf';
const HOUR = 3_600_000;

// Each is [hours ago, flags, text, lock].
const DEMO_NOTES = [
    [
        30,
        { kind: 'list', pinned: true },
        'Groceries\n- [ ] oat milk\n- [x] lemons\n- [x] green lentils\n\nMarket\n- [ ] rye bread\n- [x] six eggs\n- [x] dill',
    ],
    [
        1,
        { kind: 'draft' },
        'Letter to the allotment committee\n\nThe gate by plot 14 no longer latches, and the deer have noticed.\n\nI can fit a new latch on Saturday if someone lends me a drill.',
    ],
    [3, { kind: 'snippet', firstLineIsLabel: true }, 'Largest files here\ndu -ah . | sort -rh | head -n 20'],
    [
        5,
        { kind: 'draft' },
        `Locked demo (password: ${DEMO_PASSWORD})\nThe spare key is under the blue pot.`,
        { showTitle: true },
    ],
    [
        26,
        { kind: 'journal' },
        'Frost on the inside of the shed window.\n\n07:40 Walked to the ferry instead of cycling, and was glad of it.',
    ],
    [
        50,
        { kind: 'draft' },
        'pasted from a web page 👋🏽\n  pears  \nApples\n\npears\n“quinces”   —  if ripe…\napricots 🍑',
    ],
    [75, { kind: 'journal' }, 'First firing of the year.\nTwo bowls cracked; the blue glaze held.'],
    [100, { kind: 'snippet' }, 'if (left != right) {\n    return -1;\n}'],
    [200, { kind: 'list' }, 'Camping\n- [ ] tent\n  - [ ] pegs\n  - [x] mallet\n- [ ] stove\n- [ ] matches'],
    [300, { kind: 'draft' }, 'Birthday present ideas\nA good pruning saw.', { showTitle: false }],
    [900, { kind: 'journal' }, 'Planted the garlic, three rows.\nRain by four.'],
];

async function fillIfEmpty(device) {
    let time = device.clock.now();
    const { notebook, sessions, locks, maintenance, store, sync } = await startServices({
        ...device,
        clock: { ...device.clock, now: () => time },
    });
    sync.stop();
    await maintenance.launchTasks;
    for (const [hoursAgo, flags, text, lock] of notebook.summaries.size === 0 ? DEMO_NOTES : []) {
        time = device.clock.now() - hoursAgo * HOUR;
        const note = sessions.start(flags);
        note.replaceText(text);
        await note.close();
        if (lock) await locks.setPassword(note.id, { password: DEMO_PASSWORD, ...lock });
    }
    await store.flush();
}

/** The same device, whose storage opens only once an empty notebook has been given the demo notes. */
export function withDemoNotes(device) {
    const filled = fillIfEmpty(device);
    return { ...device, storage: { ...device.storage, read: (keys) => filled.then(() => device.storage.read(keys)) } };
}
