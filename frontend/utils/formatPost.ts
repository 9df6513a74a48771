import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';

import {formatIsoDate, formatShortDate} from './dates';

export function formatDisplayName(user: {displayName: string | null}): string {
  return user.displayName ?? 'A dreamer';
}

/** For example "now", "5 min", "2 h", "3 d" or "Tue 5 Jan". */
export function formatPostAge(publishedAt: string, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, publishedAt);
  const hourCount = differenceInHours(now, publishedAt);
  const dayCount = Math.floor(hourCount / 24);
  if (dayCount >= 7) {
    return formatShortDate(formatIsoDate(new Date(publishedAt)), now);
  }
  if (dayCount >= 1) {
    return `${dayCount} d`;
  }
  if (hourCount >= 1) {
    return `${hourCount} h`;
  }
  return minuteCount >= 1 ? `${minuteCount} min` : 'now';
}
