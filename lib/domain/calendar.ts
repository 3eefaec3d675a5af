import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** YYYY-MM-DD. It names a day on the wall calendar and has no time zone. */
export type CalendarDate = string;
/** Milliseconds since 1970. */
export type Instant = number;

export const dateOf = (moment: Date | Instant): CalendarDate => formatISO(moment, { representation: 'date' });

export const today = (): CalendarDate => dateOf(Date.now());

export const daysAfter = (date: CalendarDate, days: number): CalendarDate => dateOf(addDays(parseISO(date), days));

export const daysBetween = (from: CalendarDate, to: CalendarDate): number =>
  differenceInCalendarDays(parseISO(to), parseISO(from));
