import type {Day} from 'date-fns';
import {addDays} from 'date-fns/addDays';
import {eachWeekOfInterval} from 'date-fns/eachWeekOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {startOfMonth} from 'date-fns/startOfMonth';

import {formatIsoDate, parseIsoDate} from './dates';

/** Returns the weeks that overlap the month of `isoDate`, each as seven dates. */
export function listMonthWeeks(isoDate: string, weekStartsOn: Day): string[][] {
  const date = parseIsoDate(isoDate);
  return eachWeekOfInterval(
    {start: startOfMonth(date), end: endOfMonth(date)},
    {weekStartsOn},
  ).map(weekStart =>
    Array.from({length: 7}, (_, dayIndex) =>
      formatIsoDate(addDays(weekStart, dayIndex)),
    ),
  );
}

export function isInSameMonth(isoDate: string, otherIsoDate: string): boolean {
  return isoDate.slice(0, 7) === otherIsoDate.slice(0, 7);
}
