import type {Day} from 'date-fns';
import {addDays} from 'date-fns/addDays';
import {eachWeekOfInterval} from 'date-fns/eachWeekOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {startOfMonth} from 'date-fns/startOfMonth';

import {formatIsoDate, parseIsoDate} from './dates';

/** Returns the weeks that overlap `start` to `end`, each as seven dates. */
export function listWeeks(
  start: Date,
  end: Date,
  weekStartsOn: Day,
): string[][] {
  return eachWeekOfInterval({start, end}, {weekStartsOn}).map(weekStart =>
    Array.from({length: 7}, (_, dayIndex) =>
      formatIsoDate(addDays(weekStart, dayIndex)),
    ),
  );
}

export function listMonthWeeks(isoDate: string, weekStartsOn: Day): string[][] {
  const date = parseIsoDate(isoDate);
  return listWeeks(startOfMonth(date), endOfMonth(date), weekStartsOn);
}

export function isInSameMonth(isoDate: string, otherIsoDate: string): boolean {
  return isoDate.slice(0, 7) === otherIsoDate.slice(0, 7);
}
