import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCurrentDayStore } from '../../../core/kinds/current_day.js';
import { createDateFormats } from '../../../core/kinds/date_formats.js';
import { startDevice } from '../../support/device.js';

const HOUR_MS = 3_600_000;
const createFormats = (regionLocale, uses24HourClock) =>
    createDateFormats({ regionLocale, uses24HourClock }, '2027-01-09');

for (const [regionLocale, uses24HourClock, localTime, expected] of [
    ['en-GB', true, '2027-01-09T09:05', 'Today, 09:05'],
    ['en-GB', false, '2027-01-08T12:05', 'Yesterday, 12:05 pm'],
    ['en-GB', true, '2024-01-03T18:00', '3 Jan 2024, 18:00'],
    ['en-US', false, '2027-01-03T18:00', 'Jan 3, 6:00 PM'],
    ['en-US', true, '2027-01-03T00:05', 'Jan 3, 00:05'],
]) {
    test(`${regionLocale} with a ${uses24HourClock ? 24 : 12}-hour clock writes "${expected}"`, () => {
        assert.equal(createFormats(regionLocale, uses24HourClock).formatMoment(Date.parse(localTime)), expected);
    });
}

test('a time follows a change of time zone', () => {
    const { formatTime } = createFormats('en-GB', true);
    const times = ['Europe/London', 'Asia/Tokyo'].map((zone) => {
        process.env.TZ = zone;
        return formatTime(Date.UTC(2027, 0, 9, 10));
    });
    assert.deepEqual(times, ['10:00', '19:00']);
});

test('a day that the time zone skipped keeps its name', () => {
    process.env.TZ = 'Pacific/Apia';
    assert.equal(createFormats('en-US', true).formatDay('2011-12-30', 'medium'), 'Fri, Dec 30, 2011');
});

async function observeToday() {
    process.env.TZ = 'UTC';
    const device = await startDevice();
    const store = createCurrentDayStore(device);
    const observed = { today: store.getFormats().today };
    store.subscribe(() => (observed.today = store.getFormats().today));
    return { device, observed };
}

test('the current day changes at midnight', async () => {
    const { device, observed } = await observeToday();
    await device.clock.advance(12 * HOUR_MS);
    assert.equal(observed.today, '2027-01-08');
});

test('the current day changes on return from the background, where timers stop', async () => {
    const { device, observed } = await observeToday();
    device.sessions.setAppState('background');
    device.clock.date += 72 * HOUR_MS;
    device.sessions.setAppState('active');
    assert.equal(observed.today, '2027-01-10');
});
