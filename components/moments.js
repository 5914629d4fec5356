import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "Today, 14:05", "Yesterday, 09:30", "3 Jan, 18:00" or "3 Jan 2024, 18:00". */
export function describeMoment(time, now) {
    const day = ['Today', 'Yesterday'][differenceInCalendarDays(now, time)];
    return `${day ?? format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy')}, ${format(time, 'HH:mm')}`;
}
