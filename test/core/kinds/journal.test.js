import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    dayOf,
    findAnniversaries,
    isDay,
    neighboursOf,
    shiftMonth,
    timeline,
    weeksOf,
} from '../../../core/kinds/journal.js';
import { startDevice } from '../../support/device.js';

function dayIn(zone, moment) {
    process.env.TZ = zone;
    return dayOf(Date.parse(moment));
}

test('the day turns at local midnight, also where the clocks change', () => {
    assert.equal(dayIn('Europe/Berlin', '2027-03-27T22:59:59Z'), '2027-03-27');
    assert.equal(dayIn('Europe/Berlin', '2027-03-27T23:00:00Z'), '2027-03-28');
    assert.equal(dayIn('Europe/Berlin', '2027-03-28T22:00:00Z'), '2027-03-29');
    assert.equal(dayIn('America/Sao_Paulo', '2018-11-04T03:00:00Z'), '2018-11-04');
});

test('an entry keeps its date across midnight and the date line', async () => {
    process.env.TZ = 'Pacific/Kiritimati';
    const phone = await startDevice();
    const id = await phone.create('landed', { kind: 'journal' });
    process.env.TZ = 'Pacific/Pago_Pago';
    phone.clock.date += 48 * 3_600_000;
    await phone.edit(id, 'landed, and slept');
    const { entryDate } = (await phone.restart()).notebook.summaries.get(id);
    assert.equal(entryDate, '2027-01-08');
});

test('the calendar has every day, even one that the zone skipped', () => {
    process.env.TZ = 'Pacific/Apia';
    assert.deepEqual(weeksOf('2011-12', 1)[4].slice(3), ['2011-12-29', '2011-12-30', '2011-12-31', null]);
    assert.equal(weeksOf('2027-08', 0)[0][0], '2027-08-01');
    assert.equal(shiftMonth('2027-01', -1), '2026-12');
    assert.deepEqual(['2028-02-29', '2027-02-29', '2027-13-01'].map(isDay), [true, false, false]);
});

test('the timeline has pinned entries, then months, and entries have neighbours', () => {
    const cards = [
        { id: 'a', entryDate: '2026-12-31', createdAt: 9 },
        { id: 'b', entryDate: '2027-01-02', createdAt: 1 },
        { id: 'c', entryDate: '2027-01-02', createdAt: 2 },
        { id: 'd', entryDate: '2020-05-05', createdAt: 3, pinned: true },
    ];
    assert.deepEqual(
        timeline(cards).map((row) => row.id ?? row),
        ['pinned', 'd', '2027-01', 'c', 'b', '2026-12', 'a'],
    );
    assert.deepEqual(neighboursOf(cards, cards[1]), { previous: cards[0], next: cards[2] });
});

test('every month has six rows, whichever day starts the week', () => {
    for (const month of ['2027-02', '2027-03', '2027-05']) {
        for (const weekStart of [0, 1, 6]) assert.equal(weeksOf(month, weekStart).length, 6);
    }
});

for (const [title, today, expected] of [
    ['On this day has only earlier years, the latest first', '2027-01-09', ['2026-01-09', '2020-01-09']],
    ['On this day offers 29 February on the 28th of a common year', '2027-02-28', ['2024-02-29']],
    ['On this day keeps 29 February for itself in a leap year', '2028-02-28', []],
]) {
    test(title, () => {
        const days = ['2020-01-09', '2024-02-29', '2026-01-09', '2026-01-10', '2027-01-09', '2028-01-09'];
        const found = findAnniversaries(
            days.map((entryDate) => ({ entryDate })),
            today,
        );
        assert.deepEqual(
            found.map((entry) => entry.entryDate),
            expected,
        );
    });
}
