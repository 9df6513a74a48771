// A calendar date is a `YYYY-MM-DD` string, which no time zone can shift.
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {subDays} from 'date-fns/subDays';

export function formatIsoDate(localTime: Date): string {
  return format(localTime, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(isoDate)` would return midnight UTC. */
export function parseIsoDate(isoDate: string): Date {
  return parseISO(isoDate);
}

export function getLastNightDate(now: Date): string {
  return formatIsoDate(subDays(now, 1));
}

function formatWithOptionalYear(
  isoDate: string,
  pattern: string,
  now: Date,
): string {
  const date = parseIsoDate(isoDate);
  return format(
    date,
    date.getFullYear() === now.getFullYear() ? pattern : `${pattern} yyyy`,
  );
}

/** For example "Last night" or "Tue 5 Jan". */
export function formatShortDate(isoDate: string, now = new Date()): string {
  if (isoDate === formatIsoDate(now)) {
    return 'Today';
  }
  if (isoDate === getLastNightDate(now)) {
    return 'Last night';
  }
  return formatWithOptionalYear(isoDate, 'EEE d MMM', now);
}

/** For example "January 2027". It takes `YYYY-MM` or `YYYY-MM-DD`. */
export function formatMonth(isoMonth: string): string {
  return format(parseIsoDate(isoMonth), 'MMMM yyyy');
}

/** For example "Tuesday 5 January". */
export function formatLongDate(isoDate: string, now = new Date()): string {
  return formatWithOptionalYear(isoDate, 'EEEE d MMMM', now);
}
