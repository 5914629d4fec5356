// A day is `YYYY-MM-DD` and a month is `YYYY-MM`. Only `dayOf` knows the time zone; the rest is reckoned in UTC.
import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

const WEEKS_PER_CALENDAR = 6;

export const dayOf = (time) => formatISO(time, { representation: 'date' });

export const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text) === true;

export const monthOf = (day) => day.slice(0, 7);

export const shiftMonth = (month, count) => monthOf(dayOf(addMonths(new UTCDate(month), count)));

export const shiftDay = (day, count) => dayOf(addDays(new UTCDate(day), count));

/** Always six weeks of seven days, null outside the month. `weekStart` is 0 for Sunday. */
export function weeksOf(month, weekStart) {
    const first = new UTCDate(month);
    const blanks = (first.getDay() - weekStart + 7) % 7;
    const days = getDaysInMonth(first);
    const cell = (number) => (number >= 1 && number <= days ? `${month}-${String(number).padStart(2, '0')}` : null);
    return Array.from({ length: WEEKS_PER_CALENDAR }, (_, week) =>
        Array.from({ length: 7 }, (_, weekday) => cell(week * 7 + weekday - blanks + 1)),
    );
}

/** The months of the year that `month` is in, three to a row. */
export function quartersOf(month) {
    const january = `${month.slice(0, 4)}-01`;
    return [0, 3, 6, 9].map((first) => [0, 1, 2].map((offset) => shiftMonth(january, first + offset)));
}

/** Orders entries' cards, the latest first. */
function byEntryDate(a, b) {
    if (a.entryDate !== b.entryDate) return a.entryDate < b.entryDate ? 1 : -1;
    return b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1);
}

/** Pinned entries, then the rest by date. A string among the cards is a heading: 'pinned' or a month. */
export function timeline(cards) {
    const entries = [...cards].sort(byEntryDate);
    const pinned = entries.filter((card) => card.pinned);
    const rows = pinned.length > 0 ? ['pinned', ...pinned] : [];
    let month = null;
    for (const card of entries) {
        if (card.pinned) continue;
        if (!month || !card.entryDate.startsWith(month)) rows.push((month = monthOf(card.entryDate)));
        rows.push(card);
    }
    return rows;
}

export const entriesOn = (cards, day) => cards.filter((card) => card.entryDate === day).sort(byEntryDate);

/** The entries on either side of `entry`, which need not be among `cards` yet. */
export function neighboursOf(cards, entry) {
    let [previous, next] = [null, null];
    for (const card of cards) {
        if (card.id === entry.id) continue;
        if (byEntryDate(card, entry) > 0) {
            if (!previous || byEntryDate(card, previous) < 0) previous = card;
        } else if (!next || byEntryDate(card, next) > 0) {
            next = card;
        }
    }
    return { previous, next };
}

/** Returns the entries dated `today` in earlier years, the latest first. In a common year, 28 February has the 29th's. */
export function findAnniversaries(entries, today) {
    const monthDays = [today.slice(5)];
    if (today.endsWith('02-28') && !isDay(`${monthOf(today)}-29`)) monthDays.push('02-29');
    return entries
        .filter(({ entryDate }) => entryDate < today && monthDays.includes(entryDate.slice(5)))
        .sort(byEntryDate);
}

export function insertTime(text, { end }, formattedTime) {
    const gap = /\S/.test(text.charAt(end - 1)) ? ' ' : '';
    return { from: end, to: end, insert: `${gap}${formattedTime}${text[end] === ' ' ? '' : ' '}` };
}
