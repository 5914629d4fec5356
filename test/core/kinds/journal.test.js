import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf, formatDay, isDay, neighboursOf, shiftMonth, timeline, weeksOf } from '../../../core/kinds/journal.js';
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
    const { entryDate } = (await phone.restart()).card(id);
    assert.equal(formatDay(entryDate, 'EEEE d MMMM yyyy'), 'Friday 8 January 2027');
});

test('the calendar has every day, even one that the zone skipped', () => {
    process.env.TZ = 'Pacific/Apia';
    assert.equal(formatDay('2011-12-30', 'EEE d'), 'Fri 30');
    assert.deepEqual(weeksOf('2011-12', 1).at(-1).slice(3), ['2011-12-29', '2011-12-30', '2011-12-31', null]);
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
