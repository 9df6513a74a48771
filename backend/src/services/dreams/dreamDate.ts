import {addHours} from 'date-fns/addHours';

import {createValidationError} from '../../apiError';

const MAX_UTC_OFFSET_HOURS = 14;

/** Refuses a date that has not started in any time zone. */
export function assertDreamDateNotInFuture(dreamDate: string, now: Date): void {
  const latestDate = addHours(now, MAX_UTC_OFFSET_HOURS)
    .toISOString()
    .slice(0, 10);
  if (dreamDate > latestDate) {
    throw createValidationError('dreamDate', `must not be after ${latestDate}`);
  }
}
